import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SemesterOverview } from '@/core/api/generated';
import { getSemesterOverviewOptions } from '@/core/api/generated/@tanstack/react-query.gen';

export function useSemesterOverviewQuery(semesterId: string): UseQueryResult<SemesterOverview> {
  return useQuery(getSemesterOverviewOptions({ path: { id: semesterId } }));
}
