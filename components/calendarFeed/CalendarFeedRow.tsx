import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalendarFeedQuery } from '@/domains/calendarFeed/queries';

import { ListRow } from '../ui/ListRow';

export function CalendarFeedRow(): ReactNode {
  const { t } = useTranslation();
  const isActive = Boolean(useCalendarFeedQuery().data?.createdAt);
  return (
    <ListRow
      icon={CalendarSync}
      title={t('calendarFeed.title')}
      subtitle={t(isActive ? 'calendarFeed.active.title' : 'calendarFeed.summary')}
      onPress={() => router.push('/settings/calendar')}
    />
  );
}
