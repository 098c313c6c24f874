import { createStaff } from '../server/test/factories/staff.ts';
import { createSemester, createTeachingSession } from '../server/test/factories/teaching.ts';
import { parseCampusTime } from '../server/test/support/time.ts';
import { expect, getButton, test } from './support/fixtures.ts';

let lecturer, session;

test.beforeEach(async ({ server: { database } }) => {
  lecturer = await createStaff(database);
  session = await createTeachingSession(database, {
    staffId: lecturer.id,
    semesterId: (await createSemester(database)).id,
    startsAt: parseCampusTime('2027-03-01 12:30'),
  });
});

test.describe('reminders', () => {
  let page;

  test.beforeEach(async ({ openApp }) => {
    page = await openApp(lecturer);
    await getButton(page, 'Check in').click();
    await getButton(page, 'Check out').waitFor();
  });

  test('a class reminder opens its class', async ({ server }) => {
    server.setTime('2027-03-01 12:15:05');
    await getButton(page, 'System notification: Class at 12:30').click();
    await expect(page).toHaveURL(new RegExp(`/sessions/${session.id}`));
  });

  test('a check-out reminder opens Attendance', async ({ server }) => {
    server.setTime('2027-03-01 17:15:05');
    await getButton(page, 'System notification: You are still checked in').click();
    await expect(page).toHaveURL(/\/attendance/);
  });
});

test.describe('calendar link', () => {
  let page;
  let feedUrl;

  test.beforeEach(async ({ server, openApp }) => {
    page = await openApp(lecturer, '/settings');
    const sharedUrlPromise = new Promise((resolve) =>
      page.once('dialog', (dialog) => dialog.dismiss().then(() => resolve(dialog.defaultValue()))),
    );
    await getButton(page, /^Calendar link/).click();
    await getButton(page, 'Create my link').click();
    await getButton(page, 'Copy or share').click();
    feedUrl = server.url + new URL(await sharedUrlPromise).pathname;
  });

  test('the shared link serves the classes', async ({ request }) => {
    expect(await (await request.get(feedUrl)).text()).toContain('SUMMARY:Calculus I');
  });

  test('a link that is turned off answers 404', async ({ request }) => {
    await getButton(page, 'Turn off the link').click();
    await getButton(page, 'Turn off').click();
    await expect(page.getByRole('status')).toHaveText('The link no longer works');
    expect((await request.get(feedUrl)).status()).toBe(404);
  });
});
