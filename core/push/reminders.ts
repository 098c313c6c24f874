import { subMinutes } from 'date-fns/subMinutes';
import { t } from 'i18next';

import { type CheckOutReminder, getReminderPlan, type UpcomingClass } from '../api/generated';
import { joinMetadata } from '../i18n/format';
import type { Runtime } from '../runtime';
import type { Reminder } from '../services';
import { loadPreferences, type Preferences } from '../storage/preferences';

type ReminderContent = Omit<Reminder, 'reminderKind' | 'staffId'>;

async function scheduleReminders(
  { services: { notifications, clock }, session }: Runtime,
  reminderKind: Reminder['reminderKind'],
  contents: ReminderContent[],
): Promise<void> {
  const staffId = session.getTokens()?.staffId;
  if (!staffId) return;
  const reminders = contents
    .filter(({ remindAt }) => remindAt > clock.now())
    .map((content) => ({ ...content, reminderKind, staffId }));
  await notifications.replaceReminders(reminderKind, reminders);
}

export function scheduleClassReminders(
  runtime: Runtime,
  classes: UpcomingClass[],
  { isClassReminderEnabled, reminderLeadMinutes }: Preferences,
): Promise<void> {
  const contents = classes.map(({ id, course, room, sectionCode, startsAt, startTime }) => ({
    refId: id,
    title: t('reminder.class.notificationTitle', { time: startTime }),
    body: joinMetadata(course, sectionCode, room),
    remindAt: subMinutes(startsAt, reminderLeadMinutes),
  }));
  return scheduleReminders(runtime, 'class', isClassReminderEnabled ? contents : []);
}

/** Without `checkOut`, it cancels the scheduled reminder. */
export function scheduleCheckOutReminder(
  runtime: Runtime,
  checkOut: CheckOutReminder | undefined,
): Promise<void> {
  const content = checkOut && {
    refId: checkOut.date,
    title: t('reminder.checkOut.notificationTitle'),
    body: t('reminder.checkOut.notificationBody'),
    remindAt: new Date(checkOut.remindAt),
  };
  return scheduleReminders(runtime, 'check_out', content ? [content] : []);
}

/** Follows the timetable changes that are made while the app is closed. */
export async function refreshClassReminders(runtime: Runtime): Promise<void> {
  if (!runtime.session.getTokens()) return;
  const { data: plan } = await getReminderPlan();
  await scheduleClassReminders(runtime, plan.classes, await loadPreferences());
}
