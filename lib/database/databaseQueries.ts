import { queryOptions, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { sleep } from '~/lib/time/sleep';

import type { Database } from './database';

const DATABASE_QUERY_KEY = 'database';

const MIN_RELOAD_INTERVAL_MS = 100;

/** The options of a query that reads SQLite. Screens use `useDatabaseQuery` instead. */
export function getDatabaseQueryOptions<Data>(key: QueryKey, read: () => Promise<Data>) {
  return queryOptions({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: read,
    staleTime: Infinity,
    throwOnError: true,
  });
}

/**
 * Reloads the SQLite queries on screen after each commit, so no write has to name what it affects.
 * A burst of commits costs one reload per `MIN_RELOAD_INTERVAL_MS`.
 */
export function reloadQueriesOnCommit(database: Database, queryClient: QueryClient): () => void {
  const filters = { queryKey: [DATABASE_QUERY_KEY] };
  let isReloading = false;
  let hasNewCommit = false;

  async function reloadQueries() {
    hasNewCommit = true;
    if (isReloading) return;
    isReloading = true;
    while (hasNewCommit) {
      hasNewCommit = false;
      // Invalidation alone does not restart a first load, which may have read before the commit.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
      await sleep(MIN_RELOAD_INTERVAL_MS);
    }
    isReloading = false;
  }

  return database.subscribeToCommits(() => void reloadQueries());
}
