import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildPdfBytes } from '../factories/file.ts';
import { buildField, createTemplate, REVIEWER_FIELD, REVIEWER_STEP } from '../factories/process.ts';
import { updateStaffRow } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import {
  cancelProcess,
  listStepStates,
  setUpScenario,
  startProcess,
  submitProcess,
} from './scenario.ts';

const server = setUpTestServer();
const scenario = setUpScenario(server);

async function submitAnswer(field, answer) {
  const formSchema = [buildField({ key: 'answer', options: ['Visa'], ...field })];
  const template = await createTemplate(server.database, { formSchema });
  return submitProcess(scenario.starter, template, { answer });
}

async function submitReviewer(reviewer, { unitScoped = false } = {}) {
  const template = await createTemplate(server.database, {
    formSchema: [REVIEWER_FIELD],
    steps: [{ ...REVIEWER_STEP, unitScoped }],
  });
  return submitProcess(scenario.starter, template, { reviewer: reviewer.id });
}

async function uploadPdf({ api }) {
  return (await api.uploadFile(buildPdfBytes(), 'Thuyết minh.pdf')).body;
}

function buildFieldError(code: string, key = 'answer') {
  return { status: 422, body: { code, details: { field: `formData.${key}` } } };
}

test('a new process has only step 1 active', async () => {
  const { status, body } = await submitProcess(scenario.starter, scenario.template);
  expect(status).toBe(201);
  expect(body).toMatchObject({ status: 'in_progress', currentStep: 1, allowedActions: ['cancel'] });
  expect(listStepStates(body)).toEqual(['active', 'waiting', 'waiting']);
});

test('concurrent starts with one idempotencyKey create one process', async () => {
  const { starter, template } = scenario;
  const body = { templateId: template.id, formData: { title: 'Knots' }, idempotencyKey: 'key-1' };
  await Promise.all([starter.api.post('/processes', body), starter.api.post('/processes', body)]);
  expect((await starter.api.get('/processes')).body.items).toHaveLength(1);
});

test.each([
  ['text', 'Giải tích'],
  ['multiline', 'First line\nSecond line'],
  ['number', 0],
  ['date', '2027-04-30'],
  ['select', 'Visa'],
  ['boolean', false],
])('a required %s field accepts %j', async (type, answer) => {
  const { body } = await submitAnswer({ type }, answer);
  expect(body.formData).toEqual({ answer });
});

test.each([
  ['text', 12],
  ['text', 'x'.repeat(301)],
  ['multiline', 'NUL \0'],
  ['number', '12'],
  ['number', 1e300],
  ['date', '2027-02-30'],
  ['select', 'Loan'],
  ['boolean', 'true'],
  ['file', 'proposal.pdf'],
  ['staff', 'Yến'],
])('a %s field refuses an invalid value (case %#)', async (type, answer) => {
  expect(await submitAnswer({ type }, answer)).toMatchObject(buildFieldError('answer_invalid'));
});

test.each([undefined, null, '  '])('a required field refuses %j', async (answer) => {
  expect(await submitAnswer({}, answer)).toMatchObject(buildFieldError('answer_required'));
});

test('a blank optional field is not stored', async () => {
  const { body } = await submitAnswer({ type: 'date', required: false }, '');
  expect(body.formData).toEqual({});
});

test('an answer to a field that is not in the form is refused', async () => {
  const formData = { title: 'Knots', budget: 5 };
  const response = await submitProcess(scenario.starter, scenario.template, formData);
  expect(response).toMatchObject(buildFieldError('answer_field_unknown', 'budget'));
});

test('an archived template cannot be started', async () => {
  const template = await createTemplate(server.database, { archived: true });
  const response = await submitProcess(scenario.starter, template);
  expect(response).toMatchObject({ status: 422, body: { code: 'process_template_archived' } });
});

test('an unknown template gets 404', async () => {
  expect((await submitProcess(scenario.starter, { id: randomUUID() })).status).toBe(404);
});

test('a staff answer is returned as a person', async () => {
  const { body } = await submitReviewer(scenario.colleague);
  expect(body.answers).toMatchObject([{ label: 'Reviewer', person: { fullName: 'Lê Hoàng Yến' } }]);
});

test('the starter cannot be their own reviewer', async () => {
  const response = await submitReviewer(scenario.starter);
  expect(response).toMatchObject(buildFieldError('colleague_is_starter', 'reviewer'));
});

test('a deactivated colleague cannot be named', async () => {
  await updateStaffRow(server.database, scenario.colleague.id, { active: false });
  const response = await submitReviewer(scenario.colleague);
  expect(response).toMatchObject(buildFieldError('colleague_unavailable', 'reviewer'));
});

test('a unit-scoped step refuses a colleague from another unit', async () => {
  const response = await submitReviewer(scenario.financeHead, { unitScoped: true });
  expect(response).toMatchObject(buildFieldError('colleague_outside_unit', 'reviewer'));
});

test('the upload of another person cannot be attached', async () => {
  const file = await uploadPdf(scenario.colleague);
  const response = await submitAnswer({ type: 'file' }, file.id);
  expect(response).toMatchObject(buildFieldError('file_unavailable'));
});

test.each([
  ['head', 200],
  ['colleague', 403],
])('a download of an attached file by the %s gets %i', async (reader, expectedStatus) => {
  const file = await uploadPdf(scenario.starter);
  const { body } = await submitAnswer({ type: 'file' }, file.id);
  const url = `/processes/${body.id}/files/${body.answers[0].file.id}`;
  expect((await scenario[reader].api.get(url)).status).toBe(expectedStatus);
});

test('a process does not serve a file whose id is only typed into a text field', async () => {
  const file = await uploadPdf(scenario.colleague);
  const { body } = await submitAnswer({ type: 'text' }, file.id);
  const response = await scenario.starter.api.get(`/processes/${body.id}/files/${file.id}`);
  expect(response.status).toBe(404);
});

test('the list pages through the processes of the actor, newest first', async () => {
  const { starter, colleague, template } = scenario;
  const older = await startProcess(starter, template);
  server.setTime('2027-03-02 09:00');
  const newer = await startProcess(starter, template);
  await startProcess(colleague, template);
  const firstPage = (await starter.api.get('/processes?limit=1')).body;
  const lastPage = (await starter.api.get(`/processes?cursor=${firstPage.nextCursor}`)).body;
  expect(firstPage.items).toMatchObject([{ id: newer.id }]);
  expect(lastPage).toMatchObject({ items: [{ id: older.id }], nextCursor: null });
});

test('the list filters by status', async () => {
  const { starter, template } = scenario;
  await startProcess(starter, template);
  const cancelled = await cancelProcess(starter, await startProcess(starter, template));
  const { body } = await starter.api.get('/processes?status=cancelled');
  expect(body.items).toEqual([cancelled.body]);
});
