import type { AuditNoteCode, AuditResult } from '~/contracts/audit';

import type { Crawl } from './crawlSite';
import { listCheckedPages } from './runChecks';

export function listNotes(crawl: Crawl): AuditResult['notes'] {
  const pages = listCheckedPages(crawl);
  const noindexLinks = crawl.links.filter(({ state }) => state === 'noindex');
  const subjectsByCode: [AuditNoteCode, { url: URL }[]][] = [
    ['noindexPages', noindexLinks.flatMap(({ visit }) => visit.resource ?? [])],
    ['needsJavaScript', pages.filter(({ page }) => page.needsJavaScript)],
    ['truncatedPages', pages.filter(({ page }) => page.isTruncated)],
    ['deadlineReached', crawl.links.filter((link) => link.wasCutByDeadline)],
  ];
  return subjectsByCode
    .filter(([, subjects]) => subjects.length > 0)
    .map(([code, subjects]) => ({ code, urls: subjects.map(({ url }) => url.href) }));
}
