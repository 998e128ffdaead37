import { decodeBody, isGzip } from '../http/body';
import { getUrlKey } from '../http/url';
import { MAX_FILE_BYTES } from '../website/limits';
import { decodeFileText, isSuccessStatus, type Resource } from '../website/resource';
import { getVisitOutcome, type Visit, type WebsiteClient } from '../website/websiteClient';
import { parseSitemap, type SitemapContent } from './parseSitemap';

const DEFAULT_PATHS = ['/sitemap.xml', '/sitemap_index.xml', '/wp-sitemap.xml'];
const MAX_DECLARED_COUNT = 5;

export type SitemapState =
  'working' | 'empty' | 'malformed' | 'childBroken' | 'errorStatus' | 'unverified' | 'absent';

export interface Sitemap {
  state: SitemapState;
  /** For a fault in the first child of an index, the visit to that child. */
  visit: Visit;
  isDeclared: boolean;
}

export function listDefaultSitemapUrls(siteUrl: URL): URL[] {
  return DEFAULT_PATHS.map((path) => new URL(path, siteUrl));
}

async function readContent({ body }: Resource): Promise<SitemapContent> {
  // A .xml.gz file is compressed in itself, apart from any Content-Encoding.
  const isGzipFile = isGzip(body.bytes);
  const { bytes, isTruncated } = isGzipFile ? await decodeBody(body, 'gzip', MAX_FILE_BYTES) : body;
  return parseSitemap(decodeFileText(bytes), isTruncated);
}

/** With `isListed`, the site itself names `url` as a sitemap. */
async function loadFile(client: WebsiteClient, url: URL, isListed: boolean) {
  const visit = await client.visitUrl(url, { ignoresRefresh: true, wasPrefetched: true });
  const createResult = (state: SitemapState) => ({ state, visit, childUrl: null });
  const { resource } = visit;
  const { httpStatus, error } = getVisitOutcome(visit);
  // Some sites serve their sitemap to verified crawlers only. At a default location a 403 says
  // nothing, since storage buckets send it for any missing file.
  const isRefused = resource?.isBlocked || (isListed && httpStatus === 403);
  if (isRefused || error === 'timeout' || error === 'connectionFailed') {
    return createResult('unverified');
  }
  if (!resource || error) return createResult('absent');

  const content = await readContent(resource);
  // A blank HTML response is a catch-all route, not an empty sitemap.
  const isBlankPage = resource.page !== null && resource.body.bytes.length === 0;
  if (content.kind === 'notSitemap' || isBlankPage) return createResult('absent');
  if (!isSuccessStatus(resource.status)) {
    return createResult(
      content.kind === 'urls' || content.kind === 'index' ? 'errorStatus' : 'absent'
    );
  }
  if (content.kind === 'index')
    return { ...createResult('working'), childUrl: content.firstChildUrl };
  return createResult(content.kind === 'urls' ? 'working' : content.kind);
}

async function loadSitemap(client: WebsiteClient, url: URL, isDeclared: boolean): Promise<Sitemap> {
  const { state, visit, childUrl } = await loadFile(client, url, isDeclared);
  if (!childUrl) return { state, visit, isDeclared };
  const child = await loadFile(client, childUrl, true);
  // An index often starts with an empty part, such as the posts of a site that has only pages.
  if (child.state === 'working' || child.state === 'empty') return { state, visit, isDeclared };
  const childState = child.state === 'unverified' ? 'unverified' : 'childBroken';
  return { state: childState, visit: child.visit, isDeclared };
}

/** Loads the sitemaps that robots.txt declares, then the default locations until one works. */
export async function loadSitemaps(client: WebsiteClient, siteUrl: URL, declaredUrls: URL[]) {
  const declaredUrlsByKey = new Map(declaredUrls.map((url) => [getUrlKey(url), url]));
  const sitemaps = await Promise.all(
    [...declaredUrlsByKey.values()]
      .slice(0, MAX_DECLARED_COUNT)
      .map((url) => loadSitemap(client, url, true))
  );
  for (const url of listDefaultSitemapUrls(siteUrl)) {
    if (sitemaps.some((sitemap) => sitemap.state === 'working')) break;
    const isLoaded = sitemaps.some(({ visit }) => getUrlKey(visit.url) === getUrlKey(url));
    if (!isLoaded) sitemaps.push(await loadSitemap(client, url, false));
  }
  return sitemaps;
}
