import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffDetails } from '@/components/staff/StaffDetails';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useStaffQuery } from '@/domains/staff/queries';

export default function StaffRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStaffQuery(id);
  return (
    <Screen
      title={t('staff.record')}
      actions={
        query.data && (
          <IconButton
            icon={Pencil}
            label={t('actions.edit')}
            onPress={() => router.push(`/admin/staff/${id}/edit`)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={['avatar', 'rows']}>
        {(member) => <StaffDetails member={member} />}
      </QueryState>
    </Screen>
  );
}
