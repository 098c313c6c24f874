import { enqueueJob } from '../../core/jobs.ts';
import type { Executor } from '../../database/client.ts';
import { splitIntoBatches } from '../../database/queries.ts';
import { pushNotificationsJob, pushRefreshJob, queueFallbackMailsJob } from './jobs.ts';
import type { NotificationKind } from './kinds/definition.ts';
import { insertNotifications } from './repository.ts';

/** Long enough for a connected device to confirm the push, and for related items to merge. */
const FALLBACK_MAIL_DELAY_MS = 20_000;

export interface NotificationEvent<Parameters> {
  /** The person whose action it reports. They are never notified. */
  senderId: string;
  recipientIds: string[];
  refId: string;
  parameters: Parameters;
  createdAt: Date;
}

/** Writes the feed rows and their delivery jobs in the caller's transaction. */
export async function notifyStaff<Parameters>(
  transaction: Executor,
  kind: NotificationKind<Parameters>,
  events: NotificationEvent<NoInfer<Parameters>>[],
): Promise<void> {
  const kindColumns = { kind: kind.name, refType: kind.refType, isMailPending: kind.isMailed };
  const rows = events.flatMap(({ senderId, recipientIds, ...eventColumns }) =>
    [...new Set(recipientIds)]
      .filter((staffId) => staffId !== senderId)
      .map((staffId) => ({ staffId, ...kindColumns, ...eventColumns })),
  );
  for (const batch of splitIntoBatches(rows)) {
    const notificationIds = await insertNotifications(transaction, batch);
    await enqueueJob(transaction, pushNotificationsJob, { notificationIds });
    if (kind.isMailed) {
      await enqueueJob(
        transaction,
        queueFallbackMailsJob,
        { notificationIds },
        { delayMs: FALLBACK_MAIL_DELAY_MS },
      );
    }
  }
}

/** Makes connected apps fetch their screens again, for a change that merits no notification. */
export async function refreshStaffScreens(
  transaction: Executor,
  staffIds: string[],
): Promise<void> {
  if (staffIds.length > 0) await enqueueJob(transaction, pushRefreshJob, { staffIds });
}
