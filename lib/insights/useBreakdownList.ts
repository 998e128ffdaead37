import { skipToken, useInfiniteQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/RuntimeContext';
import { getErrorCode } from '~/contracts/errors';
import {
  BREAKDOWN_PAGE_SIZE,
  getBreakdownContract,
  MAX_SEARCH_TEXT_LENGTH,
  type BreakdownQuery,
  type Insights,
} from '~/contracts/insights';
import { callWithGoogleCredentials } from '~/lib/connections/callWithCredentials';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { createSearchKey } from '~/lib/i18n/createSearchKey';
import { useIsOnline } from '~/lib/network/useIsOnline';
import { debounceQuery } from '~/lib/tasks/debounceQuery';

import { useRowLabel } from './useRowLabel';

/** One list: its stored first rows at once, then Google's pages where there are more. */
export function useBreakdownList(
  { ranges, breakdowns }: Insights,
  activeLink: PropertyLink | null,
  selection: Omit<BreakdownQuery, 'ranges'>
) {
  const { dimension, view } = selection;
  const searchText = selection.searchText.trim().slice(0, MAX_SEARCH_TEXT_LENGTH);
  const isOnline = useIsOnline();
  const getLabel = useRowLabel(dimension);

  const stored = breakdowns[dimension][view];
  const isStoredWhole = stored.rows.length === stored.totalCount && !stored.isTruncated;
  const link = isOnline && !isStoredWhole ? activeLink : null;
  const query = useBreakdownPages(link, { ranges, dimension, view, searchText });

  const pages = query.data?.pages;
  const searchKey = createSearchKey(searchText);
  const rows =
    pages?.flatMap((page) => page.rows) ??
    stored.rows.filter(({ key }) => createSearchKey(getLabel(key)).includes(searchKey));
  const storedCount = searchText === '' ? stored.totalCount : isStoredWhole ? rows.length : null;

  return {
    rows,
    /** Null until a search has reached Google. */
    totalCount: pages?.[0]?.totalCount ?? storedCount,
    isTruncated: (pages?.[0] ?? stored).isTruncated,
    isLimitedToStoredRows: !isStoredWhole && !link && !pages,
    isLoading: query.isFetching,
    errorCode: link && query.error && !query.isFetching ? getErrorCode(query.error) : null,
    retry: () => void (pages ? query.fetchNextPage() : query.refetch()),
    loadMore() {
      if (link && query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}

function useBreakdownPages(link: PropertyLink | null, query: BreakdownQuery) {
  const runtime = useRuntime();

  async function fetchPage(activeLink: PropertyLink, offset: number, signal: AbortSignal) {
    if (query.searchText !== '') await debounceQuery(signal);
    return callWithGoogleCredentials(runtime, activeLink, (credentials) => {
      const input = { ...query, credentials, propertyId: activeLink.propertyId, offset };
      return runtime.backend.call(getBreakdownContract, input, { signal });
    });
  }

  return useInfiniteQuery({
    queryKey: ['breakdown', link?.propertyId, query],
    queryFn: link ? ({ pageParam, signal }) => fetchPage(link, pageParam, signal) : skipToken,
    initialPageParam: 0,
    getNextPageParam({ totalCount }, _pages, offset) {
      const nextOffset = offset + BREAKDOWN_PAGE_SIZE;
      return nextOffset < totalCount ? nextOffset : undefined;
    },
    // The query names its days, and the figures of complete days do not change.
    staleTime: Infinity,
  });
}
