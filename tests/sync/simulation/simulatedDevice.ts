import { clearAllTables } from '~/lib/account/eraseDeviceData';
import { writeEntitlement } from '~/lib/billing/entitlementStore';
import { listPendingDocuments } from '~/lib/sync/pendingChangeStore';
import { pullDocuments } from '~/lib/sync/pullDocuments';
import { pushDocument } from '~/lib/sync/pushDocument';
import { enableSync } from '~/lib/sync/syncSwitch';

const UID = 'simulated-user';
const PRO = { isPro: true, productId: 'pro', expiresAtMs: null, lastVerifiedAtMs: 0 };
const CLOCK_SKEW_MS = 1_000_000;

/**
 * Runs the product's push and pull on `database`, one network step at a time. `onMerge` is
 * called after each snapshot and acknowledgement.
 */
export async function createSimulatedDevice(database, server, deviceIndex: number, onMerge) {
  let counter = 0;
  const runtime = {
    database,
    createId: () => `device${deviceIndex}-${counter++}`,
    clock: { getTimeMs: () => deviceIndex * CLOCK_SKEW_MS + counter++ },
  };
  await database.runTransaction(async (transaction) => {
    await clearAllTables(transaction);
    await writeEntitlement(transaction, PRO);
  });
  await enableSync(runtime, UID);

  let snapshots = server.openSnapshotQueue();
  let hasFirstSnapshot = false;
  const uploads = new Map();
  const stalledCommits = [];

  async function receiveSnapshot() {
    if (snapshots.length === 0) return;
    await pullDocuments(runtime, UID, snapshots.shift());
    hasFirstSnapshot = true;
    await onMerge();
  }

  /** Returns once the push has read the server's document, or has ended without a request. */
  async function startUpload(documentId, hasProClaim: boolean) {
    if (!hasFirstSnapshot || uploads.has(documentId)) return;
    await new Promise<void>((resume, fail) => {
      const updateDocument = (_documentId, plan) =>
        new Promise((resolve, reject) => {
          const transaction = server.beginTransaction(documentId, plan);
          uploads.set(documentId, {
            ...transaction,
            resolve,
            reject,
            completion,
            isCommitted: false,
          });
          resume();
        });
      const options = { uid: UID, server: { updateDocument }, hasProClaim, timeoutMs: 600_000 };
      const completion = pushDocument(runtime, documentId, options);
      completion.then(() => resume(), fail);
    });
  }

  /** The device sees a failure. A commit that has not happened yet may still happen later. */
  async function loseResponse(documentId) {
    const upload = uploads.get(documentId);
    uploads.delete(documentId);
    if (!upload.isCommitted) stalledCommits.push(upload.commit);
    upload.reject(new Error('The simulated connection dropped.'));
    await upload.completion.catch(() => undefined);
  }

  /** Commits the upload, or delivers its acknowledgement if it is committed already. */
  async function advanceUpload(documentId) {
    const upload = uploads.get(documentId);
    if (!upload.isCommitted) {
      upload.isCommitted = upload.commit();
      if (!upload.isCommitted) await loseResponse(documentId);
      return;
    }
    uploads.delete(documentId);
    upload.resolve(upload.result);
    await upload.completion;
    await onMerge();
  }

  return {
    runtime,
    receiveSnapshot,
    startUpload,
    advanceUpload,
    loseResponse,
    listUploadIds: () => [...uploads.keys()],
    listPendingIds: async () =>
      (await listPendingDocuments(database)).map(({ documentId }) => documentId),
    hasSnapshots: () => snapshots.length > 0,
    deliverStalledCommit: () => stalledCommits.shift()?.(),
    hasStalledCommits: () => stalledCommits.length > 0,
    /** The app is killed: only SQLite survives. */
    async restart() {
      for (const documentId of [...uploads.keys()]) await loseResponse(documentId);
      server.closeSnapshotQueue(snapshots);
      snapshots = server.openSnapshotQueue();
      hasFirstSnapshot = false;
    },
  };
}
