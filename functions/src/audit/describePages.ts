import type { AuditPage, PageState } from '~/contracts/audit';

import { truncateText } from '../html/text';
import { isPageResource } from '../website/resource';
import { getVisitOutcome, type Visit } from '../website/websiteClient';
import { getCanonicalHref } from './checks/checkCanonical';
import type { Crawl } from './crawlSite';
import type { Problem } from './problem';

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
