import { beforeEach, describe, expect, test } from 'vitest';

import { createStaff, PASSWORD, updateStaffRow } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();
let lecturer;

beforeEach(async () => {
  lecturer = await createStaff(server.database, { email: 'anh@example.edu' });
});

const sendLogin = (fields = {}) =>
  server.anonymous.post('/auth/login', { email: lecturer.email, password: PASSWORD, ...fields });
const sendRefresh = ({ refreshToken }) => server.anonymous.post('/auth/refresh', { refreshToken });
const fetchAccount = ({ accessToken }) =>
  server.anonymous.sendRequest({ url: '/me', headers: { authorization: `Bearer ${accessToken}` } });
const sendFailedLogins = (count) =>
  Promise.all(Array.from({ length: count }, () => sendLogin({ password: 'incorrect' })));

describe('login', () => {
  test("the access token's subject is Staff.authUid", async () => {
    const { body } = await sendLogin();
    expect(server.app.jwt.decode(body.accessToken).sub).toBe(lecturer.authUid);
  });

  test('the e-mail matches in any case and with surrounding spaces', async () => {
    expect((await sendLogin({ email: ' Anh@Example.EDU ' })).body.staffId).toBe(lecturer.id);
  });

  test('an unknown e-mail gets 403', async () => {
    expect(await sendLogin({ email: 'guest@example.edu' })).toMatchObject({
      status: 403,
      body: { code: 'account_not_linked', message: 'Account not linked to a staff record' },
    });
  });

  test('an incorrect password gets 401', async () => {
    expect(await sendLogin({ password: 'incorrect' })).toMatchObject({
      status: 401,
      body: { code: 'invalid_credentials' },
    });
  });

  test('a deactivated account gets 403', async () => {
    await updateStaffRow(server.database, lecturer.id, { active: false });
    expect(await sendLogin()).toMatchObject({ status: 403, body: { code: 'account_deactivated' } });
  });
});

describe('throttling', () => {
  test('10 failures block the correct password', async () => {
    await sendFailedLogins(10);
    expect(await sendLogin()).toMatchObject({ status: 429, body: { code: 'too_many_attempts' } });
  });

  test('the block ends after 15 minutes', async () => {
    await sendFailedLogins(12);
    server.setTime('2027-03-01 07:15');
    expect((await sendLogin()).status).toBe(200);
  });

  test('a blocked account does not block a colleague at the same IP address', async () => {
    const colleague = await createStaff(server.database);
    await sendFailedLogins(12);
    expect((await sendLogin({ email: colleague.email })).status).toBe(200);
  });
});

describe('a session', () => {
  let tokens;

  beforeEach(async () => {
    tokens = (await sendLogin()).body;
  });

  test('the access token expires after 15 minutes', async () => {
    server.setTime('2027-03-01 07:15');
    expect(await fetchAccount(tokens)).toMatchObject({
      status: 401,
      body: { code: 'unauthenticated' },
    });
  });

  test('a refresh returns a working access token', async () => {
    server.setTime('2027-03-20 07:00');
    const { body } = await sendRefresh(tokens);
    expect((await fetchAccount(body)).body.email).toBe('anh@example.edu');
  });

  test('retrying a refresh returns the refresh token of the lost response', async () => {
    const lostResponse = await sendRefresh(tokens);
    expect(await sendRefresh(tokens)).toMatchObject({
      status: 200,
      body: { refreshToken: lostResponse.body.refreshToken },
    });
  });

  test('a refresh token stops working once its successor is used', async () => {
    await sendRefresh((await sendRefresh(tokens)).body);
    expect((await sendRefresh(tokens)).status).toBe(401);
  });

  test('a refresh token expires after 90 idle days', async () => {
    server.setTime('2027-05-30 07:00');
    expect((await sendRefresh(tokens)).status).toBe(401);
  });

  test.each([fetchAccount, sendRefresh])('after logout, $name gets 401', async (sendCall) => {
    await server.anonymous.post('/auth/logout', { refreshToken: tokens.refreshToken });
    expect((await sendCall(tokens)).status).toBe(401);
  });

  test.each([fetchAccount, sendRefresh])('after deactivation, $name gets 401', async (sendCall) => {
    await updateStaffRow(server.database, lecturer.id, { active: false });
    expect((await sendCall(tokens)).status).toBe(401);
  });

  test('a role change applies to the next call', async () => {
    await updateStaffRow(server.database, lecturer.id, { role: 'hr_admin' });
    expect((await fetchAccount(tokens)).body.role).toBe('hr_admin');
  });

  test('an access token with another signature gets 401', async () => {
    const accessToken = server.app.jwt.sign(server.app.jwt.decode(tokens.accessToken), {
      key: 'another-secret',
    });
    expect((await fetchAccount({ accessToken })).status).toBe(401);
  });
});
