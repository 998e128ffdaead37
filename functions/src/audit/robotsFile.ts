import robotsParser from 'robots-parser';

import { USER_AGENT_TOKEN } from '../http/httpSession';
import { parseHttpUrl } from '../http/url';
import { decodeFileText, isSuccessStatus } from '../website/resource';
import type { Visit, WebsiteClient } from '../website/websiteClient';

const MAX_ROBOTS_REDIRECT_COUNT = 5;

/** Each crawler obeys the first of its tokens that has a group, and otherwise `*`. */
const CRAWLER_TOKENS = {
  google: ['googlebot'],
  bing: ['bingbot', 'msnbot'],
  yandex: ['yandexbot', 'yandex'],
  audit: [USER_AGENT_TOKEN.toLowerCase()],
};
type Crawler = keyof typeof CRAWLER_TOKENS;

/** Google's parser accepts these misspellings, and a missing colon. */
const FIELD_SPELLINGS: [string, RegExp][] = [
  ['User-agent', /^user[- ]?agent(?:\s*:\s*|\s+(?=\S+$))/i],
  ['Disallow', /^(?:diss?all?ow|diasllow|disallaw)(?:\s*:\s*|\s+(?=\S+$))/i],
  ['Allow', /^allow(?:\s*:\s*|\s+(?=\S+$))/i],
  ['Sitemap', /^site-?map(?:\s*:\s*|\s+(?=\S+$))/i],
];
/**
 * Google skips these lines, so a group that has no other rule merges with the next group. For the
 * crawlers that read them they end the group's User-agent lines, as an empty Disallow does.
 */
const EXTENSION_FIELD = /^\s*(?:crawl-delay|clean-param|host)\s*:/i;

export interface RobotsRules {
  /** The line that keeps `crawler` from the URL's path; null when it may crawl it. */
  findBlockingRule(url: URL, crawler: Crawler): string | null;
  sitemapUrls: URL[];
}

export interface RobotsFile {
  visit: Visit;
  /** Null when the site served no robots.txt. */
  rules: RobotsRules | null;
}

function normalizeLine(line: string): string[] {
  const directive = (line.split('#', 1)[0] ?? '').trim().replace(/\s+/g, ' ');
  const spelling = FIELD_SPELLINGS.find(([, pattern]) => pattern.test(directive));
  return spelling ? [directive.replace(spelling[1], `${spelling[0]}: `)] : [];
}

function parseRules(rawLines: string[], robotsUrl: URL): RobotsRules {
  const lines = rawLines.flatMap(normalizeLine);
  const parser = robotsParser(robotsUrl.href, lines.join('\n'));
  const groupTokens = new Set(
    lines.map((line) => /^User-agent: ([a-z_-]+)/i.exec(line)?.[1]?.toLowerCase())
  );
  return {
    findBlockingRule(url, crawler) {
      const token = CRAWLER_TOKENS[crawler].find((name) => groupTokens.has(name)) ?? '*';
      // The rules also cover the site's `www` and http: addresses.
      const href = `${robotsUrl.origin}${url.pathname}${url.search}`;
      if (parser.isAllowed(href, token) !== false) return null;
      return lines[parser.getMatchingLineNumber(href, token) - 1] ?? null;
    },
    sitemapUrls: parser.getSitemaps().flatMap((href) => parseHttpUrl(href, robotsUrl) ?? []),
  };
}

function parseAllRules(rawLines: string[], robotsUrl: URL): RobotsRules {
  const googleRules = parseRules(rawLines, robotsUrl);
  const otherLines = rawLines.map((line) => (EXTENSION_FIELD.test(line) ? 'Disallow:' : line));
  const otherRules = parseRules(otherLines, robotsUrl);
  return {
    findBlockingRule: (url, crawler) =>
      (crawler === 'google' ? googleRules : otherRules).findBlockingRule(url, crawler),
    sitemapUrls: googleRules.sitemapUrls,
  };
}

export function getRobotsUrl(siteUrl: URL): URL {
  return new URL('/robots.txt', siteUrl);
}

export async function loadRobotsFile(client: WebsiteClient, siteUrl: URL): Promise<RobotsFile> {
  const visit = await client.visitUrl(getRobotsUrl(siteUrl), {
    maxRedirectCount: MAX_ROBOTS_REDIRECT_COUNT,
    ignoresRefresh: true,
    wasPrefetched: true,
  });
  const { resource } = visit;
  if (!resource || !isSuccessStatus(resource.status) || resource.isBlocked || resource.bodyError) {
    return { visit, rules: null };
  }
  const text = decodeFileText(resource.body.bytes);
  const rawLines = text.split(/\r\n|\r|\n/);
  // Half a rule can block more than the whole one.
  if (resource.body.isTruncated) rawLines.pop();
  const isCatchAllPage = /^\s*</.test(text) && !/^[ \t]*user-agent\s*:/im.test(text);
  return { visit, rules: isCatchAllPage ? null : parseAllRules(rawLines, visit.url) };
}
