import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPageItems } from '@/core/api/paging';
import { joinMetadata } from '@/core/i18n/format';
import { useApprovalQueueQuery } from '@/domains/approval/queries';

import { ProcessApprovalCard } from '../process/ProcessApprovalCard';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from '../ui/ListScreen';
import { RequestApprovalCard } from './RequestApprovalCard';

export function ApprovalQueueScreen({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useApprovalQueueQuery();
  const pendingCount = query.data?.pages[0]?.pendingCount ?? 0;
  return (
    <ListScreen
      title={t('approval.title')}
      layout="cards"
      skeleton={['card', 'card']}
      controls={tabs}
      query={query}
      items={listPageItems(query.data)}
      getGroup={() => ({
        title: joinMetadata(t('approval.queueTitle'), String(pendingCount)),
        color: 'warning',
      })}
      renderItem={(item) =>
        item.type === 'request' ? (
          <RequestApprovalCard key={item.id} request={item.request} />
        ) : (
          <ProcessApprovalCard key={item.id} process={item.step.process} />
        )
      }
      empty={
        <EmptyState
          icon={CheckCheck}
          tone="success"
          title={t('approval.emptyTitle')}
          message={t('approval.emptyMessage')}
        />
      }
    />
  );
}
