import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskScope, TaskStatistics, TaskStatus } from '@/core/api/generated';
import type { FilterChange } from '@/domains/task/filters';
import { formatRate } from '@/domains/task/statistics';
import { fontScales } from '@/tokens';

import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ProgressRing } from '../ui/ProgressRing';
import { SectionHeader } from '../ui/SectionHeader';
import { StatTile, StatTileRow } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { MemberBars } from './MemberBars';
import { openTaskList } from './navigation';
import { StackedBar } from './StackedBar';
import { STATUS_APPEARANCES } from './taskAppearance';

function OnTimeCard({ statistics }: { statistics: TaskStatistics }): ReactNode {
  const { t } = useTranslation();
  const { onTimeRate, onTimeCount, completedCount } = statistics;
  const rateLabel = t('task.statistics.onTimeRate');
  return (
    <Card>
      <Column accessible role="group" aria-label={`${rateLabel}: ${formatRate(onTimeRate)}`}>
        <ProgressRing fraction={onTimeRate ?? 0}>
          <Text variant="figure">{formatRate(onTimeRate)}</Text>
          <Text
            variant="eyebrow"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={fontScales.large}
          >
            {rateLabel}
          </Text>
        </ProgressRing>
      </Column>
      <Text variant="label" align="center">
        {onTimeRate === null
          ? t('task.statistics.nothingCompleted')
          : t('task.statistics.onTimeSummary', { onTimeCount, completedCount })}
      </Text>
    </Card>
  );
}

interface StatisticsReportProps {
  scope: TaskScope;
  statistics: TaskStatistics;
}

export function StatisticsReport({ scope, statistics }: StatisticsReportProps): ReactNode {
  const { t } = useTranslation();
  const { from, to, totalCount, statusCounts } = statistics;
  const openMatchingList = (filter: FilterChange): void =>
    openTaskList({ ...filter, scope, from, to });

  const renderStatusTile = (status: TaskStatus): ReactNode => (
    <StatTile
      label={t(`task.statuses.${status}`)}
      value={statusCounts[status]}
      tone={STATUS_APPEARANCES[status].tone}
      onPress={() => openMatchingList({ status })}
    />
  );

  if (totalCount === 0) return <OnTimeCard statistics={statistics} />;
  return (
    <>
      <OnTimeCard statistics={statistics} />
      <SectionHeader title={t('task.statistics.byStatus')} />
      <StackedBar counts={statusCounts} />
      <Column gap="sm">
        <StatTileRow>
          {renderStatusTile('done')}
          {renderStatusTile('in_progress')}
          {renderStatusTile('todo')}
        </StatTileRow>
        <StatTileRow>
          <StatTile
            label={t('task.urgencies.overdue')}
            value={statistics.overdueCount}
            tone="danger"
            onPress={() => openMatchingList({ due: 'overdue' })}
          />
          {renderStatusTile('cancelled')}
          <StatTile
            label={t('filters.all')}
            value={totalCount}
            onPress={() => openMatchingList({})}
          />
        </StatTileRow>
      </Column>
      <Text variant="detail" color="secondaryText">
        {t('task.statistics.countsHint')}
      </Text>

      {scope === 'unit' && (
        <MemberBars
          members={statistics.members}
          onSelect={({ id, fullName }) =>
            openMatchingList({ assigneeId: id, assigneeName: fullName })
          }
        />
      )}
    </>
  );
}
