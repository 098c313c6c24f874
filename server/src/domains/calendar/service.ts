import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { type DateRange, listDates } from '../../core/dates.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { enqueueJob } from '../../core/jobs.ts';
import type { Executor } from '../../database/client.ts';
import { isConstraintViolation } from '../../database/queries.ts';
import type { NewHolidayRow, NewUniversityRow } from '../../database/schema/calendar.ts';
import { applyCalendarChangeJob } from './jobs.ts';
import * as repository from './repository.ts';
import type { CalendarDay, Holiday, NewHoliday, University } from './schemas.ts';
import { resolveCalendarDay } from './working-days.ts';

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
  const { workingWeekdays } = await repository.getUniversity(executor);
  const holidays = await repository.listHolidays(executor, range);
  const holidaysByDate = new Map(holidays.map((holiday) => [holiday.date, holiday]));
  return listDates(range).map((date) =>
    resolveCalendarDay(date, workingWeekdays, holidaysByDate.get(date) ?? null),
  );
}

export function updateUniversity(
  { database }: AppContext,
  actor: Actor,
  patch: Partial<University>,
): Promise<University> {
  requireHrAdmin(actor);
  return repository.updateUniversity(database, patch);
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
  { database }: AppContext,
  actor: Actor,
  input: NewHoliday,
): Promise<Holiday> {
  requireHrAdmin(actor);
  return database.transaction((transaction) => saveHoliday(transaction, input));
}

export function updateHoliday(
  { database }: AppContext,
  actor: Actor,
  id: string,
  patch: Partial<NewHoliday>,
): Promise<Holiday> {
  requireHrAdmin(actor);
  return database.transaction(async (transaction) => {
    const holiday = requireFound(await repository.lockHoliday(transaction, id), `Holiday ${id}`);
    await enqueueJob(transaction, applyCalendarChangeJob, { date: holiday.date });
    return saveHoliday(transaction, { ...holiday, ...patch });
  });
}

export async function deleteHoliday(
  { database }: AppContext,
  actor: Actor,
  id: string,
): Promise<void> {
  requireHrAdmin(actor);
  await database.transaction(async (transaction) => {
    const holiday = requireFound(await repository.deleteHoliday(transaction, id), `Holiday ${id}`);
    await enqueueJob(transaction, applyCalendarChangeJob, { date: holiday.date });
  });
}
