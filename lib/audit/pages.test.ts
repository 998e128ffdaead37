import { createAuditPage, createAuditResult } from '~/dev/samples/auditResults';

import { countPagesWithProblems, listPageIssues, sortPages } from './pages';

const createPage = (path, fields) =>
  createAuditPage({ url: `https://shop.example${path}`, ...fields });
const home = createPage('/');
const file = createPage('/menu.pdf', { state: 'notHtml' });
const about = createPage('/about', { reasons: ['titleTooShort'] });
const mugs = createPage('/mugs', { reasons: ['metaMissing', 'linkNotFound'] });
const bowls = createPage('/bowls', { reasons: ['metaMissing'] });
const gone = createPage('/gone', { state: 'broken', httpStatus: 404 });

const link = {
  kind: 'link',
  url: mugs.url,
  targetUrl: gone.url,
  linkText: 'Sale',
  httpStatus: 404,
  error: null,
};
const result = createAuditResult([
  {
    reason: 'metaMissing',
    totalCount: 2,
    evidence: [mugs, bowls].map(({ url }) => ({ kind: 'page', url })),
  },
  { reason: 'linkNotFound', totalCount: 1, evidence: [link] },
]);

it('sorts pages worst first and unchecked files last', () => {
  expect(sortPages([file, home, about, mugs, gone])).toEqual([mugs, gone, about, home, file]);
});

it('does not count a working file as a problem', () => {
  expect(countPagesWithProblems([file, home, about, gone])).toBe(2);
});

it('narrows an issue to the page’s own evidence', () => {
  expect(listPageIssues(result, bowls)).toEqual([
    { reason: 'metaMissing', totalCount: 1, evidence: [{ kind: 'page', url: bowls.url }] },
  ]);
});

it.each([
  ['holds it', mugs],
  ['it leads to', gone],
])('lists a broken link under the page that %s', (_, page) => {
  expect(listPageIssues(result, page)[0].evidence).toEqual([link]);
});
