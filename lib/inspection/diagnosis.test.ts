import { compareCanonicals, diagnoseUrl } from './diagnosis';

const PAGE_URL = 'https://shop.example/%C3%A7ay';
const OTHER_URL = 'https://shop.example/tea';

const createStatus = (fields) => ({
  verdict: 'excluded',
  lastCrawlAtMs: 1,
  googleCanonical: null,
  userCanonical: null,
  isBlockedByRobotsTxt: false,
  isBlockedByNoindex: false,
  fetchError: null,
  ...fields,
});

it.each([
  ['indexed', { verdict: 'indexed' }],
  ['indexedButBlocked', { verdict: 'indexed', isBlockedByRobotsTxt: true }],
  ['blockedByRobotsTxt', { isBlockedByRobotsTxt: true, lastCrawlAtMs: null }],
  ['blockedByNoindex', { isBlockedByNoindex: true }],
  ['notFound', { fetchError: 'notFound', isBlockedByNoindex: true }],
  ['crawlError', { fetchError: 'other' }],
  ['crawlError', { verdict: 'error' }],
  ['alternate', { googleCanonical: OTHER_URL, userCanonical: OTHER_URL }],
  ['duplicate', { googleCanonical: OTHER_URL, userCanonical: PAGE_URL }],
  ['duplicate', { googleCanonical: OTHER_URL }],
  ['neverCrawled', { lastCrawlAtMs: null }],
  ['notSelected', { googleCanonical: 'https://shop.example/çay' }],
  ['notSelected', { coverageState: 'Submitted and indexed' }],
  ['unknown', { verdict: 'unknown', lastCrawlAtMs: null }],
])('diagnoses %s from %j', (diagnosis, fields) => {
  expect(diagnoseUrl(PAGE_URL, createStatus(fields))).toBe(diagnosis);
});

it.each([
  ['https://shop.example/', 'https://shop.example', 'same'],
  ['https://shop.example/a', 'https://shop.example/a/', 'different'],
  [PAGE_URL, null, 'undeclared'],
  [null, PAGE_URL, 'unselected'],
  [null, null, null],
])('compares Google’s %s with the declared %s as %s', (googleCanonical, userCanonical, state) => {
  expect(compareCanonicals(createStatus({ googleCanonical, userCanonical }))).toBe(state);
});
