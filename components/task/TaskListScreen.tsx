import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPageItems } from '@/core/api/paging';
import { joinMetadata } from '@/core/i18n/format';
import { ALL_FILTERS_RESET, countActiveFilters, FILTER_RESETS } from '@/domains/task/filters';
import { useTasksQuery, useTaskWorkloadQuery } from '@/domains/task/queries';

import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { ListScreen } from '../ui/ListScreen';
import { NoMatches } from '../ui/NoMatches';
import { SearchField, useSearch } from '../ui/SearchField';
import { DeadlineStrip } from './DeadlineStrip';
import { FilterCounters } from './FilterCounters';
import { ScopeTabs } from './ScopeTabs';
import { URGENCY_TONES } from './taskAppearance';
import { ActiveFilters, type FilterProps, TaskFilterSheet } from './TaskFilters';
import { TaskRow } from './TaskRow';

function openTaskForm(): void {
  router.push('/tasks/new');
}

export function TaskListScreen({ filters, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const { scope } = filters;
  const search = useSearch();
  const query = useTasksQuery(filters, search.term);
  const workloadQuery = useTaskWorkloadQuery(scope);
  const tasks = listPageItems(query.data);

  const isFiltered = countActiveFilters(filters) > 0 || search.term !== undefined;
  const hasNoTasks = query.data !== undefined && tasks.length === 0 && !isFiltered;
  const workload = hasNoTasks ? undefined : workloadQuery.data;
  // The counters cover the whole scope, so they would contradict a list narrowed by these.
  const showsCounters = (search.term ?? filters.assigneeId ?? filters.from) === undefined;

  function clearFilters(): void {
    search.setText('');
    onChange(ALL_FILTERS_RESET);
  }

  function openStatistics(): void {
    // A count there leads back to this list, which the search would otherwise narrow.
    search.setText('');
    router.push({ pathname: '/tasks/statistics', params: { scope } });
  }

  return (
    <ListScreen
      variant="tab"
      title={t('task.title')}
      eyebrow={joinMetadata(
        t(`task.list.eyebrows.${scope}`),
        workload &&
          t('task.list.openCount', { total: workload.todoCount + workload.inProgressCount }),
      )}
      actions={
        !hasNoTasks && (
          <>
            <IconButton
              icon={ChartPie}
              label={t('task.statistics.title')}
              onPress={openStatistics}
            />
            <IconButton icon={Plus} label={t('task.newTask')} onPress={openTaskForm} />
          </>
        )
      }
      query={{ ...query, refetch: () => Promise.all([query.refetch(), workloadQuery.refetch()]) }}
      skeleton={workload ? ['rows'] : ['tiles', 'chart', 'rows']}
      items={tasks}
      getGroup={({ urgency }) => ({
        title: t(`task.urgencies.${urgency}`),
        color: URGENCY_TONES[urgency],
      })}
      renderItem={(task) => <TaskRow task={task} />}
      controls={
        <>
          <ScopeTabs
            value={scope}
            onChange={(nextScope) => onChange({ scope: nextScope, ...FILTER_RESETS.assigneeId })}
          />
          {!hasNoTasks && (
            <Row>
              <Column fill>
                <SearchField label={t('task.list.search')} search={search} />
              </Column>
              <TaskFilterSheet filters={filters} onChange={onChange} />
            </Row>
          )}
          {workload && showsCounters && (
            <FilterCounters workload={workload} filters={filters} onChange={onChange} />
          )}
          <ActiveFilters filters={filters} onChange={onChange} />
        </>
      }
      summary={workload && !isFiltered && <DeadlineStrip days={workload.days} />}
      empty={
        isFiltered ? (
          <NoMatches onClear={clearFilters} />
        ) : (
          <EmptyState
            icon={ListChecks}
            tone="work"
            title={t(`task.list.emptyTitles.${scope}`)}
            message={t(`task.list.emptyMessages.${scope}`)}
            action={{ icon: Plus, label: t('task.newTask'), onPress: openTaskForm }}
          />
        )
      }
    />
  );
}
