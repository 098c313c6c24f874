import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProcessCard } from '@/components/process/ProcessCard';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterSheet } from '@/components/ui/FilterSheet';
import { Field } from '@/components/ui/form/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { NoMatches } from '@/components/ui/NoMatches';
import type { ProcessStatus } from '@/core/api/generated';
import { listPageItems } from '@/core/api/paging';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useProcessesQuery } from '@/domains/process/queries';

const STATUSES: ProcessStatus[] = ['in_progress', 'approved', 'rejected', 'cancelled'];

export default function MyProcessesRoute(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, getLocalDate } = useFormatters();
  const [status, setStatus] = useState<ProcessStatus>();
  const query = useProcessesQuery(status);
  const processes = listPageItems(query.data);
  const isFiltered = status !== undefined;
  const clearFilter = (): void => setStatus(undefined);
  const startAction = {
    icon: Plus,
    label: t('process.list.start'),
    onPress: () => router.push('/processes/library'),
  };

  const filterSheet = (
    <FilterSheet activeFilterCount={isFiltered ? 1 : 0} onClear={clearFilter}>
      <Field label={t('process.list.status')}>
        <ChoiceChips
          label={t('process.list.status')}
          choices={[
            { value: undefined, label: t('filters.all') },
            ...STATUSES.map((value) => ({ value, label: t(`process.statuses.${value}`) })),
          ]}
          value={status}
          onChange={setStatus}
        />
      </Field>
    </FilterSheet>
  );

  return (
    <ListScreen
      title={t('process.list.title')}
      actions={
        (processes.length > 0 || isFiltered) && (
          <>
            {filterSheet}
            <IconButton {...startAction} />
          </>
        )
      }
      query={query}
      items={processes}
      layout="cards"
      skeleton={['card', 'card', 'card']}
      getGroup={({ createdAt }) => ({ title: formatDate(getLocalDate(createdAt), 'month') })}
      renderItem={(process) => (
        <ProcessCard process={process} onPress={() => router.push(`/processes/${process.id}`)} />
      )}
      empty={
        isFiltered ? (
          <NoMatches onClear={clearFilter} />
        ) : (
          <EmptyState
            icon={Workflow}
            tone="processes"
            title={t('process.list.emptyTitle')}
            message={t('process.list.emptyMessage')}
            action={startAction}
          />
        )
      }
    />
  );
}
