import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeachingSessionBrief, TeachingSummary } from '@/core/api/generated';
import { useNow } from '@/core/hooks/useNow';
import { formatDuration } from '@/core/i18n/duration';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';
import { openRoute } from '@/core/openRoute';
import { isInProgress } from '@/domains/teaching/scheduleLayout';

import { Card, RowCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { CourseTile } from './CourseTile';
import { useSessionFormatters } from './useSessionFormatters';

export function NextClassCard({
  summary: { nextSession: session },
}: {
  summary: TeachingSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { getLocalDate } = useFormatters();
  const { formatRoom, formatTimeRange } = useSessionFormatters();
  const formatRelativeDate = useRelativeDate();
  const now = useNow();

  function describeTiming({ startsAt, endsAt }: TeachingSessionBrief): string {
    const date = getLocalDate(startsAt);
    const minutesToStart = differenceInMinutes(startsAt, now);
    const minutesToEnd = differenceInMinutes(endsAt, now);
    // A cached summary can hold a session that has since ended.
    if (minutesToEnd <= 0) return formatRelativeDate(date);
    if (minutesToStart <= 0) {
      return joinMetadata(
        t('teaching.nextClass.current'),
        t('teaching.timeLeft', { duration: formatDuration(minutesToEnd) }),
      );
    }
    return joinMetadata(
      t('teaching.nextClass.next'),
      date === getLocalDate(now)
        ? t('teaching.nextClass.startsIn', { duration: formatDuration(minutesToStart) })
        : formatRelativeDate(date),
    );
  }

  if (!session) {
    return (
      <RowCard>
        <ListRow
          icon={CalendarDays}
          tone="lecturers"
          title={t('teaching.nextClass.emptyTitle')}
          subtitle={t('teaching.nextClass.emptyMessage')}
          onPress={() => openRoute('/schedule')}
        />
      </RowCard>
    );
  }
  const isCurrent = isInProgress(session, now);
  return (
    <Card onPress={() => router.push(`/sessions/${session.id}`)}>
      <Row gap="md">
        <CourseTile course={session.course} isSolid={isCurrent} />
        <Column fill>
          <Text variant="caption" color={isCurrent ? 'primary' : 'secondaryText'}>
            {describeTiming(session)}
          </Text>
          <Text variant="rowTitle">{session.course}</Text>
          <Text variant="time" color="secondaryText">
            {joinMetadata(formatTimeRange(session), formatRoom(session))}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="secondaryText" />
      </Row>
    </Card>
  );
}
