import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustmentLink } from '@/components/request/AdjustmentLink';
import { BalanceCard } from '@/components/request/BalanceCard';
import { NewRequestSheet } from '@/components/request/NewRequestSheet';
import { RequestFilterSheet } from '@/components/request/RequestFilterSheet';
import { RequestRow } from '@/components/request/RequestRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { NoMatches } from '@/components/ui/NoMatches';
import { listPageItems } from '@/core/api/paging';
import { useFormatters } from '@/core/i18n/useFormatters';
import {
  type RequestFilters,
  useLeaveBalancesQuery,
  useRequestsQuery,
} from '@/domains/request/queries';

function RequestListScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, getLocalDate } = useFormatters();
  const [filters, setFilters] = useState<RequestFilters>({});
  const [isCreating, setIsCreating] = useState(false);
  const query = useRequestsQuery(filters);
  const balancesQuery = useLeaveBalancesQuery();
  const balances = balancesQuery.data?.items ?? [];
  const adjustedBalances = balances.filter(({ adjustmentDays }) => adjustmentDays !== 0);
  const requests = listPageItems(query.data);
  const isFiltered = Object.values(filters).some(Boolean);
  const hasRequests = isFiltered || requests.length > 0;
  const createAction = {
    label: t('request.create'),
    icon: Plus,
    onPress: () => setIsCreating(true),
  };

  return (
    <ListScreen
      title={t('request.title')}
      actions={
        <>
          {hasRequests && <RequestFilterSheet filters={filters} onChange={setFilters} />}
          {(hasRequests || !query.data) && <IconButton {...createAction} />}
        </>
      }
      query={{ ...query, refetch: () => Promise.all([query.refetch(), balancesQuery.refetch()]) }}
      skeleton={['card', 'rows']}
      items={requests}
      getGroup={({ createdAt }) => ({
        title: t('request.sentIn', { month: formatDate(getLocalDate(createdAt), 'month') }),
      })}
      renderItem={(request) => <RequestRow request={request} />}
      summary={
        (requests.length > 0 || adjustedBalances.length > 0) && (
          <BalanceCard balances={balances}>
            {adjustedBalances.length > 0 && <AdjustmentLink balances={adjustedBalances} />}
          </BalanceCard>
        )
      }
      empty={
        isFiltered ? (
          <NoMatches onClear={() => setFilters({})} />
        ) : (
          <EmptyState
            icon={FileText}
            tone="hr"
            title={t('request.emptyTitle')}
            message={t('request.emptyMessage')}
            action={createAction}
          />
        )
      }
    >
      {isCreating && <NewRequestSheet onClose={() => setIsCreating(false)} />}
    </ListScreen>
  );
}

export default function RequestsRoute(): ReactNode {
  const { createdId } = useLocalSearchParams<{ createdId?: string }>();
  // Remounting resets the filters and the scroll offset, either of which could hide a new request.
  return <RequestListScreen key={createdId} />;
}
