import type { Engine } from '~/contracts/engine';
import type { SiteOverrides } from '~/dev/providers/accountOptions';
import { createProviderAccount } from '~/dev/providers/client';
import { addKeywords } from '~/lib/keywords/keywordStore';
import { refreshKeywords } from '~/lib/keywords/refreshKeywords';
import type { Runtime } from '~/lib/services/runtime';
import { createSite } from '~/lib/sites/siteStore';

import { connectStandInAccount } from './connectStandIn';

const DOMAIN = 'lunaceramics.example';

export interface KeywordSeedOptions {
  texts?: readonly string[];
  engines?: readonly Engine[];
  /** What the stand-in engines report, by query. */
  figures?: SiteOverrides['keywords'];
  isRefreshed?: boolean;
}

/** Creates a site that tracks `texts`, linked to a stand-in account of its own. */
export async function seedKeywords(
  runtime: Runtime,
  { texts = [], engines = ['google'], figures, isRefreshed = false }: KeywordSeedOptions = {}
) {
  const account = await createProviderAccount({
    domains: [DOMAIN],
    overrides: { [DOMAIN]: { keywords: figures } },
  });
  const site = await createSite(runtime, { domain: DOMAIN, displayName: 'Luna Ceramics' });
  await addKeywords(runtime, site.id, texts);
  const connectionIds = [];
  for (const engine of engines) {
    connectionIds.push(await connectStandInAccount(runtime, account, engine));
    if (isRefreshed) await refreshKeywords(runtime, { siteId: site.id, engine });
  }
  return { site, account, connectionIds };
}
