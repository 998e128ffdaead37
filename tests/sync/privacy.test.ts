import { readUserDocuments } from '~/dev/accounts/adminFirestore';
import { createUniqueCredentials } from '~/dev/accounts/throwawayAccount';
import { FAKE_PRODUCT } from '~/dev/billing/fakeBilling';
import { createProviderAccount } from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { createAccount } from '~/lib/account/account';
import { addCompetitor } from '~/lib/competitors/competitorStore';
import { addKeywords } from '~/lib/keywords/keywordStore';
import { setLanguage } from '~/lib/preferences/preferencesStore';
import { setReportLogo } from '~/lib/report/reportSettingsStore';
import { refreshSearchFigures } from '~/lib/search/refreshSearchFigures';
import { waitUntil } from '~/tests/support/waitUntil';

import { addSite, createDevice, createSyncedDevice, waitForConvergence } from './syncDevice';

it('creates no Firestore client while sync is off, even with an account', async () => {
  const device = await createDevice();
  const getFirestore = jest.spyOn(device.firebase, 'getFirestore');

  await createAccount(device, createUniqueCredentials());
  await addKeywords(device, (await addSite(device)).id, ['mug']);
  device.restart();
  await setLanguage(device, 'tr');

  await waitUntil(() => expect(device.getEmail()).not.toBeNull());
  expect(getFirestore).not.toHaveBeenCalled();
});

describe('after a full flow', () => {
  let device, secrets;

  beforeEach(async () => {
    const synced = await createSyncedDevice();
    device = synced.device;
    const site = await addSite(device);
    const account = await createProviderAccount({ domains: [site.domain] });
    for (const engine of ['google', 'bing', 'yandex'])
      await connectStandInAccount(device, account, engine);
    await refreshSearchFigures(device, { force: true });
    await addKeywords(device, site.id, ['mug']);
    await addCompetitor(device, site.id, 'rival.example');
    await setReportLogo(device, 'data:image/png;base64,AAAA');
    await waitForConvergence(device);

    const user = device.firebase.auth.currentUser;
    const engineSecrets = [...device.secretValues.values()]
      .flatMap((json) => Object.entries(JSON.parse(json)))
      .filter(([name]) => /^(accessToken|refreshToken|apiKey)$/.test(name))
      .map(([, value]) => value);
    expect(engineSecrets).toHaveLength(5);
    const { purchaseToken } = await device.billing.getEntitlement();
    secrets = [
      ...engineSecrets,
      purchaseToken,
      synced.credentials.password,
      user.refreshToken,
      await user.getIdToken(),
    ];
  });

  it('has no token, key or entitlement in Firestore', async () => {
    const serverText = JSON.stringify(await readUserDocuments(device.getUid()));

    expect(serverText).toContain('rival.example');
    for (const text of [...secrets, FAKE_PRODUCT.id, 'isPro', 'xpiresAt', 'sc-domain']) {
      expect(serverText).not.toContain(text);
    }
  });

  it('has no token or key in SQLite', async () => {
    const databaseFile = Buffer.from(device.sqlConnection.exportBytes());

    expect(databaseFile.includes('rival.example')).toBe(true);
    expect(secrets.filter((secret) => databaseFile.includes(secret))).toEqual([]);
  });
});
