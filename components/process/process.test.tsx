import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildErrorReply } from '@/testing/FakeApi';
import { buildAccount } from '@/testing/fixtures/account';
import {
  buildAnswer,
  buildFormField,
  buildProcess,
  buildTemplate,
  buildTemplateStep,
} from '@/testing/fixtures/process';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

const START_URL = '/processes/start?templateId=template-1';
const EDITOR_URL = '/admin/templates/template-1';
const GET_TEMPLATE = 'GET /process-templates/template-1';
const PATCH_TEMPLATE = 'PATCH /process-templates/template-1';

async function renderScreen(url: string, replies = {}) {
  const device = await createTestDevice();
  const allReplies = {
    [GET_TEMPLATE]: buildTemplate(),
    'GET /processes/process-1': buildProcess(),
    ...replies,
  };
  for (const [route, reply] of Object.entries(allReplies)) device.api.setReply(route, reply);
  await renderApp(device, url);
  return device.api;
}

function renderAdminScreen(url: string, replies = {}) {
  return renderScreen(url, {
    'GET /me': buildAccount({ role: 'hr_admin' }),
    'GET /directory/units': { items: [{ id: 'unit-2', name: 'Phòng Kế hoạch Tài chính' }] },
    [PATCH_TEMPLATE]: buildTemplate(),
    ...replies,
  });
}

test('the list says which step a process is at and for whom it waits', async () => {
  await renderScreen('/processes', {
    'GET /processes': { items: [buildProcess()], nextCursor: null },
  });
  expect(await screen.findByText('Step 2 of 3 · waiting for Finance')).toBeOnTheScreen();
});

test('an empty list has no filter', async () => {
  await renderScreen('/processes', { 'GET /processes': { items: [], nextCursor: null } });
  await screen.findByText('No processes yet');
  expect(screen.queryByRole('button', { name: 'Filters' })).toBeNull();
});

test('the detail shows a number unrounded', async () => {
  const answers = [buildAnswer({ type: 'number', value: 7.25 })];
  await renderScreen('/processes/process-1', {
    'GET /processes/process-1': buildProcess({ answers }),
  });
  expect(await screen.findByText('7.25')).toBeOnTheScreen();
});

test('a template in the library shows who would decide', async () => {
  await renderScreen('/processes/library', {
    'GET /process-templates': { items: [buildTemplate()] },
  });
  await pressControl(/Equipment purchase/);
  expect(
    await screen.findByText('Nguyễn Văn Đức · Head of Faculty of Mathematics'),
  ).toBeOnTheScreen();
});

test('a field that HR adds meanwhile appears, and typed answers stay', async () => {
  const refusal = buildErrorReply(422, 'answer_required', { field: 'formData.room' });
  const api = await renderScreen(START_URL, { 'POST /processes': refusal });
  await fillField('Item', 'Laptop');
  const formSchema = [buildFormField(), buildFormField({ key: 'room', label: 'Room' })];
  api.setReply(GET_TEMPLATE, buildTemplate({ formSchema }));
  await pressControl('Submit');
  expect(await screen.findByLabelText('Room')).toBeOnTheScreen();
  expect(screen.getByLabelText('Item')).toHaveDisplayValue('Laptop');
});

test('the editor saves the fields in their new order', async () => {
  const formSchema = [buildFormField(), buildFormField({ key: 'room', label: 'Room' })];
  const api = await renderAdminScreen(EDITOR_URL, {
    [GET_TEMPLATE]: buildTemplate({ formSchema }),
  });
  await pressControl('Move Room up');
  await pressControl('Save template');
  await screen.findByText('Template saved');
  expect(api.listRequests(PATCH_TEMPLATE)[0].body.formSchema).toEqual([
    formSchema[1],
    formSchema[0],
  ]);
});

test('the field that names the actor of a step cannot be removed', async () => {
  const template = buildTemplate({
    formSchema: [buildFormField({ key: 'reviewer', label: 'Reviewer', type: 'staff' })],
    steps: [buildTemplateStep({ actorRole: 'lecturer', actorFieldKey: 'reviewer' })],
  });
  await renderAdminScreen(EDITOR_URL, { [GET_TEMPLATE]: template });
  await pressControl(/^Reviewer/);
  await screen.findByText(/decides the step “Endorsement”/);
  expect(screen.queryByRole('button', { name: 'Remove field' })).toBeNull();
});

test('the editor names the step that the server refuses', async () => {
  const details = { field: 'steps.0.actorUnitId' };
  const refusal = buildErrorReply(422, 'template_step_unit_required', details);
  await renderAdminScreen(EDITOR_URL, { [PATCH_TEMPLATE]: refusal });
  await pressControl('Save template');
  expect(
    await screen.findByText('Endorsement: Choose a unit that is not archived.'),
  ).toBeOnTheScreen();
});

test('the unit that has the name of an office is preselected for the starter templates', async () => {
  const starter = { key: 'claim', name: 'Claim', group: 'administrative', stepNames: ['Budget'] };
  await renderAdminScreen('/admin/templates', {
    'GET /process-templates': { items: [] },
    'GET /process-templates/starters': {
      items: [{ ...starter, offices: ['finance'], isAdded: false }],
    },
  });
  await pressControl('Add starter templates');
  expect(
    await screen.findByRole('button', { name: 'Finance: Phòng Kế hoạch Tài chính' }),
  ).toBeOnTheScreen();
});
