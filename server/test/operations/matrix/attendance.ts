import { CAMPUS } from '../../factories/staff.ts';
import { ACTIVE_STAFF, allowRoles, HR, OWNER_AND_SUPERVISORS, SUPERVISORS } from './entry.ts';

export function buildAttendanceEntries(ids, { fileId }) {
  const check = { ...CAMPUS, idempotencyKey: 'key-1' };
  const month = '2027-03';
  const timesheetCalls = [
    allowRoles(HR, { month }),
    allowRoles(SUPERVISORS, { month, unitId: ids.unit }),
  ];
  return {
    recordCheckIn: allowRoles(ACTIVE_STAFF, {}, check),
    recordCheckOut: allowRoles(ACTIVE_STAFF, {}, { ...check, idempotencyKey: 'key-2' }),
    getAttendanceMonth: allowRoles(ACTIVE_STAFF, { month }),
    listExplainableDays: allowRoles(ACTIVE_STAFF),
    attachAttendancePhoto: allowRoles(['colleague'], { id: ids.colleagueAttendance }, { fileId }),
    downloadAttendancePhoto: allowRoles(OWNER_AND_SUPERVISORS, { id: ids.attendance }),
    getAttendanceRecord: allowRoles(OWNER_AND_SUPERVISORS, { id: ids.attendance }),
    getStaffAttendance: allowRoles(OWNER_AND_SUPERVISORS, { id: ids.owner, month }),
    getUnitToday: allowRoles(SUPERVISORS, { unitId: ids.unit }),
    correctAttendanceDay: allowRoles(
      HR,
      { id: ids.owner, date: '2027-03-01' },
      { status: 'present', reason: 'Bus strike' },
    ),
    listTimesheetEntries: timesheetCalls,
    getTimesheetSummary: timesheetCalls,
    downloadTimesheetWorkbook: timesheetCalls,
  };
}
