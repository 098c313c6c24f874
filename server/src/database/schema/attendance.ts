import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { clockTime, timestampWithZone } from '../columns.ts';
import { files } from './file.ts';
import { attendanceModeEnum, staff } from './staff.ts';

export const dayTypeEnum = pgEnum('day_type', ['working', 'rest', 'holiday']);
export const attendanceStatusEnum = pgEnum('attendance_status', [
  'present',
  'late',
  'missing',
  'leave',
  'holiday',
]);
export const missingReasonEnum = pgEnum('missing_reason', [
  'no_check_in',
  'no_check_out',
  'early_leave',
]);
export const attendanceFlags = [
  'camera_denied',
  'offline',
  'mock_location',
  'low_accuracy',
  'off_campus_check_out',
] as const;
export const correctionStatuses = ['present', 'late', 'missing'] as const;

export interface AttendanceCorrection {
  status: (typeof correctionStatuses)[number];
  missingReason: MissingReason | null;
  reason: string;
  /** The audit log has the author's id. */
  authorName: string;
  /** ISO 8601. */
  createdAt: string;
}

/** Times are `HH:mm` in the university's time zone. */
export interface DayClass {
  course: string;
  room: string;
  startTime: string;
  endTime: string;
}

export const attendanceRecords = pgTable(
  'attendance_records',
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    date: date().notNull(),
    status: attendanceStatusEnum().notNull(),
    missingReason: missingReasonEnum(),
    flags: text({ enum: attendanceFlags }).array().notNull().default([]),
    /** Whether the day counts as required before leave is subtracted. */
    isScheduled: boolean().notNull().default(true),
    /** The requirement that gave `status`. Null when the day is not required. */
    expectedStartTime: clockTime(),
    expectedEndTime: clockTime(),
    /** Already applied to `status` and `missingReason`. */
    correction: jsonb().$type<AttendanceCorrection>(),

    checkIn: timestampWithZone(),
    checkInReceivedAt: timestampWithZone(),
    checkInKey: text(),
    /** The unit's mode at the check-in, which a switch later that day does not replace. */
    checkInMode: attendanceModeEnum(),
    /** Null at the unit's own campus point. */
    campusName: text(),
    inLat: doublePrecision(),
    inLng: doublePrecision(),
    photoFileId: uuid().references(() => files.id),

    checkOut: timestampWithZone(),
    checkOutReceivedAt: timestampWithZone(),
    checkOutKey: text(),

    // The calendar's day type and the unit's times on `date`: later settings rewrite no history.
    dayType: dayTypeEnum().notNull(),
    lateThreshold: clockTime().notNull(),
    morningEndTime: clockTime().notNull(),
    afternoonStartTime: clockTime().notNull(),
    workdayEndTime: clockTime(),
  },
  (table) => [
    uniqueIndex('attendance_staff_date_unique').on(table.staffId, table.date),
    uniqueIndex('attendance_check_in_key_unique').on(table.checkInKey, table.staffId),
    index('attendance_check_out_key_index')
      .on(table.checkOutKey)
      .where(sql`${table.checkOutKey} is not null`),
    index('attendance_photo_index')
      .on(table.photoFileId)
      .where(sql`${table.photoFileId} is not null`),
    index('attendance_date_index').on(table.date),
  ],
);

/** The ended days that `finalizeAttendanceDays` has written. */
export const finalizedDays = pgTable('finalized_days', { date: date().primaryKey() });

/** A person's classes on a finalized day in timetable mode. No row means fixed mode. */
export const timetableDays = pgTable(
  'timetable_days',
  {
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    date: date().notNull(),
    classes: jsonb().$type<DayClass[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.staffId, table.date] })],
);

export type AttendanceStatus = (typeof attendanceStatusEnum.enumValues)[number];
export type MissingReason = (typeof missingReasonEnum.enumValues)[number];
export type AttendanceFlag = (typeof attendanceFlags)[number];
export type AttendanceRow = typeof attendanceRecords.$inferSelect;
export type NewAttendanceRow = typeof attendanceRecords.$inferInsert;
