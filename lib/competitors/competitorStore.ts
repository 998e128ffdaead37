import { AppError } from '~/contracts/errors';
import { assertAllowed } from '~/lib/billing/assertAllowed';
import type { SqlReader, Transaction } from '~/lib/database/database';
import type { Runtime } from '~/lib/services/runtime';
import { requireSite } from '~/lib/sites/siteStore';
import { createCompetitorChange } from '~/lib/sync/changes';
import { recordChanges } from '~/lib/sync/pendingChangeStore';

export interface Competitor {
  /** Local to this device. Across devices a competitor is its site and its domain. */
  id: string;
  siteId: string;
  domain: string;
  createdAtMs: number;
}

export class DuplicateCompetitorError extends AppError {
  constructor(siteId: string) {
    super('invalidInput', `Site ${siteId} already has a competitor with this domain.`);
    this.name = 'DuplicateCompetitorError';
  }
}

const SELECT_COMPETITORS =
  'SELECT id, site_id AS siteId, domain, created_at_ms AS createdAtMs FROM competitors';

/** Oldest first. */
export function listCompetitors(reader: SqlReader, siteId: string): Promise<Competitor[]> {
  return reader.getAll(`${SELECT_COMPETITORS} WHERE site_id = ? ORDER BY created_at_ms, domain`, [
    siteId,
  ]);
}

export function findCompetitor(
  reader: SqlReader,
  competitorId: string
): Promise<Competitor | null> {
  return reader.getFirst(`${SELECT_COMPETITORS} WHERE id = ?`, [competitorId]);
}

/** `domain` must be normalized. Throws `LimitError` or `DuplicateCompetitorError`. */
export function addCompetitor(
  runtime: Pick<Runtime, 'database' | 'clock' | 'createId'>,
  siteId: string,
  domain: string
): Promise<Competitor> {
  return runtime.database.runTransaction(async (transaction) => {
    await requireSite(transaction, siteId);
    await assertAllowed(transaction, { type: 'useCompetitors' });
    const storedCompetitors = await listCompetitors(transaction, siteId);
    if (storedCompetitors.some((competitor) => competitor.domain === domain)) {
      throw new DuplicateCompetitorError(siteId);
    }

    const lastCreatedAtMs = storedCompetitors.at(-1)?.createdAtMs ?? 0;
    const createdAtMs = Math.max(runtime.clock.getTimeMs(), lastCreatedAtMs + 1);
    const competitor = { id: runtime.createId(), siteId, domain, createdAtMs };
    await upsertCompetitors(transaction, [competitor]);
    await recordChanges(transaction, [createCompetitorChange(competitor)]);
    return competitor;
  });
}

export function deleteCompetitor(
  runtime: Pick<Runtime, 'database'>,
  competitorId: string
): Promise<void> {
  return runtime.database.runTransaction(async (transaction) => {
    const competitor = await findCompetitor(transaction, competitorId);
    if (!competitor) return;
    await transaction.run('DELETE FROM competitors WHERE id = ?', [competitorId]);
    await recordChanges(transaction, [{ ...createCompetitorChange(competitor), value: null }]);
  });
}

/** Writes rows without limits or pending changes. An existing competitor keeps its id. */
export async function upsertCompetitors(
  transaction: Transaction,
  competitors: readonly Competitor[]
): Promise<void> {
  await transaction.run(
    `INSERT INTO competitors (id, site_id, domain, created_at_ms)
     SELECT value ->> 'id', value ->> 'siteId', value ->> 'domain', value ->> 'createdAtMs'
     FROM json_each(?) WHERE true
     ON CONFLICT (site_id, domain) DO UPDATE SET created_at_ms = excluded.created_at_ms`,
    [JSON.stringify(competitors)]
  );
}
