import { ENGINES } from '~/contracts/engine';
import { AGENCY_DOMAINS } from '~/dev/providers/traffic/sampleDomains';
import { addLinkedSites } from '~/dev/samples/linkedSites';
import { defineScenario, type StepContext } from '~/dev/screenshots/scenario';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { listConnections } from '~/lib/connections/connectionStore';
import { disconnectAccount } from '~/lib/connections/manageConnections';
import { refreshSites } from '~/lib/dashboard/refreshSites';
import { MAX_CACHE_AGE_MS } from '~/lib/search/refreshSearchFigures';
import type { Runtime } from '~/lib/services/runtime';
import { createSite } from '~/lib/sites/siteStore';
import { runSpeedTest } from '~/lib/speed/runSpeedTest';

const SITES = [
  { domain: 'lunaceramics.example', displayName: 'Luna Ceramics' },
  { domain: 'northside.example', displayName: 'Northside Dental' },
  { domain: 'trailnotes.example', displayName: 'Trail Notes' },
];
const EXTREME_SITES = [
  {
    domain: 'megamarket.example',
    displayName: 'Mega Market International Wholesale and Retail Group',
  },
  { domain: `${'very-long-name-'.repeat(3)}company.example`, displayName: null },
  { domain: 'kahvedukkani.example', displayName: 'Kahve Dükkanı' },
  { domain: 'newsite.example', displayName: null },
  { domain: 'down.example', displayName: null },
];

async function seedSites(runtime: Runtime) {
  const seeded = await addLinkedSites(runtime, SITES);
  await refreshSites(runtime);
  await Promise.all(seeded.sites.map((site) => runSpeedTest(runtime, { site }, 'mobile')));
  return seeded;
}

async function seedAgency(runtime: Runtime) {
  const clients = AGENCY_DOMAINS.slice(0, 5).map((domain) => ({ domain, displayName: null }));
  await addLinkedSites(runtime, [...SITES, ...clients]);
  await refreshSites(runtime);
}

const openSortSheet = ({ page, t }: StepContext<void>) =>
  page.getByRole('button', { name: t('dashboard:sort.attention.title') }).click();

export const scenarios = [
  defineScenario({ name: 'empty' }),
  defineScenario({ name: 'sites', tier: 'pro', seed: seedSites }),
  defineScenario({
    name: 'not-connected',
    seed: (runtime) => createSite(runtime, { domain: 'kahvedukkani.example', displayName: null }),
  }),
  defineScenario({
    name: 'loading',
    tier: 'pro',
    seed: (runtime) => addLinkedSites(runtime, SITES),
    functionFaults: { getDailyFigures: 'pending', checkSsl: 'pending' },
  }),
  defineScenario({
    name: 'extremes',
    tier: 'pro',
    async seed(runtime) {
      await addLinkedSites(runtime, EXTREME_SITES, { engines: ENGINES });
      await refreshSites(runtime);
    },
  }),
  defineScenario({
    name: 'offline',
    tier: 'pro',
    seed: (runtime) => seedSites(runtime).then(() => runtime.network.setOnline(false)),
  }),
  defineScenario({
    name: 'expired',
    tier: 'pro',
    async seed(runtime) {
      const { account } = await seedSites(runtime);
      await account.setFault('revoked');
      await refreshSites(runtime);
    },
  }),
  defineScenario({
    name: 'no-access',
    seed: (runtime) => addLinkedSites(runtime, SITES.slice(0, 1)),
    functionFaults: { getDailyFigures: 'noAccess' },
  }),
  defineScenario({
    name: 'refresh-failed',
    tier: 'pro',
    seed: (runtime) => seedSites(runtime).then(() => runtime.clock.advanceTime(MAX_CACHE_AGE_MS)),
    functionFaults: { getDailyFigures: 'timeout' },
  }),
  defineScenario({
    name: 'server-unreachable',
    tier: 'pro',
    seed: (runtime) => seedSites(runtime).then(() => runtime.clock.advanceTime(MAX_CACHE_AGE_MS)),
    functionFaults: { getDailyFigures: 'serverUnreachable' },
  }),
  defineScenario({
    name: 'stale-and-read-only',
    tier: 'pro',
    async seed(runtime) {
      await seedSites(runtime);
      for (const { id } of await listConnections(runtime.database))
        await disconnectAccount(runtime, id);
      runtime.billing.setTier('expired');
      await verifyEntitlement(runtime);
    },
  }),
  defineScenario({ name: 'many-sites', tier: 'pro', seed: seedAgency }),
  defineScenario({ name: 'sort-sheet', tier: 'pro', seed: seedAgency, steps: openSortSheet }),
  defineScenario({
    name: 'no-match',
    tier: 'pro',
    seed: seedAgency,
    steps: ({ page }) => page.getByRole('searchbox').fill('pottery'),
  }),
  defineScenario({ name: 'reorder', tier: 'pro', seed: seedAgency, url: '/sites/reorder' }),
];
