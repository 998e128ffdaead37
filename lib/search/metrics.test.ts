import { getMetricChange, getMetricValue } from './metrics';

const createFigures = (clicks, impressions = 1000, position = 5) => ({
  clicks,
  impressions,
  position,
});

describe('getMetricValue', () => {
  it('has no click rate without impressions', () => {
    expect(getMetricValue(createFigures(0, 0), 'ctr')).toBeNull();
  });
});

describe('getMetricChange', () => {
  it.each([
    [120, 100, { trend: 'better', amount: 20 }],
    [69, 100, { trend: 'worse', amount: -31 }],
    [0, 100, { trend: 'worse', amount: -100 }],
    [199, 200, { trend: 'worse', amount: -1 }],
    [999, 1000, { trend: 'unchanged', amount: 0 }],
    [0, 0, { trend: 'unchanged', amount: 0 }],
  ])('compares %d clicks with %d in percent', (current, previous, expected) => {
    expect(getMetricChange('clicks', createFigures(current), createFigures(previous))).toEqual(
      expected
    );
  });

  it('is "new" when the previous window has no clicks', () => {
    expect(getMetricChange('clicks', createFigures(3), createFigures(0))).toEqual({
      trend: 'better',
      amount: null,
    });
  });

  it('compares click rates in points', () => {
    expect(getMetricChange('ctr', createFigures(27), createFigures(24))).toEqual({
      trend: 'better',
      amount: 0.3,
    });
  });

  it('counts a lower position as better', () => {
    expect(
      getMetricChange('position', createFigures(1, 100, 8.6), createFigures(1, 100, 9.4))
    ).toEqual({ trend: 'better', amount: 0.8 });
  });

  it('subtracts positions as they are printed', () => {
    expect(
      getMetricChange('position', createFigures(1, 100, 8.64), createFigures(1, 100, 9.36)).amount
    ).toBe(0.8);
  });

  it('does not compare a missing position', () => {
    expect(getMetricChange('position', createFigures(1, 100, null), createFigures(1))).toBeNull();
  });

  it('does not compare without a previous window', () => {
    expect(getMetricChange('clicks', createFigures(1), null)).toBeNull();
  });
});
