import { createFlatSeries } from '~/dev/samples/searchSeries';

import { listChartBuckets } from './chartPeriods';
import { createSearchView } from './searchView';
import { combineSeries, compareLastDays } from './series';

const END_DAY = '2027-01-07';

describe('compareLastDays', () => {
  it('compares the last 7 days with the 7 before them', () => {
    const { current, previous } = compareLastDays(createFlatSeries(END_DAY, 14));
    expect(current).toMatchObject({
      clicks: 70,
      range: { startDay: '2027-01-01', endDay: END_DAY },
    });
    expect(previous.range).toEqual({ startDay: '2026-12-25', endDay: '2026-12-31' });
  });

  it('weights the position by impressions', () => {
    const series = createFlatSeries(END_DAY, 2);
    Object.assign(series.days[0], { impressions: 900, position: 2 });
    Object.assign(series.days[1], { impressions: 100, position: 42 });
    expect(compareLastDays(series).current.position).toBe(6);
  });

  it('has no previous week when one of its days is unknown', () => {
    expect(compareLastDays(createFlatSeries(END_DAY, 13)).previous).toBeNull();
  });

  it('reports the real range of a series shorter than a week', () => {
    expect(compareLastDays(createFlatSeries(END_DAY, 3)).current.range.startDay).toBe('2027-01-05');
  });
});

describe('combineSeries', () => {
  it('adds up only the days that every series has, without a position', () => {
    const combined = combineSeries([
      createFlatSeries(END_DAY, 3),
      createFlatSeries('2027-01-05', 9, { clicks: 1 }),
    ]);
    expect(combined.days).toEqual([
      { day: '2027-01-05', clicks: 11, impressions: 400, position: null },
    ]);
  });

  it('returns null for series that share no day', () => {
    expect(
      combineSeries([createFlatSeries(END_DAY, 2), createFlatSeries('2027-01-05', 2)])
    ).toBeNull();
  });
});

describe('createSearchView', () => {
  const createSeries = (engine, { endDay = END_DAY, dayCount = 28, ...fields } = {}) => ({
    ...createFlatSeries(endDay, dayCount),
    engine,
    fetchedAtMs: 2000,
    isStale: false,
    ...fields,
  });

  it.each([
    ['counts an engine that is 7 days behind', { endDay: '2026-12-31' }, ['google', 'bing']],
    ['leaves out an engine that is 8 days behind', { endDay: '2026-12-30' }, ['google']],
    ['leaves out a disconnected engine', { isStale: true }, ['google']],
    ['leaves out an engine without two whole weeks', { dayCount: 13 }, ['google']],
  ])('%s', (_name, bingOptions, expected) => {
    expect(
      createSearchView([createSeries('google'), createSeries('bing', bingOptions)]).engines
    ).toEqual(expected);
  });

  it('keeps the figures, marked stale, when every engine is disconnected', () => {
    const view = createSearchView(
      ['google', 'bing'].map((engine) => createSeries(engine, { isStale: true }))
    );
    expect(view).toMatchObject({ isStale: true, week: { current: { clicks: 140 } } });
  });

  it('is as old as its oldest engine', () => {
    expect(
      createSearchView([createSeries('google'), createSeries('bing', { fetchedAtMs: 1000 })])
        .fetchedAtMs
    ).toBe(1000);
  });
});

describe('listChartBuckets', () => {
  it('pairs each of 28 days with the day 28 days earlier', () => {
    const buckets = listChartBuckets(createFlatSeries(END_DAY, 56), 'month');
    expect(buckets).toHaveLength(28);
    expect(buckets.at(-1).previous.range.endDay).toBe('2026-12-10');
  });

  it('sums 12 months by week', () => {
    const buckets = listChartBuckets(createFlatSeries(END_DAY, 364), 'year');
    expect(buckets.map(({ current }) => current.clicks)).toEqual(Array(52).fill(70));
  });

  it('leaves a gap, not a low value, for a week that is only partly known', () => {
    const buckets = listChartBuckets(createFlatSeries(END_DAY, 10), 'year');
    expect(buckets.slice(-2).map(({ current }) => current?.clicks)).toEqual([undefined, 70]);
  });
});
