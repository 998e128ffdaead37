import type { Engine } from '~/contracts/engine';

import { getVisitOutcome } from '../../website/websiteClient';
import type { Crawl } from '../crawlSite';
import { findNoindexDirective } from '../noindex';
import { createResponseEvidence, createValueEvidence, type Problem } from '../problem';
import type { RobotsFile } from '../robotsFile';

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

function findBlocks({ home, robots }: Crawl, engine: Engine) {
  const directive = findNoindexDirective(home, engine);
  const rule = robots.rules?.findBlockingRule(home.url, engine);
  return {
    noindex: directive ? createValueEvidence(home.url, directive) : null,
    disallow: rule ? createValueEvidence(robots.visit.url, rule) : null,
  };
}

function checkHomeAccess(crawl: Crawl): Problem[] {
  const problems: Problem[] = [];
  const google = findBlocks(crawl, 'google');
  if (google.noindex) problems.push({ reason: 'homeNoindex', evidence: google.noindex });
  if (google.disallow) problems.push({ reason: 'robotsBlocksGoogle', evidence: google.disallow });
  if (problems.length > 0) return problems;

  for (const engine of ['bing', 'yandex'] as const) {
    const { noindex, disallow } = findBlocks(crawl, engine);
    const evidence = disallow ?? noindex;
    const reason = engine === 'bing' ? 'robotsBlocksBing' : 'robotsBlocksYandex';
    if (evidence) problems.push({ reason, evidence });
  }
  return problems;
}

export function checkRobots(crawl: Crawl): Problem[] {
  return [...checkHomeAccess(crawl), ...checkAvailability(crawl.robots)];
}
