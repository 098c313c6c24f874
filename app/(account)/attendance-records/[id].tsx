import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAttendanceRecordQuery } from '@/domains/attendance/queries';

/** A notification has only the record's id. This finds its date and opens that day of History. */
export default function AttendanceRecordRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useAttendanceRecordQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('attendance.title')}>
      <QueryState query={query} skeleton={['fourTiles', 'calendar', 'rows']}>
        {({ date }) => <Redirect href={`/attendance?tab=history&date=${date}`} />}
      </QueryState>
    </Screen>
  );
}
