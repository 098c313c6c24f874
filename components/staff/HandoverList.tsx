import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Handover, StaffMember } from '@/core/api/generated';
import { useNow } from '@/core/hooks/useNow';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { getCategoryTone } from '@/tokens';

import { CourseTile } from '../teaching/CourseTile';
import { RowCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface HandoverSectionProps extends PropsWithChildren {
  section: 'units' | 'tasks' | 'courses';
  itemCount: number;
}

function HandoverSection({ section, itemCount, children }: HandoverSectionProps): ReactNode {
  const { t } = useTranslation();
  if (itemCount === 0) return null;
  return (
    <>
      <Column gap="xxs">
        <SectionHeader title={t(`staff.handover.${section}.title`)} caption={String(itemCount)} />
        <Text variant="detail" color="secondaryText">
          {t(`staff.handover.${section}.hint`)}
        </Text>
      </Column>
      <RowCard>{children}</RowCard>
    </>
  );
}

export function HandoverList({
  member,
  handover,
}: {
  member: StaffMember;
  handover: Handover;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, getLocalDate } = useFormatters();
  const now = useNow();
  const { headedUnits, openTasks, openTaskCount, futureCourses, pendingItemCount } = handover;
  const futureSessionCount = futureCourses.reduce(
    (total, { sessionCount }) => total + sessionCount,
    0,
  );

  function openTimetable(): void {
    router.push({
      pathname: '/admin/timetable',
      params: { staffId: member.id, staffName: member.fullName },
    });
  }

  return (
    <>
      {pendingItemCount > 0 && (
        <Notice message={t('staff.handover.pendingItemCount', { count: pendingItemCount })} />
      )}
      {headedUnits.length + openTaskCount + futureSessionCount === 0 && (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('staff.handover.emptyTitle')}
          message={t('staff.handover.emptyMessage')}
        />
      )}
      <HandoverSection section="units" itemCount={headedUnits.length}>
        {headedUnits.map(({ id, name }) => (
          <ListRow
            key={id}
            icon={Building}
            tone={getCategoryTone(name)}
            title={name}
            onPress={() => router.push(`/admin/units/${id}`)}
          />
        ))}
      </HandoverSection>
      <HandoverSection section="courses" itemCount={futureSessionCount}>
        {futureCourses.map(({ course, sessionCount, nextStartsAt }) => (
          <ListRow
            key={course}
            leading={<CourseTile course={course} />}
            title={course}
            subtitle={joinMetadata(
              t('staff.handover.sessionCount', { count: sessionCount }),
              t('staff.handover.nextSession', {
                date: formatDate(getLocalDate(nextStartsAt), 'short'),
              }),
            )}
            onPress={openTimetable}
          />
        ))}
      </HandoverSection>
      <HandoverSection section="tasks" itemCount={openTaskCount}>
        {openTasks.map(({ id, title, deadline }) => (
          <ListRow
            key={id}
            icon={ListTodo}
            tone="work"
            title={title}
            subtitle={t('staff.handover.due', { time: formatDateTime(deadline) })}
            status={
              new Date(deadline) < now
                ? { label: t('task.urgencies.overdue'), tone: 'danger' }
                : undefined
            }
          />
        ))}
      </HandoverSection>
    </>
  );
}
