import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { requireFound } from '../../core/errors.ts';
import { buildPage } from '../../core/pagination.ts';
import { renderNotification } from './rendering.ts';
import * as repository from './repository.ts';
import type { Device, Feed, FeedQuery, Notification, Preferences } from './schemas.ts';

export { countUnreadNotifications, markAllNotificationsRead } from './repository.ts';

export async function getFeed(
  { database }: AppContext,
  actor: Actor,
  query: FeedQuery,
): Promise<Feed> {
  const [rows, unreadCount] = await Promise.all([
    repository.listNotificationsBefore(database, {
      staffId: actor.staffId,
      sequenceNumber: query.cursor?.[0] ?? Number.MAX_SAFE_INTEGER,
      rowCount: query.limit + 1,
    }),
    repository.countUnreadNotifications(database, { staffId: actor.staffId }),
  ]);
  const { items, nextCursor } = buildPage(rows, query.limit, (row) => [row.sequenceNumber]);
  return { items: items.map((row) => renderNotification(row, actor)), nextCursor, unreadCount };
}

export async function markNotificationRead(
  { database }: AppContext,
  actor: Actor,
  id: string,
): Promise<Notification> {
  const row = await repository.markNotificationRead(database, actor.staffId, id);
  return renderNotification(requireFound(row, `Notification ${id}`), actor);
}

export async function registerDevice(
  { database }: AppContext,
  { staffId, sessionId, language }: Actor,
  device: Device,
): Promise<Device> {
  await repository.upsertPreferences(database, { staffId, language });
  await repository.upsertDevice(database, { ...device, staffId, sessionId });
  return device;
}

export async function getPreferences(
  { database }: AppContext,
  { staffId }: Actor,
): Promise<Preferences> {
  return (await repository.findPreferences(database, staffId)) ?? { isEmailEnabled: true };
}

export function updatePreferences(
  { database }: AppContext,
  { staffId, language }: Actor,
  preferences: Preferences,
): Promise<Preferences> {
  return repository.upsertPreferences(database, { staffId, language, ...preferences });
}
