import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MakeUpReminder } from '@/components/teaching/MakeUpReminder';
import { MiniatureWeek } from '@/components/teaching/MiniatureWeek';
import { WeekAgenda } from '@/components/teaching/WeekAgenda';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { getWeekStart, shiftDate } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useScheduleQuery } from '@/domains/teaching/queries';

export default function ScheduleRoute(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  // Null follows today, also when the tab stays open past midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const selectedDate = chosenDate ?? today;
  const monday = getWeekStart(selectedDate);
  const query = useScheduleQuery(selectedDate);
  const weekNumber = query.data?.weekNumber;

  function selectDate(date: string): void {
    setChosenDate(date === today ? null : date);
  }

  function shiftWeek(weekCount: number): void {
    const targetMonday = shiftDate(monday, weekCount * 7);
    selectDate(targetMonday === getWeekStart(today) ? today : targetMonday);
  }

  return (
    <Screen
      variant="tab"
      eyebrow={joinMetadata(
        weekNumber ? t('teaching.schedule.weekNumber', { number: weekNumber }) : null,
        formatDateRange(monday, shiftDate(monday, 6)),
      )}
      title={t('teaching.schedule.title')}
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            label={t('teaching.schedule.previousWeek')}
            onPress={() => shiftWeek(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('teaching.schedule.nextWeek')}
            onPress={() => shiftWeek(1)}
          />
        </>
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={['chart', 'input', 'rows']}>
        {(schedule) => (
          <>
            <MiniatureWeek
              schedule={schedule}
              selectedDate={selectedDate}
              onSelectDate={selectDate}
            />
            <Row align="stretch">
              <Button
                fill
                variant="outlined"
                size="small"
                icon={CalendarCheck}
                label={t('dates.today')}
                onPress={() => selectDate(today)}
              />
              <Button
                fill
                variant="outlined"
                size="small"
                icon={ChartPie}
                label={t('teaching.schedule.overview')}
                onPress={() => router.push('/semester-overview')}
              />
            </Row>
            <MakeUpReminder sessionCount={schedule.pendingMakeUpCount} />
            <WeekAgenda schedule={schedule} selectedDate={selectedDate} onSelectDate={selectDate} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
