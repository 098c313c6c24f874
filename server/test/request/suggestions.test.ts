import { expect, test } from 'vitest';

import { createLeave } from '../factories/request.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { parseCampusTime } from '../support/time.ts';
import { submitRequest } from './calls.ts';
import { setUpClassChange } from './class-change-setup.ts';

const server = setUpTestServer();
const { members, clients, state, createSession, buildMoveBody } = setUpClassChange(server);

const fetchSuggestions = async (id = state.sessionId, role = 'lecturer') =>
  (await clients[role].get(`/teaching-sessions/${id}/suggestions`)).body;
const fetchStarts = async (id?: string) =>
  (await fetchSuggestions(id)).slots.map(({ date, startTime }) => `${date.slice(5)} ${startTime}`);

test('the nearest working half days are suggested in order', async () => {
  expect(await fetchStarts()).toEqual([
    '03-05 07:30',
    '03-08 13:00',
    '03-09 07:30',
    '03-09 13:00',
    '03-10 07:30',
    '03-10 13:00',
  ]);
});

test.each([
  ['lecturer', 'lecturer', { room: 'C3' }],
  ['room', 'colleague', {}],
  ['section', 'colleague', { room: 'C3', sectionCode: 'K70-MATH' }],
])('a slot starts after a session that occupies the %s', async (_resource, role, values) => {
  await createSession('2027-03-09 07:30', { staffId: members[role].id, ...values });
  expect(await fetchStarts()).toContain('03-09 09:30');
});

test('leave and holidays are skipped', async () => {
  await createLeave(server.database, members.lecturer, { from: '2027-03-08', to: '2027-03-09' });
  await clients.hrAdmin.post('/holidays', { date: '2027-03-10', name: 'Foundation Day' });
  expect((await fetchStarts()).join()).not.toMatch(/03-(08|09|10)/);
});

test('the slot of a pending change is not suggested for another session', async () => {
  const { id } = await createSession('2027-03-22 07:30');
  await submitRequest(clients.lecturer, buildMoveBody({ sessionId: id }));
  expect(await fetchStarts()).toContain('03-10 15:00');
});

test('no slot is suggested after the end of the semester', async () => {
  const { id } = await createSession('2027-06-25 13:00');
  expect((await fetchStarts(id)).at(-1)).toMatch(/^06-25/);
});

test('a session of two periods is offered two consecutive periods', async () => {
  const times = ['06:45 07:30', '07:35 08:20', '08:30 09:15', '12:30 13:15', '13:25 14:10'];
  const periods = times.map((range, index) => ({
    number: index + 1,
    start: range.slice(0, 5),
    end: range.slice(6),
  }));
  await clients.hrAdmin.patch('/university', { periods });
  const { id } = await createSession('2027-03-17 06:45', {
    endsAt: parseCampusTime('2027-03-17 08:20'),
  });
  const { slots } = await fetchSuggestions(id);
  expect(new Set(slots.map(({ startTime, endTime }) => `${startTime} ${endTime}`))).toEqual(
    new Set(['06:45 08:20', '12:30 14:10']),
  );
});

test('free colleagues are suggested, those who teach the course first', async () => {
  const courseLecturer = await createStaff(server.database, { fullName: 'Zhang Wei' });
  await createSession('2027-03-09 07:30', { staffId: courseLecturer.id });
  await createSession('2027-03-08 09:00', { staffId: members.head.id });
  await createLeave(
    server.database,
    await createStaff(server.database, { unitId: members.head.unitId }),
  );
  expect((await fetchSuggestions()).substitutes).toMatchObject([
    { person: { id: courseLecturer.id }, teachesCourse: true },
    { person: { id: members.colleague.id }, teachesCourse: false },
  ]);
});

test("a colleague gets no suggestions for the lecturer's session", async () => {
  expect((await fetchSuggestions(state.sessionId, 'colleague')).code).toBe('forbidden');
});
