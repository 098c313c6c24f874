import { finalizeAttendanceDays } from '../server/src/domains/attendance/recompute-service.ts';
import { createLeave, createOvertime } from '../server/test/factories/request.ts';
import { createHrAdmin, createStaff, createUnitHead } from '../server/test/factories/staff.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import {
  choosePdfFile,
  getRadio,
  getTextbox,
  pickDateOrTime,
  pressAndConfirm,
} from './support/forms.ts';

let head;
let lecturer;

test.beforeEach(async ({ server }) => {
  head = await createUnitHead(server.database);
  lecturer = await createStaff(server.database, { unitId: head.unitId });
});

test('acceptance check 3: leave that overlaps approved leave is blocked', async ({
  server,
  openApp,
}) => {
  await createLeave(server.database, lecturer, {
    from: '2027-03-03',
    to: '2027-03-05',
    status: 'approved',
  });
  const page = await openApp(lecturer, '/requests/leave');
  await pickDateOrTime(page, 'From', '2027-03-04');
  await pickDateOrTime(page, 'To', '2027-03-06');
  await getTextbox(page, 'Reason').fill('Family visit');
  await getButton(page, 'Send request').click();
  await expect(page.getByRole('alert')).toContainText('These dates overlap leave');
  await expect(getTextbox(page, 'Reason')).toHaveValue('Family visit');
});

test('acceptance check 4: an approval notifies the requester and locks the request', async ({
  server,
  openApp,
}) => {
  const { id } = await createOvertime(server.database, lecturer);
  const page = await openApp(lecturer, `/requests/${id}`);
  await getButton(page, 'Withdraw').waitFor();
  const headPage = await openApp(head, '/approvals');
  await getButton(headPage, 'Approve').click();

  await expect(getVisibleText(page, /^Approved$/).first()).toBeVisible();
  await expect(page.getByText('This request is locked')).toBeVisible();
  await expect(getButton(page, 'Withdraw')).toBeHidden();
  await getButton(page, 'Back').click();
  await getButton(page, /^Notifications/).click();
  await expect(getButton(page, /Overtime request approved/).first()).toBeVisible();
});

test("acceptance check 5: a withdrawn request leaves the approver's queue", async ({
  server,
  openApp,
}) => {
  await createLeave(server.database, lecturer);
  const headPage = await openApp(head, '/approvals');
  await getButton(headPage, 'Approve').waitFor();
  const page = await openApp(lecturer, '/requests');
  await getButton(page, /^Annual leave/).click();
  await pressAndConfirm(page, 'Withdraw');
  await expect(getVisibleText(page, /^Withdrawn$/).first()).toBeVisible();
  await expect(headPage.getByText('Nothing is waiting for you')).toBeVisible();
});

test('acceptance check 6: an approved explanation makes yesterday present', async ({
  server,
  openApp,
}) => {
  server.setTime('2027-03-02 09:00');
  await finalizeAttendanceDays(server.context);
  const page = await openApp(lecturer, '/attendance?tab=history');
  await getButton(page, /^Explain .*1 Mar/).click();
  await getTextbox(page, 'Reason').fill('Taught at the other campus');
  await page.getByRole('switch', { name: 'Add work' }).click();
  await getTextbox(page, 'Hours worked').fill('2,5');
  await getButton(page, 'Send request').click();
  await page.getByRole('heading', { name: 'My requests' }).waitFor();

  await getButton(await openApp(head, '/approvals'), 'Approve').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /1 Mar · Present · Explained · 2.5 h added work/)).toBeVisible();
});

test('a rejected request is copied into a new one', async ({ server, openApp }) => {
  const { id } = await createOvertime(server.database, lecturer);
  const headPage = await openApp(head, '/approvals');
  await getButton(headPage, 'Reject').click();
  await getTextbox(headPage, 'Comment').fill('One hour is enough');
  await getButton(headPage.getByRole('dialog'), 'Reject').click();
  await headPage.getByText('Nothing is waiting for you').waitFor();

  const page = await openApp(lecturer, `/requests/${id}`);
  await expect(page.getByText('One hour is enough', { exact: true })).toBeVisible();
  await getButton(page, 'Copy into a new request').click();
  await pickDateOrTime(page, 'End', '19:00');
  await getButton(page, 'Send request').click();
  await expect(getButton(page, /18:00–19:00.*Pending/)).toBeVisible();
});

test('a leave type that HR adds asks the lecturer for its attachment', async ({
  server,
  openApp,
}) => {
  const hrPage = await openApp(await createHrAdmin(server.database), '/admin/leave-types');
  await getButton(hrPage, 'Add leave type').click();
  await getTextbox(hrPage, 'Name').fill('Wedding');
  await getTextbox(hrPage, 'Code').fill('wedding');
  await getTextbox(hrPage, 'Days per year').fill('3');
  await hrPage.getByRole('switch', { name: 'Attachment required' }).click();
  await getButton(hrPage, 'Add leave type').click();
  await getButton(hrPage, /^Wedding/).waitFor();

  const page = await openApp(lecturer, '/requests/leave');
  await getRadio(page, 'Wedding').click();
  await getRadio(page, 'Tomorrow').click();
  await getButton(page, 'Send request').click();
  await expect(page.getByRole('alert')).toHaveText('This type of leave needs an attachment.');
  await choosePdfFile(page, 'Choose file', 'Invitation.pdf');
  await getButton(page, 'Remove Invitation.pdf').waitFor();
  await getButton(page, 'Send request').click();
  await getButton(page, /^Wedding.*Pending/).click();
  await expect(getButton(page, /^Invitation.pdf/)).toBeVisible();
});

test('the leave form counts the working days and the remaining balance', async ({ openApp }) => {
  const page = await openApp(lecturer, '/requests/leave');
  await page.getByRole('radio', { name: '8 Mar' }).click();
  await expect(page.getByText('1 working day · 11 left after this')).toBeVisible();
});

test('with phones in Los Angeles, both parties see the requested date', async ({ openApp }) => {
  const page = await openApp(lecturer, '/requests/leave');
  await page.getByRole('radio', { name: '8 Mar' }).click();
  await getButton(page, 'Send request').click();
  await expect(getButton(page, /8\sMar\s·\s1\sworking\sday.*Pending/)).toBeVisible();
  await expect(
    getButton(await openApp(head, '/approvals'), /8\sMar\s·\s1\sworking\sday/),
  ).toBeVisible();
});
