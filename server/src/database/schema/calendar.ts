import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

export const quotaUnitEnum = pgEnum('quota_unit', ['hours', 'periods']);

export const university = pgTable(
  'university',
  {
    id: integer().primaryKey().default(1),
    name: text().notNull(),
    timeZone: text().notNull(),
    /** ISO weekdays: 1 for Monday to 7 for Sunday. */
    workingWeekdays: integer().array().notNull().default([1, 2, 3, 4, 5]),
    /** The earlier values of `workingWeekdays`, oldest first, each with the last date it applied on. */
    formerWorkingWeeks: jsonb()
      .$type<{ workingWeekdays: number[]; lastDate: string }[]>()
      .notNull()
      .default([]),
    /** The clock times of the numbered teaching periods. */
    periods: jsonb()
      .$type<{ number: number; start: string; end: string }[]>()
      .notNull()
      .default([]),
    /** What teaching quotas count. */
    quotaUnit: quotaUnitEnum().notNull().default('hours'),
    /** The installation date. No earlier day requires attendance. */
    attendanceStartDate: date().notNull(),
  },
  (table) => [check('university_single_row', sql`${table.id} = 1`)],
);

export const holidays = pgTable('holidays', {
  id: uuid().primaryKey().defaultRandom(),
  date: date().notNull().unique(),
  name: text().notNull(),
  /** True declares the date a working day, as when a Saturday is swapped for a bridge day. */
  isWorkingDay: boolean().notNull().default(false),
});

export type UniversityRow = typeof university.$inferSelect;
export type NewUniversityRow = typeof university.$inferInsert;
export type HolidayRow = typeof holidays.$inferSelect;
export type NewHolidayRow = typeof holidays.$inferInsert;
