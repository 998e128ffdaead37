import { DAY_MS } from '~/contracts/duration';
import { createTestRuntime } from '~/tests/support/testRuntime';

import { readEntitlement } from './entitlementStore';
import { purchasePro, restorePurchases, verifyEntitlement } from './subscription';

const YEAR_MS = 365 * DAY_MS;
const readIsPro = async (runtime) => (await readEntitlement(runtime.database)).isPro;

it('stores a purchase without its token', async () => {
  const runtime = await createTestRuntime();
  await purchasePro(runtime);
  const entitlement = await readEntitlement(runtime.database);
  expect(entitlement.isPro).toBe(true);
  expect(entitlement).not.toHaveProperty('purchaseToken');
});

it('refuses a purchase while offline', async () => {
  const runtime = await createTestRuntime();
  runtime.network.setOnline(false);
  await expect(purchasePro(runtime)).rejects.toMatchObject({ code: 'offline' });
});

it('ends Pro when the store reports it expired', async () => {
  const runtime = await createTestRuntime({ tier: 'pro' });
  runtime.billing.setTier('expired');
  await verifyEntitlement(runtime);
  expect(await readIsPro(runtime)).toBe(false);
});

it('keeps the last entitlement when the store refuses a verification', async () => {
  const runtime = await createTestRuntime({ tier: 'pro' });
  runtime.billing.setOutcome('unavailable');
  await expect(verifyEntitlement(runtime)).rejects.toMatchObject({ code: 'storeUnavailable' });
  expect(await readIsPro(runtime)).toBe(true);
});

it('keeps the last entitlement when a restore fails', async () => {
  const runtime = await createTestRuntime({ tier: 'pro' });
  runtime.billing.setOutcome('fail');
  await expect(restorePurchases(runtime)).rejects.toMatchObject({ code: 'purchaseFailed' });
  expect(await readIsPro(runtime)).toBe(true);
});

it('keeps the last entitlement while offline, even past its expiry', async () => {
  const runtime = await createTestRuntime({ tier: 'pro' });
  runtime.billing.setTier('expired');
  runtime.network.setOnline(false);
  runtime.clock.advanceTime(YEAR_MS);
  await verifyEntitlement(runtime);
  expect(await readIsPro(runtime)).toBe(true);
});

it('keeps a purchase that completes during a slower verification', async () => {
  const runtime = await createTestRuntime();
  async function getEntitlement() {
    const outdatedEntitlement = await runtime.billing.getEntitlement();
    await purchasePro(runtime);
    return outdatedEntitlement;
  }
  await verifyEntitlement({ ...runtime, billing: { ...runtime.billing, getEntitlement } });
  expect(await readIsPro(runtime)).toBe(true);
});
