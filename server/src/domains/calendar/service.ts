import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import { addDays, type DateRange, listDates } from '../../core/dates.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { enqueueJob } from '../../core/jobs.ts';
import type { Executor } from '../../database/client.ts';
import { getSingleRow, isConstraintViolation } from '../../database/queries.ts';
import type { NewHolidayRow, NewUniversityRow } from '../../database/schema/calendar.ts';
import { recordAuditEntries } from '../audit/service.ts';
import {
  describeHolidayChange,
  describeHolidayDeletion,
  describeUniversityChange,
} from './audit.ts';
import { applyCalendarChangeJob } from './jobs.ts';
import { requireValidPeriods } from './periods.ts';
import * as repository from './repository.ts';
import type { CalendarDay, Holiday, NewHoliday, TimeZoneOption, University } from './schemas.ts';
import { changeWorkingWeek, resolveCalendarDay } from './working-days.ts';

const MAX_HOLIDAY_DAY_COUNT = 62;

export type NewUniversity = Omit<NewUniversityRow, 'id'>;

export {
  findUniversity,
  getUniversity,
  insertUniversityIfAbsent,
  listHolidays,
} from './repository.ts';

export async function listCalendarDays(
  executor: Executor,
  range: DateRange,
): Promise<CalendarDay[]> {
  const { workingWeeks, holidays } = await repository.getWorkingCalendar(executor, range);
  const holidaysByDate = new Map(holidays.map((holiday) => [holiday.date, holiday]));
  return listDates(range).map((date) =>
    resolveCalendarDay(date, workingWeeks, holidaysByDate.get(date) ?? null),
  );
}

export function listTimeZones({ database }: AppContext, actor: Actor): Promise<TimeZoneOption[]> {
  requireHrAdmin(actor);
  return repository.listTimeZones(database);
}

export function updateUniversity(
  { database, clock }: AppContext,
  actor: Actor,
  patch: Partial<University>,
): Promise<University> {
  requireHrAdmin(actor);
  const periods = patch.periods?.toSorted((first, second) => first.number - second.number);
  if (periods) requireValidPeriods(periods);
  const { workingWeekdays } = patch;

  return database.transaction(async (transaction) => {
    const oldUniversity = await repository.lockUniversity(transaction);
    const today = getToday(clock, actor);
    const university = await repository.updateUniversity(transaction, {
      ...patch,
      periods,
      ...(workingWeekdays && changeWorkingWeek(oldUniversity, workingWeekdays, today)),
    });
    if (university.quotaUnit === 'periods' && university.periods.length === 0) {
      throw new ApiError(
        'quota_unit_needs_periods',
        'quotaUnit periods requires at least one period',
        { field: 'quotaUnit' },
      );
    }
    await recordAuditEntries(transaction, actor, clock.now(), [
      describeUniversityChange(oldUniversity, university),
    ]);
    return university;
  });
}

async function saveHoliday(transaction: Executor, values: NewHolidayRow): Promise<Holiday> {
  await enqueueJob(transaction, applyCalendarChangeJob, { date: values.date });
  try {
    return await repository.upsertHoliday(transaction, values);
  } catch (error) {
    if (!isConstraintViolation(error, 'holidays_date_unique')) throw error;
    throw new ApiError('holiday_date_duplicate', `date ${values.date} is already listed`, {
      field: 'date',
    });
  }
}

export function createHoliday(
  { database, clock }: AppContext,
  actor: Actor,
  { date: from, endDate: to = from, ...fields }: NewHoliday,
): Promise<Holiday> {
  requireHrAdmin(actor);
  if (to < from || to >= addDays(from, MAX_HOLIDAY_DAY_COUNT)) {
    throw new ApiError(
      'holiday_range_invalid',
      `date ${from} to endDate ${to} must span 1 to ${MAX_HOLIDAY_DAY_COUNT} days`,
      { field: 'endDate', maxDayCount: MAX_HOLIDAY_DAY_COUNT },
    );
  }
  return database.transaction(async (transaction) => {
    const holidays: Holiday[] = [];
    for (const date of listDates({ from, to })) {
      holidays.push(await saveHoliday(transaction, { ...fields, date }));
    }
    const changes = holidays.map((holiday) => describeHolidayChange(null, holiday));
    await recordAuditEntries(transaction, actor, clock.now(), changes);
    return getSingleRow(holidays);
  });
}

export function updateHoliday(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
  patch: Partial<Omit<Holiday, 'id'>>,
): Promise<Holiday> {
  requireHrAdmin(actor);
  return database.transaction(async (transaction) => {
    const oldHoliday = requireFound(await repository.lockHoliday(transaction, id), `Holiday ${id}`);
    await enqueueJob(transaction, applyCalendarChangeJob, { date: oldHoliday.date });
    const holiday = await saveHoliday(transaction, { ...oldHoliday, ...patch });
    await recordAuditEntries(transaction, actor, clock.now(), [
      describeHolidayChange(oldHoliday, holiday),
    ]);
    return holiday;
  });
}

export async function deleteHoliday(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
): Promise<void> {
  requireHrAdmin(actor);
  await database.transaction(async (transaction) => {
    const holiday = requireFound(await repository.deleteHoliday(transaction, id), `Holiday ${id}`);
    await enqueueJob(transaction, applyCalendarChangeJob, { date: holiday.date });
    await recordAuditEntries(transaction, actor, clock.now(), [describeHolidayDeletion(holiday)]);
  });
}
