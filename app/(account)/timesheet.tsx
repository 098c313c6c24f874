import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimesheetScreen } from '@/components/timesheet/TimesheetScreen';
import { UnavailableState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/domains/auth/account';

export default function TimesheetRoute(): ReactNode {
  const { t } = useTranslation();
  const { role, headedUnitIds } = useAccount();
  const { unitId } = useLocalSearchParams<{ unitId?: string }>();
  if (role === 'hr_admin') return <TimesheetScreen initialUnitId={unitId} />;
  if (headedUnitIds.length > 0)
    return <TimesheetScreen initialUnitId={unitId ?? headedUnitIds[0]} />;
  return (
    <Screen title={t('timesheet.title')}>
      <UnavailableState message={t('errors.forbidden')} />
    </Screen>
  );
}
