import type { Readable, Transform } from 'node:stream';
import zlib from 'node:zlib';

export interface Body {
  bytes: Buffer;
  /** The content goes on past `bytes`, or the transfer was cut off. */
  isTruncated: boolean;
}

const MAX_ENCODING_COUNT = 4;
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
    const finish = (isTruncated: boolean) => {
      const bytes = Buffer.concat(chunks.splice(0), Math.min(byteCount, maxBytes));
      byteCount = 0;
      resolve({ bytes, isTruncated });
    };
    stream.on('data', (chunk: Buffer) => {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount <= maxBytes) return;
      finish(true);
      stream.destroy();
    });
    stream.on('end', () => finish(false));
    stream.on('error', () => finish(true));
  });
}

function createDecoder(encoding: string, bytes: Buffer): Transform | null {
  switch (encoding) {
    case 'gzip':
    case 'x-gzip':
      return zlib.createGunzip(ZLIB_OPTIONS);
    case 'br':
      return zlib.createBrotliDecompress(BROTLI_OPTIONS);
    case 'deflate': {
      // Some servers omit the zlib wrapper, whose first byte names compression method 8.
      const hasWrapper = (bytes[0] ?? 0) % 16 === 8;
      return hasWrapper ? zlib.createInflate(ZLIB_OPTIONS) : zlib.createInflateRaw(ZLIB_OPTIONS);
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
    const decoder = createDecoder(encoding.trim(), decodedBody.bytes);
    if (!decoder) continue;
    const { bytes, isTruncated } = await readBody(decoder.end(decodedBody.bytes), maxBytes);
    decodedBody = { bytes, isTruncated: isTruncated || decodedBody.isTruncated };
  }
  return decodedBody;
}
