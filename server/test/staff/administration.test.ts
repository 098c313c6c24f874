import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { finalizeAttendanceDays } from '../../src/domains/attendance/recompute-service.ts';
import { createHrAdmin, createStaff, createUnit, createUnitHead } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();
let hrAdmin;
let api;

beforeEach(async () => {
  hrAdmin = await createHrAdmin(server.database, { fullName: 'Vũ Huy' });
  api = await server.signIn(hrAdmin);
});

function postStaff(fields = {}, client = api) {
  return client.post('/staff', {
    staffCode: 'GV001',
    fullName: 'Lê Yến',
    email: 'yen@example.edu',
    unitId: hrAdmin.unitId,
    ...fields,
  });
}

async function listNames(query) {
  const { body } = await api.get(`/staff?${new URLSearchParams(query)}`);
  return body.items.map(({ fullName }) => fullName);
}

describe('creating', () => {
  test('a new member is an uninvited lecturer who starts today', async () => {
    expect(await postStaff({ email: ' Yen@Example.edu ' })).toMatchObject({
      status: 201,
      body: {
        email: 'yen@example.edu',
        role: 'lecturer',
        startDate: '2027-03-01',
        accountStatus: 'uninvited',
      },
    });
  });

  test.each([
    ['email', 'YEN@example.edu', 'staff_email_duplicate'],
    ['staffCode', 'GV001', 'staff_code_duplicate'],
  ])(
    'a duplicate %s is refused in any letter case, naming its holder',
    async (field, value, code) => {
      const holder = await createStaff(server.database, { [field]: value.toLowerCase() });
      expect(await postStaff({ [field]: value })).toMatchObject({
        status: 422,
        body: { code, details: { field, holderName: holder.fullName } },
      });
    },
  );

  test('of two concurrent creations with one e-mail, one is refused', async () => {
    const responses = await Promise.all([postStaff(), postStaff({ staffCode: 'GV002' })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test('a repeated idempotencyKey returns the first member', async () => {
    const { body } = await postStaff({ idempotencyKey: 'key' });
    expect(await postStaff({ idempotencyKey: 'key' })).toMatchObject({ status: 201, body });
  });

  test('an unknown unit is refused', async () => {
    const { body } = await postStaff({ unitId: randomUUID() });
    expect(body.code).toBe('staff_unit_unavailable');
  });
});

describe('listing', () => {
  test.each(['nguyen duc', 'ĐỨC', 'gv77', 'duc@'])(
    'the search "%s" finds the member',
    async (search) => {
      await createStaff(server.database, {
        fullName: 'Nguyễn Văn Đức',
        staffCode: 'GV771',
        email: 'duc@example.edu',
      });
      expect(await listNames({ search })).toEqual(['Nguyễn Văn Đức']);
    },
  );

  test('the next page continues in Vietnamese order', async () => {
    for (const fullName of ['Đỗ Châu', 'Dương Linh'])
      await createStaff(server.database, { fullName });
    const { body } = await api.get('/staff?limit=1');
    expect(await listNames({ cursor: body.nextCursor })).toEqual(['Đỗ Châu', 'Vũ Huy']);
  });

  test('the unit, role and account filters combine', async () => {
    const { unitId, fullName } = await createStaff(server.database, { active: false });
    await createStaff(server.database, { unitId });
    await createStaff(server.database, { active: false });
    await createStaff(server.database, { unitId, role: 'approver', active: false });
    expect(await listNames({ unitId, role: 'lecturer', accountStatus: 'deactivated' })).toEqual([
      fullName,
    ]);
  });
});

describe('editing', () => {
  test('a new role and unit apply to the next call', async () => {
    const member = await createStaff(server.database);
    const memberApi = await server.signIn(member);
    const patch = { role: 'hr_admin', unitId: hrAdmin.unitId };
    await api.patch(`/staff/${member.id}`, patch);
    expect((await memberApi.get('/me')).body).toMatchObject(patch);
  });

  test('an empty patch changes nothing', async () => {
    const { body } = await api.get(`/staff/${hrAdmin.id}`);
    expect(await api.patch(`/staff/${hrAdmin.id}`, {})).toMatchObject({ status: 200, body });
  });

  test('a move to an archived unit is refused', async () => {
    const unit = await createUnit(server.database, { archived: true });
    const { body } = await api.patch(`/staff/${hrAdmin.id}`, { unitId: unit.id });
    expect(body.code).toBe('staff_unit_unavailable');
  });

  test('a head cannot be made a lecturer', async () => {
    const head = await createUnitHead(server.database);
    const { body } = await api.patch(`/staff/${head.id}`, { role: 'lecturer' });
    expect(body.code).toBe('staff_heads_unit');
  });

  test('a later startDate removes the missing days before it', async () => {
    server.setTime('2027-03-04 09:00');
    await finalizeAttendanceDays(server.context);
    await api.patch(`/staff/${hrAdmin.id}`, { startDate: '2027-03-03' });
    await server.runJobs();
    const { body } = await api.get('/attendance?month=2027-03');
    expect(body.items).toMatchObject([{ date: '2027-03-03', status: 'missing' }]);
  });

  test('an unknown id gets 404', async () => {
    expect((await api.patch(`/staff/${randomUUID()}`, {})).status).toBe(404);
  });
});

describe('the last active HR administrator', () => {
  test.each([{ role: 'lecturer' }, { active: false }])('refuses %j', async (patch) => {
    await createHrAdmin(server.database, { active: false });
    expect(await api.patch(`/staff/${hrAdmin.id}`, patch)).toMatchObject({
      status: 422,
      body: { code: 'last_hr_admin' },
    });
  });

  test('remains when five demote themselves concurrently', async () => {
    const clients = new Map([[hrAdmin.id, api]]);
    while (clients.size < 5) {
      const member = await createHrAdmin(server.database);
      clients.set(member.id, await server.signIn(member));
    }
    const responses = await Promise.all(
      [...clients].map(([id, client]) => client.patch(`/staff/${id}`, { role: 'lecturer' })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 422]);
  });
});

describe('a unit head gets 403 from', () => {
  test.each([
    ['GET', '/staff'],
    ['GET', '/staff/account-counts'],
    ['GET', '/staff/:id'],
    ['GET', '/staff/:id/handover'],
    ['PATCH', '/staff/:id', { role: 'hr_admin' }],
    ['POST', '/invitations', { scope: 'university' }],
  ])('%s %s', async (method, route, payload = undefined) => {
    const head = await createUnitHead(server.database);
    const headApi = await server.signIn(head);
    const response = await headApi.sendRequest({
      method,
      url: route.replace(':id', head.id),
      payload,
    });
    expect(response.status).toBe(403);
  });

  test('POST /staff', async () => {
    const headApi = await server.signIn(await createUnitHead(server.database));
    expect((await postStaff({}, headApi)).status).toBe(403);
  });
});
