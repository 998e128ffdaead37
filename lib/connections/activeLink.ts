import type { Engine } from '~/contracts/engine';
import { findLimitReason } from '~/lib/billing/assertAllowed';
import type { SqlReader } from '~/lib/database/database';

import { listPropertyLinks, type PropertyLink } from './connectionStore';

/** The link to refresh through: null for a read-only site, or without a working connection. */
export async function findActiveLink(
  reader: SqlReader,
  { siteId, engine }: { siteId: string; engine: Engine }
): Promise<PropertyLink | null> {
  if (await findLimitReason(reader, { type: 'useSite', siteId })) return null;
  const links = await listPropertyLinks(reader, siteId);
  return links.find((link) => link.engine === engine && link.status === 'active') ?? null;
}
