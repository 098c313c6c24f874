import { beforeEach, expect, test } from 'vitest';

import {
  CAMPUS,
  createHrAdmin,
  createStaff,
  createUnit,
  createUnitHead,
} from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const NEW_UNIT = { name: 'Khoa Điện', campusLat: CAMPUS.lat, campusLng: CAMPUS.lng };
const server = setUpTestServer();
let hrAdmin;
let api;

beforeEach(async () => {
  hrAdmin = await createHrAdmin(server.database);
  api = await server.signIn(hrAdmin);
});

const getRole = async ({ id }) => (await api.get(`/staff/${id}`)).body.role;

test('a new unit gets the default radius and times', async () => {
  expect(await api.post('/units', NEW_UNIT)).toMatchObject({
    status: 201,
    body: { radiusM: 200, lateThreshold: '07:30', workdayEndTime: null, headStaffId: null },
  });
});

test('a name that differs only in letter case is refused', async () => {
  await createUnit(server.database, { name: 'KHOA ĐIỆN' });
  expect((await api.post('/units', NEW_UNIT)).body.code).toBe('unit_name_duplicate');
});

test('the list shows the head and counts active staff', async () => {
  const head = await createUnitHead(server.database, { unitId: hrAdmin.unitId });
  await createStaff(server.database, { unitId: hrAdmin.unitId, active: false });
  const { body } = await api.get('/units');
  expect(body.items).toMatchObject([{ head: { fullName: head.fullName }, activeStaffCount: 2 }]);
});

test('appointing a lecturer makes them an approver, and the former head a lecturer', async () => {
  const formerHead = await createUnitHead(server.database);
  const lecturer = await createStaff(server.database);
  await api.patch(`/units/${formerHead.unitId}`, { headStaffId: lecturer.id });
  expect([await getRole(lecturer), await getRole(formerHead)]).toEqual(['approver', 'lecturer']);
});

test('a former head who heads another unit stays an approver', async () => {
  const head = await createUnitHead(server.database);
  await createUnit(server.database, { headStaffId: head.id });
  await api.patch(`/units/${head.unitId}`, { headStaffId: null });
  expect(await getRole(head)).toBe('approver');
});

test('an HR administrator who is appointed keeps the role', async () => {
  await api.post('/units', { ...NEW_UNIT, headStaffId: hrAdmin.id });
  expect(await getRole(hrAdmin)).toBe('hr_admin');
});

test('a deactivated member cannot be appointed', async () => {
  const { id } = await createStaff(server.database, { active: false });
  const { body } = await api.post('/units', { ...NEW_UNIT, headStaffId: id });
  expect(body.code).toBe('unit_head_unavailable');
});

test('times out of order are refused and not stored', async () => {
  const url = `/units/${hrAdmin.unitId}`;
  const { body } = await api.patch(url, { workdayEndTime: '05:00' });
  expect(body).toMatchObject({
    code: 'unit_times_out_of_order',
    details: { field: 'workdayEndTime' },
  });
  expect((await api.get(url)).body.workdayEndTime).toBeNull();
});

test('a latitude without a longitude is refused', async () => {
  const { id } = await createUnit(server.database, { campusLat: null, campusLng: null });
  const { body } = await api.patch(`/units/${id}`, { campusLat: CAMPUS.lat });
  expect(body.code).toBe('campus_point_incomplete');
});

test('a unit with active staff cannot be archived', async () => {
  const { body } = await api.patch(`/units/${hrAdmin.unitId}`, { archived: true });
  expect(body.code).toBe('unit_has_active_staff');
});

test('archiving removes the head', async () => {
  const { id } = await createUnit(server.database, { headStaffId: hrAdmin.id });
  const { body } = await api.patch(`/units/${id}`, { archived: true });
  expect(body).toMatchObject({ archived: true, headStaffId: null });
});

test.each([
  ['GET', '/units'],
  ['GET', '/units/:id'],
  ['POST', '/units', NEW_UNIT],
  ['PATCH', '/units/:id', NEW_UNIT],
])('%s %s by the unit head gets 403', async (method, route, payload = undefined) => {
  const head = await createUnitHead(server.database);
  const url = route.replace(':id', head.unitId);
  const headApi = await server.signIn(head);
  expect((await headApi.sendRequest({ method, url, payload })).status).toBe(403);
});
