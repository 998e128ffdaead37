import { isAttributeRead } from './attributes';
import { normalizeText } from './text';

/** For an attribute value and for the title. */
const MAX_VALUE_LENGTH = 10_000;
const MAX_DATA_URL_LENGTH = 50;
/** For any other text, a script and a comment. */
const MAX_TEXT_LENGTH = 2000;
/** A template's text is kept too, because it must not count as the page's. */
const TEXT_TAGS = new Set(['a', 'h1', 'template']);
/** Without attributes, child elements or kept text, one of these tells the checks nothing. */
const PLAIN_TAGS = new Set('p div span h2 h3 h4 h5 h6 b i em strong small label'.split(' '));

// These patterns follow the token boundaries of the HTML standard, section 13.2.5.
const TAG_OR_COMMENT =
  /<(?:(\/?)([a-z][^\t\n\f\r />]*)|!--(?:-?>|[^]*?(?:--!?>|$))|[!?/][^>]*>?)/gi;
const ATTRIBUTE_OR_TAG_END =
  /[\t\n\f\r /]*(?:>|$|([^>][^\t\n\f\r />=]*)(?:[\t\n\f\r ]*=[\t\n\f\r ]*("[^"]*"?|'[^']*'?|[^\t\n\f\r >]*))?)/y;
const TEXT_AND_END_TAG = /[^<]*<\/([a-z0-9]+)>/y;
const RAW_TEXT_END_BY_TAG = new Map(
  ['script', 'style', 'title', 'textarea', 'noscript', 'iframe', 'noframes', 'noembed', 'xmp'].map(
    (tagName) => [tagName, new RegExp(`</${tagName}[\\t\\n\\f\\r />]|$`, 'gi')]
  )
);

function matchFromIndex(pattern: RegExp, html: string, index: number) {
  pattern.lastIndex = index;
  return pattern.exec(html);
}

function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.replace(/[\t\n\f\r ]{2,}/g, ' ').slice(0, maxLength)} `;
}

/** The checks read the content of `title` and `script` only. */
function shortenRawText(text: string, tagName: string): string {
  if (tagName === 'title') return shortenText(text, MAX_VALUE_LENGTH);
  if (tagName !== 'script') return '';
  if (text.length <= MAX_TEXT_LENGTH) return text;
  // After `<!--` and `<script>`, the next `</script>` does not end a script.
  const commentIndex = text.indexOf('<!--', text.lastIndexOf('-->'));
  const isDoubleEscaped = commentIndex >= 0 && /<script[\s/>]/i.test(text.slice(commentIndex));
  const beginning = text.slice(0, MAX_TEXT_LENGTH).replaceAll('<', ' ');
  return isDoubleEscaped ? `${beginning}<!--<script>` : beginning;
}

function shortenValue(value: string): string {
  const maxLength = /^["']?data:\w+\//.test(value) ? MAX_DATA_URL_LENGTH : MAX_VALUE_LENGTH;
  if (value.length <= maxLength) return value;
  return value.slice(0, maxLength) + (/^["']/.exec(value)?.[0] ?? '');
}

/** Reads from the end of a tag's name. `tagEnd` is empty when the document ends inside the tag. */
function readAttributes(html: string, tagName: string, startIndex: number) {
  if (html[startIndex] === '>') return { attributes: '', tagEnd: '>', endIndex: startIndex + 1 };
  let attributes = '';
  let match = matchFromIndex(ATTRIBUTE_OR_TAG_END, html, startIndex);
  while (match?.[1]) {
    const name = match[1].toLowerCase();
    const value = match[2] || '""';
    if (isAttributeRead(tagName, name, value)) attributes += ` ${name}=${shortenValue(value)}`;
    match = ATTRIBUTE_OR_TAG_END.exec(html);
  }
  const rest = match?.[0] ?? '';
  const tagEnd = rest.endsWith('/>') ? ' />' : rest.endsWith('>') ? '>' : '';
  return { attributes, tagEnd, endIndex: ATTRIBUTE_OR_TAG_END.lastIndex };
}

/** Keeps the text that the checks read: the beginning of the page's, and that of TEXT_TAGS. */
function createTextFilter() {
  const openTagNames = new Set<string>();
  let pageTextLength = 0;
  const isDroppingText = () => pageTextLength >= MAX_TEXT_LENGTH && openTagNames.size === 0;
  return {
    isDroppingText,
    addTag(tagName: string, isEndTag: boolean) {
      if (isEndTag) openTagNames.delete(tagName);
      else if (TEXT_TAGS.has(tagName)) openTagNames.add(tagName);
    },
    filterText(text: string): string {
      if (isDroppingText()) return '';
      const shortText = shortenText(text, MAX_TEXT_LENGTH);
      if (pageTextLength < MAX_TEXT_LENGTH && !openTagNames.has('template')) {
        pageTextLength += normalizeText(shortText).length;
      }
      return shortText;
    },
  };
}

/**
 * Removes the attributes, text and leaf elements that no check reads, and shortens what stays. The
 * other tags keep the tree's shape. This saves most of the parser's time and memory: it builds each
 * token one character at a time, at 32 bytes a character.
 */
export function reduceMarkup(html: string): string {
  const { addTag, filterText, isDroppingText } = createTextFilter();
  let output = '';
  let index = 0;
  let isInSvg = false;
  for (let match; (match = matchFromIndex(TAG_OR_COMMENT, html, index));) {
    const [token, slash, writtenName] = match;
    output += filterText(html.slice(index, match.index));
    index = match.index + token.length;
    if (!writtenName) {
      output += token.length > MAX_TEXT_LENGTH ? '<!---->' : token;
      continue;
    }

    const tagName = writtenName.toLowerCase();
    const { attributes, tagEnd, endIndex } = readAttributes(html, tagName, index);
    if (!tagEnd) return output;
    const isPlain =
      !slash && !attributes && !isInSvg && PLAIN_TAGS.has(tagName) && isDroppingText();
    if (isPlain && matchFromIndex(TEXT_AND_END_TAG, html, endIndex)?.[1] === tagName) {
      index = TEXT_AND_END_TAG.lastIndex;
      continue;
    }

    output += token.slice(0, MAX_TEXT_LENGTH) + attributes + tagEnd;
    index = endIndex;
    addTag(tagName, slash === '/');
    if (tagName === 'svg') isInSvg = !slash && tagEnd === '>';

    // `<title/>` is an empty element inside SVG only.
    const hasContent = !slash && !(isInSvg && tagEnd !== '>');
    const rawTextEnd = hasContent && RAW_TEXT_END_BY_TAG.get(tagName);
    if (rawTextEnd) {
      index = matchFromIndex(rawTextEnd, html, endIndex)?.index ?? html.length;
      output += shortenRawText(html.slice(endIndex, index), tagName);
    }
  }
  return output + filterText(html.slice(index));
}
