import { createHrAdmin, createStaff, createUnitHead } from '../server/test/factories/staff.ts';
import { createSemester, createTeachingSession } from '../server/test/factories/teaching.ts';
import { parseCampusTime } from '../server/test/support/time.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import { getRadio, getTextbox, pickDateOrTime } from './support/forms.ts';

let head;
let lecturer;
let colleague;

// On Tuesday 2 March the lecturer teaches 2 h of Calculus I and 3 h of Linear Algebra.
// The colleague teaches 2 h of Linear Algebra on the Friday.
test.beforeEach(async ({ server: { database } }) => {
  head = await createUnitHead(database);
  lecturer = await createStaff(database, { unitId: head.unitId, fullName: 'Trần Thị Ánh' });
  colleague = await createStaff(database, { unitId: head.unitId, fullName: 'Vũ Minh' });
  const { id: semesterId } = await createSemester(database);
  for (const [{ id: staffId }, course, date, startTime, endTime] of [
    [lecturer, 'Calculus I', '2027-03-02', '07:30', '09:30'],
    [lecturer, 'Linear Algebra', '2027-03-02', '13:00', '16:00'],
    [colleague, 'Linear Algebra', '2027-03-05', '13:00', '15:00'],
  ]) {
    await createTeachingSession(database, {
      staffId,
      semesterId,
      course,
      startsAt: parseCampusTime(`${date} ${startTime}`),
      endsAt: parseCampusTime(`${date} ${endTime}`),
    });
  }
});

async function approveOnlyRequest(page, expectedText: string, buttonName = 'Approve') {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await getButton(page, buttonName).click();
  await page.getByText('Nothing is waiting for you').waitFor();
}

test('of two classes in approved leave, one is made up and a colleague takes the other', async ({
  server,
  openApp,
}) => {
  test.slow();
  const headPage = await openApp(head, '/approvals');
  const page = await openApp(lecturer, '/requests/leave');

  await test.step('the leave is approved', async () => {
    await getRadio(page, 'Tomorrow').click();
    await expect(page.getByText('Affects 2 classes')).toBeVisible();
    await getButton(page, 'Send request').click();
    await approveOnlyRequest(headPage, 'Affects 2 classes');
    await getButton(page, 'Back').click();
    await getButton(page, /^2 classes to make up/).click();
  });

  await test.step('Calculus I is made up in a suggested slot', async () => {
    await getButton(page, /^Make up · Calculus I/).click();
    await page.getByRole('radio', { name: /3\sMar.*07:30–09:30/ }).click();
    await getButton(page, 'Send request').click();
    await approveOnlyRequest(headPage, 'Make-up class');
  });

  const colleaguePage = await openApp(colleague, '/approvals');
  await test.step('the colleague who teaches Linear Algebra takes it', async () => {
    await getButton(page, /^Substitute · Linear Algebra/).click();
    const firstSuggestion = page.getByRole('radio').first();
    await expect(firstSuggestion).toContainText('Vũ MinhTeaches this course');
    await firstSuggestion.click();
    await getButton(page, 'Send request').click();
    await approveOnlyRequest(colleaguePage, 'Can you teach this class?', 'Accept');
    await approveOnlyRequest(headPage, 'Vũ Minh');
    await expect(page.getByText('Nothing to make up')).toBeVisible();
  });

  await test.step('both schedules show the changes', async () => {
    for (const schedulePage of [page, colleaguePage]) {
      await getButton(schedulePage, 'Back').click();
      await schedulePage.getByRole('tab', { name: 'Schedule', exact: true }).click();
    }
    await expect(getButton(page, /^Calculus I Tomorrow.*Moved to Wed/)).toBeVisible();
    await expect(getButton(page, /^Calculus I Wed.*07:30–09:30.*Moved from Tue/)).toBeVisible();
    await expect(getButton(page, /^Linear Algebra.*Taught by Vũ Minh/)).toBeVisible();
    await expect(getButton(page, /to make up/)).toBeHidden();
    await expect(getButton(colleaguePage, /13:00–16:00.*For Trần Thị Ánh/)).toBeVisible();
  });

  await test.step('the hours go to whoever taught', async () => {
    server.setTime('2027-03-03 12:00');
    for (const [overviewPage, doneHours, plannedHours] of [
      [page, 2, 0],
      [colleaguePage, 3, 2],
    ]) {
      await getButton(overviewPage, 'Overview').click();
      await expect(getButton(overviewPage, `Done ${doneHours} h`)).toBeVisible();
      await expect(getButton(overviewPage, `Still planned ${plannedHours} h`)).toBeVisible();
      await expect(getButton(overviewPage, 'To make up 0 h')).toBeVisible();
    }
  });
});

test("a quota that HR sets shows in the lecturer's overview, whose figures open their classes", async ({
  server,
  openApp,
}) => {
  const hrPage = await openApp(await createHrAdmin(server.database), '/admin/quotas');
  await getButton(hrPage, /Trần Thị Ánh/).click();
  await getTextbox(hrPage, 'Quota in hours').fill('7,5');
  await getButton(hrPage, 'Save').click();
  await getButton(hrPage, /Under the quota of 7.5/).waitFor();

  const page = await openApp(lecturer, '/semester-overview');
  await expect(page.getByText('2.5 h short of the quota')).toBeVisible();
  await getButton(page, /^Still planned/).click();
  await expect(getButton(page, /^Linear Algebra.*13:00–16:00/)).toBeVisible();
});

test('a move to a taken room is refused under the room field', async ({ openApp }) => {
  const page = await openApp(lecturer, '/schedule');
  await getButton(page, /^Linear Algebra/).click();
  await getButton(page, /^Move/).click();
  await getButton(page, 'Another time or room').click();
  await pickDateOrTime(page, 'Date', '2027-03-05');
  await getButton(page, 'Send request').click();
  await expect(page.getByRole('alert')).toHaveText('The room is taken at that time.');

  await getTextbox(page, 'Room').fill('C3');
  await getButton(page, 'Send request').click();
  await expect(getButton(page, /^Change requested/)).toBeVisible();
});
