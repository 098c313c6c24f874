import type { ErrorCode } from '../../../api/generated';
import { attendance, attendanceErrors } from './attendance';
import { auth, authErrors } from './auth';
import { calendarErrors } from './calendar';
import { common, commonErrors } from './common';
import { fileErrors } from './file';
import { home } from './home';
import { settings } from './settings';

export const en = {
  ...common,
  attendance,
  auth,
  home,
  settings,
  errors: {
    ...commonErrors,
    ...attendanceErrors,
    ...authErrors,
    ...calendarErrors,
    ...fileErrors,
  } satisfies Record<ErrorCode, string>,
};
