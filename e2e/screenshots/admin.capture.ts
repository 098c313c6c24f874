import { createHrAdmin, createUnit } from '../../server/test/factories/staff.ts';
import { getButton } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

/** Presses each button whose name starts with the text, and waits for its screen to load. */
async function pressButtons(page, ...names: string[]) {
  for (const name of names) {
    await getButton(page, new RegExp(`^${name}`))
      .last()
      .click();
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  }
}

test('a complete set-up', async ({ openApp, context, server, text, captureScreen }) => {
  await context.route(`${server.url}/admin/summary`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), checklist: [] } });
  });
  const page = await openApp(accounts.hr, '/admin');
  await page.getByText(text.admin.signInHint).waitFor();
  await captureScreen(page, 'admin-complete');
});

test('staff', async ({ openApp, text, captureScreen }) => {
  const page = await openApp(accounts.hr, '/admin');

  await pressButtons(page, text.staff.title);
  await pressButtons(page, text.filters.title);
  await captureScreen(page, 'admin-staff-filters');
  await pressButtons(page, text.actions.done);
  await page.getByRole('searchbox').fill('nguyen duc');
  await pressButtons(page, 'Nguyễn Văn Đức');
  await captureScreen(page, 'admin-staff-record');
  await pressButtons(page, text.staff.deactivation.action);
  await captureScreen(page, 'admin-staff-handover');
});

test('calendar and audit log', async ({ openApp, text, captureScreen }) => {
  const { back, close } = text.actions;
  const { holidays, university, periods } = text.calendar;
  const page = await openApp(accounts.hr, '/admin');
  await pressButtons(page, holidays.title);
  await pressButtons(page, holidays.add);
  await captureScreen(page, 'admin-holiday-form');

  await pressButtons(page, close, back, university.title);
  await pressButtons(page, periods.name.replace('{{number}}', '2'));
  await captureScreen(page, 'admin-period-form');

  await pressButtons(page, close, back, text.audit.title);
  await page.getByRole('searchbox').fill('facilities');
  await pressButtons(page, 'Facilities');
  await captureScreen(page, 'admin-audit-entry');
});

test.describe('a new installation', () => {
  test.use({ seed: 'university' });

  test('set-up checklist', async ({ server, openApp, text, captureScreen }) => {
    const unit = await createUnit(server.database, {
      name: 'Human Resources',
      campusLat: null,
      campusLng: null,
    });
    const page = await openApp(await createHrAdmin(server.database, { unitId: unit.id }), '/admin');
    await getButton(page, text.admin.setup.continue).waitFor();
    await captureScreen(page, 'admin-setup');
    await pressButtons(page, text.admin.setup.continue, unit.name);
    await captureScreen(page, 'admin-unit-incomplete');
  });
});
