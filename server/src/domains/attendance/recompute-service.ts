import type { AppContext } from '../../core/context.ts';
import { addDays, type DateRange, getLocalDate, listDates } from '../../core/dates.ts';
import type { Executor } from '../../database/client.ts';
import { findUniversity, getUniversity } from '../calendar/service.ts';
import * as repository from './repository.ts';
import { computeStaffDayStatus, getDayRequirement, type StaffDay } from './staff-day.ts';
import {
  getStaffDay,
  listStaffDays,
  listStaffDaysInRange,
  listStaffDaysWithEntries,
  listTimetableCheckInDays,
} from './staff-day-repository.ts';
import { addTimetableDayClasses, insertTimetableDays } from './timetable-repository.ts';

export async function lockStaffDay(
  transaction: Executor,
  staffId: string,
  date: string,
): Promise<StaffDay> {
  await repository.lockDayRecords(transaction, { from: date, to: date }, staffId);
  return getStaffDay(transaction, staffId, date);
}

async function lockDate(transaction: Executor, date: string): Promise<void> {
  await repository.lockRecomputation(transaction, 'exclusive');
  await repository.lockDayRecords(transaction, { from: date, to: date });
}

function applyCurrentDayType(day: StaffDay): StaffDay {
  return { ...day, settings: { ...day.settings, dayType: day.calendarDay.dayType } };
}

/** Inserts, updates or deletes records until each matches the computed status of its locked day. */
async function saveComputedStatuses(
  transaction: Executor,
  days: StaffDay[],
  now: Date,
): Promise<void> {
  const changedRows: repository.StatusRow[] = [];
  const obsoleteIds: string[] = [];
  for (const day of days) {
    const { staffId, date, settings, record } = day;
    const result = computeStaffDayStatus(day, now);
    if (!result) {
      if (record) obsoleteIds.push(record.id);
    } else if (
      result.status !== record?.status ||
      result.missingReason !== record.missingReason ||
      result.isScheduled !== record.isScheduled ||
      result.expectedStartTime !== record.expectedStartTime ||
      result.expectedEndTime !== record.expectedEndTime ||
      settings.dayType !== record.dayType
    ) {
      changedRows.push({ id: record?.id, staffId, date, ...settings, ...result });
    }
  }
  await repository.upsertStatuses(transaction, changedRows);
  await repository.deleteRecords(transaction, obsoleteIds);
}

/** Recomputes one person's days. Whole days of leave are written in advance. */
export async function recomputeStaffDays(
  transaction: Executor,
  staffId: string,
  range: DateRange,
  now: Date,
): Promise<void> {
  await repository.lockRecomputation(transaction, 'shared');
  await repository.lockDayRecords(transaction, range, staffId);
  const days = await listStaffDaysInRange(transaction, staffId, range);
  await saveComputedStatuses(transaction, days, now);
}

/** Returns restored sessions to the days that were finalized without them. The caller recomputes. */
export async function restoreEndedDayClasses(
  transaction: Executor,
  staffId: string,
  range: DateRange,
  sessionIds: string[],
): Promise<void> {
  if (sessionIds.length === 0) return;
  await repository.lockRecomputation(transaction, 'shared');
  await addTimetableDayClasses(transaction, staffId, range, sessionIds);
}

/** Writes every ended day that is not finalized yet, oldest first. Idempotent. */
export async function finalizeAttendanceDays({ database, clock }: AppContext): Promise<void> {
  const university = await findUniversity(database);
  if (!university) return;
  const now = clock.now();
  const lastFinalizedDate = await repository.findLastFinalizedDate(database);
  const from = lastFinalizedDate ? addDays(lastFinalizedDate, 1) : university.attendanceStartDate;
  const to = addDays(getLocalDate(now, university.timeZone), -1);

  for (const date of listDates({ from, to })) {
    await database.transaction(async (transaction) => {
      await lockDate(transaction, date);
      // Read first, because a finalized day no longer follows the timetable.
      const openDays = await listStaffDays(transaction, date);
      if (!(await repository.markDayFinalized(transaction, date))) return;
      // The working week may have changed since a day of leave was written in advance.
      const days = openDays.map((day) =>
        day.record?.status === 'leave' ? applyCurrentDayType(day) : day,
      );
      await saveComputedStatuses(transaction, days, now);
      await insertTimetableDays(transaction, days);
    });
  }
}

/** Updates today's check-ins in timetable mode whose classes have changed since. Idempotent. */
export async function applyTimetableChanges({ database, clock }: AppContext): Promise<void> {
  const university = await findUniversity(database);
  if (!university) return;
  const now = clock.now();
  const today = getLocalDate(now, university.timeZone);
  for (const day of await listTimetableCheckInDays(database, today)) {
    const requirement = getDayRequirement(day);
    const isUnchanged =
      (requirement?.lateThreshold ?? null) === day.record?.expectedStartTime &&
      (requirement?.expectedEndTime ?? null) === day.record.expectedEndTime;
    if (isUnchanged) continue;
    await database.transaction((transaction) =>
      recomputeStaffDays(transaction, day.staffId, { from: today, to: today }, clock.now()),
    );
  }
}

/** Recomputes everyone's `date` with the day type that the calendar now gives it. */
export async function applyCalendarChange(
  { database, clock }: AppContext,
  { date }: { date: string },
): Promise<void> {
  const now = clock.now();
  const { timeZone } = await getUniversity(database);
  const hasDayEnded = date < getLocalDate(now, timeZone);
  await database.transaction(async (transaction) => {
    await lockDate(transaction, date);
    const listDays = hasDayEnded ? listStaffDays : listStaffDaysWithEntries;
    const days = await listDays(transaction, date);
    await saveComputedStatuses(transaction, days.map(applyCurrentDayType), now);
  });
}

/** Recomputes the days between a person's old and new start dates. */
export async function applyStartDateChange(
  { database, clock }: AppContext,
  { staffId, ...range }: DateRange & { staffId: string },
): Promise<void> {
  await database.transaction((transaction) =>
    recomputeStaffDays(transaction, staffId, range, clock.now()),
  );
}
