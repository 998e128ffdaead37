import { fetchDailySeries } from '~/functions/src/providers/dailySeries';
import { fetchKeywordPages } from '~/functions/src/providers/google/googleKeywords';
import { fetchKeywordReport } from '~/functions/src/providers/keywordReport';

import { createScriptedAdapter, createStandInAdapter, DOMAIN } from './adapters';

const LAST_DAY_RANGE = { startDay: '2027-03-12', endDay: '2027-03-12' };

const createRow = (keys, impressions, position) => ({ keys, clicks: 0, impressions, position });
const createError = (code, fields) => [code, { error: { code, message: 'Refused.', ...fields } }];

describe('properties', () => {
  async function listProperties(...siteUrls) {
    const siteEntry = siteUrls.map((siteUrl) => ({
      siteUrl,
      permissionLevel: 'siteRestrictedUser',
    }));
    const { adapter } = await createScriptedAdapter('google', () => [200, { siteEntry }]);
    return adapter.listProperties();
  }

  it('keep the ID as listed and give the host in punycode', async () => {
    expect(
      await listProperties('sc-domain:örnek.example', 'http://shop.example/blog/')
    ).toMatchObject([
      { id: 'sc-domain:örnek.example', host: 'xn--rnek-4qa.example', kind: 'domain' },
      { id: 'http://shop.example/blog/', host: 'shop.example', kind: 'prefix' },
    ]);
  });

  it('leave out what is not a website', async () => {
    expect(await listProperties('android-app://example.shop/', 'sc-set:abc')).toEqual([]);
  });

  it('are addressed by their percent-encoded ID', async () => {
    const { adapter, requests } = await createScriptedAdapter('google', () => [200, {}]);
    await fetchDailySeries(adapter, 'https://shop.example/a b/', 7);
    expect(requests[0].url).toContain('/sites/https%3A%2F%2Fshop.example%2Fa%20b%2F/');
  });
});

describe('errors', () => {
  it.each([
    ['credentialsExpired', [401, '']],
    ['quotaExceeded', [429, '<html>']],
    ['quotaExceeded', createError(403, { errors: [{ reason: 'userRateLimitExceeded' }] })],
    ['quotaExceeded', createError(403, { message: 'Search Analytics load quota exceeded.' })],
    ['serverMisconfigured', createError(403, { errors: [{ reason: 'accessNotConfigured' }] })],
    ['serverMisconfigured', createError(403, { details: [{}, { reason: 'SERVICE_DISABLED' }] })],
    [
      'scopeMissing',
      createError(403, { details: [{ reason: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT' }] }),
    ],
    ['noAccess', createError(403, { status: 'PERMISSION_DENIED' })],
    ['invalidInput', createError(400, { status: 'INVALID_ARGUMENT' })],
    ['providerUnavailable', [403, '<html>Blocked by a proxy</html>']],
  ])('gives %s for %j', async (code, response) => {
    const { adapter } = await createScriptedAdapter('google', () => response);
    await expect(adapter.listProperties()).rejects.toMatchObject({ code });
  });
});

describe('daily figures', () => {
  async function fetchSeries(body, dayCount = 7) {
    const { adapter, propertyId } = await createScriptedAdapter('google', () => [200, body]);
    return fetchDailySeries(adapter, propertyId, dayCount);
  }

  it('cost one request for two years', async () => {
    const { account, adapter, propertyId } = await createStandInAdapter('google');
    await fetchDailySeries(adapter, propertyId, 730);
    expect(await account.getRequestCount()).toBe(1);
  });

  it('count a tiny site’s last days as zeros when Google calls them complete', async () => {
    const { range, days } = await fetchSeries({
      rows: [createRow(['2027-03-07'], 1, 9)],
      metadata: { firstIncompleteDate: '2027-03-14' },
    });
    expect(range.endDay).toBe('2027-03-12');
    expect(days.map((day) => day.impressions)).toEqual([0, 1, 0, 0, 0, 0, 0]);
  });

  it('end on the last row when Google does not say what is complete', async () => {
    const { range } = await fetchSeries({ rows: [createRow(['2027-03-07'], 900, 9)] });
    expect(range.endDay).toBe('2027-03-07');
  });

  it('show the zeros of a site that has had no row for more than ten days', async () => {
    const { range } = await fetchSeries({ rows: [createRow(['2027-03-01'], 900, 9)] }, 28);
    expect(range.endDay).toBe('2027-03-12');
  });

  it('fail when no requested day is complete', async () => {
    const body = { metadata: { firstIncompleteDate: '2027-01-01' } };
    await expect(fetchSeries(body)).rejects.toMatchObject({ code: 'providerUnavailable' });
  });

  it('have no position on a row without impressions', async () => {
    const { days } = await fetchSeries({ rows: [createRow(['2027-03-12'], 0, 1)] });
    expect(days.at(-1).position).toBeNull();
  });

  it('refuse a row whose date is not a date', async () => {
    await expect(fetchSeries({ rows: [createRow(['12/03/2027'], 5, 1)] })).rejects.toMatchObject({
      code: 'providerResponseInvalid',
    });
  });
});

describe('keywords', () => {
  const createKeywords = (count) =>
    Array.from({ length: count }, (_, index) => `handmade ceramic dinner dishes ${index}`);

  it('refresh 100 at a time in at most two requests', async () => {
    const { account, adapter, propertyId } = await createStandInAdapter('google');
    await fetchKeywordReport(adapter, propertyId, createKeywords(100));
    expect(await account.getRequestCount()).toBeLessThanOrEqual(2);
  });

  it('have the exact figures of each window', async () => {
    const windows = {
      current: { clicks: 31, impressions: 400, position: 7.5 },
      previous: { clicks: 12, impressions: 300, position: 9 },
    };
    const { adapter, propertyId } = await createStandInAdapter('google', {
      site: { keywords: { mug: windows } },
      lagDayCount: 5,
    });
    expect(await fetchKeywordReport(adapter, propertyId, ['mug'])).toMatchObject({
      currentRange: { startDay: '2027-02-11', endDay: '2027-03-10' },
      previousRange: { startDay: '2027-01-14', endDay: '2027-02-10' },
      keywords: [windows],
    });
  });

  it('weight the position by impressions, and list it for each day', async () => {
    const rows = [
      createRow(['2027-03-12', 'mug'], 10, 20),
      createRow(['2027-03-11', 'mug'], 90, 2),
    ];
    const body = { rows, metadata: { firstIncompleteDate: '2027-03-14' } };
    const { adapter, propertyId } = await createScriptedAdapter('google', () => [200, body]);
    const [keyword] = (await fetchKeywordReport(adapter, propertyId, ['mug'])).keywords;
    expect(keyword.current.position).toBeCloseTo(3.8);
    expect(keyword.positions).toEqual([
      { day: '2027-03-11', position: 2 },
      { day: '2027-03-12', position: 20 },
    ]);
  });

  it('take the last complete day from the site, not from a rare keyword’s last row', async () => {
    const { adapter, propertyId } = await createScriptedAdapter('google', ({ body }) => {
      const keys = body.includes('"query"') ? ['2027-03-05', 'mug'] : ['2027-03-11'];
      return [200, { rows: [createRow(keys, 5, 3)] }];
    });
    const { currentRange } = await fetchKeywordReport(adapter, propertyId, ['mug']);
    expect(currentRange.endDay).toBe('2027-03-11');
  });

  it('drop the comparison when a late engine pushes it out of the request', async () => {
    const { adapter, propertyId } = await createStandInAdapter('google', { lagDayCount: 20 });
    const report = await fetchKeywordReport(adapter, propertyId, ['gift card']);
    expect(report).toMatchObject({ previousRange: null, keywords: [{ previous: null }] });
  });

  it('count a query once when two batches return it', async () => {
    const site = { keywords: { isi: { current: { impressions: 56 } } } };
    const { adapter, propertyId } = await createStandInAdapter('google', { site });
    const keywords = ['ISI', ...createKeywords(120), 'isi'];
    const report = await fetchKeywordReport(adapter, propertyId, keywords);
    expect(report.keywords[0].current.impressions).toBe(56);
  });

  it('list the pages that rank, best first', async () => {
    const site = { profile: 'lunaceramics.example' };
    const { adapter, propertyId } = await createStandInAdapter('google', { site });
    const { pages } = await fetchKeywordPages(adapter, propertyId, 'Handmade Ceramic Mugs');
    expect(pages.map((page) => page.url)).toEqual([
      `https://${DOMAIN}/collections/handmade-ceramic-mugs`,
      `https://${DOMAIN}/`,
    ]);
  });
});

describe('queryRows', () => {
  it('requests the next page after a full one', async () => {
    const { adapter, propertyId, requests } = await createScriptedAdapter('google', (_, index) => [
      200,
      { rows: Array(index === 0 ? 25_000 : 3).fill(createRow(['mug'], 1, 1)) },
    ]);
    const query = { dimensions: ['query'], range: LAST_DAY_RANGE, maxRowCount: 50_000 };
    const { rows, isTruncated } = await adapter.queryRows(propertyId, query);
    expect([rows.length, isTruncated]).toEqual([25_003, false]);
    expect(requests.map(({ body }) => JSON.parse(body).startRow)).toEqual([0, 25_000]);
  });

  it('reports truncation at maxRowCount', async () => {
    const { adapter, propertyId } = await createStandInAdapter('google');
    const query = { dimensions: ['query'], range: LAST_DAY_RANGE, maxRowCount: 5 };
    const { rows, isTruncated } = await adapter.queryRows(propertyId, query);
    expect([rows.length, isTruncated]).toEqual([5, true]);
  });

  it('reads the total row, which has no keys and includes anonymized queries', async () => {
    const { adapter, propertyId } = await createStandInAdapter('google');
    const sumImpressions = async (dimensions) => {
      const { rows } = await adapter.queryRows(propertyId, { dimensions, range: LAST_DAY_RANGE });
      return rows.reduce((sum, row) => sum + row.impressions, 0);
    };
    const total = await sumImpressions([]);
    expect(await sumImpressions(['country', 'device'])).toBe(total);
    expect(await sumImpressions(['query'])).toBeLessThan(total);
  });
});

describe('inspection', () => {
  async function inspect(inspectionResult) {
    const { adapter, propertyId } = await createScriptedAdapter('google', () => [
      200,
      { inspectionResult },
    ]);
    return adapter.inspectUrl({ propertyId, url: `https://${DOMAIN}/`, language: 'en' });
  }

  it('asks for the coverage state in the app’s language', async () => {
    const { adapter, propertyId } = await createStandInAdapter('google');
    const status = await adapter.inspectUrl({
      propertyId,
      url: `https://${DOMAIN}/`,
      language: 'tr',
    });
    expect(status).toMatchObject({
      verdict: 'indexed',
      coverageState: 'Gönderildi ve dizine eklendi',
    });
  });

  it('treats every field as optional', async () => {
    expect(await inspect({})).toMatchObject({
      verdict: 'unknown',
      coverageState: null,
      lastCrawlAtMs: null,
      googleCanonical: null,
      fetchError: null,
    });
  });

  it.each([
    [{ verdict: 'NEUTRAL', coverageState: 'Submitted and indexed' }, { verdict: 'excluded' }],
    [{ verdict: 'A_FUTURE_VALUE' }, { verdict: 'unknown' }],
    [{ lastCrawlTime: '2027-03-01T08:30:00Z' }, { lastCrawlAtMs: Date.UTC(2027, 2, 1, 8, 30) }],
    [{ pageFetchState: 'SOFT_404' }, { fetchError: 'softNotFound' }],
    [{ pageFetchState: 'BLOCKED_ROBOTS_TXT' }, { isBlockedByRobotsTxt: true, fetchError: null }],
    [{ indexingState: 'BLOCKED_BY_HTTP_HEADER' }, { isBlockedByNoindex: true }],
  ])('reads %j', async (indexStatusResult, expected) => {
    expect(await inspect({ indexStatusResult })).toMatchObject(expected);
  });

  it('drops a result link that does not lead to Search Console', async () => {
    const status = await inspect({
      inspectionResultLink: 'https://search.google.com.other.example/',
    });
    expect(status.searchConsoleUrl).toBeNull();
  });
});
