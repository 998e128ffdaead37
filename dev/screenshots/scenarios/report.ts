import { createReportSite, SAMPLE_LOGO } from '~/dev/samples/reportSite';
import { defineScenario } from '~/dev/screenshots/scenario';
import { createLapsedSeed, createLuna, createOfflineSeed } from '~/dev/screenshots/seeds';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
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
    seed: createOfflineSeed(createLapsedSeed(seedWithLogo)),
    url: getReportUrl,
  }),
  defineScenario({
    name: 'note-too-long',
    seed: createLuna,
    url: getReportUrl,
    steps: ({ page, t }) =>
      page.getByLabel(t('report:note.label')).fill('Traffic grew again. '.repeat(60)),
  }),
];
