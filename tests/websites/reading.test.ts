import net from 'node:net';
import zlib from 'node:zlib';

import { loopbackNetwork } from '~/dev/websites/networks';
import { createFileReply, createRedirect, sendRoute } from '~/dev/websites/website';
import { auditSite } from '~/functions/src/audit/auditSite';
import { DEFAULT_TIMEOUTS } from '~/functions/src/website/limits';

import {
  auditOverHttp,
  auditRoutes,
  auditWebsites,
  createPage,
  createTextFile,
  getVerdict,
  HOST,
  listenOnLoopback,
  listPagePaths,
  ORIGIN,
  SHORT_TIMEOUTS,
  SITEMAP,
  TITLE,
} from './testWebsite';

const PAGE = createPage();
const readTitle = async (route) => (await auditOverHttp({ '/': route })).pages[0].title;
const toLatin1 = (text) => Buffer.from(text, 'latin1');

describe('character encodings', () => {
  const TURKISH_TITLE = '<title>\xddstanbul \xf0\xfe\xfd</title>';

  it.each(['windows-1254', 'ISO-8859-9', '"latin5"'])('decodes %s as Turkish', async (label) => {
    const reply = createFileReply(`text/html; charset=${label}`, toLatin1(TURKISH_TITLE));
    expect(await readTitle(reply)).toBe('İstanbul ğşı');
  });

  it.each([2000, 200_000])('honours a meta charset after byte %i', async (offset) => {
    const html = `<!--${' '.repeat(offset)}--><meta charset="windows-1254">${TURKISH_TITLE}`;
    expect(await readTitle(createFileReply('text/html', toLatin1(html)))).toBe('İstanbul ğşı');
  });

  it('honours a late meta charset when the header names an unknown one', async () => {
    const html = `<!--${' '.repeat(2000)}--><meta charset="utf-8"><title>Çay</title>`;
    expect(await readTitle(createFileReply('text/html; charset=utf8mb4', html))).toBe('Çay');
  });

  it.each([
    ['UTF-8', Buffer.from('<title>Çay</title>')],
    ['windows-1252', toLatin1('<title>Çay</title>')],
  ])('recognizes %s on a page that declares no encoding', async (_name, body) => {
    expect(await readTitle(createFileReply('text/html', body))).toBe('Çay');
  });

  it('prefers the header to the meta tag', async () => {
    expect(await readTitle('<meta charset="windows-1254"><title>Çay</title>')).toBe('Çay');
  });

  it('prefers a BOM to the header', async () => {
    const reply = createFileReply('text/html; charset=latin1', '\ufeff<title>Çay</title>');
    expect(await readTitle(reply)).toBe('Çay');
  });

  it('decodes byte 0x80 of an ISO-8859-1 page as the euro sign', async () => {
    const reply = createFileReply('text/html; charset=ISO-8859-1', toLatin1('<title>\x80</title>'));
    expect(await readTitle(reply)).toBe('€');
  });

  it('survives an encoding that browsers refuse to decode', async () => {
    const result = await auditRoutes({
      '/': createPage({ links: ['/a'] }),
      '/a': createFileReply('text/html; charset=iso-2022-kr', PAGE),
    });
    expect(result.pages[1]).toMatchObject({ state: 'noResponse', error: 'invalidBody' });
  });
});

describe('response formats', () => {
  const GZIP_WITH_FILE_NAME = Buffer.concat([
    toLatin1('\x1f\x8b\x08\x08\0\0\0\0\0\x03index.html\0'),
    zlib.gzipSync(PAGE).subarray(10),
  ]);

  it.each([
    ['gzip', zlib.gzipSync(PAGE)],
    ['X-Gzip', zlib.gzipSync(PAGE)],
    ['deflate', zlib.deflateSync(PAGE)],
    ['deflate', zlib.deflateRawSync(PAGE)],
    ['br', zlib.brotliCompressSync(PAGE)],
    ['gzip, br', zlib.brotliCompressSync(zlib.gzipSync(PAGE))],
    ['gzip', zlib.gzipSync(PAGE).subarray(0, -8)],
    ['gzip', Buffer.concat([zlib.gzipSync(PAGE), Buffer.from('<!-- cached -->')])],
    ['gzip', GZIP_WITH_FILE_NAME],
    ['UTF-8', PAGE],
  ])('reads Content-Encoding %s (case %#)', async (encoding, body) => {
    expect(await readTitle({ headers: { 'content-encoding': encoding }, body })).toBe(TITLE);
  });

  it.each([[undefined], [''], ['TEXT/HTML;'], ['*/*'], [['text/plain', 'text/html']]])(
    'reads a page with Content-Type %j',
    async (contentType) => {
      expect(await readTitle(createFileReply(contentType, PAGE))).toBe(TITLE);
    }
  );

  it('reads past a self-closing script in XHTML', async () => {
    const xhtml = createPage({ head: '<script src="a.js"/>' });
    expect(await readTitle(createFileReply('application/xhtml+xml', xhtml))).toBe(TITLE);
  });

  it('accepts 100 KB of headers', async () => {
    const headers = { 'content-security-policy': 'a'.repeat(100_000) };
    expect(await readTitle({ headers, body: PAGE })).toBe(TITLE);
  });

  it('reads the response that follows early hints', async () => {
    const sendHints = (request, response) => {
      response.writeEarlyHints({ link: '</a.css>; rel=preload' });
      sendRoute(PAGE, request, response);
    };
    expect(await readTitle(sendHints)).toBe(TITLE);
  });

  it('accepts bare line feeds and a control character in a header', async () => {
    const raw = `HTTP/1.0 200 OK\nContent-Type: text/html\nSet-Cookie: a=\x01b\n\n${PAGE}`;
    const server = net.createServer((socket) => socket.once('data', () => socket.end(raw)));
    const url = new URL(`http://127.0.0.1:${await listenOnLoopback(server)}`);
    const result = await auditSite({ network: loopbackNetwork, timeouts: DEFAULT_TIMEOUTS }, url);
    expect(result.pages[0].title).toBe(TITLE);
  });

  it('does not call an H1 missing from a page that was cut off', async () => {
    const sendPartialBody = (request, response) => {
      response.writeHead(200, { 'content-type': 'text/html', 'content-length': 9999 });
      response.write(`<title>${TITLE}</title>`, () => request.socket.end());
    };
    expect(getVerdict(await auditRoutes({ '/': sendPartialBody }), 'headings')).toBe(
      'warn h1Unverified'
    );
  });
});

describe('reaching a page', () => {
  it('reads robots.txt and the sitemap behind a cookie check', async () => {
    const requireCookie = (route) => (request, response) =>
      sendRoute(request.headers.cookie ? route : createRedirect('/gate', 302), request, response);
    const result = await auditRoutes({
      '/gate': { status: 302, headers: { location: '/', 'set-cookie': 'seen=1' } },
      '/': requireCookie(PAGE),
      '/robots.txt': requireCookie(createTextFile('')),
      '/sitemap.xml': requireCookie(SITEMAP),
    });
    expect(result.score).toBe(100);
  });

  it('returns cookies that a redirect sets', async () => {
    const gate = { status: 302, headers: { location: '/', 'set-cookie': 'seen=1; Secure' } };
    const checkCookie = (request, response) =>
      sendRoute(request.headers.cookie === 'seen=1' ? PAGE : gate, request, response);
    expect((await auditRoutes({ '/': checkCookie })).pages[0].title).toBe(TITLE);
  });

  it.each([
    '<meta http-equiv="Refresh" content="0; URL=\'/tr/\'">',
    '<meta http-equiv="refresh" content="2,/tr/">',
    { headers: { refresh: '0;url=/tr/' }, body: '' },
  ])('follows the refresh %j', async (route) => {
    expect(listPagePaths(await auditRoutes({ '/': route, '/tr/': PAGE }))).toEqual(['/tr/']);
  });

  it.each([
    '<meta http-equiv="refresh" content="3">',
    '<meta http-equiv="refresh" content="900; url=/expired">',
    '<noscript><meta http-equiv="refresh" content="0; url=/basic"></noscript>',
  ])('stays on a page with %s', async (head) => {
    expect(listPagePaths(await auditRoutes({ '/': createPage({ head }) }))).toEqual(['/']);
  });

  it('follows a Location header in raw UTF-8', async () => {
    const redirectRaw = (request) =>
      request.socket.end('HTTP/1.1 302 Found\r\nLocation: /çay\r\nContent-Length: 0\r\n\r\n');
    const result = await auditRoutes({ '/': redirectRaw, '/%C3%A7ay': PAGE });
    expect(listPagePaths(result)).toEqual(['/%C3%A7ay']);
  });

  it('retries on a new connection when a reused one is reset', async () => {
    const usedSockets = new Set();
    const resetIfReused = (route) => (request, response) => {
      if (usedSockets.has(request.socket)) return request.socket.destroy();
      usedSockets.add(request.socket);
      sendRoute(route, request, response);
    };
    const routes = { '/': resetIfReused(createPage({ links: ['/a'] })), '*': resetIfReused(PAGE) };
    expect(getVerdict(await auditRoutes(routes), 'brokenLinks')).toBe('pass');
  });

  it('tries www when the apex does not resolve', async () => {
    const result = await auditWebsites({ [`www.${HOST}`]: {} });
    expect(result).toMatchObject({ score: 100, pages: [{ url: `https://www.${HOST}/` }] });
  });
});

describe('a home page that cannot be audited', () => {
  it.each([
    ['cf-mitigated', { status: 403, headers: { 'cf-mitigated': 'challenge' } }, 'siteBlocked'],
    ['x-vercel-mitigated', { headers: { 'x-vercel-mitigated': 'challenge' } }, 'siteBlocked'],
    ['a 202', { status: 202, body: PAGE }, 'siteBlocked'],
    ['an interstitial', '<title>Just a moment...</title><p>Checking…</p>', 'siteBlocked'],
    ['a plain 403', { status: 403 }, 'siteBlocked'],
    ['a short Retry-After', { status: 503, headers: { 'retry-after': 60 } }, 'siteBlocked'],
    ['maintenance mode', { status: 503, headers: { 'retry-after': 600 } }, 'siteHttpError'],
    ['a password prompt', { status: 401 }, 'siteHttpError'],
    ['a 500', { status: 500, body: PAGE }, 'siteHttpError'],
    ['a PDF', createFileReply('application/pdf', '%PDF'), 'siteNotHtml'],
    ['a redirect loop', createRedirect(`${ORIGIN}/`), 'siteRedirectLoop'],
    ['corrupt gzip', { headers: { 'content-encoding': 'gzip' }, body: PAGE }, 'siteUnreachable'],
  ])('gives an error and no score for %s', async (_name, route, code) => {
    await expect(auditRoutes({ '/': route })).rejects.toMatchObject({ code });
  });

  it('reports a timeout', async () => {
    const audit = auditRoutes({ '/': () => {} }, SHORT_TIMEOUTS);
    await expect(audit).rejects.toMatchObject({ code: 'siteTimeout' });
  });

  it('reports a domain that does not resolve', async () => {
    await expect(auditWebsites({})).rejects.toMatchObject({ code: 'siteNotFound' });
  });
});
