import type { TeachingPeriod } from '@/core/api/generated';
import { parseMinutes } from '@/core/dates';

const FIRST_PERIOD: TeachingPeriod = { number: 1, start: '07:30', end: '08:15' };
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

function formatClockTime(minutes: number): string {
  const minuteOfDay = Math.min(minutes, LAST_MINUTE_OF_DAY);
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function getDurationMinutes({ start, end }: TeachingPeriod): number {
  return parseMinutes(end) - parseMinutes(start);
}

/** Continues the table with the last period's length and the shortest break between neighbours. */
export function suggestNextPeriod(periods: TeachingPeriod[]): TeachingPeriod {
  const lastPeriod = periods.at(-1);
  if (!lastPeriod) return FIRST_PERIOD;
  const breakDurations = periods.flatMap(({ number, end }, index) => {
    const nextPeriod = periods[index + 1];
    return nextPeriod?.number === number + 1
      ? [parseMinutes(nextPeriod.start) - parseMinutes(end)]
      : [];
  });
  const breakMinutes = breakDurations.length > 0 ? Math.min(...breakDurations) : 0;
  const startMinutes = parseMinutes(lastPeriod.end) + breakMinutes;
  return {
    number: lastPeriod.number + 1,
    start: formatClockTime(startMinutes),
    end: formatClockTime(startMinutes + getDurationMinutes(lastPeriod)),
  };
}
