import { expect, test } from 'vitest';

import { countLeaveDaysUsed } from '../../src/domains/request/balance-service.ts';
import { createHoliday } from '../factories/calendar.ts';
import { buildLeaveBody, createLeave, updateLeaveTypeRow } from '../factories/request.ts';
import { setUpTestServer } from '../support/server.ts';
import {
  buildRefusal,
  fetchItems,
  sendDecision,
  setUpUnit,
  submitAndApprove,
  submitRequest,
} from './calls.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);

const MORNING = { halfDay: true, halfDayPeriod: 'morning' };
const AFTERNOON = { halfDay: true, halfDayPeriod: 'afternoon' };
const sendLeave = (fields) => clients.lecturer.post('/requests', buildLeaveBody(fields));

test('leave over a weekend counts only its working days', async () => {
  expect(await sendLeave({ from: '2027-03-05', to: '2027-03-08' })).toMatchObject({
    status: 201,
    body: { status: 'pending', workingDayCount: 2, leaveTypeName: 'Annual leave' },
  });
});

test.each([
  ['leave_range_invalid', 'to', { from: '2027-03-09', to: '2027-03-08' }],
  ['leave_too_long', 'to', { from: '1900-01-01', to: '2099-12-31' }],
  ['leave_no_working_day', 'from', { from: '2027-03-06', to: '2027-03-07' }],
  ['leave_single_date_required', 'to', { ...MORNING, to: '2027-03-09' }],
  [
    'leave_single_date_required',
    'to',
    { leaveType: 'leave_early', time: '15:00', to: '2027-03-09' },
  ],
  ['half_day_period_required', 'halfDayPeriod', { halfDay: true }],
  ['permission_time_required', 'time', { leaveType: 'arrive_late' }],
  ['leave_type_unavailable', 'leaveType', { leaveType: 'sabbatical' }],
])('%s names payload.%s for %j', async (code, field, fields) => {
  expect(await sendLeave(fields)).toMatchObject(buildRefusal(code, `payload.${field}`));
});

test('a date that does not exist gets 400 naming the field', async () => {
  expect(await sendLeave({ from: '2027-02-30' })).toMatchObject({
    status: 400,
    body: { details: { field: 'payload.from' } },
  });
});

test('an archived type is refused', async () => {
  await updateLeaveTypeRow(server.database, 'annual', { archived: true });
  expect((await sendLeave()).body.code).toBe('leave_type_unavailable');
});

test('a type that requires an attachment is refused without one', async () => {
  await updateLeaveTypeRow(server.database, 'sick', { requiresAttachment: true });
  expect(await sendLeave({ leaveType: 'sick' })).toMatchObject(
    buildRefusal('attachment_required', 'attachmentFileId'),
  );
});

test('leave that overlaps approved leave is refused', async () => {
  await submitAndApprove(clients, buildLeaveBody({ from: '2027-03-03', to: '2027-03-05' }));
  expect(await sendLeave({ from: '2027-03-04', to: '2027-03-06' })).toMatchObject(
    buildRefusal('leave_overlap', 'payload.from'),
  );
});

test('a morning and an afternoon of one date do not overlap', async () => {
  await sendLeave(MORNING);
  expect((await sendLeave(AFTERNOON)).status).toBe(201);
});

test('a withdrawal releases the dates', async () => {
  await clients.lecturer.post(`/requests/${(await sendLeave()).body.id}/withdraw`);
  expect((await sendLeave()).status).toBe(201);
});

test('a rejection releases the dates', async () => {
  await sendDecision(clients.head, (await sendLeave()).body.id, 'rejected', 'Exam week');
  expect((await sendLeave()).status).toBe(201);
});

test('of 50 concurrent overlapping requests one is stored and the rest get 422', async () => {
  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) => sendLeave({ to: `2027-03-${10 + (index % 20)}` })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(422)]);
  expect(await fetchItems(clients.lecturer, '/requests')).toHaveLength(1);
});

test('the database refuses overlapping intervals', async () => {
  await createLeave(server.database, members.lecturer);
  await expect(createLeave(server.database, members.lecturer)).rejects.toMatchObject({
    cause: { constraint: 'leave_intervals_no_overlap' },
  });
});

test('a repeated idempotencyKey returns the first request', async () => {
  const body = { ...buildLeaveBody(), idempotencyKey: 'key-1' };
  const [first, second] = await Promise.all([
    submitRequest(clients.lecturer, body),
    submitRequest(clients.lecturer, body),
  ]);
  expect(second.id).toBe(first.id);
});

test('a holiday that HR adds later lowers the count and the used days', async () => {
  await createHoliday(server.database, { date: '2027-04-30' });
  await createHoliday(server.database, { date: '2027-05-03' });
  const request = await submitAndApprove(
    clients,
    buildLeaveBody({ from: '2027-04-28', to: '2027-05-04' }),
  );
  expect(request.workingDayCount).toBe(3);
  await clients.hrAdmin.post('/holidays', { date: '2027-04-29', name: 'Bridge day' });
  expect(await fetchItems(clients.lecturer, '/requests')).toMatchObject([{ workingDayCount: 2 }]);
  expect(await fetchItems(clients.lecturer, '/leave-balances')).toMatchObject([{ usedDays: 2 }]);
});

test('the balance separates used, pending and remaining days', async () => {
  await submitAndApprove(clients, buildLeaveBody(MORNING));
  await sendLeave({ from: '2027-03-09', to: '2027-03-10' });
  expect(await fetchItems(clients.lecturer, '/leave-balances')).toMatchObject([
    { leaveType: 'annual', year: 2027, usedDays: 0.5, pendingDays: 2, remainingDays: 11.5 },
  ]);
});

test('with 2 days remaining and 2 pending, the preview of 2 more exceeds the balance by 2', async () => {
  await submitAndApprove(clients, buildLeaveBody({ from: '2027-03-08', to: '2027-03-19' }));
  await sendLeave({ from: '2027-03-22', to: '2027-03-23' });
  const { body } = await clients.lecturer.get(
    '/leave-preview?leaveType=annual&from=2027-03-24&to=2027-03-25',
  );
  expect(body).toMatchObject({ workingDayCount: 2, balances: [{ exceededDays: 2 }] });
});

test('a request that exceeds the balance is stored, and the approver sees the excess', async () => {
  await sendLeave({ from: '2027-03-08', to: '2027-03-26' });
  expect(await fetchItems(clients.head, '/approvals')).toMatchObject([
    { request: { balances: [{ requestedDays: 15, pendingDays: 0, exceededDays: 3 }] } },
  ]);
});

test('days count in the year where they fall', async () => {
  const { body } = await sendLeave({ from: '2027-12-30', to: '2028-01-03' });
  expect(body.balances).toMatchObject([
    { year: 2027, requestedDays: 2 },
    { year: 2028, requestedDays: 1 },
  ]);
});

test('the days used in a range omit permissions, pending leave and days outside it', async () => {
  await submitAndApprove(clients, buildLeaveBody({ from: '2027-03-04', to: '2027-03-09' }));
  await submitAndApprove(
    clients,
    buildLeaveBody({ leaveType: 'official_business', from: '2027-03-10' }),
  );
  await sendLeave({ from: '2027-03-11' });
  const range = { from: '2027-03-08', to: '2027-03-31' };
  expect(await countLeaveDaysUsed(server.database, members.lecturer.id, range)).toBe(2);
});
