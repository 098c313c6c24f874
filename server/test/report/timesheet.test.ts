import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, test } from 'vitest';

import { leaveTypes } from '../../src/database/schema/request.ts';
import { staff } from '../../src/database/schema/staff.ts';
import { finalizeAttendanceDays } from '../../src/domains/attendance/recompute-service.ts';
import { createAttendanceRecord } from '../factories/attendance.ts';
import { buildExplanationBody, createLeave, createOvertime } from '../factories/request.ts';
import {
  createHrAdmin,
  createStaff,
  createUnitHead,
  updateStaffRow,
  updateUnitRow,
} from '../factories/staff.ts';
import { createSemester, createTeachingSession } from '../factories/teaching.ts';
import { setUpTestServer } from '../support/server.ts';
import { parseCampusTime } from '../support/time.ts';
import { listDayCodes, readWorkbook } from './workbook.ts';

const server = setUpTestServer();
let head, unitId, headApi;

beforeEach(async () => {
  head = await createUnitHead(server.database, { staffCode: 'H1', fullName: 'Phạm Hà' });
  unitId = head.unitId;
  headApi = await server.signIn(head);
});

async function getPage(query = {}) {
  const parameters = new URLSearchParams({ month: '2027-03', unitId, ...query });
  return (await headApi.get(`/timesheet?${parameters}`)).body;
}

const getEntry = async (month = '2027-03') => (await getPage({ month })).items[0];
const listNames = ({ items }) => items.map(({ fullName }) => fullName);
const readUnitWorkbook = (language) =>
  readWorkbook(headApi, { month: '2027-03', unitId }, language);

function createRecord(date, status, values = {}) {
  return createAttendanceRecord(server.database, { staffId: head.id, date, status, ...values });
}

async function createSession(campusTime) {
  const { id: semesterId } = await createSemester(server.database);
  const startsAt = parseCampusTime(campusTime);
  await createTeachingSession(server.database, { staffId: head.id, semesterId, startsAt });
}

describe.each(['/timesheet', '/timesheet/summary', '/timesheet/workbook'])('GET %s', (path) => {
  const getStatus = async (api, query) => (await api.get(`${path}?month=2027-03${query}`)).status;

  test('a lecturer is refused their own unit', async () => {
    const api = await server.signIn(await createStaff(server.database, { unitId }));
    expect(await getStatus(api, `&unitId=${unitId}`)).toBe(403);
  });

  test('a head is refused another unit and the university', async () => {
    const outsider = await createStaff(server.database);
    expect(await getStatus(headApi, `&unitId=${outsider.unitId}`)).toBe(403);
    expect(await getStatus(headApi, '')).toBe(403);
  });

  test('HR reads the university, and gets 404 for an unknown unit', async () => {
    const api = await server.signIn(await createHrAdmin(server.database));
    expect(await getStatus(api, '')).toBe(200);
    expect(await getStatus(api, `&unitId=${head.id}`)).toBe(404);
  });

  test('a malformed month gets 400', async () => {
    expect((await headApi.get(`${path}?month=2027-13&unitId=${unitId}`)).status).toBe(400);
  });
});

describe('list', () => {
  test('it has the members of the unit who were employed in the month', async () => {
    const createMember = (values) => createStaff(server.database, { unitId, ...values });
    await createMember({
      fullName: 'Left in March',
      active: false,
      deactivationDate: '2027-03-01',
    });
    await createMember({ active: false, startDate: '2027-01-01', deactivationDate: '2027-02-28' });
    await createMember({ startDate: '2027-04-01' });
    await createStaff(server.database);
    expect(listNames(await getPage())).toEqual(['Left in March', 'Phạm Hà']);
  });

  test('it pages in Vietnamese alphabetical order', async () => {
    for (const fullName of ['Vũ An', 'Đỗ Bình'])
      await createStaff(server.database, { unitId, fullName });
    const firstPage = await getPage({ limit: 2 });
    const secondPage = await getPage({ limit: 2, cursor: firstPage.nextCursor });
    expect([firstPage, secondPage].map(listNames)).toEqual([['Đỗ Bình', 'Phạm Hà'], ['Vũ An']]);
  });

  test.each(['do binh', 'gv042'])('the search %j finds a person', async (search) => {
    await createStaff(server.database, { unitId, fullName: 'Đỗ Bình', staffCode: 'GV042' });
    expect(listNames(await getPage({ search }))).toEqual(['Đỗ Bình']);
  });
});

describe('figures', () => {
  test('a day with a pending explanation counts as a pending request, not as unexplained', async () => {
    await createRecord('2027-03-01', 'late');
    await headApi.post('/requests', buildExplanationBody({ issue: 'late' }));
    expect(await getEntry()).toMatchObject({ unexplainedDayCount: 0, pendingRequestCount: 1 });
  });

  test('an absence that HR has confirmed is absent but not unexplained', async () => {
    const hrApi = await server.signIn(await createHrAdmin(server.database));
    const correction = { status: 'missing', reason: 'Confirmed by the unit' };
    await hrApi.put(`/staff/${head.id}/attendance/2027-03-01/correction`, correction);
    expect(await getEntry()).toMatchObject({ absentDays: 1, unexplainedDayCount: 0 });
  });

  test('pending leave is open in each month that it touches', async () => {
    await createLeave(server.database, head, { from: '2027-03-31', to: '2027-04-01' });
    const entries = await Promise.all(['2027-03', '2027-04', '2027-05'].map(getEntry));
    expect(entries.map(({ pendingRequestCount }) => pendingRequestCount)).toEqual([1, 1, 0]);
  });

  test('approved leave is split between its months', async () => {
    const period = { from: '2027-03-31', to: '2027-04-05' };
    await createLeave(server.database, head, { status: 'approved', ...period });
    expect(await Promise.all(['2027-03', '2027-04'].map(getEntry))).toMatchObject([
      { leaves: [{ dayCount: 1 }] },
      { leaves: [{ dayCount: 3 }] },
    ]);
  });

  test('leave before the start date or after deactivation is not counted', async () => {
    const member = await createStaff(server.database, { unitId, fullName: 'Đỗ Bình' });
    const period = { from: '2027-03-01', to: '2027-03-12' };
    await createLeave(server.database, member, { status: 'approved', ...period });
    await updateStaffRow(server.database, member.id, {
      startDate: '2027-03-03',
      active: false,
      deactivationDate: '2027-03-04',
    });
    expect((await getEntry()).leaves).toMatchObject([{ dayCount: 2 }]);
  });

  test('pending overtime adds no hours', async () => {
    await createOvertime(server.database, head);
    expect((await getEntry()).overtimeHours).toEqual({ working: 0, rest: 0, holiday: 0 });
  });

  test("a class belongs to its month in the university's time zone", async () => {
    await createSession('2027-04-01 06:45');
    server.setTime('2027-04-01 12:00');
    expect(await Promise.all(['2027-03', '2027-04'].map(getEntry))).toMatchObject([
      { teachingHours: 0 },
      { teachingHours: 2 },
    ]);
  });

  test('in timetable mode only the days with a class are required', async () => {
    await updateUnitRow(server.database, unitId, { attendanceMode: 'timetable' });
    await createSession('2027-03-02 12:30');
    await createSession('2027-03-05 08:00');
    server.setTime('2027-03-08 07:00');
    await finalizeAttendanceDays(server.context);
    expect(await getEntry()).toMatchObject({ requiredDays: 2, absentDays: 2 });
  });
});

describe('workbook', () => {
  test.each(['=SUM(A1:A9)', '<b>Lê & "Hà"</b>', 'A_x0042_C'])(
    'the name %s and the staff code 0012 stay text',
    async (fullName) => {
      await createStaff(server.database, { unitId, fullName, staffCode: '0012' });
      const { sheets, bytes } = await readUnitWorkbook();
      const expected = { 'Staff code': '0012', 'Full name': fullName };
      expect([sheets.Days[0], sheets.Summary[0]]).toMatchObject([expected, expected]);
      for (const part of Object.values(unzipSync(bytes)))
        expect(strFromU8(part)).not.toMatch(/<f[ >]/);
    },
  );

  test('a control character, which XML cannot hold, becomes a space', async () => {
    await createStaff(server.database, { unitId, fullName: 'Lê\vHà', staffCode: '0012' });
    expect((await readUnitWorkbook()).sheets.Days[0]['Full name']).toBe('Lê Hà');
  });

  test("sheet names, headers and codes are in the reader's language", async () => {
    await createRecord('2027-03-01', 'late');
    await createLeave(server.database, head, { status: 'approved', from: '2027-03-02' });
    const { sheets } = await readUnitWorkbook('vi');
    expect(listDayCodes(sheets['Theo ngày'][0]).slice(0, 2)).toEqual(['M', 'P']);
    expect(sheets['Tổng hợp']).toMatchObject([{ 'Số lần đi muộn': 1, 'Phép năm': 1 }]);
  });

  test("HR's own leave type has a code, a legend row and a column", async () => {
    const names = { en: 'Sabbatical', vi: 'Sabbatical' };
    await server.database.insert(leaveTypes).values({ code: 'sabbatical', names });
    const leave = { status: 'approved', from: '2027-03-01', leaveType: 'sabbatical' };
    await createLeave(server.database, head, leave);
    const { sheets } = await readUnitWorkbook();
    expect(listDayCodes(sheets.Days[0])[0]).toBe('T1');
    expect(sheets.Legend).toContainEqual({ Code: 'T1', Meaning: 'Sabbatical' });
    expect(sheets.Summary).toMatchObject([{ Sabbatical: 1 }]);
  });

  test('staff in several batches each have one row, ordered by staff code', async () => {
    const staffCodes = Array.from({ length: 250 }, (_, index) => String(index).padStart(3, '0'));
    await server.database.insert(staff).values(
      staffCodes.toReversed().map((staffCode) => ({
        unitId,
        staffCode,
        fullName: 'Lê Hà',
        email: `${staffCode}@example.edu`,
        startDate: '2027-03-01',
      })),
    );
    const { sheets } = await readUnitWorkbook();
    for (const rows of [sheets.Days, sheets.Summary]) {
      expect(rows.map((row) => row['Staff code'])).toEqual([...staffCodes, 'H1']);
    }
  });
});
