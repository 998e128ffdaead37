import { createSearchKey } from '~/lib/i18n/createSearchKey';
import { getBareDomain, getDisplayDomain, parseDomain } from '~/lib/sites/parseDomain';

import type { SiteSummary } from './siteSummary';

/** Matches the name or the domain, ignoring case and accents. A pasted URL finds its site. */
export function filterSummaries(
  summaries: readonly SiteSummary[],
  searchText: string
): readonly SiteSummary[] {
  const parsed = parseDomain(searchText);
  const term =
    'domain' in parsed ? getDisplayDomain(getBareDomain(parsed.domain)) : searchText.trim();
  if (term === '') return summaries;
  return summaries.filter(({ site }) =>
    [site.displayName ?? '', site.domain, getDisplayDomain(site.domain)].some((text) =>
      createSearchKey(text).includes(createSearchKey(term))
    )
  );
}
