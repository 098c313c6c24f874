import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { clockTime, timestampWithZone } from '../columns.ts';
import { collateAlphabetically } from '../search.ts';

// `units` and `staff` reference each other, so they share a module.

export const roleEnum = pgEnum('role', ['lecturer', 'approver', 'hr_admin']);
export const attendanceModeEnum = pgEnum('attendance_mode', ['fixed', 'timetable']);

export const units = pgTable(
  'units',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull().unique(),
    headStaffId: uuid().references((): AnyPgColumn => staff.id),
    /** Null only in the unit that `create-admin` creates, until HR sets its campus point. */
    campusLat: doublePrecision(),
    campusLng: doublePrecision(),
    radiusM: integer().notNull().default(200),
    attendanceMode: attendanceModeEnum().notNull().default('fixed'),
    lateThreshold: clockTime().notNull().default('07:30'),
    morningEndTime: clockTime().notNull().default('11:30'),
    afternoonStartTime: clockTime().notNull().default('13:00'),
    workdayEndTime: clockTime(),
    archived: boolean().notNull().default(false),
  },
  (table) => [index('units_head_index').on(table.headStaffId)],
);

export const staff = pgTable(
  'staff',
  {
    id: uuid().primaryKey().defaultRandom(),
    authUid: uuid().notNull().unique('staff_auth_uid_unique').defaultRandom(),
    staffCode: text().notNull().unique('staff_code_unique'),
    fullName: text().notNull(),
    /** Stored trimmed and in lower case. */
    email: text().notNull().unique(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    role: roleEnum().notNull().default('lecturer'),
    title: text().notNull().default(''),
    degree: text().notNull().default(''),
    phone: text().notNull().default(''),
    /** No foreign key, because `files` references this table. Its `referenceCount` keeps the file. */
    avatarFileId: uuid(),
    dateOfBirth: date(),
    address: text(),
    startDate: date().notNull(),
    active: boolean().notNull().default(true),
    /** The last day on which attendance is required. */
    deactivationDate: date(),
    /** When the latest invitation's link stops working. */
    invitationExpiresAt: timestampWithZone(),
  },
  (table) => [
    index('staff_unit_index').on(table.unitId),
    index('staff_lower_email_index').on(sql`lower(${table.email})`),
    index('staff_lower_code_index').on(sql`lower(${table.staffCode})`),
    index('staff_hr_admin_index')
      .on(table.id)
      .where(sql`${table.role} = 'hr_admin'`),
    index('staff_name_index').on(collateAlphabetically(table.fullName), table.id),
    index('staff_search_index').using(
      'gin',
      sql`normalize_search_text(${table.fullName} || ' ' || ${table.email}) gin_trgm_ops`,
    ),
    index('staff_code_search_index').using(
      'gin',
      sql`normalize_search_text(${table.staffCode}) gin_trgm_ops`,
    ),
  ],
);

/** The days between a deactivation and the reactivation that followed it. */
export const inactivePeriods = pgTable(
  'inactive_periods',
  {
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    fromDate: date().notNull(),
    toDate: date().notNull(),
  },
  (table) => [index('inactive_periods_staff_index').on(table.staffId)],
);

export type Role = (typeof roleEnum.enumValues)[number];
export type UnitRow = typeof units.$inferSelect;
export type NewUnitRow = typeof units.$inferInsert;
export type StaffRow = typeof staff.$inferSelect;
export type NewStaffRow = typeof staff.$inferInsert;
