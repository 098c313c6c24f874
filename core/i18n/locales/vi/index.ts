import type { en } from '../en';
import { admin } from './admin';
import { approval } from './approval';
import { attendance, attendanceErrors } from './attendance';
import { audit } from './audit';
import { auth, authErrors } from './auth';
import { calendar, calendarErrors } from './calendar';
import { calendarFeed } from './calendarFeed';
import { common, commonErrors } from './common';
import { document } from './document';
import { file, fileErrors } from './file';
import { home } from './home';
import { notification } from './notification';
import { overview } from './overview';
import { process, processErrors } from './process';
import { profile, profileErrors } from './profile';
import { reminder } from './reminder';
import { request, requestErrors } from './request';
import { settings } from './settings';
import { spreadsheetImport, spreadsheetImportErrors } from './spreadsheetImport';
import { staff, staffErrors } from './staff';
import { task, taskErrors } from './task';
import { teaching, teachingErrors } from './teaching';
import { timesheet } from './timesheet';
import type { Translation } from './types';
import { unit, unitErrors } from './unit';

export const vi: Translation<typeof en> = {
  ...common,
  admin,
  approval,
  attendance,
  audit,
  auth,
  calendar,
  calendarFeed,
  document,
  file,
  home,
  notification,
  overview,
  process,
  profile,
  reminder,
  request,
  settings,
  spreadsheetImport,
  staff,
  task,
  teaching,
  timesheet,
  unit,
  errors: {
    ...commonErrors,
    ...attendanceErrors,
    ...authErrors,
    ...calendarErrors,
    ...fileErrors,
    ...processErrors,
    ...profileErrors,
    ...requestErrors,
    ...spreadsheetImportErrors,
    ...staffErrors,
    ...taskErrors,
    ...teachingErrors,
    ...unitErrors,
  },
};
