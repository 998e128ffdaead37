import { createAuditResult } from '~/dev/samples/auditResults';

import { calculatePointGain, getFindingChange, listOpenFindings } from './findings';

const createFindings = (reasons) => createAuditResult(reasons).findings;
const listOpenChecks = (reasons) =>
  listOpenFindings(createFindings(reasons)).map(({ check }) => check);

it('puts failures before warnings, and broken links before wording', () => {
  expect(listOpenChecks(['httpPortClosed', 'metaMissing', 'linkNotFound'])).toEqual([
    'brokenLinks',
    'meta',
    'https',
  ]);
});

it('puts a site that is hidden from Google first', () => {
  expect(listOpenChecks(['certificateExpired', 'homeNoindex'])).toEqual(['robots', 'https']);
});

it('does not put a missing robots.txt first', () => {
  expect(listOpenChecks(['titleMissing', 'robotsMissing'])).toEqual(['title', 'robots']);
});

it.each([
  [['metaMissing', 'h1Multiple'], 11],
  [['metaTooLong'], 6],
  [['metaTooLong', 'h1Empty'], 5],
])('values the description among %j at the points that fixing it adds', (reasons, expectedGain) => {
  expect(calculatePointGain(createFindings(reasons), 'meta')).toBe(expectedGain);
});

describe('the change since the previous run', () => {
  const findTitle = (reasons) => createFindings(reasons).find(({ check }) => check === 'title');

  it.each([
    [[], ['titleTooLong'], 'new'],
    [['titleTooLong'], ['titleMissing', 'titleTooLong'], 'new'],
    [['titleTooLong'], [], 'fixed'],
    [['titleTooLong'], ['titleTooLong'], null],
    [['titleMissing'], ['titleTooShort'], null],
    [['titleUnverified'], [], null],
    [[], ['titleUnverified'], null],
    [[], [], null],
  ])('from %j to %j is %s', (previousReasons, reasons, expectedChange) => {
    expect(getFindingChange(findTitle(reasons), createFindings(previousReasons))).toBe(
      expectedChange
    );
  });

  it('marks nothing on a first run', () => {
    expect(getFindingChange(findTitle(['titleMissing']), undefined)).toBeNull();
  });
});
