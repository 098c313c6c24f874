import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { buildLeaveBody, buildOvertimeBody, createOvertime } from '../factories/request.ts';
import {
  createHrAdmin,
  createStaff,
  createUnitHead,
  updateStaffRow,
  updateUnitRow,
} from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import {
  buildRefusal,
  fetchIds,
  fetchItems,
  sendDecision,
  setUpUnit,
  submitAndApprove,
  submitRequest,
} from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

const LOCKED = { status: 409, body: { code: 'request_locked' } };
const createPendingRequest = (member = members.lecturer) => createOvertime(server.database, member);
const sendWithdrawal = (api, id) => api.post(`/requests/${id}/withdraw`);

test('an approval records who decided', async () => {
  const { id } = await createPendingRequest();
  expect((await sendDecision(clients.head, id)).body).toMatchObject({
    status: 'approved',
    approverId: members.head.id,
    allowedActions: [],
  });
});

test('a rejection needs a comment', async () => {
  const { id } = await createPendingRequest();
  expect(await sendDecision(clients.head, id, 'rejected', '  ')).toMatchObject(
    buildRefusal('comment_required', 'comment'),
  );
});

test('a decided request cannot be decided again', async () => {
  const { id } = await submitAndApprove(clients, buildOvertimeBody());
  expect(await sendDecision(clients.head, id, 'rejected')).toMatchObject(LOCKED);
});

test('a decided request cannot be withdrawn', async () => {
  const { id } = await submitAndApprove(clients, buildOvertimeBody());
  expect(await sendWithdrawal(clients.lecturer, id)).toMatchObject(LOCKED);
});

test('a withdrawn request leaves the queue', async () => {
  await sendWithdrawal(clients.lecturer, (await createPendingRequest()).id);
  expect((await clients.head.get('/approvals')).body).toMatchObject({ items: [], pendingCount: 0 });
});

test('only the requester can withdraw', async () => {
  expect((await sendWithdrawal(clients.head, (await createPendingRequest()).id)).status).toBe(403);
});

test('of two approvals and a withdrawal at once, one succeeds', async () => {
  const { id } = await submitRequest(clients.lecturer, buildLeaveBody());
  const responses = await Promise.all([
    sendDecision(clients.head, id),
    sendDecision(clients.head, id),
    sendWithdrawal(clients.lecturer, id),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect((await fetchItems(clients.lecturer, '/notifications')).length).toBeLessThanOrEqual(1);
});

test.each([
  ['the requester', () => members.lecturer],
  ['a colleague', () => createStaff(server.database, { unitId: members.head.unitId })],
  ['the head of another unit', () => createUnitHead(server.database)],
  ['HR', () => members.hrAdmin],
])("%s cannot decide a lecturer's request", async (_description, getMember) => {
  const { id } = await createPendingRequest();
  expect((await sendDecision(await server.signIn(await getMember()), id)).status).toBe(403);
});

test.each(['head', 'hrAdmin'])('the %s cannot decide their own request', async (role) => {
  const { id } = await createPendingRequest(members[role]);
  expect((await sendDecision(clients[role], id)).status).toBe(403);
});

test('a decision on an unknown request gets 404', async () => {
  expect((await sendDecision(clients.head, randomUUID())).status).toBe(404);
});

test("a head's request goes to HR", async () => {
  const { id } = await createPendingRequest(members.head);
  expect(await fetchIds(clients.hrAdmin, '/approvals')).toEqual([id]);
});

test('a request from a unit with no head goes to HR', async () => {
  const { id } = await createPendingRequest(await createStaff(server.database));
  expect((await sendDecision(clients.hrAdmin, id)).status).toBe(200);
});

test("an HR administrator's request goes to the other one", async () => {
  const { id } = await createPendingRequest(members.hrAdmin);
  const api = await server.signIn(await createHrAdmin(server.database));
  expect(await fetchIds(api, '/approvals')).toEqual([id]);
});

test('the request of the only HR administrator says that nobody can decide it', async () => {
  expect(await submitRequest(clients.hrAdmin, buildOvertimeBody())).toMatchObject({
    status: 'pending',
    waitingFor: 'nobody',
  });
});

test('the queue follows a change of head', async () => {
  const { id } = await createPendingRequest();
  const newHead = await createUnitHead(server.database, { unitId: members.head.unitId });
  expect(await fetchIds(await server.signIn(newHead), '/approvals')).toEqual([id]);
  expect(await fetchIds(clients.head, '/approvals')).toEqual([]);
});

test('a former head can read the request that they decided', async () => {
  const { id } = await submitAndApprove(clients, buildOvertimeBody());
  await updateUnitRow(server.database, members.head.unitId, { headStaffId: null });
  expect((await clients.head.get(`/requests/${id}`)).status).toBe(200);
});

test("a deactivated person's request leaves the queue", async () => {
  await createPendingRequest();
  await updateStaffRow(server.database, members.lecturer.id, { active: false });
  expect((await clients.head.get('/approvals')).body).toMatchObject({ items: [], pendingCount: 0 });
});

test('a submission notifies the approver', async () => {
  const { id } = await submitRequest(clients.lecturer, buildLeaveBody({ to: '2027-03-09' }));
  expect(await fetchItems(clients.head, '/notifications')).toMatchObject([
    {
      refId: id,
      title: `Leave request from ${members.lecturer.fullName}`,
      body: 'Annual leave · 8 Mar – 9 Mar · Needs your decision',
    },
  ]);
});

test('a rejection notifies the requester with the comment', async () => {
  await sendDecision(clients.head, (await createPendingRequest()).id, 'rejected', 'No budget');
  expect(await fetchItems(clients.lecturer, '/notifications')).toMatchObject([
    { title: 'Overtime request rejected', body: `1 Mar · ${members.head.fullName}: No budget` },
  ]);
});

test('an approval returns and reaches the feed while mail and push hang', async () => {
  const { mailer, pushSender } = server.context;
  vi.spyOn(mailer, 'sendMail').mockReturnValue(new Promise(() => {}));
  vi.spyOn(pushSender, 'sendPushes').mockReturnValue(new Promise(() => {}));
  await submitAndApprove(clients, buildOvertimeBody());
  expect(await fetchItems(clients.lecturer, '/notifications')).toMatchObject([
    { title: 'Overtime request approved' },
  ]);
});

test('a decision is mailed to a requester with no connected device', async () => {
  await sendDecision(clients.head, (await createPendingRequest()).id);
  await server.runDelayedJobs();
  expect(server.sentMails).toMatchObject([{ to: members.lecturer.email }]);
});
