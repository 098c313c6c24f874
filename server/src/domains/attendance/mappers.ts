import type { Language } from '../../core/language.ts';
import type { AttendanceRow } from '../../database/schema/attendance.ts';
import type { CalendarDay } from '../calendar/schemas.ts';
import type { ApprovedLeave } from './day-requirement.ts';
import type { AttendanceRecord, DayLeave } from './schemas.ts';

export function mapAttendanceRecord(row: AttendanceRow): AttendanceRecord {
  return {
    id: row.id,
    staffId: row.staffId,
    date: row.date,
    status: row.status,
    missingReason: row.missingReason,
    correction: row.correction,
    flags: row.flags,
    expectedStartTime: row.expectedStartTime,
    expectedEndTime: row.expectedEndTime,
    checkIn: row.checkIn,
    checkOut: row.checkOut,
    receivedAt: row.checkInReceivedAt,
    checkOutReceivedAt: row.checkOutReceivedAt,
    campusName: row.campusName,
    inLat: row.inLat,
    inLng: row.inLng,
    photoPath: row.photoFileId ? `/attendance/${row.id}/photo` : null,
  };
}

export function mapDayLeave(
  { requestId, names, halfDayPeriod, time }: ApprovedLeave,
  language: Language,
): DayLeave {
  return { requestId, leaveTypeName: names[language], halfDayPeriod, time };
}

/** Selects the leave that applies on a day. A rest day or holiday within a range uses none. */
export function mapDayLeaves(
  leaves: ApprovedLeave[],
  { date, dayType }: CalendarDay,
  language: Language,
): DayLeave[] {
  if (dayType !== 'working') return [];
  return leaves
    .filter(({ fromDate, toDate }) => fromDate <= date && date <= toDate)
    .map((leave) => mapDayLeave(leave, language));
}
