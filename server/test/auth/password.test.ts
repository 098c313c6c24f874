import { beforeEach, describe, expect, test } from 'vitest';

import { createStaff, PASSWORD, updateStaffRow } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const NEW_PASSWORD = 'mật khẩu mới';
const server = setUpTestServer();
let lecturer;

beforeEach(async () => {
  lecturer = await createStaff(server.database);
});

const sendLogin = (password) =>
  server.anonymous.post('/auth/login', { email: lecturer.email, password });
const confirmReset = (token) =>
  server.anonymous.post('/auth/reset/confirm', { token, password: NEW_PASSWORD });

async function requestResetToken() {
  await server.anonymous.post('/auth/reset', { email: lecturer.email });
  await server.runJobs();
  return server.sentMails.at(-1)?.text.match(/\?token=(\S+)/)[1];
}

describe('reset', () => {
  test('the mailed token sets a new password', async () => {
    await confirmReset(await requestResetToken());
    expect((await sendLogin(NEW_PASSWORD)).status).toBe(200);
  });

  test('a password matches with decomposed accents', async () => {
    await confirmReset(await requestResetToken());
    expect((await sendLogin(NEW_PASSWORD.normalize('NFD'))).status).toBe(200);
  });

  test('known and unknown addresses get the same response', async () => {
    const responses = await Promise.all(
      [lecturer.email, 'guest@example.edu'].map((email) =>
        server.anonymous.post('/auth/reset', { email }),
      ),
    );
    expect(responses).toMatchObject(Array(2).fill({ status: 204, body: '' }));
  });

  test('a deactivated account gets no mail', async () => {
    await updateStaffRow(server.database, lecturer.id, { active: false });
    await requestResetToken();
    expect(server.sentMails).toEqual([]);
  });

  test('an account gets at most 3 mails in 15 minutes', async () => {
    for (let index = 0; index < 5; index += 1) await requestResetToken();
    expect(server.sentMails).toHaveLength(3);
  });

  test('the mail follows Accept-Language', async () => {
    await server.anonymous.sendRequest({
      method: 'POST',
      url: '/auth/reset',
      payload: { email: lecturer.email },
      headers: { 'accept-language': 'vi-VN' },
    });
    await server.runJobs();
    expect(server.sentMails).toMatchObject([{ subject: 'Đặt lại mật khẩu Rostra' }]);
  });

  test('of two concurrent uses of a token one succeeds', async () => {
    const token = await requestResetToken();
    const responses = await Promise.all([confirmReset(token), confirmReset(token)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 422]);
  });

  test('a token expires after 1 hour', async () => {
    const token = await requestResetToken();
    server.setTime('2027-03-01 08:00');
    expect((await confirmReset(token)).body.code).toBe('password_token_invalid');
  });

  test('setting the password signs every device out', async () => {
    const api = await server.signIn(lecturer);
    await confirmReset(await requestResetToken());
    expect((await api.get('/me')).status).toBe(401);
  });
});

describe('the set-password page', () => {
  const submitForm = (fields) =>
    server.anonymous.sendRequest({
      method: 'POST',
      url: '/auth/set-password',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams(fields).toString(),
    });

  test('opening the link, as a mail scanner does, leaves the token usable', async () => {
    const token = await requestResetToken();
    await server.anonymous.get(`/auth/set-password?token=${token}`);
    await submitForm({ token, password: NEW_PASSWORD, confirmation: NEW_PASSWORD });
    expect((await sendLogin(NEW_PASSWORD)).status).toBe(200);
  });

  test('an unknown token shows how to get a new link', async () => {
    const { body } = await server.anonymous.get('/auth/set-password?token=unknown');
    expect(body).toContain('This link has expired');
  });

  test.each([
    ['short', 'short', 'Use 8 to 128 characters.'],
    [NEW_PASSWORD, 'another password', 'The two passwords are different.'],
  ])('"%s" with confirmation "%s" shows "%s"', async (password, confirmation, expectedText) => {
    const { body } = await submitForm({ token: await requestResetToken(), password, confirmation });
    expect(body).toContain(expectedText);
  });
});

describe('change', () => {
  const changePassword = (api, currentPassword = PASSWORD) =>
    api.post('/auth/change-password', { currentPassword, newPassword: NEW_PASSWORD });

  test('the old password stops working', async () => {
    await changePassword(await server.signIn(lecturer));
    expect((await sendLogin(PASSWORD)).status).toBe(401);
  });

  test('only the device that changed the password stays signed in', async () => {
    const clients = [await server.signIn(lecturer), await server.signIn(lecturer)];
    await changePassword(clients[0]);
    const responses = await Promise.all(clients.map((api) => api.get('/me')));
    expect(responses.map(({ status }) => status)).toEqual([200, 401]);
  });

  test('an incorrect currentPassword is refused on its field', async () => {
    const response = await changePassword(await server.signIn(lecturer), 'incorrect');
    expect(response).toMatchObject({
      status: 422,
      body: { details: { field: 'currentPassword' } },
    });
  });
});
