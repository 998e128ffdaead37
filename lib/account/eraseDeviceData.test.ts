import { readEntitlement } from '~/lib/billing/entitlementStore';
import { addKeywords } from '~/lib/keywords/keywordStore';
import {
  completeOnboarding,
  readPreferences,
  setLanguage,
} from '~/lib/preferences/preferencesStore';
import { createSite } from '~/lib/sites/siteStore';
import { checkSites } from '~/lib/ssl/checkSites';
import { sleep } from '~/lib/time/sleep';
import { createTestRuntime } from '~/tests/support/testRuntime';
import { waitUntil } from '~/tests/support/waitUntil';

import { eraseDeviceData } from './eraseDeviceData';

it('empties every table, including one that it has never heard of', async () => {
  const runtime = await createTestRuntime();
  runtime.network.setOnline(false);
  const site = await createSite(runtime, { domain: 'shop.example', displayName: null });
  await addKeywords(runtime, site.id, ['mug']);
  await completeOnboarding(runtime);
  await runtime.sqlConnection.execAsync('CREATE TABLE future_results AS SELECT 1 AS value');

  await eraseDeviceData(runtime);

  for (const table of ['sites', 'keywords', 'pending_changes', 'settings', 'future_results']) {
    expect(await runtime.database.getAll(`SELECT * FROM ${table}`)).toEqual([]);
  }
});

it('removes the secrets and files, and signs out', async () => {
  const runtime = await createTestRuntime();
  await runtime.backend.ensureUser();
  await runtime.secrets.setItem('connection', 'secret');
  await runtime.documents.printPdf('', 'report.pdf');

  await eraseDeviceData(runtime);

  expect([...runtime.secretValues, ...runtime.documents.printedPdfs]).toEqual([]);
  expect(runtime.firebase.auth.currentUser).toBeNull();
});

it('lets no running task write afterwards', async () => {
  const runtime = await createTestRuntime();
  const task = runtime.tasks.run('slow', async () => {
    await sleep(50);
    await setLanguage(runtime, 'tr');
  });

  await eraseDeviceData(runtime);
  await task;

  expect(await readPreferences(runtime.database)).toMatchObject({ language: null });
});

it('gets a subscription back from the store', async () => {
  const runtime = await createTestRuntime({ tier: 'pro' });

  await eraseDeviceData(runtime);

  await waitUntil(async () =>
    expect(await readEntitlement(runtime.database)).toMatchObject({ isPro: true })
  );
});

it('cancels an SSL check in flight instead of waiting for it', async () => {
  const runtime = await createTestRuntime();
  const site = await createSite(runtime, { domain: 'shop.example', displayName: null });
  const call = jest
    .spyOn(runtime.backend, 'call')
    .mockImplementation(
      (_contract, _input, options) =>
        new Promise((_, reject) => options?.signal?.addEventListener('abort', reject))
    );
  void checkSites(runtime, [site]);
  await waitUntil(async () => expect(call).toHaveBeenCalled());

  await eraseDeviceData(runtime);

  expect(await runtime.database.getAll('SELECT * FROM sites')).toEqual([]);
});
