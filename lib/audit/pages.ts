import type { AuditIssue, AuditPage, AuditResult, Severity } from '~/contracts/audit';
import { AUDIT_REASONS } from '~/contracts/auditReasons';

import { SEVERITY_ORDER, sortFindings } from './findings';

const PAGE_SEVERITY_ORDER = [...SEVERITY_ORDER, null];

/** Null for an address that works but whose content was not checked, such as a PDF. */
export function getPageSeverity({ state, reasons }: AuditPage): Severity | null {
  if (state === 'broken' || reasons.some((reason) => AUDIT_REASONS[reason].severity === 'fail')) {
    return 'fail';
  }
  if (state === 'blocked' || state === 'noResponse' || reasons.length > 0) return 'warn';
  return state === 'checked' ? 'pass' : null;
}

/** Worst first, and in crawl order within a severity. */
export function sortPages(pages: readonly AuditPage[]): AuditPage[] {
  return PAGE_SEVERITY_ORDER.flatMap((severity) =>
    pages.filter((page) => getPageSeverity(page) === severity)
  );
}

export function countPagesWithProblems(pages: readonly AuditPage[]): number {
  return pages.map(getPageSeverity).filter((severity) => severity === 'fail' || severity === 'warn')
    .length;
}

/** The issues that the page has, holds a link to or is the target of, with only its own evidence. */
export function listPageIssues({ findings }: AuditResult, page: AuditPage): AuditIssue[] {
  return sortFindings(findings)
    .flatMap(({ issues }) => issues)
    .flatMap((issue) => {
      const evidence = issue.evidence.filter(
        (item) =>
          (item.url === page.url && page.reasons.includes(issue.reason)) ||
          (item.kind === 'link' && item.targetUrl === page.url)
      );
      return evidence.length > 0 ? [{ ...issue, evidence, totalCount: evidence.length }] : [];
    });
}
