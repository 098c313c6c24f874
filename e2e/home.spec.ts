import { createStaff, createUnitHead } from '../server/test/factories/staff.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import { getRadio, getTextbox } from './support/forms.ts';

/** Names every button, tab, input and graphic on the current screen, apart from the tab bar. */
function listControlNames(page) {
  return page
    .locator('button, input, [role]:not([role=heading], [role=tablist], [role=tab])')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .map((element) => element.ariaLabel ?? element.textContent)
        .filter((name) => name !== 'Create'),
    );
}

for (const [screenName, rowName, emptyTitle, expectedControls] of [
  ['Tasks', /^My tasks/, 'No tasks yet', ['New task']],
  ['Requests', /^My requests/i, 'No requests yet', ['Back', 'New request']],
  ['Documents', /^Documents/, 'No documents yet', ['Back', 'Upload a document']],
]) {
  test(`acceptance check 12: a new account's ${screenName} shows only its empty state`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp(await createStaff(server.database), '/more');
    await getButton(page, rowName).click();
    await expect(getVisibleText(page, emptyTitle)).toBeVisible();
    expect(await listControlNames(page)).toEqual(expectedControls);
  });
}

async function requestOneDayLeave(page) {
  await getButton(page, 'Create').click();
  await getButton(page, 'Leave').click();
  await getRadio(page, 'Tomorrow').click();
  await getTextbox(page, 'Reason').fill('Family matter');
  await getButton(page, 'Send request').click();
}

test('a one-day leave takes four taps from Home, plus the reason', async ({ server, openApp }) => {
  const page = await openApp(await createStaff(server.database));
  await requestOneDayLeave(page);
  await expect(getButton(page, /2 Mar.*Pending/)).toBeVisible();
});

test("a request raises the count on the head's Home, and two taps approve it", async ({
  server,
  openApp,
}) => {
  const head = await createUnitHead(server.database);
  const headPage = await openApp(head);
  const lecturerPage = await openApp(await createStaff(server.database, { unitId: head.unitId }));
  await requestOneDayLeave(lecturerPage);

  await getButton(headPage, 'Waiting for you: 1').click();
  await getButton(headPage, 'Approve').click();
  await expect(getButton(lecturerPage, /2 Mar.*Approved/)).toBeVisible();
});

test('a group row that leads to a tab returns to the one tab bar', async ({ server, openApp }) => {
  const page = await openApp(await createStaff(server.database));
  await getButton(page, /^Work/).click();
  await getButton(page, /^Unit tasks/).click();
  await expect(page.getByRole('tab', { name: 'Unit', selected: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home', includeHidden: true })).toHaveCount(1);
});
