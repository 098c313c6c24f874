import type { Executor } from '../../src/database/client.ts';
import { attendanceRecords, type NewAttendanceRow } from '../../src/database/schema/attendance.ts';

export async function createAttendanceRecord(
  database: Executor,
  values: Partial<NewAttendanceRow> & Pick<NewAttendanceRow, 'staffId' | 'date' | 'status'>,
) {
  const [record] = await database
    .insert(attendanceRecords)
    .values({
      dayType: 'working',
      isScheduled: (values.dayType ?? 'working') === 'working',
      lateThreshold: '07:30',
      morningEndTime: '11:30',
      afternoonStartTime: '13:00',
      ...values,
    })
    .returning();
  return record!;
}
