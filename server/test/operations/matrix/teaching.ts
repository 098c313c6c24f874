import { buildCsv } from '../../import/files.ts';
import {
  ACTIVE_STAFF,
  ALL_BUT_DEACTIVATED,
  allowRoles,
  HR,
  MARCH,
  OWNER,
  OWNER_AND_HR,
  OWNER_AND_SUPERVISORS,
} from './entry.ts';

export function buildTeachingEntries(ids, { staffCode, feedToken }) {
  const semester = { name: 'Autumn', start: '2027-09-06', end: '2027-12-26' };
  const session = {
    staffId: ids.owner,
    semesterId: ids.semester,
    course: 'Optics',
    startsAt: '2027-03-09T07:30:00',
    endsAt: '2027-03-09T09:30:00',
    repeatUntil: '2027-03-16',
  };
  const timetable = buildCsv([
    ['Lecturer code', 'Course', 'Date', 'Start', 'End'],
    [staffCode, 'Optics', '2027-03-09', '07:30', '09:30'],
  ]);
  return {
    listSemesters: allowRoles(ACTIVE_STAFF),
    createSemester: allowRoles(HR, {}, semester),
    updateSemester: allowRoles(HR, { id: ids.emptySemester }, semester),
    deleteSemester: allowRoles(HR, { id: ids.emptySemester }),
    getSemesterOverview: allowRoles(ACTIVE_STAFF, { id: ids.semester }),
    getSchedule: allowRoles(ACTIVE_STAFF),
    listWorkloadSessions: allowRoles(ACTIVE_STAFF, { figure: 'done' }),
    listLecturerWorkloads: allowRoles(HR, { id: ids.semester }),
    setTeachingQuota: allowRoles(HR, { id: ids.semester, staffId: ids.owner }, { quota: 135 }),
    suggestClassChanges: allowRoles(OWNER, { id: ids.futureSession }),
    listTeachingSessions: allowRoles(HR, { staffId: ids.owner, ...MARCH }),
    getTeachingSession: allowRoles(OWNER_AND_SUPERVISORS, { id: ids.session }),
    createTeachingSession: allowRoles(HR, {}, session),
    previewNewTeachingSession: allowRoles(HR, {}, session),
    updateTeachingSession: [
      allowRoles(HR, { id: ids.session }, { room: 'B2-105' }),
      allowRoles(OWNER_AND_HR, { id: ids.session }, { held: false }),
    ],
    previewTeachingSessionUpdate: allowRoles(HR, { id: ids.session }, { room: 'B2-105' }),
    deleteTeachingSession: allowRoles(HR, { id: ids.session }),
    importTimetable: { ...allowRoles(HR, { semesterId: ids.semester }), file: timetable },

    getReminderPlan: allowRoles(ACTIVE_STAFF),
    getCalendarFeedStatus: allowRoles(ACTIVE_STAFF),
    createCalendarFeed: allowRoles(ACTIVE_STAFF),
    revokeCalendarFeed: allowRoles(ACTIVE_STAFF),
    readCalendarFeed: allowRoles(ALL_BUT_DEACTIVATED, { token: feedToken }),
  };
}
