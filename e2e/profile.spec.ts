import { createHrAdmin, createStaff } from '../server/test/factories/staff.ts';
import { expect, getButton, getVisibleText, test } from './support/fixtures.ts';
import { getTextbox, pressAndConfirm } from './support/forms.ts';

let hrAdmin;
let page;

test.beforeEach(async ({ server, openApp }) => {
  hrAdmin = await createHrAdmin(server.database);
  page = await openApp(await createStaff(server.database, { degree: 'MSc' }), '/profile');
});

async function submitDegreeChange() {
  await getButton(page, 'Edit profile').click();
  await getTextbox(page, 'Degree').fill('PhD');
  await getButton(page, 'Send for verification').click();
  await getVisibleText(page, 'Waiting for HR').waitFor();
}

test('a change reaches the profile once HR verifies it', async ({ openApp }) => {
  await submitDegreeChange();
  const hrPage = await openApp(hrAdmin, '/admin/profile-changes');
  await expect(hrPage.getByLabel('Degree: from MSc to PhD')).toBeVisible();
  await getButton(hrPage, 'Verify').click();
  await expect(hrPage.getByText('Nothing to verify')).toBeVisible();
  await expect(getVisibleText(page, 'MSc')).toHaveCount(0);
  await expect(getVisibleText(page, 'PhD')).toBeVisible();
});

test('a rejected change shows its reason and reopens with its values', async ({ openApp }) => {
  await submitDegreeChange();
  const hrPage = await openApp(hrAdmin, '/admin/profile-changes');
  await getButton(hrPage, 'Reject').click();
  await getTextbox(hrPage, 'Comment').fill('Bring the diploma.');
  await getButton(hrPage.getByRole('dialog'), 'Reject').click();
  await expect(getVisibleText(page, /^Bring the diploma\.$/)).toBeVisible();
  await getButton(page, 'Edit and send again').click();
  await expect(getTextbox(page, 'Degree')).toHaveValue('PhD');
});

test('a withdrawn change leaves the profile', async () => {
  await submitDegreeChange();
  await pressAndConfirm(page, 'Withdraw');
  await expect(getVisibleText(page, 'Waiting for HR')).toHaveCount(0);
});

test('a photo from the camera becomes the avatar', async () => {
  await getButton(page, 'Change profile photo').click();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Change profile photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    480,
  );
});
