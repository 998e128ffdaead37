import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useRuntime } from '~/contexts/RuntimeContext';

import type { Database } from './database';
import { getDatabaseQueryOptions } from './databaseQueries';

/**
 * Reads SQLite, and reads again after every commit while the screen is focused. Returns undefined
 * until the first read ends; a failed read goes to the error boundary. `read` must not resolve to
 * undefined, and `key` must list every value that it depends on.
 */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  read: (database: Database) => Promise<Data>
): Data | undefined {
  const { database } = useRuntime();
  const isFocused = useIsFocused();
  const options = getDatabaseQueryOptions(key, () => read(database));
  // Disabled, not unsubscribed: React Query drops unobserved data, which would unmount the screen.
  return useQuery({ ...options, enabled: isFocused }).data;
}
