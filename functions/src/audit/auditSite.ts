import { calculateScore, type AuditProgress, type AuditResult } from '~/contracts/audit';

import { getVisitPlatform } from '../platform/detectPlatform';
import { runWithClient, type WebsiteDependencies } from '../website/websiteClient';
import { crawlSite } from './crawlSite';
import { describePages, listNotes } from './describePages';
import { createFindings, listCheckedPages, runChecks } from './runChecks';

/** Rejects with an AppError when the home page cannot be audited. */
export async function auditSite(
  dependencies: WebsiteDependencies,
  url: URL,
  onProgress: (progress: AuditProgress) => void = () => {}
): Promise<AuditResult> {
  const crawl = await runWithClient(dependencies, dependencies.timeouts.auditTimeoutMs, (client) =>
    crawlSite(client, url, onProgress)
  );
  const problems = runChecks(crawl);
  const findings = createFindings(problems, crawl);
  return {
    score: calculateScore(findings.map(({ severity }) => severity)),
    platform: getVisitPlatform(crawl.homeVisit),
    pagesChecked: listCheckedPages(crawl).length,
    findings,
    pages: describePages(crawl, problems),
    notes: listNotes(crawl),
  };
}
