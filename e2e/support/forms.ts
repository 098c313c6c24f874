import { buildPdfBytes } from '../../server/test/factories/file.ts';
import { getButton } from './fixtures.ts';

export function getTextbox(page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getRadio(page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

async function openPicker(page, label: string) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  return page.getByRole('dialog', { name: label });
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(page, label: string, value: string) {
  const picker = await openPicker(page, label);
  await picker.locator('input').fill(value);
  await getButton(picker, 'Done').click();
}

export async function pickOption(page, label: string, optionName: string) {
  await getButton(await openPicker(page, label), new RegExp(optionName)).click();
}

/** Presses the button named `name`, then the button of that name in its confirmation dialog. */
export async function pressAndConfirm(page, name: string) {
  await getButton(page, name).click();
  await getButton(page.getByRole('alertdialog'), name).click();
}

/** Presses the button named `buttonName`, and picks `file` in the file chooser that it opens. */
export async function chooseFile(page, buttonName: string, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles(file);
}

export function choosePdfFile(page, buttonName: string, name: string, buffer = buildPdfBytes()) {
  return chooseFile(page, buttonName, { name, mimeType: 'application/pdf', buffer });
}
