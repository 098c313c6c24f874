import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { defineBatch, defineBatchedQuery } from '../../database/batched-query.ts';
import type { Executor } from '../../database/client.ts';
import { createPlaceholders } from '../../database/placeholders.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import {
  attendanceRecords,
  type AttendanceRow,
  type NewAttendanceRow,
} from '../../database/schema/attendance.ts';
import { newRecordRows, recordJson, selectStaffRecord } from './record-columns.ts';
import type { AttendanceRecord } from './schemas.ts';

const prepareCheckInInsert = definePreparedQuery((executor) =>
  executor
    .insert(attendanceRecords)
    .select(newRecordRows)
    .onConflictDoNothing()
    .returning({ record: recordJson })
    .prepare('insert_check_ins'),
);

/** Resolves to undefined when the day already has a record. */
export const insertCheckIn = defineBatch(
  async (executor, checkIns: readonly NewAttendanceRow[]) => {
    const rows = checkIns.map((checkIn) => ({ id: randomUUID(), ...checkIn }));
    const insertedRows = await prepareCheckInInsert(executor).execute({
      rows: JSON.stringify(rows),
    });
    const recordsById = new Map(insertedRows.map(({ record }) => [record.id, record]));
    return rows.map(({ id }) => recordsById.get(id));
  },
);

const checkOutPlaceholders = createPlaceholders(
  'checkOut',
  'checkOutReceivedAt',
  'checkOutKey',
  'flags',
  'status',
  'missingReason',
  'isScheduled',
  'expectedStartTime',
  'expectedEndTime',
);

const prepareCheckOutUpdate = definePreparedQuery((executor) =>
  executor
    .update(attendanceRecords)
    .set(checkOutPlaceholders)
    .where(eq(attendanceRecords.id, sql.placeholder('id')))
    .returning({ record: recordJson })
    .prepare('update_check_out'),
);

export async function updateCheckOut(
  executor: Executor,
  values: Pick<AttendanceRow, 'id' | keyof typeof checkOutPlaceholders>,
): Promise<AttendanceRecord> {
  return getSingleRow(await prepareCheckOutUpdate(executor).execute(values)).record;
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
