import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { clockTime, timestampWithZone } from '../columns.ts';
import { files } from './file.ts';
import { staff } from './staff.ts';

export const requestKindEnum = pgEnum('request_kind', [
  'leave',
  'overtime',
  'explanation',
  'leave_cancellation',
  'class_change',
]);
export const requestStatusEnum = pgEnum('request_status', [
  'pending',
  'approved',
  'rejected',
  'withdrawn',
]);
/** Only `leave` uses leave days; the other categories are permissions. */
export const leaveCategoryEnum = pgEnum('leave_category', [
  'leave',
  'arrive_late',
  'leave_early',
  'official_business',
]);
export const halfDayPeriodEnum = pgEnum('half_day_period', ['morning', 'afternoon']);
export const explanationIssues = ['late', 'missing_check', 'early_leave'] as const;

export type RequestKind = (typeof requestKindEnum.enumValues)[number];
export type RequestStatus = (typeof requestStatusEnum.enumValues)[number];
export type LeaveCategory = (typeof leaveCategoryEnum.enumValues)[number];
export type HalfDayPeriod = (typeof halfDayPeriodEnum.enumValues)[number];
export type ExplanationIssue = (typeof explanationIssues)[number];
export type LeaveTypeNames = Record<'en' | 'vi', string>;

export const leaveTypes = pgTable('leave_types', {
  id: uuid().primaryKey().defaultRandom(),
  code: text().notNull().unique(),
  /** A preset has a name per language. A name that HR enters is stored for every language. */
  names: jsonb().$type<LeaveTypeNames>().notNull(),
  category: leaveCategoryEnum().notNull().default('leave'),
  annualAllowanceDays: doublePrecision(),
  requiresAttachment: boolean().notNull().default(false),
  archived: boolean().notNull().default(false),
  sortIndex: integer().notNull().generatedAlwaysAsIdentity(),
});

export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    kind: requestKindEnum().notNull(),
    /** The schema of `kind` parses it. */
    payload: jsonb().notNull(),
    /** The first date that the payload concerns. */
    date: date().notNull(),
    attachmentFileId: uuid().references(() => files.id),
    status: requestStatusEnum().notNull().default('pending'),
    /** Who decided it. A pending request has none, because its queue follows the current head. */
    approverId: uuid().references(() => staff.id),
    /** The head, when an acting head decided it. */
    onBehalfOfId: uuid().references(() => staff.id),
    /** The colleague who is asked to teach a class. They accept before an approver decides. */
    substituteId: uuid().references(() => staff.id),
    acceptedAt: timestampWithZone(),
    comment: text(),
    createdAt: timestampWithZone().notNull(),
    /** When it was approved, rejected or withdrawn. */
    decidedAt: timestampWithZone(),
  },
  (table) => [
    index('requests_staff_index').on(table.staffId, table.createdAt, table.id),
    index('requests_staff_date_index').on(table.staffId, table.kind, table.date),
    index('requests_pending_index')
      .on(table.staffId)
      .where(sql`${table.status} = 'pending'`),
    index('requests_substitute_index')
      .on(table.substituteId)
      .where(sql`${table.status} = 'pending'`),
    index('requests_approver_index').on(table.approverId, table.decidedAt, table.id),
    index('requests_attachment_index')
      .on(table.attachmentFileId)
      .where(sql`${table.attachmentFileId} is not null`),
    uniqueIndex('requests_pending_explanation_unique')
      .on(table.staffId, table.date)
      .where(sql`${table.kind} = 'explanation' and ${table.status} = 'pending'`),
  ],
);

/**
 * The time that pending and approved leave requests hold. Rejection and withdrawal delete the row.
 * An approved cancellation shortens or deletes it.
 * The exclusion constraint `leave_intervals_no_overlap` is in a hand-written migration.
 */
export const leaveIntervals = pgTable(
  'leave_intervals',
  {
    id: uuid().primaryKey().defaultRandom(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    leaveTypeId: uuid()
      .notNull()
      .references(() => leaveTypes.id),
    isApproved: boolean().notNull().default(false),
    startsAt: timestampWithZone().notNull(),
    /** Exclusive. */
    endsAt: timestampWithZone().notNull(),

    // The same interval in the university's calendar.
    fromDate: date().notNull(),
    toDate: date().notNull(),
    halfDayPeriod: halfDayPeriodEnum(),
    /** The arrival or departure time of an `arrive_late` or `leave_early` permission. */
    time: clockTime(),
  },
  (table) => [
    index('leave_intervals_request_index').on(table.requestId),
    index('leave_intervals_staff_index').on(table.staffId, table.toDate, table.fromDate),
  ],
);

export type LeaveTypeRow = typeof leaveTypes.$inferSelect;
export type NewLeaveTypeRow = typeof leaveTypes.$inferInsert;
export type RequestRow = typeof requests.$inferSelect;
export type NewRequestRow = typeof requests.$inferInsert;
export type LeaveIntervalRow = typeof leaveIntervals.$inferSelect;
export type NewLeaveIntervalRow = typeof leaveIntervals.$inferInsert;
