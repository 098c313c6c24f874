import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  getProcessTemplateOptions,
  listProcessTemplatesOptions,
  listStarterTemplatesOptions,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { useIdempotentBody } from '@/core/api/useIdempotentBody';
import type { Language } from '@/core/i18n';

export function useLibraryQuery(): UseQueryResult<api.ListProcessTemplatesResponse> {
  return useQuery(listProcessTemplatesOptions());
}

/** Includes archived templates. For HR administrators only. */
export function useAllTemplatesQuery(): UseQueryResult<api.ListProcessTemplatesResponse> {
  return useQuery(listProcessTemplatesOptions({ query: { includeArchived: 'true' } }));
}

export function useTemplateQuery(id: string): UseQueryResult<api.ProcessTemplateDetail> {
  return useQuery({ ...getProcessTemplateOptions({ path: { id } }), refetchOnMount: 'always' });
}

/** The starter templates that are not in the library. */
export function useMissingStartersQuery(language: Language): UseQueryResult<api.StarterTemplate[]> {
  return useQuery({
    ...listStarterTemplatesOptions({ query: { language } }),
    select: ({ items }) => items.filter(({ isAdded }) => !isAdded),
    placeholderData: keepPreviousData,
  });
}

/** Creates a template when `id` is undefined. */
export function useSaveTemplate(
  id: string | undefined,
): UseMutationResult<unknown, Error, api.CreateProcessTemplateData['body']> {
  const sendOnce = useIdempotentBody();
  return useMutation({
    mutationFn: (input) =>
      id === undefined
        ? sendOnce(input, (body) => api.createProcessTemplate({ body }))
        : api.updateProcessTemplate({ path: { id }, body: input }),
  });
}

export function useSetTemplateArchived(id: string): UseMutationResult<unknown, Error, boolean> {
  return useMutation({
    mutationFn: (archived) => api.updateProcessTemplate({ path: { id }, body: { archived } }),
  });
}

export function useAddStarterTemplates(): UseMutationResult<
  unknown,
  Error,
  api.AddStarterTemplatesData['body']
> {
  return useMutation({ mutationFn: (body) => api.addStarterTemplates({ body }) });
}
