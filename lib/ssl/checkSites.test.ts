import { HOUR_MS } from '~/contracts/duration';
import { AppError } from '~/contracts/errors';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { createSite, findSite, updateSite, upsertSites } from '~/lib/sites/siteStore';
import { createTestRuntime } from '~/tests/support/testRuntime';

import { checkSites } from './checkSites';
import { findSslCheck, listSslChecks } from './sslCheckStore';

const REACHABLE = {
  reachable: true,
  httpStatus: 200,
  certExpiresAt: '2030-01-01T00:00:00.000Z',
  certIssuer: 'Example CA',
  certProblem: null,
  error: null,
};

async function setUpRuntime({ tier } = {}) {
  const checkSsl = jest.fn(async () => REACHABLE);
  const detectPlatform = jest.fn(async () => ({ platform: 'wix' }));
  const call = ({ name }, input) => ({ checkSsl, detectPlatform })[name](input);
  const runtime = { ...(await createTestRuntime({ tier })), backend: { call } };
  runtime.clock.setTimeMs(Date.UTC(2027, 0, 10));
  const site = await createSite(runtime, { domain: 'shop.example', displayName: null });
  return { runtime, site, checkSsl, detectPlatform };
}

describe('the hourly limit', () => {
  it.each([
    ['59 minutes later', HOUR_MS - 60_000, 1],
    ['an hour later', HOUR_MS, 2],
    ['after the clock was set back', -HOUR_MS, 2],
  ])('allows the right number of checks %s', async (_, elapsedMs, expectedCount) => {
    const { runtime, site, checkSsl } = await setUpRuntime();
    await checkSites(runtime, [site]);
    runtime.clock.advanceTime(elapsedMs);
    await checkSites(runtime, [site]);

    expect(checkSsl).toHaveBeenCalledTimes(expectedCount);
  });

  it('does not apply to a forced check', async () => {
    const { runtime, site, checkSsl } = await setUpRuntime();
    await checkSites(runtime, [site]);
    await checkSites(runtime, [site], { force: true });

    expect(checkSsl).toHaveBeenCalledTimes(2);
  });

  it('holds for concurrent callers with more sites than the concurrency limit', async () => {
    const { runtime, site, checkSsl } = await setUpRuntime({ tier: 'pro' });
    const sites = [site];
    for (let index = 0; index < 9; index++) {
      sites.push(await createSite(runtime, { domain: `site${index}.example`, displayName: null }));
    }
    await Promise.all([checkSites(runtime, sites), checkSites(runtime, sites)]);

    expect(checkSsl).toHaveBeenCalledTimes(10);
  });
});

it('stores nothing while the phone is offline', async () => {
  const { runtime, site } = await setUpRuntime();
  runtime.network.setOnline(false);
  await checkSites(runtime, [site]);

  expect(await listSslChecks(runtime.database)).toEqual([]);
});

it('keeps the previous check when the server fails', async () => {
  const { runtime, site, checkSsl } = await setUpRuntime();
  await checkSites(runtime, [site]);
  const previousCheck = await findSslCheck(runtime.database, site.id);
  checkSsl.mockRejectedValue(new AppError('serverUnreachable', 'checkSsl failed.'));
  await checkSites(runtime, [site], { force: true });

  expect(await findSslCheck(runtime.database, site.id)).toEqual(previousCheck);
});

it('skips read-only sites', async () => {
  const { runtime, site, checkSsl } = await setUpRuntime({ tier: 'pro' });
  const secondSite = await createSite(runtime, { domain: 'blog.example', displayName: null });
  runtime.billing.setTier('expired');
  await verifyEntitlement(runtime);
  await checkSites(runtime, [site, secondSite], { force: true });

  expect(checkSsl.mock.calls).toEqual([[{ domain: 'shop.example' }]]);
});

it('stores one check for both sites that share a domain', async () => {
  const { runtime, site, checkSsl } = await setUpRuntime({ tier: 'pro' });
  const twinSite = { ...site, id: 'twin' };
  await runtime.database.runTransaction((transaction) => upsertSites(transaction, [twinSite]));
  await checkSites(runtime, [site, twinSite]);

  expect(checkSsl).toHaveBeenCalledTimes(1);
  expect(await listSslChecks(runtime.database)).toHaveLength(2);
});

it('clears the check when the domain changes', async () => {
  const { runtime, site } = await setUpRuntime();
  await checkSites(runtime, [site]);
  await updateSite(runtime, site.id, { domain: 'new.example' });

  expect(await listSslChecks(runtime.database)).toEqual([]);
});

describe('platform detection', () => {
  const readPlatform = async (runtime, site) =>
    (await findSite(runtime.database, site.id)).platform;

  it('is retried with the next check while the platform is unknown', async () => {
    const { runtime, site, detectPlatform } = await setUpRuntime();
    detectPlatform.mockResolvedValueOnce({ platform: 'unknown' });
    await checkSites(runtime, [site]);
    await checkSites(runtime, [site], { force: true });

    expect(await readPlatform(runtime, site)).toBe('wix');
  });

  it('is not repeated once the platform is known', async () => {
    const { runtime, site, detectPlatform } = await setUpRuntime();
    await checkSites(runtime, [site]);
    await checkSites(runtime, [site], { force: true });

    expect(detectPlatform).toHaveBeenCalledTimes(1);
  });

  it('keeps a correction that the user made while it ran', async () => {
    const { runtime, site, detectPlatform } = await setUpRuntime();
    detectPlatform.mockImplementation(async () => {
      await updateSite(runtime, site.id, { platform: 'webflow' });
      return { platform: 'wix' };
    });
    await checkSites(runtime, [site]);

    expect(await readPlatform(runtime, site)).toBe('webflow');
  });
});
