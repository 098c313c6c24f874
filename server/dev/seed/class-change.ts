import type { Actor } from '../../src/core/actor.ts';
import type { AppContext } from '../../src/core/context.ts';
import { addDays, countDaysBetween, getLocalDate, getWeekRange } from '../../src/core/dates.ts';
import { requireFound } from '../../src/core/errors.ts';
import { teachingQuotas } from '../../src/database/schema/teaching.ts';
import { newRequestSchema } from '../../src/domains/request/schemas.ts';
import { createRequest, decideRequest } from '../../src/domains/request/service.ts';
import { suggestClassChanges } from '../../src/domains/request/suggestion-service.ts';
import type { WorkloadFigure } from '../../src/domains/teaching/quota-schemas.ts';
import { listWorkloadSessions } from '../../src/domains/teaching/quota-service.ts';
import type {
  ClassChangeType,
  WorkloadSession,
} from '../../src/domains/teaching/schedule-schemas.ts';
import { createActor, createPastContext, type Demo } from './demo.ts';

const QUOTA_HOURS: [keyof Demo['staff'], number][] = [
  ['lecturer', 280],
  ['head', 100],
  ['colleague1', 90],
  ['colleague2', 70],
  ['colleague3', 60],
];

interface ChangeSeed {
  requester: Actor;
  session: WorkloadSession;
  type: ClassChangeType;
  reason: string;
  /** The day of the submission, relative to today. */
  dayOffset: number;
  /** Without one, the request stays pending. */
  approver?: Actor;
}

/** Requests the latest suggested slot, or the demo lecturer as the substitute. */
async function applySeed(context: AppContext, demo: Demo, seed: ChangeSeed): Promise<void> {
  const { requester, session, type, reason, dayOffset } = seed;
  const submissionContext = createPastContext(context, demo, dayOffset, '08:40');
  const { slots } = await suggestClassChanges(submissionContext, requester, session.id);
  const fields =
    type === 'substitute'
      ? { substituteId: demo.staff.lecturer.id }
      : { ...slots.at(-1), room: session.room };
  const body = {
    kind: 'class_change',
    payload: { ...fields, type, reason, sessionId: session.id },
  };
  const { id } = await createRequest(submissionContext, requester, newRequestSchema.parse(body));
  if (!seed.approver) return;
  const decisionContext = createPastContext(context, demo, dayOffset, '15:20');
  await decideRequest(decisionContext, seed.approver, id, { decision: 'approved' });
}

/** Follows the request seed, whose approved leave has cancelled classes. */
export async function seedClassChanges(context: AppContext, demo: Demo): Promise<void> {
  const lecturer = await createActor(context, demo.staff.lecturer);
  const head = await createActor(context, demo.staff.head);
  const colleague = await createActor(context, demo.staff.colleague2);
  const nextMonday = addDays(getWeekRange(demo.today).from, 7);
  const getDate = ({ startsAt }: WorkloadSession): string => getLocalDate(startsAt, demo.timeZone);
  const listSessions = (actor: Actor, figure: WorkloadFigure): Promise<WorkloadSession[]> =>
    listWorkloadSessions(context, actor, { figure });
  const findSession = async (
    actor: Actor,
    sectionCode: string,
    from: string,
  ): Promise<WorkloadSession> =>
    requireFound(
      (await listSessions(actor, 'upcoming')).find(
        (session) => session.sectionCode === sectionCode && getDate(session) >= from,
      ),
      `A session of ${sectionCode} from ${from}`,
    );

  // The lecturer has made up the classes of past leave; those of future leave remain.
  for (const session of await listSessions(lecturer, 'toMakeUp')) {
    const dayOffset = countDaysBetween(demo.today, getDate(session)) + 1;
    if (dayOffset >= 0) continue;
    const reason = 'Agreed with the class monitor.';
    await applySeed(context, demo, {
      requester: lecturer,
      session,
      type: 'make_up',
      reason,
      dayOffset,
      approver: head,
    });
  }
  const movedSession = await findSession(lecturer, 'MI1141-03', nextMonday);
  await applySeed(context, demo, {
    requester: lecturer,
    session: movedSession,
    type: 'move',
    reason: 'I sit on a thesis committee at that time.',
    dayOffset: -3,
    approver: head,
  });
  await applySeed(context, demo, {
    requester: colleague,
    session: await findSession(colleague, 'MI1141-02', nextMonday),
    type: 'move',
    reason: 'The students have a company visit.',
    dayOffset: -5,
  });
  await applySeed(context, demo, {
    requester: colleague,
    session: await findSession(colleague, 'MI1111-04', addDays(nextMonday, 28)),
    type: 'substitute',
    reason: 'I take the olympiad team to Đà Nẵng. The notes for chapter 6 are ready.',
    dayOffset: -1,
  });

  const { semesterId } = movedSession;
  await context.database
    .insert(teachingQuotas)
    .values(
      QUOTA_HOURS.map(([key, amount]) => ({ semesterId, staffId: demo.staff[key].id, amount })),
    );
}
