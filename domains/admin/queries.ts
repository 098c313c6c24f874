import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AdminSummary } from '@/core/api/generated';
import { getAdminSummaryOptions } from '@/core/api/generated/@tanstack/react-query.gen';

export function useAdminSummaryQuery(): UseQueryResult<AdminSummary> {
  return useQuery(getAdminSummaryOptions());
}
