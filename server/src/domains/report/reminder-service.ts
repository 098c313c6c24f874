import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  getInstant,
  getLocalDate,
  getLocalTime,
  MINUTE_MS,
} from '../../core/dates.ts';
import type { TeachingSessionRow } from '../../database/schema/teaching.ts';
import { getDayRequirement, type StaffDay } from '../attendance/staff-day.ts';
import { listStaffDaysInRange } from '../attendance/staff-day-repository.ts';
import { listPlannedSessions } from './calendar-feed-repository.ts';
import type { CheckOutReminder, ReminderPlan } from './reminder-schemas.ts';

const CLASS_WINDOW_DAYS = 60;
/** iOS keeps at most 64 pending notifications per app. */
const MAX_CLASS_COUNT = 60;
/** Later days are included so that a check-in that is queued offline gets its reminder too. */
const CHECK_OUT_WINDOW_DAYS = 7;
const CHECK_OUT_DELAY_MS = 15 * MINUTE_MS;
const DEFAULT_END_TIME = '17:00';
/** A check-out is accepted only until midnight. */
const LATEST_REMINDER_TIME = '23:45';

function findCheckOutReminder(
  day: StaffDay,
  sessions: TeachingSessionRow[],
): CheckOutReminder | null {
  const { date, timeZone } = day;
  const requirement = getDayRequirement(day);
  if (!requirement) return null;
  const getTimestamp = (clockTime: string): number =>
    getInstant(date, clockTime, timeZone).getTime();
  const dayStartMs = getTimestamp('00:00');
  const latestMs = getTimestamp(LATEST_REMINDER_TIME);
  const classEndsMs = sessions
    .filter(({ startsAt }) => dayStartMs <= startsAt.getTime() && startsAt.getTime() <= latestMs)
    .map(({ endsAt }) => endsAt.getTime());
  const workEndMs = Math.max(
    getTimestamp(requirement.expectedEndTime ?? DEFAULT_END_TIME),
    ...classEndsMs,
  );
  return { date, remindAt: new Date(Math.min(workEndMs + CHECK_OUT_DELAY_MS, latestMs)) };
}

export async function getReminderPlan(
  { database, clock }: AppContext,
  { staffId, timeZone }: Actor,
): Promise<ReminderPlan> {
  const now = clock.now();
  const today = getLocalDate(now, timeZone);
  const [sessions, days] = await Promise.all([
    listPlannedSessions(database, {
      staffId,
      start: getInstant(today, '00:00', timeZone),
      end: addMilliseconds(now, CLASS_WINDOW_DAYS * DAY_MS),
    }),
    listStaffDaysInRange(database, staffId, {
      from: today,
      to: addDays(today, CHECK_OUT_WINDOW_DAYS - 1),
    }),
  ]);
  return {
    classes: sessions
      .filter(({ startsAt }) => startsAt > now)
      .slice(0, MAX_CLASS_COUNT)
      .map((session) => ({ ...session, startTime: getLocalTime(session.startsAt, timeZone) })),
    checkOuts: days.flatMap((day) => findCheckOutReminder(day, sessions) ?? []),
  };
}
