import { expect, test } from 'vitest';

import { auditEntries } from '../../src/database/schema/audit.ts';
import { createSemester } from '../factories/teaching.ts';
import { setUpTestServer } from '../support/server.ts';
import { setUpTeaching } from './setup.ts';

const SUMMER = { name: 'Summer', start: '2027-06-21', end: '2027-08-15' };
const server = setUpTestServer();
const teaching = setUpTeaching(server);

test.each([
  ['before any semester', '2027-01-10 08:00', 'Spring'],
  ['the day before the next one', '2027-06-20 23:59', 'Spring'],
  ['where two overlap', '2027-06-21 00:00', 'Summer'],
  ['after the last one', '2027-09-01 08:00', 'Summer'],
])('the default semester %s (%s) is %s', async (_situation, campusTime, expectedName) => {
  await createSemester(server.database, SUMMER);
  server.setTime(campusTime);
  const api = await server.signIn(teaching.lecturer);
  const { body } = await api.get('/semesters');
  expect(body.items.filter(({ isDefault }) => isDefault)).toMatchObject([{ name: expectedName }]);
});

test('HR creates a semester that overlaps another', async () => {
  expect(await teaching.hrApi.post('/semesters', SUMMER)).toMatchObject({
    status: 201,
    body: SUMMER,
  });
});

test.each([
  [{ name: 'Spring' }, 'semester_name_duplicate'],
  [{ end: '2027-06-20' }, 'semester_dates_invalid'],
  [{ end: '2037-08-15' }, 'semester_too_long'],
])('a semester with %j is refused with %s', async (fields, code) => {
  expect(await teaching.hrApi.post('/semesters', { ...SUMMER, ...fields })).toMatchObject({
    status: 422,
    body: { code },
  });
});

test('a semester cannot end before one of its sessions', async () => {
  await teaching.createSession('2027-06-01 06:45');
  const response = await teaching.hrApi.patch(`/semesters/${teaching.semesterId}`, {
    end: '2027-05-31',
  });
  expect(response.body).toMatchObject({
    code: 'semester_excludes_sessions',
    details: { field: 'end' },
  });
});

test('an edit is logged with its old and new value', async () => {
  await teaching.hrApi.patch(`/semesters/${teaching.semesterId}`, { name: 'Spring 2027' });
  expect(await server.database.select().from(auditEntries)).toMatchObject([
    {
      action: 'updated',
      changes: [{ field: 'name', oldValue: 'Spring', newValue: 'Spring 2027' }],
    },
  ]);
});

test('an empty semester is deleted', async () => {
  await teaching.hrApi.delete(`/semesters/${teaching.semesterId}`);
  expect((await teaching.hrApi.get('/semesters')).body.items).toEqual([]);
});

test('a semester with a session cannot be deleted', async () => {
  await teaching.createSession('2027-03-08 07:30');
  expect((await teaching.hrApi.delete(`/semesters/${teaching.semesterId}`)).body.code).toBe(
    'semester_in_use',
  );
});

test.each([
  ['post', '/semesters'],
  ['patch', '/semesters/:id'],
  ['delete', '/semesters/:id'],
])('a lecturer gets 403 from %s %s', async (method, path) => {
  const response = await teaching.lecturerApi[method](
    path.replace(':id', teaching.semesterId),
    SUMMER,
  );
  expect(response.status).toBe(403);
});
