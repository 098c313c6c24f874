import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type * as api from '@/core/api/generated';
import { listSemestersOptions } from '@/core/api/generated/@tanstack/react-query.gen';

export function useSemestersQuery(): UseQueryResult<api.ListSemestersResponse> {
  return useQuery(listSemestersOptions());
}
