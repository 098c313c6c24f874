import { expect, test } from 'vitest';

import { createTemplate, REVIEWER_FIELD, REVIEWER_STEP } from '../factories/process.ts';
import { updateStaffRow } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { cancelProcess, decideStep, REJECTION, setUpScenario, startProcess } from './scenario.ts';

const server = setUpTestServer();
const scenario = setUpScenario(server);

const startProposal = () => startProcess(scenario.starter, scenario.template);

/** Returns the members of the scenario whose queue is not empty. */
async function listQueueOwners() {
  const owners = [];
  for (const member of ['starter', 'colleague', 'head', 'financeHead', 'hrAdmin']) {
    const { items, pendingCount } = (await scenario[member].api.get('/approvals')).body;
    expect(pendingCount).toBe(items.length);
    if (pendingCount > 0) owners.push(member);
  }
  return owners;
}

test('the step of the unit head is only in their queue', async () => {
  await startProposal();
  expect(await listQueueOwners()).toEqual(['head']);
});

test('an approval moves the process to the queue of the next office', async () => {
  await decideStep(scenario.head, await startProposal(), 1);
  expect(await listQueueOwners()).toEqual(['financeHead']);
});

test('the process of a head is in the queue of HR', async () => {
  await startProcess(scenario.head, scenario.template);
  expect(await listQueueOwners()).toEqual(['hrAdmin']);
});

test('a named lecturer has a queue', async () => {
  const definition = { formSchema: [REVIEWER_FIELD], steps: [REVIEWER_STEP] };
  const template = await createTemplate(server.database, definition);
  await startProcess(scenario.starter, template, { reviewer: scenario.colleague.id });
  expect(await listQueueOwners()).toEqual(['colleague']);
});

test('a cancelled process is in no queue', async () => {
  await cancelProcess(scenario.starter, await startProposal());
  expect(await listQueueOwners()).toEqual([]);
});

test('the process of a deactivated starter is in no queue', async () => {
  await startProposal();
  await updateStaffRow(server.database, scenario.starter.id, { active: false });
  const { body } = await scenario.head.api.get('/approvals');
  expect(body).toMatchObject({ items: [], pendingCount: 0 });
});

test('paging returns each of two steps with the same instant once', async () => {
  const processes = [await startProposal(), await startProposal()];
  const firstPage = (await scenario.head.api.get('/approvals?limit=1')).body;
  const lastPage = (await scenario.head.api.get(`/approvals?cursor=${firstPage.nextCursor}`)).body;
  const processIds = [...firstPage.items, ...lastPage.items].map(({ step }) => step.process.id);
  expect(processIds.sort()).toEqual(processes.map(({ id }) => id).sort());
});

test('the history pages through past decisions, newest first', async () => {
  const { head } = scenario;
  await decideStep(head, await startProposal(), 1);
  server.setTime('2027-03-02 09:00');
  await decideStep(head, await startProposal(), 1, REJECTION);
  const firstPage = (await head.api.get('/approvals/history?limit=1')).body;
  const lastPage = (await head.api.get(`/approvals/history?cursor=${firstPage.nextCursor}`)).body;
  expect(firstPage.items).toMatchObject([{ step: { decision: 'rejected' } }]);
  expect(lastPage.items).toMatchObject([{ step: { decision: 'approved' } }]);
});
