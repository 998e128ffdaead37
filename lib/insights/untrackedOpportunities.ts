import type { Insights, Opportunity } from '~/contracts/insights';
import { indexKeywords, type Keyword } from '~/lib/keywords/keywordStore';

/** Tracking a query takes it off the lists, so that they keep offering something new. */
export function selectUntrackedOpportunities(
  { opportunities }: Insights,
  keywords: readonly Keyword[]
): Insights['opportunities'] {
  const index = indexKeywords(keywords);
  const isUntracked = ({ query }: Opportunity) => index.findMatches(query).length === 0;
  return {
    nearFirstPage: opportunities.nearFirstPage.filter(isUntracked),
    rarelyClicked: opportunities.rarelyClicked.filter(isUntracked),
  };
}

/** The one opportunity that "Do this next" names. */
export function getFirstOpportunity({
  nearFirstPage,
  rarelyClicked,
}: Insights['opportunities']): Opportunity | null {
  return nearFirstPage[0] ?? rarelyClicked[0] ?? null;
}
