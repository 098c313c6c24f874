import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskWorkload } from '@/core/api/generated';
import { ALL_FILTERS_RESET, type FilterChange } from '@/domains/task/filters';

import { StatTile, StatTileRow } from '../ui/StatTile';
import { STATUS_APPEARANCES } from './taskAppearance';
import type { FilterProps } from './TaskFilters';

/** A counter replaces all filters with its own, so the list has as many rows as it counts. */
export function FilterCounters({
  workload,
  filters,
  onChange,
}: FilterProps & { workload: TaskWorkload }): ReactNode {
  const { t } = useTranslation();
  const statusCounts = { todo: workload.todoCount, in_progress: workload.inProgressCount };
  const isOverdueSelected = filters.due === 'overdue';
  const toggleFilter = (isSelected: boolean, change: FilterChange): void =>
    onChange(isSelected ? ALL_FILTERS_RESET : { ...ALL_FILTERS_RESET, ...change });
  return (
    <StatTileRow>
      <StatTile
        label={t('task.urgencies.overdue')}
        value={workload.overdueCount}
        tone="danger"
        isSelected={isOverdueSelected}
        onPress={() => toggleFilter(isOverdueSelected, { due: 'overdue' })}
      />
      {(['todo', 'in_progress'] as const).map((status) => (
        <StatTile
          key={status}
          label={t(`task.statuses.${status}`)}
          value={statusCounts[status]}
          tone={STATUS_APPEARANCES[status].tone}
          isSelected={filters.status === status}
          onPress={() => toggleFilter(filters.status === status, { status })}
        />
      ))}
    </StatTileRow>
  );
}
