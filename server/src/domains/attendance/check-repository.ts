import { eq, sql } from 'drizzle-orm';

import { defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { attendanceRecords, type AttendanceRow } from '../../database/schema/attendance.ts';
import { recordJson, selectStaffRecord } from './record-columns.ts';
import type { AttendanceRecord } from './schemas.ts';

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
    .returning({ record: recordJson })
    .prepare('insert_check_in'),
);

/** Returns undefined when the day already has a record. */
export async function insertCheckIn(
  executor: Executor,
  values: Pick<AttendanceRow, keyof typeof checkInPlaceholders>,
): Promise<AttendanceRecord | undefined> {
  const [row] = await prepareCheckInInsert(executor).execute(values);
  return row?.record;
}

const KEY_PARAMETER_TYPES = { staffId: 'uuid', idempotencyKey: 'text' } as const;

export const findRecordByCheckInKey = defineBatchedQuery(
  'find_record_by_check_in_key',
  KEY_PARAMETER_TYPES,
  ({ staffId, idempotencyKey }) =>
    selectStaffRecord(staffId, eq(attendanceRecords.checkInKey, idempotencyKey)),
);

export const findRecordByCheckOutKey = defineBatchedQuery(
  'find_record_by_check_out_key',
  KEY_PARAMETER_TYPES,
  ({ staffId, idempotencyKey }) =>
    selectStaffRecord(staffId, eq(attendanceRecords.checkOutKey, idempotencyKey)),
);
