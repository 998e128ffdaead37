import { getDisplayDomain } from '~/lib/sites/parseDomain';

/** Null unless `text` is an HTTP(S) URL. A site's own text must never open another app. */
export function parseWebUrl(text: string): URL | null {
  try {
    const url = new URL(text);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}

/** The URL as a browser's address bar shows it: a Unicode hostname and a decoded path. */
export function getDisplayUrl(url: string): string {
  const unicodeUrl = url.replace(/^(\w+:\/\/)([^/:?#]+)/, (_, scheme, host) => {
    return `${scheme}${getDisplayDomain(host)}`;
  });
  try {
    return decodeURI(unicodeUrl);
  } catch {
    // The path has a `%` that is not a UTF-8 escape.
    return unicodeUrl;
  }
}

/** The path for a URL on the origin of `homeUrl`, and the whole URL for any other. */
export function getShortUrl(url: string, homeUrl: string): string {
  const { origin } = new URL(homeUrl);
  return getDisplayUrl(url.startsWith(`${origin}/`) ? url.slice(origin.length) : url);
}

/** The path and query as a person reads them: `/ürünler?sayfa=2`. */
export function getDisplayPath(text: string): string {
  const url = parseWebUrl(text);
  return url ? getDisplayUrl(url.pathname + url.search) : text;
}

/** As a search result prints it: `example.com › products › mug`. */
export function getBreadcrumb(text: string): string {
  const url = parseWebUrl(text);
  if (!url) return text;
  return [getDisplayDomain(url.host), ...listPathSegments(url)].join(' › ');
}

export function getFileName(text: string): string {
  const url = parseWebUrl(text);
  return (url && listPathSegments(url).at(-1)) ?? text;
}

function listPathSegments(url: URL): string[] {
  return url.pathname.split('/').filter(Boolean).map(getDisplayUrl);
}
