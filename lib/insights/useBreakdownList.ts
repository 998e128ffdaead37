import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { getErrorCode } from '~/contracts/errors';
import {
  BREAKDOWN_PAGE_SIZE,
  getBreakdownContract,
  MAX_SEARCH_TEXT_LENGTH,
  type BreakdownList,
  type BreakdownQuery,
  type BreakdownRow,
} from '~/contracts/insights';
import { callWithGoogleCredentials } from '~/lib/connections/callWithCredentials';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { createSearchKey } from '~/lib/i18n/createSearchKey';
import { useIsOnline } from '~/lib/network/useIsOnline';
import { debounceQuery } from '~/lib/tasks/debounceQuery';

import { listCountryNames } from './countryNames';
import { useRowLabel } from './useRowLabel';

/**
 * One list: its stored first rows at once, then Google's pages where there are more. `stored` is
 * null for ranges other than those of the stored insights.
 */
export function useBreakdownList(
  stored: BreakdownList | null,
  activeLink: PropertyLink | null,
  selection: BreakdownQuery
) {
  const { ranges, dimension, view } = selection;
  const searchText = selection.searchText.trim().slice(0, MAX_SEARCH_TEXT_LENGTH);
  const getLabel = useRowLabel(dimension);
  const isStoredWhole =
    stored !== null && stored.rows.length === stored.totalCount && !stored.isTruncated;
  const canFetch = useIsOnline() && activeLink !== null && !isStoredWhole;

  // Google knows a country only by its code, so countries are searched on the phone.
  const googleSearchText = dimension === 'country' ? '' : searchText;
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useBreakdownPages(
    activeLink,
    { ranges, dimension, view, searchText: googleSearchText },
    canFetch
  );
  const [firstPage] = data?.pages ?? [];
  const isFilteredLocally = searchText !== (firstPage ? googleSearchText : '');
  const canLoadMore = canFetch && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (isFilteredLocally && canLoadMore) void fetchNextPage();
  }, [isFilteredLocally, canLoadMore, fetchNextPage]);

  function matchesSearch({ key }: BreakdownRow): boolean {
    const names = [getLabel(key), ...(dimension === 'country' ? listCountryNames(key) : [])];
    return names.some((name) => createSearchKey(name).includes(createSearchKey(searchText)));
  }

  const loadedRows = data?.pages.flatMap((page) => page.rows) ?? stored?.rows ?? [];
  const rows = isFilteredLocally ? loadedRows.filter(matchesSearch) : loadedRows;
  const isLoadedWhole = firstPage ? !hasNextPage : isStoredWhole;
  const matchCount = isLoadedWhole ? rows.length : null;

  return {
    rows,
    /** Null until the list, or all of it that a search covers, has loaded. */
    totalCount: isFilteredLocally ? matchCount : ((firstPage ?? stored)?.totalCount ?? null),
    isTruncated: (firstPage ?? stored)?.isTruncated ?? false,
    hasUnreachableRows: !isLoadedWhole && !canFetch,
    isLoading: isFetching,
    errorCode: canFetch && error && !isFetching ? getErrorCode(error) : null,
    retry: () => void (firstPage ? fetchNextPage() : refetch()),
    loadMore() {
      if (canLoadMore) void fetchNextPage();
    },
  };
}

/** The pages that were fetched stay available while `isEnabled` is false. */
function useBreakdownPages(link: PropertyLink | null, query: BreakdownQuery, isEnabled: boolean) {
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
    enabled: isEnabled,
    initialPageParam: 0,
    getNextPageParam({ totalCount }, _pages, offset) {
      const nextOffset = offset + BREAKDOWN_PAGE_SIZE;
      return nextOffset < totalCount ? nextOffset : undefined;
    },
    // The query names its days, and the figures of complete days do not change.
    staleTime: Infinity,
  });
}
