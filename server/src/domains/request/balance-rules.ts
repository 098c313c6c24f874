import type { LeaveTypeRow } from '../../database/schema/request.ts';
import {
  type BookedLeave,
  countWorkingDays,
  getYear,
  getYearRange,
  type LeavePeriod,
  sumWorkingDays,
  type WorkCalendar,
} from './leave-days.ts';
import type { BalanceProjection } from './leave-schemas.ts';

/** One person's leave that touches a date range, with the calendar that counts it. */
export interface LeaveUsage {
  leaves: BookedLeave[];
  calendar: WorkCalendar;
}

export function countBookedDays(
  { leaves, calendar }: LeaveUsage,
  leaveTypeId: string,
  year: number,
): { usedDays: number; pendingDays: number } {
  const countDays = (isApproved: boolean): number =>
    sumWorkingDays(
      leaves.filter(
        (leave) => leave.leaveTypeId === leaveTypeId && leave.isApproved === isApproved,
      ),
      calendar,
      getYearRange(year),
    );
  return { usedDays: countDays(true), pendingDays: countDays(false) };
}

/** The effect of `period` on each year's allowance. `usage` must not contain `period` itself. */
export function projectBalances(
  period: LeavePeriod,
  { id, annualAllowanceDays: allowanceDays }: LeaveTypeRow,
  usage: LeaveUsage,
): BalanceProjection[] {
  if (allowanceDays === null) return [];
  // A period is at most a year long, so it touches at most two.
  return [...new Set([getYear(period.from), getYear(period.to)])]
    .map((year) => {
      const { usedDays, pendingDays } = countBookedDays(usage, id, year);
      const requestedDays = countWorkingDays(period, usage.calendar, getYearRange(year));
      const balanceDays = allowanceDays - usedDays - pendingDays - requestedDays;
      return {
        year,
        allowanceDays,
        usedDays,
        pendingDays,
        requestedDays,
        projectedDays: Math.max(0, balanceDays),
        exceededDays: Math.max(0, -balanceDays),
      };
    })
    .filter(({ requestedDays }) => requestedDays > 0);
}
