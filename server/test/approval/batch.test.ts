import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { buildLeaveBody, buildOvertimeBody } from '../factories/request.ts';
import { listNotifications, setUpScenario, startProcess } from '../process/scenario.ts';
import { fetchIds, fetchItems, submitRequest } from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();
const scenario = setUpScenario(server);
let queueItems;

beforeEach(async () => {
  const { starter, head, template } = scenario;
  await submitRequest(starter.api, buildLeaveBody());
  server.setTime('2027-03-01 08:00');
  await startProcess(starter, template);
  server.setTime('2027-03-01 09:00');
  await submitRequest(starter.api, buildOvertimeBody());
  queueItems = (await fetchItems(head.api, '/approvals')).map(({ type, id }) => ({ type, id }));
});

function buildUnknownItem(type = 'request') {
  return { type, id: randomUUID() };
}

/** Returns each item's error code, or `approved`. */
async function approveItems(items = queueItems, { api } = scenario.head) {
  const { body } = await api.post('/approvals/batch', { items });
  expect(body.items).toMatchObject(items);
  return body.items.map(({ error }) => error?.code ?? 'approved');
}

test('a batch approves requests and process steps', async () => {
  expect(await approveItems()).toEqual(['approved', 'approved', 'approved']);
  expect(await fetchIds(scenario.head.api, '/approvals')).toEqual([]);
  expect(await fetchIds(scenario.financeHead.api, '/approvals')).toHaveLength(1);
});

test('a withdrawn request does not stop the other items', async () => {
  await scenario.starter.api.post(`/requests/${queueItems[0].id}/withdraw`);
  expect(await approveItems()).toEqual(['request_locked', 'approved', 'approved']);
});

test('a repeated batch decides and notifies nothing twice', async () => {
  await approveItems();
  expect(await approveItems()).toEqual([
    'request_locked',
    'process_step_not_active',
    'request_locked',
  ]);
  expect(await listNotifications(scenario.starter)).toHaveLength(2);
});

test('each item is refused for someone who may not decide it', async () => {
  expect(await approveItems(queueItems, scenario.starter)).toEqual(Array(3).fill('forbidden'));
});

test('an unknown id has its own result', async () => {
  const items = [buildUnknownItem(), buildUnknownItem('process_step'), queueItems[0]];
  expect(await approveItems(items)).toEqual(['not_found', 'not_found', 'approved']);
});

test.each([
  ['no items', []],
  ['51 items', Array.from({ length: 51 }, () => buildUnknownItem())],
  ['a duplicate id', Array(2).fill(buildUnknownItem())],
])('a batch with %s is refused', async (_description, items) => {
  expect((await scenario.head.api.post('/approvals/batch', { items })).status).toBe(400);
});
