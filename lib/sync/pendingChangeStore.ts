import type { SqlReader, Transaction } from '~/lib/database/database';

import { DELETED_KEY, getSiteDocumentId, type Change, type DocumentId } from './changes';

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
  await discardChanges(transaction, [documentId]);
  if (await isLocalOnly(transaction, documentId)) return;
  await recordChanges(transaction, [{ documentId, key: DELETED_KEY, value: true }]);
}

export async function listPendingChanges(
  reader: SqlReader,
  documentIds: readonly DocumentId[]
): Promise<PendingChange[]> {
  const rows = await reader.getAll<Omit<PendingChange, 'value'> & { valueJson: string | null }>(
    `SELECT sequence, document_id AS documentId, key, value_json AS valueJson FROM pending_changes
     WHERE document_id IN (SELECT value FROM json_each(?)) ORDER BY sequence`,
    [JSON.stringify(documentIds)]
  );
  return rows.map(({ valueJson, ...row }) => ({ ...row, value: JSON.parse(valueJson ?? 'null') }));
}

export async function discardChanges(
  transaction: Transaction,
  documentIds: readonly DocumentId[]
): Promise<void> {
  await transaction.run(
    'DELETE FROM pending_changes WHERE document_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(documentIds)]
  );
}

/** True when the server cannot hold the document: it never arrived and no upload was attempted. */
export async function isLocalOnly(reader: SqlReader, documentId: DocumentId): Promise<boolean> {
  const row = await reader.getFirst(
    `SELECT 1 FROM server_documents WHERE document_id = ?
     UNION ALL SELECT 1 FROM upload_attempts WHERE document_id = ?`,
    [documentId, documentId]
  );
  return row === null;
}
