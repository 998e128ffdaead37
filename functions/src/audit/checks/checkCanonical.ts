import { parseLinkHeader } from '../../http/headers';
import { getPageKey, getBareDomain, getUrlKey, isSecure, parseHttpUrl } from '../../http/url';
import type { PageResource } from '../../website/resource';
import type { Crawl } from '../crawlSite';
import {
  createAbsenceProblem,
  createCountEvidence,
  createPageEvidence,
  createValueEvidence,
  type Problem,
} from '../problem';

const HOME_ALIAS_SEGMENT = /\/(?:index|default|home(?:page)?|ana-?sayfa)(?:\.\w+)?\/?$/i;
const LANGUAGE_ROOT_PATH = /^\/[a-z]{2}(?:[-_][a-z]{2})?$/i;

/** The canonical hrefs that search engines honour, as written. */
function listHonouredHrefs({ headers, page }: PageResource): string[] {
  return [
    ...page.canonicals.filter((link) => link.isInHead),
    ...parseLinkHeader(headers).filter((link) => link.relations.includes('canonical')),
  ].map((link) => link.href);
}

export function getCanonicalHref(resource: PageResource): string | null {
  return resource.page.canonicals[0]?.href ?? listHonouredHrefs(resource)[0] ?? null;
}

function checkPlacement(resource: PageResource): Problem {
  const { url, page } = resource;
  const [bodyLink] = page.canonicals;
  if (!bodyLink) return createAbsenceProblem(resource, 'canonical');
  return page.headEndingTag
    ? { reason: 'canonicalAfterHeadEnded', evidence: createValueEvidence(url, page.headEndingTag) }
    : { reason: 'canonicalInBody', evidence: createValueEvidence(url, bodyLink.href) };
}

/** The URL parser repairs `https:page` and `https:///host`, so the raw text is tested too. */
function parseAbsoluteUrl(href: string): URL | null {
  const isWellFormed = /^https?:\/\/[^/]/i.test(href) && !/^https?:\/\/https?[:/]/i.test(href);
  return isWellFormed ? parseHttpUrl(href) : null;
}

function createBadHrefProblem(resource: PageResource, href: string): Problem {
  const { url, page } = resource;
  // A single-page app often ships an empty link for its script to fill in.
  if (href === '' && page.needsJavaScript) return createAbsenceProblem(resource, 'canonical');
  if (href === '') return { reason: 'canonicalEmpty', evidence: createPageEvidence(url) };
  const hasScheme = /^[a-z][a-z0-9+-]*:/i.test(href);
  const reason = hasScheme ? 'canonicalInvalid' : 'canonicalRelative';
  return { reason, evidence: createValueEvidence(url, href) };
}

/** The path without a final `/index.html` or the like, and without a trailing slash. */
function getDirectoryPath({ pathname }: URL): string {
  return pathname.replace(HOME_ALIAS_SEGMENT, '/').replace(/\/$/, '');
}

function isHomePath(url: URL, home: PageResource): boolean {
  return ['', getDirectoryPath(home.url)].includes(getDirectoryPath(url));
}

/** `/?ref=menu` and `/en/` can be the home page again, and `/?p=7` is not; the title tells. */
function isHomeAlias({ url, page }: PageResource, home: PageResource): boolean {
  const hasHomeTitle = page.titles[0] === home.page.titles[0];
  if (isHomePath(url, home)) return url.search === '' || hasHomeTitle;
  return hasHomeTitle && LANGUAGE_ROOT_PATH.test(getDirectoryPath(url));
}

function findTargetReason(resource: PageResource, target: URL, { home, links }: Crawl) {
  const isBroken = links.some(
    ({ state, visit }) =>
      state === 'broken' && visit.chain.some(({ url }) => getPageKey(url) === getPageKey(target))
  );
  if (isBroken) return 'canonicalTargetBroken';
  if (getBareDomain(target) !== getBareDomain(resource.url)) return 'canonicalOtherDomain';
  if (isHomePath(target, home) && target.search === '' && !isHomeAlias(resource, home)) {
    return 'canonicalPointsToHome';
  }
  return isSecure(resource.url) && !isSecure(target) ? 'canonicalInsecure' : null;
}

export function checkCanonical(resource: PageResource, crawl: Crawl): Problem[] {
  const { url } = resource;
  const targetsByKey = new Map<string, URL>();
  for (const href of listHonouredHrefs(resource).map((rawHref) => rawHref.trim())) {
    const target = parseAbsoluteUrl(href);
    if (!target) return [createBadHrefProblem(resource, href)];
    targetsByKey.set(getUrlKey(target), target);
  }

  const [target, conflictingTarget] = targetsByKey.values();
  if (!target) return [checkPlacement(resource)];
  if (conflictingTarget) {
    const hrefs = [...targetsByKey.values()].map(({ href }) => href);
    return [{ reason: 'canonicalConflicting', evidence: createCountEvidence(url, hrefs) }];
  }
  const reason = findTargetReason(resource, target, crawl);
  return reason ? [{ reason, evidence: createValueEvidence(url, target.href) }] : [];
}
