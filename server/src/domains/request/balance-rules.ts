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
  /** Of every year. */
  adjustments: { leaveTypeId: string; year: number; days: number }[];
}

export function sumAdjustmentDays(
  { adjustments }: LeaveUsage,
  leaveTypeId: string,
  year: number,
): number {
  return adjustments
    .filter((adjustment) => adjustment.leaveTypeId === leaveTypeId && adjustment.year === year)
    .reduce((sum, { days }) => sum + days, 0);
}

/** The type's allowance plus the person's adjustments; null for a type without an allowance. */
export function getAllowanceDays(
  usage: LeaveUsage,
  { id, annualAllowanceDays }: LeaveTypeRow,
  year: number,
): number | null {
  if (annualAllowanceDays === null) return null;
  return annualAllowanceDays + sumAdjustmentDays(usage, id, year);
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
  leaveType: LeaveTypeRow,
  usage: LeaveUsage,
): BalanceProjection[] {
  // A period is at most a year long, so it touches at most two.
  return [...new Set([getYear(period.from), getYear(period.to)])]
    .flatMap((year) => {
      const allowanceDays = getAllowanceDays(usage, leaveType, year);
      if (allowanceDays === null) return [];
      const { usedDays, pendingDays } = countBookedDays(usage, leaveType.id, year);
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
