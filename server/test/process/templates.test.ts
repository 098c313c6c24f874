import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { auditEntries } from '../../src/database/schema/audit.ts';
import {
  buildField,
  buildOfficeStep,
  buildTemplateInput,
  HEAD_STEP,
  HR_STEP,
  REVIEWER_FIELD,
  REVIEWER_STEP,
} from '../factories/process.ts';
import { updateUnitRow } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { setUpScenario } from './scenario.ts';

const server = setUpTestServer();
const scenario = setUpScenario(server);

function postTemplate(values) {
  return scenario.hrAdmin.api.post('/process-templates', buildTemplateInput(values));
}

function patchTemplate(patch, { id } = scenario.template) {
  return scenario.hrAdmin.api.patch(`/process-templates/${id}`, patch);
}

function addStarterTemplates(language = 'en', officeUnitIds = {}) {
  const { unitId } = scenario.head;
  return scenario.hrAdmin.api.post('/process-templates/starters', {
    language,
    officeUnitIds: {
      academicAffairs: unitId,
      research: unitId,
      facilities: unitId,
      rectorate: unitId,
      finance: scenario.financeHead.unitId,
      ...officeUnitIds,
    },
  });
}

test('the steps of a new template are numbered from 1', async () => {
  const response = await postTemplate({ steps: [HR_STEP, HEAD_STEP] });
  expect(response.status).toBe(201);
  expect(response.body.steps).toMatchObject([
    { order: 1, name: 'HR review' },
    { order: 2, name: 'Endorsement' },
  ]);
});

test('a repeated idempotencyKey returns the first template', async () => {
  const firstResponse = await postTemplate({ idempotencyKey: 'key-1' });
  expect((await postTemplate({ idempotencyKey: 'key-1' })).body.id).toBe(firstResponse.body.id);
});

test.each([
  ['invalid_input', 'steps', { steps: [] }],
  ['invalid_input', 'formSchema.0.key', { formSchema: [buildField({ key: 'constructor' })] }],
  [
    'template_field_key_duplicate',
    'formSchema.1.key',
    { formSchema: [buildField(), buildField()] },
  ],
  [
    'template_field_options_required',
    'formSchema.0.options',
    { formSchema: [buildField({ type: 'select' })] },
  ],
  ['template_step_unit_required', 'steps.0.actorUnitId', { steps: [buildOfficeStep(null)] }],
  [
    'template_step_unit_required',
    'steps.1.actorUnitId',
    { steps: [HEAD_STEP, buildOfficeStep(randomUUID())] },
  ],
  [
    'template_step_field_required',
    'steps.0.actorFieldKey',
    { steps: [{ ...REVIEWER_STEP, actorFieldKey: 'title' }] },
  ],
])('a template is refused with %s at %s', async (code, field, values) => {
  expect((await postTemplate(values)).body).toMatchObject({ code, details: { field } });
});

test('the field that names the actor of a step cannot become optional', async () => {
  const created = await postTemplate({ formSchema: [REVIEWER_FIELD], steps: [REVIEWER_STEP] });
  const formSchema = [{ ...REVIEWER_FIELD, required: false }];
  const response = await patchTemplate({ formSchema }, created.body);
  expect(response).toMatchObject({ status: 422, body: { code: 'template_step_field_required' } });
});

test('an archived template leaves the library and stays listed for HR', async () => {
  await patchTemplate({ archived: true });
  const library = await scenario.starter.api.get('/process-templates');
  const fullList = await scenario.hrAdmin.api.get('/process-templates?includeArchived=true');
  expect(library.body.items).toEqual([]);
  expect(fullList.body.items).toMatchObject([{ archived: true }]);
});

test('a template whose office has been archived can be archived too', async () => {
  await updateUnitRow(server.database, scenario.financeHead.unitId, { archived: true });
  expect((await patchTemplate({ archived: true })).status).toBe(200);
});

test('an edit is audited with readable values', async () => {
  await patchTemplate({ formSchema: [buildField({ label: 'Subject', required: false })] });
  expect(await server.database.select().from(auditEntries)).toMatchObject([
    {
      entityType: 'process_template',
      entityName: 'Research project',
      changes: [
        {
          field: 'formFields',
          oldValue: ['Title (short text · required)'],
          newValue: ['Subject (short text)'],
        },
      ],
    },
  ]);
});

test.each([
  ['en', 'Expense reimbursement'],
  ['vi', 'Đề nghị thanh toán'],
])('the 8 starter templates are added in %s with the chosen offices', async (language, name) => {
  const { items } = (await addStarterTemplates(language)).body;
  expect(items).toHaveLength(8);
  expect(items.find((template) => template.name === name).steps).toMatchObject([
    { actorRole: 'approver', unitScoped: true },
    { actorUnitId: scenario.financeHead.unitId },
  ]);
});

test('adding the starter templates twice at once adds each one once', async () => {
  const responses = await Promise.all([addStarterTemplates(), addStarterTemplates()]);
  expect(responses.flatMap(({ body }) => body.items)).toHaveLength(8);
});

test('only a starter template that has been archived is added again', async () => {
  const [template] = (await addStarterTemplates()).body.items;
  await patchTemplate({ archived: true }, template);
  expect((await addStarterTemplates()).body.items).toMatchObject([{ name: template.name }]);
});

test('starter templates need a unit for each of their offices', async () => {
  expect(await addStarterTemplates('en', { finance: undefined })).toMatchObject({
    status: 422,
    body: { details: { field: 'officeUnitIds.finance' } },
  });
});

test.each([
  ['GET', '/process-templates?includeArchived=true'],
  ['POST', '/process-templates'],
  ['PATCH', '/process-templates/:id'],
  ['GET', '/process-templates/starters'],
  ['POST', '/process-templates/starters'],
])('%s %s by a unit head gets 403', async (method, route) => {
  const payload = buildTemplateInput({ language: 'en', officeUnitIds: {} });
  const response = await scenario.head.api.sendRequest({
    method,
    url: route.replace(':id', scenario.template.id),
    payload: method === 'GET' ? undefined : payload,
  });
  expect(response.status).toBe(403);
});
