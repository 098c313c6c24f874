import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedControls } from '@/components/calendarFeed/FeedControls';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useCalendarFeedQuery } from '@/domains/calendarFeed/queries';

export default function CalendarFeedRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useCalendarFeedQuery();
  return (
    <Screen title={t('calendarFeed.title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={['hero', 'rows']}>
        {(status) => <FeedControls status={status} />}
      </QueryState>
    </Screen>
  );
}
