import { escapeNonAsciiBytes } from '../http/headers';
import { getUrlKey, parseHttpUrl } from '../http/url';
import { getLocation, type Resource } from './resource';

/** A page that waits longer is meant to be read, as with a session timeout. */
const MAX_REFRESH_DELAY_SECONDS = 5;
/** A browser hands these to another app. Any other scheme is more likely a typo. */
const APP_SCHEME = /^(?:mailto|tel|sms|whatsapp|tg|viber|skype|webcal|itms-apps|market|intent):/i;

/** Where an HTTP redirect leads; null when the response is not one. */
export function getRedirectUrl({ url, status, headers }: Resource): URL | 'app' | 'invalid' | null {
  const location = getLocation(status, headers);
  if (!location) return null;
  if (APP_SCHEME.test(location)) return 'app';
  return parseHttpUrl(escapeNonAsciiBytes(location), url) ?? 'invalid';
}

function parseRefresh(value: string, baseUrl: URL, pageUrl: URL) {
  const match = /^(\d+)[\d.]*(?:[\s;,]+(?:url\s*=\s*)?(?:"([^"]*)|'([^']*)|(.*))|$)/i.exec(value);
  if (!match) return null;
  const reference = match[2] ?? match[3] ?? match[4];
  const url = reference ? parseHttpUrl(reference, baseUrl) : pageUrl;
  return url && { url, delaySeconds: Number(match[1]) };
}

/** Where a Refresh header or meta tag promptly sends a visitor. */
export function getRefreshUrl({ url, headers, page }: Resource): URL | null {
  if (!page) return null;
  const refresh =
    parseRefresh(escapeNonAsciiBytes(headers.refresh?.[0] ?? ''), url, url) ??
    parseRefresh(page.refresh ?? '', page.baseUrl, url);
  if (!refresh || refresh.delaySeconds > MAX_REFRESH_DELAY_SECONDS) return null;
  if (getUrlKey(refresh.url) !== getUrlKey(url)) return refresh.url;
  // A page that reloads itself is live content, unless it does so at once to get a cookie back.
  return refresh.delaySeconds === 0 && headers['set-cookie'] ? refresh.url : null;
}
