import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createLeave } from '../factories/request.ts';
import { updateStaffRow } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { buildRefusal, fetchIds, sendDecision, submitRequest } from './calls.ts';
import { setUpClassChange } from './class-change-setup.ts';

const server = setUpTestServer();
const {
  members,
  clients,
  state,
  createSession,
  buildSubstituteBody,
  fetchWeek,
  fetchNotifications,
} = setUpClassChange(server);

const UNAVAILABLE = buildRefusal('substitute_unavailable', 'payload.substituteId');

const submitSubstitution = () => submitRequest(clients.lecturer, buildSubstituteBody());
const fetchTitles = async (role) => (await fetchNotifications(role)).map(({ title }) => title);

async function submitAndAccept() {
  const { id } = await submitSubstitution();
  return (await sendDecision(clients.colleague, id)).body;
}

test('the request goes to the substitute before the head', async () => {
  const { id, waitingFor } = await submitSubstitution();
  expect(waitingFor).toBe('substitute');
  expect((await clients.colleague.get('/approvals')).body).toMatchObject({
    items: [{ id }],
    pendingCount: 1,
  });
  expect(await fetchTitles('colleague')).toEqual([
    `Can you teach a class for ${members.lecturer.fullName}?`,
  ]);
  expect(await fetchIds(clients.head, '/approvals')).toEqual([]);
  expect(await fetchTitles('head')).toEqual([]);
});

test('the head cannot decide before the substitute accepts', async () => {
  const { id } = await submitSubstitution();
  expect((await sendDecision(clients.head, id)).status).toBe(403);
});

test('acceptance passes the request to the head', async () => {
  const request = await submitAndAccept();
  expect(request).toMatchObject({ status: 'pending', waitingFor: 'head', allowedActions: [] });
  expect(await fetchIds(clients.head, '/approvals')).toEqual([request.id]);
  expect(await fetchTitles('lecturer')).toEqual(['Vũ Minh agreed to teach your class']);
  expect(await fetchWeek('colleague')).toEqual([]);
});

test('a repeated acceptance does not approve the request', async () => {
  const { id } = await submitSubstitution();
  await Promise.all([sendDecision(clients.colleague, id), sendDecision(clients.colleague, id)]);
  expect((await clients.lecturer.get(`/requests/${id}`)).body.status).toBe('pending');
  expect(await fetchTitles('head')).toHaveLength(1);
});

test('a refusal by the substitute rejects the request', async () => {
  const { id } = await submitSubstitution();
  const { body } = await sendDecision(clients.colleague, id, 'rejected', 'Thesis defence');
  expect(body).toMatchObject({ status: 'rejected', approverId: members.colleague.id });
});

test('approval updates both schedules and notifies the substitute', async () => {
  await sendDecision(clients.head, (await submitAndAccept()).id);
  expect(await fetchWeek()).toMatchObject([
    { status: 'cancelled', replacement: { lecturer: { id: members.colleague.id } } },
  ]);
  expect(await fetchWeek('colleague')).toMatchObject([
    { status: 'scheduled', original: { lecturer: { id: members.lecturer.id } } },
  ]);
  expect(await fetchTitles('colleague')).toContain(
    `You are teaching a class for ${members.lecturer.fullName}`,
  );
});

test('an approval after the class credits its hours to the substitute', async () => {
  const { id } = await submitAndAccept();
  server.setTime('2027-03-08 15:00');
  await sendDecision(await server.signIn(members.head), id);
  const fetchDoneHours = async (member) =>
    (await (await server.signIn(member)).get(`/semesters/${state.semesterId}/overview`)).body
      .doneHours;
  expect(await fetchDoneHours(members.colleague)).toBe(2);
  expect(await fetchDoneHours(members.lecturer)).toBe(0);
});

test('a withdrawal after acceptance releases the substitute', async () => {
  const { id } = await submitAndAccept();
  await clients.lecturer.post(`/requests/${id}/withdraw`);
  expect(await fetchTitles('colleague')).toContain(
    `You no longer need to teach for ${members.lecturer.fullName}`,
  );
});

test('a substitute who teaches at that time is refused', async () => {
  await createSession('2027-03-08 09:00', { staffId: members.colleague.id, room: 'C3' });
  expect(await clients.lecturer.post('/requests', buildSubstituteBody())).toMatchObject(
    UNAVAILABLE,
  );
});

test('the lecturer and an unknown id are refused as substitutes', async () => {
  for (const id of [members.lecturer.id, randomUUID()]) {
    expect(await clients.lecturer.post('/requests', buildSubstituteBody(id))).toMatchObject(
      UNAVAILABLE,
    );
  }
});

test('leave that the substitute takes after accepting blocks the approval', async () => {
  const { id } = await submitAndAccept();
  await createLeave(server.database, members.colleague, { status: 'approved' });
  expect(await sendDecision(clients.head, id)).toMatchObject(UNAVAILABLE);
});

test('a request whose substitute is deactivated waits for nobody', async () => {
  const { id } = await submitSubstitution();
  await updateStaffRow(server.database, members.colleague.id, { active: false });
  expect((await clients.lecturer.get(`/requests/${id}`)).body.waitingFor).toBe('nobody');
});
