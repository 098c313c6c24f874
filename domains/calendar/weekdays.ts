import { shiftDate } from '@/core/dates';
import type { Formatters } from '@/core/i18n/useFormatters';

const REFERENCE_MONDAY = '2024-01-01';

/** ISO weekdays: 1 for Monday to 7 for Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function formatWeekday({ formatDate }: Formatters, weekday: number): string {
  return formatDate(shiftDate(REFERENCE_MONDAY, weekday - 1), 'weekday');
}

/** Shortens three or more consecutive days to a range, such as "Mon – Fri". */
export function formatWeekdays(formatters: Formatters, weekdays: number[]): string {
  const names = WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
    formatWeekday(formatters, weekday),
  );
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) === names.length - 1;
  return isConsecutive && names.length > 2 ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}
