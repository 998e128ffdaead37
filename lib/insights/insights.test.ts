import { getBreakdownContract, getRowStatus } from '~/contracts/insights';
import { addLinkedSites } from '~/dev/samples/linkedSites';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import { linkProperty } from '~/lib/connections/propertyLinks';
import { createTestRuntime } from '~/tests/support/testRuntime';

import { findInsights } from './insightsStore';
import { refreshInsights } from './refreshInsights';

const DOMAIN = 'shop.example';
const KEYWORDS = {
  'blue mug': { current: { clicks: 90, impressions: 400 }, previous: { clicks: 40 } },
  'c++ mug': { previous: { clicks: 12, impressions: 100 } },
  'tea bowl': { current: { clicks: 0, impressions: 60, position: 12.5 } },
};

async function setUpSite(overrides = { queryCount: 0, keywords: KEYWORDS }, domain = DOMAIN) {
  const runtime = await createTestRuntime();
  const { site, account } = await addLinkedSites(runtime, [{ domain, displayName: null }], {
    overrides: { [domain]: overrides },
  });
  await refreshInsights(runtime, site.id);
  const readInsights = () => findInsights(runtime.database, site.id, 'recent');
  return { runtime, site, account, readInsights, insights: await readInsights() };
}

async function fetchList({ runtime, account, insights }, query) {
  return runtime.backend.call(getBreakdownContract, {
    credentials: await account.getCredentials('google'),
    propertyId: `sc-domain:${DOMAIN}`,
    ranges: insights.ranges,
    dimension: 'query',
    view: 'all',
    searchText: '',
    offset: 0,
    ...query,
  });
}

it("stores the winners with both periods' clicks", async () => {
  const { insights } = await setUpSite();
  expect(insights.breakdowns.query.winners.rows).toMatchObject([
    { key: 'blue mug', current: { clicks: 90 }, previous: { clicks: 40 } },
  ]);
});

it('finds a query on the second page', async () => {
  const { insights } = await setUpSite();
  expect(insights.opportunities.nearFirstPage).toContainEqual(
    expect.objectContaining({ query: 'tea bowl' })
  );
});

it('has only empty lists for a site without traffic', async () => {
  const { insights } = await setUpSite({}, 'newsite.example');
  expect(insights.breakdowns.query.all).toEqual({ rows: [], totalCount: 0, isTruncated: false });
});

it('makes no request while the stored insights are current', async () => {
  const { runtime, site, account } = await setUpSite();
  const requestCount = await account.getRequestCount();
  await refreshInsights(runtime, site.id);
  expect(await account.getRequestCount()).toBe(requestCount);
});

it('keeps the stored insights when a refresh fails', async () => {
  const { runtime, site, account, insights, readInsights } = await setUpSite();
  await account.setFault('quota');
  expect(await refreshInsights(runtime, site.id, { force: true })).toMatchObject({
    errorCode: 'quotaExceeded',
  });
  expect(await readInsights()).toEqual(insights);
});

it('clears the insights when the site is linked to another property', async () => {
  const { runtime, site, readInsights } = await setUpSite();
  const [link] = await listPropertyLinks(runtime.database, site.id);
  await linkProperty(runtime, { ...link, propertyId: `https://${DOMAIN}/` });
  expect(await readInsights()).toBeNull();
});

it('fetches the insights of a property that was linked during the request', async () => {
  const { runtime, site, readInsights, insights } = await setUpSite();
  const [link] = await listPropertyLinks(runtime.database, site.id);
  jest
    .spyOn(runtime.backend, 'call')
    .mockResolvedValue(insights)
    .mockImplementationOnce(async () => {
      await linkProperty(runtime, { ...link, propertyId: `https://${DOMAIN}/` });
      return insights;
    });
  await refreshInsights(runtime, site.id, { force: true });
  expect(await readInsights()).not.toBeNull();
});

it('searches a list for text that looks like a pattern', async () => {
  const { rows } = await fetchList(await setUpSite(), { view: 'lost', searchText: 'C++' });
  expect(rows.map((row) => [row.key, getRowStatus(row)])).toEqual([['c++ mug', 'lost']]);
});

it('pages a long list without repeating a row', async () => {
  const context = await setUpSite({ queryCount: 600, profile: 'megamarket.example' });
  const pages = await Promise.all([0, 200].map((offset) => fetchList(context, { offset })));
  expect(new Set(pages.flatMap(({ rows }) => rows.map(({ key }) => key))).size).toBe(400);
});
