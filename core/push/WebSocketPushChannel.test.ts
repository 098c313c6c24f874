import { focusManager } from '@tanstack/react-query';

import { WebSocketPushChannel } from './WebSocketPushChannel';

let sockets;
let channel;
let messages;
let unsubscribe;

class FakeWebSocket {
  close = jest.fn();

  constructor(
    readonly url,
    readonly protocols,
  ) {
    sockets.push(this);
  }

  receiveMessage(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  messages = [];
  channel = new WebSocketPushChannel('https://rostra.test', async () => 'access-1');
  unsubscribe = channel.onMessage((message) => messages.push(message));
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test('the access token is sent as a subprotocol, not in the URL', () => {
  expect(sockets).toMatchObject([
    { url: 'wss://rostra.test/push', protocols: ['bearer', 'access-1'] },
  ]);
});

test("register resolves with the server's channel id", async () => {
  const registration = channel.register();
  sockets[0].receiveMessage({ type: 'connected', pushChannelId: 'channel-1' });
  expect(await registration).toBe('channel-1');
});

test('register rejects when the socket closes first', async () => {
  const registration = channel.register();
  sockets[0].onclose();
  await expect(registration).rejects.toThrow();
});

test('a closed socket is replaced within 2 s', async () => {
  sockets[0].onclose();
  await jest.advanceTimersByTimeAsync(2000);
  expect(sockets).toHaveLength(2);
});

test('a socket that is silent for 60 s is reported as disconnected', async () => {
  sockets[0].receiveMessage({ type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(messages.at(-1)).toEqual({ type: 'disconnected' });
});

test('a resume replaces a socket that still looks open', async () => {
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test('a channel without subscribers stays closed', async () => {
  unsubscribe();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1]);
});
