import { signOut, type User } from 'firebase/auth';

import { getErrorCode, type ErrorCode } from '~/contracts/errors';
import { getAccountErrorCode } from '~/lib/account/accountErrors';
import { runWithDeadline } from '~/lib/backend/runWithDeadline';
import type { Runtime } from '~/lib/services/runtime';

import type { DocumentId } from './changes';
import type { HoldReason } from './planUpload';
import { pullDocuments } from './pullDocuments';
import { openServerConnection, type ServerConnection } from './serverConnection';
import type { RemoteDocument, SyncServer } from './syncServer';
import { createUploader } from './uploader';

const MAX_RETRY_DELAY_MS = 60_000;
/** A write conflict or a stale token passes on the next attempt, and is not worth a notice. */
const SILENT_FAILURE_COUNT = 2;

export interface SessionTiming {
  timeoutMs: number;
  /** The delay after the first failure. It doubles with each further one. */
  retryDelayMs: number;
}

export interface HeldDocument {
  documentId: DocumentId;
  reason: HoldReason;
}

export type SessionState =
  | { type: 'syncing' }
  | { type: 'idle'; syncedAtMs: number; heldDocuments: HeldDocument[] }
  | { type: 'failed'; errorCode: ErrorCode };

interface SessionOptions extends SessionTiming {
  user: User;
  server: SyncServer;
  signal: AbortSignal;
  onState(state: SessionState): void;
}

/** Pulls and pushes one account's documents until `signal` aborts. */
export async function runSyncSession(runtime: Runtime, options: SessionOptions): Promise<void> {
  const { user, server, signal, timeoutMs, retryDelayMs, onState } = options;
  // A failure is no longer reported once a retry gets through, however many uploads remain.
  const onUpload = () => onState({ type: 'syncing' });
  const uploader = createUploader(runtime, { user, server, timeoutMs, signal, onUpload });
  const unreadableIds = new Set<DocumentId>();
  const trigger = createTrigger();
  let connection: ServerConnection | null = null;
  let syncedAtMs = 0;
  let failureCount = 0;

  async function storeSnapshot(documents: RemoteDocument[]) {
    const newUnreadableIds = await pullDocuments(runtime, user.uid, documents);
    for (const { documentId } of documents) {
      unreadableIds.delete(documentId);
      uploader.releaseHold(documentId);
    }
    for (const documentId of newUnreadableIds) unreadableIds.add(documentId);
    syncedAtMs = runtime.clock.getTimeMs();
  }

  /** A failed listener is replaced; a failed push keeps it, because listening again reads everything. */
  function ensureConnection(): ServerConnection {
    connection ??= openServerConnection({
      server,
      timeoutMs,
      storeSnapshot,
      onChange: trigger.fire,
    });
    try {
      connection.assertOpen();
      return connection;
    } catch (error) {
      connection.close();
      connection = null;
      throw error;
    }
  }

  async function runIteration() {
    if (!ensureConnection().isReady()) return trigger.wait();
    if (await uploader.pushPendingDocuments()) return;
    failureCount = 0;
    const heldDocuments = [
      ...[...unreadableIds].map((documentId) => ({ documentId, reason: 'unreadable' as const })),
      ...uploader.listHolds().filter(({ documentId }) => !unreadableIds.has(documentId)),
    ];
    onState({ type: 'idle', syncedAtMs, heldDocuments });
    await trigger.wait();
  }

  /** A new token drops an expired claim. A refusal means that the account or its session is gone. */
  async function refreshToken() {
    try {
      await runWithDeadline(() => user.getIdToken(true), { timeoutMs, signal });
    } catch (error) {
      if (getAccountErrorCode(error) === 'sessionEnded') await signOut(runtime.firebase.auth);
    }
  }

  async function recoverFrom(errorCode: ErrorCode) {
    failureCount += 1;
    const isSilent = errorCode !== 'serverUnreachable' && failureCount <= SILENT_FAILURE_COUNT;
    onState(isSilent ? { type: 'syncing' } : { type: 'failed', errorCode });
    if (errorCode === 'unauthenticated') await refreshToken();
    // The jitter keeps two devices from repeating their conflict.
    const delayMs = Math.min(retryDelayMs * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    await waitForDelay(delayMs * (0.5 + Math.random() / 2), signal);
  }

  const unsubscribe = runtime.database.subscribeToCommits(trigger.fire);
  signal.addEventListener('abort', () => {
    unsubscribe();
    connection?.close();
    trigger.fire();
  });
  while (!signal.aborted) {
    try {
      await runIteration();
    } catch (error) {
      if (!signal.aborted) await recoverFrom(classifySyncError(error));
    }
  }
}

function classifySyncError(error: unknown): ErrorCode {
  const accountErrorCode = getAccountErrorCode(error);
  if (accountErrorCode === 'sessionEnded') return 'unauthenticated';
  return accountErrorCode === 'network' ? 'serverUnreachable' : getErrorCode(error);
}

/** `wait` resolves at the next `fire`, or at once if there was one since the last `wait`. */
function createTrigger() {
  let hasFired = false;
  let resume: (() => void) | undefined;
  return {
    fire() {
      hasFired = true;
      resume?.();
    },
    async wait() {
      if (!hasFired) await new Promise<void>((resolve) => (resume = resolve));
      hasFired = false;
    },
  };
}

/** Resolves early when `signal` aborts. */
function waitForDelay(timeoutMs: number, signal: AbortSignal): Promise<void> {
  const waitForever = () => new Promise<void>(() => undefined);
  return runWithDeadline(waitForever, { timeoutMs, signal }).catch(() => undefined);
}
