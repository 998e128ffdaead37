import { calculateScore, type AuditProgress, type AuditResult } from '~/contracts/audit';

import { getVisitPlatform } from '../platform/detectPlatform';
import { runWithClient, type WebsiteDependencies } from '../website/websiteClient';
import { crawlSite } from './crawlSite';
import { createFindings } from './createFindings';
import { describePages } from './describePages';
import { listNotes } from './listNotes';
import { listCheckedPages, runChecks } from './runChecks';

interface AuditOptions {
  onProgress?: (progress: AuditProgress) => void;
  /** Ends the crawl as its deadline does. */
  signal?: AbortSignal;
}

/** Rejects with an AppError when the home page cannot be audited. */
export async function auditSite(
  dependencies: WebsiteDependencies,
  url: URL,
  { onProgress = () => {}, signal }: AuditOptions = {}
): Promise<AuditResult> {
  const timeoutMs = dependencies.timeouts.auditTimeoutMs;
  const crawl = await runWithClient({ ...dependencies, timeoutMs, signal }, (client) =>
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
