import { HOSTILE_ROUTES } from '~/dev/websites/hostileRoutes';
import { createRedirect, sendRoute } from '~/dev/websites/website';

import {
  auditOverHttp,
  createPage,
  getVerdict,
  readHtml,
  HTTP_ORIGIN,
  SHORT_TIMEOUTS,
  TITLE,
} from './testWebsite';

const auditLink = (route, timeouts, routes = {}) =>
  auditOverHttp({ '/': createPage({ links: ['/a'] }), '/a': route, ...routes }, timeouts);
const redirectToNewPath = (request, response) =>
  sendRoute(createRedirect(`${request.url}a`), request, response);
const TRUNCATION_NOTE = { code: 'truncatedPages', urls: [`${HTTP_ORIGIN}/a`] };

describe('limits', () => {
  it.each([
    'endlessBody',
    'compressionBomb',
    'endlessAttribute',
    'endlessComment',
    'endlessScript',
    'manyLongValues',
    'reopenedFormatting',
  ])('reads only the beginning of %s', async (name) => {
    expect((await auditLink(HOSTILE_ROUTES[name]())).notes).toEqual([TRUNCATION_NOTE]);
  });

  it('counts comments toward the node limit', () => {
    expect(readHtml('<!>'.repeat(150_001)).page.isTruncated).toBe(true);
  });

  it('interrupts the parser on markup that takes quadratic time', async () => {
    const result = await auditLink(HOSTILE_ROUTES.strayEndTags(), { parseTimeoutMs: 100 });
    expect(result.notes[0].urls).toContain(`${HTTP_ORIGIN}/a`);
  });

  it('reads a tag with very many attributes to its end', async () => {
    const result = await auditLink(`${HOSTILE_ROUTES.manyAttributes()}<h1>Last</h1>`);
    expect(result.pages[1].h1Count).toBe(1);
  });

  it('does not count parsing against the timeout of another page', async () => {
    const answerAfterParse = (request, response) => {
      setTimeout(() => sendRoute(createPage(), request, response), 700).unref();
    };
    const routes = { '/': createPage({ links: ['/a', '/b'] }), '/b': answerAfterParse };
    const timeouts = { ...SHORT_TIMEOUTS, parseTimeoutMs: 1600 };
    const result = await auditLink(HOSTILE_ROUTES.strayEndTags(), timeouts, routes);
    expect(result.pages[2].state).toBe('checked');
  });

  it('still fails a tag that is missing from the complete head of a truncated page', async () => {
    const result = await auditLink(HOSTILE_ROUTES.nestedElements());
    expect(result.pages[1].reasons).toEqual(['metaMissing', 'h1Unverified', 'canonicalMissing']);
  });

  it('applies the timeout to the headers, the body and a whole redirect chain', async () => {
    const redirectSlowly = (request, response) =>
      setTimeout(() => redirectToNewPath(request, response), 400).unref();
    const routes = {
      '/': createPage({ links: ['/silent', '/slow', '/chain'] }),
      '/silent': () => {},
      '/slow': HOSTILE_ROUTES.slowBody(),
      '*': redirectSlowly,
    };
    const { pages } = await auditOverHttp(routes, SHORT_TIMEOUTS);
    expect(pages.slice(1)).toMatchObject(Array(3).fill({ state: 'noResponse', error: 'timeout' }));
  });

  it('stops after ten redirects', async () => {
    const { traffic } = await auditLink(redirectToNewPath, {}, { '*': redirectToNewPath });
    expect(traffic.urls.filter((url) => /\/a+$/.test(url))).toHaveLength(11);
  });

  it('returns what was checked when the deadline passes', async () => {
    const result = await auditLink(() => {}, { auditTimeoutMs: 2000 });
    expect(result.pages[0].title).toBe(TITLE);
    expect(result.notes).toEqual([{ code: 'deadlineReached', urls: [`${HTTP_ORIGIN}/a`] }]);
  });

  it('reads what follows a large inline image and a large script', async () => {
    const image = `<img alt="A" src="data:image/png;base64,${'A'.repeat(1_000_000)}">`;
    const script = `<script>x = [${'"a",'.repeat(250_000)}]</script>`;
    const result = await auditOverHttp({
      '/': createPage({ body: `${image}${script}<h1>B</h1>` }),
    });
    expect(getVerdict(result, 'headings')).toBe('fail h1Multiple');
  });

  it('reads a page with a thousand unclosed elements to its end', async () => {
    const body = `${'<div>'.repeat(1000)}<h1>B</h1>`;
    expect((await auditOverHttp({ '/': createPage({ body }) })).pages[0].h1Count).toBe(2);
  });
});
