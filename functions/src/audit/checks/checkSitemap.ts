import type { Crawl } from '../crawlSite';
import type { Sitemap, SitemapState } from '../loadSitemaps';
import { createResponseEvidence, type Problem } from '../problem';

type SitemapReason = Extract<Problem['reason'], `sitemap${string}`>;
type Reasons = Partial<Record<SitemapState, SitemapReason>>;

/** An empty sitemap beside a working one is normal: a news sitemap has quiet days. */
const REASONS_BESIDE_WORKING: Reasons = {
  absent: 'sitemapDeclaredBroken',
  errorStatus: 'sitemapDeclaredBroken',
  malformed: 'sitemapMalformed',
  childBroken: 'sitemapChildBroken',
  unverified: 'sitemapUnverified',
};

/** Without a working sitemap, the first group that applies explains why. */
const REASONS_WITHOUT_WORKING: Reasons[] = [
  { empty: 'sitemapEmpty', malformed: 'sitemapMalformed', childBroken: 'sitemapChildBroken' },
  { errorStatus: 'sitemapErrorStatus' },
  { unverified: 'sitemapUnverified' },
];

function listProblems(sitemaps: Sitemap[], reasons: Reasons): Problem[] {
  return sitemaps.flatMap(({ state, visit }) => {
    const reason = reasons[state];
    return reason ? [{ reason, evidence: createResponseEvidence(visit) }] : [];
  });
}

export function checkSitemap({ sitemaps, robots }: Crawl): Problem[] {
  if (sitemaps.some(({ state }) => state === 'working')) {
    const declaredSitemaps = sitemaps.filter(({ isDeclared }) => isDeclared);
    return listProblems(declaredSitemaps, REASONS_BESIDE_WORKING);
  }
  for (const reasons of REASONS_WITHOUT_WORKING) {
    const problems = listProblems(sitemaps, reasons);
    if (problems.length > 0) return problems;
  }
  // A robots.txt that the audit was kept from may declare a sitemap anywhere.
  if (robots.visit.resource?.isBlocked) {
    return [{ reason: 'sitemapUnverified', evidence: createResponseEvidence(robots.visit) }];
  }
  return listProblems(sitemaps, { absent: 'sitemapMissing' });
}
