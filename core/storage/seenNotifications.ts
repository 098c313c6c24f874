import type { SqlDatabase } from '../services';

const MAX_STORED_IDS = 200;

/** Returns false when the notification had been seen before. */
export async function markNotificationSeen(database: SqlDatabase, id: string): Promise<boolean> {
  const insertedRows = await database.getAllAsync(
    'insert or ignore into seen_notifications (id) values (?) returning id',
    [id],
  );
  await database.runAsync(
    'delete from seen_notifications where rowid <= (select max(rowid) - ? from seen_notifications)',
    [MAX_STORED_IDS],
  );
  return insertedRows.length > 0;
}
