import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, getRefusal } from '@/core/api/errors';
import type { LeavePreview } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { describeProjection } from '@/domains/request/describeBalance';

import { LiveSummary } from '../ui/form/LiveSummary';

export function LeaveSummary({
  query: { data, error },
}: {
  query: UseQueryResult<LeavePreview>;
}): ReactNode {
  const { t } = useTranslation();
  if (getRefusal(error)) return <LiveSummary color="danger" text={describeError(error)} />;
  if (!data) {
    return (
      <LiveSummary
        color="secondaryText"
        text={t(error ? 'request.leave.countUnavailable' : 'request.leave.counting')}
      />
    );
  }
  if (data.workingDayCount === 0) return null;
  const exceededBalance = data.balances.find(({ exceededDays }) => exceededDays > 0);
  const balance = exceededBalance ?? data.balances[0];
  return (
    <LiveSummary
      color={exceededBalance ? 'danger' : 'text'}
      text={joinMetadata(
        t('request.leave.workingDayCount', { count: data.workingDayCount }),
        balance && describeProjection(t, balance),
      )}
    />
  );
}
