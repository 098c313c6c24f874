import { eq, type SQL, sql } from 'drizzle-orm';

import { selectRowsFromJson } from '../../database/bulk-insert.ts';
import { selectJsonObject, selectJsonRow } from '../../database/json.ts';
import { attendanceRecords as records } from '../../database/schema/attendance.ts';
import type { AttendanceRecord } from './schemas.ts';

/** The fields of an `AttendanceRecord`. */
export const recordFields = {
  id: records.id,
  staffId: records.staffId,
  date: records.date,
  status: records.status,
  missingReason: records.missingReason,
  correction: sql<
    AttendanceRecord['correction']
  >`${records.correction} - 'status' - 'missingReason'`,
  flags: records.flags,
  expectedStartTime: records.expectedStartTime,
  expectedEndTime: records.expectedEndTime,
  checkIn: records.checkIn,
  checkOut: records.checkOut,
  receivedAt: records.checkInReceivedAt,
  checkOutReceivedAt: records.checkOutReceivedAt,
  campusName: records.campusName,
  inLat: records.inLat,
  inLng: records.inLng,
  photoPath: sql<string | null>`case when ${records.photoFileId} is not null
    then '/attendance/' || ${records.id} || '/photo' end`,
};

export const recordJson = selectJsonObject(recordFields);

export function selectStaffRecord(staffId: SQL, condition: SQL): SQL<AttendanceRecord | null> {
  return selectJsonRow(
    recordFields,
    sql`from ${records} where ${eq(records.staffId, staffId)} and ${condition}`,
  );
}

/**
 * The records in the parameter `rows`. Every insert takes them in this order, so two that share
 * records cannot deadlock.
 */
export const newRecordRows = sql`${selectRowsFromJson(records, sql.placeholder('rows'))}
  order by "staffId", date, "checkIn"`;
