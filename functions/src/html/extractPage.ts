import { parseHttpUrl } from '../http/url';
import { extractImages, type ImageSummary } from './extractImages';
import {
  getAttribute,
  getChildText,
  getLowercaseAttribute,
  hasRelation,
  type DocumentIndex,
  type IndexedElement,
} from './indexDocument';
import { normalizeText } from './text';

const MAX_LINK_COUNT_PER_PAGE = 2000;
const MAX_SPARSE_TEXT_LENGTH = 200;
/** Room for a placeholder such as "Loading…". */
const MAX_EMPTY_MOUNT_TEXT_LENGTH = 30;
/** A script fills in such an href before a visitor sees it. */
const TEMPLATE_PLACEHOLDER = /\{\{|\$\{|<%/;
const LOADING_TEXT = /^(?:(?:loading|yükleniyor)[\s.…]*)?$/i;
const SPLASH_PHRASE = /\bloading\b|please wait|enable javascript|yükleniyor|bekleyin/i;
const ROBOTS_META_NAMES = ['robots', 'googlebot', 'bingbot', 'yandex'];

interface PageLink {
  href: string;
  rawText: string;
}

/** What the checks need from one page's markup. Texts are normalized; links are as written. */
export interface PageContent {
  titles: string[];
  descriptions: { text: string; isInHead: boolean }[];
  h1Texts: string[];
  images: ImageSummary;
  canonicals: { href: string; isInHead: boolean }[];
  /** The node that ended the head early, when a canonical link is written after it. */
  headEndingTag: string | null;
  robotsTags: { name: string; content: string }[];
  refresh: string | null;
  baseUrl: URL;
  links: PageLink[];
  hasBodyContent: boolean;
  hasSparseText: boolean;
  /** An empty shell that scripts fill in. */
  needsJavaScript: boolean;
}

function getText(element: IndexedElement): string {
  return normalizeText(element.rawText);
}

function extractLinks(elements: IndexedElement[]): PageLink[] {
  const linksByHref = new Map<string, PageLink>();
  for (const element of elements) {
    const href = getAttribute(element, 'href')?.trim();
    if (!href || href.startsWith('#') || linksByHref.has(href)) continue;
    // A script sends these links with another method, so a GET says nothing about them.
    const method =
      getLowercaseAttribute(element, 'data-method') ||
      getLowercaseAttribute(element, 'data-turbo-method');
    if (!['', 'get'].includes(method) || TEMPLATE_PLACEHOLDER.test(href)) continue;
    const label = getAttribute(element, 'aria-label') ?? getAttribute(element, 'alt') ?? '';
    linksByHref.set(href, { href, rawText: element.rawText.trim() || label });
    if (linksByHref.size === MAX_LINK_COUNT_PER_PAGE) break;
  }
  return [...linksByHref.values()];
}

/** The tree keeps no trace of `</head>`, so the order of the two tags comes from the source. */
function findHeadEndingTag(index: DocumentIndex, source: string): string | null {
  const canonicalOffset = source.search(/\brel ?= ?["']?canonical/i);
  if (canonicalOffset < 0 || canonicalOffset > source.search(/<\/head>/i)) return null;
  return index.getElements('body')[0]?.node.childNodes[0]?.nodeName.replace('#', '') ?? null;
}

function hasEmptyMount(index: DocumentIndex, bodyText: string): boolean {
  const hasScript = index
    .getElements('script')
    .some((script) => !getLowercaseAttribute(script, 'type').includes('json'));
  const isEmpty = (text: string) =>
    text.length <= MAX_EMPTY_MOUNT_TEXT_LENGTH || SPLASH_PHRASE.test(text);
  if (index.mounts.length > 0) return hasScript && index.mounts.map(getText).every(isEmpty);
  // On a page with no text at all, any element can be the mount, the body included.
  return hasScript && LOADING_TEXT.test(bodyText);
}

export function extractPage(index: DocumentIndex, source: string, url: URL): PageContent {
  // Metadata inside a shadow tree does not belong to the document.
  const getMetadata = (tagName: string) =>
    index.getElements(tagName).filter((element) => !element.isInShadowTree);
  const getContent = (meta: IndexedElement) => normalizeText(getAttribute(meta, 'content') ?? '');

  const metas = getMetadata('meta');
  const refreshMeta = metas.find((meta) => getLowercaseAttribute(meta, 'http-equiv') === 'refresh');
  const baseHref = getMetadata('base')
    .map((base) => getAttribute(base, 'href'))
    .find((href) => href !== null);
  const baseUrl = parseHttpUrl(baseHref ?? '', url) ?? url;
  const canonicals = getMetadata('link')
    .filter((link) => hasRelation(link, 'canonical'))
    .map((link) => ({ href: getAttribute(link, 'href') ?? '', isInHead: link.isInHead }));
  const [body] = index.getElements('body');
  const bodyText = body ? getText(body) : '';
  const hasSparseText = bodyText.length <= MAX_SPARSE_TEXT_LENGTH;

  return {
    titles: getMetadata('title').map((title) => normalizeText(getChildText(title))),
    descriptions: metas
      .filter((meta) => getLowercaseAttribute(meta, 'name') === 'description')
      .map((meta) => ({ text: getContent(meta), isInHead: meta.isInHead })),
    h1Texts: index.getElements('h1').map(getText),
    images: extractImages(index.getElements('img'), baseUrl),
    canonicals,
    headEndingTag: canonicals[0]?.isInHead === false ? findHeadEndingTag(index, source) : null,
    robotsTags: metas
      .filter((meta) => ROBOTS_META_NAMES.includes(getLowercaseAttribute(meta, 'name')))
      .map((meta) => ({ name: getLowercaseAttribute(meta, 'name'), content: getContent(meta) })),
    refresh: refreshMeta ? getContent(refreshMeta) : null,
    baseUrl,
    links: extractLinks(index.links),
    hasBodyContent: Boolean(body?.node.childNodes.length),
    hasSparseText,
    needsJavaScript: hasSparseText && hasEmptyMount(index, bodyText),
  };
}
