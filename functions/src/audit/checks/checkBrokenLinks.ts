import { normalizeText, truncateText } from '../../html/text';
import { getVisitOutcome } from '../../website/websiteClient';
import type { CrawledLink } from '../crawlLinks';
import type { Crawl } from '../crawlSite';
import { createPageEvidence, MAX_EVIDENCE_TEXT_LENGTH, type Problem } from '../problem';

function findReason({ state, visit }: CrawledLink) {
  if (state === 'blocked') return 'linkBlocked';
  if (state === 'noResponse') return 'linkNoResponse';
  if (state !== 'broken') return null;
  if (!visit.resource) return 'linkRedirectLoop';
  const { status } = visit.resource;
  if (status === 401 || status === 403) return 'linkAccessRefused';
  return status >= 500 ? 'linkServerError' : 'linkNotFound';
}

export function checkBrokenLinks({ home, links, robots }: Crawl): Problem[] {
  const isSiteClosed = Boolean(robots.rules?.findBlockingRule(home.url, 'audit'));
  if (isSiteClosed && links.length === 0 && home.page.links.length > 0) {
    return [{ reason: 'linksDisallowed', evidence: createPageEvidence(robots.visit.url) }];
  }
  return links.flatMap((link) => {
    const reason = findReason(link);
    const evidence = {
      kind: 'link' as const,
      url: link.sourceUrl.href,
      targetUrl: link.url.href,
      linkText: truncateText(normalizeText(link.text), MAX_EVIDENCE_TEXT_LENGTH),
      ...getVisitOutcome(link.visit),
    };
    return reason ? [{ reason, evidence }] : [];
  });
}
