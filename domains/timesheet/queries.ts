import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import * as api from '@/core/api/generated';
import {
  getTimesheetSummaryOptions,
  listTimesheetEntriesQueryKey,
} from '@/core/api/generated/@tanstack/react-query.gen';
import { type PagedQuery, usePagedQuery } from '@/core/api/paging';

export type TimesheetScope = api.GetTimesheetSummaryData['query'];

export function useTimesheetEntriesQuery(
  query: api.ListTimesheetEntriesData['query'],
): PagedQuery<api.ListTimesheetEntriesResponse> {
  return usePagedQuery({
    queryKey: listTimesheetEntriesQueryKey({ query }),
    fetchPage: (cursor, signal) =>
      api.listTimesheetEntries({ query: { ...query, cursor }, signal }),
    search: query.search,
  });
}

export function useTimesheetSummaryQuery(
  scope: TimesheetScope,
): UseQueryResult<api.TimesheetSummary> {
  return useQuery(getTimesheetSummaryOptions({ query: scope }));
}

export function getWorkbookPath({ month, unitId }: TimesheetScope): string {
  const path = `/timesheet/workbook?month=${month}`;
  return unitId ? `${path}&unitId=${unitId}` : path;
}
