import type { Language } from '~/contracts/language';
import { isSiteReadOnly, type TierState } from '~/lib/billing/limits';
import type { Setting } from '~/lib/database/settingsStore';
import { compareByAttention } from '~/lib/insights/nextActions';
import { getMetricChange } from '~/lib/search/metrics';
import { getSiteName } from '~/lib/sites/siteName';

import type { SiteSummary } from './siteSummary';

export const SITE_SORTS = ['attention', 'clicks', 'change', 'name', 'custom'] as const;
export type SiteSort = (typeof SITE_SORTS)[number];

export const SITE_SORT_SETTING: Setting<SiteSort> = {
  key: 'dashboardSort',
  defaultValue: 'attention',
};

/** Ties keep the order of `summaries`, and sites without the sorted figure come last. */
export function sortSummaries(
  summaries: readonly SiteSummary[],
  sort: SiteSort,
  language: Language,
  tierState: TierState
): SiteSummary[] {
  const sorted = [...summaries];
  switch (sort) {
    case 'attention': {
      // Nothing can be done about a read-only site, so the active one comes first.
      const getTierRank = ({ site }: SiteSummary) => Number(isSiteReadOnly(tierState, site.id));
      return sorted.sort(
        (first, second) =>
          getTierRank(first) - getTierRank(second) ||
          compareByAttention(first.actions, second.actions)
      );
    }
    case 'clicks':
      return sorted.sort((first, second) => getClicks(second) - getClicks(first));
    case 'change':
      return sorted.sort((first, second) => getChangeRank(first) - getChangeRank(second));
    case 'name': {
      const collator = new Intl.Collator(language);
      return sorted.sort((first, second) =>
        collator.compare(getSiteName(first.site), getSiteName(second.site))
      );
    }
    case 'custom':
      return sorted;
  }
}

function getClicks({ figures }: SiteSummary): number {
  return figures?.week.current.clicks ?? -1;
}

/** The largest drop first, then rises, then "new", then sites with nothing to compare. */
function getChangeRank({ figures }: SiteSummary): number {
  const change = figures && getMetricChange('clicks', figures.week.current, figures.week.previous);
  if (!change) return Number.MAX_SAFE_INTEGER;
  return change.amount ?? Number.MAX_SAFE_INTEGER - 1;
}
