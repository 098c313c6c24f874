import Diff from 'lucide-react-native/icons/diff';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveAdjustment } from '@/core/api/generated';
import { useToday } from '@/core/hooks/useNow';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useLeaveStatementQuery } from '@/domains/request/adjustmentQueries';
import { describeAdjustmentDays } from '@/domains/request/describeBalance';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { ListScreen } from '../ui/ListScreen';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { AdjustmentSheet } from './AdjustmentSheet';
import { BalanceCard } from './BalanceCard';

const YEAR_OFFSETS = [-1, 0, 1];

function AdjustmentRow({ adjustment }: { adjustment: LeaveAdjustment }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, getLocalDate } = useFormatters();
  const { days, reason, leaveTypeName, author, createdAt } = adjustment;
  return (
    <ListRow
      title={reason}
      subtitle={leaveTypeName}
      trailing={
        <StatusChip
          label={describeAdjustmentDays(t, days)}
          tone={days < 0 ? 'danger' : 'success'}
        />
      }
    >
      <Text variant="caption" color="secondaryText">
        {joinMetadata(author.fullName, formatDate(getLocalDate(createdAt), 'withYear'))}
      </Text>
    </ListRow>
  );
}

/** One person's balances in a year, with the adjustments that HR made to them. */
export function LeaveStatementScreen({ staffId }: { staffId: string }): ReactNode {
  const { t } = useTranslation();
  const currentYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(String(currentYear));
  const [isAdjusting, setIsAdjusting] = useState(false);
  const query = useLeaveStatementQuery(staffId, Number(year));
  // The current year is loaded first, so the header keeps the name while another year loads.
  const person = useLeaveStatementQuery(staffId, currentYear).data?.person;
  const statement = query.data;
  const years = YEAR_OFFSETS.map((offset) => String(currentYear + offset));
  return (
    <ListScreen
      title={t('request.adjustment.title')}
      eyebrow={person?.fullName}
      controls={
        <SegmentedTabs
          tabs={years.map((value) => ({ value, label: value }))}
          value={year}
          onChange={setYear}
        />
      }
      query={query}
      skeleton={['card', 'rows']}
      summary={<BalanceCard balances={statement?.balances ?? []} />}
      items={statement?.adjustments ?? []}
      getGroup={() => ({ title: t('request.adjustment.listTitle') })}
      renderItem={(adjustment) => <AdjustmentRow adjustment={adjustment} />}
      empty={
        <EmptyState
          icon={Diff}
          tone="leave"
          title={t('request.adjustment.emptyTitle', { year })}
          message={t('request.adjustment.emptyMessage')}
        />
      }
      footer={
        statement?.allowedActions.includes('adjust') && (
          <Button
            icon={Diff}
            label={t('request.adjustment.create')}
            onPress={() => setIsAdjusting(true)}
          />
        )
      }
    >
      {isAdjusting && statement && (
        <AdjustmentSheet statement={statement} onClose={() => setIsAdjusting(false)} />
      )}
    </ListScreen>
  );
}
