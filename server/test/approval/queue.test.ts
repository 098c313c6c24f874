import { beforeEach, expect, test } from 'vitest';

import { buildField, createTemplate, REVIEWER_FIELD, REVIEWER_STEP } from '../factories/process.ts';
import { buildLeaveBody, buildOvertimeBody } from '../factories/request.ts';
import {
  fetchIds,
  fetchItems,
  fetchPagedIds,
  sendDecision,
  setUpUnit,
  submitRequest,
} from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();
const { members, clients } = setUpUnit(server);
let leave;
let instance;
let overtime;

beforeEach(async () => {
  leave = await submitRequest(clients.lecturer, buildLeaveBody());
  server.setTime('2027-03-01 08:00');
  const { id: templateId } = await createTemplate(server.database);
  instance = (
    await clients.lecturer.post('/processes', { templateId, formData: { title: 'Grant' } })
  ).body;
  server.setTime('2027-03-01 09:00');
  overtime = await submitRequest(clients.lecturer, buildOvertimeBody());
});

test('the queue merges requests and process steps, oldest first', async () => {
  expect((await clients.head.get('/approvals')).body).toMatchObject({
    pendingCount: 3,
    items: [{ id: leave.id }, { step: { process: { id: instance.id } } }, { id: overtime.id }],
  });
});

test('paging the queue returns each item once', async () => {
  expect(await fetchPagedIds(clients.head, '/approvals')).toEqual(
    await fetchIds(clients.head, '/approvals'),
  );
});

test.each(['lecturer', 'hrAdmin'])("the head's items are not in the %s's queue", async (role) => {
  expect((await clients[role].get('/approvals')).body).toMatchObject({
    items: [],
    pendingCount: 0,
  });
});

test('a lecturer who is named for a step has it in their queue', async () => {
  const { id: templateId } = await createTemplate(server.database, {
    name: 'Peer review',
    formSchema: [buildField(), REVIEWER_FIELD],
    steps: [REVIEWER_STEP],
  });
  await clients.head.post('/processes', {
    templateId,
    formData: { title: 'Exam', reviewer: members.lecturer.id },
  });
  expect(await fetchItems(clients.lecturer, '/approvals')).toMatchObject([
    { type: 'process_step' },
  ]);
});

test('the history merges the decisions, latest first', async () => {
  await sendDecision(clients.head, overtime.id);
  server.setTime('2027-03-01 10:00');
  await clients.head.post(`/processes/${instance.id}/steps/1/decision`, { decision: 'approved' });
  server.setTime('2027-03-01 11:00');
  await sendDecision(clients.head, leave.id, 'rejected', 'Exam week');
  expect(await fetchItems(clients.head, '/approvals/history')).toMatchObject([
    { id: leave.id },
    { step: { instanceId: instance.id } },
    { id: overtime.id },
  ]);
});

test("the history omits other people's decisions", async () => {
  await sendDecision(clients.head, overtime.id);
  expect(await fetchIds(clients.hrAdmin, '/approvals/history')).toEqual([]);
});

test('every page of the queue counts the whole queue', async () => {
  const firstPage = (await clients.head.get('/approvals?limit=2')).body;
  const lastPage = (await clients.head.get(`/approvals?cursor=${firstPage.nextCursor}`)).body;
  expect([firstPage.pendingCount, lastPage.pendingCount]).toEqual([3, 3]);
});
