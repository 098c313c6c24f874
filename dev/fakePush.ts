import type { PushChannel, PushMessage } from '@/core/push/PushChannel';

export const FAKE_PUSH_CHANNEL_ID = 'fake-push-channel';

export interface FakePushChannel extends PushChannel {
  emitMessage(message: PushMessage): void;
}

/** For tests. Development uses the real WebSocket channel. */
export function createFakePushChannel(): FakePushChannel {
  const subscribers = new Set<(message: PushMessage) => void>();
  return {
    register: () => Promise.resolve(FAKE_PUSH_CHANNEL_ID),
    onMessage(callback) {
      subscribers.add(callback);
      return () => subscribers.delete(callback);
    },
    emitMessage: (message) => subscribers.forEach((subscriber) => subscriber(message)),
  };
}
