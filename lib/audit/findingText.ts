import type { TFunction } from 'i18next';

import type { AuditCheck, AuditFinding, AuditIssue, AuditPage } from '~/contracts/audit';
import type { AuditReason } from '~/contracts/auditReasons';

import { describeResponse } from './evidenceText';

/** Null for the checks that look at the site as a whole. */
const CHECKED_COUNT_KEYS = {
  title: 'checkedPages',
  meta: 'checkedPages',
  headings: 'checkedPages',
  canonical: 'checkedPages',
  alt: 'checkedImages',
  brokenLinks: 'checkedLinks',
  robots: null,
  sitemap: null,
  https: null,
} as const satisfies Record<AuditCheck, string | null>;

/** A few words, without a count: "No description". */
export function getReasonLabel(t: TFunction<'audit'>, reason: AuditReason): string {
  return t(`reasons.${reason}.label`, { ns: 'auditFixes' });
}

/** What was found ("6 pages have no description") and why it matters. */
export function describeIssue(t: TFunction<'audit'>, { reason, totalCount }: AuditIssue) {
  return {
    headline: t(`reasons.${reason}.headline`, { ns: 'auditFixes', count: totalCount }),
    why: t(`reasons.${reason}.why`, { ns: 'auditFixes' }),
  };
}

/** One line: the finding's most important issue, or what passed. */
export function summarizeFinding(t: TFunction<'audit'>, { check, issues }: AuditFinding): string {
  const [firstIssue] = issues;
  if (!firstIssue) return t(`checks.${check}.passed`);
  const { headline } = describeIssue(t, firstIssue);
  if (issues.length === 1) return headline;
  return t('finding.moreIssues', { headline, count: issues.length - 1 });
}

/** "20 links checked.", or null for a site-wide check. */
export function describeCheckedCount(t: TFunction<'audit'>, finding: AuditFinding): string | null {
  const key = CHECKED_COUNT_KEYS[finding.check];
  return key && t(`finding.${key}`, { count: finding.checkedCount });
}

/** The run's answer: "4 things to fix". */
export function summarizeFindings(
  t: TFunction<'audit'>,
  findings: readonly AuditFinding[]
): string {
  const count = findings.filter(({ severity }) => severity !== 'pass').length;
  if (count === 0) return t('summary.allPassed');
  const hasFailure = findings.some(({ severity }) => severity === 'fail');
  return t(hasFailure ? 'summary.toFix' : 'summary.toImprove', { count });
}

/** One line: the page's problems, or why its content was not checked. */
export function summarizePage(t: TFunction<'audit'>, page: AuditPage): string {
  const reasonLabels = page.reasons.map((reason) => getReasonLabel(t, reason));
  if (page.state === 'checked' && reasonLabels.length > 0) return reasonLabels.join(' · ');
  const hasFailed = page.state === 'broken' || page.state === 'noResponse';
  const response = hasFailed ? describeResponse(t, page) : null;
  return [t(`pages.states.${page.state}`), response, ...reasonLabels].filter(Boolean).join(' · ');
}
