import {
  auditRoutes,
  checkPage,
  createPage,
  getEvidence,
  getVerdict,
  HOST,
  ORIGIN,
} from './testWebsite';

const toLink = (href) => `<link rel="canonical" href="${href}">`;
const SELF = toLink(`${ORIGIN}/`);

const getHomeVerdict = (parts, headers) => getVerdict(checkPage(parts, headers), 'canonical');

describe('canonical', () => {
  it.each([
    ['/page', 'fail canonicalRelative'],
    [`//${HOST}/page`, 'fail canonicalRelative'],
    [`${HOST}/page`, 'fail canonicalRelative'],
    ['', 'fail canonicalEmpty'],
    ['https://', 'fail canonicalInvalid'],
    ['https:page', 'fail canonicalInvalid'],
    [`https://https://${HOST}/`, 'fail canonicalInvalid'],
    [`ftp://${HOST}/`, 'fail canonicalInvalid'],
    ['https://other.example/', 'warn canonicalOtherDomain'],
    [`http://${HOST}/`, 'warn canonicalInsecure'],
    [`https://www.${HOST}/`, 'pass'],
    [` HTTPS://${HOST} `, 'pass'],
  ])('judges the href "%s" as %s', (href, verdict) => {
    expect(getHomeVerdict({ canonical: toLink(href) })).toBe(verdict);
  });

  it.each([
    ['fails when missing', { canonical: '' }, 'fail canonicalMissing'],
    [
      'warns about an empty link in a page that scripts fill in',
      { canonical: toLink(''), heading: '<script src="a.js"></script>' },
      'warn canonicalNeedsJavaScript',
    ],
    ['passes two identical links', { head: SELF }, 'pass'],
    ['fails two different links', { head: toLink(`${ORIGIN}/a`) }, 'fail canonicalConflicting'],
    ['fails a link in the body', { canonical: '', body: SELF }, 'fail canonicalInBody'],
    ['ignores the body when the head has one', { body: toLink(`${ORIGIN}/a`) }, 'pass'],
    ['passes after a noscript image', { head: '<noscript><img src="a"></noscript>' }, 'pass'],
  ])('%s', (_name, parts, verdict) => {
    expect(getHomeVerdict(parts)).toBe(verdict);
  });

  it.each([
    ['img', '<img src="a.png" alt="">'],
    ['iframe', '<iframe></iframe>'],
  ])('names the %s that ended the head before it', async (tagName, head) => {
    const result = await auditRoutes({ '/': createPage({ head }) });
    expect(getVerdict(result, 'canonical')).toBe('fail canonicalAfterHeadEnded');
    expect(getEvidence(result, 'canonical').value).toBe(tagName);
  });

  it.each([
    [`<${ORIGIN}/>; rel="canonical"`],
    [`</a,b.css>; rel=preload; title="x, <y>; rel=canonical", <${ORIGIN}/>; REL=Canonical`],
    [['</a.css>; rel=preload', `<${ORIGIN}/>; rel="shortlink canonical"`]],
  ])('passes with only the Link header %s', (link) => {
    expect(getHomeVerdict({ canonical: '' }, { link: [link].flat() })).toBe('pass');
  });

  it('fails when the header and the tag disagree', () => {
    const link = `<${ORIGIN}/a>; rel=canonical`;
    expect(getHomeVerdict({}, { link: [link].flat() })).toBe('fail canonicalConflicting');
  });

  it.each([
    ['/about', 'About our company', 'warn canonicalPointsToHome'],
    ['/?p=7', 'Another article', 'warn canonicalPointsToHome'],
    ['/index.html', 'The home page', 'pass'],
    ['/en/', 'The home page', 'pass'],
    ['/tr/anasayfa', 'The home page', 'pass'],
    ['/tr/', 'Türkçe ana sayfa', 'warn canonicalPointsToHome'],
    ['/?ref=menu', 'The home page', 'pass'],
  ])('judges %s, titled "%s", that names the home page as %s', async (path, title, verdict) => {
    const result = await auditRoutes({
      '/': createPage({ title: '<title>The home page</title>', links: [path] }),
      [path]: createPage({ title: `<title>${title}</title>` }),
    });
    expect(getVerdict(result, 'canonical')).toBe(verdict);
  });

  it('warns when the crawl found the target broken', async () => {
    const result = await auditRoutes({ '/': createPage({ path: '/gone', links: ['/gone'] }) });
    expect(getVerdict(result, 'canonical')).toBe('warn canonicalTargetBroken');
  });
});
