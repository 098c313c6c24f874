import { useEffect, useEffectEvent } from 'react';

import { useIsForeground, useIsOnline } from '@/core/hooks/useAppStatus';

import { useQueuedChecks, useSendPendingChecks, useSendPendingSelfies } from './queries';
import { isPendingCheck } from './queueStore';

const RETRY_INTERVAL_MS = 30_000;

/** Calls `sendItems` on start, reconnect and resume, and at intervals for a server that is down. */
function useRetryLoop(hasItems: boolean, sendItems: () => void): void {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const attemptSend = useEffectEvent(sendItems);
  useEffect(() => {
    if (!hasItems || !isOnline || !isForeground) return;
    attemptSend();
    const interval = setInterval(() => attemptSend(), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasItems, isOnline, isForeground]);
}

export function useQueueSync(onChecksSent: () => void): void {
  const checks = useQueuedChecks();
  const { mutate: sendChecks } = useSendPendingChecks();
  const { mutate: sendSelfies } = useSendPendingSelfies();

  useRetryLoop(checks.some(isPendingCheck), () =>
    sendChecks(undefined, {
      onSuccess: (records) => {
        if (records.length > 0) onChecksSent();
      },
    }),
  );
  useRetryLoop(
    checks.some(({ recordId }) => recordId !== null),
    sendSelfies,
  );
}
