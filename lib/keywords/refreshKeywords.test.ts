import { HOUR_MS } from '~/contracts/duration';
import { getKeywordFiguresContract } from '~/contracts/search';
import { seedKeywords } from '~/dev/samples/seedKeywords';
import { listPropertyLinks, upsertPropertyLinks } from '~/lib/connections/connectionStore';
import { disconnectAccount } from '~/lib/connections/manageConnections';
import { updateSite } from '~/lib/sites/siteStore';
import { createTestRuntime } from '~/tests/support/testRuntime';

import { readKeywordList } from './keywordFiguresStore';
import { addKeywords, deleteKeyword, restoreKeyword } from './keywordStore';
import { refreshKeywords } from './refreshKeywords';

const FIGURES = {
  'blue mug': { current: { position: 7.4 }, previous: { position: 9 } },
  'c++': { current: { position: 2 } },
  ışık: { current: { position: 5 } },
};

/** `requests` lists the keywords of each call, and `hooks.afterCall` runs before its result returns. */
async function setUpKeywords(options = {}) {
  const runtime = await createTestRuntime({ tier: 'pro' });
  const seeded = await seedKeywords(runtime, { texts: ['Blue Mug'], figures: FIGURES, ...options });
  const source = { siteId: seeded.site.id, engine: options.engines?.[0] ?? 'google' };
  const requests = [];
  const hooks = { afterCall: null };
  const backend = {
    async call(contract, input, callOptions) {
      const result = await runtime.backend.call(contract, input, callOptions);
      if (contract !== getKeywordFiguresContract) return result;
      requests.push(input.keywords);
      await hooks.afterCall?.(result);
      return result;
    },
  };
  const readList = () => readKeywordList(runtime.database, source.siteId, source.engine);
  return {
    ...seeded,
    runtime,
    requests,
    hooks,
    readList,
    refresh: (refreshOptions) => refreshKeywords({ ...runtime, backend }, source, refreshOptions),
    readPositions: async () =>
      (await readList()).keywords.map(({ snapshot }) => snapshot?.current?.position),
  };
}

const expectCloseTo = (value) => expect.closeTo(value, 1);

it('stores the position of each keyword, whatever its case or symbols', async () => {
  const { refresh, readPositions } = await setUpKeywords({ texts: ['Blue Mug', 'c++', 'IŞIK'] });
  await refresh();
  expect(await readPositions()).toEqual([expectCloseTo(7.4), expectCloseTo(2), expectCloseTo(5)]);
});

it('tells a keyword without rows from one that was never fetched', async () => {
  const { runtime, site, readList } = await setUpKeywords({ texts: ['tajine'], isRefreshed: true });
  await addKeywords(runtime, site.id, ['c++']);
  expect((await readList()).keywords).toMatchObject([
    { snapshot: { current: null } },
    { snapshot: null },
  ]);
});

it('marks the figures of Bing as approximate', async () => {
  const { readList } = await setUpKeywords({ engines: ['bing'], isRefreshed: true });
  expect((await readList()).keywordWindow.isApproximate).toBe(true);
});

it('requests only a new keyword while the others are under an hour old', async () => {
  const { runtime, site, refresh, requests } = await setUpKeywords({ isRefreshed: true });
  await addKeywords(runtime, site.id, ['c++']);
  await refresh();
  expect(requests).toEqual([['c++']]);
});

it('requests every keyword again after an hour', async () => {
  const { runtime, refresh, requests } = await setUpKeywords({ isRefreshed: true });
  runtime.clock.advanceTime(HOUR_MS);
  await refresh();
  expect(requests).toEqual([['Blue Mug']]);
});

it('requests every keyword when a new one comes back with a later window', async () => {
  const { runtime, site, refresh, requests, hooks } = await setUpKeywords({ isRefreshed: true });
  await addKeywords(runtime, site.id, ['c++']);
  hooks.afterCall = (report) => (report.currentRange.endDay = '2099-01-01');
  await refresh();
  expect(requests).toEqual([['c++'], ['Blue Mug', 'c++']]);
});

it('fetches a keyword that was added during the request', async () => {
  const { runtime, site, refresh, hooks, readPositions } = await setUpKeywords();
  hooks.afterCall = () => addKeywords(runtime, site.id, ['c++']);
  await refresh();
  expect(await readPositions()).toEqual([expectCloseTo(7.4), expectCloseTo(2)]);
});

it('refreshes 100 typical keywords in at most two Search Console requests', async () => {
  const texts = Array.from({ length: 100 }, (_, index) => `handmade ceramic mugs ${index}`);
  const { account, refresh, requests } = await setUpKeywords({ texts });
  const initialRequestCount = await account.getRequestCount('google');
  await refresh();
  expect(requests).toEqual([texts]);
  expect((await account.getRequestCount('google')) - initialRequestCount).toBeLessThanOrEqual(2);
});

it('splits a list that is longer than one call allows', async () => {
  const texts = Array.from({ length: 501 }, (_, index) => `k${index}`);
  const { refresh, requests } = await setUpKeywords({ texts });
  await refresh();
  expect(requests.map((keywords) => keywords.length)).toEqual([500, 1]);
});

it('stores no batch of a long list when a later batch fails', async () => {
  const texts = Array.from({ length: 501 }, (_, index) => `k${index}`);
  const { runtime, refresh, hooks, readList } = await setUpKeywords({ texts });
  hooks.afterCall = () => runtime.network.setOnline(false);
  expect(await refresh()).toEqual({ status: 'failed', errorCode: 'offline' });
  expect((await readList()).keywordWindow).toBeNull();
});

it('keeps the stored figures when a refresh fails', async () => {
  const { account, refresh, readPositions } = await setUpKeywords({ isRefreshed: true });
  await account.setFault('quota');
  expect(await refresh({ force: true })).toEqual({ status: 'failed', errorCode: 'quotaExceeded' });
  expect(await readPositions()).toEqual([expectCloseTo(7.4)]);
});

it('brings the figures back when a deletion is undone', async () => {
  const { runtime, readList, readPositions } = await setUpKeywords({ isRefreshed: true });
  const [keyword] = (await readList()).keywords;
  await deleteKeyword(runtime, keyword.id);
  await restoreKeyword(runtime, keyword, 1);
  expect(await readPositions()).toEqual([expectCloseTo(7.4)]);
});

it('keeps the figures after a disconnect', async () => {
  const { runtime, connectionIds, readPositions } = await setUpKeywords({ isRefreshed: true });
  await disconnectAccount(runtime, connectionIds[0]);
  expect(await readPositions()).toEqual([expectCloseTo(7.4)]);
});

it('clears the figures when the domain changes', async () => {
  const { runtime, site, readPositions } = await setUpKeywords({ isRefreshed: true });
  await updateSite(runtime, site.id, { domain: 'other.example' });
  expect(await readPositions()).toEqual([undefined]);
});

it('clears the figures when the site is linked to another property', async () => {
  const { runtime, site, readPositions } = await setUpKeywords({ isRefreshed: true });
  const [link] = await listPropertyLinks(runtime.database, site.id);
  await runtime.database.runTransaction((transaction) =>
    upsertPropertyLinks(transaction, [{ ...link, propertyId: 'https://lunaceramics.example/' }])
  );
  expect(await readPositions()).toEqual([undefined]);
});
