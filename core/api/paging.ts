import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<PageData> = UseInfiniteQueryResult<InfiniteData<PageData>>;

interface PagedQueryOptions<PageData> {
  /** The generated key of the list, with its filters. */
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data: PageData }>;
  /** While set, earlier results stay on screen during typing, and the results are not persisted. */
  search?: string;
}

export function usePagedQuery<PageData extends Page<unknown>>({
  queryKey,
  fetchPage,
  search,
}: PagedQueryOptions<PageData>): PagedQuery<PageData> {
  return useInfiniteQuery({
    queryKey: [...queryKey, 'pages'],
    queryFn: async ({ pageParam, signal }) =>
      (await fetchPage(pageParam || undefined, signal)).data,
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: search ? keepPreviousData : undefined,
    meta: { isPersisted: !search },
  });
}

export function listPageItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
