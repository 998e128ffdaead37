import { DAY_MS } from '~/contracts/duration';
import { createFlatSeries, insertLink } from '~/dev/samples/searchSeries';
import { needsAttention } from '~/lib/insights/nextActions';
import { saveSeries } from '~/lib/search/seriesStore';
import { listSites, upsertSites } from '~/lib/sites/siteStore';
import { createTestDatabase } from '~/tests/support/testDatabase';

import { filterSummaries } from './filterSummaries';
import { moveSite } from './moveSite';
import { listSiteSummaries } from './siteSummary';
import { sortSummaries } from './sortSummaries';
import { getSearchTotals } from './totals';

const END_DAY = '2027-01-07';

/** Two weeks with the given clicks a day. */
function createWeeks(clicks, previousClicks, endDay = END_DAY) {
  const series = createFlatSeries(endDay, 14, { clicks });
  for (const day of series.days.slice(0, 7)) day.clicks = previousClicks;
  return series;
}

/** Each site's id is its name. Its other keys are engines with their series. */
async function createDatabaseWithSites(sites) {
  const database = await createTestDatabase();
  await database.runTransaction(async (transaction) => {
    for (const [
      index,
      { name, domain = `site${index}.example`, ...seriesByEngine },
    ] of sites.entries()) {
      await upsertSites(transaction, [
        {
          id: name,
          domain,
          displayName: name,
          platform: 'other',
          createdAtMs: index,
          sortOrder: index,
        },
      ]);
      for (const [engine, series] of Object.entries(seriesByEngine)) {
        await saveSeries(transaction, await insertLink(transaction, name, engine), series, 0);
      }
    }
  });
  return database;
}

const createSummaries = async (sites) => listSiteSummaries(await createDatabaseWithSites(sites), 0);
const listNames = (summaries) => summaries.map(({ site }) => site.displayName);

describe('listSiteSummaries', () => {
  async function countQueries(siteCount) {
    const sites = Array.from({ length: siteCount }, (_, index) => ({
      name: `${index}`,
      google: createWeeks(1, 1),
    }));
    const database = await createDatabaseWithSites(sites);
    const spies = [jest.spyOn(database, 'getAll'), jest.spyOn(database, 'getFirst')];
    await listSiteSummaries(database, 0);
    return spies.flatMap((spy) => spy.mock.calls).length;
  }

  it('runs as many queries for 20 sites as for one', async () => {
    expect(await countQueries(20)).toBe(await countQueries(1));
  });

  it('takes the position from the first engine that has one', async () => {
    const [{ figures }] = await createSummaries([
      {
        name: 'Shop',
        bing: createFlatSeries(END_DAY, 14, { position: null }),
        yandex: createFlatSeries(END_DAY, 14, { position: 4 }),
      },
    ]);
    expect(figures).toMatchObject({
      engines: ['bing', 'yandex'],
      position: { engine: 'yandex', value: 4 },
    });
  });

  it.each([
    [7, true],
    [8, false],
  ])(
    'counts a drop that was fetched %i days ago as needing attention: %s',
    async (dayCount, expected) => {
      const database = await createDatabaseWithSites([
        { name: 'Shop', google: createWeeks(10, 50) },
      ]);
      const [{ actions }] = await listSiteSummaries(database, dayCount * DAY_MS);
      expect(needsAttention(actions)).toBe(expected);
    }
  );

  it('has no position for a site with Bing alone', async () => {
    const [{ figures }] = await createSummaries([
      { name: 'Shop', bing: createFlatSeries(END_DAY, 14, { position: null }) },
    ]);
    expect(figures.position).toBeNull();
  });
});

describe('getSearchTotals', () => {
  const getTotals = async (endDay) =>
    getSearchTotals(
      await createSummaries([
        { name: 'A', google: createWeeks(10, 1) },
        { name: 'B', google: createWeeks(1, 1, endDay) },
        { name: 'C' },
      ])
    );

  it('adds up the sites that have figures', async () => {
    expect(await getTotals(END_DAY)).toEqual({
      clicks: 77,
      siteCount: 2,
      range: { startDay: '2027-01-01', endDay: END_DAY },
    });
  });

  it('names no dates when the weeks differ', async () => {
    expect(await getTotals('2027-01-06')).toEqual({ clicks: 77, siteCount: 2, range: null });
  });

  it('leaves out a site whose figures are long out of date', async () => {
    expect(await getTotals('2026-11-01')).toMatchObject({ clicks: 70, siteCount: 1 });
  });

  it('is null, not zero, without figures', async () => {
    expect(getSearchTotals(await createSummaries([{ name: 'A' }]))).toBeNull();
  });
});

describe('sorting and filtering', () => {
  let summaries;
  beforeAll(async () => {
    summaries = await createSummaries([
      { name: 'Unlinked', domain: 'xn--rnek-4qa.example' },
      { name: 'Çiçek Işığı', google: createWeeks(3, 0) },
      { name: 'Dropping', google: createWeeks(10, 50) },
      { name: 'cumba', domain: 'rising.example', google: createWeeks(90, 50) },
    ]);
  });

  it.each([
    ['attention', ['Dropping', 'Unlinked', 'Çiçek Işığı', 'cumba']],
    ['clicks', ['cumba', 'Dropping', 'Çiçek Işığı', 'Unlinked']],
    ['change', ['Dropping', 'cumba', 'Çiçek Işığı', 'Unlinked']],
    ['name', ['cumba', 'Çiçek Işığı', 'Dropping', 'Unlinked']],
    ['custom', ['Unlinked', 'Çiçek Işığı', 'Dropping', 'cumba']],
  ])('sorts by %s', (sort, expected) => {
    expect(listNames(sortSummaries(summaries, sort, 'tr', { isPro: true }))).toEqual(expected);
  });

  it('puts the one active site before the read-only ones that need attention', () => {
    const tierState = { isPro: false, firstSiteId: 'cumba' };
    expect(listNames(sortSummaries(summaries, 'attention', 'tr', tierState))[0]).toBe('cumba');
  });

  it.each([
    [' DROP ', ['Dropping']],
    ['cicek isigi', ['Çiçek Işığı']],
    ['ÇİÇEK', ['Çiçek Işığı']],
    ['örnek', ['Unlinked']],
    ['https://www.rising.example/shop?x=1', ['cumba']],
    ['.*', []],
  ])('finds the sites that match "%s"', (searchText, expected) => {
    expect(listNames(filterSummaries(summaries, searchText))).toEqual(expected);
  });
});

describe('moveSite', () => {
  it.each([
    ['C', 'first', 'CAB'],
    ['C', 'up', 'ACB'],
    ['A', 'down', 'BAC'],
    ['A', 'up', 'ABC'],
    ['C', 'down', 'ABC'],
    ['deleted', 'first', 'ABC'],
  ])('moves %s %s to give %s', async (siteId, direction, expected) => {
    const database = await createDatabaseWithSites([{ name: 'A' }, { name: 'B' }, { name: 'C' }]);
    await moveSite({ database }, siteId, direction);
    expect((await listSites(database)).map(({ id }) => id).join('')).toBe(expected);
  });
});
