import { getHeadline, hasLittlePositionData, isSignificantChange } from './headline';

const createFigures = (clicks, impressions = 10_000, position = 10) => ({
  clicks,
  impressions,
  position,
});

describe('isSignificantChange', () => {
  it.each([
    ['no traffic', 0, 0, false],
    ['a tiny site just under the minimum of 5', 4, 0, false],
    ['a tiny site at the minimum of 5', 5, 0, true],
    ['a difference of 5 under the noise bound', 6, 1, false],
    ['a rise just under the noise bound', 59, 40, false],
    ['a rise at the noise bound', 60, 40, true],
    ['a drop just under the noise bound', 41, 60, false],
    ['a drop at the noise bound', 40, 60, true],
    ['a huge site just under the noise bound', 2_001_999, 1_998_000, false],
    ['a huge site at the noise bound', 2_002_000, 1_998_000, true],
  ])('classifies %s', (_name, current, previous, expected) => {
    expect(isSignificantChange(current, previous)).toBe(expected);
  });

  describe('on simulated Poisson traffic', () => {
    const WEEK_COUNT = 10_000;

    function createRandom(seed) {
      let state = seed;
      return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
    }

    /** Counts the exponentially spaced arrivals within one unit of time. */
    function samplePoisson(mean, getRandom) {
      const { log } = Math;
      let count = 0;
      for (let time = -log(getRandom()); time < mean; time -= log(getRandom())) count += 1;
      return count;
    }

    function measureSignificantShare(currentMean, previousMean) {
      const getRandom = createRandom(20_270_110);
      const weeks = Array.from({ length: WEEK_COUNT }, () =>
        isSignificantChange(
          samplePoisson(currentMean, getRandom),
          samplePoisson(previousMean, getRandom)
        )
      );
      return weeks.filter(Boolean).length / WEEK_COUNT;
    }

    it.each([0.5, 2, 5, 10, 30, 100, 500])(
      'calls out at most 6%% of unchanged weeks at %d clicks a week',
      (mean) => {
        expect(measureSignificantShare(mean, mean)).toBeLessThanOrEqual(0.06);
      }
    );

    it('calls out at least 95% of weeks in which 100 clicks halved', () => {
      expect(measureSignificantShare(50, 100)).toBeGreaterThanOrEqual(0.95);
    });
  });
});

describe('getHeadline', () => {
  it('keeps the percentage of a change within normal variation', () => {
    expect(getHeadline(createFigures(120), createFigures(100))).toEqual({
      kind: 'rise',
      percent: 20,
      isSignificant: false,
      driver: null,
    });
  });

  it.each([
    [1, 5, 'fewClicks'],
    [45, 49, 'fewClicks'],
    [45, 50, 'drop'],
    [1, 20, 'drop'],
  ])('reports %i clicks after %i as %s', (clicks, previousClicks, kind) => {
    expect(getHeadline(createFigures(clicks), createFigures(previousClicks)).kind).toBe(kind);
  });

  it('calls out a real drop', () => {
    expect(getHeadline(createFigures(300), createFigures(400))).toMatchObject({
      kind: 'drop',
      percent: 25,
      isSignificant: true,
    });
  });

  it('reports a drop to zero as 100%', () => {
    expect(getHeadline(createFigures(0, 0, null), createFigures(50))).toEqual({
      kind: 'drop',
      percent: 100,
      isSignificant: true,
      driver: 'impressions',
    });
  });

  it('is "new" when the previous week had no clicks', () => {
    expect(getHeadline(createFigures(3), createFigures(0))).toEqual({
      kind: 'new',
      clicks: 3,
      isSignificant: false,
    });
  });

  it('reports no clicks for a site without traffic', () => {
    expect(getHeadline(createFigures(0, 12), createFigures(0))).toEqual({
      kind: 'noClicks',
      impressions: 12,
    });
  });

  it('reports equal weeks as unchanged', () => {
    expect(getHeadline(createFigures(7), createFigures(7)).kind).toBe('unchanged');
  });

  it('reports a change that rounds to 0% as unchanged', () => {
    expect(getHeadline(createFigures(1004), createFigures(1000)).kind).toBe('unchanged');
  });

  it('makes no comparison without a previous week', () => {
    expect(getHeadline(createFigures(7), null).kind).toBe('noComparison');
  });

  it.each([
    ['impressions that explain half of a rise', createFigures(1200, 11_000), 'impressions'],
    ['impressions that explain just under half', createFigures(1200, 10_999), 'ctr'],
    ['a position that improved by 10%', createFigures(1200, 10_000, 9), 'position'],
    ['a position that improved by less', createFigures(1200, 10_000, 9.01), 'ctr'],
    ['a position that worsened with a drop', createFigures(800, 10_000, 11), 'position'],
    ['a position that moved against the clicks', createFigures(1200, 10_000, 14), 'ctr'],
    ['impressions that moved against the clicks', createFigures(800, 20_000), 'ctr'],
    ['an engine without a position', createFigures(1200, 10_000, null), 'ctr'],
  ])('finds the driver for %s', (_name, current, expected) => {
    expect(getHeadline(current, createFigures(1000)).driver).toBe(expected);
  });

  it('does not attribute a change to a position that is based on little data', () => {
    expect(getHeadline(createFigures(12, 19, 2), createFigures(1, 19, 9)).driver).toBe('ctr');
  });
});

describe('hasLittlePositionData', () => {
  it.each([
    [19, true],
    [20, false],
  ])('at %d impressions is %s', (impressions, expected) => {
    expect(hasLittlePositionData(createFigures(0, impressions))).toBe(expected);
  });

  it('is false without a position', () => {
    expect(hasLittlePositionData(createFigures(0, 0, null))).toBe(false);
  });
});
