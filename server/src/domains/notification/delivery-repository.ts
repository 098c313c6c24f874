import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Language } from '../../core/language.ts';
import { defineBatch, defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { selectJsonRows } from '../../database/json.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import { sessions } from '../../database/schema/auth.ts';
import { university } from '../../database/schema/calendar.ts';
import {
  type DeviceRow,
  devices,
  notificationPreferences,
  notifications,
} from '../../database/schema/notification.ts';
import { staff } from '../../database/schema/staff.ts';
import type { Reader } from './kinds/definition.ts';
import { notificationFields } from './repository.ts';

export interface MailRecipient extends Reader {
  email: string;
  acceptsMail: boolean;
}

const readerColumns = {
  language: sql<Language>`coalesce(${notificationPreferences.language}, 'en')`,
  timeZone: university.timeZone,
};

/** One row per notification and registered device of its recipient. */
export const listPushTargets = defineBatchedQuery(
  'list_push_targets',
  { notificationIds: 'uuid[]' },
  ({ notificationIds }) =>
    selectJsonRows(
      { ...notificationFields, ...readerColumns, pushChannelId: devices.pushChannelId },
      sql`from ${notifications}
        join ${staff} on ${eq(staff.id, notifications.staffId)} and ${staff.active}
        join ${devices} on ${eq(devices.staffId, staff.id)}
        left join ${notificationPreferences} on ${eq(notificationPreferences.staffId, staff.id)}
        join ${university} on ${university.id} = 1
        where ${notifications.id} = any(${notificationIds})
        order by ${notifications.sequenceNumber}`,
    ),
);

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

export const listPendingMailNotifications = defineBatchedQuery(
  'list_pending_mail_notifications',
  { staffId: 'uuid' },
  ({ staffId }) =>
    selectJsonRows(
      notificationFields,
      sql`from ${notifications}
        where ${eq(notifications.staffId, staffId)} and not ${notifications.read} and ${notifications.isMailPending}
        order by ${notifications.sequenceNumber}`,
    ),
);

// Every writer of a notification clears the flag, so skipping a locked row loses nothing, and two
// writers cannot deadlock.
const preparePendingMailUpdate = definePreparedQuery((executor) =>
  executor
    .update(notifications)
    .set({ isMailPending: false })
    .where(
      sql`${notifications.id} = any(array(
        select id from ${notifications} where id = any(${sql.placeholder('notificationIds')})
        for no key update skip locked))`,
    )
    .prepare('clear_pending_mail'),
);

export const clearPendingMail = defineBatch(
  async (executor, notificationIds: readonly string[]) => {
    await preparePendingMailUpdate(executor).execute({ notificationIds });
    return notificationIds.map(() => undefined);
  },
);
