import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditStaffForm } from '@/components/staff/StaffForm';
import { QueryForm } from '@/components/ui/form/QueryForm';
import { useStaffQuery } from '@/domains/staff/queries';

export default function EditStaffRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useStaffQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryForm title={t('staff.form.editTitle')} query={query}>
      {(member) => <EditStaffForm member={member} />}
    </QueryForm>
  );
}
