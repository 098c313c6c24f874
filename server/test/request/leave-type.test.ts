import { expect, test } from 'vitest';

import { auditEntries } from '../../src/database/schema/audit.ts';
import { createLeave } from '../factories/request.ts';
import { setUpTestServer } from '../support/server.ts';
import { buildRefusal, sendDecision, setUpUnit } from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

const WEDDING_TYPE = { code: 'wedding', name: 'Wedding', annualAllowanceDays: 3 };

async function fetchLeaveType(code: string, language = 'en') {
  const { body } = await clients.lecturer.sendRequest({
    url: '/leave-types',
    headers: { 'accept-language': language },
  });
  return body.items.find((leaveType) => leaveType.code === code);
}

async function sendPatch(code: string, patch: object, api = clients.hrAdmin) {
  return api.patch(`/leave-types/${(await fetchLeaveType(code)).id}`, patch);
}

test("a preset is named in the reader's language", async () => {
  expect(await fetchLeaveType('annual', 'vi')).toMatchObject({
    name: 'Phép năm',
    annualAllowanceDays: 12,
  });
});

test('saving a preset with its name unchanged keeps the translation', async () => {
  await sendPatch('annual', { name: 'Annual leave', annualAllowanceDays: 14 });
  expect(await fetchLeaveType('annual', 'vi')).toMatchObject({
    name: 'Phép năm',
    annualAllowanceDays: 14,
  });
});

test('a renamed preset has that name in every language', async () => {
  await sendPatch('annual', { name: 'Vacation' });
  expect((await fetchLeaveType('annual', 'vi')).name).toBe('Vacation');
});

test('HR adds a type', async () => {
  await clients.hrAdmin.post('/leave-types', WEDDING_TYPE);
  expect(await fetchLeaveType('wedding')).toMatchObject({ ...WEDDING_TYPE, category: 'leave' });
});

test('a duplicate code is refused', async () => {
  expect(await clients.hrAdmin.post('/leave-types', { code: 'sick', name: 'Ill' })).toMatchObject(
    buildRefusal('leave_type_code_duplicate', 'code'),
  );
});

test('a permission cannot have an allowance', async () => {
  expect(await sendPatch('arrive_late', { annualAllowanceDays: 3 })).toMatchObject(
    buildRefusal('leave_type_allowance_not_allowed', 'annualAllowanceDays'),
  );
});

test('a pending request can be approved after its type is archived', async () => {
  const { id } = await createLeave(server.database, members.lecturer);
  await sendPatch('annual', { archived: true });
  expect((await sendDecision(clients.head, id)).body.status).toBe('approved');
});

test('a change is audited with its old and new values', async () => {
  await sendPatch('annual', { annualAllowanceDays: 14 });
  expect(await server.database.select().from(auditEntries)).toMatchObject([
    {
      entityName: 'Annual leave',
      changes: [{ field: 'annualAllowanceDays', oldValue: 12, newValue: 14 }],
    },
  ]);
});

test('a head cannot add a type', async () => {
  expect((await clients.head.post('/leave-types', WEDDING_TYPE)).status).toBe(403);
});

test('a head cannot change a type', async () => {
  expect((await sendPatch('annual', { archived: true }, clients.head)).status).toBe(403);
});
