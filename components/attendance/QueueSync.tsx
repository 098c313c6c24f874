import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueueSync } from '@/domains/attendance/useQueueSync';

import { useToast } from '../ui/Toast';

/** Sends queued attendance for as long as the account is signed in. */
export function QueueSync(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  useQueueSync(() => toast.showSuccess(t('attendance.results.synced')));
  return null;
}
