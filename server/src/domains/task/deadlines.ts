import { addDays, type DateRange, getInstant, getLocalDate } from '../../core/dates.ts';
import type { NewTask } from './schemas.ts';

const DUE_WINDOW_DAYS = 7;

/** `start` is inclusive and `end` exclusive. An absent bound is unlimited. */
export interface InstantRange {
  start?: Date;
  end?: Date;
}

/** The instants that divide deadlines by urgency. */
export interface DueBounds {
  now: Date;
  todayStart: Date;
  todayEnd: Date;
  dueWindowEnd: Date;
}

export function getDayStart(date: string, dayOffset: number, timeZone: string): Date {
  return getInstant(addDays(date, dayOffset), '00:00', timeZone);
}

export function getDueBounds(now: Date, timeZone: string): DueBounds {
  const today = getLocalDate(now, timeZone);
  return {
    now,
    todayStart: getDayStart(today, 0, timeZone),
    todayEnd: getDayStart(today, 1, timeZone),
    dueWindowEnd: getDayStart(today, DUE_WINDOW_DAYS + 1, timeZone),
  };
}

export function getInstantRange(range: DateRange, timeZone: string): Required<InstantRange>;
export function getInstantRange(range: Partial<DateRange>, timeZone: string): InstantRange;
export function getInstantRange({ from, to }: Partial<DateRange>, timeZone: string): InstantRange {
  return {
    start: from ? getDayStart(from, 0, timeZone) : undefined,
    end: to ? getDayStart(to, 1, timeZone) : undefined,
  };
}

export function resolveDeadline(deadline: NewTask['deadline'], timeZone: string): Date {
  return deadline instanceof Date ? deadline : getInstant(deadline.date, deadline.time, timeZone);
}
