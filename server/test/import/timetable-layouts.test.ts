import { describe, expect, test } from 'vitest';

import { university } from '../../src/database/schema/calendar.ts';
import { createStaff } from '../factories/staff.ts';
import { buildXlsx, FILE_ENCODERS } from './files.ts';
import { DATED_HEADER, setUpTimetableImport, WEEKLY_HEADER } from './timetable-fixture.ts';

const { server, importTimetable, previewTimetable, listSessions } = setUpTimetableImport();

const PERIOD_HEADER = ['Mã GV', 'Học phần', 'Ngày', 'Tiết'];

describe.each(FILE_ENCODERS)('%s', (_name, encodeFile) => {
  test('week lists under title rows', async () => {
    const { body } = await importTimetable(
      await encodeFile([
        ['LỊCH GIẢNG DẠY, HỌC KỲ XUÂN'],
        [''],
        ['Mã_lớp', 'Mã_HP', 'Tên_HP', 'Sĩ_số', 'Thứ', 'Thời_gian', 'Tuần', 'Phòng', 'Mã_GV'],
        ['701', 'CH1', 'Hóa học', '80', '2', '0700-0925', '2-3,5', 'D3', 'l1'],
        ['702', 'CH2', 'Hóa lý', '40', '8', '1300-1525', '1, 19 ', 'D5', '0042'],
        ['703', 'CH9', 'Thực tập', '5', 'NULL', 'NULL', 'NULL', 'NULL', 'L2'],
        ['704', 'CH1', 'Hóa học', '80', '3', '0700-0925', '2-9', 'D3', ''],
      ]),
    );
    expect(await listSessions()).toEqual([
      '2027-02-21 13:00-15:25 0042 Hóa lý D5',
      '2027-02-22 07:00-09:25 L1 Hóa học D3',
      '2027-03-01 07:00-09:25 L1 Hóa học D3',
      '2027-03-15 07:00-09:25 L1 Hóa học D3',
      '2027-06-27 13:00-15:25 0042 Hóa lý D5',
    ]);
    expect(body.skippedRows).toMatchObject([
      { code: 'unscheduled', row: 6, column: 'E' },
      { code: 'no_lecturer', row: 7, column: 'I' },
    ]);
  });

  test('digit runs with a date range and an interval', async () => {
    const { body } = await importTimetable(
      await encodeFile([
        [
          'MÃ LỚP',
          'TÊN MÔN HỌC',
          'MÃ GIẢNG VIÊN',
          'THỨ',
          'TIẾT',
          'CÁCH TUẦN',
          'PHÒNG HỌC',
          'NBD',
          'NKT',
        ],
        ['B1.1', 'Sinh học', 'L1', '4', '12', '1', 'E1', '15/02/2027', '2/3/2027'],
        ['B2.1', 'Di truyền', 'L2', '6', '7890', '2', '', '2027-02-20', '2027-03-12'],
        ['B9.1', 'Khóa luận', 'L2', '*', '*', '1', '*', '15/02/2027', '30/05/2027'],
        ['', '', '', '', '', '', '', '', ''],
      ]),
    );
    expect(await listSessions()).toEqual([
      '2027-02-17 07:00-08:50 L1 Sinh học E1',
      '2027-02-24 07:00-08:50 L1 Sinh học E1',
      '2027-02-26 13:00-16:50 L2 Di truyền',
      '2027-03-12 13:00-16:50 L2 Di truyền',
    ]);
    expect(body.skippedRowCount).toBe(1);
  });

  test('one row per session', async () => {
    await importTimetable(
      await encodeFile([
        ['lecturer e-mail', 'course', 'date', 'start', 'end'],
        ['L1@Example.edu', 'Optics', '2027-03-04', '08:20', '10:10'],
        ['l2@example.edu', 'Logic', '5 Mar 2027', '2:00 PM', '3:40 PM'],
      ]),
    );
    expect(await listSessions()).toEqual([
      '2027-03-04 08:20-10:10 L1 Optics',
      '2027-03-05 14:00-15:40 L2 Logic',
    ]);
  });
});

// prettier-ignore
test.each([
  '18/03/2027', '3/18/27', '18.3.2027', '2027/3/18', '20270318', '46464', '18-Mar-27',
  'Thursday, March 18th, 2027', 'Thứ năm, ngày 18 tháng 3 năm 2027', '2027-03-18 00:00:00',
])('the date %s is 18 March', async (date) => {
  await importTimetable([DATED_HEADER, ['L1', 'Optics', date, '08:00', '09:00']]);
  expect(await listSessions()).toEqual(['2027-03-18 08:00-09:00 L1 Optics']);
});

test.each([
  ['7h30 - 9h', '07:30-09:00'],
  ['7g30–9g10', '07:30-09:10'],
  ['07:30:00 to 09:10:00', '07:30-09:10'],
  ['1:00-2:40 PM', '13:00-14:40'],
  ['11:00-12:40 p.m.', '11:00-12:40'],
])('the time %s is %s', async (time, expectedRange) => {
  await importTimetable([WEEKLY_HEADER, ['L1', 'Optics', '', '', 'Thứ Hai', time, '1']]);
  expect(await listSessions()).toEqual([`2027-02-15 ${expectedRange} L1 Optics`]);
});

test.each([
  ['3', '09:00-09:50'],
  ['10', '16:00-16:50'],
  ['1-3', '07:00-09:50'],
  ['9012', '15:00-18:50'],
  ['8910', '14:00-16:50'],
  ['11,12,13', '17:00-19:50'],
  ['---45-----', '10:00-11:50'],
])('the periods %s are %s', async (periods, expectedRange) => {
  await importTimetable([PERIOD_HEADER, ['L1', 'Optics', '2027-03-01', periods]]);
  expect(await listSessions()).toEqual([`2027-03-01 ${expectedRange} L1 Optics`]);
});

test('a first period and a count give the times', async () => {
  await importTimetable([
    ['Mã GV', 'Học phần', 'Ngày', 'Tiết BĐ', 'Số tiết'],
    ['L1', 'Optics', '2027-03-01', '2', '3'],
  ]);
  expect(await listSessions()).toEqual(['2027-03-01 08:00-10:50 L1 Optics']);
});

test.each(['L1, L2', 'L1\nL2', 'L1;l2@example.edu;L1'])(
  'each lecturer of %j gets the session',
  async (lecturers) => {
    await importTimetable([DATED_HEADER, [lecturers, 'Optics', '2027-03-01', '08:00', '09:00']]);
    expect(await listSessions()).toEqual([
      '2027-03-01 08:00-09:00 L1 Optics',
      '2027-03-01 08:00-09:00 L2 Optics',
    ]);
  },
);

test.each([
  [['50101'], ['50101']],
  [
    ['50101', '50', '101'],
    ['101', '50'],
  ],
])('among the staff codes %j, the lecturer 50,101 is %j', async (staffCodes, expectedCodes) => {
  for (const staffCode of staffCodes) await createStaff(server.database, { staffCode });
  await importTimetable([DATED_HEADER, ['50,101', 'Optics', '2027-03-01', '08:00', '09:00']]);
  expect(await listSessions()).toEqual(
    expectedCodes.map((staffCode) => `2027-03-01 08:00-09:00 ${staffCode} Optics`),
  );
});

test.each([
  ['2027-03-27', '2027-03-27T07:00:00.000Z'],
  ['2027-03-28', '2027-03-28T06:00:00.000Z'],
])('08:00 on %s follows daylight saving time', async (date, startsAt) => {
  await server.database.update(university).set({ timeZone: 'Europe/Berlin' });
  const report = await previewTimetable([DATED_HEADER, ['L1', 'Optics', date, '08:00', '09:00']]);
  expect(report.changes).toMatchObject([{ startsAt }]);
});

test('every sheet is read under its own header, and errors name their cell', async () => {
  const report = await previewTimetable(
    await buildXlsx({
      Notes: [['Prepared by the registrar']],
      Lectures: [WEEKLY_HEADER, ['L1', 'Optics', 'A', 'B2', 'Mon, Wed', '0800-0900', '1-2']],
      Labs: [
        ['Labs'],
        ...Array(6).fill(['']),
        DATED_HEADER,
        ['L2', 'Lab', '31/02/2027', 'noon', '13:00'],
      ],
    }),
  );
  expect(report).toMatchObject({
    createdCount: 4,
    skippedSheets: [{ sheet: 'Notes', code: 'header_not_found' }],
    errors: [
      {
        code: 'invalid_date',
        sheet: 'Labs',
        row: 9,
        column: 'C',
        header: 'Date',
        value: '31/02/2027',
      },
      { code: 'invalid_time', sheet: 'Labs', row: 9, column: 'D' },
    ],
  });
});

test.each([
  ['A', 'L9', 'unknown_lecturer'],
  ['B', '', 'value_required'],
  ['B', '#REF!', 'formula_error'],
  ['C', '#N/A', 'formula_error'],
  ['D', '#SPILL!', 'formula_error'],
  ['B', 'x'.repeat(201), 'value_too_long'],
  ['C', '7.02E+04', 'converted_to_number'],
  ['E', 'Someday', 'invalid_weekday'],
  ['F', '', 'value_required'],
  ['F', '#N/A', 'formula_error'],
  ['F', '0900-0800', 'end_before_start'],
  ['G', '9-2', 'invalid_weeks'],
  ['G', '2-Sep', 'converted_to_date'],
  ['G', '09/02/2027', 'converted_to_date'],
  ['G', '2.1', 'converted_to_number'],
  ['G', '1-20', 'week_outside_semester'],
])('an error in column %s writes nothing (%#)', async (column, value, code) => {
  const validRow = ['L1', 'Optics', 'A', 'B2', 'Mon', '0800-0900', '1-2'];
  const invalidRow = validRow.with('ABCDEFG'.indexOf(column), value);
  expect(await importTimetable([WEEKLY_HEADER, validRow, invalidRow])).toMatchObject({
    status: 422,
    body: {
      code: 'import_has_errors',
      details: { errors: [{ code, sheet: 'list.csv', row: 3, column }] },
    },
  });
  expect(await listSessions()).toEqual([]);
});

test('a week range in a date cell is named as the cause', async () => {
  const row = ['L1', 'Optics', 'A', 'B2', 'Mon', '0800-0900', new Date('2027-02-09')];
  const report = await previewTimetable(await buildXlsx({ Spring: [WEEKLY_HEADER, row] }));
  expect(report.errors).toMatchObject([
    { code: 'converted_to_date', sheet: 'Spring', row: 2, column: 'G' },
  ]);
});

test('a printed grid is named as the cause', async () => {
  const report = await previewTimetable([
    ['Tuần 1'],
    ['Tiết', 'Thứ 2', 'Thứ 3', 'Thứ 4'],
    ['1', 'Optics', '', ''],
  ]);
  expect(report.errors).toMatchObject([{ code: 'printed_grid', row: 2, column: 'B' }]);
});

test('periods without a period table are named as the cause', async () => {
  await server.database.update(university).set({ periods: [] });
  const report = await previewTimetable([PERIOD_HEADER, ['L1', 'Optics', '2027-03-01', '123']]);
  expect(report.errors).toMatchObject([{ code: 'period_table_missing', row: 2, column: 'D' }]);
});

test('a date that fits both orders is refused in a file that uses both', async () => {
  const rows = ['18/03/2027', '03/19/2027', '03/04/2027'].map((date) => [
    'L1',
    'Optics',
    date,
    '8h',
    '9h',
  ]);
  const report = await previewTimetable([DATED_HEADER, ...rows]);
  expect(report.errors).toMatchObject([{ code: 'mixed_date_order', row: 4 }]);
});

describe.each([
  {
    name: 'dateOrder',
    rows: [DATED_HEADER, ['L1', 'Optics', '03/04/2027', '08:00', '09:00']],
    sessionsByAnswer: {
      day_first: '2027-04-03 08:00-09:00',
      month_first: '2027-03-04 08:00-09:00',
    },
  },
  {
    name: 'mondayNumber',
    rows: [WEEKLY_HEADER, ['L1', 'Optics', '', '', '2', '0800-0900', '1']],
    sessionsByAnswer: { 1: '2027-02-16 08:00-09:00', 2: '2027-02-15 08:00-09:00' },
  },
  {
    name: 'periodNotation',
    rows: [PERIOD_HEADER, ['L1', 'Optics', '2027-03-01', '12']],
    sessionsByAnswer: { digits: '2027-03-01 07:00-08:50', number: '2027-03-01 18:00-18:50' },
  },
  {
    name: 'firstWeekNumber',
    rows: [WEEKLY_HEADER, ['L1', 'Optics', '', '', 'Mon', '0800-0900', '26']],
    sessionsByAnswer: { 25: '2027-02-22 08:00-09:00' },
  },
  {
    name: 'unknownLecturers',
    rows: [DATED_HEADER, ['L1, GUEST', 'Optics', '2027-03-01', '08:00', '09:00']],
    sessionsByAnswer: { skip: '2027-03-01 08:00-09:00' },
  },
])('the question $name', ({ name, rows, sessionsByAnswer }) => {
  test('blocks the import until it is answered', async () => {
    expect(await previewTimetable(rows)).toMatchObject({
      errorCount: 1,
      questions: [{ name, row: 2, choices: expect.arrayContaining(Object.keys(sessionsByAnswer)) }],
    });
  });

  test.each(Object.entries(sessionsByAnswer))(
    'answered with %s gives %s',
    async (answer, expectedTimes) => {
      await importTimetable(rows, { [name]: answer });
      expect(await listSessions()).toEqual([`${expectedTimes} L1 Optics`]);
    },
  );
});
