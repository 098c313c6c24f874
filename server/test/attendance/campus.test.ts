import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { getPositionAtDistance } from '../factories/staff.ts';
import { buildRefusal, fetchItems, setUpUnit } from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';
import { fetchRecord, sendCheckIn, sendCheckOut } from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

const NORTH_POSITION = getPositionAtDistance(5000);
const NORTH_CAMPUS = { name: 'North campus', ...NORTH_POSITION, radiusM: 300 };

const allowCampuses = (campusIds) =>
  clients.hrAdmin.patch(`/units/${members.lecturer.unitId}`, { campusIds });

async function createAllowedCampus(fields = {}) {
  const { body } = await clients.hrAdmin.post('/campuses', { ...NORTH_CAMPUS, ...fields });
  await allowCampuses([body.id]);
  return body;
}

describe('check-in', () => {
  test.each([
    [5100, 'North campus'],
    [50, null],
  ])('%i m north of the unit records the campus %s', async (distanceM, campusName) => {
    await createAllowedCampus();
    expect(
      (await sendCheckIn(clients.lecturer, getPositionAtDistance(distanceM))).body,
    ).toMatchObject({ status: 'present', campusName });
  });

  test('a campus that the unit may not use is refused', async () => {
    await clients.hrAdmin.post('/campuses', NORTH_CAMPUS);
    expect((await sendCheckIn(clients.lecturer, NORTH_POSITION)).body.code).toBe('outside_campus');
  });

  test('a refusal measures the nearest allowed campus', async () => {
    await createAllowedCampus();
    const { body } = await sendCheckIn(clients.lecturer, getPositionAtDistance(4000));
    expect(body.details).toEqual({ distanceM: 1000, radiusM: 300 });
  });

  test('a nearer, smaller campus does not refuse a position inside another', async () => {
    await createAllowedCampus({ ...getPositionAtDistance(250), radiusM: 20 });
    expect((await sendCheckIn(clients.lecturer, getPositionAtDistance(190))).status).toBe(201);
  });

  test('a check-out at another allowed campus is not flagged', async () => {
    await createAllowedCampus();
    await sendCheckIn(clients.lecturer);
    server.setTime('2027-03-01 17:00');
    expect((await sendCheckOut(clients.lecturer, NORTH_POSITION)).body.flags).toEqual([]);
  });

  test('a record keeps the name of a deleted campus', async () => {
    const { id } = await createAllowedCampus();
    await sendCheckIn(clients.lecturer, NORTH_POSITION);
    expect((await clients.hrAdmin.delete(`/campuses/${id}`)).status).toBe(204);
    expect((await fetchRecord(clients.lecturer, '2027-03-01')).campusName).toBe('North campus');
  });
});

describe('administration', () => {
  test('the list names the units that may use a campus', async () => {
    await createAllowedCampus();
    expect(await fetchItems(clients.hrAdmin, '/campuses')).toMatchObject([
      { ...NORTH_CAMPUS, units: [{ id: members.lecturer.unitId }] },
    ]);
  });

  test('each change is in the audit log', async () => {
    const { id } = await createAllowedCampus();
    await clients.hrAdmin.patch(`/campuses/${id}`, { radiusM: 500 });
    expect(await fetchItems(clients.hrAdmin, '/audit-entries')).toMatchObject([
      { entityType: 'campus', changes: [{ field: 'radiusM', oldValue: 300, newValue: 500 }] },
      { entityType: 'unit', changes: [{ field: 'campuses', newValue: ['North campus'] }] },
      { entityType: 'campus', action: 'created' },
    ]);
  });

  test('a name in use is refused, ignoring case', async () => {
    await createAllowedCampus();
    expect(
      await clients.hrAdmin.post('/campuses', { ...NORTH_CAMPUS, name: 'NORTH campus' }),
    ).toMatchObject(buildRefusal('campus_name_duplicate', 'name'));
  });

  test('an unknown campus id is refused', async () => {
    expect(await allowCampuses([randomUUID()])).toMatchObject(
      buildRefusal('campus_unavailable', 'campusIds'),
    );
  });

  test('a head cannot list or change campuses', async () => {
    const { id } = await createAllowedCampus();
    const responses = await Promise.all([
      clients.head.get('/campuses'),
      clients.head.post('/campuses', NORTH_CAMPUS),
      clients.head.patch(`/campuses/${id}`, { radiusM: 500 }),
      clients.head.delete(`/campuses/${id}`),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  });
});
