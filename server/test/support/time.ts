import { DateTime } from 'luxon';

export const TIME_ZONE = 'Asia/Ho_Chi_Minh';

/** Every test starts on this Monday, before the late threshold. */
export const DEFAULT_CAMPUS_TIME = '2027-03-01 07:00';

/** Parses `YYYY-MM-DD HH:mm[:ss]` in the university's time zone. */
export function parseCampusTime(campusTime: string) {
  return DateTime.fromSQL(campusTime, { zone: TIME_ZONE }).toJSDate();
}

export function getIsoInstant(campusTime: string) {
  return parseCampusTime(campusTime).toISOString();
}
