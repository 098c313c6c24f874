import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileVerificationCard } from '@/components/staff/ProfileVerificationCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { listPageItems } from '@/core/api/paging';
import { useProfileChangeQueueQuery } from '@/domains/staff/profileQueries';

export default function ProfileChangesRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useProfileChangeQueueQuery();
  const pendingCount = query.data?.pages[0]?.pendingCount;
  return (
    <ListScreen
      layout="cards"
      title={t('profile.queue.title')}
      eyebrow={pendingCount ? t('profile.queue.pendingCount', { count: pendingCount }) : undefined}
      query={query}
      skeleton={['card', 'card']}
      items={listPageItems(query.data)}
      renderItem={(change) => <ProfileVerificationCard key={change.id} change={change} />}
      empty={
        <EmptyState
          icon={UserCheck}
          tone="hr"
          title={t('profile.queue.emptyTitle')}
          message={t('profile.queue.emptyMessage')}
        />
      }
    />
  );
}
