import { getAxisTicks, getInvertedAxisTicks } from './axisTicks';

describe('getAxisTicks', () => {
  it.each([
    [0, [0, 1, 2]],
    [3, [0, 2, 4]],
    [191, [0, 100, 200]],
    [200, [0, 100, 200]],
    [201, [0, 120, 240]],
    [4_300_000, [0, 2_500_000, 5_000_000]],
  ])('covers a maximum of %d with round whole numbers', (maximum, expected) => {
    expect(getAxisTicks([0, maximum], 1)).toEqual(expected);
  });

  it('uses fractions at a finer precision', () => {
    expect(getAxisTicks([0.027], 0.001)).toEqual([0, 0.015, 0.03]);
  });
});

describe('getInvertedAxisTicks', () => {
  it('fits the positions, with the best at the top', () => {
    expect(getInvertedAxisTicks([7.4, 12.9])).toEqual([13, 10, 7]);
  });

  it('starts at position 1 without a value', () => {
    expect(getInvertedAxisTicks([])).toEqual([3, 2, 1]);
  });

  it('keeps a height for a constant position', () => {
    expect(getInvertedAxisTicks([1, 1])).toEqual([3, 2, 1]);
  });
});
