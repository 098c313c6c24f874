import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { createHrAdmin, createStaff, createUninvitedStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();
let api;
let member;

beforeEach(async () => {
  api = await server.signIn(await createHrAdmin(server.database));
  member = await createUninvitedStaff(server.database);
});

async function sendInvitations(invitation = { scope: 'staff', staffId: member.id }) {
  const response = await api.post('/invitations', invitation);
  await server.runJobs();
  return response;
}

function acceptFirstInvitation() {
  const [, token] = server.sentMails[0].text.match(/token=(\S+)/);
  return server.anonymous.post('/auth/reset/confirm', { token, password: 'first password' });
}

const listRecipients = () => server.sentMails.map(({ to }) => to);
const getAccountStatus = async () => (await api.get(`/staff/${member.id}`)).body.accountStatus;

test('the mailed link sets a password six days later', async () => {
  await sendInvitations();
  server.setTime('2027-03-07 07:00');
  await acceptFirstInvitation();
  expect(await getAccountStatus()).toBe('password_set');
});

test.each([
  ['2027-03-08 06:59', 'invited'],
  ['2027-03-08 07:00', 'uninvited'],
])('at %s an unanswered invitation leaves the account %s', async (campusTime, expectedStatus) => {
  await sendInvitations();
  server.setTime(campusTime);
  expect(await getAccountStatus()).toBe(expectedStatus);
});

test('inviting a unit mails only its active members without a password', async () => {
  const { unitId } = member;
  await createStaff(server.database, { unitId });
  await createUninvitedStaff(server.database, { unitId, active: false });
  await createUninvitedStaff(server.database);
  await sendInvitations({ scope: 'unit', unitId });
  expect(listRecipients()).toEqual([member.email]);
});

test('inviting the university twice mails nobody twice', async () => {
  await sendInvitations({ scope: 'university' });
  await sendInvitations({ scope: 'university' });
  expect(listRecipients()).toEqual([member.email]);
});

test('one person can be invited again', async () => {
  await sendInvitations();
  await sendInvitations();
  expect(listRecipients()).toEqual([member.email, member.email]);
});

test.each([
  [true, ['yen@example.edu']],
  [undefined, []],
])(
  'creating a member with sendInvitation %s mails %j',
  async (sendInvitation, expectedRecipients) => {
    await api.post('/staff', {
      staffCode: 'GV001',
      fullName: 'Lê Yến',
      email: 'yen@example.edu',
      unitId: member.unitId,
      sendInvitation,
    });
    await server.runJobs();
    expect(listRecipients()).toEqual(expectedRecipients);
  },
);

test('a member who has a password is refused', async () => {
  const { id } = await createStaff(server.database);
  const { body } = await sendInvitations({ scope: 'staff', staffId: id });
  expect(body.code).toBe('staff_not_invitable');
});

test('an unknown unit gets 404', async () => {
  expect((await sendInvitations({ scope: 'unit', unitId: randomUUID() })).status).toBe(404);
});

test('correcting the e-mail invalidates the link that went to the wrong address', async () => {
  await sendInvitations();
  await api.patch(`/staff/${member.id}`, { email: 'corrected@example.edu' });
  expect((await acceptFirstInvitation()).body.code).toBe('password_token_invalid');
  expect(await getAccountStatus()).toBe('uninvited');
});

test('the account counts cover the active members of a unit', async () => {
  const { unitId } = member;
  await sendInvitations();
  await createStaff(server.database, { unitId });
  await createStaff(server.database, { unitId, active: false });
  await createUninvitedStaff(server.database, { unitId });
  const { body } = await api.get(`/staff/account-counts?unitId=${unitId}`);
  expect(body).toEqual({ activeCount: 3, passwordSetCount: 1, invitedCount: 1, uninvitedCount: 1 });
});
