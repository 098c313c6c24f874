import { shiftDate } from '@/core/dates';
import type { Formatters } from '@/core/i18n/useFormatters';

const REFERENCE_MONDAY = '2024-01-01';

/** ISO weekdays: 1 for Monday to 7 for Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function formatWeekday({ formatDate }: Formatters, weekday: number): string {
  return formatDate(shiftDate(REFERENCE_MONDAY, weekday - 1), 'weekday');
}
