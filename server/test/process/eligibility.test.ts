import { expect, test } from 'vitest';

import { createTemplate, HR_STEP, REVIEWER_FIELD, REVIEWER_STEP } from '../factories/process.ts';
import { createHrAdmin, updateStaffRow, updateUnitRow } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { decideStep, readProcess, setUpScenario, startProcess } from './scenario.ts';

const server = setUpTestServer();
const scenario = setUpScenario(server);

const startProposal = () => startProcess(scenario.starter, scenario.template);

async function startReview() {
  const template = await createTemplate(server.database, {
    formSchema: [REVIEWER_FIELD],
    steps: [REVIEWER_STEP],
  });
  return startProcess(scenario.starter, template, { reviewer: scenario.colleague.id });
}

async function startHrProcess(starter, { unitScoped = false } = {}) {
  const steps = [{ ...HR_STEP, unitScoped }];
  return startProcess(starter, await createTemplate(server.database, { steps }));
}

test.each(['starter', 'colleague', 'financeHead', 'hrAdmin'])(
  'a decision by the %s on the step of the unit head gets 403',
  async (member) => {
    expect((await decideStep(scenario[member], await startProposal(), 1)).status).toBe(403);
  },
);

test('a named colleague decides their step', async () => {
  const { body } = await decideStep(scenario.colleague, await startReview(), 1);
  expect(body.status).toBe('approved');
});

test('the step of a deactivated colleague goes to HR', async () => {
  const process = await startReview();
  await updateStaffRow(server.database, scenario.colleague.id, { active: false });
  expect((await decideStep(scenario.hrAdmin, process, 1)).status).toBe(200);
});

test('the step of a deactivated head goes to HR', async () => {
  const process = await startProposal();
  await updateStaffRow(server.database, scenario.head.id, { active: false });
  expect((await decideStep(scenario.hrAdmin, process, 1)).status).toBe(200);
});

test('the step of a unit without a head goes to HR', async () => {
  await updateUnitRow(server.database, scenario.head.unitId, { headStaffId: null });
  expect((await decideStep(scenario.hrAdmin, await startProposal(), 1)).status).toBe(200);
});

test('HR decides in place of a head who is the starter', async () => {
  const process = await startProcess(scenario.head, scenario.template);
  expect((await decideStep(scenario.head, process, 1)).status).toBe(403);
  expect((await decideStep(scenario.hrAdmin, process, 1)).status).toBe(200);
});

test('an active step follows a change of head', async () => {
  const { head, colleague } = scenario;
  const process = await startProposal();
  await updateUnitRow(server.database, head.unitId, { headStaffId: colleague.id });
  expect((await decideStep(head, process, 1)).status).toBe(403);
  expect((await decideStep(colleague, process, 1)).status).toBe(200);
});

test('a unit-scoped HR step excludes HR administrators of other units', async () => {
  const localHrAdmin = await createHrAdmin(server.database, { unitId: scenario.starter.unitId });
  const process = await startHrProcess(scenario.starter, { unitScoped: true });
  expect(process.steps[0].assignee.person.id).toBe(localHrAdmin.id);
  expect((await decideStep(scenario.hrAdmin, process, 1)).status).toBe(403);
});

test('a unit-scoped HR step goes to all of HR when the unit has no HR administrator', async () => {
  const process = await startHrProcess(scenario.starter, { unitScoped: true });
  expect((await decideStep(scenario.hrAdmin, process, 1)).status).toBe(200);
});

test('the only HR administrator cannot decide their own step', async () => {
  const process = await startHrProcess(scenario.hrAdmin);
  expect(process.steps[0]).toMatchObject({ state: 'active', assignee: { kind: 'nobody' } });
  expect((await decideStep(scenario.hrAdmin, process, 1)).status).toBe(403);
});

test.each([
  ['starter', 200],
  ['head', 200],
  ['hrAdmin', 200],
  ['financeHead', 403],
  ['colleague', 403],
])('a read at step 1 by the %s gets %i', async (member, expectedStatus) => {
  expect((await readProcess(scenario[member], await startProposal())).status).toBe(expectedStatus);
});

test('a former head can still read a process whose step they decided', async () => {
  const process = await startProposal();
  await decideStep(scenario.head, process, 1);
  await updateUnitRow(server.database, scenario.head.unitId, { headStaffId: null });
  expect((await readProcess(scenario.head, process)).status).toBe(200);
});

test('a template names who would decide each step for the reader', async () => {
  const { body } = await scenario.starter.api.get(`/process-templates/${scenario.template.id}`);
  expect(body.steps.map((step) => step.assignee)).toMatchObject([
    { kind: 'unit_head', person: { id: scenario.head.id } },
    { kind: 'office', unitName: 'Finance', person: { id: scenario.financeHead.id } },
    { kind: 'hr' },
  ]);
});

test('a template tells a head that HR would decide in their place', async () => {
  const { body } = await scenario.head.api.get(`/process-templates/${scenario.template.id}`);
  expect(body.steps[0].assignee.kind).toBe('hr_fallback');
});

test('a template names no person for the step of a colleague', async () => {
  const { templateId } = await startReview();
  const { body } = await scenario.starter.api.get(`/process-templates/${templateId}`);
  expect(body.steps[0].assignee).toMatchObject({ kind: 'colleague', person: null });
});
