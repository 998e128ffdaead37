import { onIdTokenChanged, type User } from 'firebase/auth';
import pLimit from 'p-limit';

import type { ErrorCode } from '~/contracts/errors';
import { createEmitter, type Subscribe } from '~/lib/emitter';
import type { Runtime } from '~/lib/services/runtime';

import { createFirestoreServer } from './firestoreServer';
import { countPendingChanges } from './pendingChangeStore';
import type { SyncServer } from './syncServer';
import {
  runSyncSession,
  type HeldDocument,
  type SessionState,
  type SessionTiming,
} from './syncSession';
import { readSyncSettings } from './syncSettings';

type SyncStatus =
  | { type: 'off' }
  /** Sync is on, but the account's session ended: it was deleted, or its password changed. */
  | { type: 'signedOut' }
  | { type: 'offline'; pendingCount: number }
  | { type: 'syncing'; pendingCount: number }
  | { type: 'upToDate'; syncedAtMs: number }
  | { type: 'heldBack'; heldDocuments: HeldDocument[] }
  | { type: 'failed'; errorCode: ErrorCode };

export interface SyncState {
  status: SyncStatus;
  /** Null while the Firebase user is anonymous or absent. */
  email: string | null;
}

export interface SyncController {
  /** Returns the function that stops the controller. */
  start(): () => void;
  /** Tries again at once, held documents included. */
  retry(): void;
  getState(): SyncState;
  subscribe: Subscribe;
}

interface SyncControllerOptions extends Partial<SessionTiming> {
  createServer?: (uid: string) => SyncServer;
}

/** Runs a sync session exactly while sync is on, its account is signed in and the device is online. */
export function createSyncController(
  runtime: Runtime,
  {
    timeoutMs = 20_000,
    retryDelayMs = 500,
    createServer = (uid) => createFirestoreServer(runtime.firebase.getFirestore(), uid),
  }: SyncControllerOptions = {}
): SyncController {
  const { database, network, firebase } = runtime;
  const changes = createEmitter();
  const enqueue = pLimit(1);
  let state: SyncState = { status: { type: 'off' }, email: null };
  let session: { user: User; controller: AbortController; state: SessionState } | null = null;
  let isStarted = false;

  function stopSession() {
    session?.controller.abort();
    session = null;
  }

  function startSession(user: User) {
    const controller = new AbortController();
    const newSession = { user, controller, state: { type: 'syncing' } as SessionState };
    void runSyncSession(runtime, {
      user,
      server: createServer(user.uid),
      signal: controller.signal,
      timeoutMs,
      retryDelayMs,
      onState(sessionState) {
        newSession.state = sessionState;
        scheduleUpdate();
      },
    });
    return newSession;
  }

  async function update() {
    await firebase.auth.authStateReady();
    const { isEnabled, accountUid } = await readSyncSettings(database);
    const pendingCount = isEnabled ? await countPendingChanges(database) : 0;
    const user = firebase.auth.currentUser;
    const isSignedIn = user?.uid === accountUid;
    const shouldRun = isStarted && isEnabled && isSignedIn && network.isOnline();

    if (!shouldRun || session?.user !== user) stopSession();
    if (shouldRun) session ??= startSession(user);

    let status: SyncStatus;
    if (!isEnabled) status = { type: 'off' };
    else if (!isSignedIn) status = { type: 'signedOut' };
    else if (!session) status = { type: 'offline', pendingCount };
    else status = getSessionStatus(session.state, pendingCount);

    const newState = { status, email: user?.email ?? null };
    if (!isStarted || JSON.stringify(newState) === JSON.stringify(state)) return;
    state = newState;
    changes.emit();
  }

  /** A burst of commits shares one update. */
  function scheduleUpdate() {
    if (enqueue.pendingCount === 0) void enqueue(update);
  }

  return {
    start() {
      isStarted = true;
      const unsubscribes = [
        database.subscribeToCommits(scheduleUpdate),
        network.subscribe(scheduleUpdate),
        // Unlike `onAuthStateChanged`, it also fires when the anonymous user gets an e-mail address.
        onIdTokenChanged(firebase.auth, scheduleUpdate),
      ];
      return () => {
        isStarted = false;
        unsubscribes.forEach((unsubscribe) => unsubscribe());
        stopSession();
      };
    },
    retry() {
      stopSession();
      scheduleUpdate();
    },
    getState: () => state,
    subscribe: changes.subscribe,
  };
}

function getSessionStatus(state: SessionState, pendingCount: number): SyncStatus {
  if (state.type === 'failed') return state;
  if (state.type === 'idle' && state.heldDocuments.length > 0) {
    return { type: 'heldBack', heldDocuments: state.heldDocuments };
  }
  if (state.type === 'syncing' || pendingCount > 0) return { type: 'syncing', pendingCount };
  return { type: 'upToDate', syncedAtMs: state.syncedAtMs };
}
