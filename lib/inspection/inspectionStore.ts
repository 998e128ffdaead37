import type { IndexStatus } from '~/contracts/inspection';
import type { Language } from '~/contracts/language';
import type { SqlReader, Transaction } from '~/lib/database/database';

export const MAX_PAGE_COUNT = 50;
export const MAX_INSPECTIONS_PER_PAGE = 5;

export interface Inspection {
  url: string;
  /** The language of `status.coverageState`. */
  language: Language;
  status: IndexStatus;
  inspectedAtMs: number;
}

export interface InspectedPage {
  latest: Inspection;
  /** Newest first. */
  earlier: Inspection[];
}

/** Keeps the most recent pages, and the most recent inspections of each. */
export async function insertInspection(
  transaction: Transaction,
  siteId: string,
  { url, language, status, inspectedAtMs }: Inspection
): Promise<void> {
  await transaction.run(
    `INSERT INTO url_inspections (site_id, url, language, status_json, inspected_at_ms)
     VALUES (?, ?, ?, ?, ?)`,
    [siteId, url, language, JSON.stringify(status), inspectedAtMs]
  );
  await transaction.run(
    `DELETE FROM url_inspections WHERE site_id = ?1 AND url = ?2 AND id NOT IN (
       SELECT id FROM url_inspections WHERE site_id = ?1 AND url = ?2 ORDER BY id DESC LIMIT ?3)`,
    [siteId, url, MAX_INSPECTIONS_PER_PAGE]
  );
  await transaction.run(
    `DELETE FROM url_inspections WHERE site_id = ?1 AND url NOT IN (
       SELECT url FROM url_inspections WHERE site_id = ?1
       GROUP BY url ORDER BY max(id) DESC LIMIT ?2)`,
    [siteId, MAX_PAGE_COUNT]
  );
}

/** The most recently inspected page first. */
export async function listInspectedPages(
  reader: SqlReader,
  siteId: string
): Promise<InspectedPage[]> {
  const rows = await reader.getAll<Omit<Inspection, 'status'> & { statusJson: string }>(
    `SELECT url, language, status_json AS statusJson, inspected_at_ms AS inspectedAtMs
     FROM url_inspections WHERE site_id = ? ORDER BY id DESC`,
    [siteId]
  );
  const pagesByUrl = new Map<string, InspectedPage>();
  for (const { statusJson, ...row } of rows) {
    const inspection = { ...row, status: JSON.parse(statusJson) as IndexStatus };
    const page = pagesByUrl.get(row.url);
    if (page) page.earlier.push(inspection);
    else pagesByUrl.set(row.url, { latest: inspection, earlier: [] });
  }
  return [...pagesByUrl.values()];
}
