import { DAY_MS } from '~/contracts/duration';
import { defineScenario, type Scenario, type StepContext } from '~/dev/screenshots/scenario';
import { createLuna, createOfflineSeed, createReadOnlySeed } from '~/dev/screenshots/seeds';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { createSite } from '~/lib/sites/siteStore';
import { checkSites } from '~/lib/ssl/checkSites';
import { saveSslCheck } from '~/lib/ssl/sslCheckStore';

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

/** Stores a check from `ageDays` ago of a certificate that had `daysLeft` then. */
function createCheckSeed({ ageDays = 0, daysLeft = 60, httpStatus = 200 }) {
  return async (runtime: NodeRuntime) => {
    const site = await createLuna(runtime);
    const checkedAtMs = runtime.clock.getTimeMs() - ageDays * DAY_MS;
    const result = {
      reachable: true,
      httpStatus,
      certExpiresAt: new Date(checkedAtMs + daysLeft * DAY_MS).toISOString(),
      certIssuer: 'Example CA',
      certProblem: null,
      error: null,
    };
    await runtime.database.runTransaction((transaction) =>
      saveSslCheck(transaction, site.id, result, checkedAtMs)
    );
  };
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
    name: 'error-status',
    seed: createCheckSeed({ httpStatus: 404 }),
    steps: openSheet,
  }),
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
  defineScenario({
    name: 'read-only',
    tier: 'pro',
    seed: createReadOnlySeed(createCheckSeed({ ageDays: 30, daysLeft: 10 })),
    steps: ({ page, t }) => page.getByText(t('ssl:badges.wasExpiring')).click(),
  }),
];
