import fc from 'fast-check';
import { parse } from 'parse5';

import { extractPage } from './extractPage';
import { indexDocument } from './indexDocument';
import { reduceMarkup } from './reduceMarkup';

const LONG_TEXT = 'word '.repeat(500);
const LONG_PARAGRAPHS = `<p>${LONG_TEXT}</p>`.repeat(2);
const FRAGMENTS = [
  ...['<h1>', '</h1>', '<h1 class="a>b">', '<a href=/a/>', '<A class=x HREF="/b" href=/c>', '</a>'],
  ...['<img alt>', '<img src=a alt= >', '<img/src=b/alt="q"/>', `<img ="a" alt='>'>`, '<p', '<b>'],
  ...['<script>', '<script/>', `<script>${LONG_TEXT}`, '</script>', '</SCRIPT ', '<style>'],
  ...['</style>', '<title>', '</title>', '<noscript>', '</noscript>', '<iframe>', '</iframe>'],
  ...['<!--', '-->', '--!>', '<!-->', '<', '</', '<?', '<!', '>', '"', "'", ' ', '=', '/', '&amp;'],
  ...['<template>', '</template>', '<div hidden>', '<div id=root>', '</div>', '<table>', '<td>'],
  ...['<meta name=description content="a<b>">', '<link rel=canonical href=x>', '</head>', 'text'],
  ...['<img width=1 height=1>', '<img width=10 height=1>', '<image role=none>', '<p role=none>'],
  '<svg><title/><title>Icon</title><style/></svg>',
];

const readContent = (html) =>
  extractPage(indexDocument(parse(html)), '', new URL('https://site.example/'));

describe('reduceMarkup', () => {
  it('changes nothing that the checks read', () => {
    const markup = fc.array(fc.constantFrom(...FRAGMENTS), { minLength: 4, maxLength: 14 });
    const property = fc.property(markup, (fragments) => {
      const html = fragments.join('');
      expect(readContent(reduceMarkup(html))).toEqual(readContent(html));
    });
    fc.assert(property, { numRuns: 200, seed: 1 });
  });

  it.each([
    ['a heading and a link after long text', `${LONG_TEXT}<h1><b>A</b> B</h1><a href=a>C</a>`],
    [
      'a hidden element around a dropped one',
      `${LONG_PARAGRAPHS}<span hidden><span>A</span><img></span><img>`,
    ],
    ['text after a long template', `<template>${LONG_TEXT}</template><p>${LONG_TEXT}`],
    ['text after long padding', `<h1>${' '.repeat(5000)}A</h1>`],
    ['a long script that writes one', `<script><!--${LONG_TEXT}<script></script><h1>--></script>`],
  ])('keeps the content of %s', (_name, html) => {
    expect(readContent(reduceMarkup(html))).toEqual(readContent(html));
  });

  it('drops the plain leaf elements that follow the kept text', () => {
    expect(reduceMarkup(`${LONG_PARAGRAPHS}<li><p class=a>A</p><b id=b>B</b>`)).toMatch(
      /<li><b id=b><\/b>$/
    );
  });

  it.each([
    ['an unread attribute', (run) => `<div data-state="${run}">`],
    ['a read attribute', (run) => `<a href='${run}'>`],
    ['a text', (run) => run.replaceAll('<', '>')],
    ['a comment', (run) => `<!--${run}-->`],
    ['a script', (run) => `<script>${run}</script>`],
    ['a style sheet', (run) => `<style>${run}</style>`],
    [
      'many inline images',
      () => `<img src="data:image/png;base64,${'A'.repeat(9000)}">`.repeat(99),
    ],
  ])('shortens %s and keeps what follows', (_name, createMarkup) => {
    const markup = reduceMarkup(`${createMarkup('<a>'.repeat(300_000))}<h1>Last</h1>`);
    expect(markup.length).toBeLessThan(11_000);
    expect(readContent(markup).h1Texts).toEqual(['Last']);
  });
});
