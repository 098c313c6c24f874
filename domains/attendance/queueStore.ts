import type { ErrorResponse, RecordCheckInData } from '@/core/api/generated';
import type { SqlDatabase } from '@/core/services';

export type CheckKind = 'check_in' | 'check_out';

export interface NewCheck {
  kind: CheckKind;
  date: string;
  /** The device time of the tap. */
  capturedAt: string;
  body: Omit<RecordCheckInData['body'], 'capturedAt'>;
  /** The name of the retained selfie. A URI would not survive an iOS update. */
  selfieName: string | null;
}

export interface QueuedCheck extends NewCheck {
  id: number;
  /** Set once the server has the check and only its selfie remains to be sent. */
  recordId: string | null;
  /** Set once the server has refused the check, until the user dismisses the notice. */
  refusal: ErrorResponse | null;
}

type QueueRow = Omit<QueuedCheck, 'body' | 'refusal'> & { body: string; refusal: string | null };

export function isPendingCheck({ recordId, refusal }: QueuedCheck): boolean {
  return recordId === null && refusal === null;
}

/** Keeps the earlier check when one of the same kind is pending for the date. */
export async function insertCheck(
  database: SqlDatabase,
  staffId: string,
  check: NewCheck,
): Promise<void> {
  await database.runAsync(
    `insert or ignore into attendance_queue (staff_id, kind, date, captured_at, body, selfie_name)
     values (?, ?, ?, ?, ?, ?)`,
    [
      staffId,
      check.kind,
      check.date,
      check.capturedAt,
      JSON.stringify(check.body),
      check.selfieName,
    ],
  );
}

export async function listChecks(database: SqlDatabase, staffId: string): Promise<QueuedCheck[]> {
  const rows = await database.getAllAsync<QueueRow>(
    `select id, kind, date, captured_at as capturedAt, body, selfie_name as selfieName,
       record_id as recordId, refusal
     from attendance_queue where staff_id = ? order by id`,
    [staffId],
  );
  return rows.map((row) => ({
    ...row,
    body: JSON.parse(row.body) as QueuedCheck['body'],
    refusal: row.refusal === null ? null : (JSON.parse(row.refusal) as ErrorResponse),
  }));
}

export async function markCheckRecorded(
  database: SqlDatabase,
  id: number,
  recordId: string,
): Promise<void> {
  await database.runAsync('update attendance_queue set record_id = ? where id = ?', [recordId, id]);
}

export async function markCheckRefused(
  database: SqlDatabase,
  id: number,
  refusal: ErrorResponse,
): Promise<void> {
  await database.runAsync('update attendance_queue set refusal = ? where id = ?', [
    JSON.stringify(refusal),
    id,
  ]);
}

export async function deleteCheck(database: SqlDatabase, id: number): Promise<void> {
  await database.runAsync('delete from attendance_queue where id = ?', [id]);
}
