import type { Insights } from '~/contracts/insights';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import type { SqlReader, Transaction } from '~/lib/database/database';

/** `recent` is the last 28 days, for the screens. `month` is the report's calendar month. */
export type InsightsPeriod = 'recent' | 'month';

interface StoredInsights extends Insights {
  fetchedAtMs: number;
}

export async function findInsights(
  reader: SqlReader,
  siteId: string,
  period: InsightsPeriod
): Promise<StoredInsights | null> {
  const row = await reader.getFirst<{ insightsJson: string; fetchedAtMs: number }>(
    `SELECT insights_json AS insightsJson, fetched_at_ms AS fetchedAtMs
     FROM insights WHERE site_id = ? AND period = ?`,
    [siteId, period]
  );
  return row && { ...(JSON.parse(row.insightsJson) as Insights), fetchedAtMs: row.fetchedAtMs };
}

/** Stores nothing when the site was deleted, unlinked or relinked while the request was in flight. */
export async function saveInsights(
  transaction: Transaction,
  { siteId, propertyId }: PropertyLink,
  period: InsightsPeriod,
  { fetchedAtMs, ...insights }: StoredInsights
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO insights (site_id, period, property_id, insights_json, fetched_at_ms)
     SELECT site_id, ?, property_id, ?, ? FROM property_links
     WHERE site_id = ? AND engine = 'google' AND property_id = ?`,
    [period, JSON.stringify(insights), fetchedAtMs, siteId, propertyId]
  );
}
