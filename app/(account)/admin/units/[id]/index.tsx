import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteGroupButton } from '@/components/staff/InviteGroupButton';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { UnitDetails } from '@/components/unit/UnitDetails';
import { useAccountCountsQuery } from '@/domains/staff/queries';
import { useUnitQuery } from '@/domains/unit/queries';

export default function UnitRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useUnitQuery(id);
  const countsQuery = useAccountCountsQuery(id);
  const uninvitedCount = countsQuery.data?.uninvitedCount ?? 0;
  const openForm = (): void => router.push(`/admin/units/${id}/edit`);
  return (
    <Screen
      title={t('staff.fields.unit')}
      actions={
        query.data && <IconButton icon={Pencil} label={t('actions.edit')} onPress={openForm} />
      }
      footer={
        uninvitedCount > 0 && <InviteGroupButton unitId={id} uninvitedCount={uninvitedCount} />
      }
      onRefresh={() => Promise.all([query.refetch(), countsQuery.refetch()])}
    >
      <QueryState query={query} skeleton={['avatar', 'rows', 'tiles']}>
        {(unit) => <UnitDetails unit={unit} accountCounts={countsQuery.data} onEdit={openForm} />}
      </QueryState>
    </Screen>
  );
}
