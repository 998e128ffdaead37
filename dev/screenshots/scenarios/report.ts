import { createReportSite, SAMPLE_LOGO } from '~/dev/samples/reportSite';
import { defineScenario } from '~/dev/screenshots/scenario';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { setReportLogo } from '~/lib/report/reportSettingsStore';
import type { Site } from '~/lib/sites/site';

const getReportUrl = (site: Site) => `/sites/${site.id}/report`;

async function seedWithLogo(runtime: NodeRuntime) {
  await setReportLogo(runtime, SAMPLE_LOGO);
  return createReportSite(runtime, { keywords: ['blue mug'], competitorCount: 2 });
}

export const scenarios = [
  defineScenario({ name: 'free', seed: (runtime) => createReportSite(runtime), url: getReportUrl }),
  defineScenario({ name: 'pro', tier: 'pro', seed: seedWithLogo, url: getReportUrl }),
  defineScenario({
    name: 'lapsed-offline',
    tier: 'pro',
    async seed(runtime) {
      const site = await seedWithLogo(runtime);
      runtime.billing.setTier('expired');
      await verifyEntitlement(runtime);
      runtime.network.setOnline(false);
      return site;
    },
    url: getReportUrl,
  }),
];
