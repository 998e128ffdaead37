import type { FakeTier } from '~/dev/billing/fakeBilling';
import { completeOnboarding } from '~/lib/preferences/preferencesStore';

import type { NodeRuntime } from './nodeRuntime';

export interface SeedOptions<Seeded> {
  tier?: FakeTier;
  /** Defaults to true. False leaves a fresh install. */
  isOnboarded?: boolean;
  /** Puts the device in its state before launch, through the app's own functions. */
  seed?: (runtime: NodeRuntime) => Promise<Seeded>;
  /** The route to open. Defaults to `/`. */
  url?: string | ((seeded: Seeded) => string);
}

export async function seedDevice<Seeded>(
  runtime: NodeRuntime,
  { isOnboarded = true, seed, url = '/' }: SeedOptions<Seeded>
): Promise<{ seeded: Seeded; url: string }> {
  if (isOnboarded) await completeOnboarding(runtime);
  const seeded = (await seed?.(runtime)) as Seeded;
  return { seeded, url: typeof url === 'string' ? url : url(seeded) };
}
