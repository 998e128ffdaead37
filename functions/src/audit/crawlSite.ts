import type { AuditProgress } from '~/contracts/audit';

import { isSecure } from '../http/url';
import { isPageResource, type PageResource } from '../website/resource';
import { getOtherSchemeUrl, visitHome } from '../website/visitHome';
import type { Visit, WebsiteClient } from '../website/websiteClient';
import { crawlLinks, type CrawledLink } from './crawlLinks';
import { createHomeError } from './homeError';
import { createLinkPolicy } from './linkPolicy';
import { listDefaultSitemapUrls, loadSitemaps, type Sitemap } from './loadSitemaps';
import { getRobotsUrl, loadRobotsFile, type RobotsFile } from './robotsFile';

/** The site's address under each scheme. One is null when a custom port leaves it unknown. */
interface SchemeVisits {
  http: Visit | null;
  https: Visit | null;
}

/** Everything that the checks read. */
export interface Crawl {
  homeVisit: Visit;
  home: PageResource;
  links: CrawledLink[];
  robots: RobotsFile;
  sitemaps: Sitemap[];
  schemeVisits: SchemeVisits;
}

async function visitSchemes(client: WebsiteClient, url: URL): Promise<SchemeVisits> {
  const otherUrl = getOtherSchemeUrl(url);
  const [httpUrl, httpsUrl] = isSecure(url) ? [otherUrl, url] : [url, otherUrl];
  const [http, https] = await Promise.all([
    // A meta refresh to HTTPS is content served over HTTP.
    httpUrl && client.visitUrl(httpUrl, { ignoresRefresh: true }),
    httpsUrl && client.visitUrl(httpsUrl),
  ]);
  return { http, https };
}

/**
 * Requests the site-wide files beside the home page, while the request slots are free. The client
 * loads a URL once, so the later steps find them ready.
 */
function prefetchSiteFiles(client: WebsiteClient, url: URL) {
  const fileUrls = [getRobotsUrl(url), ...listDefaultSitemapUrls(url)];
  void Promise.allSettled([
    visitSchemes(client, url),
    ...fileUrls.map((fileUrl) => client.visitUrl(fileUrl, { ignoresRefresh: true })),
  ]);
}

export async function crawlSite(
  client: WebsiteClient,
  url: URL,
  onProgress: (progress: AuditProgress) => void
): Promise<Crawl> {
  const pendingHomeVisit = visitHome(client, url);
  prefetchSiteFiles(client, url);
  const homeVisit = await pendingHomeVisit;
  const home = homeVisit.resource;
  if (!isPageResource(home)) throw createHomeError(homeVisit);

  const robots = await loadRobotsFile(client, home.url);
  const policy = createLinkPolicy([home.url, homeVisit.url], robots.rules);
  const [sitemaps, links, schemeVisits] = await Promise.all([
    loadSitemaps(client, home.url, robots.rules?.sitemapUrls ?? []),
    crawlLinks(client, { visit: homeVisit, resource: home }, policy, onProgress),
    visitSchemes(client, homeVisit.url),
  ]);
  return { homeVisit, home, links, robots, sitemaps, schemeVisits };
}
