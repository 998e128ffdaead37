import type { SqlReader, Transaction } from '~/lib/database/database';

interface LinkCandidate {
  siteId: string;
  domain: string;
  connectionId: string;
}

/** Each site with no link for an engine, paired with that engine's untried active connections. */
export function listLinkCandidates(reader: SqlReader): Promise<LinkCandidate[]> {
  return reader.getAll(
    `SELECT sites.id AS siteId, domain, connections.id AS connectionId
     FROM sites, connections
     WHERE status = 'active'
       AND NOT EXISTS (SELECT 1 FROM property_links
                       WHERE site_id = sites.id AND engine = connections.engine)
       AND NOT EXISTS (SELECT 1 FROM link_attempts
                       WHERE site_id = sites.id AND connection_id = connections.id)`
  );
}

/** Stops `linkMatchingProperties` from linking these sites through these connections. */
export async function recordLinkAttempts(
  transaction: Transaction,
  siteIds: readonly string[],
  connectionIds: readonly string[]
) {
  await transaction.run(
    `INSERT OR IGNORE INTO link_attempts (site_id, connection_id)
     SELECT sites.id, connections.id FROM sites, connections
     WHERE sites.id IN (SELECT value FROM json_each(?))
       AND connections.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(siteIds), JSON.stringify(connectionIds)]
  );
}

/** A connection that links no site counts as new: its next sign-in may be another account's. */
export async function resetAttemptsIfUnused(transaction: Transaction, connectionId: string) {
  await transaction.run(
    `DELETE FROM link_attempts WHERE connection_id = ?1
       AND NOT EXISTS (SELECT 1 FROM property_links WHERE connection_id = ?1)`,
    [connectionId]
  );
}
