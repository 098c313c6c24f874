import { attendanceErrorStatuses } from './attendance.ts';
import { authErrorStatuses } from './auth.ts';
import { calendarErrorStatuses } from './calendar.ts';
import { commonErrorStatuses } from './common.ts';
import { fileErrorStatuses } from './file.ts';

/** The HTTP status of every error code in the API. */
export const errorStatuses = {
  ...commonErrorStatuses,
  ...fileErrorStatuses,
  ...calendarErrorStatuses,
  ...authErrorStatuses,
  ...attendanceErrorStatuses,
};

export type ErrorCode = keyof typeof errorStatuses;
