import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { buildExplanationBody } from '../factories/request.ts';
import { fetchItems, setUpUnit, submitAndApprove } from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';
import { getIsoInstant } from '../support/time.ts';
import { addAndRemoveHoliday, fetchRecord, finalizeDaysAt, sendCheckIn } from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

const MISSING_DATE = '2027-03-01';
const SATURDAY = '2027-03-06';
const TODAY = '2027-03-08';
const REASON = 'Invigilated at the exam hall';

function sendCorrection({
  api = clients.hrAdmin,
  staffId = members.lecturer.id,
  date = MISSING_DATE,
  ...fields
} = {}) {
  return api.put(`/staff/${staffId}/attendance/${date}/correction`, {
    status: 'present',
    reason: REASON,
    ...fields,
  });
}

const fetchOwnRecord = (date = MISSING_DATE) => fetchRecord(clients.lecturer, date);

beforeEach(() => finalizeDaysAt(server, `${TODAY} 09:00`));

test('the person sees the new status, the reason and its author', async () => {
  await sendCorrection();
  expect(await fetchOwnRecord()).toMatchObject({
    status: 'present',
    missingReason: null,
    correction: { reason: REASON, authorName: members.hrAdmin.fullName },
  });
});

test('the audit log has the old and new status, the date and the reason', async () => {
  await sendCorrection();
  const [entry] = await fetchItems(clients.hrAdmin, '/audit-entries?entityType=attendance_day');
  expect(entry.changes).toEqual(
    expect.arrayContaining([
      { field: 'attendanceStatus', oldValue: 'missing', newValue: 'present' },
      { field: 'date', oldValue: null, newValue: MISSING_DATE },
      { field: 'reason', oldValue: null, newValue: REASON },
    ]),
  );
});

test("the person's notification leads to the record", async () => {
  await sendCorrection();
  const [{ title, refId }] = await fetchItems(clients.lecturer, '/notifications');
  expect(title).toBe('HR marked 1 Mar as present');
  expect((await clients.lecturer.get(`/attendance/${refId}`)).body.date).toBe(MISSING_DATE);
});

test('a correction outranks an approved explanation', async () => {
  await submitAndApprove(clients, buildExplanationBody());
  await sendCorrection({ status: 'missing', missingReason: 'early_leave' });
  expect(await fetchOwnRecord()).toMatchObject({ status: 'missing', missingReason: 'early_leave' });
});

test('a correction survives a recomputation of its day', async () => {
  await sendCorrection();
  await addAndRemoveHoliday(server, clients.hrAdmin, MISSING_DATE);
  expect((await fetchOwnRecord()).status).toBe('present');
});

test('a check-in after a correction of today keeps both', async () => {
  await sendCorrection({ date: TODAY });
  expect((await sendCheckIn(clients.lecturer)).body).toMatchObject({
    status: 'present',
    checkIn: getIsoInstant(`${TODAY} 09:00`),
  });
});

test.each([
  [MISSING_DATE, 'missing'],
  [SATURDAY, undefined],
])('removing the correction of %s restores the status %s', async (date, expectedStatus) => {
  await sendCorrection({ date });
  expect((await sendCorrection({ date, status: null })).status).toBe(204);
  expect((await fetchOwnRecord(date))?.status).toBe(expectedStatus);
});

test('a corrected day cannot be explained', async () => {
  await sendCorrection({ status: 'late' });
  expect((await clients.lecturer.post('/requests', buildExplanationBody())).body.code).toBe(
    'day_corrected',
  );
});

test.each([
  ['a blank reason', () => ({ reason: '  ' }), 400],
  ['the status leave', () => ({ status: 'leave' }), 400],
  ['a future date', () => ({ date: '2027-03-09' }), 422],
  ['a date before the start date', () => ({ date: '2027-02-26' }), 422],
  ['an unknown person', () => ({ staffId: randomUUID() }), 404],
  ["the administrator's own day", () => ({ staffId: members.hrAdmin.id.toUpperCase() }), 403],
  ['a head as its author', () => ({ api: clients.head }), 403],
])('a correction with %s is refused', async (_name, buildFields, expectedStatus) => {
  expect((await sendCorrection(buildFields())).status).toBe(expectedStatus);
});
