import { createTestDevice } from '@/testing/createTestDevice';
import { buildErrorReply, throwTimeout } from '@/testing/FakeApi';
import { buildTokens } from '@/testing/fixtures/account';

import { startRuntime } from '../runtime';
import { getHome } from './generated';

const UNAUTHENTICATED = buildErrorReply(401, 'unauthenticated');
let device;
let session;

beforeEach(async () => {
  device = await createTestDevice();
  ({ session } = await startRuntime(device.services));
  device.api.setReply('GET /home', ({ headers }) =>
    headers.Authorization === 'Bearer access-1' ? UNAUTHENTICATED : {},
  );
});

test('a call and its retry both time out after 15 s', async () => {
  await getHome();
  expect(device.api.listRequests('GET /home').map(({ timeoutMs }) => timeoutMs)).toEqual([
    15_000, 15_000,
  ]);
});

test('concurrent calls with an expired token share one refresh', async () => {
  await Promise.all([getHome(), getHome(), getHome()]);
  expect(device.api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('the rotated refresh token is stored', async () => {
  await getHome();
  expect(device.tokens.refreshToken).toBe('refresh-2');
});

test.each([
  ['times out', throwTimeout],
  ['gets 503', buildErrorReply(503, 'service_unavailable')],
])('a refresh that %s keeps the session', async (_description, reply) => {
  device.api.setReply('POST /auth/refresh', reply);
  await expect(getHome()).rejects.toThrow();
  expect(device.tokens).toEqual(buildTokens());
});

test('a refused refresh ends the session', async () => {
  device.api.setReply('POST /auth/refresh', UNAUTHENTICATED);
  await expect(getHome()).rejects.toThrow();
  expect(device.tokens).toBeNull();
});

test('a call is retried only once', async () => {
  device.api.setReply('GET /home', UNAUTHENTICATED);
  await expect(getHome()).rejects.toThrow();
  expect(device.api.listRequests('GET /home')).toHaveLength(2);
});

test('a refresh that answers after sign-out does not restore the session', async () => {
  device.api.setReply('POST /auth/refresh', async () => {
    await session.endSession();
    return buildTokens({ accessToken: 'access-2' });
  });
  await expect(getHome()).rejects.toThrow();
  expect(device.tokens).toBeNull();
});

test('a call is not retried as another account that has signed in meanwhile', async () => {
  device.api.setReply('GET /home', async () => {
    await session.startSession(buildTokens({ staffId: 'head-1', accessToken: 'head-access' }));
    return UNAUTHENTICATED;
  });
  await expect(getHome()).rejects.toThrow();
  expect(device.api.listRequests('GET /home')).toHaveLength(1);
});
