import { addLinkedSites } from '~/dev/samples/linkedSites';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import { findInsights } from '~/lib/insights/insightsStore';
import { refreshInsights } from '~/lib/insights/refreshInsights';
import { readKeywordList } from '~/lib/keywords/keywordFiguresStore';
import { addKeywords } from '~/lib/keywords/keywordStore';
import { refreshKeywords } from '~/lib/keywords/refreshKeywords';
import { getSearchTaskKey, refreshSearchFigures } from '~/lib/search/refreshSearchFigures';
import { listEngineSeries } from '~/lib/search/seriesStore';
import { createRuntime } from '~/lib/services/runtime';
import { deleteSite, updateSite } from '~/lib/sites/siteStore';
import { createTestRuntime } from '~/tests/support/testRuntime';
import { waitUntil } from '~/tests/support/waitUntil';

const DOMAIN = 'shop.example';
const FUNCTION_NAMES = ['getDailyFigures', 'getInsights', 'getKeywordFigures'];
const NO_FIGURES = { series: null, keywordWindow: null, insights: null };

let runtime, link;

beforeEach(async () => {
  runtime = await createTestRuntime();
  const { site } = await addLinkedSites(runtime, [{ domain: DOMAIN, displayName: null }], {
    overrides: { [DOMAIN]: { queryCount: 0, keywords: { mug: { current: {} } } } },
  });
  await addKeywords(runtime, site.id, ['mug']);
  [link] = await listPropertyLinks(runtime.database);
});

afterEach(() => jest.restoreAllMocks());

/** Runs the search, keyword and insights refreshes together, and resolves to their final states. */
function refreshAll(appRuntime, options) {
  return Promise.all([
    refreshSearchFigures(appRuntime, options).then(() =>
      appRuntime.tasks.getState(getSearchTaskKey(link))
    ),
    refreshKeywords(appRuntime, link, options),
    refreshInsights(appRuntime, link.siteId, options),
  ]);
}

async function readFigures({ database }) {
  const [series = null] = await listEngineSeries(database, {});
  const { keywordWindow } = await readKeywordList(database, link.siteId, 'google');
  return { series, keywordWindow, insights: await findInsights(database, link.siteId, 'recent') };
}

/** Starts the refreshes, and resolves once the request of each is in flight and held there. */
async function startRefreshes(options) {
  const sendRequest = globalThis.fetch;
  const requests = [];
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
    const name = FUNCTION_NAMES.find((functionName) => url.endsWith(functionName));
    if (!name) return sendRequest(url, init);
    return new Promise((resolve, reject) =>
      requests.push({ name, reject, complete: () => resolve(sendRequest(url, init)) })
    );
  });
  const states = refreshAll(runtime, options);
  await waitUntil(() => expect(requests.map(({ name }) => name).sort()).toEqual(FUNCTION_NAMES));
  fetchSpy.mockRestore();

  return {
    completeRequests() {
      for (const { complete } of requests) complete();
      return states;
    },
    resetConnections() {
      for (const { reject } of requests) reject(new TypeError('Network request failed'));
      return states;
    },
  };
}

const expectEveryState = (states, expected) => expect(states).toEqual(Array(3).fill(expected));

it('keeps the stored figures when the network is cut during a refresh', async () => {
  await refreshAll(runtime);
  const expected = await readFigures(runtime);
  const { resetConnections } = await startRefreshes({ force: true });

  runtime.network.setOnline(false);

  expectEveryState(await resetConnections(), { status: 'failed', errorCode: 'offline' });
  expect(await readFigures(runtime)).toEqual(expected);
});

it('fails when the server ends during a refresh, and recovers on the next one', async () => {
  const { resetConnections } = await startRefreshes();

  expectEveryState(await resetConnections(), { status: 'failed', errorCode: 'serverUnreachable' });

  expectEveryState(await refreshAll(runtime), { status: 'idle' });
  expect(Object.values(await readFigures(runtime))).not.toContain(null);
});

it('fetches the figures after a restart during their first refresh', async () => {
  const { resetConnections } = await startRefreshes();

  const restartedRuntime = await createRuntime(runtime);
  await refreshAll(restartedRuntime);

  expect(Object.values(await readFigures(restartedRuntime))).not.toContain(null);
  await resetConnections();
});

it.each([
  ['is deleted', () => deleteSite(runtime, link.siteId)],
  ['changes domain', () => updateSite(runtime, link.siteId, { domain: 'other.example' })],
])('drops the results when the site %s during a refresh', async (_name, changeSite) => {
  const { completeRequests } = await startRefreshes();

  await changeSite();

  expectEveryState(await completeRequests(), { status: 'idle' });
  expect(await readFigures(runtime)).toEqual(NO_FIGURES);
});

it('sends no request for a second pull during a refresh', async () => {
  const { completeRequests } = await startRefreshes({ force: true });
  const call = jest.spyOn(runtime.backend, 'call');

  await Promise.all([refreshAll(runtime, { force: true }), completeRequests()]);

  expect(call).not.toHaveBeenCalled();
});
