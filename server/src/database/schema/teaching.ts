import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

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

export const makeUpStatusEnum = pgEnum('make_up_status', ['pending', 'scheduled']);

export const teachingSessions = pgTable(
  'teaching_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    // Triggers enforce these two references: see migrations/0005_session_references.sql.
    staffId: uuid().notNull(),
    semesterId: uuid().notNull(),
    course: text().notNull(),
    /** The group of students taught. */
    sectionCode: text(),
    /** Empty until a room is assigned. */
    room: text().notNull().default(''),
    startsAt: timestampWithZone().notNull(),
    endsAt: timestampWithZone().notNull(),
    cancelled: boolean().notNull().default(false),
    /** `pending` once leave cancels the session; `scheduled` once another session replaces it. */
    makeUpStatus: makeUpStatusEnum(),
    /** The cancelled session that this one replaces. */
    originalId: uuid().references((): AnyPgColumn => teachingSessions.id, { onDelete: 'set null' }),
    /** Null derives `held` from the lecturer's leave and attendance. */
    heldOverride: boolean(),
    /** Shared by the weekly repetitions of one class. Null for a single session. */
    seriesId: uuid(),
    /** A revised timetable file replaces only imported sessions. */
    isImported: boolean().notNull().default(false),
  },
  (table) => [
    index('teaching_sessions_staff_index').on(table.staffId, table.startsAt),
    // With `cancelled`, the count of the university's upcoming sessions reads only the index.
    index('teaching_sessions_start_index').on(table.startsAt, table.cancelled),
    // These three serve equality only, so they compare bytes, which is faster than a collation.
    index('teaching_sessions_room_index').on(
      sql`lower(${table.room}) text_pattern_ops`,
      table.startsAt,
    ),
    index('teaching_sessions_section_index').on(
      table.sectionCode.op('text_pattern_ops'),
      table.startsAt,
    ),
    index('teaching_sessions_course_index').on(
      table.semesterId,
      table.course.op('text_pattern_ops'),
    ),
    index('teaching_sessions_make_up_index')
      .on(table.staffId)
      .where(sql`${table.makeUpStatus} = 'pending'`),
    uniqueIndex('teaching_sessions_original_unique')
      .on(table.originalId)
      .where(sql`${table.originalId} is not null`),
    check('teaching_sessions_make_up', sql`${table.makeUpStatus} is null or ${table.cancelled}`),
    // The upper bound lets an overlap query scan a short range of `startsAt`.
    check(
      'teaching_sessions_duration',
      sql`${table.endsAt} > ${table.startsAt} and ${table.endsAt} - ${table.startsAt} <= interval '24 hours'`,
    ),
  ],
);

/** The slot that a timetable file gave a session, kept once an edit or a class change overrides it. */
export const overriddenSlots = pgTable(
  'overridden_slots',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => teachingSessions.id, { onDelete: 'cascade' }),
    semesterId: uuid().notNull(),
    staffId: uuid().notNull(),
    course: text().notNull(),
    sectionCode: text(),
    startsAt: timestampWithZone().notNull(),
  },
  (table) => [index('overridden_slots_staff_index').on(table.semesterId, table.staffId)],
);

export const teachingQuotas = pgTable(
  'teaching_quotas',
  {
    semesterId: uuid()
      .notNull()
      .references(() => semesters.id, { onDelete: 'cascade' }),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    /** In the university's `quotaUnit`. */
    amount: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.semesterId, table.staffId] })],
);

export type SemesterRow = typeof semesters.$inferSelect;
export type NewSemesterRow = typeof semesters.$inferInsert;
export type TeachingSessionRow = typeof teachingSessions.$inferSelect;
export type NewTeachingSessionRow = typeof teachingSessions.$inferInsert;
