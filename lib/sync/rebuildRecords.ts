import { normalizeKeyword } from '~/contracts/keyword';
import { listCompetitors, upsertCompetitors } from '~/lib/competitors/competitorStore';
import type { Transaction } from '~/lib/database/database';
import { writeSetting } from '~/lib/database/settingsStore';
import { listKeywords, upsertKeywords } from '~/lib/keywords/keywordStore';
import { LANGUAGE_SETTING } from '~/lib/preferences/preferencesStore';
import { LOGO_SETTING, SECTIONS_SETTING } from '~/lib/report/reportSettingsStore';
import { upsertSites } from '~/lib/sites/siteStore';

import { applyChanges } from './applyChanges';
import { getSiteId, type DocumentId } from './changes';
import {
  isLiveSite,
  type CompetitorEntry,
  type KeywordEntry,
  type SyncDocument,
} from './documents';
import { mergeLocalDuplicate } from './mergeLocalDuplicate';
import { listPendingChanges } from './pendingChangeStore';
import { findServerDocument } from './serverDocumentStore';

type CreateId = () => string;

/** Sets a document's local records to server plus pending. Cached results survive. */
export async function rebuildRecords(
  transaction: Transaction,
  documentId: DocumentId,
  createId: CreateId
): Promise<void> {
  let document = await readMergedDocument(transaction, documentId);
  const siteId = getSiteId(documentId);
  if (siteId === null) return rebuildSetting(transaction, document);

  if (isLiveSite(document) && (await mergeLocalDuplicate(transaction, siteId, document))) {
    document = await readMergedDocument(transaction, documentId);
  }
  if (!isLiveSite(document)) return deleteRows(transaction, 'sites', [{ id: siteId }]);

  const { keywords, competitors, ...fields } = document;
  await upsertSites(transaction, [{ ...fields, id: siteId }]);
  await rebuildKeywords(transaction, siteId, keywords, createId);
  await rebuildCompetitors(transaction, siteId, competitors, createId);
}

async function readMergedDocument(transaction: Transaction, documentId: DocumentId) {
  const document = await findServerDocument(transaction, documentId);
  return applyChanges(documentId, document, await listPendingChanges(transaction, documentId));
}

async function rebuildSetting(transaction: Transaction, document: SyncDocument): Promise<void> {
  if ('language' in document) await writeSetting(transaction, LANGUAGE_SETTING, document.language);
  if ('sections' in document) await writeSetting(transaction, SECTIONS_SETTING, document.sections);
  if ('logo' in document) await writeSetting(transaction, LOGO_SETTING, document.logo);
}

async function rebuildKeywords(
  transaction: Transaction,
  siteId: string,
  entries: readonly KeywordEntry[],
  createId: CreateId
): Promise<void> {
  const rows = await listKeywords(transaction, siteId);
  const staleRows = new Map(rows.map((row) => [row.normalizedText, row]));
  const changedRows = entries.flatMap(({ text, createdAtMs }) => {
    const normalizedText = normalizeKeyword(text);
    const row = staleRows.get(normalizedText);
    staleRows.delete(normalizedText);
    if (row?.text === text && row.createdAtMs === createdAtMs) return [];
    return [{ id: createId(), siteId, text, normalizedText, createdAtMs }];
  });
  await deleteRows(transaction, 'keywords', [...staleRows.values()]);
  if (changedRows.length > 0) await upsertKeywords(transaction, changedRows);
}

async function rebuildCompetitors(
  transaction: Transaction,
  siteId: string,
  entries: readonly CompetitorEntry[],
  createId: CreateId
): Promise<void> {
  const domains = new Set(entries.map(({ domain }) => domain));
  const rows = await listCompetitors(transaction, siteId);
  await deleteRows(
    transaction,
    'competitors',
    rows.filter(({ domain }) => !domains.has(domain))
  );
  if (entries.length === 0) return;
  await upsertCompetitors(
    transaction,
    entries.map((entry) => ({ ...entry, id: createId(), siteId }))
  );
}

async function deleteRows(
  transaction: Transaction,
  table: 'sites' | 'keywords' | 'competitors',
  rows: readonly { id: string }[]
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(rows.map(({ id }) => id)),
  ]);
}
