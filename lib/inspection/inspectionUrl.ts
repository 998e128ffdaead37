import { MAX_INSPECTION_URL_LENGTH } from '~/contracts/inspection';
import { DOMAIN_PROPERTY_PREFIX } from '~/contracts/search';
import { parseDomain } from '~/lib/sites/parseDomain';
import { trimPastedText } from '~/lib/text/trimPastedText';

type PropertyMismatch = 'outsideDomain' | 'outsideHost' | 'outsideScheme' | 'outsidePath';
type UrlProblem =
  PropertyMismatch | 'empty' | 'invalid' | 'severalUrls' | 'unsupportedScheme' | 'tooLong';

export interface InspectionScope {
  /** A Google property: `sc-domain:example.com`, or a URL prefix. */
  propertyId: string;
  /** Inside the property. A typed path is resolved against its origin. */
  homeUrl: string;
}

/** Without a scheme, `about.html` is a path although it has the form of a hostname. */
const FILE_NAME = /\.(?:html?|php|aspx?|jsp|pdf|xml|txt)$/i;
const ADDRESS = /^(?:(https?):?\/\/?|(\/\/))?([^/\\?#]*)(.*)$/i;

/** `siteUrl` is where the site's home page is known or assumed to be. */
export function createInspectionScope(propertyId: string, siteUrl: string): InspectionScope {
  const domain = getPropertyDomain(propertyId);
  if (domain === null) return { propertyId, homeUrl: propertyId };
  const isCovered = findPropertyMismatch(new URL(siteUrl), propertyId) === null;
  return { propertyId, homeUrl: isCovered ? siteUrl : `https://${domain}/` };
}

/** Turns a full URL, a URL without a scheme, or a path into a URL inside the property. */
export function resolveInspectionUrl(
  input: string,
  { propertyId, homeUrl }: InspectionScope
): { url: string } | { problem: UrlProblem } {
  if (input.length > MAX_INSPECTION_URL_LENGTH) return { problem: 'tooLong' };
  const text = trimPastedText(input);
  if (text === '') return { problem: 'empty' };
  if (/\s(?:https?:)?\/|[\r\n]/i.test(text)) return { problem: 'severalUrls' };
  if (/^(?!https?:)[a-z][a-z+-]*:(?!\d)/i.test(text)) return { problem: 'unsupportedScheme' };

  const url = parseUrl(text, new URL(homeUrl));
  if (!url) return { problem: 'invalid' };
  // Google indexes a page without its fragment.
  url.hash = '';
  if (url.href.length > MAX_INSPECTION_URL_LENGTH) return { problem: 'tooLong' };
  const mismatch = findPropertyMismatch(url, propertyId);
  return mismatch ? { problem: mismatch } : { url: url.href };
}

function parseUrl(text: string, homeUrl: URL): URL | null {
  const [, scheme, slashes, authority = '', path = ''] = ADDRESS.exec(text) ?? [];
  const hasHost =
    Boolean(scheme ?? slashes) || (/\.[^.]/.test(authority) && !FILE_NAME.test(authority));
  if (!hasHost) return new URL(`${homeUrl.origin}${text.startsWith('/') ? '' : '/'}${text}`);

  // The phone's `URL` does no punycode, so the hostname is converted first.
  const result = parseDomain(authority);
  const port = /:\d+$/.exec(authority)?.[0] ?? '';
  if ('problem' in result || Number(port.slice(1)) > 65_535) return null;
  const protocol = scheme ? `${scheme}:` : homeUrl.protocol;
  return new URL(`${protocol}//${result.domain}${port}${path}`);
}

/** A domain property covers its subdomains; a prefix property covers one scheme, host and path. */
function findPropertyMismatch(url: URL, propertyId: string): PropertyMismatch | null {
  const domain = getPropertyDomain(propertyId);
  if (domain !== null) return `.${url.hostname}`.endsWith(`.${domain}`) ? null : 'outsideDomain';

  const prefix = new URL(propertyId);
  if (url.host !== prefix.host) return 'outsideHost';
  if (url.protocol !== prefix.protocol) return 'outsideScheme';
  return url.pathname.startsWith(prefix.pathname) ? null : 'outsidePath';
}

function getPropertyDomain(propertyId: string): string | null {
  if (!propertyId.startsWith(DOMAIN_PROPERTY_PREFIX)) return null;
  return propertyId.slice(DOMAIN_PROPERTY_PREFIX.length);
}
