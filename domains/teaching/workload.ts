import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t, type TFunction } from 'i18next';
import { z } from 'zod';

import * as api from '@/core/api/generated';
import {
  listLecturerWorkloadsQueryKey,
  listWorkloadSessionsOptions,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';
import { numberTextSchema } from '@/core/formSchemas';

const MAX_QUOTA = 5000;

export const WORKLOAD_FIGURES = ['done', 'upcoming', 'toMakeUp'] as const;

export type WorkloadFigure = (typeof WORKLOAD_FIGURES)[number];
export type WorkloadSessionQuery = api.ListWorkloadSessionsData['query'];

export const quotaFormSchema = z.object({
  quota: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(numberTextSchema.nullable())
    .refine((quota) => quota === null || (quota >= 1 && quota <= MAX_QUOTA), {
      error: () => t('teaching.workload.quotas.range', { limit: MAX_QUOTA }),
    }),
  isForUnit: z.boolean(),
});

export function roundAmount(amount: number): number {
  return Math.round(amount * 10) / 10;
}

export function sumWorkload(workload: api.Workload): number {
  return WORKLOAD_FIGURES.reduce((sum, figure) => sum + workload[figure], 0);
}

export function describeAmount(
  translate: TFunction,
  unit: api.Workload['unit'],
  amount: number,
): string {
  return translate(`teaching.workload.amounts.${unit}`, { count: roundAmount(amount) });
}

export function useWorkloadSessionsQuery(
  query: WorkloadSessionQuery,
): UseQueryResult<api.ListWorkloadSessionsResponse> {
  return useQuery(listWorkloadSessionsOptions({ query }));
}

export function useLecturerWorkloadsQuery(
  semesterId: string,
  search: string | undefined,
): PagedQuery<api.ListLecturerWorkloadsResponse> {
  const path = { id: semesterId };
  return usePagedQuery({
    queryKey: listLecturerWorkloadsQueryKey({ path, query: { search } }),
    fetchPage: (cursor, signal) =>
      api.listLecturerWorkloads({ path, query: { search, cursor }, signal }),
    search,
  });
}

export function useSetQuota(
  semesterId: string,
  staffId: string,
): UseMutationResult<unknown, Error, api.SetTeachingQuotaData['body']> {
  return useMutation({
    mutationFn: (body) => api.setTeachingQuota({ path: { id: semesterId, staffId }, body }),
  });
}
