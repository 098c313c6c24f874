import { listNotifications, type Notification } from '../api/generated';
import type { Runtime } from '../runtime';
import { markNotificationSeen } from '../storage/seenNotifications';

/** A poll after a long gap shows the newest few; the feed has the rest. */
const MAX_POLLED_NOTIFICATIONS = 5;

/** Shows a system notification once, whether it arrives by push, by polling or by both. */
export async function presentNotificationOnce(
  { services, session }: Runtime,
  notification: Notification,
): Promise<void> {
  if (notification.read || session.getTokens()?.staffId !== notification.staffId) return;
  const isNew = await markNotificationSeen(services.database, notification.id);
  if (isNew) await services.notifications.presentNotification(notification);
}

async function fetchNewestNotifications(): Promise<Notification[]> {
  const { data } = await listNotifications({ query: { limit: MAX_POLLED_NOTIFICATIONS } });
  return [...data.items].reverse();
}

export async function presentMissedNotifications(runtime: Runtime): Promise<void> {
  if (!runtime.session.getTokens()) return;
  for (const notification of await fetchNewestNotifications()) {
    await presentNotificationOnce(runtime, notification);
  }
}

/** The bell already counts what was waiting when the app opened, so those get no banner. */
export async function skipWaitingNotifications({ services }: Runtime): Promise<void> {
  for (const { id } of await fetchNewestNotifications())
    await markNotificationSeen(services.database, id);
}
