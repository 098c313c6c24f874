import { and, eq, inArray, not, sql } from 'drizzle-orm';

import type { Language } from '../../core/language.ts';
import type { Executor } from '../../database/client.ts';
import { getSingleRow } from '../../database/queries.ts';
import { sessions } from '../../database/schema/auth.ts';
import { university } from '../../database/schema/calendar.ts';
import {
  type DeviceRow,
  devices,
  notificationPreferences,
  type NotificationRow,
  notifications,
} from '../../database/schema/notification.ts';
import { staff } from '../../database/schema/staff.ts';
import type { Reader } from './kinds/definition.ts';

export interface MailRecipient extends Reader {
  email: string;
  acceptsMail: boolean;
}

const readerColumns = {
  language: sql<Language>`coalesce(${notificationPreferences.language}, 'en')`,
  timeZone: university.timeZone,
};

/** Returns one row per notification and registered device of its recipient. */
export function listPushTargets(
  executor: Executor,
  notificationIds: string[],
): Promise<(Reader & { notification: NotificationRow; pushChannelId: string })[]> {
  return executor
    .select({ notification: notifications, pushChannelId: devices.pushChannelId, ...readerColumns })
    .from(notifications)
    .innerJoin(staff, and(eq(staff.id, notifications.staffId), staff.active))
    .innerJoin(devices, eq(devices.staffId, staff.id))
    .leftJoin(notificationPreferences, eq(notificationPreferences.staffId, staff.id))
    .innerJoin(university, eq(university.id, 1))
    .where(inArray(notifications.id, notificationIds))
    .orderBy(notifications.sequenceNumber);
}

export function listDevices(executor: Executor, staffIds: string[]): Promise<DeviceRow[]> {
  return executor.select().from(devices).where(inArray(devices.staffId, staffIds));
}

export async function listValidSessionIds(
  executor: Executor,
  sessionIds: string[],
): Promise<string[]> {
  const rows = await executor
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(staff, and(eq(staff.id, sessions.staffId), staff.active))
    .where(sql`${sessions.id} = any(${sql.param(sessionIds)})`);
  return rows.map(({ id }) => id);
}

export async function listStaffIdsWithPendingMail(
  executor: Executor,
  notificationIds: string[],
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ staffId: notifications.staffId })
    .from(notifications)
    .where(and(inArray(notifications.id, notificationIds), notifications.isMailPending));
  return rows.map(({ staffId }) => staffId);
}

export async function getMailRecipient(
  executor: Executor,
  staffId: string,
): Promise<MailRecipient> {
  const rows = await executor
    .select({
      email: staff.email,
      acceptsMail: sql<boolean>`${staff.active} and coalesce(${notificationPreferences.isEmailEnabled}, true)`,
      ...readerColumns,
    })
    .from(staff)
    .leftJoin(notificationPreferences, eq(notificationPreferences.staffId, staff.id))
    .innerJoin(university, eq(university.id, 1))
    .where(eq(staff.id, staffId));
  return getSingleRow(rows);
}

export function listPendingMailNotifications(
  executor: Executor,
  staffId: string,
): Promise<NotificationRow[]> {
  return executor
    .select()
    .from(notifications)
    .where(
      and(eq(notifications.staffId, staffId), not(notifications.read), notifications.isMailPending),
    )
    .orderBy(notifications.sequenceNumber);
}

export async function clearPendingMail(
  executor: Executor,
  notificationIds: string[],
): Promise<void> {
  await executor
    .update(notifications)
    .set({ isMailPending: false })
    .where(inArray(notifications.id, notificationIds));
}
