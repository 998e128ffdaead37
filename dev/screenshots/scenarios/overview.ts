import { DAY_MS } from '~/contracts/duration';
import { ENGINES, type Engine } from '~/contracts/engine';
import { addLinkedSites } from '~/dev/samples/linkedSites';
import { defineScenario, type Scenario, type StepContext } from '~/dev/screenshots/scenario';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { runAudit } from '~/lib/audit/runAudit';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { listConnections } from '~/lib/connections/connectionStore';
import { disconnectAccount } from '~/lib/connections/manageConnections';
import { refreshSites } from '~/lib/dashboard/refreshSites';
import { MAX_CACHE_AGE_MS } from '~/lib/search/refreshSearchFigures';
import type { Site } from '~/lib/sites/site';
import { createSite, type SiteInput } from '~/lib/sites/siteStore';
import { runSpeedTest } from '~/lib/speed/runSpeedTest';

const LUNA = { domain: 'lunaceramics.example', displayName: 'Luna Ceramics' };

async function seedSite(
  runtime: NodeRuntime,
  input: SiteInput = LUNA,
  engines: readonly Engine[] = ['google']
) {
  const seeded = await addLinkedSites(runtime, [input], { engines });
  await refreshSites(runtime);
  return seeded;
}

async function seedCheckedSite(runtime: NodeRuntime, input: SiteInput = LUNA, engines?: Engine[]) {
  const { site } = await seedSite(runtime, input, engines);
  await Promise.all([runAudit(runtime, { site }), runSpeedTest(runtime, { site }, 'mobile')]);
  return { site };
}

function defineOverview(scenario: Scenario<{ site: Site }>) {
  return defineScenario<{ site: Site }>({
    tier: 'pro',
    seed: seedSite,
    url: ({ site }) => `/sites/${site.id}`,
    ...scenario,
  });
}

const pressButton = ({ page }: StepContext<unknown>, name: string) =>
  page.getByRole('button', { name }).first().click();
const pressRadio = ({ page }: StepContext<unknown>, name: string) =>
  page.getByRole('radio', { name }).first().click();

export const scenarios = [
  defineOverview({ name: 'rise', seed: seedCheckedSite }),
  defineOverview({
    name: 'drop',
    seed: (runtime) =>
      seedCheckedSite(runtime, { domain: 'northside.example', displayName: 'Northside Dental' }),
  }),
  defineOverview({
    name: 'all-clear',
    // With Google linked, an opportunity would be the next action.
    seed: (runtime) =>
      seedCheckedSite(runtime, { domain: 'trailnotes.example', displayName: 'Trail Notes' }, [
        'bing',
      ]),
  }),
  ...['kahvedukkani', 'megamarket', 'newsite'].map((name) =>
    defineOverview({
      name,
      seed: (runtime) => seedSite(runtime, { domain: `${name}.example`, displayName: null }),
    })
  ),
  defineOverview({ name: 'all-engines', seed: (runtime) => seedSite(runtime, LUNA, ENGINES) }),
  defineOverview({
    name: 'bing',
    seed: (runtime) => seedSite(runtime, LUNA, ENGINES),
    steps: (context) => pressRadio(context, 'Bing'),
  }),
  defineOverview({
    name: 'year',
    async steps(context) {
      await pressButton(context, context.t('search:chart.periods.month'));
      await pressRadio(context, context.t('search:chart.periods.year'));
    },
  }),
  defineOverview({
    name: 'position',
    async steps(context) {
      await pressButton(context, context.t('search:chart.chooseMetric'));
      await pressRadio(context, context.t('search:metrics.position.title'));
    },
  }),
  defineOverview({
    name: 'scrubbing',
    steps: ({ page }) => page.getByRole('slider').first().click(),
  }),
  defineOverview({
    name: 'metric-choice-sheet',
    steps: (context) => pressButton(context, context.t('search:chart.chooseMetric')),
  }),
  defineOverview({
    name: 'period-sheet',
    steps: (context) => pressButton(context, context.t('search:chart.periods.month')),
  }),
  defineOverview({
    name: 'metric-sheet',
    steps: (context) => pressButton(context, context.t('common:metrics.position')),
  }),
  defineOverview({
    name: 'headline-sheet',
    steps: (context) => pressButton(context, context.t('common:lastUpdated', { time: '' })),
  }),
  defineOverview({
    name: 'not-connected',
    seed: async (runtime) => ({ site: await createSite(runtime, LUNA) }),
  }),
  defineOverview({
    name: 'not-connected-with-scores',
    async seed(runtime) {
      const site = await createSite(runtime, { domain: 'kahvedukkani.example', displayName: null });
      await Promise.all([runAudit(runtime, { site }), runSpeedTest(runtime, { site }, 'mobile')]);
      return { site };
    },
  }),
  defineOverview({
    name: 'loading',
    seed: (runtime) => addLinkedSites(runtime, [LUNA]),
    functionFaults: { getDailyFigures: 'pending' },
  }),
  defineOverview({
    name: 'no-access',
    seed: (runtime) => addLinkedSites(runtime, [LUNA]),
    functionFaults: { getDailyFigures: 'noAccess', getInsights: 'noAccess' },
  }),
  defineOverview({
    name: 'quota',
    seed: (runtime) => seedSite(runtime).finally(() => runtime.clock.advanceTime(MAX_CACHE_AGE_MS)),
    functionFaults: { getDailyFigures: 'quotaExceeded' },
  }),
  defineOverview({
    name: 'server-unreachable',
    seed: (runtime) => addLinkedSites(runtime, [LUNA], { engines: ENGINES }),
    functionFaults: { getDailyFigures: 'serverUnreachable', getInsights: 'serverUnreachable' },
  }),
  defineOverview({
    name: 'offline',
    seed: (runtime) => seedSite(runtime).finally(() => runtime.network.setOnline(false)),
  }),
  defineOverview({
    name: 'expired',
    async seed(runtime) {
      const { site, account } = await seedSite(runtime);
      await account.setFault('revoked');
      await refreshSites(runtime);
      return { site };
    },
  }),
  defineOverview({
    name: 'stale',
    async seed(runtime) {
      const { site } = await seedSite(runtime);
      for (const { id } of await listConnections(runtime.database))
        await disconnectAccount(runtime, id);
      return { site };
    },
  }),
  defineOverview({
    name: 'read-only',
    async seed(runtime) {
      await createSite(runtime, { domain: 'trailnotes.example', displayName: null });
      const { site } = await seedSite(runtime);
      runtime.billing.setTier('expired');
      await verifyEntitlement(runtime);
      runtime.clock.advanceTime(30 * DAY_MS);
      return { site };
    },
  }),
];
