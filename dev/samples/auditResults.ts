import {
  AUDIT_CHECKS,
  calculateScore,
  type AuditFinding,
  type AuditIssue,
  type AuditPage,
  type AuditResult,
} from '~/contracts/audit';
import { AUDIT_REASONS, type AuditReason } from '~/contracts/auditReasons';
import { DAY_MS } from '~/contracts/duration';
import { insertAuditRun } from '~/lib/audit/auditRunStore';
import type { Runtime } from '~/lib/services/runtime';

const HOME_URL = 'https://shop.example/';

export function createAuditPage(fields: Partial<AuditPage> = {}): AuditPage {
  return {
    url: HOME_URL,
    state: 'checked',
    httpStatus: 200,
    error: null,
    title: 'Handmade mugs and bowls',
    metaDescription: 'Stoneware made by hand in small batches, and shipped within two days.',
    h1Count: 1,
    canonicalHref: HOME_URL,
    reasons: [],
    ...fields,
  };
}

/** A result that has exactly `issues`. A bare reason stands for one occurrence on the home page. */
export function createAuditResult(
  issues: readonly (AuditIssue | AuditReason)[] = [],
  fields: Partial<AuditResult> = {}
): AuditResult {
  const fullIssues = issues.map((issue): AuditIssue =>
    typeof issue === 'string'
      ? { reason: issue, totalCount: 1, evidence: [{ kind: 'page', url: HOME_URL }] }
      : issue
  );
  const findings = AUDIT_CHECKS.map((check): AuditFinding => {
    const checkIssues = fullIssues.filter(({ reason }) => AUDIT_REASONS[reason].check === check);
    const [firstIssue] = checkIssues;
    return {
      check,
      severity: firstIssue ? AUDIT_REASONS[firstIssue.reason].severity : 'pass',
      issues: checkIssues,
      affectedUrls: checkIssues.flatMap(({ evidence }) => evidence.map(({ url }) => url)),
      checkedCount: 1,
    };
  });
  return {
    score: calculateScore(findings.map(({ severity }) => severity)),
    platform: 'other',
    pagesChecked: 1,
    findings,
    pages: [createAuditPage()],
    notes: [],
    ...fields,
  };
}

/** Stores `results` as runs a week apart, the last of them a week ago. */
export function saveWeeklyAudits(
  { clock, database }: Pick<Runtime, 'clock' | 'database'>,
  siteId: string,
  results: readonly AuditResult[]
): Promise<void> {
  const weekMs = 7 * DAY_MS;
  return database.runTransaction(async (transaction) => {
    for (const [index, result] of results.entries()) {
      const ranAtMs = clock.getTimeMs() - (results.length - index) * weekMs;
      await insertAuditRun(transaction, { siteId, competitorId: null }, result, ranAtMs);
    }
  });
}
