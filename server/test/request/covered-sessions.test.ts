import { expect, test } from 'vitest';

import { buildLeaveBody } from '../factories/request.ts';
import { setUpTestServer } from '../support/server.ts';
import { fetchItems, sendDecision, submitAndApprove, submitRequest } from './calls.ts';
import { setUpClassChange } from './class-change-setup.ts';

const server = setUpTestServer();
const { members, clients, state, createSession, buildMoveBody, fetchWeek } =
  setUpClassChange(server);

const PENDING = { status: 'cancelled', makeUpStatus: 'pending' };
const SCHEDULED = { status: 'scheduled', makeUpStatus: null };

const fetchMakeUpCount = async (api = clients.lecturer) =>
  (await api.get('/schedule')).body.pendingMakeUpCount;

test("the preview lists the lecturer's uncancelled sessions in the leave", async () => {
  await createSession('2027-03-08 13:00', { cancelled: true });
  await createSession('2027-03-08 13:00', { staffId: members.colleague.id });
  await createSession('2027-03-09 07:30');
  const { body } = await clients.lecturer.get(
    '/leave-preview?leaveType=annual&from=2027-03-08&to=2027-03-08',
  );
  expect(body).toMatchObject({
    coveredSessionCount: 1,
    coveredSessions: [{ id: state.sessionId }],
  });
});

test("each card in the approver's queue lists its own sessions", async () => {
  const { id } = await createSession('2027-03-09 07:30');
  await submitRequest(clients.lecturer, buildLeaveBody());
  await submitRequest(clients.lecturer, buildLeaveBody({ from: '2027-03-09' }));
  const idsByDate = (await fetchItems(clients.head, '/approvals')).map(({ request }) => [
    request.payload.from,
    request.coveredSessions.map((session) => session.id),
  ]);
  expect(Object.fromEntries(idsByDate)).toEqual({
    '2027-03-08': [state.sessionId],
    '2027-03-09': [id],
  });
});

test('an approved morning of leave cancels only the morning session', async () => {
  await createSession('2027-03-08 13:00');
  await submitAndApprove(clients, buildLeaveBody({ halfDay: true, halfDayPeriod: 'morning' }));
  expect(await fetchWeek()).toMatchObject([PENDING, SCHEDULED]);
  expect(await fetchMakeUpCount()).toBe(1);
});

test.each([
  ['07:45', 0, SCHEDULED],
  ['09:00', 1, PENDING],
])('arriving at %s covers %i sessions', async (time, expectedCount, expectedSession) => {
  const query = new URLSearchParams({
    leaveType: 'arrive_late',
    from: '2027-03-08',
    to: '2027-03-08',
    time,
  });
  const { body: preview } = await clients.lecturer.get(`/leave-preview?${query}`);
  const request = await submitAndApprove(clients, buildLeaveBody(Object.fromEntries(query)));
  expect([preview, request].map((body) => body.coveredSessionCount)).toEqual([
    expectedCount,
    expectedCount,
  ]);
  expect(await fetchWeek()).toMatchObject([expectedSession]);
});

test('a session that awaits a make-up keeps its room', async () => {
  await submitAndApprove(clients, buildLeaveBody());
  const { id } = await createSession('2027-03-09 07:30', { staffId: members.colleague.id });
  const slot = { date: '2027-03-08', startTime: '07:30', endTime: '09:30', room: 'A1-201' };
  const { body } = await clients.colleague.post(
    '/requests',
    buildMoveBody({ ...slot, sessionId: id }),
  );
  expect(body.code).toBe('slot_room_clash');
});

test('a session that HR adds to approved leave awaits a make-up', async () => {
  await submitAndApprove(clients, buildLeaveBody());
  const { body } = await clients.hrAdmin.post('/teaching-sessions', {
    staffId: members.lecturer.id,
    semesterId: state.semesterId,
    course: 'Optics',
    startsAt: '2027-03-08T13:00',
    endsAt: '2027-03-08T15:00',
  });
  expect(body).toMatchObject(PENDING);
});

test.each([
  ['2027-03-08', PENDING],
  ['2027-03-09', SCHEDULED],
])('a covered session that HR moves to %s is %o', async (date, expectedSession) => {
  await submitAndApprove(clients, buildLeaveBody());
  const patch = { startsAt: `${date}T13:00`, endsAt: `${date}T15:00` };
  await clients.hrAdmin.patch(`/teaching-sessions/${state.sessionId}`, patch);
  expect(await fetchWeek()).toMatchObject([expectedSession]);
});

test('rejected leave cancels nothing', async () => {
  const { id } = await submitRequest(clients.lecturer, buildLeaveBody());
  await sendDecision(clients.head, id, 'rejected', 'Exam week');
  expect(await fetchWeek()).toMatchObject([SCHEDULED]);
});

test('past leave cancels its sessions, except one that is marked held', async () => {
  await createSession('2027-02-22 07:30');
  await createSession('2027-02-22 13:00', { heldOverride: true });
  await submitAndApprove(clients, buildLeaveBody({ from: '2027-02-22' }));
  expect(await fetchMakeUpCount()).toBe(1);
});

test('an approved make-up clears the count', async () => {
  await submitAndApprove(clients, buildLeaveBody());
  await submitAndApprove(clients, buildMoveBody({ type: 'make_up' }));
  expect(await fetchMakeUpCount()).toBe(0);
});

test('a move that was pending when the leave was approved can still be approved', async () => {
  const { id } = await submitRequest(clients.lecturer, buildMoveBody());
  await submitAndApprove(clients, buildLeaveBody());
  await sendDecision(clients.head, id);
  expect(await fetchWeek()).toMatchObject([{ makeUpStatus: 'scheduled' }, SCHEDULED]);
});

test('the count omits a semester that has ended', async () => {
  await submitAndApprove(clients, buildLeaveBody());
  server.setTime('2027-06-28 08:00');
  expect(await fetchMakeUpCount(await server.signIn(members.lecturer))).toBe(0);
});

test('a session that HR gives to another lecturer needs no make-up', async () => {
  await submitAndApprove(clients, buildLeaveBody());
  await clients.hrAdmin.patch(`/teaching-sessions/${state.sessionId}`, {
    staffId: members.colleague.id,
  });
  expect(await fetchWeek('colleague')).toMatchObject([SCHEDULED]);
});

test('cancelling leave from a date restores the later sessions that are not rearranged', async () => {
  const { id: sessionId } = await createSession('2027-03-09 07:30');
  await createSession('2027-03-10 07:30');
  const leave = await submitAndApprove(clients, buildLeaveBody({ to: '2027-03-10' }));
  await submitAndApprove(
    clients,
    buildMoveBody({ type: 'make_up', sessionId, date: '2027-03-17' }),
  );
  await submitAndApprove(clients, {
    kind: 'leave_cancellation',
    payload: { leaveRequestId: leave.id, from: '2027-03-09', reason: 'Back early' },
  });
  expect(await fetchWeek()).toMatchObject([PENDING, { makeUpStatus: 'scheduled' }, SCHEDULED]);
});
