import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createLeave } from '../factories/request.ts';
import { setUpTestServer } from '../support/server.ts';
import { buildRefusal, sendDecision, submitAndApprove, submitRequest } from './calls.ts';
import { setUpClassChange } from './class-change-setup.ts';

const server = setUpTestServer();
const { members, clients, state, createSession, buildMoveBody, fetchWeek, fetchNotifications } =
  setUpClassChange(server);

const submitMove = (fields = {}) => clients.lecturer.post('/requests', buildMoveBody(fields));
const getSessionUrl = () => `/teaching-sessions/${state.sessionId}`;

test('an approved move cancels the old slot and links it to the new one', async () => {
  await submitAndApprove(clients, buildMoveBody());
  const newSlot = { startsAt: '2027-03-10T06:00:00.000Z', room: 'B2' };
  expect(await fetchWeek()).toMatchObject([
    { id: state.sessionId, status: 'cancelled', makeUpStatus: 'scheduled', replacement: newSlot },
    { ...newSlot, status: 'scheduled', sectionCode: 'K70-MATH', original: { id: state.sessionId } },
  ]);
});

test('the notification states the move in words', async () => {
  await submitAndApprove(clients, buildMoveBody());
  const [{ title, body }] = await fetchNotifications('lecturer');
  expect(title).toBe('Class change approved');
  expect(body).toContain('Move Calculus I from 8 Mar, 07:30 to 10 Mar, 13:00 in B2');
});

test('a pending change leaves the session in place and blocks a second change', async () => {
  const { id } = await submitRequest(clients.lecturer, buildMoveBody());
  expect((await clients.lecturer.get(getSessionUrl())).body).toMatchObject({
    status: 'scheduled',
    pendingRequestId: id,
    allowedChanges: [],
  });
  expect((await submitMove()).body.code).toBe('class_change_already_pending');
});

test('a rejected move changes nothing', async () => {
  const { id } = await submitRequest(clients.lecturer, buildMoveBody());
  await sendDecision(clients.head, id, 'rejected', 'Exam week');
  expect(await fetchWeek()).toMatchObject([{ status: 'scheduled', pendingRequestId: null }]);
});

test('a session can move to another room at the same time', async () => {
  const response = await submitMove({ date: '2027-03-08', startTime: '07:30', endTime: '09:30' });
  expect(response.status).toBe(201);
});

test.each([
  ['slot_lecturer_clash', 'payload.date', 'lecturer', {}],
  ['slot_room_clash', 'payload.room', 'colleague', { room: 'b2' }],
  [
    'slot_section_clash',
    'payload.date',
    'colleague',
    { sectionCode: 'K70-MATH', course: 'Optics' },
  ],
])('a taken slot gets %s', async (code, field, role, values) => {
  await createSession('2027-03-10 14:00', { staffId: members[role].id, ...values });
  expect(await submitMove()).toMatchObject(buildRefusal(code, field));
});

test('a short section code does not clash with the same code in another course', async () => {
  const { id } = await createSession('2027-03-09 07:30', { sectionCode: '01' });
  await createSession('2027-03-10 13:00', {
    staffId: members.colleague.id,
    sectionCode: '01',
    course: 'Optics',
  });
  expect((await submitMove({ sessionId: id })).status).toBe(201);
});

test("a slot in the lecturer's leave is refused", async () => {
  await createLeave(server.database, members.lecturer, { from: '2027-03-10' });
  expect(await submitMove()).toMatchObject(buildRefusal('slot_leave_clash', 'payload.date'));
});

test.each([
  ['slot_in_past', { date: '2027-02-26' }],
  ['slot_unchanged', { date: '2027-03-08', startTime: '07:30', endTime: '09:30', room: 'A1-201' }],
  ['session_outside_semester', { date: '2027-06-28' }],
  ['session_times_invalid', { endTime: '13:00' }],
  ['class_change_not_allowed', { type: 'make_up' }],
  ['not_found', { sessionId: randomUUID() }],
])('an invalid move gets %s', async (code, fields) => {
  expect((await submitMove(fields)).body.code).toBe(code);
});

test('a held session cannot be made up', async () => {
  const { id } = await createSession('2027-02-22 07:30');
  const { body } = await submitMove({ type: 'make_up', sessionId: id });
  expect(body.code).toBe('class_change_not_allowed');
});

test("a colleague cannot request a change of the lecturer's session", async () => {
  expect((await clients.colleague.post('/requests', buildMoveBody())).status).toBe(403);
});

test('a clash that arose after the submission blocks the approval', async () => {
  const { id } = await submitRequest(clients.lecturer, buildMoveBody());
  await createSession('2027-03-10 14:00', { staffId: members.colleague.id, room: 'B2' });
  expect((await sendDecision(clients.head, id)).body.code).toBe('slot_room_clash');
  expect(await fetchWeek()).toMatchObject([{ status: 'scheduled', pendingRequestId: id }]);
});

test('of two concurrent approvals for one room, one succeeds', async () => {
  const session = await createSession('2027-03-09 07:30', { staffId: members.colleague.id });
  const requests = [
    await submitRequest(clients.lecturer, buildMoveBody()),
    await submitRequest(clients.colleague, buildMoveBody({ sessionId: session.id })),
  ];
  const responses = await Promise.all(requests.map(({ id }) => sendDecision(clients.head, id)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test.each([
  ['deleted', () => clients.hrAdmin.delete(getSessionUrl())],
  ['cancelled', () => clients.hrAdmin.patch(getSessionUrl(), { cancelled: true })],
  ['reassigned', () => clients.hrAdmin.patch(getSessionUrl(), { staffId: members.colleague.id })],
  ['retimed', () => clients.hrAdmin.patch(getSessionUrl(), { startsAt: '2027-03-08T08:00' })],
])('a request whose session HR has %s can only be rejected', async (_name, changeSession) => {
  const { id } = await submitRequest(clients.lecturer, buildMoveBody());
  await changeSession();
  expect((await sendDecision(clients.head, id)).body.code).toBe('class_change_stale');
  expect((await sendDecision(clients.head, id, 'rejected', 'Outdated')).status).toBe(200);
});

test('the original awaits a make-up again when HR deletes its replacement', async () => {
  await submitAndApprove(clients, buildMoveBody());
  const [, replacement] = await fetchWeek();
  await clients.hrAdmin.delete(`/teaching-sessions/${replacement.id}`);
  expect(await fetchWeek()).toMatchObject([{ makeUpStatus: 'pending', replacement: null }]);
});

test('HR cannot restore a session that has a replacement', async () => {
  await submitAndApprove(clients, buildMoveBody());
  const response = await clients.hrAdmin.patch(getSessionUrl(), { cancelled: false });
  expect(response).toMatchObject(buildRefusal('session_replaced', 'cancelled'));
});
