import {
  AUDIT_CHECKS,
  auditReasonSchema,
  type AuditCheck,
  type AuditFinding,
} from '~/contracts/audit';
import { AUDIT_REASONS } from '~/contracts/auditReasons';

import { isPageResource, type PageResource } from '../website/resource';
import { checkAlt } from './checks/checkAlt';
import { checkBrokenLinks } from './checks/checkBrokenLinks';
import { checkCanonical } from './checks/checkCanonical';
import { checkHeadings } from './checks/checkHeadings';
import { checkHttps } from './checks/checkHttps';
import { checkMeta } from './checks/checkMeta';
import { checkRobots } from './checks/checkRobots';
import { checkSitemap } from './checks/checkSitemap';
import { checkTitle } from './checks/checkTitle';
import type { Crawl } from './crawlSite';
import type { Problem } from './problem';

const PAGE_CHECKS = [checkTitle, checkMeta, checkHeadings, checkAlt, checkCanonical];
const SITE_CHECKS = [checkRobots, checkSitemap, checkBrokenLinks, checkHttps];
const MAX_EVIDENCE_COUNT = 25;

/** The home page is checked even when it forbids indexing. */
export function listCheckedPages({ home, links }: Crawl): PageResource[] {
  const linkedPages = links.filter(({ state }) => state === 'checked');
  return [home, ...linkedPages.map(({ visit }) => visit.resource).filter(isPageResource)];
}

export function runPageChecks(page: PageResource, crawl: Crawl): Problem[] {
  return PAGE_CHECKS.flatMap((run) => run(page, crawl));
}

export function runChecks(crawl: Crawl): Problem[] {
  return [
    ...listCheckedPages(crawl).flatMap((page) => runPageChecks(page, crawl)),
    ...SITE_CHECKS.flatMap((run) => run(crawl)),
  ];
}

function countChecked(check: AuditCheck, crawl: Crawl): number {
  const pages = listCheckedPages(crawl);
  switch (check) {
    case 'robots':
    case 'sitemap':
    case 'https':
      return 1;
    case 'brokenLinks':
      return crawl.links.filter((link) => !link.wasCutByDeadline).length;
    case 'alt':
      return pages.reduce((sum, { page }) => sum + page.images.imageCount, 0);
    default:
      return pages.length;
  }
}

function createFinding(check: AuditCheck, problems: Problem[], crawl: Crawl): AuditFinding {
  const issues = auditReasonSchema.options
    .filter((reason) => AUDIT_REASONS[reason].check === check)
    .map((reason) => {
      const evidence = problems.flatMap((problem) =>
        problem.reason === reason ? problem.evidence : []
      );
      return {
        reason,
        totalCount: evidence.length,
        evidence: evidence.slice(0, MAX_EVIDENCE_COUNT),
      };
    })
    .filter((issue) => issue.totalCount > 0);
  // AUDIT_REASONS lists a check's failures before its warnings.
  const severity = issues[0] ? AUDIT_REASONS[issues[0].reason].severity : 'pass';
  const affectedUrls = issues
    .filter(({ reason }) => AUDIT_REASONS[reason].severity === severity)
    .flatMap(({ evidence }) => evidence)
    .map((evidence) => (evidence.kind === 'link' ? evidence.targetUrl : evidence.url));
  return {
    check,
    severity,
    issues,
    affectedUrls: [...new Set(affectedUrls)],
    checkedCount: countChecked(check, crawl),
  };
}

export function createFindings(problems: Problem[], crawl: Crawl): AuditFinding[] {
  return AUDIT_CHECKS.map((check) => createFinding(check, problems, crawl));
}
