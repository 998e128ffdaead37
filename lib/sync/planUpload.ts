import { applyChanges } from './applyChanges';
import { COMPETITOR_KEY_PREFIX, getCompetitorKey, type Change, type DocumentId } from './changes';
import { isLiveSite, isTombstone, isWithinSizeLimits, type SyncDocument } from './documents';
import type { PendingChange } from './pendingChangeStore';

/** Why a document's changes stay on the device. None of these stops the other documents. */
export type HoldReason = 'needsPro' | 'tooLarge' | 'unreadable';

export type UploadPlan =
  | { type: 'hold'; write: null; reason: HoldReason }
  | {
      type: 'send';
      write: SyncDocument | null;
      /** What the server holds afterwards. */
      result: SyncDocument;
      sentChanges: readonly PendingChange[];
    };

/** Decides what to write on top of `document`, the server's version. */
export function planUpload(
  documentId: DocumentId,
  document: SyncDocument | null,
  changes: readonly PendingChange[],
  hasProClaim: boolean
): UploadPlan {
  if (document && isTombstone(document)) {
    return { type: 'send', write: null, result: document, sentChanges: changes };
  }

  const sentChanges = changes.filter((change) => hasProClaim || !needsPro(change, document));
  if (sentChanges.length === 0) return { type: 'hold', write: null, reason: 'needsPro' };

  // Written even if nothing differs: the new revision makes an earlier, stalled attempt fail.
  const merged = applyChanges(documentId, document, sentChanges);
  const write = { ...merged, revision: merged.revision + 1 };
  if (!isWithinSizeLimits(documentId, write))
    return { type: 'hold', write: null, reason: 'tooLarge' };
  return { type: 'send', write, result: write, sentChanges };
}

/** Mirrors `firestore.rules`: only a new competitor and a new logo need the claim. */
function needsPro({ key, value }: Change, document: SyncDocument | null): boolean {
  if (value === null) return false;
  if (key === 'logo') return !(document && 'logo' in document && document.logo === value);
  if (!key.startsWith(COMPETITOR_KEY_PREFIX)) return false;
  const competitors = isLiveSite(document) ? document.competitors : [];
  return !competitors.some(({ domain }) => getCompetitorKey(domain) === key);
}
