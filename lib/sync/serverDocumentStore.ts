import type { SqlReader, Transaction } from '~/lib/database/database';

import type { DocumentId } from './changes';
import type { SyncDocument } from './documents';

/** The newest version of the document that this device has seen on the server. */
export async function findServerDocument(
  reader: SqlReader,
  documentId: DocumentId
): Promise<SyncDocument | null> {
  const row = await reader.getFirst<{ contentJson: string }>(
    'SELECT content_json AS contentJson FROM server_documents WHERE document_id = ?',
    [documentId]
  );
  return row && (JSON.parse(row.contentJson) as SyncDocument);
}

/**
 * Snapshots and acknowledgements overtake each other, so only a higher revision is stored. Resolves
 * to whether `document` was.
 */
export async function storeServerDocument(
  transaction: Transaction,
  documentId: DocumentId,
  document: SyncDocument
): Promise<boolean> {
  const changedRowCount = await transaction.run(
    `INSERT INTO server_documents (document_id, revision, content_json) VALUES (?, ?, ?)
     ON CONFLICT (document_id) DO UPDATE
     SET revision = excluded.revision, content_json = excluded.content_json
     WHERE excluded.revision > revision`,
    [documentId, document.revision, JSON.stringify(document)]
  );
  return changedRowCount > 0;
}

/** Must commit before the request leaves: the write can succeed without an acknowledgement. */
export async function recordUploadAttempt(
  transaction: Transaction,
  documentId: DocumentId
): Promise<void> {
  await transaction.run('INSERT OR IGNORE INTO upload_attempts VALUES (?)', [documentId]);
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
