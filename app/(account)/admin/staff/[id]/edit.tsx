import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryForm } from '@/components/admin/QueryForm';
import { EditStaffForm } from '@/components/staff/StaffForm';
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
