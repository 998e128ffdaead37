import type { Engine } from '~/contracts/engine';
import type { SqlReader, Transaction } from '~/lib/database/database';
import type { Site } from '~/lib/sites/site';

/** `revoked`: the grant lacks a scope. `error`: the engine blocked the account. */
export type ConnectionStatus = 'active' | 'expired' | 'revoked' | 'error';

export interface Connection {
  id: string;
  engine: Engine;
  status: ConnectionStatus;
  accountLabel: string;
  connectedAtMs: number;
}

/** A site has at most one link for each engine. */
export interface PropertyLink {
  siteId: string;
  engine: Engine;
  connectionId: string;
  propertyId: string;
}

export interface PropertyLinkWithStatus extends PropertyLink {
  status: ConnectionStatus;
}

const SELECT_CONNECTIONS = `
  SELECT id, engine, status, account_label AS accountLabel, connected_at_ms AS connectedAtMs
  FROM connections`;

export function listConnections(reader: SqlReader): Promise<Connection[]> {
  return reader.getAll(`${SELECT_CONNECTIONS} ORDER BY rowid`);
}

export function findConnection(reader: SqlReader, id: string): Promise<Connection | null> {
  return reader.getFirst(`${SELECT_CONNECTIONS} WHERE id = ?`, [id]);
}

export async function insertConnection(transaction: Transaction, connection: Connection) {
  const { id, engine, status, accountLabel, connectedAtMs } = connection;
  await transaction.run(
    `INSERT INTO connections (id, engine, status, account_label, connected_at_ms)
     VALUES (?, ?, ?, ?, ?)`,
    [id, engine, status, accountLabel, connectedAtMs]
  );
}

export async function updateConnectionStatus(
  transaction: Transaction,
  id: string,
  status: ConnectionStatus
) {
  await transaction.run('UPDATE connections SET status = ?1 WHERE id = ?2 AND status <> ?1', [
    status,
    id,
  ]);
}

export async function recordReconnect(transaction: Transaction, id: string, nowMs: number) {
  await transaction.run(
    "UPDATE connections SET status = 'active', connected_at_ms = ? WHERE id = ?",
    [nowMs, id]
  );
}

export async function updateConnectionLabel(transaction: Transaction, id: string, label: string) {
  await transaction.run('UPDATE connections SET account_label = ? WHERE id = ?', [label, id]);
}

export async function deleteConnection(transaction: Transaction, id: string) {
  await transaction.run('DELETE FROM connections WHERE id = ?', [id]);
}

/** The links of one site, or of all sites, with their connections' status. */
export function listPropertyLinks(
  reader: SqlReader,
  siteId?: string
): Promise<PropertyLinkWithStatus[]> {
  return reader.getAll(
    `SELECT site_id AS siteId, link.engine, connection_id AS connectionId,
            property_id AS propertyId, status
     FROM property_links AS link JOIN connections ON connections.id = connection_id
     ${siteId === undefined ? '' : 'WHERE site_id = ?'}`,
    siteId === undefined ? [] : [siteId]
  );
}

export function listLinkedSites(
  reader: SqlReader,
  connectionId: string
): Promise<(Pick<Site, 'id' | 'domain' | 'displayName'> & { propertyId: string })[]> {
  return reader.getAll(
    `SELECT id, domain, display_name AS displayName, property_id AS propertyId
     FROM property_links JOIN sites ON id = site_id
     WHERE connection_id = ? ORDER BY sort_order`,
    [connectionId]
  );
}

/** Replaces each site's link for that engine. Skips links whose site or connection is gone. */
export async function upsertPropertyLinks(
  transaction: Transaction,
  links: readonly PropertyLink[]
) {
  await transaction.run(
    `INSERT INTO property_links (site_id, engine, connection_id, property_id)
     SELECT value ->> 'siteId', value ->> 'engine', value ->> 'connectionId', value ->> 'propertyId'
     FROM json_each(?)
     WHERE value ->> 'siteId' IN (SELECT id FROM sites)
       AND value ->> 'connectionId' IN (SELECT id FROM connections)
     ON CONFLICT (site_id, engine) DO UPDATE
     SET connection_id = excluded.connection_id, property_id = excluded.property_id`,
    [JSON.stringify(links)]
  );
}

export async function deletePropertyLink(transaction: Transaction, siteId: string, engine: Engine) {
  await transaction.run('DELETE FROM property_links WHERE site_id = ? AND engine = ?', [
    siteId,
    engine,
  ]);
}
