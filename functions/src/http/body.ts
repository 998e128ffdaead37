import type { Readable, Transform } from 'node:stream';
import zlib from 'node:zlib';

export interface Body {
  bytes: Buffer;
  /** The content goes on past `bytes`, or the transfer was cut off. */
  isTruncated: boolean;
}

const MAX_ENCODING_COUNT = 4;
const GZIP_HEADER_LENGTH = 10;
const GZIP_FLAGS = { checksum: 2, extra: 4, name: 8, comment: 16 };
// Without the flush options a stream that was cut off yields an error instead of its beginning.
const ZLIB_OPTIONS = { finishFlush: zlib.constants.Z_SYNC_FLUSH, chunkSize: 64 * 1024 };
const BROTLI_OPTIONS = { ...ZLIB_OPTIONS, finishFlush: zlib.constants.BROTLI_OPERATION_FLUSH };

/** Never rejects: a stream that fails yields the bytes that came before the failure. */
export function readBody(stream: Readable, maxBytes: number): Promise<Body> {
  if (maxBytes === 0) {
    stream.destroy();
    return Promise.resolve({ bytes: Buffer.alloc(0), isTruncated: true });
  }
  return new Promise((resolve) => {
    const chunks: Buffer[] = [];
    let byteCount = 0;
    const resolveBody = (isTruncated: boolean) => {
      const bytes = Buffer.concat(chunks.splice(0), Math.min(byteCount, maxBytes));
      byteCount = 0;
      resolve({ bytes, isTruncated });
    };
    stream.on('data', (chunk: Buffer) => {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount <= maxBytes) return;
      resolveBody(true);
      stream.destroy();
    });
    stream.on('end', () => resolveBody(false));
    stream.on('error', () => resolveBody(true));
  });
}

export function isGzip(bytes: Buffer): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

/** The deflate stream after the header's optional fields (RFC 1952, 2.3). */
function skipGzipHeader(bytes: Buffer): Buffer {
  const [flags = 0] = bytes.subarray(3);
  let offset = GZIP_HEADER_LENGTH;
  if (flags & GZIP_FLAGS.extra) offset += 2 + (bytes[offset] ?? 0) + 256 * (bytes[offset + 1] ?? 0);
  if (flags & GZIP_FLAGS.name) offset = bytes.indexOf(0, offset) + 1;
  if (flags & GZIP_FLAGS.comment) offset = bytes.indexOf(0, offset) + 1;
  if (flags & GZIP_FLAGS.checksum) offset += 2;
  return bytes.subarray(offset);
}

function startDecoding(encoding: string, bytes: Buffer): Transform | null {
  switch (encoding) {
    case 'gzip':
    case 'x-gzip':
      // Browsers ignore what follows the data, such as a cache plugin's comment; gunzip fails on it.
      return isGzip(bytes)
        ? zlib.createInflateRaw(ZLIB_OPTIONS).end(skipGzipHeader(bytes))
        : zlib.createGunzip(ZLIB_OPTIONS).end(bytes);
    case 'br':
      return zlib.createBrotliDecompress(BROTLI_OPTIONS).end(bytes);
    case 'deflate': {
      // Some servers omit the zlib wrapper, whose first byte names compression method 8.
      const hasWrapper = (bytes[0] ?? 0) % 16 === 8;
      return (hasWrapper ? zlib.createInflate : zlib.createInflateRaw)(ZLIB_OPTIONS).end(bytes);
    }
    default:
      // Browsers ignore values such as `identity`, `none` and `UTF-8`.
      return null;
  }
}

/** Undoes a Content-Encoding list, keeping at most `maxBytes` at every stage. */
export async function decodeBody(body: Body, contentEncoding: string, maxBytes: number) {
  const encodings = contentEncoding.toLowerCase().split(',', MAX_ENCODING_COUNT).reverse();
  let decodedBody = body;
  for (const encoding of encodings) {
    const decoder = startDecoding(encoding.trim(), decodedBody.bytes);
    if (!decoder) continue;
    const { bytes, isTruncated } = await readBody(decoder, maxBytes);
    decodedBody = { bytes, isTruncated: isTruncated || decodedBody.isTruncated };
  }
  return decodedBody;
}
