import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getReminderPlanOptions } from '@/core/api/generated/@tanstack/react-query.gen';
import { scheduleCheckOutReminder, scheduleClassReminders } from '@/core/push/reminders';
import { useRuntime } from '@/core/runtime';
import { usePreferences } from '@/core/storage/PreferencesProvider';

import { useDayState } from '../attendance/useDayState';
import { useIsNotificationPermissionMissing } from '../notification/queries';

function reportFailure(error: unknown): void {
  console.warn('replaceReminders failed', error);
}

/** Keeps the system's scheduled reminders equal to the plan, the preferences and today's checks. */
export function useReminderSync(): void {
  const runtime = useRuntime();
  const { preferences } = usePreferences();
  const { data: plan } = useQuery(getReminderPlanOptions());
  const day = useDayState();
  // Both are effect dependencies: the system stores a reminder's text, and iOS refuses to
  // schedule one until the permission is granted.
  const { language } = useTranslation().i18n;
  const isPermissionMissing = useIsNotificationPermissionMissing();

  const classes = plan?.classes;
  useEffect(() => {
    if (classes) scheduleClassReminders(runtime, classes, preferences).catch(reportFailure);
  }, [runtime, classes, preferences, language, isPermissionMissing]);

  const isLoaded = plan !== undefined && day !== undefined;
  const checkOut =
    preferences.isCheckOutReminderEnabled && day?.nextCheck === 'check_out'
      ? plan?.checkOuts.find(({ date }) => date === day.date)
      : undefined;
  useEffect(() => {
    if (isLoaded) scheduleCheckOutReminder(runtime, checkOut).catch(reportFailure);
  }, [runtime, isLoaded, checkOut, language, isPermissionMissing]);
}
