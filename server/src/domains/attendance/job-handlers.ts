import { createJobHandler, type JobHandler } from '../../core/jobs.ts';
import { applyCalendarChangeJob } from '../calendar/jobs.ts';
import { applyStartDateChangeJob } from '../staff/jobs.ts';
import {
  applyCalendarChange,
  applyStartDateChange,
  applyTimetableChanges,
  finalizeAttendanceDays,
} from './recompute-service.ts';

export const attendanceJobHandlers: JobHandler[] = [
  createJobHandler(applyCalendarChangeJob, applyCalendarChange),
  createJobHandler(applyStartDateChangeJob, applyStartDateChange),
  { name: 'finalizeAttendanceDays', schedule: '*/15 * * * *', run: finalizeAttendanceDays },
  { name: 'applyTimetableChanges', schedule: '*/5 * * * *', run: applyTimetableChanges },
];
