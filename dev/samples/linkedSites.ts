import type { Engine } from '~/contracts/engine';
import type { AccountOptionsInput } from '~/dev/providers/accountOptions';
import { createProviderAccount } from '~/dev/providers/client';
import type { Runtime } from '~/lib/services/runtime';
import { createSites, type SiteInput } from '~/lib/sites/siteStore';

import { connectStandInAccount } from './connectStandIn';

interface LinkedSitesOptions extends AccountOptionsInput {
  engines?: readonly Engine[];
}

/** Adds sites and links them to a new stand-in account, whose faults affect no other test. */
export async function addLinkedSites(
  runtime: Runtime,
  inputs: readonly SiteInput[],
  { engines = ['google'], ...accountOptions }: LinkedSitesOptions = {}
) {
  const sites = await runtime.database.runTransaction((transaction) =>
    createSites(transaction, runtime, inputs)
  );
  const [site] = sites;
  if (!site) throw new Error('inputs must hold at least one site.');

  const account = await createProviderAccount({
    domains: sites.map(({ domain }) => domain),
    ...accountOptions,
  });
  for (const engine of engines) await connectStandInAccount(runtime, account, engine);
  return { site, sites, account };
}
