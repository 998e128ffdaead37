import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { createSite } from '~/lib/sites/siteStore';

type Seed<Seeded> = (runtime: NodeRuntime) => Promise<Seeded>;

export function createLuna(runtime: NodeRuntime) {
  return createSite(runtime, { domain: 'lunaceramics.example', displayName: 'Luna Ceramics' });
}

/** Runs `seed`, then takes the device offline. */
export function createOfflineSeed<Seeded>(seed: Seed<Seeded>): Seed<Seeded> {
  return async (runtime) => {
    const seeded = await seed(runtime);
    runtime.network.setOnline(false);
    return seeded;
  };
}

/** Runs `seed`, then expires the subscription. The scenario's `tier` must be `pro`. */
export function createLapsedSeed<Seeded>(seed: Seed<Seeded>): Seed<Seeded> {
  return async (runtime) => {
    const seeded = await seed(runtime);
    runtime.billing.setTier('expired');
    await verifyEntitlement(runtime);
    return seeded;
  };
}

/** Like `createLapsedSeed`, with an older site, so that the site from `seed` is read-only. */
export function createReadOnlySeed<Seeded>(seed: Seed<Seeded>): Seed<Seeded> {
  return createLapsedSeed(async (runtime) => {
    await createSite(runtime, { domain: 'trailnotes.example', displayName: null });
    return seed(runtime);
  });
}
