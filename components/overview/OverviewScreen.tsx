import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/core/i18n/useFormatters';
import { useSemesterOverviewQuery } from '@/domains/overview/queries';

import type { SemesterOptions } from '../teaching/SemesterLoader';
import { SemesterPicker } from '../teaching/SemesterPicker';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { CourseLoads } from './CourseLoads';
import { SemesterTasks } from './SemesterTasks';
import { TeachingHours } from './TeachingHours';
import { WorkloadCard } from './WorkloadCard';

export function OverviewScreen({ semesters, defaultSemester }: SemesterOptions): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const [semesterId, setSemesterId] = useState<string>();
  const semester = semesters.find(({ id }) => id === semesterId) ?? defaultSemester;
  const query = useSemesterOverviewQuery(semester.id);

  return (
    <Screen
      eyebrow={formatDateRange(semester.start, semester.end)}
      title={t('overview.title')}
      onRefresh={query.refetch}
    >
      <SemesterPicker
        semesters={semesters}
        value={semester}
        onChange={({ id }) => setSemesterId(id)}
      />
      <QueryState query={query} skeleton={['ring', 'tiles', 'card']}>
        {(overview) => (
          <>
            {overview.courses.length > 0 ? (
              <TeachingHours overview={overview} />
            ) : (
              <RowCard>
                <ListRow
                  icon={CalendarDays}
                  tone="lecturers"
                  title={t('overview.noClassesTitle')}
                  subtitle={t('teaching.schedule.emptyMessage')}
                />
              </RowCard>
            )}
            <WorkloadCard semesterId={semester.id} workload={overview.workload} />
            {overview.courses.length > 0 && <CourseLoads courses={overview.courses} />}
            <SemesterTasks semester={semester} tasks={overview.tasks} />
            <SectionHeader title={t('overview.leave')} />
            <RowCard>
              <ListRow
                icon={TreePalm}
                tone="leave"
                title={t('overview.leaveDays', { count: overview.leaveDaysUsed })}
                subtitle={t('overview.leaveHint')}
              />
            </RowCard>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
