import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Semester, TaskCounts } from '@/core/api/generated';

import { openTaskList } from '../task/navigation';
import { STATUS_APPEARANCES } from '../task/taskAppearance';
import { SectionHeader } from '../ui/SectionHeader';
import { StatTile, StatTileRow } from '../ui/StatTile';

const COUNTED_STATUSES = ['todo', 'in_progress', 'done'] as const;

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
      <StatTileRow>
        {COUNTED_STATUSES.map((status) => (
          <StatTile
            key={status}
            tone={STATUS_APPEARANCES[status].tone}
            label={t(`task.statuses.${status}`)}
            value={statusCounts[status]}
            onPress={() => openTaskList({ ...filters, status })}
          />
        ))}
        <StatTile
          tone="danger"
          label={t('overview.overdueTasks')}
          value={overdueCount}
          onPress={() => openTaskList({ ...filters, due: 'overdue' })}
        />
      </StatTileRow>
    </>
  );
}
