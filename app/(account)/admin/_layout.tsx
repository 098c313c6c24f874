import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackOptions } from '@/components/navigation/useStackOptions';
import { UnavailableState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/domains/auth/account';

export default function AdminLayout(): ReactNode {
  const { t } = useTranslation();
  const screenOptions = useStackOptions();
  const { role } = useAccount();
  if (role === 'hr_admin') return <Stack screenOptions={screenOptions} />;
  return (
    <Screen title={t('admin.title')}>
      <UnavailableState message={t('errors.forbidden')} />
    </Screen>
  );
}
