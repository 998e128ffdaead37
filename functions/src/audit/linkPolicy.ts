import { isSameSite } from '../http/url';
import type { RobotsRules } from './robotsFile';

/** A GET of these can change a cart, a session or a subscription. */
const STATE_CHANGING_PATH =
  /\/(?:cart\/(?:add|change|clear|update|remove)|add[-_]?to[-_]?(?:cart|basket|wishlist)|sepete?[-_/]?ekle|log[-_]?(?:out|off)|sign[-_]?out|cikis(?:-yap)?|unsubscribe)(?:\.\w+)?(?:\/|$)/i;
const STATE_CHANGING_QUERY =
  /[?&](?:(?:add[-_]?to[-_]?(?:cart|wishlist)|remove_item|_wpnonce|(?:my|customer-)?logout|unsubscribe)(?:[=&]|$)|(?:action|do|route)=[\w/%]{0,30}(?:log_?out|delete|remove|add[-_]?to[-_]?cart|\badd\b))/i;
/** Cloudflare rewrites e-mail links to this path, which works only with its script. */
const CLOUDFLARE_PATH = /^\/cdn-cgi\//;

/** A link is requested only when robots.txt allows it to both. */
export const LINK_CRAWLERS = ['audit', 'google'] as const;

export interface LinkPolicy {
  isInternal(url: URL): boolean;
  canRequest(url: URL): boolean;
}

/** `siteUrls` holds the address that was asked for and the one that its redirects ended on. */
export function createLinkPolicy(siteUrls: URL[], rules: RobotsRules | null): LinkPolicy {
  const isInternal = (url: URL) => siteUrls.some((siteUrl) => isSameSite(url, siteUrl));
  return {
    isInternal,
    canRequest: (url) =>
      isInternal(url) &&
      !STATE_CHANGING_PATH.test(url.pathname) &&
      !STATE_CHANGING_QUERY.test(url.search) &&
      !CLOUDFLARE_PATH.test(url.pathname) &&
      !LINK_CRAWLERS.some((crawler) => rules?.findBlockingRule(url, crawler)),
  };
}
