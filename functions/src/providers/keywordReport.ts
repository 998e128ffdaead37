import { groupBy } from '~/contracts/groupBy';
import { createKeywordIndex } from '~/contracts/keyword';
import type { KeywordFigures, KeywordReport } from '~/contracts/search';
import { sumFigures, type SearchFigures } from '~/contracts/searchFigures';

import type { QueryRow, SearchAdapter } from './searchAdapter';

export async function fetchKeywordReport(
  adapter: SearchAdapter,
  propertyId: string,
  keywords: string[]
): Promise<KeywordReport> {
  const { current, previous } = await adapter.fetchKeywordWindows(propertyId, keywords);
  const findCurrentRows = createRowFinder(current.rows);
  const findPreviousRows = createRowFinder(previous?.rows ?? []);

  return {
    currentRange: current.range,
    previousRange: previous?.range ?? null,
    isApproximate: adapter.isApproximate,
    positionInterval: adapter.positionInterval,
    keywords: keywords.map((keyword) => {
      const currentRows = findCurrentRows(keyword);
      return {
        keyword,
        current: sumRows(currentRows),
        previous: sumRows(findPreviousRows(keyword)),
        positions: listPositions(currentRows),
      };
    }),
  };
}

/** A keyword can match several queries, such as `ISI` with `isi` and `ısı`. */
function createRowFinder<Row extends { query: string }>(rows: readonly Row[]) {
  const index = createKeywordIndex<Row[]>();
  for (const [query, queryRows] of groupBy(rows, (row) => row.query)) index.add(query, queryRows);
  return (keyword: string): Row[] => index.findMatches(keyword).flat();
}

function sumRows(rows: QueryRow[]): SearchFigures | null {
  const figures = sumFigures(rows);
  return figures.impressions > 0 ? figures : null;
}

function listPositions(rows: QueryRow[]): KeywordFigures['positions'] {
  const datedRows = rows.flatMap(({ day, ...row }) => (day ? [{ day, ...row }] : []));
  return [...groupBy(datedRows, (row) => row.day)]
    .flatMap(([day, dayRows]) => {
      const { position } = sumFigures(dayRows);
      return position === null ? [] : [{ day, position }];
    })
    .sort((first, second) => first.day.localeCompare(second.day));
}
