import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  listDocumentCoursesOptions,
  listDocumentsQueryKey,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';

export function useDocumentsQuery(
  query: api.ListDocumentsData['query'],
): PagedQuery<api.ListDocumentsResponse> {
  return usePagedQuery({
    queryKey: listDocumentsQueryKey({ query }),
    fetchPage: (cursor, signal) => api.listDocuments({ query: { ...query, cursor }, signal }),
    search: query?.search,
  });
}

interface DocumentCourses {
  /** Empty until the first response. */
  courses: api.DocumentCourse[];
  refetchCourses: () => Promise<unknown>;
}

export function useDocumentCourses(): DocumentCourses {
  const { data, refetch } = useQuery(listDocumentCoursesOptions());
  return { courses: data?.items ?? [], refetchCourses: refetch };
}

export function useUpdateDocument(
  id: string,
): UseMutationResult<unknown, Error, api.UpdateDocumentData['body']> {
  return useMutation({ mutationFn: (body) => api.updateDocument({ path: { id }, body }) });
}

export function useDeleteDocument(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => api.deleteDocument({ path: { id } }) });
}
