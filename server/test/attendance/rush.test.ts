import { beforeEach, expect, test } from 'vitest';

import { createAttendanceRecord } from '../factories/attendance.ts';
import { createStaff, createUnit } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { fetchRecords, sendCheckIn } from './calls.ts';

/** More than one batch holds. */
const STAFF_COUNT = 30;

const server = setUpTestServer();
let staffIds;
let apis;

beforeEach(async () => {
  const { id: unitId } = await createUnit(server.database);
  const members = await Promise.all(
    Array.from({ length: STAFF_COUNT }, () => createStaff(server.database, { unitId })),
  );
  staffIds = members.map(({ id }) => id);
  apis = await Promise.all(members.map((member) => server.signIn(member)));
});

test('people who check in at once each get their own record', async () => {
  const responses = await Promise.all(apis.map((api) => sendCheckIn(api)));
  expect(responses.map(({ body }) => body.staffId)).toEqual(staffIds);
});

test("one person's second check-in fails alone among concurrent ones", async () => {
  await sendCheckIn(apis[0]);
  const responses = await Promise.all(apis.map((api) => sendCheckIn(api)));
  expect(responses.map(({ body }) => body.code ?? body.staffId)).toEqual(
    staffIds.with(0, 'already_checked_in'),
  );
});

test('people who read their history at once each get their own', async () => {
  for (const staffId of staffIds) {
    await createAttendanceRecord(server.database, {
      staffId,
      date: '2027-03-01',
      status: 'present',
    });
  }
  const histories = await Promise.all(apis.map((api) => fetchRecords(api)));
  expect(histories.flat().map(({ staffId }) => staffId)).toEqual(staffIds);
});
