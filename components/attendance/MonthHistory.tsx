import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendancePeriod } from '@/core/api/generated';
import { getWeekStart } from '@/core/dates';
import { listHistoryDays } from '@/domains/attendance/historyDays';

import { RowCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { StatTile, StatTileRow } from '../ui/StatTile';
import { AttendanceCalendar } from './AttendanceCalendar';
import { DaySheet } from './DaySheet';
import { RecordRow } from './RecordRow';
import { STATUS_APPEARANCES } from './statusAppearance';

const COUNTED_STATUSES = ['present', 'late', 'missing', 'leave'] as const;

export function MonthHistory({
  month,
  period,
}: {
  month: string;
  period: AttendancePeriod;
}): ReactNode {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const days = listHistoryDays(period);

  if (days.length === 0) {
    return (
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
    );
  }
  return (
    <>
      <StatTileRow>
        {COUNTED_STATUSES.map((status) => (
          <StatTile
            key={status}
            label={t(`attendance.statuses.${status}`)}
            tone={STATUS_APPEARANCES[status].tone}
            value={period.counts[status]}
          />
        ))}
      </StatTileRow>
      <AttendanceCalendar
        period={period}
        firstCellDate={getWeekStart(`${month}-01`)}
        onSelectDate={setSelectedDate}
      />
      <SectionHeader
        title={t('attendance.history.days')}
        caption={t('attendance.history.dayCount', { count: days.length })}
      />
      <RowCard>
        {days.map((day) => (
          <RecordRow key={day.date} day={day} onPress={() => setSelectedDate(day.date)} />
        ))}
      </RowCard>
      {selectedDate && (
        <DaySheet period={period} date={selectedDate} onClose={() => setSelectedDate(null)} />
      )}
    </>
  );
}
