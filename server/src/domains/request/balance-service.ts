import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { type DateRange, getLocalDate } from '../../core/dates.ts';
import type { Executor } from '../../database/client.ts';
import type { LeaveTypeRow } from '../../database/schema/request.ts';
import { getLeaveUsage, getSummaryRow } from './balance-repository.ts';
import { countBookedDays, type LeaveUsage } from './balance-rules.ts';
import { getYear, getYearRange, sumWorkingDays } from './leave-days.ts';
import type { LeaveBalance } from './leave-schemas.ts';
import { listLeaveTypes } from './leave-type-repository.ts';
import type { RequestSummary } from './schemas.ts';

function buildBalance(
  leaveType: LeaveTypeRow,
  usage: LeaveUsage,
  year: number,
  { language }: Actor,
): LeaveBalance {
  const allowanceDays = leaveType.annualAllowanceDays;
  const { usedDays, pendingDays } = countBookedDays(usage, leaveType.id, year);
  return {
    leaveType: leaveType.code,
    leaveTypeName: leaveType.names[language],
    year,
    allowanceDays,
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

/** Lists the types that have an allowance, and any other that the actor booked in the year. */
export async function listLeaveBalances(
  { database, clock }: AppContext,
  actor: Actor,
  year = getYear(getLocalDate(clock.now(), actor.timeZone)),
): Promise<LeaveBalance[]> {
  const [leaveTypes, usage] = await Promise.all([
    listLeaveTypes(database),
    getLeaveUsage(database, actor.staffId, getYearRange(year)),
  ]);
  const bookedTypeIds = new Set(usage.leaves.map(({ leaveTypeId }) => leaveTypeId));
  return leaveTypes
    .filter(({ category }) => category === 'leave')
    .filter(
      ({ id, archived, annualAllowanceDays }) =>
        bookedTypeIds.has(id) || (!archived && annualAllowanceDays !== null),
    )
    .map((leaveType) => buildBalance(leaveType, usage, year, actor));
}

export async function getRequestSummary(
  { database, clock }: AppContext,
  actor: Actor,
): Promise<RequestSummary> {
  const year = getYear(getLocalDate(clock.now(), actor.timeZone));
  const { pendingCount, annualType, ...usage } = await getSummaryRow(
    database,
    actor.staffId,
    getYearRange(year),
  );
  return {
    pendingCount,
    remainingAnnualDays: annualType && buildBalance(annualType, usage, year, actor).remainingDays,
  };
}
