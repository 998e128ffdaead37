import { defineScenario, type Scenario, type StepContext } from '~/dev/screenshots/scenario';
import { createLuna, createOfflineSeed } from '~/dev/screenshots/seeds';
import { createSite } from '~/lib/sites/siteStore';
import { checkSites } from '~/lib/ssl/checkSites';

const openSheet = ({ page, t }: StepContext<unknown>) =>
  page.getByRole('button', { name: t('ssl:badgeLabel', { status: '' }) }).click();

function defineSheetScenario(name: string, domain: string): Scenario {
  return defineScenario({
    name,
    steps: openSheet,
    async seed(runtime) {
      await checkSites(runtime, [await createSite(runtime, { domain, displayName: null })]);
    },
  });
}

export const scenarios = [
  defineSheetScenario('valid', 'lunaceramics.example'),
  defineSheetScenario('expiring', 'northside.example'),
  defineSheetScenario('expired', 'expired.example'),
  defineSheetScenario('self-signed', 'selfsigned.example'),
  defineSheetScenario('wrong-host', 'wronghost.example'),
  defineSheetScenario('incomplete-chain', 'incompletechain.example'),
  defineSheetScenario('no-https', 'httponly.example'),
  defineSheetScenario('unreachable', 'down.example'),
  defineSheetScenario('long-domain', 'anadolu-el-yapimi-seramik-ve-porselen-atolyeleri.example'),
  defineScenario({
    name: 'checking',
    seed: createLuna,
    functionFaults: { checkSsl: 'pending' },
    steps: openSheet,
  }),
  defineScenario({
    name: 'check-failed',
    seed: createLuna,
    functionFaults: { checkSsl: 'serverUnreachable' },
    steps: openSheet,
  }),
  defineScenario({
    name: 'offline',
    steps: openSheet,
    seed: createOfflineSeed(async (runtime) => checkSites(runtime, [await createLuna(runtime)])),
  }),
];
