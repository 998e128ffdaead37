import type { User } from 'firebase/auth';
import pLimit from 'p-limit';

import { runWithDeadline } from '~/lib/backend/runWithDeadline';
import { readEntitlement } from '~/lib/billing/entitlementStore';
import type { Runtime } from '~/lib/services/runtime';

import type { DocumentId } from './changes';
import { listPendingDocuments } from './pendingChangeStore';
import type { HoldReason } from './planUpload';
import { checkProClaim, requestProClaim } from './proClaim';
import { pushDocument } from './pushDocument';
import type { SyncServer } from './syncServer';

const MAX_CONCURRENT_UPLOADS = 8;

interface UploaderOptions {
  user: User;
  server: SyncServer;
  timeoutMs: number;
  signal: AbortSignal;
  /** Called for each document whose changes the server acknowledged. */
  onUpload(): void;
}

/** Pushes one account's pending documents, and remembers which are held back. */
export function createUploader(runtime: Runtime, options: UploaderOptions) {
  const { user, server, onUpload, ...deadline } = options;
  const holds = new Map<DocumentId, { reason: HoldReason; lastSequence: number }>();
  let claimRequestedForMs: number | null = null;

  const listHolds = () => [...holds].map(([documentId, { reason }]) => ({ documentId, reason }));

  /** A held document is tried again only after another edit, so an idle app makes no request. */
  async function listUploadableDocuments() {
    const documents = await listPendingDocuments(runtime.database);
    const lastSequences = new Map(documents.map((entry) => [entry.documentId, entry.lastSequence]));
    for (const [documentId, { lastSequence }] of holds) {
      if (lastSequences.get(documentId) !== lastSequence) holds.delete(documentId);
    }
    return documents.filter(({ documentId }) => !holds.has(documentId));
  }

  /** One document's failure does not stop the others; the first is thrown when all have ended. */
  async function pushDocuments(documents: { documentId: DocumentId; lastSequence: number }[]) {
    const hasProClaim = await runWithDeadline(() => checkProClaim(user, false), deadline);
    const pushOptions = { ...deadline, uid: user.uid, server, hasProClaim };
    const errors: unknown[] = [];
    await pLimit(MAX_CONCURRENT_UPLOADS).map(documents, async ({ documentId, lastSequence }) => {
      try {
        const reason = await pushDocument(runtime, documentId, pushOptions);
        if (reason) holds.set(documentId, { reason, lastSequence });
        else onUpload();
      } catch (error) {
        errors.push(error);
      }
    });
    if (errors.length > 0) throw errors[0];
  }

  /** Asks for the claim only when a change needs it, and once per answer from the store. */
  async function releaseProHolds(): Promise<boolean> {
    const proHolds = listHolds().filter(({ reason }) => reason === 'needsPro');
    if (proHolds.length === 0) return false;
    const { isPro, lastVerifiedAtMs } = await readEntitlement(runtime.database);
    if (!isPro || lastVerifiedAtMs === claimRequestedForMs) return false;

    claimRequestedForMs = lastVerifiedAtMs;
    // After a refusal the changes stay held, which the status shows with a retry.
    const hasProClaim = await requestProClaim(runtime, user, deadline.signal).catch(() => false);
    if (hasProClaim) for (const { documentId } of proHolds) holds.delete(documentId);
    return hasProClaim;
  }

  return {
    listHolds,
    /** Call it when the server's version changes, which may lift the reason for the hold. */
    releaseHold: (documentId: DocumentId) => void holds.delete(documentId),
    /** Resolves to false when there was nothing to do. */
    async pushPendingDocuments(): Promise<boolean> {
      const documents = await listUploadableDocuments();
      if (documents.length === 0) return releaseProHolds();
      await pushDocuments(documents);
      return true;
    },
  };
}
