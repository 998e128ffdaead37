import type { AuditNoteCode, AuditPage, AuditResult, PageState } from '~/contracts/audit';

import { truncateText } from '../html/text';
import { isPageResource } from '../website/resource';
import { getVisitOutcome, type Visit } from '../website/websiteClient';
import { getCanonicalHref } from './checks/checkCanonical';
import type { Crawl } from './crawlSite';
import type { Problem } from './problem';
import { listCheckedPages } from './runChecks';

const MAX_PAGE_TEXT_LENGTH = 2000;

function truncatePageText(text: string | null | undefined): string | null {
  return typeof text === 'string' ? truncateText(text, MAX_PAGE_TEXT_LENGTH) : null;
}

function describePage(visit: Visit, state: PageState, problems: Problem[]): AuditPage {
  const resource = isPageResource(visit.resource) ? visit.resource : null;
  // A link that gave no page is named as it was written.
  const url = (resource ?? visit).url.href;
  const reasons = problems
    .filter(({ evidence }) => evidence.url === url)
    .filter(({ evidence }) => evidence.kind !== 'response' && evidence.kind !== 'certificate')
    .map(({ reason }) => reason);
  return {
    url,
    state,
    ...getVisitOutcome(visit),
    title: truncatePageText(resource?.page.titles[0]),
    metaDescription: truncatePageText(resource?.page.descriptions[0]?.text),
    h1Count: resource?.page.h1Texts.length ?? 0,
    canonicalHref: truncatePageText(resource && getCanonicalHref(resource)),
    reasons: [...new Set(reasons)],
  };
}

export function describePages({ homeVisit, links }: Crawl, problems: Problem[]): AuditPage[] {
  return [
    describePage(homeVisit, 'checked', problems),
    ...links.map(({ visit, state }) => describePage(visit, state, problems)),
  ];
}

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
