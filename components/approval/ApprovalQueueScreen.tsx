import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPageItems } from '@/core/api/paging';
import { joinMetadata } from '@/core/i18n/format';
import { useApprovalQueueQuery } from '@/domains/approval/queries';

import { ProcessApprovalCard } from '../process/ProcessApprovalCard';
import { ListScreen } from '../ui/ListScreen';
import { ActingHeadNotice } from './ActingHeadNotice';
import { EmptyQueue } from './EmptyQueue';
import { QueueActions } from './QueueActions';
import { RequestApprovalCard } from './RequestApprovalCard';

export function ApprovalQueueScreen({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useApprovalQueueQuery();
  const { pendingCount = 0, actingHeads = [] } = query.data?.pages[0] ?? {};
  return (
    <ListScreen
      title={t('approval.title')}
      actions={<QueueActions pendingCount={pendingCount} />}
      layout="cards"
      skeleton={['card', 'card', 'card']}
      controls={tabs}
      summary={actingHeads.map((appointment) => (
        <ActingHeadNotice key={appointment.id} appointment={appointment} />
      ))}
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
      empty={<EmptyQueue />}
    />
  );
}
