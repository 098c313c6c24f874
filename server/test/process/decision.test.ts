import { beforeEach, expect, test } from 'vitest';

import { buildField, HEAD_STEP, HR_STEP } from '../factories/process.ts';
import { createHrAdmin } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { getIsoInstant } from '../support/time.ts';
import {
  cancelProcess,
  decideStep,
  listNotifications,
  listStepStates,
  readProcess,
  REJECTION,
  setUpScenario,
  startProcess,
} from './scenario.ts';

const server = setUpTestServer();
const scenario = setUpScenario(server);
let process;

beforeEach(async () => {
  process = await startProcess(scenario.starter, scenario.template);
});

async function advanceToLastStep() {
  await decideStep(scenario.head, process, 1);
  await decideStep(scenario.financeHead, process, 2);
}

test('an approval records its actor, time and comment, and activates the next step', async () => {
  server.setTime('2027-03-02 09:30');
  const decision = { decision: 'approved', comment: 'Supported' };
  const { body } = await decideStep(scenario.head, process, 1, decision);
  expect(body.steps[0]).toMatchObject({
    actorId: scenario.head.id,
    actedAt: getIsoInstant('2027-03-02 09:30'),
    comment: 'Supported',
  });
  expect(listStepStates(body)).toEqual(['approved', 'active', 'waiting']);
});

test('approving the last step approves the process', async () => {
  await advanceToLastStep();
  const { body } = await decideStep(scenario.hrAdmin, process, 3);
  expect(body).toMatchObject({ status: 'approved', currentStep: 3 });
});

test('a rejection at step 2 ends the process, and step 3 is never activated', async () => {
  await decideStep(scenario.head, process, 1);
  const { body } = await decideStep(scenario.financeHead, process, 2, REJECTION);
  expect(body.status).toBe('rejected');
  expect(listStepStates(body)).toEqual(['approved', 'rejected', 'waiting']);
  expect(await listNotifications(scenario.hrAdmin)).toEqual([]);
});

test('a rejection needs a comment', async () => {
  const response = await decideStep(scenario.head, process, 1, { ...REJECTION, comment: ' ' });
  expect(response).toMatchObject({ status: 422, body: { code: 'comment_required' } });
});

test('a step cannot be decided before it is active', async () => {
  const response = await decideStep(scenario.financeHead, process, 2);
  expect(response).toMatchObject({ status: 409, body: { code: 'process_step_not_active' } });
});

test('a step number beyond the last gets 404', async () => {
  expect((await decideStep(scenario.head, process, 4)).status).toBe(404);
});

test('of two concurrent decisions on one step, one gets 409', async () => {
  const otherHrAdmin = { api: await server.signIn(await createHrAdmin(server.database)) };
  await advanceToLastStep();
  const responses = await Promise.all([
    decideStep(scenario.hrAdmin, process, 3),
    decideStep(otherHrAdmin, process, 3, REJECTION),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await listNotifications(scenario.starter)).toHaveLength(1);
});

test('of a concurrent approval and cancellation, one gets 409', async () => {
  const responses = await Promise.all([
    decideStep(scenario.head, process, 1),
    cancelProcess(scenario.starter, process),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('cancelling at step 1 leaves no step active', async () => {
  const { body } = await cancelProcess(scenario.starter, process);
  expect(body.status).toBe('cancelled');
  expect(listStepStates(body)).toEqual(['waiting', 'waiting', 'waiting']);
});

test('a process at step 2 cannot be cancelled', async () => {
  await decideStep(scenario.head, process, 1);
  const response = await cancelProcess(scenario.starter, process);
  expect(response).toMatchObject({ status: 409, body: { code: 'process_not_cancellable' } });
});

test.each(['head', 'hrAdmin'])('a cancellation by the %s gets 403', async (member) => {
  expect((await cancelProcess(scenario[member], process)).status).toBe(403);
});

test.each([
  [false, ['restart']],
  [true, []],
])('with template archived %s, a rejected process allows %j', async (archived, expected) => {
  await decideStep(scenario.head, process, 1, REJECTION);
  await scenario.hrAdmin.api.patch(`/process-templates/${scenario.template.id}`, { archived });
  expect((await readProcess(scenario.starter, process)).body.allowedActions).toEqual(expected);
});

test('a process at step 2 keeps its steps and labels when HR edits the template', async () => {
  await decideStep(scenario.head, process, 1);
  const edit = await scenario.hrAdmin.api.patch(`/process-templates/${scenario.template.id}`, {
    formSchema: [buildField({ label: 'Subject' })],
    steps: [HEAD_STEP, HR_STEP],
  });
  const { body } = await decideStep(scenario.financeHead, process, 2);
  expect(edit.body.steps).toHaveLength(2);
  expect(listStepStates(body)).toEqual(['approved', 'approved', 'active']);
  expect(body.answers).toMatchObject([{ label: 'Title', value: 'Graph colouring' }]);
});

test('activating a step notifies whoever is eligible', async () => {
  await decideStep(scenario.head, process, 1);
  expect(await listNotifications(scenario.financeHead)).toMatchObject([
    {
      refType: 'process',
      refId: process.id,
      title: 'Research project needs your decision',
      body: 'Trần Thị Ánh · Step 2 of 3: Budget approval',
    },
  ]);
});

test('the starter is notified of the final approval only', async () => {
  await advanceToLastStep();
  await decideStep(scenario.hrAdmin, process, 3);
  expect(await listNotifications(scenario.starter)).toMatchObject([
    { title: 'Research project was approved', body: 'Phạm Thu Hà approved the last step' },
  ]);
});

test('the notification of a rejection has its comment', async () => {
  await decideStep(scenario.head, process, 1, REJECTION);
  expect(await listNotifications(scenario.starter)).toMatchObject([
    { title: 'Research project was rejected', body: 'Nguyễn Văn Đức: Over budget' },
  ]);
});
