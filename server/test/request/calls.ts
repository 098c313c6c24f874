import { beforeEach, expect } from 'vitest';

import { createHrAdmin, createStaff, createUnitHead } from '../factories/staff.ts';
import type { ApiClient } from '../support/api-client.ts';
import type { TestServer } from '../support/server.ts';

/** Gives each test a lecturer, their unit head and an HR administrator, all signed in. */
export function setUpUnit(server: TestServer) {
  const members = {};
  const clients = {};
  beforeEach(async () => {
    members.head = await createUnitHead(server.database);
    members.lecturer = await createStaff(server.database, { unitId: members.head.unitId });
    members.hrAdmin = await createHrAdmin(server.database);
    for (const role of ['head', 'lecturer', 'hrAdmin']) {
      clients[role] = await server.signIn(members[role]);
    }
  });
  return { members, clients };
}

export async function submitRequest(api: ApiClient, body: object) {
  const response = await api.post('/requests', body);
  expect(response).toMatchObject({ status: 201 });
  return response.body;
}

export function sendDecision(api: ApiClient, id: string, decision = 'approved', comment?: string) {
  return api.post(`/requests/${id}/decision`, { decision, comment });
}

export async function submitAndApprove({ lecturer, head }, body: object) {
  const { id } = await submitRequest(lecturer, body);
  const response = await sendDecision(head, id);
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}

export async function fetchItems(api: ApiClient, url: string) {
  return (await api.get(url)).body.items;
}

export async function fetchIds(api: ApiClient, url: string) {
  return (await fetchItems(api, url)).map(({ id }) => id);
}

export async function fetchPagedIds(api: ApiClient, url: string) {
  const ids = [];
  let cursor;
  do {
    const { body } = await api.get(`${url}?limit=1${cursor ? `&cursor=${cursor}` : ''}`);
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

export function buildRefusal(code: string, field: string) {
  return { status: 422, body: { code, details: { field } } };
}
