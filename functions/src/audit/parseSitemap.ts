import { SaxesParser } from 'saxes';

import { parseHttpUrl } from '../http/url';

export type SitemapContent =
  | { kind: 'urls' }
  | { kind: 'index'; firstChildUrl: URL }
  | { kind: 'empty' }
  | { kind: 'malformed' }
  | { kind: 'notSitemap' };

/** The path from each format's root element to the element that holds an entry's URL. */
const ENTRY_PATHS = new Map([
  ['urlset', 'urlset/url/loc'],
  ['sitemapindex', 'sitemapindex/sitemap/loc'],
  ['rss', 'rss/channel/item/link'],
  ['RDF', 'RDF/item/link'],
  ['feed', 'feed/entry/link'],
]);
const MAX_ENTRY_DEPTH = 4;

function readXml(xml: string, isTruncated: boolean) {
  const parser = new SaxesParser({ xmlns: false, position: false } as const);
  const openNames: string[] = [];
  const entries: string[] = [];
  let rootName = '';
  let entryText = '';
  const isInEntry = () =>
    openNames.length <= MAX_ENTRY_DEPTH && openNames.join('/') === ENTRY_PATHS.get(rootName);
  const appendText = (text: string) => {
    if (isInEntry()) entryText += text;
  };

  parser.on('opentag', ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(':') + 1);
    rootName ||= localName;
    openNames.push(localName);
    if (isInEntry()) entryText = attributes.href ?? '';
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    if (isInEntry()) entries.push(entryText.trim());
    openNames.pop();
  });
  try {
    parser.write(xml);
    if (!isTruncated) parser.close();
    return { rootName, entries, isWellFormed: true };
  } catch {
    // A fault before the root, such as a PHP notice, still leaves a recognizable sitemap.
    rootName ||= /<(urlset|sitemapindex)\b/.exec(xml)?.[1] ?? '';
    return { rootName, entries, isWellFormed: false };
  }
}

/** Reads XML, RSS, Atom and text sitemaps. A truncated one is judged by its beginning. */
export function parseSitemap(text: string, isTruncated: boolean): SitemapContent {
  const content = text.trim();
  if (content === '') return { kind: 'empty' };
  if (/^https?:\/\/\S+$/i.test(content.split(/[\r\n]/, 1)[0]?.trim() ?? ''))
    return { kind: 'urls' };

  const { rootName, entries, isWellFormed } = readXml(content, isTruncated);
  if (!ENTRY_PATHS.has(rootName)) return { kind: 'notSitemap' };
  if (!isWellFormed) return { kind: 'malformed' };
  if (entries.length === 0) return { kind: 'empty' };
  const firstUrl = parseHttpUrl(entries.find((entry) => parseHttpUrl(entry)) ?? '');
  if (!firstUrl) return { kind: 'malformed' };
  return rootName === 'sitemapindex'
    ? { kind: 'index', firstChildUrl: firstUrl }
    : { kind: 'urls' };
}
