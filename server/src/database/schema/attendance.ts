import { sql } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { clockTime, timestampWithZone } from '../columns.ts';
import { files } from './file.ts';
import { staff } from './staff.ts';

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

    checkIn: timestampWithZone(),
    checkInReceivedAt: timestampWithZone(),
    checkInKey: text(),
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

export type AttendanceStatus = (typeof attendanceStatusEnum.enumValues)[number];
export type MissingReason = (typeof missingReasonEnum.enumValues)[number];
export type AttendanceFlag = (typeof attendanceFlags)[number];
export type AttendanceRow = typeof attendanceRecords.$inferSelect;
export type NewAttendanceRow = typeof attendanceRecords.$inferInsert;
