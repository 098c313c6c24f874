import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveTypeForm } from '@/components/request/LeaveTypeForm';
import { QueryState, UnavailableState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useLeaveTypesQuery } from '@/domains/request/leaveTypeQueries';

export default function EditLeaveTypeRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLeaveTypesQuery();
  const leaveType = query.data?.items.find((item) => item.id === id);
  if (leaveType) return <LeaveTypeForm leaveType={leaveType} />;
  return (
    <Screen variant="form" title={t('request.leaveTypes.edit')}>
      <QueryState query={query} skeleton={['form']}>
        {() => <UnavailableState message={t('errors.not_found')} />}
      </QueryState>
    </Screen>
  );
}
