import { AppError } from '~/contracts/errors';
import {
  cleanKeyword,
  createKeywordIndex,
  keywordTextSchema,
  MAX_KEYWORD_LENGTH,
  normalizeKeyword,
} from '~/contracts/keyword';
import { assertAllowed } from '~/lib/billing/assertAllowed';
import type { SqlReader, Transaction } from '~/lib/database/database';
import type { Runtime } from '~/lib/services/runtime';
import { requireSite } from '~/lib/sites/siteStore';
import { createKeywordChange } from '~/lib/sync/changes';
import { recordChanges } from '~/lib/sync/pendingChangeStore';

export interface Keyword {
  /** Local to this device. Across devices a keyword is its site and its `normalizedText`. */
  id: string;
  siteId: string;
  text: string;
  normalizedText: string;
  createdAtMs: number;
}

const SELECT_KEYWORDS = `
  SELECT id, site_id AS siteId, text, normalized_text AS normalizedText,
         created_at_ms AS createdAtMs
  FROM keywords`;

/** Oldest first. */
export function listKeywords(reader: SqlReader, siteId: string): Promise<Keyword[]> {
  return reader.getAll(
    `${SELECT_KEYWORDS} WHERE site_id = ? ORDER BY created_at_ms, normalized_text`,
    [siteId]
  );
}

/**
 * Adds every text that matches no tracked keyword and no earlier text, and returns the others as
 * `duplicates`. Adds none if that would pass the limit (`LimitError`) or a text has an invalid length.
 */
export function addKeywords(
  runtime: Pick<Runtime, 'database' | 'clock' | 'createId'>,
  siteId: string,
  texts: readonly string[]
): Promise<{ added: Keyword[]; duplicates: string[] }> {
  return runtime.database.runTransaction(async (transaction) => {
    await requireSite(transaction, siteId);
    const storedKeywords = await listKeywords(transaction, siteId);
    const index = indexKeywords(storedKeywords);
    const lastCreatedAtMs = storedKeywords.at(-1)?.createdAtMs ?? 0;
    const firstCreatedAtMs = Math.max(runtime.clock.getTimeMs(), lastCreatedAtMs + 1);
    const added: Keyword[] = [];
    const duplicates: string[] = [];

    for (const text of texts.map(cleanKeyword)) {
      if (!keywordTextSchema.safeParse(text).success) {
        throw new AppError(
          'invalidInput',
          `A keyword needs 1 to ${MAX_KEYWORD_LENGTH} characters.`
        );
      }
      if (index.findMatches(text).length > 0) {
        duplicates.push(text);
        continue;
      }
      const keyword = {
        id: runtime.createId(),
        siteId,
        text,
        normalizedText: normalizeKeyword(text),
        createdAtMs: firstCreatedAtMs + added.length,
      };
      index.add(text, keyword);
      added.push(keyword);
    }

    await assertAllowed(transaction, { type: 'addKeywords', siteId, count: added.length });
    await upsertKeywords(transaction, added);
    await recordChanges(transaction, added.map(createKeywordChange));
    return { added, duplicates };
  });
}

export function deleteKeyword(
  runtime: Pick<Runtime, 'database'>,
  keywordId: string
): Promise<void> {
  return runtime.database.runTransaction(async (transaction) => {
    const keyword = await transaction.getFirst<Keyword>(`${SELECT_KEYWORDS} WHERE id = ?`, [
      keywordId,
    ]);
    if (!keyword) return;
    await transaction.run('DELETE FROM keywords WHERE id = ?', [keywordId]);
    await recordChanges(transaction, [{ ...createKeywordChange(keyword), value: null }]);
  });
}

/** Undoes `deleteKeyword`. `previousCount` is the site's keyword count before the deletion. */
export function restoreKeyword(
  runtime: Pick<Runtime, 'database'>,
  { id, siteId, text, normalizedText, createdAtMs }: Keyword,
  previousCount: number
): Promise<void> {
  const keyword = { id, siteId, text, normalizedText, createdAtMs };
  return runtime.database.runTransaction(async (transaction) => {
    await requireSite(transaction, siteId);
    const index = indexKeywords(await listKeywords(transaction, siteId));
    if (index.findMatches(text).length > 0) return;
    await assertAllowed(transaction, { type: 'restoreKeyword', siteId, previousCount });
    await upsertKeywords(transaction, [keyword]);
    await recordChanges(transaction, [createKeywordChange(keyword)]);
  });
}

/** Writes rows without limits or pending changes. An existing keyword keeps its id. */
export async function upsertKeywords(
  transaction: Transaction,
  keywords: readonly Keyword[]
): Promise<void> {
  await transaction.run(
    `INSERT INTO keywords (id, site_id, text, normalized_text, created_at_ms)
     SELECT value ->> 'id', value ->> 'siteId', value ->> 'text', value ->> 'normalizedText',
            value ->> 'createdAtMs'
     FROM json_each(?) WHERE true
     ON CONFLICT (site_id, normalized_text) DO UPDATE SET
       text = excluded.text, created_at_ms = excluded.created_at_ms`,
    [JSON.stringify(keywords)]
  );
}

export function indexKeywords(keywords: readonly Keyword[]) {
  const index = createKeywordIndex<Keyword>();
  for (const keyword of keywords) index.add(keyword.text, keyword);
  return index;
}
