import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isSupervisor, useAccount } from '@/domains/auth/account';

import { IconButton } from '../ui/IconButton';

export function QueueActions({ pendingCount }: { pendingCount: number }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <>
      {pendingCount > 1 && (
        <IconButton
          icon={ListChecks}
          label={t('approval.batch.title')}
          onPress={() => router.push('/approve-several')}
        />
      )}
      {isSupervisor(account) && (
        <IconButton
          icon={UserCheck}
          label={t('approval.actingHead.title')}
          onPress={() => router.push('/acting-head')}
        />
      )}
    </>
  );
}
