import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { registerDevice } from '@/core/api/generated';
import { useIsForeground } from '@/core/hooks/useAppStatus';
import {
  presentMissedNotifications,
  presentNotificationOnce,
  skipWaitingNotifications,
} from '@/core/push/presentation';
import type { PushChannel } from '@/core/push/PushChannel';
import { useRuntime } from '@/core/runtime';

const POLL_INTERVAL_MS = 30_000;
const PLATFORM = Platform.select({ ios: 'ios', android: 'android', default: 'other' } as const);

/** These calls fail whenever the phone is offline, and the next poll or connection repeats them. */
function ignoreFailure(): void {}

/** Registers the channel's id with the server, and returns whether that has succeeded. */
function useRegistration(channel: PushChannel): boolean {
  // Registering again tells the server which language to push and mail in.
  const { language } = useTranslation().i18n;
  const [isRegistered, setIsRegistered] = useState(false);

  useEffect(() => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const controller = new AbortController();

    async function registerChannel(): Promise<void> {
      try {
        const pushChannelId = await channel.register();
        await registerDevice({
          body: { pushChannelId, platform: PLATFORM },
          signal: controller.signal,
        });
        setIsRegistered(true);
      } catch {
        if (!controller.signal.aborted)
          retryTimer = setTimeout(() => void registerChannel(), POLL_INTERVAL_MS);
      }
    }

    void registerChannel();
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [channel, language]);

  return isRegistered;
}

/** Presents pushes and refreshes the open screens on each. Polls while pushes cannot arrive. */
export function usePushSync(): void {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const [channel] = useState(() =>
    runtime.services.createPushChannel(runtime.session.getFreshAccessToken),
  );
  const [isDisconnected, setIsDisconnected] = useState(false);

  useEffect(() => {
    void runtime.services.notifications.requestPermission();
    return channel.onMessage((message) => {
      setIsDisconnected(message.type === 'disconnected');
      if (message.type === 'notification')
        void presentNotificationOnce(runtime, message.notification);
      if (message.type === 'notification' || message.type === 'refresh')
        void queryClient.invalidateQueries();
    });
  }, [channel, runtime, queryClient]);

  useEffect(() => {
    if (isForeground) skipWaitingNotifications(runtime).catch(ignoreFailure);
  }, [isForeground, runtime]);

  const isReceivingPushes = useRegistration(channel) && !isDisconnected;
  useEffect(() => {
    function pollServer(): void {
      if (!focusManager.isFocused()) return;
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      presentMissedNotifications(runtime).catch(ignoreFailure);
    }
    // One poll covers whatever happened before pushes could arrive.
    if (isReceivingPushes) return pollServer();
    const interval = setInterval(pollServer, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isReceivingPushes, runtime, queryClient]);
}
