import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/core/runtime';
import { useQueuedChecks } from '@/domains/attendance/queries';
import { isPendingCheck } from '@/domains/attendance/queueStore';
import { useAccount } from '@/domains/auth/account';
import { signOut } from '@/domains/auth/actions';

import { useConfirmation } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { email } = useAccount();
  const requestConfirmation = useConfirmation();
  const hasPendingCheck = useQueuedChecks().some(isPendingCheck);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: t(hasPendingCheck ? 'settings.signOutWithQueue' : 'settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut(session);
  }

  return (
    <ListRow
      icon={LogOut}
      tone="danger"
      title={t('settings.signOut')}
      subtitle={email}
      onPress={() => void confirmSignOut()}
    />
  );
}
