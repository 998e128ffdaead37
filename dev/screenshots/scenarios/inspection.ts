import { createProviderAccount, type ProviderFault } from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { defineScenario, type Scenario, type StepContext } from '~/dev/screenshots/scenario';
import { createLuna, createOfflineSeed, createReadOnlySeed } from '~/dev/screenshots/seeds';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { runAudit } from '~/lib/audit/runAudit';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import { disconnectAccount } from '~/lib/connections/manageConnections';
import { runInspection } from '~/lib/inspection/runInspection';
import type { Site } from '~/lib/sites/site';
import { createSite } from '~/lib/sites/siteStore';

const DOMAIN = 'lunaceramics.example';
const LONG_DOMAIN = 'the-handmade-stoneware-and-porcelain-studio-of-north.example';
const LONG_PATH =
  '/collections/çay-fincanları/products/hand-thrown-speckled-stoneware-mug-with-ash-glaze-copy?variant=4410294';
const HISTORY_PATHS = ['/missing-page', '/thank-you', '/products/dune-mug-copy', '/about', '/'];

const url = (site: Site) => `/sites/${site.id}/inspect`;

interface SeedOptions {
  domain?: string;
  paths?: string[];
  fault?: ProviderFault;
}

function createSeed({ domain = DOMAIN, paths = [], fault }: SeedOptions = {}) {
  return async (runtime: NodeRuntime): Promise<Site> => {
    const displayName = domain === DOMAIN ? 'Luna Ceramics' : null;
    const site = await createSite(runtime, { domain, displayName });
    const account = await createProviderAccount({ domains: [domain] });
    await connectStandInAccount(runtime, account);
    await runAudit(runtime, { site });
    for (const link of await listPropertyLinks(runtime.database, site.id)) {
      for (const path of paths) {
        const pageUrl = new URL(path, `https://${domain}`).href;
        await runInspection(runtime, { site, link, url: pageUrl, language: 'en' });
      }
    }
    if (fault) await account.setFault(fault);
    return site;
  };
}

const seedHistory = createSeed({ paths: HISTORY_PATHS });

function createSubmitStep(address: string) {
  return async ({ page, t }: StepContext<Site>) => {
    const field = page.getByRole('textbox', { name: t('inspection:form.label') });
    await field.fill(address);
    await field.press('Enter');
  };
}

function defineResultScenario(name: string, address: string, options?: SeedOptions): Scenario {
  return defineScenario({ name, url, seed: createSeed(options), steps: createSubmitStep(address) });
}

export const scenarios = [
  defineScenario({ name: 'loading', seed: createLuna, url, pendingRead: 'FROM url_inspections' }),
  defineScenario({ name: 'no-google', seed: createLuna, url }),
  defineScenario({ name: 'first-use', seed: createSeed(), url }),
  defineScenario({ name: 'history', seed: seedHistory, url }),
  defineResultScenario('outside-property', `${DOMAIN}.evil.example/about`),
  defineResultScenario('indexed', '/about', { paths: ['/about', '/about'] }),
  defineResultScenario('never-crawled', '/new-collection'),
  defineResultScenario('canonical-mismatch', '/products/dune-mug-copy'),
  defineResultScenario('server-error', '/error'),
  defineResultScenario('long-url', LONG_PATH, { domain: LONG_DOMAIN }),
  defineScenario({
    name: 'long-history',
    seed: createSeed({ domain: LONG_DOMAIN, paths: [LONG_PATH, '/cart', '/shop?page=2'] }),
    url,
  }),
  defineScenario({
    name: 'running',
    seed: createSeed(),
    url,
    functionFaults: { inspectUrl: 'pending' },
    steps: createSubmitStep('/about'),
  }),
  defineResultScenario('daily-quota', '/about', { fault: 'quota' }),
  defineResultScenario('no-access', '/about', { paths: ['/about'], fault: 'noAccess' }),
  defineScenario({
    name: 'expired',
    seed: createSeed({ paths: HISTORY_PATHS, fault: 'revoked' }),
    url,
    steps: ({ page, t }) =>
      page.getByText(t('connections:reconnect.action'), { exact: true }).waitFor(),
  }),
  defineScenario({
    name: 'disconnected',
    url,
    async seed(runtime) {
      const site = await seedHistory(runtime);
      for (const { connectionId } of await listPropertyLinks(runtime.database, site.id)) {
        await disconnectAccount(runtime, connectionId);
      }
      return site;
    },
  }),
  defineScenario({ name: 'offline', url, seed: createOfflineSeed(seedHistory) }),
  defineScenario({ name: 'read-only', tier: 'pro', url, seed: createReadOnlySeed(seedHistory) }),
];
