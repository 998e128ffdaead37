import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/RuntimeContext';
import { AppError } from '~/contracts/errors';
import type { PropertyLink } from '~/lib/connections/connectionStore';

import { fetchKeywordPages, fetchTopQueries } from './keywordLookups';

const LOOKUP_STALE_TIME_MS = 60 * 60 * 1000;
const SEARCH_DEBOUNCE_MS = 350;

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
      // The next keystroke aborts `signal`, so typing a word costs one request.
      if (searchText !== '')
        await new Promise((resolve) => setTimeout(resolve, SEARCH_DEBOUNCE_MS));
      if (signal.aborted) throw new AppError('cancelled', 'searchText changed.');
      return fetchTopQueries(runtime, link, searchText);
    },
    staleTime: LOOKUP_STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
}
