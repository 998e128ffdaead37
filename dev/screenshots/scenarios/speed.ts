import { DAY_MS } from '~/contracts/duration';
import { defineScenario, type Scenario, type StepContext } from '~/dev/screenshots/scenario';
import { createLuna, createOfflineSeed, createReadOnlySeed } from '~/dev/screenshots/seeds';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { createSampleSpeedResult } from '~/dev/speed/sampleComparison';
import type { Site } from '~/lib/sites/site';
import { createSite } from '~/lib/sites/siteStore';
import { runSpeedTest } from '~/lib/speed/runSpeedTest';
import { insertSpeedRun } from '~/lib/speed/speedRunStore';

const WEEK_MS = 7 * DAY_MS;
const EARLIER_SCORES = [61, 64, 63, 72, 70, 76];

const url = (site: Site) => `/sites/${site.id}/speed`;

async function seedLuna(runtime: NodeRuntime): Promise<Site> {
  const site = await createLuna(runtime);
  await runtime.database.runTransaction(async (transaction) => {
    for (const [index, score] of EARLIER_SCORES.entries()) {
      await insertSpeedRun(transaction, {
        ...createSampleSpeedResult(site.domain),
        score,
        siteId: site.id,
        competitorId: null,
        strategy: 'mobile',
        ranAtMs: runtime.clock.getTimeMs() - (EARLIER_SCORES.length - index) * WEEK_MS,
      });
    }
  });
  await runSpeedTest(runtime, { site }, 'mobile');
  await runSpeedTest(runtime, { site }, 'desktop');
  return site;
}

function defineResultScenario(name: string, domain: string): Scenario {
  return defineScenario({
    name,
    url,
    async seed(runtime) {
      const site = await createSite(runtime, { domain, displayName: null });
      await runSpeedTest(runtime, { site }, 'mobile');
      return site;
    },
  });
}

const startRun = ({ page, t }: StepContext<Site>) =>
  page.getByRole('button', { name: t('speed:run.start') }).click();

export const scenarios = [
  defineScenario({ name: 'loading', seed: createLuna, url, pendingRead: 'lab_json AS labJson' }),
  defineScenario({ name: 'empty', seed: createLuna, url }),
  defineScenario({ name: 'result', seed: seedLuna, url }),
  defineResultScenario('no-real-user-data', 'northside.example'),
  defineResultScenario('real-user-data-failed', 'cruxdown.example'),
  defineResultScenario('no-score', 'noscore.example'),
  defineResultScenario('perfect', 'newsite.example'),
  defineResultScenario('huge-numbers', 'megamarket.example'),
  defineScenario({
    name: 'desktop',
    seed: seedLuna,
    url,
    steps: ({ page, t }) => page.getByRole('radio', { name: t('speed:strategy.desktop') }).click(),
  }),
  defineScenario({
    name: 'metric-sheet',
    seed: seedLuna,
    url,
    steps: ({ page, t }) => page.getByRole('button', { name: t('speed:metric.inp.name') }).click(),
  }),
  defineScenario({
    name: 'score-sheet',
    seed: seedLuna,
    url,
    steps: ({ page, t }) => page.getByText(t('speed:score.verdict.needsWork')).click(),
  }),
  defineScenario({
    name: 'first-run',
    seed: createLuna,
    url,
    functionFaults: { measureSpeed: 'pending' },
    steps: startRun,
  }),
  defineScenario({
    name: 'running',
    seed: seedLuna,
    url,
    functionFaults: { measureSpeed: 'pending' },
    steps: startRun,
  }),
  defineScenario({
    name: 'page-error',
    seed: createLuna,
    url,
    functionFaults: { measureSpeed: 'pageNotRendered' },
    steps: startRun,
  }),
  defineScenario({
    name: 'quota',
    seed: seedLuna,
    url,
    functionFaults: { measureSpeed: 'quotaExceeded' },
    steps: startRun,
  }),
  defineScenario({ name: 'offline', url, seed: createOfflineSeed(seedLuna) }),
  defineScenario({ name: 'read-only', tier: 'pro', url, seed: createReadOnlySeed(seedLuna) }),
];
