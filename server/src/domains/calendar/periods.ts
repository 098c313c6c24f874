import { ApiError } from '../../core/errors.ts';
import type { TeachingPeriod } from './schemas.ts';

/** `periods` is sorted by number. Numbers may have gaps, but their times must ascend. */
export function requireValidPeriods(periods: TeachingPeriod[]): void {
  for (const [index, { number, start, end }] of periods.entries()) {
    const previousPeriod = periods[index - 1];
    if (end <= start) {
      throw new ApiError(
        'period_end_not_after_start',
        `Period ${number}: end ${end} is not after start ${start}`,
        {
          field: 'periods.end',
        },
      );
    }
    if (previousPeriod?.number === number) {
      throw new ApiError('period_number_duplicate', `Period ${number} is listed twice`, {
        field: 'periods.number',
        number,
      });
    }
    if (previousPeriod && start < previousPeriod.end) {
      throw new ApiError(
        'period_overlap',
        `Period ${number}: start ${start} is before ${previousPeriod.end}`,
        {
          field: 'periods',
          number,
          previousNumber: previousPeriod.number,
        },
      );
    }
  }
}
