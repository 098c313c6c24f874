import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildLeaveBody } from '../factories/request.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { buildRefusal, fetchItems, setUpUnit, submitRequest } from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);
const CARRY_OVER = { leaveType: 'annual', year: 2027, days: 2.5, reason: 'Carried over' };

function sendAdjustment(fields = {}, api = clients.hrAdmin, staffId = members.lecturer.id) {
  return api.post(`/staff/${staffId}/leave-adjustments`, { ...CARRY_OVER, ...fields });
}

function fetchStatement(api = clients.lecturer) {
  return api.get(`/staff/${members.lecturer.id}/leave-statement`);
}

test('adjustments add up in the balance, on Home and in the projection of a request', async () => {
  await sendAdjustment();
  await sendAdjustment({ days: -1 });
  expect(await fetchItems(clients.lecturer, '/leave-balances')).toMatchObject([
    { allowanceDays: 13.5, adjustmentDays: 1.5, remainingDays: 13.5 },
  ]);
  expect((await clients.lecturer.get('/home')).body.requests.remainingAnnualDays).toBe(13.5);
  expect((await submitRequest(clients.lecturer, buildLeaveBody())).balances).toMatchObject([
    { projectedDays: 12.5 },
  ]);
});

test('an adjustment applies to one person and one year', async () => {
  await sendAdjustment({ year: 2028 });
  await sendAdjustment({}, clients.hrAdmin, members.head.id);
  expect((await fetchStatement()).body).toMatchObject({
    balances: [{ allowanceDays: 12 }],
    adjustments: [],
  });
});

test('the person is notified, and sees the reason and the author', async () => {
  await sendAdjustment();
  expect(await fetchItems(clients.lecturer, '/notifications')).toMatchObject([
    { refType: 'leave_balance', body: 'Annual leave 2027 · +2.5 days · Carried over' },
  ]);
  expect((await fetchStatement()).body).toMatchObject({
    adjustments: [{ days: 2.5, reason: 'Carried over', author: { id: members.hrAdmin.id } }],
    allowedActions: [],
  });
});

test('the audit log has the days and the reason', async () => {
  await sendAdjustment();
  const [entry] = await fetchItems(clients.hrAdmin, '/audit-entries');
  expect(entry).toMatchObject({
    entityType: 'leave_balance',
    entityName: members.lecturer.fullName,
  });
  expect(entry.changes.map(({ newValue }) => newValue)).toEqual([
    'Annual leave',
    '2027',
    2.5,
    'Carried over',
  ]);
});

test('a repeated idempotencyKey adjusts once', async () => {
  await sendAdjustment({ idempotencyKey: 'key' });
  expect((await sendAdjustment({ idempotencyKey: 'key' })).body.adjustments).toHaveLength(1);
});

test.each([{ reason: ' ' }, { days: 0 }, { days: 0.3 }, { days: 367 }, { year: 10_000 }])(
  'an adjustment with %o is refused',
  async (fields) => {
    expect((await sendAdjustment(fields)).status).toBe(400);
  },
);

test.each(['unpaid', 'unknown'])('leaveType %s has no allowance to adjust', async (leaveType) => {
  expect(await sendAdjustment({ leaveType })).toMatchObject(
    buildRefusal('adjustment_requires_allowance', 'leaveType'),
  );
});

test('concurrent deductions cannot make the allowance negative', async () => {
  const responses = await Promise.all([sendAdjustment({ days: -7 }), sendAdjustment({ days: -7 })]);
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
});

test('an unknown staff id is not found', async () => {
  expect((await sendAdjustment({}, clients.hrAdmin, randomUUID())).status).toBe(404);
});

test.each(['lecturer', 'head'])('the %s cannot adjust a balance', async (role) => {
  expect((await sendAdjustment({}, clients[role])).status).toBe(403);
});

test('an HR administrator cannot adjust their own balance', async () => {
  const id = members.hrAdmin.id.toUpperCase();
  expect((await sendAdjustment({}, clients.hrAdmin, id)).status).toBe(403);
  expect((await clients.hrAdmin.get(`/staff/${id}/leave-statement`)).body.allowedActions).toEqual(
    [],
  );
});

test('the head can read a statement, and a colleague cannot', async () => {
  const colleague = await createStaff(server.database, { unitId: members.head.unitId });
  expect((await fetchStatement(clients.head)).status).toBe(200);
  expect((await fetchStatement(await server.signIn(colleague))).status).toBe(403);
});
