import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { defineBatch, defineBatchedQuery } from '../../database/batched-query.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { attendanceRecords, type NewAttendanceRow } from '../../database/schema/attendance.ts';
import { newRecordRows, recordJson, selectStaffRecord } from './record-columns.ts';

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
