import type { Engine } from '~/contracts/engine';
import { listPropertiesContract, type Property } from '~/contracts/search';
import { assertAllowed } from '~/lib/billing/assertAllowed';
import type { Runtime } from '~/lib/services/runtime';
import { getBareDomain } from '~/lib/sites/parseDomain';

import { callWithCredentials, type CredentialsRuntime } from './callWithCredentials';
import {
  deletePropertyLink,
  listConnections,
  upsertPropertyLinks,
  type Connection,
  type PropertyLink,
} from './connectionStore';
import { listLinkCandidates, recordLinkAttempts } from './linkAttemptStore';
import { findExactProperty, groupByBareDomain } from './matchProperties';

type LinkRuntime = Pick<Runtime, 'database'>;

/** The account's verified properties. */
export async function fetchProperties(
  runtime: CredentialsRuntime,
  connectionId: string
): Promise<Property[]> {
  const { properties } = await callWithCredentials(runtime, { connectionId }, (credentials) =>
    runtime.backend.call(listPropertiesContract, { credentials })
  );
  return properties;
}

export function linkProperty({ database }: LinkRuntime, link: PropertyLink): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertAllowed(transaction, { type: 'useSite', siteId: link.siteId });
    await upsertPropertyLinks(transaction, [link]);
  });
}

export function unlinkProperty({ database }: LinkRuntime, siteId: string, engine: Engine) {
  return database.runTransaction(async (transaction) => {
    const connections = await listConnections(transaction);
    const connectionIds = connections
      .filter((connection) => connection.engine === engine)
      .map(({ id }) => id);
    await recordLinkAttempts(transaction, [siteId], connectionIds);
    await deletePropertyLink(transaction, siteId, engine);
  });
}

/**
 * Links each new site, typed here or synced from another device, to the property that covers exactly
 * it. A connection that fails leaves the others to finish, and is tried again on the next call.
 */
export async function linkMatchingProperties(runtime: CredentialsRuntime): Promise<void> {
  const candidates = await listLinkCandidates(runtime.database);
  const connectionIds = new Set(candidates.map(({ connectionId }) => connectionId));
  const connections = await listConnections(runtime.database);
  await Promise.allSettled(
    connections
      .filter(({ id }) => connectionIds.has(id))
      .map((connection) => linkThroughConnection(runtime, connection))
  );
}

async function linkThroughConnection(runtime: CredentialsRuntime, { id, engine }: Connection) {
  const propertiesByDomain = groupByBareDomain(await fetchProperties(runtime, id));
  await runtime.database.runTransaction(async (transaction) => {
    // Read again: sites may have been added, edited or linked during the request.
    const allCandidates = await listLinkCandidates(transaction);
    const candidates = allCandidates.filter(({ connectionId }) => connectionId === id);
    const links = candidates.flatMap(({ siteId, domain }) => {
      const properties = propertiesByDomain.get(getBareDomain(domain)) ?? [];
      const property = findExactProperty(domain, properties);
      return property ? [{ siteId, engine, connectionId: id, propertyId: property.id }] : [];
    });
    await upsertPropertyLinks(transaction, links);
    const siteIds = candidates.map(({ siteId }) => siteId);
    await recordLinkAttempts(transaction, siteIds, [id]);
  });
}
