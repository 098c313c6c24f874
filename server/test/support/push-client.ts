import { on, once } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { PASSWORD } from '../factories/staff.ts';

async function postJson(url: string, body: object, accessToken?: string) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Signs in, opens the push socket and registers it, as the app does. */
export async function connectDevice(
  serverUrl: string,
  member: { email: string },
  socketOptions = {},
) {
  const tokens = await postJson(`${serverUrl}/auth/login`, {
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
  return { tokens, pushChannelId, receiveMessage, closePromise };
}
