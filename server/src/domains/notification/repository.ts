import { and, count, desc, eq, lt, not, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import {
  type DeviceRow,
  devices,
  type NewNotificationRow,
  notificationPreferences,
  type NotificationRow,
  notifications,
} from '../../database/schema/notification.ts';
import type { FeedQuery, Preferences } from './schemas.ts';

const READ_VALUES = { read: true, isMailPending: false };

/** `rows` is one JSON parameter, which is many times faster to build than a parameter per value. */
export async function insertNotifications(
  executor: Executor,
  rows: Required<Omit<NewNotificationRow, 'id' | 'read'>>[],
): Promise<string[]> {
  const { rows: insertedRows } = await executor.execute<{ id: string }>(sql`
    insert into ${notifications} (staff_id, kind, parameters, ref_type, ref_id, is_mail_pending,
      created_at)
    select "staffId", kind, parameters, "refType", "refId", "isMailPending", "createdAt"
    from json_to_recordset(${JSON.stringify(rows)}) as new_notifications (
      "staffId" uuid, kind text, parameters jsonb, "refType" text, "refId" uuid,
      "isMailPending" boolean, "createdAt" timestamptz)
    returning id`);
  return insertedRows.map(({ id }) => id);
}

export function listFeed(
  executor: Executor,
  staffId: string,
  { cursor, limit }: FeedQuery,
): Promise<NotificationRow[]> {
  return executor
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.staffId, staffId),
        cursor && lt(notifications.sequenceNumber, cursor[0]),
      ),
    )
    .orderBy(desc(notifications.sequenceNumber))
    .limit(limit + 1);
}

const prepareUnreadCount = definePreparedQuery((executor) =>
  executor
    .select({ unreadCount: count() })
    .from(notifications)
    .where(and(eq(notifications.staffId, sql.placeholder('staffId')), not(notifications.read)))
    .prepare('count_unread_notifications'),
);

export async function countUnreadNotifications(
  executor: Executor,
  staffId: string,
): Promise<number> {
  return getSingleRow(await prepareUnreadCount(executor).execute({ staffId })).unreadCount;
}

export async function markNotificationRead(
  executor: Executor,
  staffId: string,
  id: string,
): Promise<NotificationRow | undefined> {
  const [row] = await executor
    .update(notifications)
    .set(READ_VALUES)
    .where(and(eq(notifications.id, id), eq(notifications.staffId, staffId)))
    .returning();
  return row;
}

export async function markAllNotificationsRead(executor: Executor, staffId: string): Promise<void> {
  await executor
    .update(notifications)
    .set(READ_VALUES)
    .where(and(eq(notifications.staffId, staffId), not(notifications.read)));
}

export async function upsertDevice(executor: Executor, device: DeviceRow): Promise<void> {
  await executor
    .insert(devices)
    .values(device)
    .onConflictDoUpdate({ target: devices.sessionId, set: device });
}

export async function findPreferences(
  executor: Executor,
  staffId: string,
): Promise<Preferences | undefined> {
  const [row] = await executor
    .select()
    .from(notificationPreferences)
    .where(eq(notificationPreferences.staffId, staffId));
  return row;
}

export async function upsertPreferences(
  executor: Executor,
  values: typeof notificationPreferences.$inferInsert,
): Promise<Preferences> {
  const rows = await executor
    .insert(notificationPreferences)
    .values(values)
    .onConflictDoUpdate({ target: notificationPreferences.staffId, set: values })
    .returning();
  return getSingleRow(rows);
}
