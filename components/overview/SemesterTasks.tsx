import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Semester, TaskCounts, TaskStatus } from '@/core/api/generated';

import { openTaskList } from '../task/navigation';
import { STATUS_APPEARANCES } from '../task/taskAppearance';
import { Column } from '../ui/Flex';
import { SectionHeader } from '../ui/SectionHeader';
import { StatTile, StatTileRow } from '../ui/StatTile';

interface SemesterTasksProps {
  semester: Semester;
  tasks: TaskCounts;
}

export function SemesterTasks({
  semester,
  tasks: { statusCounts, overdueCount, onTimeRate },
}: SemesterTasksProps): ReactNode {
  const { t } = useTranslation();
  const filters = { scope: 'mine', from: semester.start, to: semester.end } as const;
  const renderStatusTile = (status: TaskStatus): ReactNode => (
    <StatTile
      tone={STATUS_APPEARANCES[status].tone}
      label={t(`task.statuses.${status}`)}
      value={statusCounts[status]}
      onPress={() => openTaskList({ ...filters, status })}
    />
  );
  return (
    <>
      <SectionHeader
        title={t('overview.tasks')}
        caption={
          onTimeRate === null
            ? undefined
            : t('overview.onTimeRate', { percent: Math.round(onTimeRate * 100) })
        }
      />
      <Column gap="sm">
        <StatTileRow>
          {renderStatusTile('todo')}
          {renderStatusTile('in_progress')}
        </StatTileRow>
        <StatTileRow>
          {renderStatusTile('done')}
          <StatTile
            tone="danger"
            label={t('overview.overdueTasks')}
            value={overdueCount}
            onPress={() => openTaskList({ ...filters, due: 'overdue' })}
          />
        </StatTileRow>
      </Column>
    </>
  );
}
