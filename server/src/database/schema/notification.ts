import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampWithZone } from '../columns.ts';
import { sessions } from './auth.ts';
import { staff } from './staff.ts';

/** What `refId` identifies. `profile` is the recipient's own; `semester` stands for its timetable. */
export const notificationRefTypes = [
  'request',
  'task',
  'process',
  'profile',
  'profile_change',
  'teaching_session',
  'semester',
  'attendance',
  'acting_head',
  'leave_balance',
] as const;
export const devicePlatforms = ['ios', 'android', 'other'] as const;

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the feed, also among rows with the same `createdAt`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    kind: text().notNull(),
    parameters: jsonb().notNull(),
    refType: text({ enum: notificationRefTypes }).notNull(),
    refId: uuid().notNull(),
    read: boolean().notNull().default(false),
    /** True for a kind that falls back to e-mail, until it is pushed, read or mailed. */
    isMailPending: boolean().notNull().default(false),
    createdAt: timestampWithZone().notNull(),
  },
  (table) => [
    index('notifications_feed_index').on(table.staffId, table.sequenceNumber),
    index('notifications_unread_index')
      .on(table.staffId)
      .where(sql`not ${table.read}`),
  ],
);

/** A device's registration ends with its session. */
export const devices = pgTable(
  'devices',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    pushChannelId: text().notNull(),
    platform: text({ enum: devicePlatforms }).notNull(),
  },
  (table) => [index('devices_staff_index').on(table.staffId)],
);

export const notificationPreferences = pgTable('notification_preferences', {
  staffId: uuid()
    .primaryKey()
    .references(() => staff.id),
  /** The language of the device that registered last, used for push and mail. */
  language: text({ enum: ['en', 'vi'] })
    .notNull()
    .default('en'),
  isEmailEnabled: boolean().notNull().default(true),
});

export type NotificationRow = typeof notifications.$inferSelect;
export type NewNotificationRow = typeof notifications.$inferInsert;
export type DeviceRow = typeof devices.$inferSelect;
