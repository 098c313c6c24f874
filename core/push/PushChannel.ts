import type { SocketMessage } from '../api/generated';

/** After `disconnected`, the app polls until the next message. */
export type PushMessage = SocketMessage | { type: 'disconnected' };

export interface PushChannel {
  /** Resolves with the id that the server stores as `Device.pushChannelId`. */
  register(): Promise<string>;
  /** Returns the function that unsubscribes. The channel closes with its last subscriber. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}
