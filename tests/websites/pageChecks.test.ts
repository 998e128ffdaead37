import {
  auditRoutes,
  checkPage,
  createPage,
  DESCRIPTION,
  getEvidence,
  getFinding,
  getVerdict,
  ORIGIN,
  TITLE,
} from './testWebsite';

const auditPage = (parts) => auditRoutes({ '/': createPage(parts) });
const toTitle = (text) => `<title>${text}</title>`;
const toDescription = (text) => `<meta name="description" content="${text}">`;
const STREAMED_HEADING = `<main><!--$?--><template id="B:0"></template><!--$--><!--/$-->
  <h1>Loading</h1><!--/$--><div hidden id="S:0"><h1>Mugs</h1></div></main>`;
const SVG_TITLE = '<svg><title>An icon title</title></svg>';

describe('title', () => {
  it.each([
    ['ignores an SVG title beside the page title', { body: SVG_TITLE }, 'pass'],
    ['fails with only an SVG title', { title: '', body: SVG_TITLE }, 'fail titleMissing'],
    ['fails when the first of two is empty', { head: toTitle('') }, 'fail titleMissing'],
    ['fails when it holds only spaces', { title: toTitle(' &nbsp; ') }, 'fail titleMissing'],
    ['warns about several titles', { head: toTitle(TITLE) }, 'warn titleMultiple'],
    ['passes 60 Turkish letters', { title: toTitle('ğüşİıöçĞÜŞ'.repeat(6)) }, 'pass'],
    ['passes 60 decomposed letters', { title: toTitle('ğ'.normalize('NFD').repeat(60)) }, 'pass'],
    ['passes 60 emoji', { title: toTitle('🙂'.repeat(60)) }, 'pass'],
    ['reads an uppercase tag', { title: `<TITLE>${TITLE}</TITLE>` }, 'pass'],
    ['warns at 9 characters', { title: toTitle('a'.repeat(9)) }, 'warn titleTooShort'],
    ['passes at 10 characters', { title: toTitle('a'.repeat(10)) }, 'pass'],
    ['warns at 61 characters', { title: toTitle('a'.repeat(61)) }, 'warn titleTooLong'],
  ])('%s', (_name, parts, verdict) => {
    expect(getVerdict(checkPage(parts), 'title')).toBe(verdict);
  });

  it('decodes, collapses and trims before it counts', () => {
    const result = checkPage({ title: toTitle('\n    Tea &amp;\n    Pie\n  ') });
    expect(getEvidence(result, 'title')).toMatchObject({ text: 'Tea & Pie', length: 9 });
  });

  it('truncates a long title in the evidence and keeps its length', () => {
    const evidence = getEvidence(checkPage({ title: toTitle('a'.repeat(900)) }), 'title');
    expect([evidence.text.length, evidence.length]).toEqual([300, 900]);
  });
});

describe('meta description', () => {
  const openGraph = `<meta property="og:description" content="${DESCRIPTION}">`;
  const streamed = { description: '', body: toDescription(DESCRIPTION) };
  it.each([
    ['folds case', { description: `<meta NAME="DESCRIPTION" content="${DESCRIPTION}">` }, 'pass'],
    ['fails when empty', { description: toDescription('') }, 'fail metaMissing'],
    ['fails when blank', { description: toDescription('   ') }, 'fail metaMissing'],
    ['fails with only og:description', { description: openGraph }, 'fail metaMissing'],
    ['warns when streamed into the body', streamed, 'warn metaOutsideHead'],
    ['warns about several tags', { head: toDescription(DESCRIPTION) }, 'warn metaMultiple'],
    [
      'warns about a blank tag before a filled one',
      { head: toDescription('') },
      'warn metaMultiple',
    ],
    ['warns at 49 characters', { description: toDescription('a'.repeat(49)) }, 'warn metaTooShort'],
    ['passes at 50 characters', { description: toDescription('a'.repeat(50)) }, 'pass'],
    ['passes at 160 characters', { description: toDescription('ş'.repeat(160)) }, 'pass'],
    [
      'warns at 161 characters',
      { description: toDescription('a'.repeat(161)) },
      'warn metaTooLong',
    ],
  ])('%s', (_name, parts, verdict) => {
    expect(getVerdict(checkPage(parts), 'meta')).toBe(verdict);
  });
});

describe('headings', () => {
  const shadowHeading = '<x-hero><template shadowrootmode="open"><h1>Hi</h1></template></x-hero>';
  it.each([
    ['ignores an H1 in a template', { body: '<template><h1>A</h1></template>' }, 'pass'],
    ['ignores an H1 in noscript', { body: '<noscript><h1>A</h1></noscript>' }, 'pass'],
    ['ignores an H1 in a comment', { body: '<!-- <h1>A</h1> -->' }, 'pass'],
    ['ignores an H1 in a script', { body: '<script>x = "<h1>A</h1>"</script>' }, 'pass'],
    ["ignores React's streaming fallback", { heading: STREAMED_HEADING }, 'pass'],
    ['counts an H1 after that fallback', { body: STREAMED_HEADING }, 'fail h1Multiple'],
    ['ignores skipped levels', { body: '<h4>A</h4>' }, 'pass'],
    ['counts a hidden H1', { body: '<h1 style="display:none">A</h1>' }, 'fail h1Multiple'],
    ['counts an H1 in a section', { body: '<section><h1>A</h1></section>' }, 'fail h1Multiple'],
    ['counts an H1 in a declarative shadow root', { heading: shadowHeading }, 'pass'],
    ['takes an image alt as the text', { heading: '<h1><a><img alt="Shop"></a></h1>' }, 'pass'],
    ['warns when the only H1 is empty', { heading: '<h1> <img alt=""> </h1>' }, 'warn h1Empty'],
    ['fails a role', { heading: '<p role="heading" aria-level="1">A</p>' }, 'fail h1Missing'],
  ])('%s', (_name, parts, verdict) => {
    expect(getVerdict(checkPage(parts), 'headings')).toBe(verdict);
  });

  it('states the count and the texts', () => {
    const result = checkPage({ body: '<h1>Second <b>one</b></h1>' });
    expect(getEvidence(result, 'headings')).toMatchObject({
      count: 2,
      texts: ['Heading', 'Second one'],
    });
  });
});

describe('image alt', () => {
  it.each([
    '<img src="a.png" alt="">',
    '<img src="a.png" alt>',
    '<img :src="item.url" :alt="item.name">',
    '<img src="a.png" x-bind:alt="name">',
    '<img src="a.png" role="presentation">',
    '<img src="a.png" role="none">',
    '<img src="a.png" aria-hidden="true">',
    '<img src="a.png" hidden>',
    '<div aria-hidden="true"><img src="a.png"></div>',
    '<img src="a.png" width="1" height="1">',
    '<img src="a.png" style="width: 1px; height: 1px">',
    '<img src="a.png" style="display: none">',
    '<noscript><img src="a.png"></noscript>',
    '<template><img src="a.png"></template>',
  ])('does not flag %s', (body) => {
    expect(getVerdict(checkPage({ body }), 'alt')).toBe('pass');
  });

  it.each([
    '<img src="a.png" alt=" ">',
    '<img src="a.png" title="A mug">',
    '<img src="a.png" aria-label="A mug">',
    '<img src="a.png" aria-hidden="false">',
    '<img data-src="a.png">',
    '<img src="data:," data-src="a.png" width="1" height="1">',
    '<div hidden id="S:0"><img src="a.png"></div>',
  ])('flags %s and names its URL', (body) => {
    expect(getEvidence(checkPage({ body }), 'alt').imageUrls).toEqual([`${ORIGIN}/a.png`]);
  });

  it('names an image that follows repeats of another', () => {
    const result = checkPage({ body: `${'<img src="a.png">'.repeat(5)}<img src="b.png">` });
    expect(getEvidence(result, 'alt').imageUrls).toEqual([`${ORIGIN}/a.png`, `${ORIGIN}/b.png`]);
  });

  it('warns when half of the images lack alt text', () => {
    const result = checkPage({ body: '<img src="a.png"><img src="b.png" alt="B">' });
    expect(getVerdict(result, 'alt')).toBe('warn altSomeMissing');
  });

  it('fails when more than half lack alt text', () => {
    const result = checkPage({ body: '<img src="a"><img src="b"><img src="c" alt="C">' });
    expect(getVerdict(result, 'alt')).toBe('fail altMostMissing');
  });
});

describe('pages that scripts fill in', () => {
  const shell = '<div id="root"></div><noscript>Enable JavaScript.</noscript><script src="a.js">';

  it('warns instead of failing on the four missing tags', async () => {
    const result = await auditRoutes({ '/': shell });
    expect(result.pages[0].reasons).toEqual([
      'titleNeedsJavaScript',
      'metaNeedsJavaScript',
      'h1NeedsJavaScript',
      'canonicalNeedsJavaScript',
    ]);
  });

  it.each([
    '<div id="shop"></div>',
    '<main>Loading…</main>',
    '<div id="app">Uygulama yükleniyor, lütfen bekleyin…</div>',
    '',
  ])('recognizes a shell whose body is "%s" and a script', (markup) => {
    const result = checkPage({ heading: '', body: `${markup}<script src="a.js"></script>` });
    expect(getVerdict(result, 'headings')).toBe('warn h1NeedsJavaScript');
  });

  it('recognizes a shell that has nothing but a script in its head', () => {
    const result = checkPage({ heading: '', head: '<script>location = "/tr/"</script>' });
    expect(getVerdict(result, 'headings')).toBe('warn h1NeedsJavaScript');
  });

  it('treats a server-rendered framework page as an ordinary one', async () => {
    const body = `<div id="__next">${'Full text. '.repeat(50)}</div><script src="a.js"></script>`;
    expect(getVerdict(await auditPage({ heading: '', body }), 'headings')).toBe('fail h1Missing');
  });

  it('treats a short page with a script but no mount element as an ordinary one', async () => {
    const result = await auditPage({ heading: '', body: 'Soon<script src="a.js"></script>' });
    expect(getVerdict(result, 'headings')).toBe('fail h1Missing');
  });
});

describe('score', () => {
  it('is 100 for a healthy site', async () => {
    expect((await auditPage()).score).toBe(100);
  });

  it('is 78 with two H1s and no description', async () => {
    expect((await auditPage({ description: '', body: '<h1>B</h1>' })).score).toBe(78);
  });

  it('counts a warning as half a pass', async () => {
    expect((await auditPage({ title: toTitle('Short') })).score).toBe(94);
  });

  it('gives a check its worst result and lists the pages that have it', async () => {
    const result = await auditRoutes({
      '/': createPage({ title: toTitle('Short'), links: ['/a'] }),
      '/a': createPage({ path: '/a', title: '' }),
    });
    expect(getFinding(result, 'title')).toMatchObject({
      severity: 'fail',
      affectedUrls: [`${ORIGIN}/a`],
    });
  });
});
