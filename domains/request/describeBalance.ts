import type { TFunction } from 'i18next';

import type { BalanceProjection, LeaveBalance } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';

export function describeAdjustmentDays(t: TFunction, days: number): string {
  const key = days < 0 ? 'deductedDayCount' : 'addedDayCount';
  return t(`request.adjustment.${key}`, { count: Math.abs(days) });
}

export function describeBalance(
  t: TFunction,
  { allowanceDays, remainingDays, usedDays, pendingDays }: LeaveBalance,
): string {
  return joinMetadata(
    remainingDays === null
      ? t('request.balance.usedDays', { count: usedDays })
      : t('request.balance.available', { days: remainingDays, allowanceDays }),
    pendingDays > 0 && t('request.balance.pendingDays', { days: pendingDays }),
  );
}

export function describeProjection(
  t: TFunction,
  { exceededDays, projectedDays }: BalanceProjection,
): string {
  return exceededDays > 0
    ? t('request.balance.exceeded', { days: exceededDays })
    : t('request.balance.projected', { days: projectedDays });
}
