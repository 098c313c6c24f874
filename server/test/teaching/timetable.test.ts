import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { auditEntries } from '../../src/database/schema/audit.ts';
import { createHoliday } from '../factories/calendar.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { getIsoInstant } from '../support/time.ts';
import { setUpTeaching } from './setup.ts';

const server = setUpTestServer();
const teaching = setUpTeaching(server);

const postSession = (fields = {}) =>
  teaching.hrApi.post('/teaching-sessions', teaching.buildBody(fields));
const listEntries = async (query = '') =>
  (await teaching.hrApi.get(`/teaching-sessions?${query}`)).body.items;
const listValues = async (field: string) => (await listEntries()).map((entry) => entry[field]);
const listNotifications = async (api = teaching.lecturerApi) =>
  (await api.get('/notifications')).body.items;

/** Creates three Monday sessions from 8 March and returns the URL of the second. */
async function createSeries() {
  const seriesId = randomUUID();
  await teaching.createSession('2027-03-08 07:30', { seriesId });
  const { id } = await teaching.createSession('2027-03-15 07:30', { seriesId });
  await teaching.createSession('2027-03-22 07:30', { seriesId });
  return `/teaching-sessions/${id}`;
}

describe('creating', () => {
  test.each(['2027-03-08T07:30:00', '2027-03-08T00:30:00Z'])(
    'startsAt %s is 07:30 on campus',
    async (startsAt) => {
      expect(await postSession({ startsAt })).toMatchObject({
        status: 201,
        body: { startsAt: getIsoInstant('2027-03-08 07:30') },
      });
    },
  );

  test('a weekly series includes repeatUntil and skips holidays', async () => {
    await createHoliday(server.database, { date: '2027-03-15' });
    await postSession({ repeatUntil: '2027-03-22', skipHolidays: true });
    expect(await listValues('startsAt')).toEqual(
      ['2027-03-08 07:30', '2027-03-22 07:30'].map(getIsoInstant),
    );
  });

  test('a series keeps its clock time across a daylight-saving change', async () => {
    await teaching.hrApi.patch('/university', { timeZone: 'America/New_York' });
    await postSession({ repeatUntil: '2027-03-15' });
    expect(await listValues('startsAt')).toEqual([
      '2027-03-08T12:30:00.000Z',
      '2027-03-15T11:30:00.000Z',
    ]);
  });

  test('a series notifies its lecturer once', async () => {
    await postSession({ repeatUntil: '2027-03-22' });
    expect(await listNotifications()).toMatchObject([
      { body: 'Linear Algebra · 3 classes from 8 Mar, 07:30 · B2-105' },
    ]);
  });

  test('a repeated idempotencyKey creates nothing more', async () => {
    await Promise.all([1, 2].map(() => postSession({ idempotencyKey: 'key-1' })));
    expect(await listEntries()).toHaveLength(1);
  });

  test.each([
    [{ endsAt: '2027-03-08T07:30:00' }, 'session_times_invalid'],
    [{ endsAt: '2027-03-08T07:30:30' }, 'session_times_invalid'],
    [{ endsAt: '2027-03-09T09:30:00' }, 'session_times_invalid'],
    [
      { startsAt: '2027-02-14T07:30:00', endsAt: '2027-02-14T09:30:00' },
      'session_outside_semester',
    ],
    [{ repeatUntil: '2099-12-31' }, 'session_outside_semester'],
    [{ repeatUntil: '2027-03-07' }, 'session_series_empty'],
    [{ staffId: '00000000-0000-0000-0000-000000000000' }, 'session_lecturer_inactive'],
    [{ semesterId: '00000000-0000-0000-0000-000000000000' }, 'not_found'],
    [{ startsAt: '2027-02-30T07:30:00' }, 'invalid_input'],
    [{ course: ' ' }, 'invalid_input'],
  ])('%j is refused with %s', async (fields, code) => {
    expect((await postSession(fields)).body.code).toBe(code);
  });
});

describe('editing', () => {
  test.each([
    ['single', ['A1-201', 'C3', 'A1-201']],
    ['following', ['A1-201', 'C3', 'C3']],
  ])('a new room with scope %s gives the rooms %j', async (scope, expected) => {
    await teaching.hrApi.patch(`${await createSeries()}?scope=${scope}`, { room: 'C3' });
    expect(await listValues('room')).toEqual(expected);
  });

  test('a new day and time move the following sessions alike', async () => {
    await teaching.hrApi.patch(`${await createSeries()}?scope=following`, {
      startsAt: '2027-03-17T13:00:00',
      endsAt: '2027-03-17T15:00:00',
    });
    expect(await listValues('startsAt')).toEqual(
      ['2027-03-08 07:30', '2027-03-17 13:00', '2027-03-24 13:00'].map(getIsoInstant),
    );
  });

  test('a move that takes a following session out of the semester is refused', async () => {
    const { body } = await teaching.hrApi.patch(`${await createSeries()}?scope=following`, {
      startsAt: '2027-06-21T13:00:00',
      endsAt: '2027-06-21T15:00:00',
    });
    expect(body.code).toBe('session_outside_semester');
  });

  test('a change of lecturer notifies both lecturers', async () => {
    const colleague = await createStaff(server.database);
    await teaching.hrApi.patch(await createSeries(), { staffId: colleague.id });
    expect(await listNotifications()).toMatchObject([{ kind: 'session_removed' }]);
    expect(await listNotifications(await server.signIn(colleague))).toMatchObject([
      { kind: 'session_added' },
    ]);
  });

  test('an edit that changes nothing notifies nobody', async () => {
    await teaching.hrApi.patch(await createSeries(), { room: 'A1-201' });
    expect(await listNotifications()).toEqual([]);
  });

  test('an edit of a series is one audit entry', async () => {
    await teaching.hrApi.patch(`${await createSeries()}?scope=following`, { room: 'C3' });
    expect(await server.database.select().from(auditEntries)).toMatchObject([
      {
        entityName: 'Calculus I · Trần Thị Ánh',
        changes: [
          { field: 'room', oldValue: 'A1-201', newValue: 'C3' },
          { field: 'sessionCount', newValue: 2 },
        ],
      },
    ]);
  });

  test.each([
    ['single', ['2027-03-08 07:30', '2027-03-22 07:30', '2027-03-29 07:30']],
    ['following', ['2027-03-08 07:30', '2027-03-29 07:30']],
  ])('a deletion with scope %s keeps %j', async (scope, expected) => {
    await teaching.createSession('2027-03-29 07:30');
    await teaching.hrApi.delete(`${await createSeries()}?scope=${scope}`);
    expect(await listValues('startsAt')).toEqual(expected.map(getIsoInstant));
  });
});

describe('listing', () => {
  test('a search matches words across lecturer and course, without accents', async () => {
    const { id } = await teaching.createSession('2027-03-08 07:30', { course: 'Giải tích' });
    await teaching.createSession('2027-03-09 07:30');
    expect(await listEntries('search=anh+giai')).toMatchObject([{ id }]);
  });

  test('from and to select campus dates', async () => {
    const { id } = await teaching.createSession('2027-03-08 06:00');
    await teaching.createSession('2027-03-09 06:00');
    expect(await listEntries('from=2027-03-08&to=2027-03-08')).toMatchObject([{ id }]);
  });

  test('pages split sessions with the same start without a repeat', async () => {
    await Promise.all([1, 2, 3].map(() => teaching.createSession('2027-03-08 07:30')));
    const { body } = await teaching.hrApi.get('/teaching-sessions?limit=2');
    expect([...body.items, ...(await listEntries(`cursor=${body.nextCursor}`))]).toEqual(
      await listEntries(),
    );
  });
});

test.each([
  ['get', '/teaching-sessions'],
  ['post', '/teaching-sessions'],
  ['post', '/teaching-sessions/preview'],
  ['post', '/teaching-sessions/:id/preview'],
  ['patch', '/teaching-sessions/:id'],
  ['delete', '/teaching-sessions/:id'],
])('a lecturer gets 403 from %s %s', async (method, path) => {
  const { id } = await teaching.createSession('2027-03-08 07:30');
  expect(
    (await teaching.lecturerApi[method](path.replace(':id', id), teaching.buildBody())).status,
  ).toBe(403);
});
