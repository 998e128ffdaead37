const MAX_URL_LENGTH = 8192;
const TRACKING_PARAMETER = /^(?:utm_[^=]*|gclid|fbclid|msclkid|yclid|srsltid|_ga|_gl)(?:=|$)/i;

/** Resolves `reference` to an HTTP(S) URL without fragment or credentials; otherwise null. */
export function parseHttpUrl(reference: string, baseUrl?: URL): URL | null {
  const url = reference.length > MAX_URL_LENGTH ? null : URL.parse(reference, baseUrl?.href);
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') return null;
  // Each setter parses the whole URL again.
  if (/[#@]/.test(url.href)) Object.assign(url, { hash: '', username: '', password: '' });
  return url;
}

export function isSecure(url: URL): boolean {
  return url.protocol === 'https:';
}

export function getPort(url: URL): number {
  if (url.port) return Number(url.port);
  return isSecure(url) ? 443 : 80;
}

/** The hostname without the brackets of an IPv6 literal. */
export function getSocketHost(url: URL): string {
  return url.hostname.replace(/^\[|\]$/g, '');
}

/** Equal for a domain and its `www` name. */
export function getBareDomain(url: URL): string {
  return url.hostname.replace(/^www\.|\.$/g, '');
}

export function isSameSite(url: URL, otherUrl: URL): boolean {
  return getBareDomain(url) === getBareDomain(otherUrl) && url.port === otherUrl.port;
}

/** Edits the raw query, since URLSearchParams would re-encode the parameters that stay. */
export function removeTrackingParameters(url: URL): URL {
  if (!url.href.includes('?')) return url;
  const cleanUrl = new URL(url);
  const parameters = url.search.slice(1).split('&');
  cleanUrl.search = parameters.filter((parameter) => !TRACKING_PARAMETER.test(parameter)).join('&');
  return cleanUrl;
}

/** Equal for URLs that differ only in percent-encoding or an empty query (RFC 3986, 6.2.2). */
export function getUrlKey(url: URL): string {
  return `${url.origin}${url.pathname}${url.search}`.replace(/%[0-9a-f]{2}/gi, (escape) => {
    const character = String.fromCharCode(parseInt(escape.slice(1), 16));
    return /[\w.~-]/.test(character) ? character : escape.toUpperCase();
  });
}

/** Equal for URLs that name one page. */
export function getPageKey(url: URL): string {
  return getUrlKey(removeTrackingParameters(url));
}
