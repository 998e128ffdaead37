import type { SqlReader, Transaction } from '~/lib/database/database';

import { DELETED_KEY, getSiteDocumentId, type Change, type DocumentId } from './changes';
import { isLocalOnly } from './serverDocumentStore';

export interface PendingChange extends Change {
  sequence: number;
}

/** Call it in the transaction of the edit. A change replaces the pending one with the same key. */
export async function recordChanges(
  transaction: Transaction,
  changes: readonly Change[]
): Promise<void> {
  const rows = changes.map(({ documentId, key, value }) => [
    documentId,
    key,
    value === null ? null : JSON.stringify(value),
  ]);
  await transaction.run(
    `INSERT OR REPLACE INTO pending_changes (document_id, key, value_json)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(rows)]
  );
}

export async function recordSiteDeletion(transaction: Transaction, siteId: string): Promise<void> {
  const documentId = getSiteDocumentId(siteId);
  await discardChanges(transaction, documentId);
  if (await isLocalOnly(transaction, documentId)) return;
  await recordChanges(transaction, [{ documentId, key: DELETED_KEY, value: true }]);
}

/** Oldest first. */
export async function listPendingChanges(
  reader: SqlReader,
  documentId: DocumentId
): Promise<PendingChange[]> {
  const rows = await reader.getAll<{ sequence: number; key: string; valueJson: string | null }>(
    `SELECT sequence, key, value_json AS valueJson FROM pending_changes
     WHERE document_id = ? ORDER BY sequence`,
    [documentId]
  );
  return rows.map(({ sequence, key, valueJson }) => ({
    sequence,
    documentId,
    key,
    value: JSON.parse(valueJson ?? 'null'),
  }));
}

export function listPendingDocuments(
  reader: SqlReader
): Promise<{ documentId: DocumentId; lastSequence: number }[]> {
  return reader.getAll(
    `SELECT document_id AS documentId, max(sequence) AS lastSequence FROM pending_changes
     GROUP BY document_id ORDER BY min(sequence)`
  );
}

/** As the user counts: each keyword and competitor is one change, and so are a document's fields. */
export async function countPendingChanges(reader: SqlReader): Promise<number> {
  const row = await reader.getFirst<{ changeCount: number }>(
    `SELECT count(DISTINCT document_id || iif(instr(key, ':'), key, '')) AS changeCount
     FROM pending_changes`
  );
  return row?.changeCount ?? 0;
}

/** Removes by sequence, so that an edit made during the upload stays pending. */
export async function removeSentChanges(
  transaction: Transaction,
  changes: readonly PendingChange[]
): Promise<void> {
  await transaction.run(
    'DELETE FROM pending_changes WHERE sequence IN (SELECT value FROM json_each(?))',
    [JSON.stringify(changes.map(({ sequence }) => sequence))]
  );
}

export async function discardChanges(
  transaction: Transaction,
  documentId: DocumentId
): Promise<void> {
  await transaction.run('DELETE FROM pending_changes WHERE document_id = ?', [documentId]);
}
