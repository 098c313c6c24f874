import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '../dates';
import { useToday } from '../hooks/useNow';
import { useFormatters } from './useFormatters';

/** Returns a formatter that gives "Yesterday", "Today", "Tomorrow" or the date. */
export function useRelativeDate(): (date: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  return (date) => {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === -1) return t('dates.yesterday');
    if (dayOffset === 0) return t('dates.today');
    if (dayOffset === 1) return t('dates.tomorrow');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'default' : 'withYear');
  };
}
