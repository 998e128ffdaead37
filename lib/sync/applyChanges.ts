import { createKeywordIndex } from '~/contracts/keyword';

import {
  COMPETITOR_KEY_PREFIX,
  DELETED_KEY,
  getCompetitorKey,
  getKeywordKey,
  getSiteId,
  isFieldChange,
  KEYWORD_KEY_PREFIX,
  type Change,
  type DocumentId,
} from './changes';
import {
  isLiveSite,
  isTombstone,
  SCHEMA_VERSION,
  type CompetitorEntry,
  type KeywordEntry,
  type SyncDocument,
} from './documents';

/**
 * The merge, for both push and pull. It is pure and idempotent, and keeps the revision. `document`
 * is null when the server has none; `changes` then holds every field.
 */
export function applyChanges(
  documentId: DocumentId,
  document: SyncDocument | null,
  changes: readonly Change[]
): SyncDocument {
  const revision = document?.revision ?? 0;
  if (isTombstone(document) || changes.some(({ key }) => key === DELETED_KEY)) {
    return { deleted: true, revision };
  }

  const fields = Object.fromEntries(
    changes.filter(isFieldChange).map(({ key, value }) => [key, value])
  );
  const merged = { ...document, ...fields, revision, schemaVersion: SCHEMA_VERSION };
  if (getSiteId(documentId) === null) return merged as SyncDocument;

  const site = isLiveSite(document) ? document : { keywords: [], competitors: [] };
  const selectChanges = (prefix: string) => changes.filter(({ key }) => key.startsWith(prefix));
  return {
    ...merged,
    keywords: mergeKeywords(site.keywords, selectChanges(KEYWORD_KEY_PREFIX)),
    competitors: mergeCompetitors(site.competitors, selectChanges(COMPETITOR_KEY_PREFIX)),
  } as SyncDocument;
}

/** `Iphone` and `iphone` have different keys but are one keyword: the one already there stays. */
function mergeKeywords(entries: KeywordEntry[], changes: readonly Change[]): KeywordEntry[] {
  if (changes.length === 0) return entries;
  const changedKeys = new Set(changes.map(({ key }) => key));
  const merged = entries.filter(({ text }) => !changedKeys.has(getKeywordKey(text)));
  const index = createKeywordIndex<KeywordEntry>();
  for (const entry of merged) index.add(entry.text, entry);

  for (const entry of listAddedEntries<KeywordEntry>(changes)) {
    if (index.findMatches(entry.text).length > 0) continue;
    index.add(entry.text, entry);
    merged.push(entry);
  }
  return merged;
}

/** An existing entry never changes, because the rules would count that as adding a competitor. */
function mergeCompetitors(
  entries: CompetitorEntry[],
  changes: readonly Change[]
): CompetitorEntry[] {
  const removedKeys = new Set(changes.filter(({ value }) => value === null).map(({ key }) => key));
  const domains = new Set(entries.map(({ domain }) => domain));
  return [
    ...entries.filter(({ domain }) => !removedKeys.has(getCompetitorKey(domain))),
    ...listAddedEntries<CompetitorEntry>(changes).filter(({ domain }) => !domains.has(domain)),
  ];
}

function listAddedEntries<Entry>(changes: readonly Change[]): Entry[] {
  return changes.filter(({ value }) => value !== null).map(({ value }) => value as Entry);
}
