import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/RuntimeContext';
import { HOUR_MS } from '~/contracts/duration';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { debounceQuery } from '~/lib/tasks/debounceQuery';

import { fetchKeywordPages, fetchTopQueries } from './keywordLookups';

const LOOKUP_STALE_TIME_MS = HOUR_MS;

export function useKeywordPages(link: PropertyLink, keyword: string) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['keywordPages', link, keyword],
    queryFn: () => fetchKeywordPages(runtime, link, keyword),
    staleTime: LOOKUP_STALE_TIME_MS,
  });
}

export function useTopQueries(link: PropertyLink, searchText: string) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['topQueries', link, searchText],
    async queryFn({ signal }) {
      if (searchText !== '') await debounceQuery(signal);
      return fetchTopQueries(runtime, link, searchText);
    },
    staleTime: LOOKUP_STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
}
