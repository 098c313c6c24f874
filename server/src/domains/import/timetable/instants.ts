import { addMilliseconds, getInstant, MINUTE_MS, parseMinutes } from '../../../core/dates.ts';
import { getOrInsert } from '../collections.ts';

const LAST_CLOCK_TIME = '23:59';

export type InstantConverter = (date: string, clockTime: string) => Date;

function createDayConverter(date: string, timeZone: string): (clockTime: string) => Date {
  const midnight = getInstant(date, '00:00', timeZone);
  const addToMidnight = (clockTime: string): Date =>
    addMilliseconds(midnight, parseMinutes(clockTime) * MINUTE_MS);
  const convertInZone = (clockTime: string): Date => getInstant(date, clockTime, timeZone);
  const hasConstantOffset =
    addToMidnight(LAST_CLOCK_TIME).getTime() === convertInZone(LAST_CLOCK_TIME).getTime();
  return hasConstantOffset ? addToMidnight : convertInZone;
}

/** Zone arithmetic is slow, so it runs twice for a date unless the clocks change on it. */
export function createInstantConverter(timeZone: string): InstantConverter {
  const convertersByDate = new Map<string, (clockTime: string) => Date>();
  return (date, clockTime) =>
    getOrInsert(convertersByDate, date, () => createDayConverter(date, timeZone))(clockTime);
}
