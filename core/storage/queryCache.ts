import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { appVersion } from '../device/identifiers';
import type { SqlDatabase } from '../services';

const UNUSED_QUERY_RETENTION_MS = 14 * 24 * 60 * 60_000;
const WRITE_INTERVAL_MS = 250;

/** A query whose last fetch failed still has its last good response, and stays in the cache. */
function shouldPersistQuery(query: Query): boolean {
  if (query.state.data === undefined || query.meta?.isPersisted === false) return false;
  return query.isActive() || Date.now() - query.state.dataUpdatedAt < UNUSED_QUERY_RETENTION_MS;
}

/** Stores responses only. A failed fetch's error holds its request, with the access token. */
function serializeCache({ clientState, ...metadata }: PersistedClient): string {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
}

/** `isSignedIn` stops a throttled write from restoring the cache after sign-out has cleared it. */
export function createPersistOptions(
  database: SqlDatabase,
  staffId: string,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    key: staffId,
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeCache,
    storage: {
      async getItem(key) {
        const [row] = await database.getAllAsync<{ content: string }>(
          'select content from query_cache where staff_id = ?',
          [key],
        );
        return row?.content;
      },
      async setItem(key, content) {
        if (!isSignedIn()) return;
        await database.runAsync('replace into query_cache (staff_id, content) values (?, ?)', [
          key,
          content,
        ]);
      },
      async removeItem(key) {
        await database.runAsync('delete from query_cache where staff_id = ?', [key]);
      },
    },
  });
  return {
    persister,
    maxAge: Infinity,
    // Response shapes can change between app versions.
    buster: appVersion,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

export async function clearQueryCache(database: SqlDatabase): Promise<void> {
  await database.runAsync('delete from query_cache', []);
}
