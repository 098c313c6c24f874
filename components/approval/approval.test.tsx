import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildAccount } from '@/testing/fixtures/account';
import { buildLeaveRequest, buildProjection } from '@/testing/fixtures/request';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

const HEAD = { id: 'head-1', fullName: 'Nguyễn Văn Đức', avatarPath: null };
const { requester: LECTURER } = buildLeaveRequest();

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function expectSentBody(route: string, expectedBody: object) {
  return waitFor(() =>
    expect(device.api.listRequests(route)).toMatchObject([{ body: expectedBody }]),
  );
}

test('a colleague sees their appointment, but cannot end it or make one', async () => {
  const appointment = {
    id: 'appointment-1',
    unitName: 'Faculty of Mathematics',
    person: LECTURER,
    head: HEAD,
    from: '2027-03-08',
    to: '2027-03-09',
    status: 'upcoming',
    allowedActions: [],
  };
  device.api.setReply('GET /acting-heads', { items: [appointment], nextCursor: null });
  await renderApp(device, '/acting-head');
  expect(await screen.findByText(`On behalf of ${HEAD.fullName}`)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Remove|Name an acting head/ })).toBeNull();
});

test('an appointment without a colleague is not sent', async () => {
  device.api.setReply('GET /me', buildAccount({ role: 'approver', headedUnitIds: ['unit-1'] }));
  await renderApp(device, '/acting-head/new');
  await pressControl('Name acting head');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(device.api.listRequests('POST /acting-heads')).toEqual([]);
});

test('a batch warns of an exceeded balance, and says why an item was refused', async () => {
  const request = buildLeaveRequest({ balances: [buildProjection({ exceededDays: 2 })] });
  const item = { id: request.id, type: 'request' };
  device.api.setReply('GET /approvals', {
    items: [{ ...item, request }],
    nextCursor: null,
    pendingCount: 1,
  });
  device.api.setReply('POST /approvals/batch', {
    items: [{ ...item, error: { code: 'request_locked' } }],
  });
  await renderApp(device, '/approve-several');
  await fireEvent.press(await screen.findByText('Exceeds the balance by 2'));
  await pressControl('Approve 1 item');
  expect(await screen.findByText(/already been decided or withdrawn/)).toBeOnTheScreen();
});

test('the cancellation of a single day offers no date', async () => {
  const cancellableRange = { from: '2027-03-08', to: '2027-03-08' };
  device.api.setReply(
    'GET /requests/request-1',
    buildLeaveRequest({ status: 'approved', allowedActions: ['cancel'], cancellableRange }),
  );
  await renderApp(device, '/requests/request-1');
  await pressControl('Cancel this leave');
  await pressControl('Send request');
  expect(screen.queryByText('From a date on')).toBeNull();
  await expectSentBody('POST /requests', {
    kind: 'leave_cancellation',
    payload: { leaveRequestId: 'request-1', from: '2027-03-08' },
  });
});

test('a deduction is sent as negative days', async () => {
  const balance = {
    ...buildProjection(),
    leaveType: 'annual',
    leaveTypeName: 'Annual leave',
    remainingDays: 12,
  };
  device.api.setReply('GET /staff/lecturer-1/leave-statement', {
    person: LECTURER,
    year: 2027,
    balances: [balance],
    adjustments: [],
    allowedActions: ['adjust'],
  });
  await renderApp(device, '/leave-balance?staffId=lecturer-1');
  await pressControl('Adjust balance');
  await fireEvent.press(await screen.findByText('Deduct days'));
  await fillField('Number of days', '1,5');
  await fillField('Reason', 'Joined in March');
  await pressControl('Save');
  await expectSentBody('POST /staff/lecturer-1/leave-adjustments', { days: -1.5, year: 2027 });
});
