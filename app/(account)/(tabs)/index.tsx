import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendanceHeroCard } from '@/components/attendance/AttendanceHeroCard';
import { RecentAttendance } from '@/components/attendance/RecentAttendance';
import { RefusedCheckNotices } from '@/components/attendance/RefusedCheckNotices';
import { GroupTiles } from '@/components/home/GroupTiles';
import { HOME_SKELETON } from '@/components/home/homeSkeleton';
import { PendingCounts } from '@/components/home/PendingCounts';
import { DueTasks } from '@/components/task/DueTasks';
import { MakeUpReminder } from '@/components/teaching/MakeUpReminder';
import { NextClassCard } from '@/components/teaching/NextClassCard';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useDayState } from '@/domains/attendance/useDayState';
import { getDayPeriod } from '@/domains/home/dayPeriod';
import { useHomeQuery } from '@/domains/home/queries';

export default function HomeRoute(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, getLocalDate } = useFormatters();
  const now = useNow();
  const query = useHomeQuery();
  const day = useDayState();

  return (
    <Screen
      variant="tab"
      eyebrow={formatDate(getLocalDate(now), 'long')}
      title={t(`home.greetings.${getDayPeriod(formatTime(now))}`)}
      actions={
        <IconButton
          icon={Bell}
          label={t('notification.title')}
          badgeCount={query.data?.unreadNotificationCount}
          onPress={() => router.push('/notifications')}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={HOME_SKELETON}>
        {(home) => (
          <>
            <RefusedCheckNotices />
            {day && <AttendanceHeroCard day={day} />}
            <PendingCounts home={home} />
            <NextClassCard summary={home.teaching} />
            <MakeUpReminder sessionCount={home.teaching.pendingMakeUpCount} />
            <GroupTiles />
            <DueTasks summary={home.tasks} />
            <RecentAttendance period={home.recentAttendance} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
