import { defineScenario } from '~/dev/screenshots/scenario';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { detectSitePlatform } from '~/lib/platform/detectSitePlatform';
import type { Site } from '~/lib/sites/site';
import { createSite } from '~/lib/sites/siteStore';

const url = (site: Site) => `/sites/${site.id}/setup-guide`;

function seedSite(domain: string) {
  return async (runtime: NodeRuntime) => {
    const site = await createSite(runtime, { domain, displayName: null });
    await detectSitePlatform(runtime, site);
    return site;
  };
}

const seed = seedSite('lunaceramics.example');

export const scenarios = [
  defineScenario({ name: 'shopify', seed, url }),
  defineScenario({ name: 'not-detected', seed: seedSite('down.example'), url }),
  defineScenario({
    name: 'dns',
    seed: seedSite('anadolu-el-yapimi-seramik-ve-porselen-atolyeleri-birligi.example'),
    url,
    steps: ({ page, t }) => page.getByRole('radio', { name: t('setupGuide:methods.dns') }).click(),
  }),
  defineScenario({
    name: 'platform-picker',
    seed,
    url,
    steps: ({ page, t }) => page.getByText(t('setupGuide:picker.change')).click(),
  }),
];
