import { and, between, eq, inArray, max, sql } from 'drizzle-orm';

import type { DateRange } from '../../core/dates.ts';
import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { definePreparedQuery, getSingleRow, splitIntoBatches } from '../../database/queries.ts';
import {
  attendanceRecords,
  type AttendanceRow,
  finalizedDays,
  type NewAttendanceRow,
} from '../../database/schema/attendance.ts';
import { staff } from '../../database/schema/staff.ts';
import type { DaySettings } from './day-requirement.ts';
import { newRecordRows, recordJson, selectStaffRecord } from './record-columns.ts';
import type { AttendanceRecord } from './schemas.ts';

export const findRecordByDate = defineBatchedQuery(
  'find_attendance_record_by_date',
  { staffId: 'uuid', date: 'date' },
  ({ staffId, date }) => selectStaffRecord(staffId, eq(attendanceRecords.date, date)),
);

interface OwnedRecord {
  record: AttendanceRecord;
  photoFileId: string | null;
  owner: { id: string; unitId: string };
}

export async function findRecordWithOwner(
  executor: Executor,
  id: string,
): Promise<OwnedRecord | undefined> {
  const [row] = await executor
    .select({
      record: recordJson,
      photoFileId: attendanceRecords.photoFileId,
      owner: { id: staff.id, unitId: staff.unitId },
    })
    .from(attendanceRecords)
    .innerJoin(staff, eq(staff.id, attendanceRecords.staffId))
    .where(eq(attendanceRecords.id, id));
  return row;
}

export async function lockRecord(
  transaction: Executor,
  id: string,
): Promise<AttendanceRow | undefined> {
  const [record] = await transaction
    .select()
    .from(attendanceRecords)
    .where(eq(attendanceRecords.id, id))
    .for('update');
  return record;
}

/**
 * Row locks cannot cover records that do not exist yet. This lock keeps the recomputation of
 * everyone's day (exclusive) from missing an approval that is being written (shared).
 */
export async function lockRecomputation(
  transaction: Executor,
  mode: 'exclusive' | 'shared',
): Promise<void> {
  const lockKey = sql`hashtext('attendance_recomputation')`;
  await transaction.execute(
    mode === 'exclusive'
      ? sql`select pg_advisory_xact_lock(${lockKey})`
      : sql`select pg_advisory_xact_lock_shared(${lockKey})`,
  );
}

const prepareLockQueries = definePreparedQuery((transaction) => {
  const { id, staffId, date } = attendanceRecords;
  const isInRange = between(date, sql.placeholder('from'), sql.placeholder('to'));
  return {
    singleStaff: transaction
      .select({ id })
      .from(attendanceRecords)
      .where(and(isInRange, eq(staffId, sql.placeholder('staffId'))))
      .orderBy(id)
      .for('update')
      .prepare('lock_staff_attendance_records'),
    allStaff: transaction
      .select({ id })
      .from(attendanceRecords)
      .where(isInRange)
      .orderBy(id)
      .for('update'),
  };
});

/** Locks the records in a range: one person's, or everyone's when `staffId` is omitted. */
export async function lockDayRecords(
  transaction: Executor,
  range: DateRange,
  staffId?: string,
): Promise<void> {
  const query = prepareLockQueries(transaction)[staffId ? 'singleStaff' : 'allStaff'];
  await query.execute({ staffId, ...range });
}

export async function updateRecord(
  executor: Executor,
  id: string,
  values: Partial<NewAttendanceRow>,
): Promise<AttendanceRecord> {
  const rows = await executor
    .update(attendanceRecords)
    .set(values)
    .where(eq(attendanceRecords.id, id))
    .returning({ record: recordJson });
  return getSingleRow(rows).record;
}

export type StatusRow = DaySettings &
  Pick<
    NewAttendanceRow,
    | 'id'
    | 'staffId'
    | 'date'
    | 'status'
    | 'missingReason'
    | 'isScheduled'
    | 'expectedStartTime'
    | 'expectedEndTime'
  >;

const prepareStatusUpsert = definePreparedQuery((executor) =>
  executor
    .insert(attendanceRecords)
    .select(newRecordRows)
    .onConflictDoUpdate({
      target: [attendanceRecords.staffId, attendanceRecords.date],
      set: {
        status: sql`excluded.status`,
        missingReason: sql`excluded.missing_reason`,
        isScheduled: sql`excluded.is_scheduled`,
        expectedStartTime: sql`excluded.expected_start_time`,
        expectedEndTime: sql`excluded.expected_end_time`,
        dayType: sql`excluded.day_type`,
      },
      setWhere: sql`${attendanceRecords.id} = excluded.id`,
    })
    .prepare('upsert_attendance_statuses'),
);

/** A row without `id` is new: it yields to a record that a concurrent check-in has inserted. */
export async function upsertStatuses(executor: Executor, rows: StatusRow[]): Promise<void> {
  if (rows.length > 0) await prepareStatusUpsert(executor).execute({ rows: JSON.stringify(rows) });
}

export async function deleteRecords(executor: Executor, ids: string[]): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await executor.delete(attendanceRecords).where(inArray(attendanceRecords.id, batch));
  }
}

export async function findLastFinalizedDate(executor: Executor): Promise<string | null> {
  return getSingleRow(await executor.select({ date: max(finalizedDays.date) }).from(finalizedDays))
    .date;
}

/** Returns false when another process has finalized `date`. */
export async function markDayFinalized(transaction: Executor, date: string): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(finalizedDays)
    .values({ date })
    .onConflictDoNothing();
  return rowCount === 1;
}
