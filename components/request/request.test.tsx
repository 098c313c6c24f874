import { screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildErrorReply } from '@/testing/FakeApi';
import { buildAccount } from '@/testing/fixtures/account';
import { buildAttendanceRecord } from '@/testing/fixtures/attendance';
import { buildLeaveRequest, buildLeaveType, buildProjection } from '@/testing/fixtures/request';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

async function renderScreen(url: string, replies = {}) {
  const device = await createTestDevice();
  const allReplies = {
    'GET /leave-types': { items: [buildLeaveType()] },
    'GET /requests': { items: [], nextCursor: null },
    'POST /requests': buildLeaveRequest(),
    ...replies,
  };
  for (const [route, reply] of Object.entries(allReplies)) device.api.setReply(route, reply);
  await renderApp(device, url);
  return device.api;
}

async function waitForBody(api, route: string) {
  await waitFor(() => expect(api.listRequests(route)).toHaveLength(1));
  return api.listRequests(route)[0].body;
}

test('without requests, the list has no filters', async () => {
  await renderScreen('/requests');
  await screen.findByText('No requests yet');
  expect(screen.queryByRole('button', { name: 'Filters' })).toBeNull();
});

test('a status filter is sent to the server', async () => {
  const api = await renderScreen('/requests', {
    'GET /requests': { items: [buildLeaveRequest()], nextCursor: null },
  });
  await pressControl('Filters');
  await pressControl('Rejected', 'radio');
  await waitFor(() =>
    expect(api.listRequests('GET /requests').at(-1).query).toEqual({ status: 'rejected' }),
  );
});

test('a new request is listed although the list had a filter that excludes it', async () => {
  await renderScreen('/requests', {
    'GET /requests': ({ query }) => ({
      items: query.status ? [] : [buildLeaveRequest()],
      nextCursor: null,
    }),
  });
  await pressControl('Filters');
  await pressControl('Rejected', 'radio');
  for (const name of ['Done', 'New request', /^Leave/]) await pressControl(name);
  await pressControl('Tomorrow', 'radio');
  await pressControl('Send request');
  expect(await screen.findByRole('button', { name: /Annual leave/ })).toBeOnTheScreen();
});

test('the leave form shows by how much the balance would be exceeded', async () => {
  await renderScreen('/requests/leave', {
    'GET /leave-preview': { workingDayCount: 2, balances: [buildProjection({ exceededDays: 2 })] },
  });
  await pressControl('Tomorrow', 'radio');
  expect(await screen.findByText('2 working days · Exceeds the balance by 2')).toBeOnTheScreen();
});

test('a half day is sent with its period', async () => {
  const api = await renderScreen('/requests/leave');
  await pressControl('Tomorrow', 'radio');
  await pressControl('Afternoon', 'radio');
  await pressControl('Send request');
  expect((await waitForBody(api, 'POST /requests')).payload).toMatchObject({
    from: '2027-03-02',
    to: '2027-03-02',
    halfDay: true,
    halfDayPeriod: 'afternoon',
  });
});

test('a one-day request stays one day long when its date moves earlier', async () => {
  const api = await renderScreen('/requests/leave');
  await pressControl('Tomorrow', 'radio');
  await pressControl('Today', 'radio');
  await pressControl('Send request');
  expect((await waitForBody(api, 'POST /requests')).payload.to).toBe('2027-03-01');
});

test('refused overtime shows the reason and keeps the input', async () => {
  await renderScreen('/requests/overtime', {
    'POST /requests': buildErrorReply(422, 'overtime_too_long', { field: 'payload.end', limit: 8 }),
  });
  await fillField('Work description', 'Marking');
  await pressControl('Send request');
  expect(await screen.findByText('Overtime can last at most 8 hours.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work description')).toHaveDisplayValue('Marking');
});

test('the explanation form starts from the linked day and its issue', async () => {
  const items = [
    buildAttendanceRecord({ date: '2027-02-26', status: 'late', suggestedIssue: 'late' }),
    buildAttendanceRecord({ date: '2027-02-25', status: 'missing', suggestedIssue: 'early_leave' }),
  ];
  const api = await renderScreen('/requests/explanation?date=2027-02-25', {
    'GET /attendance/explainable-days': { items },
  });
  await fillField('Reason', 'Hospital visit');
  await pressControl('Send request');
  expect((await waitForBody(api, 'POST /requests')).payload).toMatchObject({
    date: '2027-02-25',
    issue: 'early_leave',
    addedWorkDate: null,
  });
});

test('a request that nobody can decide says why', async () => {
  await renderScreen('/requests/request-1', {
    'GET /requests/request-1': buildLeaveRequest({ waitingFor: 'nobody' }),
  });
  expect(await screen.findByText(/stays pending until one is appointed/)).toBeOnTheScreen();
});

test('one tap on a card approves its request', async () => {
  const request = buildLeaveRequest({ allowedActions: ['decide'], colleagueAbsences: [] });
  const api = await renderScreen('/approvals', {
    'GET /approvals': {
      items: [{ id: request.id, type: 'request', request }],
      nextCursor: null,
      pendingCount: 1,
    },
    'POST /requests/request-1/decision': request,
  });
  await pressControl('Approve');
  expect(await waitForBody(api, 'POST /requests/request-1/decision')).toEqual({
    decision: 'approved',
  });
});

test("clearing a leave type's days removes its allowance", async () => {
  const api = await renderScreen('/admin/leave-types', {
    'GET /me': buildAccount({ role: 'hr_admin' }),
    'PATCH /leave-types/type-1': buildLeaveType(),
  });
  await pressControl(/Annual leave/);
  await fillField('Days per year', '');
  await pressControl('Save');
  expect((await waitForBody(api, 'PATCH /leave-types/type-1')).annualAllowanceDays).toBeNull();
});
