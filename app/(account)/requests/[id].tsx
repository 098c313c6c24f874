import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestActions } from '@/components/request/RequestActions';
import { RequestDetail } from '@/components/request/RequestDetail';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { getRefusal } from '@/core/api/errors';
import { useRequestQuery } from '@/domains/request/queries';

export default function RequestRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useRequestQuery(useLocalSearchParams<{ id: string }>().id);
  const request = getRefusal(query.error) ? undefined : query.data;
  return (
    <Screen
      title={t('request.detailTitle')}
      eyebrow={request?.requester.fullName}
      onRefresh={query.refetch}
      footer={request && request.allowedActions.length > 0 && <RequestActions request={request} />}
    >
      <QueryState query={query} skeleton={['card', 'rows']}>
        {(data) => <RequestDetail request={data} />}
      </QueryState>
    </Screen>
  );
}
