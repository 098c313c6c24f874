import { createTemplate } from '../server/test/factories/process.ts';
import { createLeave, createOvertime } from '../server/test/factories/request.ts';
import {
  createHrAdmin,
  createStaff,
  createUnitHead,
  updateStaffRow,
} from '../server/test/factories/staff.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import { getRadio, getTextbox, pressAndConfirm } from './support/forms.ts';

let head;
let lecturer;
let colleague;

test.beforeEach(async ({ server: { database } }) => {
  head = await createUnitHead(database, { fullName: 'Nguyễn Văn Đức' });
  lecturer = await createStaff(database, { unitId: head.unitId, fullName: 'Trần Thị Ánh' });
  colleague = await createStaff(database, { unitId: head.unitId, fullName: 'Lê Hoàng Yến' });
});

async function appointColleague(page) {
  await getButton(page, /^Colleague/).click();
  await page.getByRole('dialog').getByText(colleague.fullName).click();
  await getButton(page, 'Name acting head').click();
  await page.getByRole('heading', { name: 'Acting now' }).waitFor();
}

test("an acting head decides a pending request on the head's behalf", async ({
  server,
  openApp,
}) => {
  const { id } = await createLeave(server.database, lecturer);
  const colleaguePage = await openApp(colleague, '/approvals');
  await colleaguePage.getByText('Nothing is waiting for you').waitFor();
  const headPage = await openApp(head, '/approvals');
  await getButton(headPage, 'Acting head').click();
  await getButton(headPage, 'Name an acting head').click();
  await appointColleague(headPage);

  await expect(colleaguePage.getByText(`You decide on behalf of ${head.fullName}`)).toBeVisible();
  await getButton(colleaguePage, 'Approve').click();
  await colleaguePage.getByText('Nothing is waiting for you').waitFor();
  const page = await openApp(lecturer, `/requests/${id}`);
  await expect(page.getByRole('listitem').last()).toContainText(`On behalf of ${head.fullName}`);
});

test('a process template names the acting head', async ({ server, openApp }) => {
  const template = await createTemplate(server.database);
  await appointColleague(await openApp(head, '/acting-head/new'));
  const page = await openApp(lecturer, `/processes/library/${template.id}`);
  await expect(page.getByText(`${colleague.fullName} · On behalf of`)).toBeVisible();
});

test("HR ends an acting head's appointment", async ({ server, openApp }) => {
  await appointColleague(await openApp(head, '/acting-head/new'));
  const hrPage = await openApp(await createHrAdmin(server.database), '/acting-head');
  await pressAndConfirm(hrPage, 'End now');
  await expect(hrPage.getByRole('heading', { name: 'No acting head' })).toBeVisible();
});

test('approving several items gives a result for each', async ({ server, openApp }) => {
  await createLeave(server.database, lecturer);
  await createOvertime(server.database, lecturer);
  await createLeave(server.database, colleague);
  const page = await openApp(head, '/approvals');
  await getButton(page, 'Approve several').click();
  await getButton(page, 'Select all').click();
  await page.getByRole('checkbox', { name: /Overtime/ }).click();
  await updateStaffRow(server.database, colleague.id, { active: false });
  await getButton(page, 'Approve 2 items').click();

  await expect(page.getByRole('heading', { name: '1 of 2 approved' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Not approved' })).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Needs your decision · 1')).toBeVisible();
});

test('an approved cancellation from a date on restores the balance', async ({
  server,
  openApp,
}) => {
  const { id } = await createLeave(server.database, lecturer, {
    to: '2027-03-10',
    status: 'approved',
  });
  const page = await openApp(lecturer, `/requests/${id}`);
  await getButton(page, 'Cancel this leave').click();
  await getRadio(page, 'From a date on').click();
  await getButton(page, 'Send request').click();
  await getButton(page, /Cancellation pending/).waitFor();
  await getButton(await openApp(head, '/approvals'), 'Approve').click();

  await expect(getButton(page, /Cancelled from 9 Mar.*Approved/)).toBeVisible();
  await expect(getVisibleText(page, /^11$/).first()).toBeVisible();
});

test.describe('a balance adjustment', () => {
  let hrPage;

  test.beforeEach(async ({ server, openApp }) => {
    hrPage = await openApp(await createHrAdmin(server.database), `/admin/staff/${lecturer.id}`);
    await getButton(hrPage, /^Leave balance/).click();
    await getButton(hrPage, 'Adjust balance').click();
    await getTextbox(hrPage, 'Number of days').fill('2,5');
  });

  test('is refused without a reason', async () => {
    await getButton(hrPage, 'Save').click();
    await expect(hrPage.getByRole('dialog').getByRole('alert')).toBeVisible();
  });

  test('is shown to its owner, read-only, with the reason', async ({ openApp }) => {
    await getTextbox(hrPage, 'Reason').fill('Carried over from 2026');
    await getButton(hrPage, 'Save').click();
    await expect(getVisibleText(hrPage, /^of 14.5$/)).toBeVisible();

    const page = await openApp(lecturer, '/requests');
    await getButton(page, /^Adjustments by HR/).click();
    await expect(getVisibleText(page, 'Carried over from 2026')).toBeVisible();
    await expect(getButton(page, 'Adjust balance')).toBeHidden();
  });
});
