import type { SqlDatabase } from '../services';

/** Append only: the index of a migration plus 1 is the `user_version` that it produces. */
const MIGRATIONS = [
  `create table query_cache (
     staff_id text primary key,
     content text not null
   );
   create table attendance_queue (
     id integer primary key autoincrement,
     staff_id text not null,
     kind text not null,
     date text not null,
     captured_at text not null,
     body text not null,
     selfie_name text,
     record_id text,
     refusal text
   );
   create unique index attendance_queue_pending_unique on attendance_queue (staff_id, date, kind)
     where record_id is null and refusal is null;
   create table seen_notifications (id text primary key);`,
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('pragma user_version', []);
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await database.execAsync(`begin; ${statements} pragma user_version = ${index + 1}; commit;`);
  }
}
