import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/RuntimeContext';
import { HOUR_MS } from '~/contracts/duration';
import { getErrorCode, type ErrorCode } from '~/contracts/errors';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { useIsOnline } from '~/lib/network/useIsOnline';
import { debounceQuery } from '~/lib/tasks/debounceQuery';

import { fetchKeywordPages, fetchTopQueries } from './keywordLookups';

const LOOKUP_STALE_TIME_MS = HOUR_MS;

interface Lookup<Data> {
  data: Data | undefined;
  /** Why `data` is undefined. Null while it loads. */
  errorCode: ErrorCode | null;
  /** Undefined while offline: reconnection repeats the request by itself. */
  retry?: () => void;
}

export function useKeywordPages(link: PropertyLink, keyword: string) {
  const runtime = useRuntime();
  return useLookup({
    queryKey: ['keywordPages', link, keyword],
    queryFn: () => fetchKeywordPages(runtime, link, keyword),
  });
}

export function useTopQueries(link: PropertyLink, searchText: string) {
  const runtime = useRuntime();
  return useLookup({
    queryKey: ['topQueries', link, searchText],
    async queryFn({ signal }) {
      if (searchText !== '') await debounceQuery(signal);
      return fetchTopQueries(runtime, link, searchText);
    },
    placeholderData: keepPreviousData,
  });
}

function useLookup<Data>(options: UseQueryOptions<Data>): Lookup<Data> {
  const isOnline = useIsOnline();
  const { data, error, isPlaceholderData, refetch } = useQuery({
    ...options,
    enabled: isOnline,
    staleTime: LOOKUP_STALE_TIME_MS,
  });
  if (!isOnline && (!data || isPlaceholderData)) return { data: undefined, errorCode: 'offline' };
  return { data, errorCode: error && getErrorCode(error), retry: () => void refetch() };
}
