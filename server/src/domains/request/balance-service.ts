import type { Actor } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import type { DateRange } from '../../core/dates.ts';
import type { Language } from '../../core/language.ts';
import type { Executor } from '../../database/client.ts';
import type { LeaveTypeRow } from '../../database/schema/request.ts';
import { getLeaveUsage, getSummaryRow } from './balance-repository.ts';
import {
  countBookedDays,
  getAllowanceDays,
  type LeaveUsage,
  sumAdjustmentDays,
} from './balance-rules.ts';
import { getYear, getYearRange, sumWorkingDays } from './leave-days.ts';
import type { LeaveBalance } from './leave-schemas.ts';
import { listLeaveTypes } from './leave-type-repository.ts';
import type { RequestSummary } from './schemas.ts';

function buildBalance(
  leaveType: LeaveTypeRow,
  usage: LeaveUsage,
  year: number,
  language: Language,
): LeaveBalance {
  const allowanceDays = getAllowanceDays(usage, leaveType, year);
  const { usedDays, pendingDays } = countBookedDays(usage, leaveType.id, year);
  return {
    leaveType: leaveType.code,
    leaveTypeName: leaveType.names[language],
    year,
    allowanceDays,
    adjustmentDays: sumAdjustmentDays(usage, leaveType.id, year),
    usedDays,
    pendingDays,
    remainingDays: allowanceDays === null ? null : allowanceDays - usedDays,
  };
}

/** Counts the approved leave days of every type within `range`. Permissions use none. */
export async function countLeaveDaysUsed(
  executor: Executor,
  staffId: string,
  range: DateRange,
): Promise<number> {
  const { leaves, calendar } = await getLeaveUsage(executor, staffId, range);
  const usedLeaves = leaves.filter(
    ({ isApproved, category }) => isApproved && category === 'leave',
  );
  return sumWorkingDays(usedLeaves, calendar, range);
}

/** Lists the types that have an allowance, and any other that the person booked in the year. */
export async function listStaffBalances(
  executor: Executor,
  staffId: string,
  year: number,
  language: Language,
): Promise<LeaveBalance[]> {
  const leaveTypes = await listLeaveTypes(executor);
  const usage = await getLeaveUsage(executor, staffId, getYearRange(year));
  const bookedTypeIds = new Set(usage.leaves.map(({ leaveTypeId }) => leaveTypeId));
  return leaveTypes
    .filter(({ category }) => category === 'leave')
    .filter(
      ({ id, archived, annualAllowanceDays }) =>
        bookedTypeIds.has(id) || (!archived && annualAllowanceDays !== null),
    )
    .map((leaveType) => buildBalance(leaveType, usage, year, language));
}

export function listLeaveBalances(
  { database, clock }: AppContext,
  actor: Actor,
  year = getYear(getToday(clock, actor)),
): Promise<LeaveBalance[]> {
  return listStaffBalances(database, actor.staffId, year, actor.language);
}

export async function getRequestSummary(
  { database, clock }: AppContext,
  actor: Actor,
): Promise<RequestSummary> {
  const year = getYear(getToday(clock, actor));
  const { pendingCount, annualType, ...usage } = await getSummaryRow(database, {
    staffId: actor.staffId,
    ...getYearRange(year),
  });
  return {
    pendingCount,
    remainingAnnualDays:
      annualType && buildBalance(annualType, usage, year, actor.language).remainingDays,
  };
}
