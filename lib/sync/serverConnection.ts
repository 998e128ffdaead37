import { AppError } from '~/contracts/errors';

import type { RemoteDocument, SyncServer } from './syncServer';

interface ConnectionOptions {
  server: SyncServer;
  /** How long the listener may be without a server snapshot, at first and after a disconnect. */
  timeoutMs: number;
  storeSnapshot(documents: RemoteDocument[]): Promise<void>;
  /** Called when `isReady` or `assertOpen` may answer differently. */
  onChange(): void;
}

export interface ServerConnection {
  /** True once the first server snapshot is stored. A push before that could duplicate a site. */
  isReady(): boolean;
  /** Throws the error that ended the connection, if one did. */
  assertOpen(): void;
  close(): void;
}

/** One listener, from its start to its first failure. */
export function openServerConnection(options: ConnectionOptions): ServerConnection {
  const { server, timeoutMs, storeSnapshot, onChange } = options;
  let isReady = false;
  let failure: { error: unknown } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function fail(error: unknown) {
    failure ??= { error };
    onChange();
  }

  function startTimer() {
    timer ??= setTimeout(
      () => fail(new AppError('serverUnreachable', `No server snapshot within ${timeoutMs} ms.`)),
      timeoutMs
    );
  }

  function stopTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  startTimer();
  const stopListening = server.listen({
    onSnapshot(documents) {
      stopTimer();
      storeSnapshot(documents).then(() => {
        isReady = true;
        onChange();
      }, fail);
    },
    onDisconnect: startTimer,
    onError: fail,
  });

  return {
    isReady: () => isReady,
    assertOpen() {
      if (failure) throw failure.error;
    },
    close() {
      stopTimer();
      stopListening();
    },
  };
}
