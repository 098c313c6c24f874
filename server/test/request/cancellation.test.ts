import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { fetchRecords } from '../attendance/calls.ts';
import { buildLeaveBody } from '../factories/request.ts';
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
const { clients } = setUpUnit(server);
const NOT_CANCELLABLE = { status: 409, body: { code: 'leave_not_cancellable' } };
let leave;

// Monday to Friday.
beforeEach(async () => {
  leave = await submitAndApprove(clients, buildLeaveBody({ from: '2027-03-08', to: '2027-03-12' }));
});

function buildCancellationBody(fields = {}) {
  return { kind: 'leave_cancellation', payload: { leaveRequestId: leave.id, ...fields } };
}

const sendCancellation = (fields = {}) =>
  clients.lecturer.post('/requests', buildCancellationBody(fields));
const cancelLeave = (fields = {}) => submitAndApprove(clients, buildCancellationBody(fields));
const fetchLeave = async (api = clients.lecturer) => (await api.get(`/requests/${leave.id}`)).body;
const fetchUsedDays = async () =>
  (await fetchItems(clients.lecturer, '/leave-balances'))[0].usedDays;

test('a cancellation goes to the approver and changes nothing while pending', async () => {
  const { body } = await sendCancellation({ from: '2027-03-10' });
  expect(body).toMatchObject({
    payload: { from: '2027-03-10', to: '2027-03-12' },
    leaveTypeName: 'Annual leave',
    workingDayCount: 3,
  });
  expect(await fetchIds(clients.head, '/approvals')).toEqual([body.id]);
  expect(await fetchUsedDays()).toBe(5);
});

test('a whole cancellation restores the balance and the attendance days', async () => {
  await cancelLeave();
  expect(await fetchUsedDays()).toBe(0);
  expect(await fetchRecords(clients.lecturer)).toEqual([]);
});

test('a cancellation from a date keeps the earlier days', async () => {
  await cancelLeave({ from: '2027-03-10' });
  expect(await fetchUsedDays()).toBe(2);
  expect(await fetchRecords(clients.lecturer)).toMatchObject([
    { date: '2027-03-08', status: 'leave' },
    { date: '2027-03-09', status: 'leave' },
  ]);
});

test('a cancellation frees exactly its own dates', async () => {
  await cancelLeave({ from: '2027-03-10' });
  const sendLeave = (from: string) => clients.lecturer.post('/requests', buildLeaveBody({ from }));
  expect((await sendLeave('2027-03-10')).status).toBe(201);
  expect((await sendLeave('2027-03-09')).body.code).toBe('leave_overlap');
});

test('a cancelled past day without a check-in becomes missing', async () => {
  server.setTime('2027-03-13 08:00');
  await cancelLeave({ from: '2027-03-12' });
  expect((await fetchRecords(clients.lecturer)).at(-1)).toMatchObject({
    date: '2027-03-12',
    status: 'missing',
  });
});

test('a cancelled half day restores half a day', async () => {
  leave = await submitAndApprove(
    clients,
    buildLeaveBody({ from: '2027-03-15', halfDay: true, halfDayPeriod: 'afternoon' }),
  );
  expect(await cancelLeave()).toMatchObject({ workingDayCount: 0.5 });
  expect(await fetchUsedDays()).toBe(5);
});

test('the original stays approved and locked, and names its cancellation', async () => {
  const { id } = await cancelLeave();
  expect(await fetchLeave()).toMatchObject({
    status: 'approved',
    payload: leave.payload,
    allowedActions: [],
    cancellations: [{ requestId: id, status: 'approved' }],
  });
  expect((await clients.lecturer.post(`/requests/${leave.id}/withdraw`)).status).toBe(409);
});

test('a second cancellation covers only the remaining days', async () => {
  await cancelLeave({ from: '2027-03-11' });
  expect((await cancelLeave()).payload).toMatchObject({ from: '2027-03-08', to: '2027-03-10' });
  expect(await sendCancellation()).toMatchObject(NOT_CANCELLABLE);
});

test('a rejected cancellation leaves the leave in force and cancellable', async () => {
  await sendDecision(clients.head, (await sendCancellation()).body.id, 'rejected', 'Covered');
  expect(await fetchUsedDays()).toBe(5);
  expect(await fetchLeave()).toMatchObject({ allowedActions: ['cancel'], cancellations: [] });
});

test('of two concurrent cancellations one is refused', async () => {
  const responses = await Promise.all([
    sendCancellation(),
    sendCancellation({ from: '2027-03-10' }),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test.each(['2027-03-07', '2027-03-13'])('from %s is outside the leave', async (from) => {
  expect(await sendCancellation({ from })).toMatchObject(
    buildRefusal('cancellation_date_invalid', 'payload.from'),
  );
});

test('pending leave cannot be cancelled', async () => {
  leave = await submitRequest(clients.lecturer, buildLeaveBody({ from: '2027-03-15' }));
  expect(await sendCancellation()).toMatchObject(NOT_CANCELLABLE);
});

test('an unknown leaveRequestId is not found', async () => {
  expect((await sendCancellation({ leaveRequestId: randomUUID() })).status).toBe(404);
});

test.each(['head', 'hrAdmin'])("the %s cannot cancel a lecturer's leave", async (role) => {
  expect((await fetchLeave(clients[role])).allowedActions).toEqual([]);
  expect((await clients[role].post('/requests', buildCancellationBody())).status).toBe(403);
});
