import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentAttendance } from '@/components/attendance/RecentAttendance';
import { GroupRows } from '@/components/home/GroupRows';
import { GROUP_NAMES } from '@/components/home/groups';
import { OpenProcesses } from '@/components/home/OpenProcesses';
import { UnitSection } from '@/components/home/UnitSection';
import { useHomeFigures } from '@/components/home/useHomeFigures';
import { DueTasks } from '@/components/task/DueTasks';
import { NextClassCard } from '@/components/teaching/NextClassCard';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useHomeQuery } from '@/domains/home/queries';

export default function GroupRoute(): ReactNode {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const query = useHomeQuery();
  const figures = useHomeFigures();
  const name = GROUP_NAMES.find((groupName) => groupName === parameters.name);
  if (!name) return <Redirect href="/more" />;

  return (
    <Screen eyebrow={figures[name]} title={t(`home.groups.${name}`)} onRefresh={query.refetch}>
      <GroupRows name={name} />
      {name === 'hr' && <UnitSection />}
      <QueryState query={query} skeleton={['card']}>
        {(home) => (
          <>
            {name === 'hr' && <RecentAttendance period={home.recentAttendance} />}
            {name === 'work' && <DueTasks summary={home.tasks} />}
            {name === 'lecturers' && <NextClassCard summary={home.teaching} />}
            {name === 'processes' && <OpenProcesses />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
