import { getVisitOutcome } from '../../website/websiteClient';
import type { Crawl } from '../crawlSite';
import { findNoindexDirective } from '../noindex';
import { createResponseEvidence, createValueEvidence, type Problem } from '../problem';
import type { RobotsFile } from '../robotsFile';

type Site = Pick<Crawl, 'home' | 'robots'>;

function checkAvailability({ visit, rules }: RobotsFile): Problem[] {
  if (rules) return [];
  const evidence = createResponseEvidence(visit);
  if (visit.resource?.isBlocked) return [{ reason: 'robotsUnverified', evidence }];
  // Crawlers treat too many redirects as a missing file, and a server fault as a full block.
  const { httpStatus, error } = getVisitOutcome(visit);
  const hasNetworkError = error !== null && error !== 'redirectLoop' && error !== 'invalidRedirect';
  const isUnreachable = hasNetworkError || (httpStatus ?? 0) >= 500;
  return [{ reason: isUnreachable ? 'robotsUnreachable' : 'robotsMissing', evidence }];
}

function findBlocks({ home, robots }: Site, engine: 'google' | 'bing' | 'yandex') {
  const directive = findNoindexDirective(home, engine);
  const rule = robots.rules?.findBlockingRule(home.url, engine);
  return {
    noindex: directive ? createValueEvidence(home.url, directive) : null,
    disallow: rule ? createValueEvidence(robots.visit.url, rule) : null,
  };
}

function checkHomeAccess(site: Site): Problem[] {
  const problems: Problem[] = [];
  const google = findBlocks(site, 'google');
  if (google.noindex) problems.push({ reason: 'homeNoindex', evidence: google.noindex });
  if (google.disallow) problems.push({ reason: 'robotsBlocksGoogle', evidence: google.disallow });
  if (problems.length > 0) return problems;

  for (const engine of ['bing', 'yandex'] as const) {
    const { noindex, disallow } = findBlocks(site, engine);
    const evidence = disallow ?? noindex;
    const reason = engine === 'bing' ? 'robotsBlocksBing' : 'robotsBlocksYandex';
    if (evidence) problems.push({ reason, evidence });
  }
  return problems;
}

export function checkRobots(site: Site): Problem[] {
  return [...checkHomeAccess(site), ...checkAvailability(site.robots)];
}
