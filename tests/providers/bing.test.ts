import { bingDaySchema } from '~/functions/src/providers/bing/bingDate';
import { fetchDailySeries } from '~/functions/src/providers/dailySeries';
import { fetchKeywordReport } from '~/functions/src/providers/keywordReport';

import { createScriptedAdapter, createStandInAdapter, DOMAIN } from './adapters';

const toBingDate = (day) => `/Date(${Date.parse(day)})/`;
const createError = (ErrorCode) => ({ ErrorCode, Message: 'ERROR!!! Refused' });
const createWeek = (day, Impressions, AvgImpressionPosition) => ({
  Query: 'mug',
  Date: toBingDate(day),
  Clicks: 1,
  Impressions,
  AvgImpressionPosition,
  AvgClickPosition: -1,
});

describe('dates', () => {
  it.each([
    ['/Date(1804834800000-0700)/', '2027-03-12'],
    ['/Date(1804809600000)/', '2027-03-12'],
    ['/Date(1804798800000+0300)/', '2027-03-12'],
    ['/Date(-62135568000000-0800)/', null],
  ])('reads %s as %s', (text, day) => {
    expect(bingDaySchema.parse(text)).toBe(day);
  });

  it('refuses another format', () => {
    expect(bingDaySchema.safeParse('2027-03-12').success).toBe(false);
  });
});

describe('errors', () => {
  it.each([
    [400, 3, 'invalidApiKey'],
    [200, 3, 'invalidApiKey'],
    [400, 4, 'quotaExceeded'],
    [400, 5, 'quotaExceeded'],
    [400, 17, 'quotaExceeded'],
    [400, 14, 'noAccess'],
    [400, 6, 'accountBlocked'],
    [400, 7, 'invalidInput'],
    [400, 16, 'providerUnavailable'],
  ])('reports HTTP %i with ErrorCode %i as %s, without a retry', async (status, number, code) => {
    const { adapter, requests } = await createScriptedAdapter('bing', () => [
      status,
      createError(number),
    ]);
    await expect(adapter.listProperties()).rejects.toMatchObject({ code });
    expect(requests).toHaveLength(1);
  });

  it('recovers from one internal error', async () => {
    const { adapter } = await createScriptedAdapter('bing', (_, index) =>
      index === 0 ? [400, createError(1)] : [200, { d: [] }]
    );
    expect(await adapter.listProperties()).toEqual([]);
  });

  it('retries an internal error only once', async () => {
    const { adapter, requests } = await createScriptedAdapter('bing', () => [400, createError(2)]);
    await expect(adapter.listProperties()).rejects.toMatchObject({ code: 'providerUnavailable' });
    expect(requests).toHaveLength(2);
  });
});

it('drops the ownership codes from the site list', async () => {
  const { adapter } = await createStandInAdapter('bing');
  expect(JSON.stringify(await adapter.listProperties())).not.toContain('code');
});

it('sends the site URL back unchanged, as one parameter', async () => {
  const { adapter, requests } = await createScriptedAdapter('bing', () => [200, { d: [] }]);
  const siteUrl = `https://${DOMAIN}/a&apikey=b/`;
  await fetchDailySeries(adapter, siteUrl, 7);
  expect(new URLSearchParams(requests[0].url.split('?')[1]).get('siteUrl')).toBe(siteUrl);
});

it('invents no daily position', async () => {
  const { adapter, propertyId } = await createStandInAdapter('bing');
  const { days } = await fetchDailySeries(adapter, propertyId, 7);
  expect(days.map((day) => day.position)).toEqual(Array(7).fill(null));
});

describe('weekly query rows', () => {
  async function fetchReport(weeks) {
    const { adapter, propertyId, requests } = await createScriptedAdapter('bing', () => [
      200,
      { d: weeks },
    ]);
    const report = await fetchKeywordReport(adapter, propertyId, ['mug', 'vase']);
    return { ...report, keyword: report.keywords[0], requests };
  }

  it('give an unscaled position, weighted by impressions', async () => {
    const { keyword } = await fetchReport([
      createWeek('2027-02-26', 30, 2),
      createWeek('2027-03-05', 10, 6),
    ]);
    expect(keyword.current).toEqual({ clicks: 2, impressions: 40, position: 3 });
  });

  it('have no position when it is below 1', async () => {
    const { keyword } = await fetchReport([createWeek('2027-03-05', 10, -1)]);
    expect(keyword.current).toEqual({ clicks: 1, impressions: 10, position: null });
  });

  it('are not spread across days', async () => {
    const { keyword, positionInterval } = await fetchReport([createWeek('2027-03-05', 70, 4)]);
    expect(positionInterval).toBe('week');
    expect(keyword.positions).toEqual([{ day: '2027-03-05', position: 4 }]);
  });

  it('fill both windows with four weeks when they arrive late', async () => {
    const fridays = [
      '01-01',
      '01-08',
      '01-15',
      '01-22',
      '01-29',
      '02-05',
      '02-12',
      '02-19',
      '02-26',
    ];
    const { keyword } = await fetchReport(fridays.map((day) => createWeek(`2027-${day}`, 10, 4)));
    expect([keyword.current.impressions, keyword.previous.impressions]).toEqual([40, 40]);
  });

  it('serve every keyword and both windows in one request', async () => {
    const { requests } = await fetchReport([]);
    expect(requests).toHaveLength(1);
  });
});
