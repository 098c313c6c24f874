import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/core/api/generated';
import { useToday } from '@/core/hooks/useNow';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';

import { STATUS_APPEARANCES } from '../attendance/statusAppearance';
import { RowCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { DayTimeline } from './DayTimeline';
import { SessionRow } from './SessionRow';
import { useSessionFormatters } from './useSessionFormatters';

interface WeekAgendaProps {
  schedule: Schedule;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

/** The selected day's timeline, followed by the classes on the week's later days. */
export function WeekAgenda({
  schedule: { items, days, nextSessionDate },
  selectedDate,
  onSelectDate,
}: WeekAgendaProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, getLocalDate } = useFormatters();
  const { formatLoad } = useSessionFormatters();
  const formatRelativeDate = useRelativeDate();
  const isToday = useToday() === selectedDate;
  const daySessions = items.filter(({ startsAt }) => getLocalDate(startsAt) === selectedDate);
  const laterSessions = items.filter(({ startsAt }) => getLocalDate(startsAt) > selectedDate);
  const holidayName = days.find(({ date }) => date === selectedDate)?.holidayName;
  const holidayNotice = holidayName && (
    <Notice
      {...STATUS_APPEARANCES.holiday}
      message={joinMetadata(t('teaching.schedule.holiday'), holidayName)}
    />
  );

  if (items.length === 0) {
    return (
      <>
        {holidayNotice}
        <EmptyState
          icon={CalendarDays}
          tone="lecturers"
          title={t('teaching.schedule.emptyTitle')}
          message={
            nextSessionDate
              ? t('teaching.schedule.nextClassDate', {
                  date: formatDate(nextSessionDate, 'withYear'),
                })
              : t('teaching.schedule.emptyMessage')
          }
          action={
            nextSessionDate
              ? {
                  label: t('teaching.schedule.goToNextClass'),
                  onPress: () => onSelectDate(nextSessionDate),
                }
              : undefined
          }
        />
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={
          isToday
            ? `${t('dates.today')}, ${formatDate(selectedDate, 'short')}`
            : formatDate(selectedDate)
        }
        caption={daySessions.length > 0 ? formatLoad(daySessions) : undefined}
      />
      {holidayNotice}
      {daySessions.length > 0 ? (
        <DayTimeline sessions={daySessions} />
      ) : (
        <RowCard>
          <ListRow icon={Coffee} title={t('teaching.schedule.freeDay')} />
        </RowCard>
      )}
      {laterSessions.length > 0 && (
        <>
          <SectionHeader title={t('teaching.schedule.laterThisWeek')} />
          <RowCard>
            {laterSessions.map((session) => (
              <SessionRow
                key={session.id}
                session={session}
                subtitle={formatRelativeDate(getLocalDate(session.startsAt))}
              />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}
