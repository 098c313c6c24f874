import { ICalCalendar } from 'ical-generator';

import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { addMilliseconds, DAY_MS } from '../../core/dates.ts';
import {
  authenticateFeedToken,
  deleteFeedToken,
  findFeedToken,
  issueFeedToken,
} from '../auth/feed-token-service.ts';
import { buildDeadlineEvent, buildLeaveEvent, buildSessionEvent } from './calendar-feed-events.ts';
import * as repository from './calendar-feed-repository.ts';
import type { CalendarFeedLink, CalendarFeedStatus } from './calendar-feed-schemas.ts';

const PAST_DAY_COUNT = 90;
const FUTURE_DAY_COUNT = 366;
const REFRESH_INTERVAL_SECONDS = 3600;

export function getFeedPath(token: string): string {
  return `/calendar-feed/${token}/rostra.ics`;
}

export async function getCalendarFeedStatus(
  { database }: AppContext,
  actor: Actor,
): Promise<CalendarFeedStatus> {
  const row = await findFeedToken(database, actor.staffId);
  return { createdAt: row?.createdAt ?? null, lastUsedAt: row?.lastUsedAt ?? null };
}

export async function createCalendarFeed(
  context: AppContext,
  actor: Actor,
): Promise<CalendarFeedLink> {
  const token = await issueFeedToken(context, actor);
  return { url: `${context.config.PUBLIC_URL}${getFeedPath(token)}` };
}

export function revokeCalendarFeed({ database }: AppContext, actor: Actor): Promise<void> {
  return deleteFeedToken(database, actor.staffId);
}

/** Returns the iCalendar text of the person whom `token` belongs to. */
export async function renderCalendarFeed(context: AppContext, token: string): Promise<string> {
  const { staffId, unitId, language } = await authenticateFeedToken(context, token);
  const { database, clock } = context;
  const now = clock.now();
  const scope = {
    staffId,
    start: addMilliseconds(now, -PAST_DAY_COUNT * DAY_MS),
    end: addMilliseconds(now, FUTURE_DAY_COUNT * DAY_MS),
  };
  const [sessions, deadlines, leaves] = await Promise.all([
    repository.listPlannedSessions(database, scope),
    repository.listTaskDeadlines(database, scope, unitId),
    repository.listApprovedLeaves(database, scope),
  ]);
  const events = [
    ...sessions.map(buildSessionEvent),
    ...deadlines.map((task) => buildDeadlineEvent(task, language)),
    ...leaves.map((leave) => buildLeaveEvent(leave, language)),
  ];
  return new ICalCalendar({
    name: 'Rostra',
    prodId: { company: 'Rostra', product: 'Calendar feed' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: events.map((event) => ({ ...event, stamp: now })),
  }).toString();
}
