import { attendanceErrorStatuses } from './attendance.ts';
import { authErrorStatuses } from './auth.ts';
import { calendarErrorStatuses } from './calendar.ts';
import { commonErrorStatuses } from './common.ts';
import { fileErrorStatuses } from './file.ts';
import { importErrorStatuses } from './import.ts';
import { processErrorStatuses } from './process.ts';
import { profileErrorStatuses } from './profile.ts';
import { requestErrorStatuses } from './request.ts';
import { staffErrorStatuses } from './staff.ts';
import { taskErrorStatuses } from './task.ts';
import { teachingErrorStatuses } from './teaching.ts';
import { unitErrorStatuses } from './unit.ts';

/** The HTTP status of every error code in the API. */
export const errorStatuses = {
  ...commonErrorStatuses,
  ...fileErrorStatuses,
  ...calendarErrorStatuses,
  ...authErrorStatuses,
  ...attendanceErrorStatuses,
  ...staffErrorStatuses,
  ...profileErrorStatuses,
  ...unitErrorStatuses,
  ...teachingErrorStatuses,
  ...requestErrorStatuses,
  ...taskErrorStatuses,
  ...processErrorStatuses,
  ...importErrorStatuses,
};

export type ErrorCode = keyof typeof errorStatuses;
