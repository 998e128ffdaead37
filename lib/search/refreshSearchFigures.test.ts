import { ENGINES } from '~/contracts/engine';
import { AppError } from '~/contracts/errors';
import { addLinkedSites } from '~/dev/samples/linkedSites';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import { deleteSite, listSites } from '~/lib/sites/siteStore';
import { createTestRuntime } from '~/tests/support/testRuntime';

import {
  getSearchTaskKey,
  MAX_CACHE_AGE_MS,
  MAX_HISTORY_AGE_MS,
  refreshSearchFigures,
} from './refreshSearchFigures';
import { MAX_CONCURRENT_REQUEST_COUNT } from './requestQueue';
import { HISTORY_DAY_COUNT, listEngineSeries } from './seriesStore';

async function setUpLinkedSites({ siteCount = 1, engines = ['google'] } = {}) {
  const runtime = await createTestRuntime({ tier: 'pro' });
  const inputs = Array.from({ length: siteCount }, (_, index) => ({
    domain: `shop${index}.example`,
    displayName: null,
  }));
  const { account, site } = await addLinkedSites(runtime, inputs, { engines });
  const call = jest.spyOn(runtime.backend, 'call');
  const listRequestedDayCounts = () =>
    call.mock.calls
      .filter(([{ name }]) => name === 'getDailyFigures')
      .map(([, input]) => input.dayCount);
  return {
    runtime,
    account,
    site,
    call,
    listRequestedDayCounts,
    listSeries: () => listEngineSeries(runtime.database, {}),
  };
}

it('makes one Search Console request a site', async () => {
  const { runtime, account, listSeries } = await setUpLinkedSites({ siteCount: 2 });
  const initialCount = await account.getRequestCount();
  await refreshSearchFigures(runtime);
  expect((await account.getRequestCount()) - initialCount).toBe(2);
  expect(await listSeries()).toHaveLength(2);
});

it('makes no request while the cache is recent', async () => {
  const { runtime, listRequestedDayCounts } = await setUpLinkedSites();
  await refreshSearchFigures(runtime);
  await refreshSearchFigures(runtime);
  expect(listRequestedDayCounts()).toHaveLength(1);
});

it('fetches the whole history first, then the recent days, then the history once it is old', async () => {
  const { runtime, listRequestedDayCounts } = await setUpLinkedSites();
  for (const elapsedMs of [0, MAX_CACHE_AGE_MS, MAX_HISTORY_AGE_MS]) {
    runtime.clock.advanceTime(elapsedMs);
    await refreshSearchFigures(runtime);
  }
  expect(listRequestedDayCounts()).toEqual([HISTORY_DAY_COUNT, 56, HISTORY_DAY_COUNT]);
});

it('overwrites nothing when a refresh fails', async () => {
  const { runtime, account, listSeries } = await setUpLinkedSites();
  await refreshSearchFigures(runtime);
  const expected = await listSeries();
  await account.setFault('quota');
  await refreshSearchFigures(runtime, { force: true });

  const [link] = await listPropertyLinks(runtime.database);
  expect(runtime.tasks.getState(getSearchTaskKey(link)).errorCode).toBe('quotaExceeded');
  expect(await listSeries()).toEqual(expected);
});

it('stores the other engines when one fails', async () => {
  const { runtime, account, listSeries } = await setUpLinkedSites({ engines: ENGINES });
  await account.setFault('noAccess', 'bing');
  await refreshSearchFigures(runtime);
  expect((await listSeries()).map(({ engine }) => engine)).toEqual(['google', 'yandex']);
});

it('refreshes only the first site after Pro lapses', async () => {
  const { runtime, site, listSeries } = await setUpLinkedSites({ siteCount: 2 });
  runtime.billing.setTier('expired');
  await verifyEntitlement(runtime);
  await refreshSearchFigures(runtime);
  expect((await listSeries()).map(({ siteId }) => siteId)).toEqual([site.id]);
});

it('bounds the concurrent requests of each engine, and runs the engines in parallel', async () => {
  const { runtime, call } = await setUpLinkedSites({
    siteCount: MAX_CONCURRENT_REQUEST_COUNT + 2,
    engines: ['google', 'bing'],
  });
  const requestedEngines = [];
  call.mockImplementation(
    (_contract, { credentials }) => new Promise(() => requestedEngines.push(credentials.engine))
  );
  void refreshSearchFigures(runtime);
  // Nothing before a request waits for I/O, so one turn of the event loop starts all that can start.
  await new Promise(setImmediate);

  const createBatch = (engine) => Array(MAX_CONCURRENT_REQUEST_COUNT).fill(engine);
  expect(requestedEngines.sort()).toEqual([...createBatch('bing'), ...createBatch('google')]);
});

it('stops sending a key that the engine has refused', async () => {
  const siteCount = MAX_CONCURRENT_REQUEST_COUNT + 3;
  const { runtime, call } = await setUpLinkedSites({ siteCount, engines: ['bing'] });
  call.mockRejectedValue(new AppError('invalidApiKey', 'The key was refused.'));
  await refreshSearchFigures(runtime);
  expect(call).toHaveBeenCalledTimes(MAX_CONCURRENT_REQUEST_COUNT);
});

it('makes no request for a site that was deleted while it was queued', async () => {
  const { runtime, listRequestedDayCounts } = await setUpLinkedSites({
    siteCount: MAX_CONCURRENT_REQUEST_COUNT + 1,
  });
  const sites = await listSites(runtime.database);
  const refresh = refreshSearchFigures(runtime);
  await new Promise(setImmediate);
  for (const { id } of sites) await deleteSite(runtime, id);
  await refresh;
  expect(listRequestedDayCounts()).toHaveLength(MAX_CONCURRENT_REQUEST_COUNT);
});
