import type { Engine } from '~/contracts/engine';
import type { SiteOverrides } from '~/dev/providers/accountOptions';
import { createProviderAccount } from '~/dev/providers/client';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { addKeywords } from '~/lib/keywords/keywordStore';
import { refreshKeywords } from '~/lib/keywords/refreshKeywords';
import { createSite } from '~/lib/sites/siteStore';

import { connectStandInAccount } from './connectStandIn';

const DOMAIN = 'lunaceramics.example';

export interface KeywordSeedOptions {
  texts?: readonly string[];
  engines?: readonly Engine[];
  /** What the stand-in engines report, by query. */
  figures?: SiteOverrides['keywords'];
  isRefreshed?: boolean;
  /** Creates an earlier site and ends the subscription. The runtime must start as Pro. */
  isReadOnly?: boolean;
}

/** Creates a site that tracks `texts`, linked to a stand-in account of its own. */
export async function seedKeywords(
  runtime: NodeRuntime,
  { texts = [], engines = ['google'], figures, isRefreshed, isReadOnly }: KeywordSeedOptions = {}
) {
  const account = await createProviderAccount({
    domains: [DOMAIN],
    overrides: { [DOMAIN]: { keywords: figures } },
  });
  if (isReadOnly) await createSite(runtime, { domain: 'trailnotes.example', displayName: null });
  const site = await createSite(runtime, { domain: DOMAIN, displayName: 'Luna Ceramics' });
  await addKeywords(runtime, site.id, texts);
  const connectionIds = [];
  for (const engine of engines) {
    connectionIds.push(await connectStandInAccount(runtime, account, engine));
    if (isRefreshed) await refreshKeywords(runtime, { siteId: site.id, engine });
  }
  if (isReadOnly) {
    runtime.billing.setTier('expired');
    await verifyEntitlement(runtime);
  }
  return { site, account, connectionIds };
}
