import { t } from 'i18next';

import { MINUTES_PER_HOUR } from '../dates';

export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  const minutesText = t('duration.minutes', { minutes });
  if (hours === 0) return minutesText;
  const hoursText = t('duration.hours', { hours });
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}
