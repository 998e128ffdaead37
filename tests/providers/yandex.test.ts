import { fetchDailySeries } from '~/functions/src/providers/dailySeries';
import { fetchKeywordReport } from '~/functions/src/providers/keywordReport';

import { createScriptedAdapter, createStandInAdapter, SECRET } from './adapters';

const createPoint = (day, value) => ({ date: `${day}T00:00:00.000+03:00`, value });
const createHost = (host, fields) => ({
  host_id: `https:${host}:443`,
  ascii_host_url: `https://${host}/`,
  verified: true,
  ...fields,
});

async function fetchDays(indicators) {
  const { adapter, propertyId } = await createScriptedAdapter('yandex', () => [
    200,
    { indicators },
  ]);
  return (await fetchDailySeries(adapter, propertyId, 2)).days;
}

describe('requests', () => {
  it('use the OAuth scheme and the percent-encoded host ID', async () => {
    const { adapter, propertyId, requests } = await createScriptedAdapter('yandex', () => [
      200,
      { indicators: {} },
    ]);
    await fetchDailySeries(adapter, propertyId, 7);
    expect(requests[1].headers.authorization).toBe(`OAuth ${SECRET}`);
    expect(requests[1].url).toContain('/user/7/hosts/https%3Ashop.example%3A443/');
  });

  it('are repeated with the user ID that Yandex names', async () => {
    const { adapter } = await createScriptedAdapter('yandex', ({ url }) =>
      url === '/user/8/hosts'
        ? [200, { hosts: [createHost('shop.example')] }]
        : [403, { error_code: 'INVALID_USER_ID', available_user_id: 8 }]
    );
    expect(await adapter.listProperties()).toHaveLength(1);
  });
});

describe('errors', () => {
  it.each([
    [403, 'INVALID_OAUTH_TOKEN', 'credentialsExpired'],
    [401, undefined, 'credentialsExpired'],
    [403, 'ACCESS_FORBIDDEN', 'scopeMissing'],
    [404, 'HOST_NOT_FOUND', 'noAccess'],
    [429, 'QUOTA_EXCEEDED', 'quotaExceeded'],
    [404, undefined, 'providerUnavailable'],
  ])('reports HTTP %i %s as %s', async (status, error_code, code) => {
    const { adapter, propertyId } = await createScriptedAdapter('yandex', () => [
      status,
      { error_code },
    ]);
    await expect(fetchDailySeries(adapter, propertyId, 7)).rejects.toMatchObject({ code });
  });

  it.each(['HOST_NOT_INDEXED', 'HOST_NOT_LOADED'])('reads %s as no data', async (error_code) => {
    const { adapter, propertyId } = await createScriptedAdapter('yandex', () => [
      404,
      { error_code },
    ]);
    const report = await fetchKeywordReport(adapter, propertyId, ['mug']);
    expect(report.keywords[0].current).toBeNull();
  });
});

describe('hosts', () => {
  async function listHosts(isMainMirrorVerified) {
    const mainMirror = createHost('www.shop.example', { verified: isMainMirrorVerified });
    const hosts = [createHost('shop.example', { main_mirror: mainMirror }), mainMirror];
    const { adapter } = await createScriptedAdapter('yandex', () => [200, { hosts }]);
    return (await adapter.listProperties()).map((property) => property.host);
  }

  it('give way to their verified main mirror', async () => {
    expect(await listHosts(true)).toEqual(['www.shop.example']);
  });

  it('stay when their main mirror is not verified', async () => {
    expect(await listHosts(false)).toEqual(['shop.example']);
  });
});

describe('history', () => {
  it('joins the indicators by date, not by index', async () => {
    const days = await fetchDays({
      TOTAL_SHOWS: [createPoint('2027-03-11', 40), createPoint('2027-03-12', 50)],
      TOTAL_CLICKS: [createPoint('2027-03-12', 5)],
      AVG_SHOW_POSITION: [createPoint('2027-03-12', 3), createPoint('2027-03-11', null)],
    });
    expect(days).toEqual([
      { day: '2027-03-11', clicks: 0, impressions: 40, position: null },
      { day: '2027-03-12', clicks: 5, impressions: 50, position: 3 },
    ]);
  });

  it('keeps the Moscow day of a timestamp with a comma', async () => {
    const days = await fetchDays({
      TOTAL_SHOWS: [{ date: '2027-03-12T00:00:00,000+0300', value: 9 }],
    });
    expect(days.at(-1)).toMatchObject({ day: '2027-03-12', impressions: 9 });
  });

  it('does not count the zeros of days that are not collected yet', async () => {
    const days = await fetchDays({
      TOTAL_SHOWS: [createPoint('2027-03-11', 40), createPoint('2027-03-12', 0)],
    });
    expect(days.at(-1).day).toBe('2027-03-11');
  });
});

describe('popular queries', () => {
  it('are paged to find a keyword beyond the first 500', async () => {
    const keywords = { rare: { current: { impressions: 1 } } };
    const site = { profile: 'megamarket.example', queryCount: 520, keywords };
    const { adapter, propertyId } = await createStandInAdapter('yandex', { site });
    const report = await fetchKeywordReport(adapter, propertyId, ['rare']);
    expect(report.keywords[0].current.impressions).toBe(1);
  });

  it('are requested at most six times a window', async () => {
    const queries = Array(500).fill({ query_text: 'mug', indicators: {} });
    const { adapter, propertyId, requests } = await createScriptedAdapter('yandex', () => [
      200,
      { indicators: {}, queries },
    ]);
    await fetchKeywordReport(adapter, propertyId, ['mug']);
    expect(requests.filter(({ url }) => url.includes('/popular'))).toHaveLength(12);
  });

  it('report a narrowed range, and are not compared with the same week again', async () => {
    const queries = [{ query_text: 'mug', indicators: { TOTAL_SHOWS: 12.0 } }];
    const body = { indicators: {}, queries, date_from: '2027-03-06', date_to: '2027-03-12' };
    const { adapter, propertyId } = await createScriptedAdapter('yandex', () => [200, body]);
    expect(await fetchKeywordReport(adapter, propertyId, ['mug'])).toMatchObject({
      currentRange: { startDay: '2027-03-06', endDay: '2027-03-12' },
      previousRange: null,
      keywords: [{ current: { impressions: 12 }, previous: null }],
    });
  });
});
