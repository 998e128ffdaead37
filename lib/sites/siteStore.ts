import { AppError } from '~/contracts/errors';
import type { Platform } from '~/contracts/platform';
import { assertAllowed } from '~/lib/billing/assertAllowed';
import type { SqlReader, Transaction } from '~/lib/database/database';
import type { Runtime } from '~/lib/services/runtime';
import { createFieldChanges, getSiteDocumentId } from '~/lib/sync/changes';
import { recordChanges, recordSiteDeletion } from '~/lib/sync/pendingChangeStore';

import type { Site } from './site';

export type SiteInput = Pick<Site, 'domain' | 'displayName'>;
type SiteEdit = Partial<Pick<Site, 'domain' | 'displayName' | 'platform'>>;
type StoreRuntime = Pick<Runtime, 'database' | 'clock' | 'createId'>;

export class DuplicateSiteError extends AppError {
  constructor(readonly existingSite: Site) {
    super('invalidInput', `Site ${existingSite.id} already has this domain.`);
    this.name = 'DuplicateSiteError';
  }
}

const SELECT_SITES = `
  SELECT id, domain, display_name AS displayName, platform, created_at_ms AS createdAtMs,
         sort_order AS sortOrder
  FROM sites`;

/** In the user's own order, which is the same on every device. */
export function listSites(reader: SqlReader): Promise<Site[]> {
  return reader.getAll(`${SELECT_SITES} ORDER BY sort_order, created_at_ms, id`);
}

export function findSite(reader: SqlReader, siteId: string): Promise<Site | null> {
  return reader.getFirst(`${SELECT_SITES} WHERE id = ?`, [siteId]);
}

/** The stored version of a site that was read earlier. Sync can give it a new id meanwhile. */
export async function findCurrentSite(
  reader: SqlReader,
  { id, domain }: Site
): Promise<Site | null> {
  return (
    (await findSite(reader, id)) ?? reader.getFirst(`${SELECT_SITES} WHERE domain = ?`, [domain])
  );
}

/**
 * The sites that a result for `domain` belongs to when it arrives. Sync can re-key a site during a
 * run, so the id from its start is not used.
 */
export async function listSiteIdsByDomain(reader: SqlReader, domain: string): Promise<string[]> {
  const rows = await reader.getAll<{ id: string }>('SELECT id FROM sites WHERE domain = ?', [
    domain,
  ]);
  return rows.map(({ id }) => id);
}

/** Throws `recordNotFound` if the site was deleted. */
export async function requireSite(reader: SqlReader, siteId: string): Promise<Site> {
  const site = await findSite(reader, siteId);
  if (!site) throw new AppError('recordNotFound', `Site ${siteId} does not exist.`);
  return site;
}

/** Throws `LimitError` or `DuplicateSiteError`. */
export function createSite(runtime: StoreRuntime, input: SiteInput): Promise<Site> {
  return runtime.database.runTransaction(async (transaction) => {
    const [site] = await createSites(transaction, runtime, [input]);
    if (!site) throw new Error('createSites returned no site for one input.');
    return site;
  });
}

/** Appends all of `inputs` or none. Throws `LimitError` or `DuplicateSiteError`. */
export async function createSites(
  transaction: Transaction,
  { clock, createId }: Pick<Runtime, 'clock' | 'createId'>,
  inputs: readonly SiteInput[]
): Promise<Site[]> {
  const storedSites = await listSites(transaction);
  // Creation order decides which site stays active without Pro, so it must survive a clock change.
  const firstCreatedAtMs = Math.max(
    clock.getTimeMs(),
    ...storedSites.map((site) => site.createdAtMs + 1)
  );
  const firstSortOrder = (storedSites.at(-1)?.sortOrder ?? -1) + 1;
  const sites = inputs.map(({ domain, displayName }, index): Site => ({
    id: createId(),
    domain,
    displayName,
    platform: 'unknown',
    createdAtMs: firstCreatedAtMs + index,
    sortOrder: firstSortOrder + index,
  }));
  const allSites = [...storedSites, ...sites];
  for (const site of sites) assertUniqueDomain(allSites, site);
  await assertAllowed(transaction, { type: 'addSites', count: sites.length });

  await upsertSites(transaction, sites);
  await recordChanges(
    transaction,
    sites.flatMap(({ id, ...fields }) => createFieldChanges(getSiteDocumentId(id), fields))
  );
  return sites;
}

/** A new domain resets the platform to `unknown`. Throws `LimitError` or `DuplicateSiteError`. */
export function updateSite(
  runtime: Pick<Runtime, 'database'>,
  siteId: string,
  edit: SiteEdit
): Promise<Site> {
  return runtime.database.runTransaction(async (transaction) => {
    const storedSite = await requireSite(transaction, siteId);
    await assertAllowed(transaction, { type: 'useSite', siteId });
    const site = { ...storedSite, ...edit };
    if (site.domain !== storedSite.domain) {
      assertUniqueDomain(await listSites(transaction), site);
      if (site.platform === storedSite.platform) site.platform = 'unknown';
    }
    await saveEdits(transaction, [{ storedSite, site }]);
    return site;
  });
}

/** Applies to any tier, and never replaces a known platform, which may be the user's correction. */
export function setDetectedPlatform(
  runtime: Pick<Runtime, 'database'>,
  { id, domain }: Pick<Site, 'id' | 'domain'>,
  platform: Platform
): Promise<void> {
  return runtime.database.runTransaction(async (transaction) => {
    const storedSite = await findSite(transaction, id);
    if (storedSite?.domain !== domain || storedSite.platform !== 'unknown') return;
    await saveEdits(transaction, [{ storedSite, site: { ...storedSite, platform } }]);
  });
}

/** Sites missing from `orderedSiteIds`, such as one that has just arrived, go last. */
export function reorderSites(
  runtime: Pick<Runtime, 'database'>,
  orderedSiteIds: readonly string[]
): Promise<void> {
  const ranks = new Map(orderedSiteIds.map((id, index) => [id, index]));
  const getRank = ({ id }: Site) => ranks.get(id) ?? orderedSiteIds.length;
  return runtime.database.runTransaction(async (transaction) => {
    const edits = (await listSites(transaction))
      .sort((first, second) => getRank(first) - getRank(second))
      .map((storedSite, sortOrder) => ({ storedSite, site: { ...storedSite, sortOrder } }));
    await saveEdits(transaction, edits);
  });
}

/** Also deletes the site's keywords, competitors and results. */
export function deleteSite(runtime: Pick<Runtime, 'database'>, siteId: string): Promise<void> {
  return runtime.database.runTransaction(async (transaction) => {
    const deletedRowCount = await transaction.run('DELETE FROM sites WHERE id = ?', [siteId]);
    if (deletedRowCount > 0) await recordSiteDeletion(transaction, siteId);
  });
}

/** Writes rows without limits or pending changes. An update keeps the site's cached results. */
export async function upsertSites(transaction: Transaction, sites: readonly Site[]): Promise<void> {
  await transaction.run(
    `INSERT INTO sites (id, domain, display_name, platform, created_at_ms, sort_order)
     SELECT value ->> 'id', value ->> 'domain', value ->> 'displayName', value ->> 'platform',
            value ->> 'createdAtMs', value ->> 'sortOrder'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       domain = excluded.domain, display_name = excluded.display_name, platform = excluded.platform,
       created_at_ms = excluded.created_at_ms, sort_order = excluded.sort_order`,
    [JSON.stringify(sites)]
  );
}

/** Records only the fields that differ, so that another device's edit of the rest survives. */
async function saveEdits(
  transaction: Transaction,
  edits: readonly { storedSite: Site; site: Site }[]
): Promise<void> {
  const changes = edits.flatMap(({ storedSite, site }) =>
    createFieldChanges(getSiteDocumentId(site.id), site).filter(
      ({ key, value }) => value !== storedSite[key as keyof Site]
    )
  );
  await upsertSites(
    transaction,
    edits.map(({ site }) => site)
  );
  await recordChanges(transaction, changes);
}

function assertUniqueDomain(sites: readonly Site[], { id, domain }: Site): void {
  const existingSite = sites.find((site) => site.domain === domain && site.id !== id);
  if (existingSite) throw new DuplicateSiteError(existingSite);
}
