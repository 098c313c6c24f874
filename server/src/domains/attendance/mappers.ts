import type { AttendanceRow } from '../../database/schema/attendance.ts';
import type { AttendanceRecord } from './schemas.ts';

export function mapAttendanceRecord(row: AttendanceRow): AttendanceRecord {
  return {
    id: row.id,
    staffId: row.staffId,
    date: row.date,
    status: row.status,
    missingReason: row.missingReason,
    flags: row.flags,
    checkIn: row.checkIn,
    checkOut: row.checkOut,
    receivedAt: row.checkInReceivedAt,
    inLat: row.inLat,
    inLng: row.inLng,
    photoPath: row.photoFileId ? `/attendance/${row.id}/photo` : null,
  };
}
