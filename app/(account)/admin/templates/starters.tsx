import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StarterTemplatesForm } from '@/components/process/editor/StarterTemplatesForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { type QueryResult, QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { getLanguage } from '@/core/i18n';
import { useMissingStartersQuery } from '@/domains/process/templateQueries';
import { useUnitNamesQuery } from '@/domains/staff/directoryQueries';

export default function StarterTemplatesRoute(): ReactNode {
  const { t } = useTranslation();
  const startersQuery = useMissingStartersQuery(getLanguage());
  const unitsQuery = useUnitNamesQuery();
  if (startersQuery.data?.length && unitsQuery.data) {
    return <StarterTemplatesForm starters={startersQuery.data} units={unitsQuery.data.items} />;
  }
  const query: QueryResult<unknown> = unitsQuery.data ? startersQuery : unitsQuery;
  return (
    <Screen variant="form" title={t('process.starters.title')}>
      <QueryState query={query} skeleton={['form']}>
        {() => (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('process.starters.completeTitle')}
            message={t('process.starters.completeMessage')}
            action={{ label: t('actions.goBack'), onPress: navigateBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
