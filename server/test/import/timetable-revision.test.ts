import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { auditEntries } from '../../src/database/schema/audit.ts';
import { notifications } from '../../src/database/schema/notification.ts';
import { teachingSessions } from '../../src/database/schema/teaching.ts';
import { updateStaffRow } from '../factories/staff.ts';
import { createTeachingSession } from '../factories/teaching.ts';
import { parseCampusTime } from '../support/time.ts';
import { setUpTimetableImport, WEEKLY_HEADER } from './timetable-fixture.ts';

const { server, state, importTimetable, previewTimetable, listSessions } = setUpTimetableImport();

const NO_CHANGES = { createdCount: 0, updatedCount: 0, removedCount: 0 };
const DEFAULT_CLASS = {
  lecturer: 'L1',
  course: 'Optics',
  section: '01',
  room: 'B2',
  weekday: 'Mon',
  time: '0800-0900',
  weeks: '1-2',
};

function buildRows(...classes) {
  return [
    WEEKLY_HEADER,
    ...classes.map((values) => Object.values({ ...DEFAULT_CLASS, ...values })),
  ];
}

const listRows = (table) => server.database.select().from(table);

test('a preview lists the changes and writes nothing', async () => {
  expect(await previewTimetable(buildRows({}))).toMatchObject({
    createdCount: 2,
    lecturerCount: 1,
    changes: [
      {
        course: 'Optics',
        sectionCode: '01',
        createdCount: 2,
        startsAt: '2027-02-15T01:00:00.000Z',
      },
    ],
  });
  expect(await listSessions()).toEqual([]);
  expect(await listRows(notifications)).toEqual([]);
});

test('importing a file twice changes, notifies and logs once', async () => {
  await importTimetable(buildRows({}));
  server.setTime('2027-02-17 09:00');
  expect((await importTimetable(buildRows({}))).body).toMatchObject({
    ...NO_CHANGES,
    unchangedCount: 2,
  });
  expect(await listRows(notifications)).toHaveLength(1);
  expect(await listRows(auditEntries)).toMatchObject([
    { entityType: 'timetable_import', entityName: 'list.csv' },
  ]);
});

test('two concurrent imports of a file create its sessions once', async () => {
  await Promise.all([importTimetable(buildRows({})), importTimetable(buildRows({}))]);
  expect(await listSessions()).toHaveLength(2);
});

test('other letter case and a section without its leading zero change nothing', async () => {
  await importTimetable(buildRows({}));
  expect(
    await previewTimetable(buildRows({ course: 'OPTICS', room: 'b2', section: '1' })),
  ).toMatchObject(NO_CHANGES);
});

test.each(['70,215', '70 215', '70.215', '70215.0', '7.0215E+04', '７０２１５'])(
  'the section %s is the stored 70215',
  async (section) => {
    await importTimetable(buildRows({ section: '70215' }));
    expect(await previewTimetable(buildRows({ section }))).toMatchObject({
      ...NO_CHANGES,
      unchangedCount: 2,
    });
  },
);

test("a class's first import also writes its past sessions", async () => {
  server.setTime('2027-04-01 09:00');
  expect((await importTimetable(buildRows({}))).body.createdCount).toBe(2);
});

test('a revision moves future sessions and leaves past ones', async () => {
  await importTimetable(buildRows({}));
  server.setTime('2027-02-19 09:00');
  const { body } = await importTimetable(buildRows({ weekday: 'Tue', room: 'C1' }));
  expect(body).toMatchObject({ createdCount: 1, removedCount: 1, ignoredPastCount: 1 });
  expect(await listSessions()).toEqual([
    '2027-02-15 08:00-09:00 L1 Optics B2',
    '2027-02-23 08:00-09:00 L1 Optics C1',
  ]);
});

test.each([
  [{ room: 'C1' }, '2027-02-22 08:00-09:00 L1 Optics C1'],
  [{ time: '1000-1100' }, '2027-02-22 10:00-11:00 L1 Optics B2'],
])('the revision %j changes the future session in place', async (revision, expectedSession) => {
  await importTimetable(buildRows({}));
  server.setTime('2027-02-19 09:00');
  expect((await importTimetable(buildRows(revision))).body).toMatchObject({
    ...NO_CHANGES,
    updatedCount: 1,
  });
  expect(await listSessions()).toEqual(['2027-02-15 08:00-09:00 L1 Optics B2', expectedSession]);
});

test('a class held this morning is not repeated when a revision moves it to the afternoon', async () => {
  await importTimetable(buildRows({}));
  server.setTime('2027-02-15 11:00');
  await importTimetable(buildRows({ time: '1400-1500' }));
  expect(await listSessions()).toEqual([
    '2027-02-15 08:00-09:00 L1 Optics B2',
    '2027-02-22 14:00-15:00 L1 Optics B2',
  ]);
});

test('added weeks join the stored series', async () => {
  await importTimetable(buildRows({}));
  await importTimetable(buildRows({ weeks: '1-3' }));
  const seriesIds = (await listRows(teachingSessions)).map(({ seriesId }) => seriesId);
  expect(seriesIds).toEqual([expect.any(String), seriesIds[0], seriesIds[0]]);
});

test('a section given to another lecturer notifies both once, and nobody else', async () => {
  const otherClass = { lecturer: '0042', section: '03' };
  await importTimetable(buildRows({}, { section: '02', weekday: 'Fri' }, otherClass));
  await server.database.delete(notifications);
  const { body } = await importTimetable(
    buildRows({ lecturer: 'L2' }, { lecturer: 'L2', section: '02', weekday: 'Fri' }, otherClass),
  );
  expect(body).toMatchObject({ createdCount: 4, removedCount: 4 });
  const recipientIds = (await listRows(notifications)).map(({ staffId }) => staffId);
  expect(recipientIds.sort()).toEqual([state.lecturers.L1.id, state.lecturers.L2.id].sort());
});

test('a renamed course replaces the sessions of its section', async () => {
  await importTimetable(buildRows({ course: 'Optcs', weeks: '1' }));
  await importTimetable(buildRows({ weeks: '1' }));
  expect(await listSessions()).toEqual(['2027-02-15 08:00-09:00 L1 Optics B2']);
});

test.each([
  ['another section', { section: '02', weekday: 'Tue' }],
  ['the same section number in another course', { lecturer: 'L2', course: 'Logic' }],
])("another faculty's file with %s removes nothing", async (_name, otherClass) => {
  await importTimetable(buildRows({}));
  expect((await importTimetable(buildRows(otherClass))).body).toMatchObject({
    ...NO_CHANGES,
    createdCount: 2,
  });
});

test('without sections, a revision replaces only its lecturer and course', async () => {
  const baseClass = { section: '', weeks: '1' };
  await importTimetable(
    buildRows(
      baseClass,
      { ...baseClass, lecturer: 'L2' },
      { ...baseClass, course: 'Logic', weekday: 'Tue' },
    ),
  );
  await importTimetable(buildRows({ ...baseClass, weekday: 'Fri' }));
  expect(await listSessions()).toEqual([
    '2027-02-15 08:00-09:00 L2 Optics B2',
    '2027-02-16 08:00-09:00 L1 Logic B2',
    '2027-02-19 08:00-09:00 L1 Optics B2',
  ]);
});

test('sessions entered on screen are not changed, removed or duplicated', async () => {
  for (const campusTime of ['2027-02-15 08:00', '2027-02-18 08:00']) {
    await createTeachingSession(server.database, {
      staffId: state.lecturers.L1.id,
      semesterId: state.semester.id,
      course: 'Optics',
      sectionCode: '01',
      room: 'Hall',
      startsAt: parseCampusTime(campusTime),
    });
  }
  await importTimetable(buildRows({}));
  expect(await listSessions()).toEqual([
    '2027-02-15 08:00-10:00 L1 Optics Hall',
    '2027-02-18 08:00-10:00 L1 Optics Hall',
    '2027-02-22 08:00-09:00 L1 Optics B2',
  ]);
});

test('a section that becomes unscheduled loses its future sessions', async () => {
  await importTimetable(buildRows({}));
  await importTimetable(buildRows({ weekday: '*', time: '*' }));
  expect(await listSessions()).toEqual([]);
});

test.each([
  [{}, 'keep', 0],
  [{ unassignedSections: 'remove' }, 'remove', 2],
])(
  'a section that lost its lecturer follows the answer %j',
  async (query, answer, removedCount) => {
    await importTimetable(buildRows({}));
    const { body } = await importTimetable(buildRows({ lecturer: '' }), query);
    expect(body).toMatchObject({
      removedCount,
      questions: [{ name: 'unassignedSections', answer }],
    });
  },
);

test('a repeated row is skipped, and one that contradicts it is refused', async () => {
  expect(await previewTimetable(buildRows({}, {}, { room: 'C1' }))).toMatchObject({
    createdCount: 2,
    skippedRows: [{ code: 'duplicate_row', row: 3, otherRow: 2 }],
    errors: [{ code: 'conflicting_session', row: 4, otherRow: 2 }],
  });
});

test('a repeated row with its room in another letter case is no conflict', async () => {
  expect(await previewTimetable(buildRows({}, { room: 'b2' }))).toMatchObject({
    skippedRows: [{ code: 'duplicate_row', row: 3 }],
    errors: [],
  });
});

test('a deactivated lecturer is refused', async () => {
  await updateStaffRow(server.database, state.lecturers.L1.id, { active: false });
  expect((await previewTimetable(buildRows({}))).errors).toMatchObject([
    { code: 'inactive_lecturer' },
  ]);
});

test('an unknown semester gets 404', async () => {
  expect((await importTimetable(buildRows({}), { semesterId: randomUUID() })).status).toBe(404);
});
