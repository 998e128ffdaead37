import { createFlatSeries } from '~/dev/samples/searchSeries';

import { getMonthRanges } from './reportOptions';
import { createSearchPeriod, isRealChange } from './searchPeriod';

const MARCH_RANGES = getMonthRanges(new Date(2027, 2, 31).getTime());

const createSeries = (engine, endDay, dayCount = 100) => ({
  ...createFlatSeries(endDay, dayCount, { clicks: 1000 }),
  engine,
  siteId: 'site',
  fetchedAtMs: 0,
  isStale: false,
});

it('compares last calendar month with the month before', () => {
  expect(MARCH_RANGES).toEqual({
    current: { startDay: '2027-02-01', endDay: '2027-02-28' },
    previous: { startDay: '2027-01-01', endDay: '2027-01-31' },
  });
});

it('has no figures for a month that the engine has not finished publishing', () => {
  expect(createSearchPeriod([createSeries('google', '2027-02-27')], MARCH_RANGES)).toBeNull();
});

it('counts only the engines that cover the whole month', () => {
  const seriesList = [createSeries('google', '2027-03-01'), createSeries('bing', '2027-02-26')];
  expect(createSearchPeriod(seriesList, MARCH_RANGES)).toMatchObject({
    engines: ['google'],
    total: { current: { clicks: 28_000 } },
  });
});

it('does not call a shorter month a real drop', () => {
  const { total } = createSearchPeriod([createSeries('google', '2027-03-05')], MARCH_RANGES);
  expect(total).toMatchObject({ current: { clicks: 28_000 }, previous: { clicks: 31_000 } });
  expect(isRealChange(total)).toBe(false);
});

it('calls a fall in the daily average a real drop', () => {
  const { total } = createSearchPeriod([createSeries('google', '2027-03-05')], MARCH_RANGES);
  expect(isRealChange({ ...total, current: { ...total.current, clicks: 20_000 } })).toBe(true);
});
