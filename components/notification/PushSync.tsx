import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useServices } from '@/core/runtime';
import type { TapLink } from '@/core/services';
import { useAccount } from '@/domains/auth/account';
import { useOpenNotification } from '@/domains/notification/useOpenNotification';
import { usePushSync } from '@/domains/notification/usePushSync';
import { openReminder } from '@/domains/reminder/openReminder';
import { useReminderSync } from '@/domains/reminder/useReminderSync';

/** Receives pushes, schedules reminders and opens tapped ones while the account is signed in. */
export function PushSync(): ReactNode {
  const { notifications } = useServices();
  const account = useAccount();
  const openNotification = useOpenNotification();
  usePushSync();
  useReminderSync();

  const handleTap = useEffectEvent((link: TapLink) => {
    if (link.staffId !== account.id) return;
    if ('reminderKind' in link) openReminder(link);
    else openNotification(link);
  });
  useEffect(() => notifications.watchTaps((link) => handleTap(link)), [notifications]);
  return null;
}
