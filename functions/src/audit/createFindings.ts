import {
  AUDIT_CHECKS,
  auditReasonSchema,
  type AuditCheck,
  type AuditFinding,
} from '~/contracts/audit';
import { AUDIT_REASONS } from '~/contracts/auditReasons';

import type { Crawl } from './crawlSite';
import type { Problem } from './problem';
import { listCheckedPages } from './runChecks';

const MAX_EVIDENCE_COUNT = 25;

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
