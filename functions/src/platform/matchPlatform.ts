import type { Platform } from '~/contracts/platform';

import {
  getAttribute,
  getChildText,
  getLowercaseAttribute,
  hasRelation,
  type DocumentIndex,
} from '../html/indexDocument';
import { parseLinkHeader, type ResponseHeaders } from '../http/headers';
import { getBareDomain, parseHttpUrl } from '../http/url';

const WORDPRESS_API_RELATION = 'https://api.w.org/';
const MAX_ASSET_COUNT = 300;

type Fingerprints = [Platform, RegExp][];

const GENERATORS: Fingerprints = [
  ['wordpress', /^wordpress/],
  ['wix', /^wix\.com/],
  ['webflow', /^webflow/],
  ['squarespace', /^squarespace/],
];
const INLINE_SCRIPTS: Fingerprints = [
  ['shopify', /\bShopify\.theme\s*=[^=]/],
  ['squarespace', /\bSQUARESPACE_CONTEXT\s*=[^=]/],
];
const COMMENTS: Fingerprints = [['squarespace', /^\s*This is Squarespace/]];
const OWN_ASSET_PATHS: Fingerprints = [
  ['wordpress', /\/wp-(?:content|includes)\//],
  ['shopify', /^\/cdn\/shop\//],
];
const ASSET_HOSTS: Fingerprints = [
  ['wix', /^static\.parastorage\.com$/],
  ['squarespace', /^assets\.squarespace\.com$/],
  ['webflow', /(?:^|\.)website-files\.com$/],
];

function matchFingerprints(fingerprints: Fingerprints, values: string[]): Platform | undefined {
  return fingerprints.find(([, pattern]) => values.some((value) => pattern.test(value)))?.[0];
}

export function matchPlatformHeaders(headers: ResponseHeaders): Platform | undefined {
  const hasShopifyCookie = headers['set-cookie']?.some((cookie) => cookie.startsWith('_shopify_'));
  if (headers['x-shopid'] || headers['x-shopify-stage'] || hasShopifyCookie) return 'shopify';
  if (headers['x-wix-request-id']) return 'wix';
  if (headers.server?.some((server) => /^squarespace/i.test(server))) return 'squarespace';
  const relations = parseLinkHeader(headers).flatMap((link) => link.relations);
  if (headers['x-pingback'] || relations.includes(WORDPRESS_API_RELATION)) return 'wordpress';
  return undefined;
}

function matchTags(index: DocumentIndex): Platform | undefined {
  const getMetas = (name: string) =>
    index.getElements('meta').filter((meta) => getLowercaseAttribute(meta, 'name') === name);
  const generators = getMetas('generator').map((meta) => getLowercaseAttribute(meta, 'content'));
  const generatorPlatform = matchFingerprints(GENERATORS, generators);
  if (generatorPlatform) return generatorPlatform;
  if (getMetas('shopify-digital-wallet').length > 0) return 'shopify';
  if (index.getElements('link').some((link) => hasRelation(link, WORDPRESS_API_RELATION))) {
    return 'wordpress';
  }
  if (index.getElements('html').some((root) => getAttribute(root, 'data-wf-site') !== null)) {
    return 'webflow';
  }
  return undefined;
}

/** Only scripts and styles count: any site can show an image that another platform hosts. */
function matchAssets(index: DocumentIndex, pageUrl: URL): Platform | undefined {
  const getLinkHrefs = (relation: string) =>
    index
      .getElements('link')
      .filter((link) => hasRelation(link, relation))
      .map((link) => getAttribute(link, 'href'));
  const resolveUrls = (references: (string | null)[]) =>
    references
      .slice(0, MAX_ASSET_COUNT)
      .flatMap((reference) => (reference && parseHttpUrl(reference, pageUrl)) || []);

  const scriptSources = index.getElements('script').map((script) => getAttribute(script, 'src'));
  const assetUrls = resolveUrls([...getLinkHrefs('stylesheet'), ...scriptSources]);
  const siteDomains = [pageUrl, ...resolveUrls(getLinkHrefs('canonical'))].map(getBareDomain);
  const ownAssetPaths = assetUrls
    .filter(({ hostname }) => siteDomains.some((domain) => `.${hostname}`.endsWith(`.${domain}`)))
    .map(({ pathname }) => pathname);
  const assetHosts = assetUrls.map(({ hostname }) => hostname);
  return (
    matchFingerprints(OWN_ASSET_PATHS, ownAssetPaths) ?? matchFingerprints(ASSET_HOSTS, assetHosts)
  );
}

/** Tries the strongest signals first. */
export function matchPlatformMarkup(index: DocumentIndex, pageUrl: URL): Platform {
  return (
    matchTags(index) ??
    matchFingerprints(COMMENTS, index.comments) ??
    matchFingerprints(INLINE_SCRIPTS, index.getElements('script').map(getChildText)) ??
    matchAssets(index, pageUrl) ??
    'other'
  );
}
