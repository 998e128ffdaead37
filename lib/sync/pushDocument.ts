import { AppError } from '~/contracts/errors';
import { runWithDeadline } from '~/lib/backend/runWithDeadline';
import type { Runtime } from '~/lib/services/runtime';

import type { DocumentId } from './changes';
import { parseDocument } from './documents';
import { listPendingChanges, removeSentChanges } from './pendingChangeStore';
import { planUpload, type HoldReason, type UploadPlan } from './planUpload';
import { rebuildRecords } from './rebuildRecords';
import {
  findServerDocument,
  recordUploadAttempt,
  storeServerDocument,
} from './serverDocumentStore';
import type { SyncServer } from './syncServer';
import { assertSyncingAs } from './syncSettings';

interface PushOptions {
  uid: string;
  server: Pick<SyncServer, 'updateDocument'>;
  hasProClaim: boolean;
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * One attempt to upload a document's pending changes. Resolves to the reason if they were all held
 * back. On rejection they stay pending.
 */
export async function pushDocument(
  { database, createId }: Pick<Runtime, 'database' | 'createId'>,
  documentId: DocumentId,
  { uid, server, hasProClaim, ...deadline }: PushOptions
): Promise<HoldReason | null> {
  const { changes, knownDocument, expectedPlan } = await database.runTransaction(
    async (transaction) => {
      await assertSyncingAs(transaction, uid);
      const changes = await listPendingChanges(transaction, documentId);
      const knownDocument = await findServerDocument(transaction, documentId);
      const expectedPlan =
        changes.length > 0 ? planUpload(documentId, knownDocument, changes, hasProClaim) : null;
      if (expectedPlan?.type === 'send') await recordUploadAttempt(transaction, documentId);
      return { changes, knownDocument, expectedPlan };
    }
  );
  // What the known version already rules out costs no request.
  if (expectedPlan?.type !== 'send') return expectedPlan?.reason ?? null;

  const plan = await runWithDeadline(
    (signal) =>
      server.updateDocument(documentId, (data): UploadPlan => {
        if (signal.aborted) throw new AppError('cancelled', 'The upload was abandoned.');
        // If the server lost the document, the known version restores the fields without changes.
        if (data === undefined) return planUpload(documentId, knownDocument, changes, hasProClaim);
        const document = parseDocument(documentId, data);
        if (!document) return { type: 'hold', write: null, reason: 'unreadable' };
        return planUpload(documentId, document, changes, hasProClaim);
      }),
    deadline
  );
  if (plan.type === 'hold') return plan.reason;

  await database.runTransaction(async (transaction) => {
    await assertSyncingAs(transaction, uid);
    await removeSentChanges(transaction, plan.sentChanges);
    await storeServerDocument(transaction, documentId, plan.result);
    // Also needed when a later revision came first: the sent changes no longer hide its values.
    await rebuildRecords(transaction, documentId, createId);
  });
  return null;
}
