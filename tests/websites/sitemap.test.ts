import { gzipSync } from 'node:zlib';

import { renderSitemap } from '~/dev/websites/renderSite';
import { createFileReply, createRedirect } from '~/dev/websites/website';

import {
  auditOverHttp,
  auditRoutes,
  auditWebsites,
  createPage,
  createTextFile,
  getEvidence,
  getVerdict,
  HOST,
  ORIGIN,
  SITEMAP,
} from './testWebsite';

const MISSING = { status: 404 };
const INDEX = `<sitemapindex><sitemap><loc>${ORIGIN}/part.xml</loc></sitemap></sitemapindex>`;
const toXmlFile = (xml) => createFileReply('application/xml', xml);
const declareSitemaps = (...urls) =>
  createTextFile(urls.map((url) => `Sitemap: ${url}\n`).join(''));

async function getSitemapVerdict(routes) {
  return getVerdict(await auditRoutes({ '/sitemap.xml': MISSING, ...routes }), 'sitemap');
}

describe('sitemap location', () => {
  it.each(['/sitemap_index.xml', '/wp-sitemap.xml'])('finds %s', async (path) => {
    expect(await getSitemapVerdict({ [path]: SITEMAP })).toBe('pass');
  });

  it.each([`${ORIGIN}/maps/a.xml`, '/maps/a.xml'])('finds one declared as %s', async (url) => {
    const routes = { '/robots.txt': declareSitemaps(url), '/maps/a.xml': SITEMAP };
    expect(await getSitemapVerdict(routes)).toBe('pass');
  });

  it('finds one declared on another host', async () => {
    const robots = declareSitemaps('https://cdn.example/sitemap.xml');
    const routes = { '/robots.txt': robots, '/sitemap.xml': MISSING };
    const result = await auditWebsites({ [HOST]: { routes }, 'cdn.example': {} });
    expect(getVerdict(result, 'sitemap')).toBe('pass');
  });

  it('follows a redirect', async () => {
    const routes = { '/sitemap.xml': createRedirect('/a.xml'), '/a.xml': SITEMAP };
    expect(await getSitemapVerdict(routes)).toBe('pass');
  });

  it('fails when there is none', async () => {
    expect(await getSitemapVerdict({})).toBe('fail sitemapMissing');
  });

  it('warns when a declared one is dead while another works', async () => {
    const routes = { '/robots.txt': declareSitemaps(`${ORIGIN}/old.xml`), '/sitemap.xml': SITEMAP };
    expect(await getSitemapVerdict(routes)).toBe('warn sitemapDeclaredBroken');
  });

  it('warns when a declared one is served to verified crawlers only', async () => {
    const routes = { '/robots.txt': declareSitemaps('/a.xml'), '/a.xml': { status: 403 } };
    expect(await getSitemapVerdict(routes)).toBe('warn sitemapUnverified');
  });

  it('takes a 403 at a default location for a missing file', async () => {
    expect(await getSitemapVerdict({ '/sitemap.xml': { status: 403 } })).toBe(
      'fail sitemapMissing'
    );
  });

  it('warns when a declared one could not be checked while another works', async () => {
    const robots = declareSitemaps('/a.xml');
    const routes = { '/robots.txt': robots, '/a.xml': { status: 429 }, '/sitemap.xml': SITEMAP };
    expect(await getSitemapVerdict(routes)).toBe('warn sitemapUnverified');
  });

  it('warns when a blocked robots.txt might have declared one', async () => {
    const verdict = await getSitemapVerdict({ '/robots.txt': { status: 429 } });
    expect(verdict).toBe('warn sitemapUnverified');
  });
});

describe('sitemap content', () => {
  const hugeXml = renderSitemap(Array(50_000).fill(`${ORIGIN}/a-page`));
  const prefixedXml = `<s:urlset xmlns:s="x"><s:url><s:loc><![CDATA[${ORIGIN}/]]></s:loc></s:url></s:urlset>`;
  it.each([
    ['a gzip file', gzipSync(SITEMAP.body), 'pass'],
    ['a file past the read limit', hugeXml, 'pass'],
    ['a gzip file past the read limit', gzipSync(hugeXml), 'pass'],
    ['RSS', `<rss><channel><item><link>${ORIGIN}/</link></item></channel></rss>`, 'pass'],
    ['Atom', `<feed><entry><link href="${ORIGIN}/"/></entry></feed>`, 'pass'],
    ['a text list', `${ORIGIN}/\r\n${ORIGIN}/a`, 'pass'],
    ['a BOM and leading whitespace', `\ufeff\n${SITEMAP.body}`, 'pass'],
    ['a namespace prefix and CDATA', prefixedXml, 'pass'],
    ['no entries', renderSitemap([]), 'warn sitemapEmpty'],
    ['an unescaped ampersand', renderSitemap([`${ORIGIN}/?a=1&b=2`]), 'warn sitemapMalformed'],
    ['an unclosed root', `<urlset><url><loc>${ORIGIN}/</loc></url>`, 'warn sitemapMalformed'],
    ['only relative entries', renderSitemap(['/a']), 'warn sitemapMalformed'],
    ['a PHP notice before the XML', `Warning: x\n${SITEMAP.body}`, 'warn sitemapMalformed'],
    ['other XML', '<Error><Code>NoSuchKey</Code></Error>', 'fail sitemapMissing'],
  ])('judges %s', async (_name, body, verdict) => {
    const result = await auditOverHttp({ '/sitemap.xml': toXmlFile(body) });
    expect(getVerdict(result, 'sitemap')).toBe(verdict);
  });

  it('does not take an HTML page for a sitemap', async () => {
    expect(await getSitemapVerdict({ '/sitemap.xml': createPage() })).toBe('fail sitemapMissing');
  });

  it('fails valid XML with a 404 and names the status', async () => {
    const result = await auditRoutes({ '/sitemap.xml': { ...SITEMAP, status: 404 } });
    expect(getVerdict(result, 'sitemap')).toBe('fail sitemapErrorStatus');
    expect(getEvidence(result, 'sitemap').httpStatus).toBe(404);
  });

  it('warns when bot protection answers', async () => {
    const challenge = { status: 403, headers: { 'cf-mitigated': 'challenge' } };
    expect(await getSitemapVerdict({ '/sitemap.xml': challenge })).toBe('warn sitemapUnverified');
  });

  it.each([
    ['loads', SITEMAP, 'pass'],
    ['does not load', MISSING, 'warn sitemapChildBroken'],
  ])('judges an index whose first child %s', async (_name, child, verdict) => {
    const routes = { '/sitemap.xml': toXmlFile(INDEX), '/part.xml': child };
    expect(await getSitemapVerdict(routes)).toBe(verdict);
  });
});
