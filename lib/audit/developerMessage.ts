import type { TFunction } from 'i18next';

import type { AuditIssue } from '~/contracts/audit';
import { AUDIT_REASONS } from '~/contracts/auditReasons';
import type { Formatter } from '~/lib/i18n/formatter';
import { getDisplayDomain } from '~/lib/sites/parseDomain';
import type { Site } from '~/lib/sites/site';

import type { AuditRun } from './auditRunStore';
import { describeEvidence, type EvidenceText } from './evidenceText';
import { describeIssue } from './findingText';
import { formatInstructions, getFix } from './fixes';

interface DeveloperMessageInput {
  site: Pick<Site, 'domain' | 'platform'>;
  run: AuditRun;
  issues: readonly AuditIssue[];
}

/** Plain text that someone without the app can act on: full URLs, evidence and steps. */
export function createDeveloperMessage(
  t: TFunction<'audit'>,
  formatter: Formatter,
  { site, run, issues }: DeveloperMessageInput
): string {
  function formatIssue(issue: AuditIssue): string[] {
    const { check, severity } = AUDIT_REASONS[issue.reason];
    const { headline, why } = describeIssue(t, issue);
    const evidenceLines = issue.evidence.map((evidence) =>
      formatEvidence(t, describeEvidence(t, formatter, issue.reason, evidence))
    );
    const unlistedCount = issue.totalCount - issue.evidence.length;
    if (unlistedCount > 0) evidenceLines.push(t('finding.notListed', { count: unlistedCount }));
    return [
      `[${t(`severities.${severity}`)}] ${t(`checks.${check}.name`)}: ${headline}\n${why}`,
      evidenceLines.join('\n'),
      formatInstructions(getFix(t, issue.reason, site.platform)),
    ];
  }

  const heading = t('share.heading', { domain: getDisplayDomain(site.domain) });
  const context = t('share.context', {
    score: run.score,
    count: run.pagesChecked,
    date: formatter.formatDateTime(run.ranAtMs),
  });
  return [
    `${heading}\n${context}`,
    t('share.request'),
    ...issues.flatMap(formatIssue),
    t('share.signature'),
  ].join('\n\n');
}

function formatEvidence(
  t: TFunction<'audit'>,
  { url, detail, excerpts, sourceUrl }: EvidenceText
): string {
  const sourceLine = sourceUrl && t('evidence.linkSource', { page: sourceUrl });
  return [`• ${url}`, detail, ...excerpts, sourceLine].filter(Boolean).join('\n   ');
}
