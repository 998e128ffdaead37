import type { Runtime } from '~/lib/services/runtime';

import type { DocumentId } from './changes';
import { parseDocument } from './documents';
import { rebuildRecords } from './rebuildRecords';
import { storeServerDocument } from './serverDocumentStore';
import type { RemoteDocument } from './syncServer';
import { assertSyncingAs } from './syncSettings';

/**
 * Merges a snapshot into SQLite, and resolves to the documents that it could not read. A document
 * that is absent deletes nothing: only a tombstone does.
 */
export function pullDocuments(
  { database, createId }: Pick<Runtime, 'database' | 'createId'>,
  uid: string,
  documents: readonly RemoteDocument[]
): Promise<DocumentId[]> {
  return database.runTransaction(async (transaction) => {
    await assertSyncingAs(transaction, uid);
    const unreadableIds: DocumentId[] = [];
    for (const { documentId, data } of documents) {
      const document = parseDocument(documentId, data);
      if (!document) unreadableIds.push(documentId);
      else if (await storeServerDocument(transaction, documentId, document)) {
        await rebuildRecords(transaction, documentId, createId);
      }
    }
    return unreadableIds;
  });
}
