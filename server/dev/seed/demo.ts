import type { Actor } from '../../src/core/actor.ts';
import type { AppContext } from '../../src/core/context.ts';
import { addDays, getInstant } from '../../src/core/dates.ts';
import type { StaffRow } from '../../src/database/schema/staff.ts';
import { createSession, getActor } from '../../src/domains/auth/session-service.ts';
import type { DemoOrganization } from './staff.ts';

/** What every domain's seed receives. */
export interface Demo extends DemoOrganization {
  today: string;
  timeZone: string;
}

// Seeds call the services as a person would have, so the demo data obeys every rule.

export async function createActor(context: AppContext, member: StaffRow): Promise<Actor> {
  const { sessionId } = await createSession(context, member);
  return getActor(context, sessionId, 'en');
}

/** Returns `context` with its clock stopped at `clockTime`, `dayOffset` days from today. */
export function createPastContext(
  context: AppContext,
  demo: Demo,
  dayOffset: number,
  clockTime: string,
): AppContext {
  const instant = getInstant(addDays(demo.today, dayOffset), clockTime, demo.timeZone);
  return { ...context, clock: { now: () => instant } };
}
