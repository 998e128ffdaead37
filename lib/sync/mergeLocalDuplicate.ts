import type { Transaction } from '~/lib/database/database';
import { listSiteIdsByDomain } from '~/lib/sites/siteStore';

import { getSiteDocumentId, isFieldChange, type Change } from './changes';
import type { SiteDocument } from './documents';
import { discardChanges, listPendingChanges, recordChanges } from './pendingChangeStore';
import { isLocalOnly } from './serverDocumentStore';

/**
 * Merges each local-only site with the domain of `document` into the site `siteId`, and resolves to
 * whether there was one. A site whose upload was attempted may exist on the server, so it stays.
 */
export async function mergeLocalDuplicate(
  transaction: Transaction,
  siteId: string,
  document: SiteDocument
): Promise<boolean> {
  const siteIds = await listSiteIdsByDomain(transaction, document.domain);
  let hasMerged = false;
  for (const duplicateId of siteIds.filter((id) => id !== siteId)) {
    const duplicateDocumentId = getSiteDocumentId(duplicateId);
    if (!(await isLocalOnly(transaction, duplicateDocumentId))) continue;

    const changes = (await listPendingChanges(transaction, duplicateDocumentId))
      .filter((change) => addsInformation(change, document))
      .map((change) => ({ ...change, documentId: getSiteDocumentId(siteId) }));
    await discardChanges(transaction, duplicateDocumentId);
    await recordChanges(transaction, changes);
    // The duplicate's row takes over the id, so that its links and cached results follow by cascade.
    await transaction.run('DELETE FROM sites WHERE id = ?', [siteId]);
    await transaction.run('UPDATE sites SET id = ? WHERE id = ?', [siteId, duplicateId]);
    hasMerged = true;
  }
  return hasMerged;
}

/** A removal on the duplicate says nothing about the other site, which also keeps its order. */
function addsInformation(change: Change, document: SiteDocument): boolean {
  if (change.value === null) return false;
  if (change.key === 'platform')
    return document.platform === 'unknown' && change.value !== 'unknown';
  return change.key === 'displayName' || !isFieldChange(change);
}
