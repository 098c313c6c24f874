import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { listHistoryDays } from '@/domains/attendance/historyDays';
import { useAttendanceMonthQuery } from '@/domains/attendance/queries';

import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { DaySheet } from './DaySheet';
import { MonthHistory } from './MonthHistory';
import { MonthSwitcher } from './MonthSwitcher';

interface HistoryScreenProps {
  tabs: ReactNode;
  /** Opens this day's sheet. */
  initialDate?: string;
}

export function HistoryScreen({ tabs, initialDate }: HistoryScreenProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(initialDate ?? today));
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const query = useAttendanceMonthQuery(month);

  return (
    <Screen title={t('attendance.title')} onRefresh={query.refetch}>
      {tabs}
      <MonthSwitcher month={month} onChange={setMonth} />
      <QueryState query={query} skeleton={['fourTiles', 'calendar', 'rows']}>
        {(period) =>
          listHistoryDays(period).length > 0 ? (
            <MonthHistory month={month} period={period} onSelectDate={setSelectedDate} />
          ) : (
            <EmptyState
              icon={CalendarCheck}
              tone="hr"
              title={t('attendance.history.emptyTitle')}
              message={t('attendance.history.emptyMessage')}
              action={{
                label: t('attendance.history.goToToday'),
                onPress: () => router.setParams({ tab: 'today' }),
              }}
            />
          )
        }
      </QueryState>
      {query.data && selectedDate && (
        <DaySheet
          period={query.data}
          date={selectedDate}
          onClose={() => setSelectedDate(undefined)}
        />
      )}
    </Screen>
  );
}
