import { addDays, type DateRange } from '../../core/dates.ts';
import type { RequestStatus } from '../../database/schema/request.ts';
import type { LeaveCancellation } from './leave-schemas.ts';

/**
 * The dates of a leave that a new cancellation may cover. Null when the leave is not approved, has
 * a pending cancellation or is wholly cancelled. `cancellations` is ascending by `from`.
 */
export function getCancellableRange(
  status: RequestStatus,
  { from, to }: DateRange,
  cancellations: LeaveCancellation[],
): DateRange | null {
  const [earliest] = cancellations;
  if (status !== 'approved') return null;
  if (!earliest) return { from, to };
  // Each cancellation starts before the previous one, so only the earliest can be pending.
  if (earliest.status === 'pending' || earliest.from === from) return null;
  return { from, to: addDays(earliest.from, -1) };
}
