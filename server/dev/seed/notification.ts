import type { AppContext } from '../../src/core/context.ts';
import { addDays, getInstant } from '../../src/core/dates.ts';
import { notifications } from '../../src/database/schema/notification.ts';
import type { Demo } from './demo.ts';

/** Puts the other seeds' notifications in time order, marks older ones read, and mails none. */
export async function finalizeSeededNotifications(
  { database }: AppContext,
  demo: Demo,
): Promise<void> {
  const readBefore = getInstant(addDays(demo.today, -1), '00:00', demo.timeZone);
  const rows = await database.delete(notifications).returning();
  rows.sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
  for (const { staffId, kind, parameters, refType, refId, createdAt } of rows) {
    await database.insert(notifications).values({
      staffId,
      kind,
      parameters,
      refType,
      refId,
      createdAt,
      read: createdAt < readBefore,
    });
  }
}
