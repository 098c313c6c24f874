import type { AppContext } from '../../core/context.ts';
import { enqueueJob } from '../../core/jobs.ts';
import * as repository from './delivery-repository.ts';
import { buildFallbackMail } from './fallback-mail.ts';
import { sendFallbackMailJob } from './jobs.ts';
import { renderNotification } from './rendering.ts';
import type { SocketMessage } from './schemas.ts';

export async function pushNotifications(
  { database, pushSender }: AppContext,
  { notificationIds }: { notificationIds: string[] },
): Promise<void> {
  const targets = await repository.listPushTargets(database, { notificationIds });
  await pushSender.sendPushes(
    targets.map((target) => ({
      staffId: target.staffId,
      pushChannelId: target.pushChannelId,
      notificationId: target.isMailPending ? target.id : undefined,
      message: {
        type: 'notification',
        notification: renderNotification(target, {
          language: target.language,
          timeZone: target.timeZone,
        }),
      } satisfies SocketMessage,
    })),
  );
}

export async function pushRefresh(
  { database, pushSender }: AppContext,
  { staffIds }: { staffIds: string[] },
): Promise<void> {
  const devices = await repository.listDevices(database, staffIds);
  const message: SocketMessage = { type: 'refresh' };
  await pushSender.sendPushes(
    devices.map(({ staffId, pushChannelId }) => ({ staffId, pushChannelId, message })),
  );
}

/** One job per recipient, so that a refused address delays nobody else's mail. */
export async function queueFallbackMails(
  { database }: AppContext,
  { notificationIds }: { notificationIds: string[] },
): Promise<void> {
  for (const staffId of await repository.listStaffIdsWithPendingMail(database, notificationIds)) {
    // A recipient's jobs share a queue, so two of them never mail the same notifications.
    await enqueueJob(
      database,
      sendFallbackMailJob,
      { staffId },
      { queueName: `fallback-mail-${staffId.charAt(0)}` },
    );
  }
}

/** Merges everything that the recipient has neither received as a push nor read into one mail. */
export async function sendFallbackMail(
  { database, mailer }: AppContext,
  { staffId }: { staffId: string },
): Promise<void> {
  const rows = await repository.listPendingMailNotifications(database, { staffId });
  if (rows.length === 0) return;
  const recipient = await repository.getMailRecipient(database, staffId);
  if (recipient.acceptsMail) {
    const texts = rows.map((row) => renderNotification(row, recipient));
    await mailer.sendMail(buildFallbackMail(recipient.email, recipient.language, texts));
  }
  await Promise.all(rows.map(({ id }) => repository.clearPendingMail(database, id)));
}
