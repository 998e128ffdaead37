import { DAY_MS } from '~/contracts/duration';
import { AppError } from '~/contracts/errors';
import { createTestRuntime } from '~/tests/support/testRuntime';

import { readEntitlement } from './entitlementStore';
import { fetchProduct, purchasePro, restorePurchases, verifyEntitlement } from './subscription';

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

it('becomes Pro at the next verification when the store charged but its answer was lost', async () => {
  const runtime = await createTestRuntime();
  async function purchase() {
    await runtime.billing.purchase();
    throw new AppError('storeUnavailable', 'The test dropped the connection.');
  }
  await expect(purchasePro({ ...runtime, billing: { purchase } })).rejects.toThrow('dropped');

  await verifyEntitlement(runtime);

  expect(await readIsPro(runtime)).toBe(true);
});

it('keeps a purchase when the device goes offline before the store answers', async () => {
  const runtime = await createTestRuntime();
  const purchase = purchasePro(runtime);
  runtime.network.setOnline(false);
  await purchase;
  expect(await readIsPro(runtime)).toBe(true);
});

describe('with a store that never answers', () => {
  afterEach(() => jest.useRealTimers());

  it.each([fetchProduct, verifyEntitlement])('ends %p with a timeout', async (operation) => {
    const runtime = await createTestRuntime();
    runtime.billing.setOutcome('hang');
    jest.useFakeTimers();

    const failure = operation(runtime).catch((error) => error);
    await jest.runAllTimersAsync();

    expect(await failure).toMatchObject({ code: 'timeout' });
  });
});
