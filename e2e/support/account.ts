import { PASSWORD } from '../../server/test/factories/staff.ts';
import { getButton } from './fixtures.ts';

export async function signIn(page, email: string, password = PASSWORD) {
  await page.getByRole('textbox', { name: 'University e-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

export async function signOut(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Sign out/).click();
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();
}

export function findLink(text: string) {
  return text.match(/http\S+/)[0];
}

export async function setPasswordFromLink(page, link: string, password: string) {
  await page.goto(link);
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat the password').fill(password);
  await getButton(page, 'Save password').click();
  await page.getByRole('heading', { name: 'Password saved' }).waitFor();
}
