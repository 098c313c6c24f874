import { and, between, eq, inArray, max, or, sql } from 'drizzle-orm';

import type { DateRange } from '../../core/dates.ts';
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

const checkInPlaceholders = {
  staffId: sql.placeholder('staffId'),
  date: sql.placeholder('date'),
  status: sql.placeholder('status'),
  isScheduled: sql.placeholder('isScheduled'),
  expectedStartTime: sql.placeholder('expectedStartTime'),
  expectedEndTime: sql.placeholder('expectedEndTime'),
  flags: sql.placeholder('flags'),
  checkIn: sql.placeholder('checkIn'),
  // Wrapped in `sql` to bypass Drizzle's timestamp encoder, which throws on a null placeholder.
  checkInReceivedAt: sql`${sql.placeholder('checkInReceivedAt')}`,
  checkInKey: sql.placeholder('checkInKey'),
  checkInMode: sql.placeholder('checkInMode'),
  campusName: sql.placeholder('campusName'),
  inLat: sql.placeholder('inLat'),
  inLng: sql.placeholder('inLng'),
  dayType: sql.placeholder('dayType'),
  lateThreshold: sql.placeholder('lateThreshold'),
  morningEndTime: sql.placeholder('morningEndTime'),
  afternoonStartTime: sql.placeholder('afternoonStartTime'),
  workdayEndTime: sql.placeholder('workdayEndTime'),
};

const prepareCheckInInsert = definePreparedQuery((executor) =>
  executor
    .insert(attendanceRecords)
    .values(checkInPlaceholders)
    .onConflictDoNothing()
    .returning()
    .prepare('insert_check_in'),
);

/** Returns undefined when the day already has a record. */
export async function insertCheckIn(
  executor: Executor,
  values: Pick<AttendanceRow, keyof typeof checkInPlaceholders>,
): Promise<AttendanceRow | undefined> {
  const [record] = await prepareCheckInInsert(executor).execute(values);
  return record;
}

const isOwnRecord = eq(attendanceRecords.staffId, sql.placeholder('staffId'));

const prepareKeyQueries = definePreparedQuery((executor) => {
  const key = sql.placeholder('idempotencyKey');
  return {
    checkInKey: executor
      .select()
      .from(attendanceRecords)
      .where(and(isOwnRecord, eq(attendanceRecords.checkInKey, key)))
      .prepare('find_record_by_check_in_key'),
    checkOutKey: executor
      .select()
      .from(attendanceRecords)
      .where(and(isOwnRecord, eq(attendanceRecords.checkOutKey, key)))
      .prepare('find_record_by_check_out_key'),
  };
});

export async function findRecordByKey(
  executor: Executor,
  keyColumn: 'checkInKey' | 'checkOutKey',
  staffId: string,
  idempotencyKey: string,
): Promise<AttendanceRow | undefined> {
  const [record] = await prepareKeyQueries(executor)[keyColumn].execute({
    staffId,
    idempotencyKey,
  });
  return record;
}

const prepareRangeQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(attendanceRecords)
    .where(
      and(
        isOwnRecord,
        between(attendanceRecords.date, sql.placeholder('from'), sql.placeholder('to')),
      ),
    )
    .orderBy(attendanceRecords.date)
    .prepare('list_attendance_records'),
);

export function listRecords(
  executor: Executor,
  staffId: string,
  range: DateRange,
): Promise<AttendanceRow[]> {
  return prepareRangeQuery(executor).execute({ staffId, ...range });
}

export async function listRecordsByStaffDate(
  executor: Executor,
  keys: Pick<AttendanceRow, 'staffId' | 'date'>[],
): Promise<AttendanceRow[]> {
  if (keys.length === 0) return [];
  const conditions = keys.map(({ staffId, date }) =>
    and(eq(attendanceRecords.staffId, staffId), eq(attendanceRecords.date, date)),
  );
  return executor
    .select()
    .from(attendanceRecords)
    .where(or(...conditions));
}

export async function findRecordWithOwner(
  executor: Executor,
  id: string,
): Promise<{ record: AttendanceRow; owner: { id: string; unitId: string } } | undefined> {
  const [row] = await executor
    .select({ record: attendanceRecords, owner: { id: staff.id, unitId: staff.unitId } })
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

/** Locks the records in a range: one person's, or everyone's when `staffId` is omitted. */
export async function lockDayRecords(
  transaction: Executor,
  { from, to }: DateRange,
  staffId?: string,
): Promise<void> {
  const isSelectedStaff = staffId ? eq(attendanceRecords.staffId, staffId) : undefined;
  await transaction
    .select({ id: attendanceRecords.id })
    .from(attendanceRecords)
    .where(and(between(attendanceRecords.date, from, to), isSelectedStaff))
    .orderBy(attendanceRecords.id)
    .for('update');
}

export async function updateRecord(
  executor: Executor,
  id: string,
  values: Partial<NewAttendanceRow>,
): Promise<AttendanceRow> {
  const rows = await executor
    .update(attendanceRecords)
    .set(values)
    .where(eq(attendanceRecords.id, id))
    .returning();
  return getSingleRow(rows);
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

/**
 * A row without `id` is new: it yields to a record that a concurrent check-in has inserted.
 * A batch is one JSON parameter, which is many times faster to build than a parameter per value.
 */
export async function upsertStatuses(executor: Executor, rows: StatusRow[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await executor.execute(sql`
      insert into ${attendanceRecords} (id, staff_id, date, status, missing_reason, is_scheduled,
        expected_start_time, expected_end_time, day_type, late_threshold, morning_end_time,
        afternoon_start_time, workday_end_time)
      select coalesce(id, gen_random_uuid()), "staffId", date, status, "missingReason",
        coalesce("isScheduled", true), "expectedStartTime", "expectedEndTime", "dayType",
        "lateThreshold", "morningEndTime", "afternoonStartTime", "workdayEndTime"
      from json_to_recordset(${JSON.stringify(batch)}) as statuses (
        id uuid, "staffId" uuid, date date, status attendance_status,
        "missingReason" missing_reason, "isScheduled" boolean, "expectedStartTime" time,
        "expectedEndTime" time, "dayType" day_type, "lateThreshold" time, "morningEndTime" time,
        "afternoonStartTime" time, "workdayEndTime" time)
      on conflict (staff_id, date) do update set status = excluded.status,
        missing_reason = excluded.missing_reason, is_scheduled = excluded.is_scheduled,
        expected_start_time = excluded.expected_start_time,
        expected_end_time = excluded.expected_end_time, day_type = excluded.day_type
      where ${attendanceRecords.id} = excluded.id`);
  }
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
