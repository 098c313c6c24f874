import { createHrAdmin, createStaff, createUnitHead } from '../server/test/factories/staff.ts';
import { createTask } from '../server/test/factories/task.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import { getRadio, getTextbox, pickDateOrTime, pressAndConfirm } from './support/forms.ts';

let hrAdmin;

test.beforeEach(async ({ server }) => {
  hrAdmin = await createHrAdmin(server.database);
});

test('a unit head has no access to Admin', async ({ server, openApp }) => {
  const page = await openApp(await createUnitHead(server.database), '/admin/staff');
  await expect(getVisibleText(page, 'You do not have access to this.')).toBeVisible();
});

test('a new staff member is invited and found without accents', async ({ server, openApp }) => {
  const page = await openApp(hrAdmin, '/admin/staff');
  await getButton(page, 'Add staff member').click();
  await getTextbox(page, 'Full name').fill('Nguyễn Văn Đức');
  await getTextbox(page, 'E-mail').fill('gv001@example.edu');
  await getTextbox(page, 'Staff code').fill('GV001');
  await getButton(page, /^Unit: /).click();
  await getButton(page.getByRole('dialog'), /^Unit \d/).click();
  await getButton(page, 'Add staff member').click();
  await expect.poll(() => server.sentMails).toMatchObject([{ to: 'gv001@example.edu' }]);
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('nguyen duc');
  await expect(getVisibleText(page, hrAdmin.fullName)).toBeHidden();
  await expect(getButton(page, /^Nguyễn Văn Đức.*Invited/)).toBeVisible();
});

test('deactivation shows the handover and signs the person out', async ({ server, openApp }) => {
  const head = await createUnitHead(server.database);
  const task = await createTask(server.database, { creatorId: head.id });
  const headPage = await openApp(head);
  await getButton(headPage, 'Check in').waitFor();
  const page = await openApp(hrAdmin, `/admin/staff/${head.id}`);
  await getButton(page, /^Deactivate/).click();
  await expect(getVisibleText(page, 'Units they head')).toBeVisible();
  await expect(getVisibleText(page, task.title)).toBeVisible();
  await pressAndConfirm(page, 'Deactivate');
  await expect(getButton(page, 'Reactivate')).toBeVisible();
  await headPage.reload();
  await expect(getButton(headPage, 'Sign in')).toBeVisible();
});

test('a changed role shows in the history with both values', async ({ server, openApp }) => {
  const lecturer = await createStaff(server.database);
  const page = await openApp(hrAdmin, `/admin/staff/${lecturer.id}`);
  await getButton(page, 'Edit').click();
  await getRadio(page, 'HR administrator').click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Change history/).click();
  await expect(getVisibleText(page, 'Role: Lecturer → HR administrator')).toBeVisible();
});

test('a new unit takes its campus point from a pasted map link', async ({ openApp }) => {
  const page = await openApp(hrAdmin, '/admin/units/new');
  await getTextbox(page, 'Name').fill('Khoa Toán');
  await getTextbox(page, 'Campus point').fill('https://www.google.com/maps/@10.7626,106.6822,17z');
  await getButton(page, 'Add unit').click();
  await expect(getVisibleText(page, '10.7626, 106.6822')).toBeVisible();
});

test('one day of a holiday range can be deleted', async ({ openApp }) => {
  const page = await openApp(hrAdmin, '/admin/holidays');
  await getButton(page, 'Add a day').first().click();
  await getTextbox(page, 'Name').fill('Spring break');
  await pickDateOrTime(page, 'Date', '2027-04-28');
  await pickDateOrTime(page, 'Until', '2027-04-30');
  await getButton(page, 'Save').click();
  await getButton(page, /^Spring break.*29 Apr/).click();
  await pressAndConfirm(page, 'Delete');
  await expect(getButton(page, /^Spring break/)).toHaveText([/28\sApr/, /30\sApr/]);
});

test('a new period continues from the previous one', async ({ openApp }) => {
  const page = await openApp(hrAdmin, '/admin/university');
  for (const expectedName of [/^Period 1.*07:30–08:15/, /^Period 2.*08:15–09:00/]) {
    await getButton(page, 'Add period').click();
    await getButton(page, 'Save').click();
    await expect(getButton(page, expectedName)).toBeVisible();
  }
});

test('the time zone and working days are edited in one form', async ({ openApp }) => {
  const page = await openApp(hrAdmin, '/admin/university');
  await getButton(page, 'Edit').click();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await getButton(page, /^Time zone: /).click();
  await page.getByRole('searchbox').fill('tokyo');
  await getButton(page, /^Asia \/ Tokyo/).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Mon – Sat')).toBeVisible();
  await expect(getVisibleText(page, 'Asia / Tokyo')).toBeVisible();
});
