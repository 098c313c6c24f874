import { MutationCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 15_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: { invalidatesQueries?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // A write can change counts on any screen, and a refused one means that the screen was stale.
    // Every query is marked stale; only mounted ones fetch again.
    mutationCache: new MutationCache({
      onSettled: (_data, _error, _variables, _result, mutation) => {
        if (mutation.meta?.invalidatesQueries !== false) void queryClient.invalidateQueries();
      },
    }),
    defaultOptions: {
      // `always` makes an offline call fail, so the screen can say so, instead of pausing it.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
