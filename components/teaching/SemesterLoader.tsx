import type { ReactNode } from 'react';

import type { Semester } from '@/core/api/generated';
import { useSemestersQuery } from '@/domains/teaching/semesterQueries';

import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import type { ScreenHeaderProps } from '../ui/ScreenHeader';
import type { SkeletonShape } from '../ui/Skeleton';
import { NoSemesters } from './NoSemesters';

export interface SemesterOptions {
  semesters: Semester[];
  defaultSemester: Semester;
}

interface SemesterLoaderProps extends ScreenHeaderProps {
  skeleton?: SkeletonShape[];
  children: (options: SemesterOptions) => ReactNode;
}

/** Renders a screen that needs a semester, or the loading, failed or empty state in its place. */
export function SemesterLoader({ skeleton, children, ...header }: SemesterLoaderProps): ReactNode {
  const query = useSemestersQuery();
  const semesters = query.data?.items ?? [];
  const defaultSemester = semesters.find(({ isDefault }) => isDefault);
  if (defaultSemester) return children({ semesters, defaultSemester });
  return (
    <Screen {...header} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={skeleton}>
        {() => <NoSemesters />}
      </QueryState>
    </Screen>
  );
}
