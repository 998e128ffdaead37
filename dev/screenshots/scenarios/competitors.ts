import { defineScenario, type Scenario, type StepContext } from '~/dev/screenshots/scenario';
import { createLapsedSeed, createLuna, createOfflineSeed } from '~/dev/screenshots/seeds';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { seedComparison } from '~/dev/speed/sampleComparison';
import { addCompetitor } from '~/lib/competitors/competitorStore';
import type { Site } from '~/lib/sites/site';

const FEW_DOMAINS = ['clayandco.example', 'kilnhouse.example', 'mudworks.example'];
const LONG_DOMAIN = 'handmade-ceramics-and-stoneware-from-the-north-coast.example';
const MANY_DOMAINS = [
  LONG_DOMAIN,
  ...Array.from({ length: 19 }, (_, index) => `${'bcdfghjklmnprstvwyz'[index]}-pottery.example`),
];

function createSeed(domains: string[]) {
  return async (runtime: NodeRuntime) => {
    const site = await createLuna(runtime);
    await seedComparison(runtime, site, domains);
    return site;
  };
}
const seedFew = createSeed(FEW_DOMAINS);
const seedMany = createSeed(MANY_DOMAINS);

function defineCompetitorScenario(scenario: Omit<Scenario<Site>, 'url'>): Scenario {
  return defineScenario({
    tier: 'pro',
    url: (site) => `/sites/${site.id}/competitors`,
    ...scenario,
  });
}

const runAll = ({ page, t }: StepContext<Site>) =>
  page.getByRole('button', { name: t('competitors:run.all') }).click();
const openRow = ({ page }: StepContext<Site>) =>
  page.getByRole('button', { name: /^kilnhouse\.example, / }).click();

export const scenarios = [
  defineCompetitorScenario({ name: 'loading', seed: createLuna, pendingRead: 'FROM competitors' }),
  defineCompetitorScenario({ name: 'locked', tier: 'free', seed: createLuna }),
  defineCompetitorScenario({ name: 'empty', seed: createLuna }),
  defineCompetitorScenario({ name: 'table', seed: seedFew }),
  defineCompetitorScenario({ name: 'twenty', seed: seedMany }),
  defineCompetitorScenario({
    name: 'untested',
    async seed(runtime) {
      const site = await createLuna(runtime);
      await addCompetitor(runtime, site.id, LONG_DOMAIN);
      return site;
    },
  }),
  defineCompetitorScenario({
    name: 'add-duplicate',
    seed: seedFew,
    async steps({ page, t }) {
      await page.getByRole('button', { name: t('competitors:add.open') }).click();
      await page.getByLabel(t('competitors:add.label')).fill('www.kilnhouse.example');
      await page.getByRole('button', { name: t('common:add'), exact: true }).click();
    },
  }),
  defineCompetitorScenario({
    name: 'running',
    seed: seedMany,
    functionFaults: { auditSite: 'pending' },
    steps: runAll,
  }),
  defineCompetitorScenario({
    name: 'failed',
    seed: seedFew,
    functionFaults: { auditSite: 'siteBlocked', measureSpeed: 'quotaExceeded' },
    steps: runAll,
  }),
  defineCompetitorScenario({ name: 'row-sheet', seed: seedFew, steps: openRow }),
  defineCompetitorScenario({
    name: 'row-sheet-failed',
    seed: seedFew,
    functionFaults: { auditSite: 'siteBlocked', measureSpeed: 'quotaExceeded' },
    async steps(context) {
      await runAll(context);
      await openRow(context);
    },
  }),
  defineCompetitorScenario({
    name: 'remove',
    seed: seedFew,
    async steps(context) {
      await openRow(context);
      const name = context.t('competitors:details.remove');
      await context.page.getByRole('button', { name }).click();
    },
  }),
  defineCompetitorScenario({ name: 'offline', seed: createOfflineSeed(seedFew) }),
  defineCompetitorScenario({ name: 'read-only', seed: createLapsedSeed(seedFew) }),
];
