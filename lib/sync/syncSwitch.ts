import { listCompetitors } from '~/lib/competitors/competitorStore';
import type { SqlReader, Transaction } from '~/lib/database/database';
import { listKeywords } from '~/lib/keywords/keywordStore';
import { readPreferences } from '~/lib/preferences/preferencesStore';
import { readReportSettings } from '~/lib/report/reportSettingsStore';
import type { Runtime } from '~/lib/services/runtime';
import { listSites } from '~/lib/sites/siteStore';

import {
  createCompetitorChange,
  createFieldChanges,
  createKeywordChange,
  getSiteDocumentId,
  LOGO_DOCUMENT_ID,
  PREFERENCES_DOCUMENT_ID,
  REPORT_DOCUMENT_ID,
} from './changes';
import { recordChanges } from './pendingChangeStore';
import { readSyncSettings, writeSyncSettings } from './syncSettings';

/** True when enabling sync would copy another account's sites or logo into the account `uid`. */
export async function needsMergeConsent(reader: SqlReader, uid: string): Promise<boolean> {
  const { accountUid } = await readSyncSettings(reader);
  if (accountUid === null || accountUid === uid) return false;
  return (await listSites(reader)).length > 0 || (await readReportSettings(reader)).logo !== null;
}

/** For an account other than the last one, check `needsMergeConsent` first. */
export function enableSync(
  { database, createId }: Pick<Runtime, 'database' | 'createId'>,
  uid: string
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { accountUid } = await readSyncSettings(transaction);
    if (accountUid !== uid) {
      if (accountUid !== null) await replaceSiteIds(transaction, createId);
      await markEverythingPending(transaction);
    }
    await writeSyncSettings(transaction, { isEnabled: true, accountUid: uid });
  });
}

/** Edits keep being recorded, and upload when sync is enabled again. */
export function disableSync({ database }: Pick<Runtime, 'database'>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const settings = await readSyncSettings(transaction);
    await writeSyncSettings(transaction, { ...settings, isEnabled: false });
  });
}

/** The account may hold a tombstone for an id from an earlier visit, which would delete the site. */
async function replaceSiteIds(transaction: Transaction, createId: () => string): Promise<void> {
  for (const { id } of await listSites(transaction)) {
    await transaction.run('UPDATE sites SET id = ? WHERE id = ?', [createId(), id]);
  }
}

/** Records only what exists: a removal made before joining must not delete the account's data. */
async function markEverythingPending(transaction: Transaction): Promise<void> {
  for (const table of ['pending_changes', 'server_documents', 'upload_attempts']) {
    await transaction.run(`DELETE FROM ${table}`);
  }
  for (const { id, ...fields } of await listSites(transaction)) {
    await recordChanges(transaction, [
      ...createFieldChanges(getSiteDocumentId(id), fields),
      ...(await listKeywords(transaction, id)).map(createKeywordChange),
      ...(await listCompetitors(transaction, id)).map(createCompetitorChange),
    ]);
  }
  const { language } = await readPreferences(transaction);
  const { sections, logo } = await readReportSettings(transaction);
  const settingChanges = [
    ...createFieldChanges(PREFERENCES_DOCUMENT_ID, { language }),
    ...createFieldChanges(REPORT_DOCUMENT_ID, { sections }),
    ...createFieldChanges(LOGO_DOCUMENT_ID, { logo }),
  ];
  await recordChanges(
    transaction,
    settingChanges.filter(({ value }) => value !== null)
  );
}
