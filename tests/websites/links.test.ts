import { createFileReply, createRedirect, sendRoute } from '~/dev/websites/website';

import {
  auditOverHttp,
  auditWebsites,
  createPage,
  createSequence,
  createTextFile,
  getEvidence,
  getFinding,
  getVerdict,
  HOST,
  HTTP_ORIGIN,
  listPagePaths,
  listPaths,
  ORIGIN,
} from './testWebsite';

const PAGE = createPage({ path: '/a' });
const auditLinks = (links, routes) => auditOverHttp({ '/': createPage({ links }), ...routes });

describe('which links are crawled', () => {
  it('takes the first 20 in document order', async () => {
    const result = await auditLinks(listPaths(30), { '*': PAGE });
    expect(listPagePaths(result)).toEqual(['/', ...listPaths(20)]);
  });

  it('goes on with the links of inner pages', async () => {
    const routes = { '/a': createPage({ links: ['/c'] }), '*': PAGE };
    expect(listPagePaths(await auditLinks(['/a', '/b'], routes))).toEqual(['/', '/a', '/b', '/c']);
  });

  it('resolves links against the final URL', async () => {
    const routes = { '/api': createRedirect('/api/'), '/api/': createPage({ links: ['a'] }) };
    expect(listPagePaths(await auditLinks(['/api'], routes))).toEqual(['/', '/api/', '/api/a']);
  });

  it.each([
    ['<base target="_top"><base href="/en/"><base href="/tr/">', '/en/a'],
    ['<base href=""><base href="/tr/">', '/a'],
  ])('resolves links against %s', async (head, expectedPath) => {
    const result = await auditOverHttp({ '/': createPage({ head, links: ['a'] }) });
    expect(listPagePaths(result)).toEqual(['/', expectedPath]);
  });

  it('follows area links and query-only links', async () => {
    const body = '<map><area href="/a" alt="A"></map><a href="?page=2">Next</a>';
    const result = await auditOverHttp({ '/': createPage({ body }) });
    expect(listPagePaths(result)).toEqual(['/', '/a', '/?page=2']);
  });

  it('treats fragment, tracking and percent-encoding variants as one page', async () => {
    const links = ['/çay?utm_source=x', '/%C3%A7ay#top', '/%c3%a7%61y', '/çay?'];
    expect(listPagePaths(await auditLinks(links, { '*': PAGE }))).toEqual(['/', '/%C3%A7ay']);
  });

  it('does not spend the link limit on a redirect to a known page', async () => {
    const routes = { '/old': createRedirect('/p0'), '*': PAGE };
    const result = await auditLinks(['/old', ...listPaths(25)], routes);
    expect(listPagePaths(result)).toEqual(['/', ...listPaths(20)]);
  });

  it('requests no URL twice', async () => {
    const routes = { '/old': createRedirect('/a'), '/a': createPage({ links: ['/', '/old'] }) };
    const { traffic } = await auditLinks(['/old', '/a', '/sitemap.xml'], routes);
    expect(traffic.urls).toEqual([...new Set(traffic.urls)]);
  });

  it('treats the apex and www as internal after a home redirect', async () => {
    const home = createPage({ links: [`${ORIGIN}/a`, '/b', 'https://other.example/'] });
    const result = await auditWebsites({
      [HOST]: { routes: { '/': createRedirect(`https://www.${HOST}/tr/`) } },
      [`www.${HOST}`]: { routes: { '/tr/': home } },
    });
    const expectedUrls = [`https://www.${HOST}/tr/`, '/a', `https://www.${HOST}/b`];
    expect(listPagePaths(result)).toEqual(expectedUrls);
  });

  it('compares Unicode hosts as punycode', async () => {
    const routes = { '/': createPage({ links: ['https://örnek.испытание/a'] }) };
    const host = 'xn--rnek-4qa.xn--80akhbyknj4f';
    const result = await auditWebsites({ [host]: { routes } }, { url: `https://${host}` });
    expect(result.pages[1].url).toBe(`https://${host}/a`);
  });

  it('skips links that are not pages or that change state', async () => {
    const result = await auditLinks(
      [
        ...['mailto:a@b.example', 'tel:1', 'javascript:void(0)', '#top', 'http://[', 'https://'],
        ...['/cdn-cgi/l/email-protection', '/?add-to-cart=1', '/cart/add?id=1', '/account/logout'],
        ...['/x?_wpnonce=1', '/wp-login.php?action=logout', '/private/a'],
        ...['/cart?action=add&id=1', '/index.php?route=checkout/cart/add', '/sepet/ekle/3'],
      ],
      { '/robots.txt': createTextFile('User-agent: *\nDisallow: /private') }
    );
    expect(listPagePaths(result)).toEqual(['/']);
  });

  it('skips links that a script fills in or sends with another method', async () => {
    const body = `<a href="/{{ item.url }}"></a><a href="/p/\${id}"></a>
      <a href="/a" data-method="post"></a><a href="/b" data-turbo-method="delete"></a>`;
    expect(listPagePaths(await auditOverHttp({ '/': createPage({ body }) }))).toEqual(['/']);
  });

  it.each(['/how-to-logout', '/?route=account/address'])(
    'crawls the look-alike %s',
    async (path) => {
      expect(listPagePaths(await auditLinks([path]))).toEqual(['/', path]);
    }
  );

  it.each(['/logout', 'https://other.example/', 'mailto:a@b.example', 'whatsapp://send?phone=1'])(
    'does not follow a redirect to %s',
    async (url) => {
      const result = await auditLinks(['/a'], { '/a': createRedirect(url) });
      expect(result.pages[1].state).toBe('redirectsAway');
    }
  );

  it('streams progress up to the number of pages', async () => {
    const { progress } = await auditLinks(['/a', '/b']);
    const counts = progress.map(
      ({ completedCount, totalCount }) => `${completedCount}/${totalCount}`
    );
    expect(counts).toEqual(['1/3', '2/3', '3/3']);
  });
});

describe('broken links', () => {
  const answerGetOnly = (request, response) =>
    sendRoute(request.method === 'GET' ? PAGE : { status: 405 }, request, response);
  const answerHtmlOnly = (request, response) =>
    sendRoute(
      /^text\/html/.test(request.headers.accept) ? PAGE : { status: 406 },
      request,
      response
    );

  it.each([
    ['a server that refuses HEAD', answerGetOnly, 'pass'],
    ['a server that checks Accept', answerHtmlOnly, 'pass'],
    ['a 404', { status: 404 }, 'fail linkNotFound'],
    ['a 500', { status: 500 }, 'fail linkServerError'],
    ['a plain 503', { status: 503 }, 'fail linkServerError'],
    ['a plain 401', { status: 401 }, 'fail linkAccessRefused'],
    ['a plain 403', { status: 403 }, 'fail linkAccessRefused'],
    ['a redirect to a 404', createRedirect('/gone'), 'fail linkNotFound'],
    ['an endless redirect', createRedirect('/a'), 'fail linkRedirectLoop'],
    [
      'a redirect to a mistyped scheme',
      createRedirect('htps://a.example'),
      'fail linkRedirectLoop',
    ],
    ['a 429', { status: 429 }, 'warn linkBlocked'],
    ['a 430', { status: 430 }, 'warn linkBlocked'],
    ['a long Retry-After', { status: 503, headers: { 'retry-after': 600 } }, 'warn linkBlocked'],
    ['a challenge page', { status: 403, body: '<title>Just a moment...' }, 'warn linkBlocked'],
    ['a reset connection', (request) => request.socket.destroy(), 'warn linkNoResponse'],
    ['a 429 that clears on the retry', createSequence({ status: 429 }, PAGE), 'pass'],
  ])('judges %s', async (_name, route, verdict) => {
    const result = await auditLinks(['/a'], { '/a': route });
    expect(getVerdict(result, 'brokenLinks')).toBe(verdict);
  });

  it('names the linking page, the link and its status', async () => {
    const result = await auditLinks(['/a'], { '/a': createPage({ links: ['/gone'] }) });
    expect(getEvidence(result, 'brokenLinks')).toMatchObject({
      url: `${HTTP_ORIGIN}/a`,
      targetUrl: `${HTTP_ORIGIN}/gone`,
      linkText: 'Link',
      httpStatus: 404,
    });
  });

  it('counts the links that it checked', async () => {
    expect(getFinding(await auditLinks(['/a', '/b']), 'brokenLinks').checkedCount).toBe(2);
  });

  it.each([
    'User-agent: *\nDisallow: /',
    'User-agent: *\nDisallow: /\nAllow: /$',
    'User-agent: Googlebot\nDisallow: /',
  ])('does not pass when %j forbids every link', async (rules) => {
    const routes = { '/robots.txt': createTextFile(rules) };
    expect(getVerdict(await auditLinks(['/a'], routes), 'brokenLinks')).toBe(
      'warn linksDisallowed'
    );
  });

  it('runs no on-page check on errors and files', async () => {
    const result = await auditLinks(['/gone', '/a.pdf', '/a.png', '/a.txt', '/choices'], {
      '/a.pdf': createFileReply('application/pdf', '%PDF-1.7'),
      '/a.png': createFileReply('image/png', 'PNG'),
      '/a.txt': createTextFile('<html>'),
      '/choices': { status: 300, body: '<html>' },
    });
    expect(result.pagesChecked).toBe(1);
  });
});

describe('load on the site', () => {
  it('keeps at most ten requests open', async () => {
    const routes = { '/': createPage({ links: listPaths(20) }), '*': PAGE };
    const { traffic } = await auditWebsites({ [HOST]: { routes, latencyMs: 30 } });
    expect(traffic.maxActiveCount).toBeLessThanOrEqual(10);
  });

  it('keeps at most two open once the site throttles', async () => {
    let activeCount = 0;
    const activeCounts = [];
    const answerSlowly = (request, response) => {
      activeCounts.push(++activeCount);
      setTimeout(() => {
        activeCount--;
        sendRoute(PAGE, request, response);
      }, 20);
    };
    const home = createSequence({ status: 429 }, createPage({ links: listPaths(8) }));
    const pageRoutes = Object.fromEntries(listPaths(8).map((path) => [path, answerSlowly]));
    await auditOverHttp({ '/': home, ...pageRoutes });
    expect(activeCounts).toHaveLength(8);
    expect(Math.max(...activeCounts)).toBeLessThanOrEqual(2);
  });

  it('reports no broken link when its own requests overload the site', async () => {
    let activeCount = 0;
    const serveTwoAtOnce = (request, response) => {
      if (activeCount === 2) return sendRoute({ status: 503 }, request, response);
      activeCount++;
      setTimeout(() => {
        activeCount--;
        sendRoute(PAGE, request, response);
      }, 20);
    };
    const pageRoutes = Object.fromEntries(listPaths(8).map((path) => [path, serveTwoAtOnce]));
    const result = await auditLinks(listPaths(8), pageRoutes);
    expect(getVerdict(result, 'brokenLinks')).toBe('pass');
  });

  it('retries a throttled link once', async () => {
    const { traffic } = await auditLinks(['/a'], { '/a': { status: 429 } });
    expect(traffic.urls.filter((url) => url === `${HTTP_ORIGIN}/a`)).toHaveLength(2);
  });
});
