import { type Actor, requireOwnerOrSupervisor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import {
  addDays,
  type DateRange,
  getInstant,
  getLocalDate,
  getWeekRange,
} from '../../core/dates.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { recordAuditEntries } from '../audit/service.ts';
import { listCalendarDays } from '../calendar/service.ts';
import { refreshStaffScreens } from '../notification/service.ts';
import { listAllowedChanges } from './rearrangement-rules.ts';
import * as repository from './schedule-repository.ts';
import type {
  Schedule,
  SessionDetail,
  TeachingSession,
  TeachingSummary,
} from './schedule-schemas.ts';
import { listSemesters } from './semester-repository.ts';
import { decodeSessionInstants } from './session-columns.ts';
import { getHomeSummary, getScheduleSummary } from './summary-repository.ts';
import { listFollowingSessions, updateSession } from './timetable-repository.ts';
import { findWeekNumber } from './timetable-rules.ts';

export { listCourseLoads, listCourses } from './schedule-repository.ts';

function getStaffWeek({ staffId, timeZone }: Actor, week: DateRange): repository.StaffWeek {
  return {
    staffId,
    weekStart: getInstant(week.from, '00:00', timeZone),
    weekEnd: getInstant(addDays(week.to, 1), '00:00', timeZone),
  };
}

export async function getSchedule(
  { database, clock }: AppContext,
  actor: Actor,
  date: string | undefined,
): Promise<Schedule> {
  const { timeZone } = actor;
  const now = clock.now();
  const today = getLocalDate(now, timeZone);
  const week = getWeekRange(date ?? today);
  const staffWeek = getStaffWeek(actor, week);
  const [items, days, semesters, summary] = await Promise.all([
    repository.listWeekSessions(database, { ...staffWeek, now, timeZone }),
    listCalendarDays(database, week),
    listSemesters(database),
    getScheduleSummary(database, { today, timeZone, ...staffWeek }),
  ]);
  return { items, days, weekNumber: findWeekNumber(semesters, week), ...summary };
}

export async function getTeachingSummary(
  { database, clock }: AppContext,
  actor: Actor,
): Promise<TeachingSummary> {
  const now = clock.now();
  const today = getLocalDate(now, actor.timeZone);
  const staffWeek = getStaffWeek(actor, getWeekRange(today));
  const { nextSession, ...counts } = await getHomeSummary(database, {
    now,
    today,
    timeZone: actor.timeZone,
    ...staffWeek,
  });
  return { nextSession: nextSession && decodeSessionInstants(nextSession), ...counts };
}

function canOverrideHeld(actor: Actor, session: TeachingSession): boolean {
  return actor.staffId === session.staffId || actor.role === 'hr_admin';
}

function isHeldApplicable({ status }: TeachingSession): boolean {
  return status !== 'scheduled' && status !== 'cancelled';
}

export async function getSession(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
): Promise<SessionDetail> {
  const session = requireFound(
    await repository.findSessionDetail(database, id, {
      now: clock.now(),
      timeZone: actor.timeZone,
    }),
    `Teaching session ${id}`,
  );
  requireOwnerOrSupervisor(actor, { id: session.staffId, unitId: session.unitId });

  const allowedActions: SessionDetail['allowedActions'] = [];
  if (canOverrideHeld(actor, session) && isHeldApplicable(session))
    allowedActions.push('override_held');
  if (actor.role === 'hr_admin') allowedActions.push('edit');
  const allowedChanges = listAllowedChanges(actor, session, clock.now());
  const followingSessions = await listFollowingSessions(database, session);
  return { ...session, allowedActions, allowedChanges, followingCount: followingSessions.length };
}

/** A null `held` removes the override. */
export async function overrideHeld(
  context: AppContext,
  actor: Actor,
  id: string,
  held: boolean | null,
): Promise<SessionDetail> {
  const session = await getSession(context, actor, id);
  if (!canOverrideHeld(actor, session)) {
    throw new ApiError('forbidden', "Only the session's lecturer and hr_admin can override held");
  }
  if (!isHeldApplicable(session)) {
    throw new ApiError(
      'session_held_not_applicable',
      `held cannot be set while status is ${session.status}`,
    );
  }
  await context.database.transaction(async (transaction) => {
    await updateSession(transaction, id, { heldOverride: held });
    if (actor.staffId === session.staffId) return;
    await refreshStaffScreens(transaction, [session.staffId]);
    await recordAuditEntries(transaction, actor, context.clock.now(), [
      {
        entityType: 'teaching_session',
        entityId: id,
        entityName: `${session.course} · ${session.lecturer.fullName}`,
        oldValues: { heldOverride: session.heldOverride },
        newValues: { heldOverride: held },
      },
    ]);
  });
  return getSession(context, actor, id);
}
