import type { AppError } from '~/contracts/errors';

import type { DocumentId } from './changes';
import type { SyncDocument } from './documents';

/** A document as the server sent it, not yet validated. */
export interface RemoteDocument {
  documentId: DocumentId;
  data: unknown;
}

export interface SyncListener {
  /** The documents that changed; the first call brings all of them. Never cached data. */
  onSnapshot(documents: RemoteDocument[]): void;
  /** The connection dropped. The next `onSnapshot` means that it is back. */
  onDisconnect(): void;
  onError(error: AppError): void;
}

/** One account's documents. */
export interface SyncServer {
  /** Returns the function that stops listening. */
  listen(listener: SyncListener): () => void;
  /**
   * One attempt at an atomic read and write. `plan` receives the stored data, or undefined if there
   * is none, and its result's `write` is stored unless it is null. A rejection does not prove that
   * nothing was written.
   */
  updateDocument<Plan extends { write: SyncDocument | null }>(
    documentId: DocumentId,
    plan: (data: unknown) => Plan
  ): Promise<Plan>;
}
