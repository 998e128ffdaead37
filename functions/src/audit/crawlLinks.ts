import { MAX_LINK_COUNT, type AuditProgress, type PageState } from '~/contracts/audit';

import { getPageKey, parseHttpUrl, removeTrackingParameters } from '../http/url';
import type { PageResource, Resource } from '../website/resource';
import type { Visit, WebsiteClient } from '../website/websiteClient';
import type { LinkPolicy } from './linkPolicy';
import { findNoindexDirective } from './noindex';

/** Links that end on a page already read do not use up MAX_LINK_COUNT; this bounds them. */
const MAX_REQUESTED_LINK_COUNT = 2 * MAX_LINK_COUNT;
/** Each candidate is matched against every robots.txt rule. */
const MAX_CANDIDATE_COUNT = 2000;

interface FoundLink {
  url: URL;
  /** The first page that links to `url`. */
  sourceUrl: URL;
  rawText: string;
}

export interface CrawledLink extends FoundLink {
  visit: Visit;
  state: PageState;
  wasCutByDeadline: boolean;
}

function getPageState({ resource, error }: Visit): PageState {
  if (error === 'redirectLoop' || error === 'invalidRedirect') return 'broken';
  if (error) return 'noResponse';
  if (!resource) return 'redirectsAway';
  if (resource.isBlocked) return 'blocked';
  if (resource.status >= 400) return 'broken';
  if (resource.page) return findNoindexDirective(resource, 'google') ? 'noindex' : 'checked';
  return resource.bodyError ? 'noResponse' : 'notHtml';
}

/** Hands out each requestable link once: in document order, and pages in the order added. */
function createLinkQueue(policy: LinkPolicy, seenKeys: Set<string>) {
  const sources: Iterator<FoundLink>[] = [];
  let candidateCount = 0;

  function* listLinks({ url: sourceUrl, page }: Resource): Generator<FoundLink> {
    for (const { href, rawText } of page?.links ?? []) {
      const url = parseHttpUrl(href, page?.baseUrl);
      if (!url || !policy.isInternal(url) || seenKeys.has(getPageKey(url))) continue;
      if (++candidateCount > MAX_CANDIDATE_COUNT) return;
      seenKeys.add(getPageKey(url));
      if (policy.canRequest(url)) yield { url: removeTrackingParameters(url), sourceUrl, rawText };
    }
  }

  return {
    addPage: (resource: Resource) => sources.push(listLinks(resource)),
    takeLinks(maxCount: number): FoundLink[] {
      const links: FoundLink[] = [];
      while (sources[0] && links.length < maxCount) {
        const next = sources[0].next();
        if (next.done) sources.shift();
        else links.push(next.value);
      }
      return links;
    },
  };
}

/** Crawls in batches, so that the same site always yields the same pages in the same order. */
export async function crawlLinks(
  client: WebsiteClient,
  home: { visit: Visit; resource: PageResource },
  policy: LinkPolicy,
  onProgress: (progress: AuditProgress) => void
): Promise<CrawledLink[]> {
  const seenKeys = new Set(home.visit.chain.map(({ url }) => getPageKey(url)));
  const finalKeys = new Set([getPageKey(home.resource.url)]);
  const queue = createLinkQueue(policy, seenKeys);
  const crawledLinks: CrawledLink[] = [];
  let requestedCount = 0;
  let completedCount = 1;

  function reportProgress(url: URL) {
    onProgress({ completedCount, totalCount: requestedCount + 1, url: url.href });
  }

  async function crawlLink(link: FoundLink): Promise<CrawledLink> {
    const visit = await client.visitUrl(link.url, { canFollow: policy.canRequest });
    const state = getPageState(visit);
    completedCount++;
    reportProgress(link.url);
    const wasCutByDeadline = state === 'noResponse' && client.isPastDeadline();
    return { ...link, visit, state, wasCutByDeadline };
  }

  function addResult(link: CrawledLink) {
    const { resource } = link.visit;
    if (resource && ['checked', 'noindex', 'notHtml'].includes(link.state)) {
      const finalKey = getPageKey(resource.url);
      if (finalKeys.has(finalKey)) return;
      finalKeys.add(finalKey);
      seenKeys.add(finalKey);
      queue.addPage(resource);
    }
    crawledLinks.push(link);
  }

  function takeBatch(): FoundLink[] {
    const batch = queue.takeLinks(
      Math.min(MAX_LINK_COUNT - crawledLinks.length, MAX_REQUESTED_LINK_COUNT - requestedCount)
    );
    requestedCount += batch.length;
    return batch;
  }

  queue.addPage(home.resource);
  let batch = takeBatch();
  reportProgress(home.resource.url);
  while (batch.length > 0) {
    (await Promise.all(batch.map(crawlLink))).forEach(addResult);
    batch = takeBatch();
  }
  return crawledLinks;
}
