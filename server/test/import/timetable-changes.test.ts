import { expect, test } from 'vitest';

import { teachingSessions } from '../../src/database/schema/teaching.ts';
import { replaceSession } from '../../src/domains/teaching/rearrangement-service.ts';
import { buildLeaveBody, createLeave } from '../factories/request.ts';
import { createHrAdmin } from '../factories/staff.ts';
import { submitAndApprove } from '../request/calls.ts';
import { parseCampusTime } from '../support/time.ts';
import { setUpTimetableImport, WEEKLY_HEADER } from './timetable-fixture.ts';

const { server, state, importTimetable, listSessions } = setUpTimetableImport();

/** One session, on Monday 8 March. */
const buildRows = (time = '0800-0900') => [
  WEEKLY_HEADER,
  ['L1', 'Optics', '01', 'B2', 'Mon', time, '4'],
];
const listRows = () =>
  server.database.select().from(teachingSessions).orderBy(teachingSessions.startsAt);

async function moveFirstSession() {
  const [session] = await listRows();
  await replaceSession(server.database, session, {
    ...session,
    startsAt: parseCampusTime('2027-03-10 13:00'),
    endsAt: parseCampusTime('2027-03-10 14:00'),
  });
}

test.each(['0800-0900', '1000-1100'])(
  'a re-import with the class at %s keeps its move',
  async (time) => {
    await importTimetable(buildRows());
    await moveFirstSession();
    const expectedRows = await listRows();
    await importTimetable(buildRows(time));
    expect(await listRows()).toEqual(expectedRows);
  },
);

test('a session imported into approved leave awaits a make-up, also after a re-import', async () => {
  await createLeave(server.database, state.lecturers.L1, { status: 'approved' });
  await importTimetable(buildRows());
  await importTimetable(buildRows());
  expect(await listRows()).toMatchObject([{ cancelled: true, makeUpStatus: 'pending' }]);
});

test.each([
  ['date', () => ({ startsAt: '2027-03-10T13:00', endsAt: '2027-03-10T14:00' })],
  ['lecturer', () => ({ staffId: state.lecturers.L2.id })],
])(
  'a re-import does not recreate a session whose %s HR has changed',
  async (_field, buildPatch) => {
    await importTimetable(buildRows());
    const [{ id }] = await listRows();
    const hrApi = await server.signIn(await createHrAdmin(server.database));
    await hrApi.patch(`/teaching-sessions/${id}`, buildPatch());
    await importTimetable(buildRows());
    expect(await listRows()).toMatchObject([{ id, isImported: false }]);
  },
);

test('a session that a re-import moves out of a morning off is restored', async () => {
  await importTimetable(buildRows());
  const clients = {
    lecturer: await server.signIn(state.lecturers.L1),
    head: await server.signIn(await createHrAdmin(server.database)),
  };
  await submitAndApprove(clients, buildLeaveBody({ halfDay: true, halfDayPeriod: 'morning' }));
  await importTimetable(buildRows('1400-1500'));
  expect(await listRows()).toMatchObject([{ cancelled: false, makeUpStatus: null }]);
});

test("a section's new lecturer gets every session except the former slot of a move", async () => {
  const buildSectionRows = (staffCode: string) => [
    WEEKLY_HEADER,
    [staffCode, 'Optics', '01', 'B2', 'Mon', '0800-0900', '4-5'],
    [staffCode, 'Optics', '01', 'B2', 'Mon', '1500-1600', '4'],
  ];
  await importTimetable(buildSectionRows('L1'));
  await moveFirstSession();
  await importTimetable(buildSectionRows('L2'));
  await importTimetable(buildSectionRows('L2'));
  expect(await listSessions()).toEqual([
    '2027-03-08 08:00-09:00 L1 Optics B2',
    '2027-03-08 15:00-16:00 L2 Optics B2',
    '2027-03-10 13:00-14:00 L1 Optics B2',
    '2027-03-15 08:00-09:00 L2 Optics B2',
  ]);
});

test("a second lecturer's session is added on the date of a moved one", async () => {
  await importTimetable(buildRows());
  await moveFirstSession();
  await importTimetable([...buildRows(), ['L2', 'Optics', '01', 'B2', 'Mon', '1500-1600', '4']]);
  expect(await listSessions()).toContain('2027-03-08 15:00-16:00 L2 Optics B2');
});
