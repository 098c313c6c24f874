import { getLocalDate } from './dates.ts';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function getToday(clock: Clock, { timeZone }: { timeZone: string }): string {
  return getLocalDate(clock.now(), timeZone);
}
