import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveTypeForm } from '@/components/request/LeaveTypeForm';
import { QueryForm } from '@/components/ui/form/QueryForm';
import { useLeaveTypesQuery } from '@/domains/request/leaveTypeQueries';

export default function EditLeaveTypeRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLeaveTypesQuery();
  return (
    <QueryForm title={t('request.leaveTypes.edit')} query={query}>
      {({ items }) => {
        const leaveType = items.find((item) => item.id === id);
        return leaveType ? (
          <LeaveTypeForm leaveType={leaveType} />
        ) : (
          <Redirect href="/admin/leave-types" />
        );
      }}
    </QueryForm>
  );
}
