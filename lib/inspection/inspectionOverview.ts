import { readAuditHistory } from '~/lib/audit/auditRunStore';
import { listPropertyLinks, type PropertyLinkWithStatus } from '~/lib/connections/connectionStore';
import type { SqlReader } from '~/lib/database/database';
import type { Site } from '~/lib/sites/site';

import { listInspectedPages, type InspectedPage } from './inspectionStore';
import { createInspectionScope, resolveInspectionUrl, type InspectionScope } from './inspectionUrl';

const MAX_SUGGESTION_COUNT = 5;

export interface PageSuggestion {
  url: string;
  /** The page's title in the latest audit. */
  title: string | null;
}

export interface InspectionOverview {
  /** Null while the site has no Google property. */
  link: PropertyLinkWithStatus | null;
  homeUrl: string;
  pages: InspectedPage[];
  /** The home page and audited pages that are inside the property and not yet inspected. */
  suggestions: PageSuggestion[];
}

export async function readInspectionOverview(
  reader: SqlReader,
  site: Pick<Site, 'id' | 'domain'>
): Promise<InspectionOverview> {
  const [links, pages, { latestRun }] = await Promise.all([
    listPropertyLinks(reader, site.id),
    listInspectedPages(reader, site.id),
    readAuditHistory(reader, site.id),
  ]);
  // The audit followed the redirects, so it knows whether the site is served on `www`.
  const siteUrl = latestRun?.pages[0]?.url ?? `https://${site.domain}/`;
  const link = links.find(({ engine }) => engine === 'google');
  if (!link) return { link: null, homeUrl: siteUrl, pages, suggestions: [] };

  const scope = createInspectionScope(link.propertyId, siteUrl);
  const auditedPages = latestRun?.pages.filter(({ state }) => state === 'checked') ?? [];
  const candidates = [{ url: scope.homeUrl, title: null }, ...auditedPages];
  const suggestions = listSuggestions(candidates, scope, pages);
  return { link, homeUrl: scope.homeUrl, pages, suggestions };
}

function listSuggestions(
  candidates: PageSuggestion[],
  scope: InspectionScope,
  inspectedPages: InspectedPage[]
): PageSuggestion[] {
  const usedUrls = new Set(inspectedPages.map((page) => page.latest.url));
  const suggestions: PageSuggestion[] = [];
  for (const { url, title } of candidates) {
    const result = resolveInspectionUrl(url, scope);
    if ('problem' in result || usedUrls.has(result.url)) continue;
    usedUrls.add(result.url);
    suggestions.push({ url: result.url, title });
  }
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
