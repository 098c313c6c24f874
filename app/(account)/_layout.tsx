import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { QueueSync } from '@/components/attendance/QueueSync';
import { AccountProviders } from '@/components/navigation/AccountProviders';
import { useStackOptions } from '@/components/navigation/useStackOptions';
import { PushSync } from '@/components/notification/PushSync';
import { ProfilePhotoRecovery } from '@/components/staff/ProfilePhotoRecovery';
import { useSessionTokens } from '@/core/hooks/useSessionTokens';

/** Keeps the tabs under a screen that a link opens, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AccountLayout(): ReactNode {
  const screenOptions = useStackOptions();
  const staffId = useSessionTokens()?.staffId;
  if (!staffId) return null;
  return (
    <AccountProviders key={staffId} staffId={staffId}>
      <Stack screenOptions={screenOptions} />
      <QueueSync />
      <PushSync />
      <ProfilePhotoRecovery />
    </AccountProviders>
  );
}
