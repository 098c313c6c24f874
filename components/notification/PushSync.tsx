import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useServices } from '@/core/runtime';
import type { NotificationLink } from '@/core/services';
import { useAccount } from '@/domains/auth/account';
import { useOpenNotification } from '@/domains/notification/useOpenNotification';
import { usePushSync } from '@/domains/notification/usePushSync';

/** Receives pushes, and taps on system notifications, for as long as the account is signed in. */
export function PushSync(): ReactNode {
  const { notifications } = useServices();
  const account = useAccount();
  const openNotification = useOpenNotification();
  usePushSync();

  const handleTap = useEffectEvent((link: NotificationLink) => {
    if (link.staffId === account.id) openNotification(link);
  });
  useEffect(() => notifications.watchTaps((link) => handleTap(link)), [notifications]);
  return null;
}
