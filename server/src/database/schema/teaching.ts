import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampWithZone } from '../columns.ts';
import { staff } from './staff.ts';

export const semesters = pgTable(
  'semesters',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull().unique(),
    start: date().notNull(),
    end: date().notNull(),
  },
  (table) => [check('semesters_date_order', sql`${table.start} <= ${table.end}`)],
);

export const teachingSessions = pgTable(
  'teaching_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    semesterId: uuid()
      .notNull()
      .references(() => semesters.id),
    course: text().notNull(),
    /** The group of students taught. */
    sectionCode: text(),
    /** Empty until a room is assigned. */
    room: text().notNull().default(''),
    startsAt: timestampWithZone().notNull(),
    endsAt: timestampWithZone().notNull(),
    cancelled: boolean().notNull().default(false),
    /** Null derives `held` from the lecturer's leave and attendance. */
    heldOverride: boolean(),
    /** Shared by the weekly repetitions of one class. Null for a single session. */
    seriesId: uuid(),
    /** A revised timetable file replaces only imported sessions. */
    isImported: boolean().notNull().default(false),
  },
  (table) => [
    index('teaching_sessions_staff_index').on(table.staffId, table.startsAt),
    index('teaching_sessions_semester_index').on(table.semesterId, table.startsAt),
    index('teaching_sessions_start_index').on(table.startsAt),
    // The upper bound lets an overlap query scan a short range of `startsAt`.
    check(
      'teaching_sessions_duration',
      sql`${table.endsAt} > ${table.startsAt} and ${table.endsAt} - ${table.startsAt} <= interval '24 hours'`,
    ),
  ],
);

export type SemesterRow = typeof semesters.$inferSelect;
export type NewSemesterRow = typeof semesters.$inferInsert;
export type TeachingSessionRow = typeof teachingSessions.$inferSelect;
export type NewTeachingSessionRow = typeof teachingSessions.$inferInsert;
