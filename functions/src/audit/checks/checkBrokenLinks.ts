import { normalizeText, truncateText } from '../../html/text';
import { getVisitOutcome } from '../../website/websiteClient';
import type { CrawledLink } from '../crawlLinks';
import type { Crawl } from '../crawlSite';
import { LINK_CRAWLERS } from '../linkPolicy';
import { createPageEvidence, MAX_EVIDENCE_TEXT_LENGTH, type Problem } from '../problem';

/** Only a rule for the whole site matches it. The home page's path can have an Allow of its own. */
const UNLISTED_PATH = '/unlisted-path';

function findReason({ state, visit }: CrawledLink) {
  if (state === 'blocked') return 'linkBlocked';
  if (state === 'noResponse') return 'linkNoResponse';
  if (state !== 'broken') return null;
  if (!visit.resource) return 'linkRedirectLoop';
  const { status } = visit.resource;
  if (status === 401 || status === 403) return 'linkAccessRefused';
  return status >= 500 ? 'linkServerError' : 'linkNotFound';
}

function areLinksDisallowed({ url, page }: Crawl['home'], { rules }: Crawl['robots']): boolean {
  const unlistedUrl = new URL(UNLISTED_PATH, url);
  const isSiteDisallowed = LINK_CRAWLERS.some((crawler) =>
    rules?.findBlockingRule(unlistedUrl, crawler)
  );
  return isSiteDisallowed && page.links.length > 0;
}

export function checkBrokenLinks({ home, links, robots }: Crawl): Problem[] {
  if (links.length === 0 && areLinksDisallowed(home, robots)) {
    return [{ reason: 'linksDisallowed', evidence: createPageEvidence(robots.visit.url) }];
  }
  return links.flatMap((link) => {
    const reason = findReason(link);
    const evidence = {
      kind: 'link' as const,
      url: link.sourceUrl.href,
      targetUrl: link.url.href,
      linkText: truncateText(normalizeText(link.rawText), MAX_EVIDENCE_TEXT_LENGTH),
      ...getVisitOutcome(link.visit),
    };
    return reason ? [{ reason, evidence }] : [];
  });
}
