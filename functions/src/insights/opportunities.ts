import {
  MAX_OPPORTUNITY_COUNT,
  type BreakdownRow,
  type Insights,
  type Opportunity,
} from '~/contracts/insights';
import { isKeywordTooLong } from '~/contracts/keyword';

const FIRST_PAGE_END = 10;
const SECOND_PAGE_END = 20;
const MIN_IMPRESSIONS = 20;
const MIN_EXPECTED_CLICKS = 5;

/** The typical click rate on the first page, in percent, at the nearest whole position. */
function getExpectedClickPercent(position: number): number {
  const rank = Math.round(position);
  if (rank <= 1) return 28;
  if (rank === 2) return 15;
  if (rank === 3) return 11;
  return rank <= 5 ? 7 : 3;
}

function getExpectedClicks({ impressions, position }: Opportunity): number {
  return (impressions * getExpectedClickPercent(position)) / 100;
}

function isNearFirstPage({ position, impressions }: Opportunity): boolean {
  return position > FIRST_PAGE_END && position <= SECOND_PAGE_END && impressions >= MIN_IMPRESSIONS;
}

function isRarelyClicked(candidate: Opportunity): boolean {
  if (candidate.position > FIRST_PAGE_END) return false;
  const expectedClicks = getExpectedClicks(candidate);
  return expectedClicks >= MIN_EXPECTED_CLICKS && candidate.clicks < expectedClicks / 2;
}

/** The largest opportunities among the queries that are short enough to track. */
export function findOpportunities(queryRows: readonly BreakdownRow[]): Insights['opportunities'] {
  const candidates = queryRows
    .map(({ key, current: { clicks, impressions, position } }) => ({
      query: key,
      clicks,
      impressions,
      position,
    }))
    .filter((row): row is Opportunity => row.position !== null);
  const selectLargest = (rows: Opportunity[], getSize: (row: Opportunity) => number) =>
    rows
      .filter(({ query }) => !isKeywordTooLong(query))
      .sort((first, second) => getSize(second) - getSize(first))
      .slice(0, MAX_OPPORTUNITY_COUNT);

  return {
    nearFirstPage: selectLargest(candidates.filter(isNearFirstPage), (row) => row.impressions),
    rarelyClicked: selectLargest(
      candidates.filter(isRarelyClicked),
      (row) => getExpectedClicks(row) - row.clicks
    ),
  };
}
