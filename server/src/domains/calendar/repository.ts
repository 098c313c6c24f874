import { between, eq, getTableColumns, sql } from 'drizzle-orm';

import type { DateRange } from '../../core/dates.ts';
import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { selectJsonObject, selectJsonRows } from '../../database/json.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import {
  type HolidayRow,
  holidays,
  type NewHolidayRow,
  type NewUniversityRow,
  university,
  type UniversityRow,
} from '../../database/schema/calendar.ts';
import type { TimeZoneOption } from './schemas.ts';

const prepareUniversityQuery = definePreparedQuery((executor) =>
  executor.select().from(university).prepare('get_university'),
);

export async function getUniversity(executor: Executor): Promise<UniversityRow> {
  return getSingleRow(await prepareUniversityQuery(executor).execute());
}

/** Returns undefined until `create-admin` has run. */
export async function findUniversity(executor: Executor): Promise<UniversityRow | undefined> {
  const [row] = await prepareUniversityQuery(executor).execute();
  return row;
}

export async function insertUniversityIfAbsent(
  executor: Executor,
  values: NewUniversityRow,
): Promise<void> {
  await executor.insert(university).values(values).onConflictDoNothing();
}

export async function lockUniversity(transaction: Executor): Promise<UniversityRow> {
  return getSingleRow(await transaction.select().from(university).for('update'));
}

/** PostgreSQL lists current names such as Asia/Ho_Chi_Minh, where Intl lists former ones. */
export function listTimeZones(executor: Executor): Promise<TimeZoneOption[]> {
  return executor
    .select({
      name: sql<string>`name`,
      utcOffsetMinutes: sql<number>`(extract(epoch from utc_offset) / 60)::integer`,
    })
    .from(sql`pg_timezone_names`)
    .where(sql`name ~ '^(UTC$|(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)/)'`)
    .orderBy(sql`name`);
}

export async function updateUniversity(
  executor: Executor,
  values: Partial<NewUniversityRow>,
): Promise<UniversityRow> {
  return getSingleRow(
    await executor
      .update(university)
      .set({ ...values, id: 1 })
      .returning(),
  );
}

const prepareHolidaysQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(holidays)
    .where(between(holidays.date, sql.placeholder('from'), sql.placeholder('to')))
    .orderBy(holidays.date)
    .prepare('list_holidays'),
);

export function listHolidays(executor: Executor, { from, to }: DateRange): Promise<HolidayRow[]> {
  return prepareHolidaysQuery(executor).execute({ from, to });
}

/** Requires a join with `university`. */
export const workingWeeks = selectJsonObject({
  workingWeekdays: university.workingWeekdays,
  formerWorkingWeeks: university.formerWorkingWeeks,
});

export const getWorkingCalendar = defineBatchedQuery(
  'get_working_calendar',
  { from: 'date', to: 'date' },
  ({ from, to }) =>
    selectJsonObject(
      {
        workingWeeks,
        holidays: selectJsonRows(
          getTableColumns(holidays),
          sql`from ${holidays} where ${between(holidays.date, from, to)}`,
        ),
      },
      sql`from ${university}`,
    ),
);

export async function lockHoliday(
  transaction: Executor,
  id: string,
): Promise<HolidayRow | undefined> {
  const [holiday] = await transaction
    .select()
    .from(holidays)
    .where(eq(holidays.id, id))
    .for('update');
  return holiday;
}

export async function upsertHoliday(
  executor: Executor,
  values: NewHolidayRow,
): Promise<HolidayRow> {
  const rows = await executor
    .insert(holidays)
    .values(values)
    .onConflictDoUpdate({ target: holidays.id, set: values })
    .returning();
  return getSingleRow(rows);
}

export async function deleteHoliday(
  executor: Executor,
  id: string,
): Promise<HolidayRow | undefined> {
  const [holiday] = await executor.delete(holidays).where(eq(holidays.id, id)).returning();
  return holiday;
}
