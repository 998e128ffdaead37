import { getProviderAccount } from '~/dev/providers/client';
import { createOAuthSecret } from '~/lib/connections/connectionSecrets';
import { listConnections } from '~/lib/connections/connectionStore';
import { saveConnection } from '~/lib/connections/manageConnections';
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
    const tokens = await getProviderAccount().getTokens('google');
    await saveConnection(runtime, createOAuthSecret('google', tokens, runtime.clock.getTimeMs()));
  }
  await runtime.database.runTransaction(async (transaction) => {
    const storedDomains = new Set((await listSites(transaction)).map(({ domain }) => domain));
    const missingSites = SAMPLE_SITES.filter(({ domain }) => !storedDomains.has(domain));
    await createSites(transaction, runtime, missingSites);
  });
}
