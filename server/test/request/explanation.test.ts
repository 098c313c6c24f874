import { expect, test } from 'vitest';

import { finalizeAttendanceDays } from '../../src/domains/attendance/recompute-service.ts';
import { fetchDay, fetchRecord, sendCheckIn, sendCheckOut } from '../attendance/calls.ts';
import { createAttendanceRecord } from '../factories/attendance.ts';
import { buildExplanationBody } from '../factories/request.ts';
import { setUpTestServer } from '../support/server.ts';
import { getIsoInstant } from '../support/time.ts';
import { buildRefusal, fetchItems, sendDecision, setUpUnit, submitAndApprove } from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

const sendExplanation = (fields) =>
  clients.lecturer.post('/requests', buildExplanationBody(fields));
const fetchExplainableDays = () => fetchItems(clients.lecturer, '/attendance/explainable-days');

function createDay(date = '2027-03-01', status = 'missing') {
  return createAttendanceRecord(server.database, { staffId: members.lecturer.id, date, status });
}

test('an approved explanation makes a missing day present', async () => {
  server.setTime('2027-03-02 08:00');
  await finalizeAttendanceDays(server.context);
  await submitAndApprove(clients, buildExplanationBody());
  expect(await fetchRecord(clients.lecturer, '2027-03-01')).toMatchObject({
    status: 'present',
    missingReason: null,
  });
});

test('an explained late day stays present with its time after the check-out and the end of the day', async () => {
  server.setTime('2027-03-01 07:50');
  await sendCheckIn(clients.lecturer);
  await submitAndApprove(clients, buildExplanationBody({ issue: 'late' }));
  server.setTime('2027-03-01 17:00');
  await sendCheckOut(clients.lecturer);
  server.setTime('2027-03-02 00:15');
  await finalizeAttendanceDays(server.context);
  expect(await fetchRecord(clients.lecturer, '2027-03-01')).toMatchObject({
    status: 'present',
    checkIn: getIsoInstant('2027-03-01 07:50'),
  });
});

test('a day without a check-out can be explained on the next day', async () => {
  await sendCheckIn(clients.lecturer);
  server.setTime('2027-03-02 06:30');
  await finalizeAttendanceDays(server.context);
  expect(await fetchExplainableDays()).toMatchObject([
    { date: '2027-03-01', missingReason: 'no_check_out', suggestedIssue: 'missing_check' },
  ]);
});

test('the explainable days are the late and missing ones of the last 30 days', async () => {
  await createDay('2027-01-29');
  await createDay('2027-01-30');
  await createDay('2027-02-25', 'present');
  await createDay('2027-02-26', 'late');
  expect(await fetchExplainableDays()).toMatchObject([
    { date: '2027-02-26' },
    { date: '2027-01-30' },
  ]);
});

test.each([
  ['explanation_not_allowed', '2027-03-01', 'present'],
  ['explanation_too_old', '2027-01-29', 'missing'],
])('%s refuses %s with status %s', async (code, date, status) => {
  await createDay(date, status);
  expect(await sendExplanation({ date })).toMatchObject(buildRefusal(code, 'payload.date'));
});

test('a day that has not ended and has no check-in cannot be explained', async () => {
  server.setTime('2027-03-01 20:00');
  expect((await sendExplanation()).body.code).toBe('explanation_not_allowed');
});

test('of two concurrent explanations of a date, one is stored', async () => {
  await createDay();
  const responses = await Promise.all([sendExplanation(), sendExplanation()]);
  expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'explanation_already_pending',
    'pending',
  ]);
});

test('History shows a pending explanation in place of Explain', async () => {
  await createDay();
  const { body } = await sendExplanation();
  expect(await fetchDay(clients.lecturer, '2027-03-01')).toMatchObject({
    canExplain: false,
    explanation: { requestId: body.id, status: 'pending' },
  });
});

test('a day can be explained again after a rejection', async () => {
  await createDay();
  await sendDecision(clients.head, (await sendExplanation()).body.id, 'rejected', 'Add proof');
  expect(await fetchExplainableDays()).toMatchObject([{ date: '2027-03-01', status: 'missing' }]);
});

test('approved added work shows in History on its own date', async () => {
  await createDay();
  await submitAndApprove(
    clients,
    buildExplanationBody({ addedWorkDate: '2027-02-27', addedWorkHours: 2.5 }),
  );
  expect((await fetchDay(clients.lecturer, '2027-02-27')).addedWorkHours).toBe(2.5);
});

test('pending added work is not credited', async () => {
  await createDay();
  await sendExplanation({ addedWorkHours: 8 });
  expect((await fetchDay(clients.lecturer, '2027-03-01')).addedWorkHours).toBe(0);
});

test('added work without a date is for the explained day', async () => {
  await createDay();
  expect((await sendExplanation({ addedWorkHours: 8 })).body.payload.addedWorkDate).toBe(
    '2027-03-01',
  );
});

test.each([
  ['added_work_hours_invalid', 'addedWorkHours', { addedWorkHours: 8.5 }],
  ['added_work_hours_invalid', 'addedWorkHours', { addedWorkHours: -1 }],
  ['added_work_hours_invalid', 'addedWorkHours', { addedWorkDate: '2027-03-01' }],
  ['added_work_date_invalid', 'addedWorkDate', { addedWorkDate: '2027-03-02', addedWorkHours: 1 }],
])('%s names payload.%s for %j', async (code, field, fields) => {
  await createDay();
  expect(await sendExplanation(fields)).toMatchObject(buildRefusal(code, `payload.${field}`));
});

test("the approver sees the day's times and flags", async () => {
  server.setTime('2027-03-01 07:50');
  await sendCheckIn(clients.lecturer, { isCameraDenied: true });
  await sendExplanation({ issue: 'late' });
  const [{ request }] = await fetchItems(clients.head, '/approvals');
  expect(request.record).toMatchObject({
    checkIn: getIsoInstant('2027-03-01 07:50'),
    flags: ['camera_denied'],
  });
});

test('added work on one date is limited to 8 hours across explanations', async () => {
  await createDay('2027-02-26');
  await createDay();
  await sendExplanation({ addedWorkHours: 5 });
  const fields = { date: '2027-02-26', addedWorkDate: '2027-03-01', addedWorkHours: 4 };
  expect(await sendExplanation(fields)).toMatchObject(
    buildRefusal('added_work_limit_exceeded', 'payload.addedWorkHours'),
  );
});
