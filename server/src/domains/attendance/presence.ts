import { getDayRequirement, isOnLeaveAt, type StaffDay } from './staff-day.ts';
import type { Presence } from './supervision-schemas.ts';

/** Classifies a person at `currentTime` (`HH:mm`) on a day that has not ended. */
export function computePresence(day: StaffDay, currentTime: string): Presence {
  const status = day.record?.status;
  if (status === 'present') return 'in';
  if (status === 'late') return 'late';
  if (status === 'missing') return 'not_in';
  if (status === 'leave' || isOnLeaveAt(day, currentTime)) return 'away';
  return getDayRequirement(day) ? 'not_in' : 'not_required';
}
