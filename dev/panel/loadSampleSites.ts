import { getProviderAccount } from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { listConnections } from '~/lib/connections/connectionStore';
import type { Runtime } from '~/lib/services/runtime';
import { createSites, listSites } from '~/lib/sites/siteStore';

const SAMPLE_SITES = [
  { domain: 'lunaceramics.example', displayName: 'Luna Ceramics' },
  { domain: 'northside.example', displayName: 'Northside Dental' },
  { domain: 'trailnotes.example', displayName: 'Trail Notes' },
  { domain: 'kahvedukkani.example', displayName: 'Kahve Dükkanı' },
  { domain: 'megamarket.example', displayName: 'Mega Market' },
  { domain: 'newsite.example', displayName: null },
  { domain: 'down.example', displayName: null },
];

/** Adds the missing sample sites and a Google connection, which the app links by itself. Needs Pro. */
export async function loadSampleSites(runtime: Runtime): Promise<void> {
  const connections = await listConnections(runtime.database);
  if (!connections.some(({ engine }) => engine === 'google')) {
    await connectStandInAccount(runtime, getProviderAccount());
  }
  await runtime.database.runTransaction(async (transaction) => {
    const storedDomains = new Set((await listSites(transaction)).map(({ domain }) => domain));
    const missingSites = SAMPLE_SITES.filter(({ domain }) => !storedDomains.has(domain));
    await createSites(transaction, runtime, missingSites);
  });
}
