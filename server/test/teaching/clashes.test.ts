import { expect, test } from 'vitest';

import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { setUpTeaching } from './setup.ts';

const server = setUpTestServer();
const teaching = setUpTeaching(server);
const { createSession, buildBody } = teaching;

const getPreview = async (fields = {}) =>
  (await teaching.hrApi.post('/teaching-sessions/preview', buildBody(fields))).body;

async function createColleagueSession(values) {
  return createSession('2027-03-08 07:30', {
    staffId: (await createStaff(server.database)).id,
    ...values,
  });
}

test("a series clashes with the lecturer's session in a later week", async () => {
  const { id } = await createSession('2027-03-22 09:00');
  expect(await getPreview({ repeatUntil: '2027-03-29' })).toMatchObject({
    sessionCount: 4,
    clashCount: 1,
    clashes: [{ resource: 'lecturer', session: { id } }],
  });
});

test('a room clashes whatever its letter case', async () => {
  await createColleagueSession({ room: 'b2-105' });
  expect((await getPreview()).clashes).toMatchObject([{ resource: 'room' }]);
});

test('consecutive sessions do not clash', async () => {
  await createSession('2027-03-08 05:30');
  await createSession('2027-03-08 09:30');
  expect((await getPreview()).clashCount).toBe(0);
});

test('a cancelled session does not clash', async () => {
  await createSession('2027-03-08 07:30', { cancelled: true });
  expect((await getPreview()).clashCount).toBe(0);
});

test('two sessions without a room do not clash', async () => {
  await createColleagueSession({ room: '' });
  expect((await getPreview({ room: '' })).clashCount).toBe(0);
});

test('lecturers of one section share its room', async () => {
  const section = { course: 'Linear Algebra', sectionCode: 'MI1141-01', room: 'B2-105' };
  await createColleagueSession(section);
  expect((await getPreview(section)).clashCount).toBe(0);
});

test('an edited session clashes with others and not with itself', async () => {
  const { id } = await createSession('2027-03-08 07:30');
  const otherSession = await createSession('2027-03-08 10:00');
  const { body } = await teaching.hrApi.post(`/teaching-sessions/${id}/preview`, {
    endsAt: '2027-03-08T10:30:00',
  });
  expect(body.clashes).toMatchObject([{ session: { id: otherSession.id } }]);
});

test('a preview writes nothing', async () => {
  await getPreview();
  expect((await teaching.hrApi.get('/teaching-sessions')).body.items).toEqual([]);
});

test('a clash does not block saving', async () => {
  await createSession('2027-03-08 07:30');
  expect((await teaching.hrApi.post('/teaching-sessions', buildBody())).status).toBe(201);
});
