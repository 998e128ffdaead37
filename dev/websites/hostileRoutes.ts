import { constants, deflateRawSync, gzipSync } from 'node:zlib';

import type { Handler, Route } from './website';

const HEAD = '<!doctype html><title>A page that never behaves</title>';
const MEBIBYTE = 1024 * 1024;

function repeatIndexed(count: number, render: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => render(index)).join('');
}

const sendSlowBody: Handler = (_request, response) => {
  response.writeHead(200, { 'content-type': 'text/html' }).write(HEAD);
  const timer = setInterval(() => response.write(' '), 20);
  response.on('close', () => clearInterval(timer));
};

const sendEndlessBody: Handler = (_request, response) => {
  const chunk = `<p>${'More and more text. '.repeat(20)}</p>`.repeat(200);
  response.writeHead(200, { 'content-type': 'text/html' }).write(HEAD + chunk);
  response.on('drain', () => response.write(chunk));
};

/** Flushed deflate blocks concatenate, so a gibibyte costs one mebibyte of compression. */
function createCompressionBomb(prefix: string, filler: string): Route {
  const options = { finishFlush: constants.Z_FULL_FLUSH };
  const block = deflateRawSync(Buffer.alloc(MEBIBYTE, filler), options);
  const body = Buffer.concat([
    gzipSync(HEAD + prefix, options),
    ...Array<Buffer>(1024).fill(block),
  ]);
  return { headers: { 'content-encoding': 'gzip' }, body };
}

/** Responses that exhaust a careless crawler's time or memory. */
export const HOSTILE_ROUTES = {
  slowBody: () => sendSlowBody,
  endlessBody: () => sendEndlessBody,
  compressionBomb: () => createCompressionBomb('<body>', 'a'),
  endlessAttribute: () => createCompressionBomb('<a href="/', 'a>b'),
  endlessComment: () => createCompressionBomb('<!--', '<a>'),
  endlessScript: () => createCompressionBomb('<script>', '"<a>",'),
  nestedElements: () => HEAD + '<div>'.repeat(100_000),
  manyElements: () => HEAD + '<h1><img></h1>'.repeat(250_000),
  manyAttributes: () => `${HEAD}<div ${repeatIndexed(200_000, (index) => `a${index}="" `)}>`,
  manyLongValues: () => HEAD + `<a href="/${'a'.repeat(9000)}">`.repeat(340),
  strayEndTags: () => HEAD + '<span>'.repeat(1900) + '</x>'.repeat(300_000),
  reopenedFormatting: () =>
    `${HEAD}<p>${repeatIndexed(1000, (index) => `<b id=${index}>`)}${'<p>x'.repeat(100_000)}`,
} satisfies Record<string, () => Route>;
