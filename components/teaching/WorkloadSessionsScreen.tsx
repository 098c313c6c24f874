import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getWeekStart, shiftDate } from '@/core/dates';
import { useFormatters } from '@/core/i18n/useFormatters';
import {
  useWorkloadSessionsQuery,
  type WorkloadSessionQuery,
} from '@/domains/teaching/workloadQueries';

import { EmptyState } from '../ui/EmptyState';
import { type ListGroup, ListScreen } from '../ui/ListScreen';
import { MakeUpCard } from './MakeUpCard';
import { SessionRow } from './SessionRow';

/** The classes behind one figure of the teaching load. */
export function WorkloadSessionsScreen({ figure, semesterId }: WorkloadSessionQuery): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, getLocalDate } = useFormatters();
  const query = useWorkloadSessionsQuery({ figure, semesterId });
  const sessions = query.data?.items ?? [];
  const isMakeUpList = figure === 'toMakeUp';

  function getWeekGroup({ startsAt }: { startsAt: string }): ListGroup {
    const monday = getWeekStart(getLocalDate(startsAt));
    return { title: formatDateRange(monday, shiftDate(monday, 6)) };
  }

  return (
    <ListScreen
      eyebrow={
        sessions.length > 0 ? t('teaching.classCount', { count: sessions.length }) : undefined
      }
      title={t(`teaching.workload.figures.${figure}`)}
      query={query}
      items={figure === 'done' ? [...sessions].reverse() : sessions}
      layout={isMakeUpList ? 'cards' : 'rows'}
      getGroup={isMakeUpList ? undefined : getWeekGroup}
      renderItem={(session) =>
        isMakeUpList ? (
          <MakeUpCard session={session} />
        ) : (
          <SessionRow session={session} subtitle={formatDate(getLocalDate(session.startsAt))} />
        )
      }
      empty={
        <EmptyState
          icon={CalendarCheck}
          tone={isMakeUpList ? 'success' : 'lecturers'}
          title={t(`teaching.workload.empty.${figure}.title`)}
          message={t(`teaching.workload.empty.${figure}.message`)}
        />
      }
    />
  );
}
