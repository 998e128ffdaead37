import { createFlatSeries, insertLink } from '~/dev/samples/searchSeries';
import { deleteConnection } from '~/lib/connections/connectionStore';
import { createSite, deleteSite, updateSite } from '~/lib/sites/siteStore';
import { createTestDatabase } from '~/tests/support/testDatabase';

import { HISTORY_DAY_COUNT, listEngineSeries, saveSeries } from './seriesStore';

const END_DAY = '2027-01-07';
const SITE_ID = 'site';

let database;
let source;

const linkProperty = (propertyId) =>
  database.runTransaction((transaction) => insertLink(transaction, SITE_ID, 'google', propertyId));
const disconnectGoogle = () =>
  database.runTransaction((transaction) => deleteConnection(transaction, 'google'));
const storeSeries = (series) =>
  database.runTransaction((transaction) => saveSeries(transaction, source, series, 1000));
const readSeries = async (options = {}) => (await listEngineSeries(database, options))[0];
const countDayRows = async () => (await database.getAll('SELECT day FROM daily_figures')).length;

beforeEach(async () => {
  database = await createTestDatabase();
  const runtime = { database, clock: { getTimeMs: () => 0 }, createId: () => SITE_ID };
  await createSite(runtime, { domain: 'shop.example', displayName: null });
  source = await linkProperty('first');
  await storeSeries(createFlatSeries(END_DAY, 10));
});

describe('saveSeries', () => {
  it('stores a missing position as missing', async () => {
    const series = createFlatSeries(END_DAY, 10, { position: null });
    await storeSeries(series);
    expect(await readSeries()).toMatchObject(series);
  });

  it('overwrites the fetched days and keeps the earlier ones', async () => {
    await storeSeries(createFlatSeries('2027-01-08', 3, { clicks: 1 }));
    const { days } = await readSeries();
    expect(days.map(({ clicks }) => clicks)).toEqual([...Array(8).fill(10), 1, 1, 1]);
  });

  it('keeps days that directly precede the fetched ones', async () => {
    await storeSeries(createFlatSeries('2027-01-09', 2));
    expect(await countDayRows()).toBe(12);
  });

  it('drops days that a gap separates from the fetched ones', async () => {
    await storeSeries(createFlatSeries('2027-01-10', 2));
    expect((await readSeries()).range).toEqual({ startDay: '2027-01-09', endDay: '2027-01-10' });
  });

  it('drops days after the last complete day', async () => {
    await storeSeries(createFlatSeries('2027-01-05', 2));
    expect(await countDayRows()).toBe(8);
  });

  it('bounds the history', async () => {
    await storeSeries(createFlatSeries(END_DAY, HISTORY_DAY_COUNT));
    await storeSeries(createFlatSeries('2027-01-20', 56));
    expect(await countDayRows()).toBe(HISTORY_DAY_COUNT);
  });

  it('drops a result that arrives after the site was linked to another property', async () => {
    await linkProperty('second');
    await storeSeries(createFlatSeries(END_DAY, 10));
    expect(await readSeries()).toBeUndefined();
  });

  it('drops a result that arrives after the site was deleted', async () => {
    await deleteSite({ database }, SITE_ID);
    await storeSeries(createFlatSeries(END_DAY, 10));
    expect(await countDayRows()).toBe(0);
  });
});

describe('a stored series', () => {
  it('is read for its last days only', async () => {
    expect((await readSeries({ dayCount: 7 })).range.startDay).toBe('2027-01-01');
  });

  it('is not read for another site', async () => {
    expect(await readSeries({ siteId: 'other' })).toBeUndefined();
  });

  it('is kept and marked stale after a disconnect', async () => {
    await disconnectGoogle();
    expect(await readSeries()).toMatchObject({ isStale: true, range: { endDay: END_DAY } });
  });

  it('is current again once its property is linked again', async () => {
    await disconnectGoogle();
    await linkProperty('first');
    expect((await readSeries()).isStale).toBe(false);
  });

  it('is cleared when another property is linked after a disconnect', async () => {
    await disconnectGoogle();
    await linkProperty('second');
    expect(await countDayRows()).toBe(0);
  });

  it('is cleared when the domain changes', async () => {
    await updateSite({ database }, SITE_ID, { domain: 'other.example' });
    expect(await countDayRows()).toBe(0);
  });
});
