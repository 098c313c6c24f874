import type { en } from '../en';
import { attendance, attendanceErrors } from './attendance';
import { auth, authErrors } from './auth';
import { calendarErrors } from './calendar';
import { common, commonErrors } from './common';
import { fileErrors } from './file';
import { home } from './home';
import { settings } from './settings';
import type { Translation } from './types';

export const vi: Translation<typeof en> = {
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
  },
};
