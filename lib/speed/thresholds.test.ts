import { getBarPosition, rateFieldMetrics, rateMetric, rateScore } from './thresholds';

describe.each([
  ['lcp', 2500, 2501, 4000, 4001],
  ['cls', 0.1, 0.101, 0.25, 0.251],
  ['inp', 200, 201, 500, 501],
  ['fcp', 1800, 1801, 3000, 3001],
  ['tbt', 200, 201, 600, 601],
  ['speedIndex', 3400, 3401, 5800, 5801],
])('%s', (metric, goodBound, aboveGoodBound, poorBound, abovePoorBound) => {
  it.each([
    [0, 'good'],
    [goodBound, 'good'],
    [aboveGoodBound, 'needsWork'],
    [poorBound, 'needsWork'],
    [abovePoorBound, 'poor'],
  ])('rates %d as %s', (value, expectedRating) => {
    expect(rateMetric(metric, value)).toBe(expectedRating);
  });

  it('puts the bounds on the edges of the three bands', () => {
    const values = [0, goodBound, poorBound, poorBound * 100];
    expect(values.map((value) => getBarPosition(metric, value))).toEqual([0, 1 / 3, 2 / 3, 1]);
  });
});

it.each([
  [49, 'poor'],
  [50, 'needsWork'],
  [89, 'needsWork'],
  [90, 'good'],
])('rates a score of %i as %s', (score, expectedRating) => {
  expect(rateScore(score)).toBe(expectedRating);
});

it('rates field data by its worst metric', () => {
  expect(rateFieldMetrics({ lcp: 1000, cls: 0.2, inp: 600 })).toBe('poor');
});

it('rates field data without the metrics that it lacks', () => {
  expect(rateFieldMetrics({ lcp: 1000, cls: null, inp: null })).toBe('good');
});
