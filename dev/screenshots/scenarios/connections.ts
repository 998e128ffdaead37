import { ENGINES } from '~/contracts/engine';
import {
  AGENCY_ACCOUNT_ID,
  createProviderAccount,
  getProviderAccount,
} from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { defineScenario } from '~/dev/screenshots/scenario';
import { createLuna, createOfflineSeed } from '~/dev/screenshots/seeds';
import { saveOAuthRequest } from '~/lib/connections/oauthRequestStore';
import { fetchProperties } from '~/lib/connections/propertyLinks';
import type { Runtime } from '~/lib/services/runtime';
import { createSite } from '~/lib/sites/siteStore';

const LONG_DOMAIN = 'magaza.anadoluseramikveporselen.atolyeleribirligi.example';

async function connectSite(runtime: Runtime, domain = 'lunaceramics.example') {
  const site = await createSite(runtime, { domain, displayName: 'Luna Ceramics' });
  const connectionId = await connectStandInAccount(runtime, getProviderAccount());
  return { siteId: site.id, connectionId };
}

async function connectAllEngines(runtime: Runtime) {
  await createSite(runtime, { domain: 'lunaceramics.example', displayName: 'Luna Ceramics' });
  await createSite(runtime, { domain: 'trailnotes.example', displayName: 'Trail Notes' });
  const account = await createProviderAccount({
    domains: ['lunaceramics.example', 'trailnotes.example'],
  });
  let connectionId = '';
  for (const engine of ENGINES)
    connectionId = await connectStandInAccount(runtime, account, engine);
  await account.setFault('revoked', 'yandex');
  await fetchProperties(runtime, connectionId).catch(() => undefined);
  return connectionId;
}

const getPickerUrl = ({ siteId, connectionId }: { siteId: string; connectionId: string }) =>
  `/sites/${siteId}/link?connectionId=${connectionId}`;
const connectAgency = (runtime: Runtime) =>
  connectStandInAccount(runtime, getProviderAccount(AGENCY_ACCOUNT_ID));

export const scenarios = [
  defineScenario({ name: 'empty', url: '/settings/connections' }),
  defineScenario({
    name: 'list',
    tier: 'pro',
    seed: connectAllEngines,
    url: '/settings/connections',
  }),
  defineScenario({
    name: 'account-expired',
    tier: 'pro',
    seed: connectAllEngines,
    url: (connectionId) => `/settings/connections/${connectionId}`,
  }),
  defineScenario({
    name: 'disconnect',
    seed: connectSite,
    url: ({ connectionId }) => `/settings/connections/${connectionId}`,
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('connections:detail.disconnect') }).click(),
  }),
  defineScenario({
    name: 'chooser',
    seed: connectSite,
    url: ({ siteId }) => `/connect?siteId=${siteId}`,
  }),
  defineScenario({
    name: 'bing-invalid-key',
    url: '/connect/bing',
    async steps({ page, t }) {
      await page.getByLabel(t('connections:bing.key')).fill('0123456789abcdef');
      await page.getByRole('button', { name: t('connections:bing.save') }).click();
    },
  }),
  defineScenario({ name: 'chooser-offline', seed: createOfflineSeed(createLuna), url: '/connect' }),
  defineScenario({
    name: 'finishing-sign-in',
    seed: (runtime) =>
      saveOAuthRequest(runtime, {
        engine: 'google',
        state: 'state',
        codeVerifier: '',
        options: {},
      }),
    url: '/connect/return?code=code&returnedState=state',
    functionFaults: { oauthExchange: 'pending' },
  }),
  defineScenario({
    name: 'picker-long-names',
    async seed(runtime) {
      const site = await createSite(runtime, { domain: LONG_DOMAIN, displayName: null });
      const prefixes = [`https://www.${LONG_DOMAIN}/koleksiyonlar/`];
      const account = await createProviderAccount({ domains: [LONG_DOMAIN], prefixes });
      return { siteId: site.id, connectionId: await connectStandInAccount(runtime, account) };
    },
    url: getPickerUrl,
  }),
  defineScenario({ name: 'picker', seed: connectSite, url: getPickerUrl }),
  defineScenario({
    name: 'picker-loading',
    seed: connectSite,
    url: getPickerUrl,
    functionFaults: { listProperties: 'pending' },
  }),
  defineScenario({
    name: 'picker-quota',
    seed: connectSite,
    url: getPickerUrl,
    functionFaults: { listProperties: 'quotaExceeded' },
  }),
  defineScenario({
    name: 'picker-no-match',
    seed: (runtime) => connectSite(runtime, 'unverified-shop.example'),
    url: getPickerUrl,
  }),
  defineScenario({ name: 'import-connect', url: '/sites/import' }),
  defineScenario({ name: 'import', tier: 'pro', seed: connectAgency, url: '/sites/import' }),
  defineScenario({ name: 'import-free', seed: connectAgency, url: '/sites/import' }),
  defineScenario({
    name: 'import-nothing-new',
    seed: async (runtime) => connectStandInAccount(runtime, await createProviderAccount()),
    url: '/sites/import',
  }),
  defineScenario({
    name: 'import-failed',
    seed: connectAgency,
    url: '/sites/import',
    functionFaults: { listProperties: 'providerUnavailable' },
  }),
];
