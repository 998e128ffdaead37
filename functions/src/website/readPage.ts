import { isUtf8 } from 'node:buffer';

import { decodeBuffer } from 'encoding-sniffer';

import type { Platform } from '~/contracts/platform';

import { extractPage, type PageContent } from '../html/extractPage';
import { indexDocument } from '../html/indexDocument';
import { expandSelfClosingTags, parseHtml } from '../html/parseHtml';
import { parseContentType } from '../http/headers';
import type { HttpResponse } from '../http/httpSession';
import { matchPlatformMarkup } from '../platform/matchPlatform';

const XHTML_MEDIA_TYPE = 'application/xhtml+xml';
const META_CHARSET = /<meta\s[^<>]*charset\s*=/i;
const MAX_META_BYTES = 1024;
const HTML_START =
  /^(?:\xef\xbb\xbf)?\s*(?:<\?xml[^>]*>\s*)?<(?:!--|(?:!doctype html|html|head|body|title|meta|script|style|iframe|div|table|font|h1|br|a|b|p)[\s>])/i;

export interface Page extends PageContent {
  markupPlatform: Platform;
  /** Only the beginning was read. */
  isTruncated: boolean;
}

export function isHtmlMediaType(mediaType: string | null): boolean {
  return mediaType === 'text/html' || mediaType === XHTML_MEDIA_TYPE;
}

function startsWithHtml(bytes: Buffer): boolean {
  return HTML_START.test(bytes.toString('latin1', 0, 1024));
}

/** Whether a browser would render the response as a document. */
export function isHtmlResponse({ status, headers, body }: HttpResponse): boolean {
  const isDownload = /^attachment/i.test(headers['content-disposition']?.[0] ?? '');
  if (isDownload || status === 204 || status === 205) return false;
  const { mediaType } = parseContentType(headers);
  return mediaType === null ? startsWithHtml(body.bytes) : isHtmlMediaType(mediaType);
}

export function readPage(
  { url, headers, body }: Pick<HttpResponse, 'url' | 'headers' | 'body'>,
  parseTimeoutMs: number
): Page {
  const { mediaType, charset } = parseContentType(headers);
  const isXhtml = mediaType === XHTML_MEDIA_TYPE;
  const text = decodeBuffer(body.bytes, {
    transportLayerEncodingLabel: charset,
    // Search engines recognize undeclared UTF-8, which as windows-1252 would inflate every length.
    defaultEncoding: isXhtml || isUtf8(body.bytes) ? 'utf-8' : 'windows-1252',
    // Browsers honour a meta charset far past the library's default of 1,024 bytes.
    maxBytes: body.bytes.toString('latin1').search(META_CHARSET) + MAX_META_BYTES,
  });
  const source = isXhtml ? expandSelfClosingTags(text) : text;
  const tree = parseHtml(source, parseTimeoutMs);
  const index = indexDocument(tree.document);
  const content = extractPage(index, source, url);
  const isTruncated = tree.isTruncated || body.isTruncated;
  return {
    ...content,
    // A body that was never reached is not an empty one.
    needsJavaScript: content.needsJavaScript && (content.hasBodyContent || !isTruncated),
    markupPlatform: matchPlatformMarkup(index, url),
    isTruncated,
  };
}
