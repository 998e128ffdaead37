import type { SqlReader } from '~/lib/database/database';
import type { Site } from '~/lib/sites/site';

import { readEntitlement, type Entitlement } from './entitlementStore';
import {
  getLimitReason,
  LimitError,
  type LimitedAction,
  type LimitReason,
  type TierState,
  type Usage,
} from './limits';

type RecordCounts = Omit<Usage, keyof TierState>;
type FirstSite = Pick<Site, 'id' | 'domain' | 'displayName'>;

export type StoredTierState = Entitlement & TierState & { firstSite: FirstSite | null };

export async function readTierState(reader: SqlReader): Promise<StoredTierState> {
  const entitlement = await readEntitlement(reader);
  const firstSite = await reader.getFirst<FirstSite>(
    'SELECT id, domain, display_name AS displayName FROM sites ORDER BY created_at_ms, id LIMIT 1'
  );
  return { ...entitlement, firstSite, firstSiteId: firstSite?.id ?? null };
}

/** The limit that forbids `action` on the stored records, or null if the action is allowed. */
export async function findLimitReason(
  reader: SqlReader,
  action: LimitedAction
): Promise<LimitReason | null> {
  const tierState = await readTierState(reader);
  const counts = await reader.getFirst<RecordCounts>(
    `SELECT (SELECT count(*) FROM sites) AS siteCount,
            (SELECT count(*) FROM connections) AS connectionCount,
            (SELECT count(*) FROM keywords WHERE site_id = ?) AS keywordCount`,
    ['siteId' in action ? action.siteId : null]
  );
  if (!counts) throw new Error('The record count query returned no row.');
  return getLimitReason({ ...tierState, ...counts }, action);
}

/**
 * Throws `LimitError` if the tier forbids `action`. Call it inside the write's transaction, before
 * the write, so that two concurrent writes cannot both pass a limit.
 */
export async function assertAllowed(reader: SqlReader, action: LimitedAction): Promise<void> {
  const reason = await findLimitReason(reader, action);
  if (reason) throw new LimitError(reason);
}
