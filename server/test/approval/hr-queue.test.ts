import { expect, test } from 'vitest';

import {
  buildOfficeStep,
  createTemplate,
  HR_STEP,
  REVIEWER_FIELD,
  REVIEWER_STEP,
} from '../factories/process.ts';
import { createOvertime } from '../factories/request.ts';
import { updateStaffRow, updateUnitRow } from '../factories/staff.ts';
import { setUpScenario, startProcess } from '../process/scenario.ts';
import { fetchIds } from '../request/calls.ts';
import { setUpTestServer } from '../support/server.ts';

// Each test covers one branch of the indexed superset that HR's queue reads.

const server = setUpTestServer();
const scenario = setUpScenario(server);

const fetchHrQueue = () => fetchIds(scenario.hrAdmin.api, '/approvals');

function createFinanceTemplate() {
  return createTemplate(server.database, { steps: [buildOfficeStep(scenario.financeHead.unitId)] });
}

test('HR gets an HR step', async () => {
  await startProcess(scenario.starter, await createTemplate(server.database, { steps: [HR_STEP] }));
  expect(await fetchHrQueue()).toHaveLength(1);
});

test('HR gets the requests and steps of a unit without a head', async () => {
  const { starter, template } = scenario;
  await createOvertime(server.database, starter);
  await startProcess(starter, template);
  await updateUnitRow(server.database, starter.unitId, { headStaffId: null });
  expect(await fetchHrQueue()).toHaveLength(2);
});

test('HR gets the step of an office whose head is deactivated', async () => {
  await startProcess(scenario.starter, await createFinanceTemplate());
  await updateStaffRow(server.database, scenario.financeHead.id, { active: false });
  expect(await fetchHrQueue()).toHaveLength(1);
});

test('HR gets the step of an office whose head is the starter', async () => {
  await startProcess(scenario.financeHead, await createFinanceTemplate());
  expect(await fetchHrQueue()).toHaveLength(1);
});

test('HR gets the step of a named colleague once they are deactivated', async () => {
  const { starter, colleague } = scenario;
  const template = await createTemplate(server.database, {
    formSchema: [REVIEWER_FIELD],
    steps: [REVIEWER_STEP],
  });
  await startProcess(starter, template, { reviewer: colleague.id });
  expect(await fetchHrQueue()).toHaveLength(0);
  await updateStaffRow(server.database, colleague.id, { active: false });
  expect(await fetchHrQueue()).toHaveLength(1);
});
