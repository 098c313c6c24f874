import type { DateRange } from '../../core/dates.ts';
import type { Executor } from '../../database/client.ts';
import { getLeaveUsage } from './balance-repository.ts';
import { sumWorkingDays } from './leave-days.ts';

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
