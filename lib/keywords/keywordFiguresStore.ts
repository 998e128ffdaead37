import type { Engine } from '~/contracts/engine';
import { normalizeKeyword } from '~/contracts/keyword';
import type { KeywordReport } from '~/contracts/search';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import type { SqlReader, Transaction } from '~/lib/database/database';

import { listKeywords } from './keywordStore';
import type { KeywordList, KeywordSnapshot, KeywordWindow } from './trackedKeyword';

interface WindowRow {
  engine: Engine;
  startDay: string;
  endDay: string;
  isComparable: number;
  isApproximate: number;
  positionInterval: KeywordReport['positionInterval'];
  fetchedAtMs: number;
}

/** One window for each engine that has stored figures, linked or not. */
export async function listKeywordWindows(
  reader: SqlReader,
  siteId: string
): Promise<KeywordWindow[]> {
  const rows = await reader.getAll<WindowRow>(
    `SELECT engine, start_day AS startDay, end_day AS endDay,
            is_comparable AS isComparable, is_approximate AS isApproximate,
            position_interval AS positionInterval, fetched_at_ms AS fetchedAtMs
     FROM keyword_windows WHERE site_id = ?`,
    [siteId]
  );
  return rows.map(({ startDay, endDay, ...row }) => ({
    ...row,
    range: { startDay, endDay },
    isComparable: row.isComparable === 1,
    isApproximate: row.isApproximate === 1,
  }));
}

/** Every keyword of the site with its stored figures from `engine`, in three queries. */
export async function readKeywordList(
  reader: SqlReader,
  siteId: string,
  engine: Engine
): Promise<KeywordList> {
  // Issued together so that no transaction is queued between them.
  const [keywords, windows, rows] = await Promise.all([
    listKeywords(reader, siteId),
    listKeywordWindows(reader, siteId),
    reader.getAll<{ keywordId: string; figuresJson: string; positionsJson: string }>(
      `SELECT keywords.id AS keywordId, figures_json AS figuresJson, positions_json AS positionsJson
       FROM keyword_snapshots JOIN keywords USING (site_id, normalized_text)
       WHERE site_id = ? AND engine = ?`,
      [siteId, engine]
    ),
  ]);
  const snapshots = new Map(
    rows.map(({ keywordId, figuresJson, positionsJson }) => [
      keywordId,
      { ...(JSON.parse(figuresJson) as Omit<KeywordSnapshot, 'positionsJson'>), positionsJson },
    ])
  );
  return {
    keywordWindow: windows.find((keywordWindow) => keywordWindow.engine === engine) ?? null,
    keywords: keywords.map((keyword) => ({
      ...keyword,
      snapshot: snapshots.get(keyword.id) ?? null,
    })),
  };
}

/**
 * Replaces the engine's window and all of its snapshots. A partial report, which holds only newly
 * added keywords, adds its snapshots to the stored window instead.
 */
export async function saveKeywordReport(
  transaction: Transaction,
  { siteId, engine, propertyId }: Omit<PropertyLink, 'connectionId'>,
  report: KeywordReport,
  { fetchedAtMs, isPartial = false }: { fetchedAtMs: number; isPartial?: boolean }
): Promise<void> {
  if (!isPartial) {
    await transaction.run('DELETE FROM keyword_windows WHERE site_id = ? AND engine = ?', [
      siteId,
      engine,
    ]);
  }
  await transaction.run(
    `INSERT OR IGNORE INTO keyword_windows (site_id, engine, property_id, start_day, end_day,
       is_comparable, is_approximate, position_interval, fetched_at_ms)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      siteId,
      engine,
      propertyId,
      report.currentRange.startDay,
      report.currentRange.endDay,
      Number(report.previousRange !== null),
      Number(report.isApproximate),
      report.positionInterval,
      fetchedAtMs,
    ]
  );
  const entries = report.keywords.map(({ keyword, current, previous, positions }) => [
    normalizeKeyword(keyword),
    { current, previous },
    positions,
  ]);
  await transaction.run(
    `INSERT OR REPLACE INTO keyword_snapshots
       (site_id, engine, normalized_text, figures_json, positions_json)
     SELECT ?, ?, value ->> 0, value -> 1, value -> 2 FROM json_each(?)`,
    [siteId, engine, JSON.stringify(entries)]
  );
}
