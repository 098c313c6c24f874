import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPageItems } from '@/core/api/paging';
import { useActingHeadsQuery } from '@/domains/approval/actingHeadQueries';
import { isSupervisor, useAccount } from '@/domains/auth/account';

import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListScreen } from '../ui/ListScreen';
import { ActingHeadCard } from './ActingHeadCard';

export function ActingHeadScreen(): ReactNode {
  const { t } = useTranslation();
  const canAppoint = isSupervisor(useAccount());
  const query = useActingHeadsQuery();
  const appointments = listPageItems(query.data);
  const createAction = {
    label: t('approval.actingHead.create'),
    icon: Plus,
    onPress: () => router.push('/acting-head/new'),
  };
  return (
    <ListScreen
      title={t('approval.actingHead.title')}
      actions={canAppoint && appointments.length > 0 && <IconButton {...createAction} />}
      layout="cards"
      skeleton={['card']}
      query={query}
      items={appointments}
      getGroup={({ status }) => ({
        title: t(`approval.actingHead.statuses.${status}`),
        color: status === 'current' ? 'success' : undefined,
      })}
      renderItem={(appointment) => (
        <ActingHeadCard key={appointment.id} appointment={appointment} />
      )}
      empty={
        <EmptyState
          icon={UserCheck}
          tone="hr"
          title={t('approval.actingHead.emptyTitle')}
          message={t(
            `approval.actingHead.${canAppoint ? 'emptyMessage' : 'emptyColleagueMessage'}`,
          )}
          action={canAppoint ? createAction : undefined}
        />
      }
    />
  );
}
