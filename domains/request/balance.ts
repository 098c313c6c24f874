import type { LeaveBalance } from '@/core/api/generated';

/** The first leave type with an allowance. */
export function findMainBalance(balances: LeaveBalance[]): LeaveBalance | undefined {
  return balances.find(({ allowanceDays }) => allowanceDays !== null);
}

export function getRemainingFraction({ allowanceDays, remainingDays }: LeaveBalance): number {
  return allowanceDays ? Math.max(0, remainingDays ?? 0) / allowanceDays : 0;
}
