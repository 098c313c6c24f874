import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { auditEntries } from '../../src/database/schema/audit.ts';
import { university } from '../../src/database/schema/calendar.ts';
import { staff, units } from '../../src/database/schema/staff.ts';
import { createHrAdmin, createStaff, createUnit } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { buildCsv, buildXlsx, FILE_ENCODERS, sendImport } from './files.ts';

const HEADER = ['Staff code', 'Full name', 'E-mail', 'Unit', 'Phone'];
const MAI = ['CB1', 'Đỗ Thị Mai', 'mai@example.edu', 'Khoa Hóa học', ''];

const server = setUpTestServer();
let api;
let admin;
let unit;

beforeEach(async () => {
  admin = await createHrAdmin(server.database);
  unit = await createUnit(server.database, { name: 'Khoa Hóa học' });
  api = await server.signIn(admin);
});

const importRows = (rows, query = {}) =>
  sendImport(api, 'staff', buildCsv([HEADER, ...rows]), query);
const listLecturers = () =>
  server.database.select().from(staff).where(eq(staff.role, 'lecturer')).orderBy(staff.staffCode);

test.each(FILE_ENCODERS)('a printed staff list is read from %s', async (_name, encodeFile) => {
  const file = await encodeFile([
    ['BẢNG KÊ NHÂN SỰ, THÁNG 3'],
    [''],
    ['TT', 'MÃ CÁN BỘ', 'Họ và tên', 'Ngày sinh', 'Đơn vị', 'Chức danh', 'Điện thoại', 'Email (*)'],
    [
      '1',
      'CB1',
      'Đỗ Thị Mai',
      '19/07/1975',
      'Khoa Hóa học',
      'Giảng viên',
      '0911222333',
      'mai@example.edu',
    ],
    [''],
    ['2', 'CB2', 'Vũ Quốc Bảo', '2/9/88', 'KHOA HOÁ HỌC ', '', '', ' Bao@Example.edu'],
    ['3', 'CB3', 'Hồ Gia Hân', '1990-01-05', 'khoa hoa hoc', '', '', 'han@example.edu'],
    ['', 'Tổng cộng', '3', '', '', '', '', 'Trưởng phòng'],
  ]);
  const { body } = await sendImport(api, 'staff', file);
  expect(body).toMatchObject({
    createdCount: 3,
    skippedRows: [{ code: 'not_a_record', row: 8 }],
    ignoredColumns: ['TT'],
  });
  expect(await listLecturers()).toMatchObject([
    {
      fullName: 'Đỗ Thị Mai',
      unitId: unit.id,
      phone: '0911222333',
      title: 'Giảng viên',
      startDate: '2027-03-01',
    },
    { email: 'bao@example.edu', unitId: unit.id, dateOfBirth: '1988-09-02' },
    { staffCode: 'CB3', unitId: unit.id, dateOfBirth: '1990-01-05' },
  ]);
});

test.each([
  ['Họ đệm', 'Tên', 'Đỗ Thị', 'Mai'],
  ['Họ và tên', 'Tên', 'Đỗ Thị Mai', 'Mai'],
  ['Họ và tên', '', 'Đỗ Thị', 'Mai'],
])(
  'a name under the headers %j and %j is read whole',
  async (firstHeader, secondHeader, ...nameCells) => {
    const file = buildCsv([
      ['Mã CB', firstHeader, secondHeader, 'Email', 'Khoa'],
      ['CB1', ...nameCells, 'mai@example.edu', unit.name],
    ]);
    await sendImport(api, 'staff', file, { unnamedColumn: 'given_name' });
    expect(await listLecturers()).toMatchObject([{ fullName: 'Đỗ Thị Mai' }]);
  },
);

test('an unnamed column after the name raises a question', async () => {
  const file = buildCsv([HEADER.toSpliced(2, 0, ''), MAI.toSpliced(1, 1, 'Đỗ Thị', 'Mai')]);
  const { body } = await sendImport(api, 'staff', file, { dryRun: true });
  expect(body).toMatchObject({
    errorCount: 1,
    questions: [{ name: 'unnamedColumn', column: 'C', value: 'Mai' }],
  });
});

test('a phone number that was exported as a decimal is restored', async () => {
  await importRows([MAI.with(4, '911222333.0')]);
  expect(await listLecturers()).toMatchObject([{ phone: '0911222333' }]);
});

test('a preview shows old and new values and writes nothing', async () => {
  await importRows([MAI]);
  const { body } = await importRows([MAI.with(1, 'Đỗ Mai')], { dryRun: true });
  expect(body.changes).toMatchObject([
    {
      action: 'updated',
      fields: [{ field: 'fullName', oldValue: 'Đỗ Thị Mai', newValue: 'Đỗ Mai' }],
    },
  ]);
  expect(await listLecturers()).toMatchObject([{ fullName: 'Đỗ Thị Mai' }]);
});

test('importing a file twice changes nothing', async () => {
  await importRows([MAI]);
  expect((await importRows([MAI])).body).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
  });
});

test('an import that changes nothing is not logged', async () => {
  await importRows([MAI]);
  await importRows([MAI]);
  expect(await server.database.select().from(auditEntries)).toMatchObject([
    { entityType: 'staff_import' },
  ]);
});

test('an import sends no mail', async () => {
  await importRows([MAI]);
  await server.runDelayedJobs();
  expect(server.sentMails).toEqual([]);
});

test('a changed person is logged with old and new values', async () => {
  await importRows([MAI]);
  await createUnit(server.database, { name: 'Library' });
  await importRows([MAI.with(3, 'Library')]);
  expect(
    await server.database.select().from(auditEntries).where(eq(auditEntries.entityType, 'staff')),
  ).toMatchObject([
    {
      action: 'updated',
      changes: [{ field: 'unit', oldValue: 'Khoa Hóa học', newValue: 'Library' }],
    },
  ]);
});

test('blank cells, lost zeros, absent people and deactivation are left as stored', async () => {
  const members = [
    await createStaff(server.database, {
      staffCode: '007',
      phone: '0123',
      active: false,
      unitId: unit.id,
    }),
    await createStaff(server.database),
  ];
  await importRows([['7', members[0].fullName, members[0].email, unit.name, '']]);
  expect(await listLecturers()).toEqual(members);
});

test('the administrator is matched by e-mail, takes the new code and keeps the role', async () => {
  await importRows([MAI.with(2, admin.email)]);
  expect(await server.database.select().from(staff)).toMatchObject([
    { id: admin.id, staffCode: 'CB1', role: 'hr_admin' },
  ]);
});

test('a corrected e-mail address revokes the link that went to the old one', async () => {
  await importRows([MAI]);
  await server.anonymous.post('/auth/reset', { email: 'mai@example.edu' });
  await server.runJobs();
  const [, token] = /token=([\w-]+)/.exec(server.sentMails[0].text);
  await importRows([MAI.with(2, 'mai.do@example.edu')]);
  const response = await server.anonymous.post('/auth/reset/confirm', {
    token,
    password: 'a long new password',
  });
  expect(response.status).toBe(422);
});

test('a preview lists a new unit once', async () => {
  const rows = [MAI.with(3, 'Library'), ['CB2', 'Bảo', 'bao@example.edu', 'LIBRARY']];
  expect((await importRows(rows, { dryRun: true })).body).toMatchObject({
    createdCount: 2,
    newUnits: [{ name: 'Library', staffCount: 2 }],
    errors: [{ code: 'unknown_unit', row: 2, column: 'D' }],
  });
});

test('a new unit without a campus point blocks the import', async () => {
  expect((await importRows([MAI.with(3, 'Library')])).status).toBe(422);
});

test('a campus point creates the new units', async () => {
  await importRows([MAI.with(3, 'Library')], { campusLat: 10.5, campusLng: 106.25 });
  const [member] = await listLecturers();
  expect(
    await server.database.select().from(units).where(eq(units.id, member.unitId)),
  ).toMatchObject([{ name: 'Library', campusLat: 10.5, campusLng: 106.25 }]);
});

test.each([
  { campusLat: 10 },
  { campusLat: 91, campusLng: 0 },
  { campusLat: '', campusLng: '' },
  { dryRun: 'maybe' },
])('the query %j gets 400', async (query) => {
  expect((await importRows([MAI], query)).status).toBe(400);
});

test.each([
  ['invalid_email', 'C', ['CB2', 'Bảo', 'bao at example.edu', 'Khoa Hóa học']],
  ['value_required', 'C', ['CB2', 'Bảo', '', 'Khoa Hóa học']],
  ['value_required', 'A', ['', 'Bảo', 'bao@example.edu', 'Khoa Hóa học']],
  ['duplicate_staff', 'A', ['cb1', 'Bảo', 'bao@example.edu', 'Khoa Hóa học']],
  ['duplicate_staff', 'C', ['CB2', 'Bảo', 'MAI@example.edu', 'Khoa Hóa học']],
  ['archived_unit', 'D', ['CB2', 'Bảo', 'bao@example.edu', 'Closed']],
  ['converted_to_number', 'E', ['CB2', 'Bảo', 'bao@example.edu', 'Khoa Hóa học', '8.49E+10']],
])('%s in column %s writes nothing', async (code, column, row) => {
  await createUnit(server.database, { name: 'Closed', archived: true });
  const { body } = await importRows([MAI, row]);
  expect(body.details.errors).toMatchObject([{ code, sheet: 'list.csv', row: 3, column }]);
  expect(await listLecturers()).toEqual([]);
});

test("one person's code with another's e-mail address is refused", async () => {
  await importRows([MAI]);
  const { body } = await importRows([MAI.with(2, admin.email)]);
  expect(body.details.errors).toMatchObject([{ code: 'email_taken' }]);
});

test('a new code that two rows share is refused when one of them matches by e-mail', async () => {
  const { body } = await importRows([MAI.with(2, admin.email), MAI]);
  expect(body).toMatchObject({
    details: { errors: [{ code: 'duplicate_staff', row: 3, column: 'A' }] },
  });
});

describe('outside Vietnam', () => {
  async function importNumericPhone(query = {}) {
    await server.database.update(university).set({ timeZone: 'Europe/London' });
    const file = await buildXlsx({ Staff: [HEADER, MAI.with(4, 7700900123)] });
    return sendImport(api, 'staff', file, query);
  }

  test('a numeric phone cell raises a question', async () => {
    const { body } = await importNumericPhone();
    expect(body.details.questions).toMatchObject([
      { name: 'phoneZero', sheet: 'Staff', row: 2, column: 'E' },
    ]);
  });

  test('phoneZero=restore adds the leading zero', async () => {
    await importNumericPhone({ phoneZero: 'restore' });
    expect(await listLecturers()).toMatchObject([{ phone: '07700900123' }]);
  });
});
