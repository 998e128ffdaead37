import { createSampleSpeedResult } from '~/dev/speed/sampleComparison';
import { addCompetitor } from '~/lib/competitors/competitorStore';
import { createSite, updateSite } from '~/lib/sites/siteStore';
import { createTestRuntime } from '~/tests/support/testRuntime';

import { runSpeedTest } from './runSpeedTest';
import { listLatestSpeedScores, listSpeedRuns, MAX_SITE_RUN_COUNT } from './speedRunStore';

let runtime;
let site;

beforeEach(async () => {
  runtime = await createTestRuntime({ tier: 'pro' });
  site = await createSite(runtime, { domain: 'lunaceramics.example', displayName: null });
});

function runWithScore(score, { strategy = 'mobile', competitor } = {}) {
  const call = async (_, { domain }) => ({ ...createSampleSpeedResult(domain), score });
  return runSpeedTest({ ...runtime, backend: { call } }, { site, competitor }, strategy);
}

async function listScores(strategy = 'mobile') {
  return (await listSpeedRuns(runtime.database, site.id, strategy)).map(({ score }) => score);
}

const countRuns = async () => (await runtime.database.getAll('SELECT id FROM speed_runs')).length;

it('stores the result of the function', async () => {
  await runSpeedTest(runtime, { site }, 'mobile');

  expect(await listSpeedRuns(runtime.database, site.id, 'mobile')).toMatchObject([
    { score: 82, lab: { lcp: 3100 }, field: { metrics: { inp: 160 } } },
  ]);
});

it('keeps the earlier result when a run fails', async () => {
  await runWithScore(70);
  runtime.network.setOnline(false);

  const state = await runSpeedTest(runtime, { site }, 'mobile');

  expect(state).toEqual({ status: 'failed', errorCode: 'offline' });
  expect(await listScores()).toEqual([70]);
});

it('clears the history when the domain changes', async () => {
  await runWithScore(70);
  await updateSite(runtime, site.id, { domain: 'other.example' });
  expect(await countRuns()).toBe(0);
});

it('bounds the history of one strategy without touching the other', async () => {
  await runWithScore(99, { strategy: 'desktop' });
  for (let score = 0; score <= MAX_SITE_RUN_COUNT; score++) await runWithScore(score);

  const scores = await listScores();
  expect([scores.length, scores[0], scores.at(-1)]).toEqual([MAX_SITE_RUN_COUNT, 30, 1]);
  expect(await listScores('desktop')).toEqual([99]);
});

it("keeps only a competitor's latest run, outside the site's history", async () => {
  const competitor = await addCompetitor(runtime, site.id, 'rival.example');
  await runWithScore(40, { competitor });
  await runWithScore(41, { competitor });

  expect(await countRuns()).toBe(1);
  expect(await listLatestSpeedScores(runtime.database)).toEqual([]);
});

it('gives the Dashboard the mobile score before a newer desktop one', async () => {
  await runWithScore(60);
  await runWithScore(95, { strategy: 'desktop' });
  expect(await listLatestSpeedScores(runtime.database)).toMatchObject([{ score: 60 }]);
});

it('gives the Dashboard the desktop score when there is no mobile run', async () => {
  await runWithScore(95, { strategy: 'desktop' });
  expect(await listLatestSpeedScores(runtime.database)).toMatchObject([
    { siteId: site.id, strategy: 'desktop', score: 95 },
  ]);
});
