import { beforeEach, expect, test } from 'vitest';

import { createHoliday } from '../factories/calendar.ts';
import { createHrAdmin, createStaff, createUnit, createUnitHead } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { DEFAULT_CAMPUS_TIME, getIsoInstant } from '../support/time.ts';

const server = setUpTestServer();
let hrAdmin;
let api;

beforeEach(async () => {
  hrAdmin = await createHrAdmin(server.database);
  api = await server.signIn(hrAdmin);
});

const listEntries = async (query = '') => (await api.get(`/audit-entries?${query}`)).body.items;

test('a move records who, when, and the old and new unit names', async () => {
  const oldUnit = await createUnit(server.database);
  const newUnit = await createUnit(server.database);
  const member = await createStaff(server.database, { unitId: oldUnit.id });
  await api.patch(`/staff/${member.id}`, { unitId: newUnit.id, fullName: member.fullName });
  expect(await listEntries()).toMatchObject([
    {
      actor: { id: hrAdmin.id },
      createdAt: getIsoInstant(DEFAULT_CAMPUS_TIME),
      entityName: member.fullName,
      action: 'updated',
      changes: [{ field: 'unit', oldValue: oldUnit.name, newValue: newUnit.name }],
    },
  ]);
});

test('a deleted holiday keeps its values in the log', async () => {
  const { id } = await createHoliday(server.database, { date: '2027-04-30' });
  await api.delete(`/holidays/${id}`);
  const [{ action, changes }] = await listEntries();
  expect(action).toBe('deleted');
  expect(changes).toContainEqual({ field: 'date', oldValue: '2027-04-30', newValue: null });
});

test.each([
  ['alters nothing', { role: 'hr_admin' }],
  ['is refused', { role: 'lecturer' }],
])('a write that %s is not recorded', async (_description, patch) => {
  await api.patch(`/staff/${hrAdmin.id}`, patch);
  expect(await listEntries()).toEqual([]);
});

test('pages run from the newest entry', async () => {
  for (const name of ['First', 'Second', 'Third']) await api.patch('/university', { name });
  const { body } = await api.get('/audit-entries?limit=2');
  expect(await listEntries(`cursor=${body.nextCursor}`)).toMatchObject([{ entityName: 'First' }]);
});

test.each(['search=khoa+dien', 'entityType=unit', 'entityId=:id'])(
  '%s filters the log',
  async (query) => {
    await api.patch('/university', { name: 'Hồng Hà' });
    await api.patch(`/units/${hrAdmin.unitId}`, { name: 'Khoa Điện' });
    expect(await listEntries(query.replace(':id', hrAdmin.unitId))).toMatchObject([
      { entityName: 'Khoa Điện' },
    ]);
  },
);

test('a unit head gets 403', async () => {
  const headApi = await server.signIn(await createUnitHead(server.database));
  expect((await headApi.get('/audit-entries')).status).toBe(403);
});
