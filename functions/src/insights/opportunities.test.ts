import { findOpportunities } from './opportunities';

const createRow = (position, impressions, clicks, key = 'mug') => ({
  key,
  current: { position, impressions, clicks },
  previous: null,
});

it.each([
  [10, 20, false],
  [10.01, 20, true],
  [20, 20, true],
  [20.01, 20, false],
  [15, 19, false],
])(
  'near the first page: position %d with %d impressions is %s',
  (position, impressions, isListed) => {
    const { nearFirstPage } = findOpportunities([createRow(position, impressions, 0)]);
    expect(nearFirstPage.length === 1).toBe(isListed);
  }
);

it.each([
  [1, 28],
  [1.49, 28],
  [1.5, 15],
  [2, 15],
  [3, 11],
  [4, 7],
  [5, 7],
  [6, 3],
  [10, 3],
])('rarely clicked: position %d needs under half of %d percent', (position, expectedPercent) => {
  const halfOfExpectedClicks = (1000 * expectedPercent) / 100 / 2;
  const { rarelyClicked } = findOpportunities([
    createRow(position, 1000, halfOfExpectedClicks, 'half'),
    createRow(position, 1000, halfOfExpectedClicks - 1, 'under half'),
  ]);
  expect(rarelyClicked.map(({ query }) => query)).toEqual(['under half']);
});

it.each([
  [10, 166, false],
  [10, 167, true],
  [10.01, 1000, false],
])('rarely clicked: position %d with %d impressions is %s', (position, impressions, isListed) => {
  const { rarelyClicked } = findOpportunities([createRow(position, impressions, 0)]);
  expect(rarelyClicked.length === 1).toBe(isListed);
});

it('keeps the 20 queries with the most impressions', () => {
  const rows = Array.from({ length: 500 }, (_, index) => createRow(12, 20 + index, 0));
  const { nearFirstPage } = findOpportunities(rows);
  expect(nearFirstPage.map(({ impressions }) => impressions)).toEqual(
    Array.from({ length: 20 }, (_, index) => 519 - index)
  );
});

it('leaves out a query that is too long to track', () => {
  expect(findOpportunities([createRow(12, 50, 0, 'a'.repeat(201))]).nearFirstPage).toEqual([]);
});
