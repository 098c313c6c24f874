import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { getLocalDate } from '../../core/dates.ts';
import { ApiError } from '../../core/errors.ts';
import type { Database } from '../../database/client.ts';
import type { AttendanceRow } from '../../database/schema/attendance.ts';
import {
  findRecordByCheckInKey,
  findRecordByCheckOutKey,
  insertCheckIn,
  updateCheckOut,
} from './check-repository.ts';
import {
  listCheckInFlags,
  listCheckOutFlags,
  requireOnCampus,
  resolveCheckTime,
} from './check-rules.ts';
import { lockStaffDay } from './recompute-service.ts';
import { updateRecord } from './repository.ts';
import type { AttendanceRecord, CheckIn, CheckOut } from './schemas.ts';
import { computeStaffDayStatus, getAttendanceMode, type StaffDay } from './staff-day.ts';
import { getStaffDay } from './staff-day-repository.ts';

type CheckInColumns = Pick<
  AttendanceRow,
  | 'checkIn'
  | 'checkInReceivedAt'
  | 'checkInKey'
  | 'checkInMode'
  | 'campusName'
  | 'inLat'
  | 'inLng'
  | 'flags'
>;

/** Handles a day that has a record: one written by the day-close job, or by another check-in. */
function addCheckInToRecord(
  database: Database,
  { staffId, date }: StaffDay,
  columns: CheckInColumns,
  now: Date,
): Promise<AttendanceRecord> {
  return database.transaction(async (transaction) => {
    const day = await lockStaffDay(transaction, staffId, date);
    const { record } = day;
    if (record?.checkInKey === columns.checkInKey) return record;
    if (!record || record.checkIn) {
      throw new ApiError('already_checked_in', `date ${date} already has a check-in`);
    }
    const statusResult = computeStaffDayStatus(day, now, columns);
    return updateRecord(transaction, record.id, { ...columns, ...statusResult });
  });
}

export async function recordCheckIn(
  { database, clock }: AppContext,
  { staffId, timeZone }: Actor,
  input: CheckIn,
): Promise<AttendanceRecord> {
  const { idempotencyKey } = input;
  const now = clock.now();
  const date = getLocalDate(input.capturedAt ?? now, timeZone);
  const [firstResult, day] = await Promise.all([
    findRecordByCheckInKey(database, { staffId, idempotencyKey }),
    getStaffDay(database, staffId, date),
  ]);
  if (firstResult) return firstResult;

  const checkIn = resolveCheckTime(input.capturedAt, now, 'check_in_too_old');
  const campus = requireOnCampus(input, day.campuses);

  const columns: CheckInColumns = {
    checkIn,
    checkInReceivedAt: input.capturedAt ? now : null,
    checkInKey: idempotencyKey,
    checkInMode: getAttendanceMode(day),
    campusName: campus.name,
    inLat: input.lat,
    inLng: input.lng,
    flags: listCheckInFlags(input, campus),
  };
  // The usual case is one insert, without a transaction.
  const statusResult = computeStaffDayStatus(day, now, columns);
  const insertedRecord =
    statusResult &&
    (await insertCheckIn(database, {
      staffId,
      date,
      ...day.settings,
      ...columns,
      ...statusResult,
    }));
  return insertedRecord ?? addCheckInToRecord(database, day, columns, now);
}

export async function recordCheckOut(
  { database, clock }: AppContext,
  { staffId, timeZone }: Actor,
  input: CheckOut,
): Promise<AttendanceRecord> {
  const { idempotencyKey } = input;
  const firstResult = await findRecordByCheckOutKey(database, { staffId, idempotencyKey });
  if (firstResult) return firstResult;

  const now = clock.now();
  const checkOut = resolveCheckTime(input.capturedAt, now, 'check_out_too_old');
  const date = getLocalDate(checkOut, timeZone);

  return database.transaction(async (transaction) => {
    const day = await lockStaffDay(transaction, staffId, date);
    const { record } = day;
    if (!record?.checkIn) throw new ApiError('not_checked_in', `date ${date} has no check-in`);
    if (record.checkOutKey === idempotencyKey) return record;
    if (record.checkOut)
      throw new ApiError('already_checked_out', `date ${date} already has a check-out`);
    if (checkOut <= new Date(record.checkIn)) {
      throw new ApiError(
        'check_out_before_check_in',
        `checkOut must be after checkIn ${record.checkIn}`,
      );
    }
    return updateCheckOut(transaction, {
      ...record,
      checkOut,
      checkOutReceivedAt: input.capturedAt ? now : null,
      checkOutKey: idempotencyKey,
      flags: [...new Set([...record.flags, ...listCheckOutFlags(input, day.campuses)])],
      ...computeStaffDayStatus(day, now, { checkOut }),
    });
  });
}
