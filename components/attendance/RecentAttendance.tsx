import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendancePeriod } from '@/core/api/generated';

import { SectionHeader } from '../ui/SectionHeader';
import { AttendanceCalendar } from './AttendanceCalendar';
import { DaySheet } from './DaySheet';

export function RecentAttendance({ period }: { period: AttendancePeriod }): ReactNode {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [firstDay] = period.days;
  if (!firstDay) return null;
  return (
    <>
      <SectionHeader
        title={t('attendance.history.recent')}
        action={{
          label: t('attendance.tabs.history'),
          onPress: () => router.push('/attendance?tab=history'),
        }}
      />
      <AttendanceCalendar
        period={period}
        firstCellDate={firstDay.date}
        onSelectDate={setSelectedDate}
      />
      {selectedDate && (
        <DaySheet period={period} date={selectedDate} onClose={() => setSelectedDate(null)} />
      )}
    </>
  );
}
