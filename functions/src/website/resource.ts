import { decodeBuffer } from 'encoding-sniffer';

import type { FetchError } from '~/contracts/ssl';

import { parseContentType, type ResponseHeaders } from '../http/headers';
import type { HttpResponse } from '../http/httpSession';
import { isBlockedResponse } from './botProtection';
import { MAX_FILE_BYTES, MAX_PAGE_BYTES } from './limits';
import { isHtmlMediaType, isHtmlResponse, readPage, type Page } from './readPage';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MEDIA_FILE_TYPE = /^(?:image|video|audio|font)\/|^application\/(?:pdf|zip)$/;

/** One response, read. `body` keeps only its first MAX_FILE_BYTES. */
export interface Resource extends Omit<HttpResponse, 'hasBodyTimedOut'> {
  /** Set for a 2xx HTML response that is not a challenge. */
  page: Page | null;
  isBlocked: boolean;
  /** Why a requested body could not be read. */
  bodyError: FetchError | null;
}

export type PageResource = Resource & { page: Page };

export function isPageResource(resource: Resource | null): resource is PageResource {
  return Boolean(resource?.page);
}

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

export function getLocation(status: number, headers: ResponseHeaders): string | undefined {
  return REDIRECT_STATUSES.includes(status) ? headers.location?.[0] : undefined;
}

export function getMaxBodyBytes(status: number, headers: ResponseHeaders): number {
  const { mediaType } = parseContentType(headers);
  if (getLocation(status, headers) || MEDIA_FILE_TYPE.test(mediaType ?? '')) return 0;
  const canBePage = isSuccessStatus(status) && (mediaType === null || isHtmlMediaType(mediaType));
  return canBePage ? MAX_PAGE_BYTES : MAX_FILE_BYTES;
}

function getBodyError({ status, headers, body, hasBodyTimedOut }: HttpResponse): FetchError | null {
  if (hasBodyTimedOut) return 'timeout';
  const hasFailedBeforeFirstByte = body.isTruncated && body.bytes.length === 0;
  return hasFailedBeforeFirstByte && getMaxBodyBytes(status, headers) > 0 ? 'invalidBody' : null;
}

export function readResource(response: HttpResponse, parseTimeoutMs: number): Resource {
  const { url, status, headers, certificate, body } = response;
  const bodyError = getBodyError(response);
  // An error page is parsed only to recognize a challenge.
  const needsParsing = isSuccessStatus(status) || (status >= 400 && status !== 404);
  const page =
    needsParsing && !bodyError && isHtmlResponse(response)
      ? readPage(response, parseTimeoutMs)
      : null;
  const isBlocked = isBlockedResponse(response, page);
  return {
    url,
    status,
    headers,
    certificate,
    // A copy, so that a large page's buffer can be freed.
    body: {
      bytes: Buffer.from(body.bytes.subarray(0, MAX_FILE_BYTES)),
      isTruncated: body.isTruncated || body.bytes.length > MAX_FILE_BYTES,
    },
    page: isSuccessStatus(status) && !isBlocked ? page : null,
    isBlocked,
    bodyError,
  };
}

/** The text of robots.txt or a sitemap, which is UTF-8 unless a BOM says not. */
export function decodeFileText(bytes: Buffer): string {
  return decodeBuffer(bytes, { defaultEncoding: 'utf-8', maxBytes: 4 });
}
