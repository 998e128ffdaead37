import { ENGINE_NAMES, type Engine } from '~/contracts/engine';
import { AppError } from '~/contracts/errors';
import { listPropertiesContract } from '~/contracts/search';
import { assertAllowed } from '~/lib/billing/assertAllowed';
import type { Runtime } from '~/lib/services/runtime';

import { removeSecret, writeSecret, type ConnectionSecret } from './connectionSecrets';
import {
  deleteConnection,
  findConnection,
  insertConnection,
  listConnections,
  recordReconnect,
  updateConnectionLabel,
  type Connection,
} from './connectionStore';
import { recordLinkAttempts, resetAttemptsIfUnused } from './linkAttemptStore';

export const MAX_ACCOUNT_LABEL_LENGTH = 60;

type ConnectionRuntime = Pick<Runtime, 'clock' | 'createId' | 'database' | 'secrets'>;

/** Why the user connects, which decides the screen after it. It travels as route parameters. */
export type ConnectPurpose = {
  /** The site whose property the user picks next, which is therefore not linked automatically. */
  siteId?: string;
  next?: 'import';
};

export type ConnectOptions = ConnectPurpose & {
  /** The connection to renew. Without it, a new connection is added. */
  connectionId?: string;
};

/** Stores a secret that the engine accepted, and resolves to the connection's id. */
export async function saveConnection(
  runtime: ConnectionRuntime,
  secret: ConnectionSecret,
  { connectionId, siteId }: ConnectOptions = {}
): Promise<string> {
  if (connectionId !== undefined) return renewConnection(runtime, connectionId, secret);

  const id = runtime.createId();
  await writeSecret(runtime.secrets, id, secret);
  try {
    await runtime.database.runTransaction(async (transaction) => {
      await assertAllowed(transaction, { type: 'addConnection' });
      await insertConnection(transaction, {
        id,
        engine: secret.engine,
        status: 'active',
        accountLabel: createAccountLabel(secret.engine, await listConnections(transaction)),
        connectedAtMs: runtime.clock.getTimeMs(),
      });
      if (siteId !== undefined) await recordLinkAttempts(transaction, [siteId], [id]);
    });
  } catch (error) {
    await removeSecret(runtime.secrets, id);
    throw error;
  }
  return id;
}

async function renewConnection(runtime: ConnectionRuntime, id: string, secret: ConnectionSecret) {
  const connection = await findConnection(runtime.database, id);
  if (connection?.engine !== secret.engine) {
    throw new AppError('recordNotFound', `No ${secret.engine} connection has the id ${id}.`);
  }
  await writeSecret(runtime.secrets, id, secret);
  await runtime.database.runTransaction(async (transaction) => {
    await recordReconnect(transaction, id, runtime.clock.getTimeMs());
    await resetAttemptsIfUnused(transaction, id);
  });
  return id;
}

/** The app asks for no e-mail scope, so accounts start as `Google`, `Google 2` and so on. */
function createAccountLabel(engine: Engine, connections: readonly Connection[]): string {
  const usedLabels = new Set(connections.map(({ accountLabel }) => accountLabel));
  let label = ENGINE_NAMES[engine];
  for (let number = 2; usedLabels.has(label); number += 1) {
    label = `${ENGINE_NAMES[engine]} ${number}`;
  }
  return label;
}

/** Tests the key first, so that a refused key stores nothing. */
export async function connectBing(
  runtime: ConnectionRuntime & Pick<Runtime, 'backend'>,
  apiKey: string,
  options?: ConnectOptions
): Promise<string> {
  const credentials = { engine: 'bing', apiKey } as const;
  await runtime.backend.call(listPropertiesContract, { credentials });
  return saveConnection(runtime, credentials, options);
}

export function renameConnection({ database }: ConnectionRuntime, id: string, label: string) {
  return database.runTransaction((transaction) => updateConnectionLabel(transaction, id, label));
}

/**
 * Removes the secret and the links, and keeps the cached figures. It does not revoke the grant,
 * which would disconnect the user's other devices too.
 */
export async function disconnectAccount(runtime: ConnectionRuntime, id: string): Promise<void> {
  await removeSecret(runtime.secrets, id);
  await runtime.database.runTransaction((transaction) => deleteConnection(transaction, id));
}
