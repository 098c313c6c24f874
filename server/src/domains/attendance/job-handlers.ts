import { createJobHandler, type JobHandler } from '../../core/jobs.ts';
import { applyCalendarChangeJob } from '../calendar/jobs.ts';
import { applyCalendarChange, finalizeAttendanceDays } from './recompute-service.ts';

export const attendanceJobHandlers: JobHandler[] = [
  createJobHandler(applyCalendarChangeJob, applyCalendarChange),
  { name: 'finalizeAttendanceDays', schedule: '*/15 * * * *', run: finalizeAttendanceDays },
];
