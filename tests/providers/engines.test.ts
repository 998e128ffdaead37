import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { countDays } from '~/contracts/calendarDay';
import { ENGINES } from '~/contracts/engine';
import { getDailyFiguresContract, MAX_DAY_COUNT, MAX_TOP_QUERY_COUNT } from '~/contracts/search';
import { sumFigures } from '~/contracts/searchFigures';
import { fetchDailySeries } from '~/functions/src/providers/dailySeries';
import { fetchKeywordReport } from '~/functions/src/providers/keywordReport';
import { fetchTopQueries } from '~/functions/src/providers/topQueries';

import { createScriptedAdapter, createStandInAdapter, DOMAIN, SECRET } from './adapters';

describe.each(ENGINES)('%s', (engine) => {
  async function fetchSeries(dayCount, { fault, ...options } = {}) {
    const { account, adapter, propertyId } = await createStandInAdapter(engine, options);
    if (fault) await account.setFault(fault);
    return fetchDailySeries(adapter, propertyId, dayCount);
  }

  it('lists verified properties only', async () => {
    const { adapter, propertyId } = await createStandInAdapter(engine, {
      unverifiedDomains: ['unverified.example'],
    });
    expect(await adapter.listProperties()).toEqual([
      {
        id: propertyId,
        host: DOMAIN,
        kind: engine === 'google' ? 'domain' : 'prefix',
        url: `https://${DOMAIN}/`,
      },
    ]);
  });

  it('lists no properties for an account without sites', async () => {
    const { adapter } = await createStandInAdapter(engine, { domains: [] });
    expect(await adapter.listProperties()).toEqual([]);
  });

  describe('daily figures', () => {
    it('end three days ago even when the engine has published more', async () => {
      const { range } = await fetchSeries(56, { lagDayCount: 1 });
      expect(range).toEqual({ startDay: '2027-01-16', endDay: '2027-03-12' });
    });

    it('end earlier, at full length, when the engine is late', async () => {
      const { range, days } = await fetchSeries(14, { lagDayCount: 6 });
      expect(range).toEqual({ startDay: '2027-02-24', endDay: '2027-03-09' });
      expect(days.filter((day) => day.impressions === 0)).toEqual([]);
    });

    it('sum to the engine’s totals for each week', async () => {
      const { days } = await fetchSeries(14, {
        site: { weeks: [{ clicks: 120 }, { clicks: 100 }] },
      });
      expect([days.slice(0, 7), days.slice(7)].map((week) => sumFigures(week).clicks)).toEqual([
        100, 120,
      ]);
    });

    it('count a day that the engine omits as zero, without a position', async () => {
      const { days } = await fetchSeries(14, {
        site: { weeks: [{ clicks: 9 }, { impressions: 0 }] },
      });
      expect(days[0]).toEqual({ day: '2027-02-27', clicks: 0, impressions: 0, position: null });
    });

    it('start where the engine’s retention starts, not with zeros', async () => {
      const series = await fetchSeries(MAX_DAY_COUNT);
      const retainedDayCounts = { google: 484, bing: 363, yandex: 448 };
      expect(countDays(series.range)).toBe(retainedDayCounts[engine]);
      expect(series.days[0].impressions).toBeGreaterThan(0);
      expect(getDailyFiguresContract.output.parse(series)).toEqual(series);
    });

    it('are zeros for an empty reply', async () => {
      const { range, days } = await fetchSeries(7, { fault: 'empty' });
      expect(range.endDay).toBe('2027-03-12');
      expect(sumFigures(days)).toEqual({ clicks: 0, impressions: 0, position: null });
    });

    const midnight = engine === 'yandex' ? '2027-03-14T21:00:00Z' : '2027-03-15T07:00:00Z';
    it.each([
      [-1, '2027-03-11'],
      [0, '2027-03-12'],
    ])('end on the right day %i ms from the engine’s midnight', async (offsetMs, endDay) => {
      const { range } = await fetchSeries(7, { nowMs: Date.parse(midnight) + offsetMs });
      expect(range.endDay).toBe(endDay);
    });
  });

  describe('errors', () => {
    it.each([
      ['revoked', engine === 'bing' ? 'invalidApiKey' : 'credentialsExpired'],
      ['noAccess', 'noAccess'],
      ['quota', 'quotaExceeded'],
      ['malformed', 'providerResponseInvalid'],
      ['serverError', 'providerUnavailable'],
    ])('reports the %s fault as %s', async (fault, code) => {
      await expect(fetchSeries(7, { fault })).rejects.toMatchObject({ code });
    });

    it('gives up on a response that outlasts the timeout', async () => {
      const options = { fault: 'slow', slowDelayMs: 60_000, requestTimeoutMs: 30 };
      await expect(fetchSeries(7, options)).rejects.toMatchObject({
        code: 'providerUnavailable',
        message: `The ${engine} request timed out after 30 ms.`,
      });
    });

    it('refuses valid JSON of the wrong shape', async () => {
      const body = { rows: 'none', d: 'none', indicators: 'none' };
      const { adapter, propertyId } = await createScriptedAdapter(engine, () => [200, body]);
      await expect(fetchDailySeries(adapter, propertyId, 7)).rejects.toMatchObject({
        code: 'providerResponseInvalid',
      });
    });

    it.each([200, 500])('quotes no secret or domain from an HTTP %i response', async (status) => {
      const { adapter, propertyId } = await createScriptedAdapter(engine, (request) => [
        status,
        `Cannot serve ${request.url} for ${request.headers.authorization}`,
      ]);
      const error = await fetchDailySeries(adapter, propertyId, 7).catch((reason) => reason);
      expect(error.name).toBe('AppError');
      expect(`${error.stack} ${error.cause}`).not.toMatch(new RegExp(`${SECRET}|${DOMAIN}`));
    });
  });

  describe('keywords', () => {
    async function fetchReport(keywords, site) {
      const { adapter, propertyId } = await createStandInAdapter(engine, { site });
      return fetchKeywordReport(adapter, propertyId, keywords);
    }
    const createRankings = (positions) => ({
      keywords: Object.fromEntries(
        Object.entries(positions).map(([query, position]) => [query, { current: { position } }])
      ),
    });

    it('have both windows, in the order sent', async () => {
      const windows = { current: { position: 7 }, previous: { position: 7 } };
      const report = await fetchReport(['no such query', 'Blue Mug'], {
        keywords: { 'blue mug': windows },
      });
      expect(report.keywords).toMatchObject([
        { keyword: 'no such query', current: null, previous: null, positions: [] },
        { keyword: 'Blue Mug', ...windows },
      ]);
    });

    it('are approximate except in Google', async () => {
      expect((await fetchReport(['blue mug'])).isApproximate).toBe(engine !== 'google');
    });

    it('match whole queries only', async () => {
      const report = await fetchReport(['mug'], createRankings({ 'blue mug': 3, 'mug set': 4 }));
      expect(report.keywords[0].current).toBeNull();
    });

    it('treat regex characters, quotes and emoji as text', async () => {
      const rankings = { 'c++': 2, 'a|b': 3, '"x" (y) [z] \\d$': 4, '☕ 😀': 5 };
      const site = createRankings({ ...rankings, c: 9, a: 9, abc: 9 });
      const report = await fetchReport([...Object.keys(rankings), 'a.c'], site);
      expect(report.keywords.map(({ current }) => current?.position)).toEqual([
        2,
        3,
        4,
        5,
        undefined,
      ]);
    });

    it.each([
      ['isi', 2],
      ['ısı', 8],
      ['İSİ', 2],
      ['ISI', 5],
      ['İzmir', 4],
    ])('match %s by the Turkish rules for i', async (keyword, position) => {
      const site = createRankings({ isi: 2, ısı: 8, 'i\u0307zmir': 4 });
      const report = await fetchReport([keyword], site);
      expect(report.keywords[0].current.position).toBe(position);
    });

    it('have no figures for an empty reply', async () => {
      const { account, adapter, propertyId } = await createStandInAdapter(engine);
      await account.setFault('empty');
      const report = await fetchKeywordReport(adapter, propertyId, ['gift card']);
      expect(report.keywords[0]).toMatchObject({ current: null, previous: null });
    });
  });

  describe('top queries', () => {
    it('are limited, with the most clicks first', async () => {
      const site = { profile: 'trailnotes.example' };
      const { adapter, propertyId } = await createStandInAdapter(engine, { site });
      const clicks = (await fetchTopQueries(adapter, propertyId)).queries.map((row) => row.clicks);
      expect(clicks).toHaveLength(MAX_TOP_QUERY_COUNT);
      expect(clicks).toEqual([...clicks].sort((first, second) => second - first));
    });

    it.each([
      ['C++', ['learn c++ fast']],
      ['IŞIK', ['mavi ışık']],
      ['işik', []],
    ])('are searched for %s as text', async (searchText, expected) => {
      const keywords = { 'learn c++ fast': { current: {} }, 'mavi ışık': { current: {} } };
      const { adapter, propertyId } = await createStandInAdapter(engine, { site: { keywords } });
      const { queries } = await fetchTopQueries(adapter, propertyId, searchText);
      expect(queries.map((row) => row.query)).toEqual(expected);
    });
  });
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'computes and prints the engines’ own days on a machine in %s',
  async (timeZone) => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', `${__dirname}/printLastWeeks.ts`, '2027-03-15T03:00:00Z'],
      { env: { ...process.env, TZ: timeZone } }
    );
    expect(JSON.parse(stdout)).toEqual({
      google: '5–11\u00A0Mar: 120',
      bing: '5–11\u00A0Mar: 120',
      yandex: '6–12\u00A0Mar: 120',
    });
  }
);
