import { createRedirect } from '~/dev/websites/website';

import {
  auditOverHttp,
  auditRoutes,
  createPage,
  createSequence,
  createTextFile,
  getEvidence,
  getVerdict,
  ORIGIN,
  SHORT_TIMEOUTS,
} from './testWebsite';

const BLOCK_ALL = 'User-agent: *\nDisallow: /';
const BLOCK_ONE = '\nUser-agent: AhrefsBot\nDisallow: /';
const BLOCKED = 'fail robotsBlocksGoogle';

async function getRobotsVerdict(routes, timeouts) {
  return getVerdict(await auditOverHttp(routes, timeouts), 'robots');
}

function createRedirectChain(count) {
  const paths = ['/robots.txt', ...Array.from({ length: count }, (_, index) => `/hop${index}`)];
  return Object.fromEntries(
    paths.map((path, index) => [
      path,
      index < count ? createRedirect(paths[index + 1]) : createTextFile(''),
    ])
  );
}

describe('robots.txt availability', () => {
  it.each([
    [
      'a 404 with valid rules',
      { status: 404, body: 'User-agent: *\nAllow: /' },
      'fail robotsMissing',
    ],
    ['a 500', { status: 500 }, 'fail robotsUnreachable'],
    ['a catch-all HTML page', createPage(), 'fail robotsMissing'],
    ['a catch-all page after blank lines', '\n'.repeat(2000) + createPage(), 'fail robotsMissing'],
    ['a catch-all fragment', '<app-root></app-root>', 'fail robotsMissing'],
    ['rules served as text/html', 'User-agent: *\nAllow: /', 'pass'],
    ['a 429', { status: 429 }, 'warn robotsUnverified'],
    ['a 502 that clears on the retry', createSequence({ status: 502 }, createTextFile('')), 'pass'],
    ['an empty file labelled as gzip', { headers: { 'content-encoding': 'gzip' } }, 'pass'],
    ['an empty file labelled as Brotli', { headers: { 'content-encoding': 'br' } }, 'pass'],
  ])('judges %s', async (_name, route, verdict) => {
    expect(await getRobotsVerdict({ '/robots.txt': route })).toBe(verdict);
  });

  it('fails on a timeout', async () => {
    const verdict = await getRobotsVerdict({ '/robots.txt': () => {} }, SHORT_TIMEOUTS);
    expect(verdict).toBe('fail robotsUnreachable');
  });

  it('follows five redirects', async () => {
    expect(await getRobotsVerdict(createRedirectChain(5))).toBe('pass');
  });

  it('treats six redirects as a missing file', async () => {
    expect(await getRobotsVerdict(createRedirectChain(6))).toBe('fail robotsMissing');
  });
});

describe('robots.txt rules', () => {
  const padding = '# padding\n'.repeat(52_000);
  it.each([
    ['an empty file', '', 'pass'],
    ['an empty Disallow', 'User-agent: *\nDisallow:', 'pass'],
    ['a block of every crawler', BLOCK_ALL, BLOCKED],
    ['a block of Googlebot', 'User-agent: GOOGLEBOT\nDISALLOW: /', BLOCKED],
    ['a block of GPTBot', 'User-agent: GPTBot\nDisallow: /', 'pass'],
    ['a block of Google Images', 'User-agent: Googlebot-Image\nDisallow: /', 'pass'],
    ['a block of Bing', 'User-agent: bingbot\nDisallow: /', 'warn robotsBlocksBing'],
    ['a block of Yandex', 'User-agent: Yandex\nDisallow: /', 'warn robotsBlocksYandex'],
    [
      'a Googlebot group that replaces *',
      `${BLOCK_ALL}\n\nUser-agent: Googlebot\nAllow: /`,
      'warn robotsBlocksBing robotsBlocksYandex',
    ],
    [
      'a Bing group with only Crawl-delay',
      `User-agent: bingbot\nCrawl-delay: 5\n${BLOCK_ONE}`,
      'pass',
    ],
    [
      'a Yandex group with only Clean-param',
      `User-agent: Yandex\nClean-param: a\n${BLOCK_ONE}`,
      'pass',
    ],
    [
      'a group that Google merges with the next',
      `User-agent: *\nCrawl-delay: 5\n${BLOCK_ONE}`,
      BLOCKED,
    ],
    ['a longer Allow', `${BLOCK_ALL}\nAllow: /$`, 'pass'],
    ['an Allow of equal length', `${BLOCK_ALL}\nAllow: /`, 'pass'],
    ['a BOM, CR line ends and a misspelling', '\ufeffUser-agent: *\rDissallow: /\r', BLOCKED],
    ['missing colons', 'useragent *\ndisallow /', BLOCKED],
    ['unknown fields', 'User-agent: *\nLicense: /\nContent-Signal: no\nClean-param: a /', 'pass'],
    ['a rule past 500 KiB', `${padding}${BLOCK_ALL}`, 'pass'],
  ])('judges %s', async (_name, text, verdict) => {
    expect(await getRobotsVerdict({ '/robots.txt': createTextFile(text) })).toBe(verdict);
  });

  it('quotes the blocking rule', async () => {
    const result = await auditRoutes({ '/robots.txt': createTextFile(`# Staging\n${BLOCK_ALL}`) });
    expect(getEvidence(result, 'robots').value).toBe('Disallow: /');
  });
});

describe('noindex', () => {
  it.each([
    ['robots', 'NOINDEX, FOLLOW', 'fail homeNoindex'],
    ['Googlebot', 'none', 'fail homeNoindex'],
    ['bingbot', 'noindex', 'warn robotsBlocksBing'],
    ['robots', 'index, max-image-preview: none', 'pass'],
    ['robots', 'noimageindex', 'pass'],
    ['googlebot-news', 'noindex', 'pass'],
  ])('judges the meta tag %s "%s" as %s', async (name, content, verdict) => {
    const head = `<meta name="${name}" content="${content}">`;
    expect(await getRobotsVerdict({ '/': createPage({ head }) })).toBe(verdict);
  });

  it.each([
    ['noindex', 'fail homeNoindex'],
    ['max-snippet: 20, none', 'fail homeNoindex'],
    ['googlebot: nofollow, noindex', 'fail homeNoindex'],
    [['otherbot: nofollow', 'noindex'], 'fail homeNoindex'],
    ['otherbot: nofollow, noindex', 'pass'],
    ['yandex: noindex, googlebot: all', 'warn robotsBlocksYandex'],
  ])('judges X-Robots-Tag %j as %s', async (value, verdict) => {
    const home = { headers: { 'x-robots-tag': value }, body: createPage() };
    expect(await getRobotsVerdict({ '/': home })).toBe(verdict);
  });

  it('mentions an inner noindex page and skips its on-page checks', async () => {
    const result = await auditRoutes({
      '/': createPage({ links: ['/thanks'] }),
      '/thanks': '<meta name="robots" content="noindex">',
    });
    expect(result.score).toBe(100);
    expect(result.notes).toEqual([{ code: 'noindexPages', urls: [`${ORIGIN}/thanks`] }]);
  });
});
