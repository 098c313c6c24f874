import { on, once } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { PASSWORD } from '../factories/staff.ts';
import { postJson } from './http-client.ts';

/** Signs in, opens the push socket and registers it, as the app does. */
export async function connectDevice(
  serverUrl: string,
  member: { email: string },
  socketOptions = {},
) {
  const { body: tokens } = await postJson(`${serverUrl}/auth/login`, {
    email: member.email,
    password: PASSWORD,
  });
  const socket = new WebSocket(`${serverUrl}/push`, ['bearer', tokens.accessToken], socketOptions);
  onTestFinished(() => socket.terminate());
  const closePromise = once(socket, 'close');
  const messages = on(socket, 'message');

  async function receiveMessage() {
    const {
      value: [data],
    } = await messages.next();
    const message = JSON.parse(data);
    return message.type === 'heartbeat' ? receiveMessage() : message;
  }

  const { pushChannelId } = await receiveMessage();
  await postJson(`${serverUrl}/devices`, { pushChannelId, platform: 'ios' }, tokens.accessToken);
  return { socket, tokens, pushChannelId, receiveMessage, closePromise };
}
