import type { Engine } from '~/contracts/engine';
import { readTierState } from '~/lib/billing/assertAllowed';
import { isSiteReadOnly, type TierState } from '~/lib/billing/limits';
import type { SqlReader } from '~/lib/database/database';

import {
  listPropertyLinks,
  type PropertyLink,
  type PropertyLinkWithStatus,
} from './connectionStore';

/** Requests may use the link: its connection works, and its site is not read-only. */
export function isLinkActive(link: PropertyLinkWithStatus, tierState: TierState): boolean {
  return link.status === 'active' && !isSiteReadOnly(tierState, link.siteId);
}

/** The active links of one site, or of all sites. */
export async function listActiveLinks(reader: SqlReader, siteId?: string): Promise<PropertyLink[]> {
  const tierState = await readTierState(reader);
  const links = await listPropertyLinks(reader, siteId);
  return links.filter((link) => isLinkActive(link, tierState));
}

export async function findActiveLink(
  reader: SqlReader,
  { siteId, engine }: { siteId: string; engine: Engine }
): Promise<PropertyLink | null> {
  return (await listActiveLinks(reader, siteId)).find((link) => link.engine === engine) ?? null;
}
