import { focusManager, onlineManager } from '@tanstack/react-query';

import { REQUEST_TIMEOUT_MS } from '../api/client';
import type { SocketMessage } from '../api/generated';
import type { Unsubscribe } from '../services';
import type { PushChannel, PushMessage } from './PushChannel';

/** The server sends a heartbeat every 25 s. */
const SILENCE_TIMEOUT_MS = 60_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** An authenticated WebSocket to the server that reconnects for as long as it has a subscriber. */
export class WebSocketPushChannel implements PushChannel {
  private readonly subscribers = new Set<(message: PushMessage) => void>();
  private statusSubscriptions: Unsubscribe[] = [];
  private socket: WebSocket | null = null;
  private pushChannelId: string | null = null;
  /** Either the silence timeout of the current socket or the delay before the next one. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private attemptNumber = 0;
  private failureCount = 0;

  constructor(
    private readonly apiUrl: string,
    private readonly getAccessToken: () => Promise<string>,
  ) {}

  register(): Promise<string> {
    if (this.pushChannelId) return Promise.resolve(this.pushChannelId);
    return new Promise((resolve, reject) => {
      const unsubscribe = this.onMessage((message) => {
        unsubscribe();
        if (message.type === 'connected') resolve(message.pushChannelId);
        else reject(new Error('The push socket did not connect'));
      });
    });
  }

  onMessage(callback: (message: PushMessage) => void): Unsubscribe {
    this.subscribers.add(callback);
    if (this.subscribers.size === 1) this.startChannel();
    return () => {
      this.subscribers.delete(callback);
      if (this.subscribers.size > 0) return;
      this.statusSubscriptions.forEach((unsubscribe) => unsubscribe());
      this.closeSocket();
    };
  }

  private startChannel(): void {
    this.statusSubscriptions = [
      // A socket that died in the background can still look open, so a resume always replaces it.
      focusManager.subscribe((isFocused) => {
        if (isFocused) void this.openSocket();
      }),
      onlineManager.subscribe((isOnline) =>
        isOnline ? void this.openSocket() : this.handleFailure(),
      ),
    ];
    void this.openSocket();
  }

  private async openSocket(): Promise<void> {
    this.closeSocket();
    const { attemptNumber } = this;
    const accessToken = await this.getAccessToken().catch(() => null);
    if (attemptNumber !== this.attemptNumber) return;
    if (accessToken === null || !onlineManager.isOnline()) return this.handleFailure();

    this.socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/push`, [
      'bearer',
      accessToken,
    ]);
    this.socket.onmessage = ({ data }) =>
      this.handleMessage(JSON.parse(String(data)) as SocketMessage);
    this.socket.onclose = () => this.handleFailure();
    this.restartTimer(() => this.handleFailure(), REQUEST_TIMEOUT_MS);
  }

  /** Also abandons an attempt that is still waiting for its access token. */
  private closeSocket(): void {
    this.attemptNumber += 1;
    this.pushChannelId = null;
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleMessage(message: SocketMessage): void {
    this.restartTimer(() => this.handleFailure(), SILENCE_TIMEOUT_MS);
    if (message.type === 'connected') {
      this.pushChannelId = message.pushChannelId;
      this.failureCount = 0;
    }
    this.publishMessage(message);
  }

  private handleFailure(): void {
    this.closeSocket();
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // The jitter spreads a whole university's reconnections after a server restart.
    this.restartTimer(() => void this.openSocket(), delayMs * (1 + Math.random()));
    this.publishMessage({ type: 'disconnected' });
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private publishMessage(message: PushMessage): void {
    for (const subscriber of [...this.subscribers]) subscriber(message);
  }
}
