import { createActor } from '../server/dev/seed/demo.ts';
import { startProcess } from '../server/src/domains/process/start-service.ts';
import { decideStep } from '../server/src/domains/process/transition-service.ts';
import {
  buildField,
  createProposalScenario,
  createTemplate,
  REVIEWER_FIELD,
} from '../server/test/factories/process.ts';
import { updateStaffRow } from '../server/test/factories/staff.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import {
  choosePdfFile,
  getRadio,
  getTextbox,
  pickDateOrTime,
  pickOption,
  pressAndConfirm,
} from './support/forms.ts';

let scenario;

test.beforeEach(async ({ server }) => {
  scenario = await createProposalScenario(server.database);
});

const getTrackerEntry = (page, name: string) =>
  page.getByRole('listitem').filter({ hasText: name });

async function addField(page, label: string, type: string) {
  await getButton(page, 'Add field').click();
  await getTextbox(page, 'Label').fill(label);
  await getRadio(page, type).click();
  await getButton(page, 'Done').click();
}

async function addStep(page, name: string, decider: string, configureStep = async () => {}) {
  await getButton(page, 'Add step').click();
  await getTextbox(page, 'Step name').fill(name);
  await getRadio(page, decider).click();
  await configureStep();
  await getButton(page, 'Done').click();
}

test('acceptance check 9: a rejection at step 2 ends the process before step 3', async ({
  server: { context },
  openApp,
}) => {
  const { starter, head, financeHead, template } = scenario;
  const input = { templateId: template.id, formData: { title: 'Graph colouring' } };
  const { id } = await startProcess(context, await createActor(context, starter), input);
  const firstStep = { instanceId: id, stepNumber: 1 };
  await decideStep(context, await createActor(context, head), firstStep, { decision: 'approved' });
  const starterPage = await openApp(starter, '/processes');
  await getButton(starterPage, /Step 2 of 3 · waiting for Finance/).click();

  const financePage = await openApp(financeHead, '/approvals');
  await getButton(financePage, 'Reject').click();
  await getTextbox(financePage, 'Comment').fill('Over budget');
  await getButton(financePage.getByRole('dialog'), 'Reject').click();

  await expect(getVisibleText(starterPage, 'Rejected at step 2 of 3')).toBeVisible();
  await expect(getTrackerEntry(starterPage, 'Budget approval')).toContainText('Over budget');
  await expect(getTrackerEntry(starterPage, 'HR review')).toContainText('Not reached');
});

test('a template built in the editor is started and approved by three people', async ({
  openApp,
}) => {
  test.slow();
  const { starter, colleague, head, financeHead, hrAdmin } = scenario;
  const editor = await openApp(hrAdmin, '/admin/templates');
  await getButton(editor, 'New template').click();
  await getTextbox(editor, 'Name').fill('Textbook order');
  await addField(editor, 'Book', 'Short text');
  await addField(editor, 'Referee', 'Colleague');
  await addStep(editor, 'Endorsement', 'Applicant’s unit head');
  await addStep(editor, 'Second opinion', 'A named colleague', () =>
    getRadio(editor, 'Referee').click(),
  );
  await addStep(editor, 'Payment', 'Office head', () => pickOption(editor, 'Office', 'Finance'));
  await getButton(editor, 'Move Second opinion up').click();
  await getButton(editor, 'Save template').click();
  await getButton(editor, /Textbook order.*2 fields · 3 steps/).waitFor();

  const page = await openApp(starter, '/processes/library');
  await page.getByRole('searchbox').fill('textbook');
  await expect(getButton(page, /Research project/)).toBeHidden();
  await getButton(page, /Textbook order/).click();
  await getButton(page, 'Start').click();
  await getTextbox(page, 'Book').fill('Linear Algebra');
  await pickOption(page, 'Referee', colleague.fullName);
  await getButton(page, 'Submit').click();
  await getVisibleText(page, `Step 1 of 3 · waiting for ${colleague.fullName}`).waitFor();

  for (const approver of [colleague, head, financeHead]) {
    const approvalsPage = await openApp(approver, '/approvals');
    await getVisibleText(approvalsPage, 'Book: Linear Algebra').waitFor();
    await getButton(approvalsPage, 'Approve').click();
    await expect(approvalsPage.getByRole('status')).toHaveText('Step approved');
    await approvalsPage.close();
  }
  await expect(getVisibleText(page, 'Every step approved')).toBeVisible();
});

test('answers of every field type are kept when a cancelled process is started again', async ({
  server,
  openApp,
}) => {
  const template = await createTemplate(server.database, {
    formSchema: [
      buildField(),
      buildField({ key: 'aims', label: 'Aims', type: 'multiline' }),
      buildField({ key: 'budget', label: 'Budget', type: 'number' }),
      buildField({ key: 'start', label: 'Start date', type: 'date' }),
      buildField({ key: 'level', label: 'Level', type: 'select', options: ['Local', 'National'] }),
      buildField({ key: 'ethics', label: 'Ethics review', type: 'boolean' }),
      buildField({ key: 'proposal', label: 'Proposal', type: 'file' }),
      REVIEWER_FIELD,
    ],
  });
  const page = await openApp(scenario.starter, `/processes/start?templateId=${template.id}`);
  await getTextbox(page, 'Title').fill('Knots');
  await getTextbox(page, 'Aims').fill('Classify them');
  await getTextbox(page, 'Budget').fill('1250000');
  await pickDateOrTime(page, 'Start date', '2027-09-06');
  await getRadio(page, 'National').click();
  await getRadio(page, 'No').click();
  await choosePdfFile(page, 'Choose file', 'Đề cương.pdf');
  await pickOption(page, 'Reviewer', scenario.colleague.fullName);
  await getButton(page, 'Submit').click();
  await pressAndConfirm(page, 'Cancel process');

  await getButton(page, 'Edit and send again').click();
  await getButton(page, 'Submit').click();

  await getButton(page, 'Cancel process').waitFor();
  const answers = [
    'Classify them',
    '1,250,000',
    /6 Sept? 2027/,
    'National',
    /^No$/,
    'Đề cương.pdf',
  ];
  for (const answer of [...answers, scenario.colleague.fullName]) {
    await expect(getVisibleText(page, answer)).toBeVisible();
  }
});

test('an answer that the server refuses has the error under its field', async ({
  server,
  openApp,
}) => {
  const { starter, colleague } = scenario;
  const template = await createTemplate(server.database, { formSchema: [REVIEWER_FIELD] });
  const page = await openApp(starter, `/processes/start?templateId=${template.id}`);
  await pickOption(page, 'Reviewer', colleague.fullName);
  await updateStaffRow(server.database, colleague.id, { active: false });
  await getButton(page, 'Submit').click();
  const field = page.getByRole('alert').locator('..');
  await expect(field).toHaveText(/^Reviewer.*no longer active/);
});

test('HR adds the starter templates in Vietnamese', async ({ openApp }) => {
  const page = await openApp(scenario.hrAdmin, '/admin/templates');
  await getButton(page, /^Add starter templates/).click();
  await getRadio(page, 'Tiếng Việt').click();
  for (const office of ['Research Office', 'Rectorate', 'Facilities', 'Academic Affairs']) {
    await pickOption(page, office, 'Finance');
  }
  await getButton(page, 'Add 8 templates').click();
  await expect(getButton(page, /^Đề xuất mua sắm thiết bị/)).toBeVisible();
});

test('an archived template leaves the library', async ({ openApp }) => {
  const editor = await openApp(scenario.hrAdmin, `/admin/templates/${scenario.template.id}`);
  await pressAndConfirm(editor, 'Archive template');
  await getButton(editor, 'Restore template').waitFor();
  const page = await openApp(scenario.starter, '/processes/library');
  await expect(getVisibleText(page, 'The library is empty')).toBeVisible();
});
