import { countDaysBetween, MINUTES_PER_HOUR, parseMinutes } from '../../core/dates.ts';
import type { TeachingPeriod } from '../calendar/schemas.ts';
import type { LocalSlot } from './timetable-rules.ts';

const NOON = '12:00';
const MAX_SUGGESTION_COUNT = 6;
/** Breaks differ in length, so runs of as many periods differ by up to this much. */
const DURATION_TOLERANCE_MINUTES = 20;
/** The grid for a session that does not follow the university's periods. */
const GRID_STEP_MINUTES = 30;
const GRID_WINDOWS = [
  { startTime: '07:30', endTime: NOON },
  { startTime: '13:00', endTime: '17:30' },
];

type TimeRange = Omit<LocalSlot, 'date'>;

function formatMinutes(minuteCount: number): string {
  return [Math.floor(minuteCount / MINUTES_PER_HOUR), minuteCount % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function getDurationMinutes({ startTime, endTime }: TimeRange): number {
  return parseMinutes(endTime) - parseMinutes(startTime);
}

function listGridRanges(durationMinutes: number): TimeRange[] {
  return GRID_WINDOWS.flatMap((window) => {
    const slackMinutes = getDurationMinutes(window) - durationMinutes;
    return Array.from({ length: Math.floor(slackMinutes / GRID_STEP_MINUTES) + 1 }, (_, index) => {
      const start = parseMinutes(window.startTime) + index * GRID_STEP_MINUTES;
      return { startTime: formatMinutes(start), endTime: formatMinutes(start + durationMinutes) };
    });
  });
}

/** The times of day that are as long as `original`: in periods if it follows them, else in minutes. */
export function listCandidateTimes(original: TimeRange, periods: TeachingPeriod[]): TimeRange[] {
  const durationMinutes = getDurationMinutes(original);
  const firstIndex = periods.findIndex(({ start }) => start === original.startTime);
  const lastIndex = periods.findIndex(({ end }) => end === original.endTime);
  if (firstIndex < 0 || lastIndex < 0) return [original, ...listGridRanges(durationMinutes)];
  return periods
    .flatMap(({ start }, index) => {
      const lastPeriod = periods[index + lastIndex - firstIndex];
      return lastPeriod ? [{ startTime: start, endTime: lastPeriod.end }] : [];
    })
    .filter(
      (range) =>
        Math.abs(getDurationMinutes(range) - durationMinutes) <= DURATION_TOLERANCE_MINUTES,
    );
}

/** The free slots nearest to `original`, at most one per half day, in chronological order. */
export function selectNearestSlots(
  original: LocalSlot,
  dates: string[],
  times: TimeRange[],
  isFree: (slot: LocalSlot) => boolean,
): LocalSlot[] {
  const getDayDistance = (date: string): number => Math.abs(countDaysBetween(original.date, date));
  const getMinuteDistance = ({ startTime }: TimeRange): number =>
    Math.abs(parseMinutes(startTime) - parseMinutes(original.startTime));
  const nearestTimes = times.toSorted(
    (first, second) => getMinuteDistance(first) - getMinuteDistance(second),
  );
  const halfDays = dates
    .toSorted((first, second) => getDayDistance(first) - getDayDistance(second))
    .flatMap((date) => [true, false].map((isMorning) => ({ date, isMorning })))
    // Whatever prevents the class probably takes its whole half day.
    .filter(
      ({ date, isMorning }) => date !== original.date || isMorning !== isBeforeNoon(original),
    );

  const slots: LocalSlot[] = [];
  for (const { date, isMorning } of halfDays) {
    if (slots.length === MAX_SUGGESTION_COUNT) break;
    const slot = nearestTimes
      .filter((range) => isBeforeNoon(range) === isMorning)
      .map((range) => ({ ...range, date }))
      .find(isFree);
    if (slot) slots.push(slot);
  }
  return slots.sort((first, second) => first.date.localeCompare(second.date));
}

function isBeforeNoon({ startTime }: TimeRange): boolean {
  return startTime < NOON;
}
