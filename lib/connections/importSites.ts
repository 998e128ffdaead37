import type { Property } from '~/contracts/search';
import type { Runtime } from '~/lib/services/runtime';
import { createSites } from '~/lib/sites/siteStore';

import { upsertPropertyLinks, type Connection } from './connectionStore';

/** Adds a linked site for each property: all of them, or none if that would pass the tier's limit. */
export function importSites(
  runtime: Pick<Runtime, 'clock' | 'createId' | 'database'>,
  { id: connectionId, engine }: Pick<Connection, 'id' | 'engine'>,
  properties: readonly Property[]
): Promise<void> {
  return runtime.database.runTransaction(async (transaction) => {
    const inputs = properties.map(({ host }) => ({ domain: host, displayName: null }));
    const sites = await createSites(transaction, runtime, inputs);
    const links = properties.flatMap((property, index) => {
      const siteId = sites[index]?.id;
      return siteId ? [{ siteId, engine, connectionId, propertyId: property.id }] : [];
    });
    await upsertPropertyLinks(transaction, links);
  });
}
