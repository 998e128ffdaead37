import {
  getClickChange,
  getRowStatus,
  type BreakdownRow,
  type BreakdownView,
} from '~/contracts/insights';
import type { SearchFigures } from '~/contracts/searchFigures';

export interface PeriodRows {
  figuresByKey: ReadonlyMap<string, SearchFigures>;
  /** A row that is missing from a truncated list is unknown, not zero. */
  isTruncated: boolean;
}

const NO_TRAFFIC: SearchFigures = { clicks: 0, impressions: 0, position: null };

/** Pairs the rows of two periods. A row whose current figures are unknown is left out. */
export function comparePeriods(current: PeriodRows, previous: PeriodRows): BreakdownRow[] {
  const missingPrevious = previous.isTruncated ? null : NO_TRAFFIC;
  const rows: BreakdownRow[] = [];
  for (const [key, figures] of current.figuresByKey) {
    rows.push({
      key,
      current: figures,
      previous: previous.figuresByKey.get(key) ?? missingPrevious,
    });
  }
  if (current.isTruncated) return rows;
  for (const [key, figures] of previous.figuresByKey) {
    if (!current.figuresByKey.has(key)) rows.push({ key, current: NO_TRAFFIC, previous: figures });
  }
  return rows;
}

const getGain = (row: BreakdownRow) => getClickChange(row) ?? 0;
const getLoss = (row: BreakdownRow) => -getGain(row);

const VIEW_RULES = {
  all: { isListed: (row) => row.current.impressions > 0, getWeight: (row) => row.current.clicks },
  winners: { isListed: (row) => getGain(row) > 0, getWeight: getGain },
  losers: { isListed: (row) => getLoss(row) > 0, getWeight: getLoss },
  new: { isListed: (row) => getRowStatus(row) === 'new', getWeight: getGain },
  lost: { isListed: (row) => getRowStatus(row) === 'lost', getWeight: getLoss },
} satisfies Record<
  BreakdownView,
  { isListed(row: BreakdownRow): boolean; getWeight(row: BreakdownRow): number }
>;

/** Largest first. Google orders ties arbitrarily, so they are broken here to keep pages stable. */
export function selectRows(rows: readonly BreakdownRow[], view: BreakdownView): BreakdownRow[] {
  const { isListed, getWeight } = VIEW_RULES[view];
  return rows
    .filter(isListed)
    .map((row) => ({ row, weight: getWeight(row), impressions: row.current.impressions }))
    .sort(
      (first, second) =>
        second.weight - first.weight ||
        second.impressions - first.impressions ||
        (first.row.key < second.row.key ? -1 : 1)
    )
    .map(({ row }) => row);
}
