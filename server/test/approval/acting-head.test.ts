import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { buildLeaveBody } from '../factories/request.ts';
import { updateStaffRow, updateUnitRow } from '../factories/staff.ts';
import {
  decideStep,
  listNotifications,
  readProcess,
  setUpScenario,
  startProcess,
} from '../process/scenario.ts';
import {
  buildRefusal,
  fetchIds,
  fetchItems,
  fetchPagedIds,
  sendDecision,
  submitRequest,
} from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();
const scenario = setUpScenario(server);
let head, starter, colleague, hrAdmin, financeHead, template;

beforeEach(() => {
  ({ head, starter, colleague, hrAdmin, financeHead, template } = scenario);
});

function sendAppointment(fields = {}, { api } = head) {
  const period = { from: '2027-03-01', to: '2027-03-03' };
  return api.post('/acting-heads', {
    unitId: head.unitId,
    staffId: colleague.id,
    ...period,
    ...fields,
  });
}

async function submitItems(member = starter) {
  return {
    request: await submitRequest(member.api, buildLeaveBody()),
    process: await startProcess(member, template),
  };
}

async function fetchPendingCount({ api } = colleague) {
  const { items, pendingCount } = (await api.get('/approvals')).body;
  expect(items).toHaveLength(pendingCount);
  return pendingCount;
}

describe('the queue', () => {
  test('has the requests and steps that were pending before the appointment', async () => {
    await submitItems();
    await sendAppointment();
    expect(await fetchPendingCount()).toBe(2);
    expect(await fetchPendingCount(head)).toBe(2);
    expect(await fetchPendingCount(hrAdmin)).toBe(0);
  });

  test.each([
    ['2027-03-01 23:59', 0],
    ['2027-03-02 00:00', 2],
    ['2027-03-03 23:59', 2],
    ['2027-03-04 00:00', 0],
  ])('of an appointment for 2 to 3 March has, at %s, %i items', async (time, expectedCount) => {
    await submitItems();
    await sendAppointment({ from: '2027-03-02' });
    server.setTime(time);
    expect(await fetchPendingCount()).toBe(expectedCount);
  });

  test('names the current appointment to both parties', async () => {
    const { id } = (await sendAppointment()).body;
    for (const { api } of [head, colleague]) {
      expect((await api.get('/approvals')).body.actingHeads).toMatchObject([{ id }]);
    }
  });

  test('is empty once the appointment is ended', async () => {
    const { request } = await submitItems();
    await head.api.delete(`/acting-heads/${(await sendAppointment()).body.id}`);
    expect(await fetchPendingCount()).toBe(0);
    expect((await colleague.api.get(`/requests/${request.id}`)).status).toBe(403);
  });

  test('is empty once the unit has another head', async () => {
    await submitItems();
    await sendAppointment();
    await updateUnitRow(server.database, head.unitId, { headStaffId: financeHead.id });
    expect(await fetchPendingCount()).toBe(0);
  });

  test('moves to HR once the head is deactivated', async () => {
    await submitItems();
    await sendAppointment();
    await updateStaffRow(server.database, head.id, { active: false });
    expect(await fetchPendingCount()).toBe(0);
    expect(await fetchPendingCount(hrAdmin)).toBe(2);
  });
});

describe('an acting head', () => {
  beforeEach(() => sendAppointment());

  test('is notified of the appointment and of new items', async () => {
    await submitItems();
    expect(await listNotifications(colleague)).toMatchObject([
      { refType: 'process' },
      { refType: 'request' },
      { refType: 'acting_head', title: 'You are named acting head' },
    ]);
  });

  test('is shown as the person for whom an item waits', async () => {
    const { request, process } = await submitItems();
    const onBehalfOf = { id: head.id };
    expect(request).toMatchObject({ approver: { id: colleague.id }, onBehalfOf });
    expect(process.steps[0].assignee).toMatchObject({ person: { id: colleague.id }, onBehalfOf });
  });

  test('decides on behalf of the head, which the timelines keep afterwards', async () => {
    const { request, process } = await submitItems();
    await sendDecision(colleague.api, request.id);
    await decideStep(colleague, process, 1);
    server.setTime('2027-03-05 08:00');
    const onBehalfOf = { fullName: head.fullName };
    expect((await starter.api.get(`/requests/${request.id}`)).body).toMatchObject({
      approverId: colleague.id,
      onBehalfOf,
    });
    expect((await readProcess(starter, process)).body.steps[0]).toMatchObject({
      actorId: colleague.id,
      onBehalfOf,
    });
  });

  test('leaves the head able to decide in their own name', async () => {
    const { request, process } = await submitItems();
    expect((await sendDecision(head.api, request.id)).body.onBehalfOf).toBeNull();
    expect((await decideStep(head, process, 1)).body.steps[0].onBehalfOf).toBeNull();
  });

  test.each(['colleague', 'head'])('cannot decide the items of the %s', async (key) => {
    const { request, process } = await submitItems(scenario[key]);
    expect(await fetchPendingCount()).toBe(0);
    expect((await sendDecision(colleague.api, request.id)).status).toBe(403);
    expect((await decideStep(colleague, process, 1)).status).toBe(403);
  });

  test("of an office decides that office's steps", async () => {
    await sendAppointment({ unitId: financeHead.unitId }, financeHead);
    const process = await startProcess(starter, template);
    await decideStep(head, process, 1);
    expect(await fetchPendingCount()).toBe(1);
    const { steps } = (await decideStep(colleague, process, 2)).body;
    expect(steps[1].onBehalfOf).toMatchObject({ id: financeHead.id });
  });
});

describe('an appointment', () => {
  test('by HR notifies the head and is in the audit log', async () => {
    await sendAppointment({}, hrAdmin);
    expect(await listNotifications(head)).toMatchObject([
      { title: `${colleague.fullName} is named acting head` },
    ]);
    expect(await fetchItems(hrAdmin.api, '/audit-entries')).toMatchObject([
      { entityType: 'acting_head', action: 'created' },
    ]);
  });

  test.each(['colleague', 'financeHead'])('cannot be made or ended by the %s', async (key) => {
    const { id } = (await sendAppointment()).body;
    const fields = { staffId: starter.id, from: '2027-04-01', to: '2027-04-02' };
    expect((await sendAppointment(fields, scenario[key])).status).toBe(403);
    expect((await scenario[key].api.delete(`/acting-heads/${id}`)).status).toBe(403);
  });

  test('is listed only for HR and its two parties', async () => {
    const upcomingAppointment = (await sendAppointment({ from: '2027-03-04', to: '2027-03-05' }))
      .body;
    const current = (await sendAppointment()).body;
    expect([current.status, upcomingAppointment.status]).toEqual(['current', 'upcoming']);
    for (const { api } of [head, colleague, hrAdmin]) {
      expect(await fetchPagedIds(api, '/acting-heads')).toEqual([
        current.id,
        upcomingAppointment.id,
      ]);
    }
    expect(await fetchIds(financeHead.api, '/acting-heads')).toEqual([]);
  });

  test.each([
    [{ from: '2027-03-04' }, 'acting_head_range_invalid', 'to'],
    [{ from: '2027-02-01', to: '2027-02-28' }, 'acting_head_range_invalid', 'to'],
    [{ to: '2028-03-01' }, 'acting_head_range_too_long', 'to'],
    [{ staffId: randomUUID() }, 'acting_head_ineligible', 'staffId'],
  ])('with invalid input %# is refused', async (fields, code, field) => {
    expect(await sendAppointment(fields)).toMatchObject(buildRefusal(code, field));
  });

  test('of the head is refused', async () => {
    expect(await sendAppointment({ staffId: head.id.toUpperCase() })).toMatchObject(
      buildRefusal('acting_head_ineligible', 'staffId'),
    );
  });

  test('for a unit without a head is refused', async () => {
    expect(await sendAppointment({ unitId: hrAdmin.unitId }, hrAdmin)).toMatchObject(
      buildRefusal('acting_head_requires_head', 'unitId'),
    );
  });

  test('that overlaps a concurrent one is refused', async () => {
    const responses = await Promise.all([
      sendAppointment(),
      sendAppointment({ staffId: starter.id, from: '2027-03-03' }, hrAdmin),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test('of a deactivated colleague does not block its dates', async () => {
    await sendAppointment();
    await updateStaffRow(server.database, colleague.id, { active: false });
    expect((await sendAppointment({ staffId: starter.id })).status).toBe(201);
  });

  test('is created once for a repeated idempotencyKey', async () => {
    const { body } = await sendAppointment({ idempotencyKey: 'key' });
    expect((await sendAppointment({ idempotencyKey: 'key' })).body).toEqual(body);
  });
});
