import { expect, onTestFinished, test } from 'vitest';

import { buildApp } from '../../src/app.ts';
import { attemptCounters } from '../../src/database/schema/auth.ts';
import { setUpTestServer } from '../support/server.ts';

const PROXY_ADDRESS = '192.0.2.1';
const LIMITED_ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';
const server = setUpTestServer();

/** Returns a function that requests a reset through the proxy, after one client used its limit. */
async function exhaustLimit(trustedProxies?: string) {
  const config = { ...server.context.config, TRUST_PROXY: trustedProxies };
  const app = await buildApp({ ...server.context, config });
  onTestFinished(() => app.close());

  async function requestReset(forwardedFor: string) {
    const response = await app.inject({
      method: 'POST',
      url: '/auth/reset',
      remoteAddress: PROXY_ADDRESS,
      headers: { 'x-forwarded-for': forwardedFor },
      payload: { email: 'nobody@example.edu' },
    });
    return response.statusCode;
  }
  await requestReset(LIMITED_ADDRESS);
  await server.database.update(attemptCounters).set({ attemptCount: 3000 });
  return requestReset;
}

test('behind a trusted proxy, each client address has its own limit', async () => {
  const requestReset = await exhaustLimit('127.0.0.1, 192.0.2.0/24');
  expect(await requestReset(LIMITED_ADDRESS)).toBe(429);
  expect(await requestReset(OTHER_ADDRESS)).toBe(204);
});

test('an address that the client adds to X-Forwarded-For is ignored', async () => {
  const requestReset = await exhaustLimit(PROXY_ADDRESS);
  expect(await requestReset(`${OTHER_ADDRESS}, ${LIMITED_ADDRESS}`)).toBe(429);
});

test('without TRUST_PROXY, X-Forwarded-For is ignored', async () => {
  const requestReset = await exhaustLimit();
  expect(await requestReset(OTHER_ADDRESS)).toBe(429);
});

test('the limit ends after a minute', async () => {
  const requestReset = await exhaustLimit(PROXY_ADDRESS);
  server.setTime('2027-03-01 07:01');
  expect(await requestReset(LIMITED_ADDRESS)).toBe(204);
});
