import { teachingSessions } from '../../server/src/database/schema/teaching.ts';
import { createTeachingSession } from '../../server/test/factories/teaching.ts';
import { parseCampusTime } from '../../server/test/support/time.ts';
import { getButton } from '../support/fixtures.ts';
import { accounts, test } from './fixtures.ts';

test('schedule and class', async ({ server, openApp, text, captureScreen }) => {
  const sessions = await server.database.select().from(teachingSessions);
  const { staffId, semesterId } = sessions.find(({ sectionCode }) => sectionCode === 'MI1111-01');
  await createTeachingSession(server.database, {
    staffId,
    semesterId,
    course: 'Probability and Statistics',
    startsAt: parseCampusTime('2027-03-29 08:30'),
  });
  server.setTime('2027-03-24 10:22');
  const page = await openApp(accounts.lecturer, '/schedule');
  const getClass = (name: RegExp) => page.getByRole('button', { name }).first();
  await getClass(/Linear Algebra/).waitFor();
  await captureScreen(page, 'teaching-schedule');

  await getClass(/Linear Algebra/).click();
  await page.getByRole('heading', { name: 'Linear Algebra' }).waitFor();
  await captureScreen(page, 'teaching-class-current');
  await getButton(page, text.actions.back).click();
  await getClass(/Calculus I/).click();
  await page.getByRole('switch').click();
  await page.getByText(text.teaching.session.resetHeld).waitFor();
  await captureScreen(page, 'teaching-class-ended');
  await getButton(page, text.actions.back).click();

  await getButton(page, text.teaching.schedule.nextWeek).click();
  await getClass(/08:30/).waitFor();
  await captureScreen(page, 'teaching-schedule-overlap');
  await getButton(page, text.teaching.schedule.previousWeek).click({ clickCount: 3, delay: 50 });
  await page.getByRole('tab', { name: /Foundation Day/ }).click();
  await captureScreen(page, 'teaching-schedule-holiday');
});

test('timetable', async ({ openApp, text, captureScreen }) => {
  const { fields, timetable } = text.teaching;
  const page = await openApp(accounts.hr, '/admin/timetable');
  const entry = page.getByRole('button', { name: /Calculus I/ }).first();

  await getButton(page, timetable.add).click();
  await page.getByRole('switch', { name: timetable.repeatWeekly }).click();
  await getButton(page, timetable.add).click();
  await page.getByText(text.validation.required).first().waitFor();
  await captureScreen(page, 'timetable-new', { isFullHeight: true });
  await getButton(page, text.actions.close).click();
  await getButton(page, text.form.discard).click();

  await entry.click();
  await getButton(page, text.actions.remove).waitFor();
  await captureScreen(page, 'timetable-class');
  await getButton(page, text.actions.remove).click();
  await captureScreen(page, 'timetable-remove');
  await getButton(page, text.actions.close).last().click();
  await getButton(page, text.actions.edit).click();
  await page.getByRole('textbox', { name: fields.room }).fill('B2-105');
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'timetable-edit');
  await getButton(page, text.actions.save).click();
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'timetable-clash');
});
