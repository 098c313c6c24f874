import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPageItems } from '@/core/api/paging';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';
import { useDecisionHistoryQuery } from '@/domains/approval/queries';

import { DecidedStepRow } from '../process/DecidedStepRow';
import { RequestRow } from '../request/RequestRow';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from '../ui/ListScreen';

export function DecisionHistoryScreen({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { getLocalDate } = useFormatters();
  const formatRelativeDate = useRelativeDate();
  const query = useDecisionHistoryQuery();
  return (
    <ListScreen
      title={t('approval.title')}
      controls={tabs}
      query={query}
      items={listPageItems(query.data)}
      getGroup={({ occurredAt }) => ({ title: formatRelativeDate(getLocalDate(occurredAt)) })}
      renderItem={(item) =>
        item.type === 'request' ? (
          <RequestRow request={item.request} showsRequester />
        ) : (
          <DecidedStepRow step={item.step} />
        )
      }
      empty={
        <EmptyState
          icon={Stamp}
          title={t('approval.emptyHistoryTitle')}
          message={t('approval.emptyHistoryMessage')}
        />
      }
    />
  );
}
