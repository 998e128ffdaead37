import type { AuditProgress } from '~/contracts/audit';
import { AppError, type ErrorCode } from '~/contracts/errors';
import type { FetchError } from '~/contracts/ssl';

import { isSecure } from '../http/url';
import { isPageResource, isSuccessStatus, type PageResource } from '../website/resource';
import { getOtherSchemeUrl, visitHome } from '../website/visitHome';
import { getVisitOutcome, type Visit, type WebsiteClient } from '../website/websiteClient';
import { crawlLinks, type CrawledLink } from './crawlLinks';
import { createLinkPolicy } from './linkPolicy';
import { listUsualSitemapUrls, loadSitemaps, type Sitemap } from './loadSitemaps';
import { getRobotsUrl, loadRobotsFile, type RobotsFile } from './robotsFile';

/** The site's address under each scheme. One is null when a custom port leaves it unknown. */
export interface SchemeVisits {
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

const ERROR_CODE_BY_FETCH_ERROR: Record<FetchError, ErrorCode> = {
  hostNotFound: 'siteNotFound',
  addressNotPublic: 'siteAddressNotPublic',
  connectionRefused: 'siteUnreachable',
  connectionFailed: 'siteUnreachable',
  invalidBody: 'siteUnreachable',
  timeout: 'siteTimeout',
  redirectLoop: 'siteRedirectLoop',
  invalidRedirect: 'siteRedirectLoop',
};

function createHomeError(visit: Visit): AppError {
  const { httpStatus, error } = getVisitOutcome(visit);
  const message = `The home page was not read (status ${httpStatus}, error ${error}).`;
  if (visit.resource?.isBlocked || httpStatus === 401 || httpStatus === 403) {
    return new AppError('siteBlocked', message);
  }
  if (error) return new AppError(ERROR_CODE_BY_FETCH_ERROR[error], message);
  return new AppError(isSuccessStatus(httpStatus ?? 0) ? 'siteNotHtml' : 'siteHttpError', message);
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
  const fileUrls = [getRobotsUrl(url), ...listUsualSitemapUrls(url)];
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
