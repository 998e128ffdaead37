import {
  calculateScore,
  type AuditCheck,
  type AuditFinding,
  type Severity,
} from '~/contracts/audit';
import type { AuditReason } from '~/contracts/auditReasons';

/** Worst first. */
export const SEVERITY_ORDER: readonly Severity[] = ['fail', 'warn', 'pass'];

/** What keeps a site out of search or turns visitors away comes before how its pages are worded. */
const CHECK_RANKS: Record<AuditCheck, number> = {
  https: 0,
  brokenLinks: 1,
  title: 2,
  meta: 3,
  headings: 4,
  robots: 5,
  sitemap: 6,
  canonical: 7,
  alt: 8,
};

const ON_PAGE_CHECKS: readonly AuditCheck[] = ['title', 'meta', 'headings', 'alt', 'canonical'];

/** The audit could not see the answer, so these neither confirm a problem nor a fix. */
const UNVERIFIED_REASONS: readonly AuditReason[] = [
  'titleUnverified',
  'metaUnverified',
  'h1Unverified',
  'canonicalUnverified',
  'robotsUnverified',
  'sitemapUnverified',
  'httpsUnverified',
  'linkBlocked',
  'linkNoResponse',
  'linksDisallowed',
];

export const SEVERITY_TONES = { pass: 'success', warn: 'warning', fail: 'danger' } as const;

/** Whether the check reads each page's own markup, as opposed to the site as a whole. */
export function isOnPageCheck(check: AuditCheck): boolean {
  return ON_PAGE_CHECKS.includes(check);
}

/** Whether the reason keeps the home page out of Google. */
export function isIndexingBlocker(reason: AuditReason): boolean {
  return reason === 'homeNoindex' || reason === 'robotsBlocksGoogle';
}

/** Failures, then warnings, then passes; the most important first within each. */
export function sortFindings(findings: readonly AuditFinding[]): AuditFinding[] {
  const getRank = ({ check, issues }: AuditFinding) =>
    issues.some(({ reason }) => isIndexingBlocker(reason)) ? -1 : CHECK_RANKS[check];
  return [...findings].sort(
    (first, second) =>
      SEVERITY_ORDER.indexOf(first.severity) - SEVERITY_ORDER.indexOf(second.severity) ||
      getRank(first) - getRank(second)
  );
}

/** The sorted findings by severity, without empty groups. */
export function groupFindings(findings: readonly AuditFinding[]) {
  const sortedFindings = sortFindings(findings);
  return SEVERITY_ORDER.map((severity) => ({
    severity,
    findings: sortedFindings.filter((finding) => finding.severity === severity),
  })).filter((group) => group.findings.length > 0);
}

/** The sorted findings that fail or warn. */
export function listOpenFindings(findings: readonly AuditFinding[]): AuditFinding[] {
  return sortFindings(findings).filter(({ severity }) => severity !== 'pass');
}

/** How much the score would rise if `check` passed. */
export function calculatePointGain(findings: readonly AuditFinding[], check: AuditCheck): number {
  const severities = findings.map(({ severity }) => severity);
  const fixedSeverities = findings.map((finding) =>
    finding.check === check ? 'pass' : finding.severity
  );
  return calculateScore(fixedSeverities) - calculateScore(severities);
}

type FindingChange = 'new' | 'fixed';

/** `new`: it has a problem that the previous run lacked. `fixed`: it had one, and now passes. */
export function getFindingChange(
  finding: AuditFinding,
  previousFindings: readonly AuditFinding[] | undefined
): FindingChange | null {
  const previousFinding = previousFindings?.find(({ check }) => check === finding.check);
  if (!previousFinding) return null;

  const previousReasons = listConfirmedReasons(previousFinding);
  if (finding.severity === 'pass') return previousReasons.length > 0 ? 'fixed' : null;
  // Going from "no description" to "too short" is progress on a known problem.
  if (previousFinding.severity === 'fail' && finding.severity === 'warn') return null;
  const hasNewReason = listConfirmedReasons(finding).some(
    (reason) => !previousReasons.includes(reason)
  );
  return hasNewReason ? 'new' : null;
}

function listConfirmedReasons({ issues }: AuditFinding): AuditReason[] {
  return issues
    .map(({ reason }) => reason)
    .filter((reason) => !UNVERIFIED_REASONS.includes(reason));
}
