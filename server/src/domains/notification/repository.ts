import { and, desc, eq, getTableColumns, lt, not, sql } from 'drizzle-orm';

import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import {
  type JsonRow,
  selectJsonObject,
  selectJsonRows,
  selectRowCount,
} from '../../database/json.ts';
import { getSingleRow } from '../../database/queries.ts';
import {
  type DeviceRow,
  devices,
  type NewNotificationRow,
  notificationPreferences,
  type NotificationRow,
  notifications,
} from '../../database/schema/notification.ts';
import type { Preferences } from './schemas.ts';

export type StoredNotification = JsonRow<NotificationRow>;

export const notificationFields = getTableColumns(notifications);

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

/** Latest first. */
export const listNotificationsBefore = defineBatchedQuery(
  'list_notification_feed',
  { staffId: 'uuid', sequenceNumber: 'bigint', rowCount: 'integer' },
  ({ staffId, sequenceNumber, rowCount }) =>
    selectJsonRows(
      notificationFields,
      sql`from ${notifications}
        where ${eq(notifications.staffId, staffId)} and ${lt(notifications.sequenceNumber, sequenceNumber)}
        order by ${desc(notifications.sequenceNumber)} limit ${rowCount}`,
    ),
);

export const countUnreadNotifications = defineBatchedQuery(
  'count_unread_notifications',
  { staffId: 'uuid' },
  ({ staffId }) =>
    selectRowCount(
      sql`from ${notifications} where ${eq(notifications.staffId, staffId)} and not ${notifications.read}`,
    ),
);

export async function markNotificationRead(
  executor: Executor,
  staffId: string,
  id: string,
): Promise<StoredNotification | undefined> {
  const [row] = await executor
    .update(notifications)
    .set(READ_VALUES)
    .where(and(eq(notifications.id, id), eq(notifications.staffId, staffId)))
    .returning({ notification: selectJsonObject(notificationFields) });
  return row?.notification;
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
