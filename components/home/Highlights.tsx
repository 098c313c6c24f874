import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendancePeriod, LeaveBalance } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useHomeQuery } from '@/domains/home/queries';
import { findMainBalance, getRemainingFraction } from '@/domains/request/balance';
import { useLeaveBalancesQuery } from '@/domains/request/queries';
import { sizes } from '@/tokens';

import { Column, Row } from '../ui/Flex';
import { useLastUpdatedBar } from '../ui/LastUpdatedBar';
import { ProgressBar } from '../ui/ProgressBar';
import { ProgressRing } from '../ui/ProgressRing';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { HighlightCard } from './HighlightCard';

function AttendanceHighlight({ counts }: Pick<AttendancePeriod, 'counts'>): ReactNode {
  const { t } = useTranslation();
  const dayCount = counts.present + counts.late + counts.missing;
  return (
    <HighlightCard
      title={t('attendance.history.recent')}
      onPress={() => router.push('/attendance?tab=history')}
    >
      <ProgressRing
        tone="success"
        size={sizes.largeIconTile}
        fraction={counts.present / Math.max(1, dayCount)}
      >
        <Text variant="label" maxFontSizeMultiplier={1}>
          {dayCount > 0 ? `${counts.present}/${dayCount}` : '—'}
        </Text>
      </ProgressRing>
      <Text variant="caption" color="secondaryText" align="center">
        {t('home.highlights.onTime')}
      </Text>
    </HighlightCard>
  );
}

function LeaveHighlight({ balance }: { balance: LeaveBalance }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { allowanceDays } = balance;
  const remainingDays = balance.remainingDays ?? 0;
  return (
    <HighlightCard title={balance.leaveTypeName} onPress={() => router.push('/leave-balance')}>
      <Column grow gap="sm" justify="center">
        <Row align="baseline" gap="xs">
          <Text variant="tabTitle" color={remainingDays < 0 ? 'danger' : 'text'}>
            {formatNumber(remainingDays)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('request.balance.ofAllowance', { days: allowanceDays })}
          </Text>
        </Row>
        <ProgressBar tone="leave" fraction={getRemainingFraction(balance)} />
      </Column>
      <Text variant="caption" color="secondaryText">
        {t('home.highlights.daysLeft', { year: balance.year })}
      </Text>
    </HighlightCard>
  );
}

/** The graphics at the top of More. The menu below them needs no data, so a failure shows nothing. */
export function Highlights(): ReactNode {
  const homeQuery = useHomeQuery();
  const balancesQuery = useLeaveBalancesQuery();
  useLastUpdatedBar(homeQuery);
  useLastUpdatedBar(balancesQuery);
  if (homeQuery.isPending) return <Skeleton shapes={['twoCards']} />;
  if (!homeQuery.data) return null;
  const balance = findMainBalance(balancesQuery.data?.items ?? []);
  return (
    <Row wrap gap="md" align="stretch">
      <AttendanceHighlight counts={homeQuery.data.recentAttendance.counts} />
      {balance && <LeaveHighlight balance={balance} />}
    </Row>
  );
}
