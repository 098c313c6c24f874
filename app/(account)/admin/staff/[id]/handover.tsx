import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeactivateButton } from '@/components/staff/DeactivateButton';
import { HandoverList } from '@/components/staff/HandoverList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useHandoverQuery, useStaffQuery } from '@/domains/staff/queries';

export default function HandoverRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: member } = useStaffQuery(id);
  const query = useHandoverQuery(id);
  return (
    <Screen
      eyebrow={member?.fullName}
      title={t('staff.handover.title')}
      footer={query.data && member?.active && <DeactivateButton member={member} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(handover) => member && <HandoverList member={member} handover={handover} />}
      </QueryState>
    </Screen>
  );
}
