import { groupBy } from '~/contracts/groupBy';
import { keywordTextSchema } from '~/contracts/keyword';
import { MAX_TOP_QUERY_COUNT, type TopQueries } from '~/contracts/search';
import { sumFigures, type SearchFigures } from '~/contracts/searchFigures';

import { createKeywordPattern } from './keywordPattern';
import type { SearchAdapter } from './searchAdapter';

export async function fetchTopQueries(
  adapter: SearchAdapter,
  propertyId: string,
  searchText?: string
): Promise<TopQueries> {
  const { range, rows } = await adapter.fetchTopQueryWindow(propertyId, searchText);
  const searchPattern = new RegExp(createKeywordPattern(searchText ?? ''), 'iu');
  const queries = [...groupBy(rows, (row) => row.query)]
    // The list offers queries to track, so one that is not a valid keyword is left out.
    .filter(([query]) => searchPattern.test(query) && keywordTextSchema.safeParse(query).success)
    .map(([query, queryRows]) => ({ query, ...sumFigures(queryRows) }))
    .sort(compareByTraffic)
    .slice(0, MAX_TOP_QUERY_COUNT);
  return { range, queries };
}

/** Most clicks first, then most impressions. */
export function compareByTraffic(first: SearchFigures, second: SearchFigures): number {
  return second.clicks - first.clicks || second.impressions - first.impressions;
}
