import { addDays, type DateRange } from '../../core/dates.ts';
import type { ExplanationIssue } from '../../database/schema/request.ts';
import type { AttendanceRecord } from './schemas.ts';

export const EXPLANATION_WINDOW_DAYS = 30;

/** A pending or approved explanation. */
export interface DayExplanation {
  requestId: string;
  status: 'pending' | 'approved';
  date: string;
  addedWorkDate: string | null;
  addedWorkHours: number | null;
}

export function getExplanationWindow(today: string): DateRange {
  return { from: addDays(today, -EXPLANATION_WINDOW_DAYS), to: today };
}

/** Returns the code that refuses a new explanation of `date`, or null when one is allowed. */
export function findExplanationRefusal(
  { date, status, correction }: Partial<AttendanceRecord> & { date: string },
  explanations: DayExplanation[],
  window: DateRange,
):
  | 'explanation_too_old'
  | 'day_corrected'
  | 'explanation_not_allowed'
  | 'explanation_already_pending'
  | null {
  if (date < window.from) return 'explanation_too_old';
  if (status !== 'late' && status !== 'missing') return 'explanation_not_allowed';
  if (correction) return 'day_corrected';
  const hasExplanation = explanations.some((explanation) => explanation.date === date);
  return hasExplanation ? 'explanation_already_pending' : null;
}

export function suggestExplanationIssue({
  status,
  missingReason,
}: AttendanceRecord): ExplanationIssue {
  if (status === 'late') return 'late';
  return missingReason === 'early_leave' ? 'early_leave' : 'missing_check';
}

export function sumAddedWorkHours(explanations: DayExplanation[], date: string): number {
  return explanations
    .filter(({ status, addedWorkDate }) => status === 'approved' && addedWorkDate === date)
    .reduce((sum, { addedWorkHours }) => sum + (addedWorkHours ?? 0), 0);
}
