import { addDays, type CalendarDay } from '~/contracts/calendarDay';
import { ENGINES, type Engine } from '~/contracts/engine';
import type { DailyFigures, DailySeries } from '~/contracts/search';
import type { SqlReader, Transaction } from '~/lib/database/database';

/** The stored history of a series: 52 weeks and the 52 before them. */
export const HISTORY_DAY_COUNT = 728;

export interface SeriesSource {
  siteId: string;
  engine: Engine;
  propertyId: string;
}

interface SeriesStatus {
  siteId: string;
  engine: Engine;
  fetchedAtMs: number;
  historyFetchedAtMs: number | null;
}

export interface EngineSeries extends DailySeries {
  siteId: string;
  engine: Engine;
  fetchedAtMs: number;
  /** The site is no longer linked to the engine, so these figures are not refreshed. */
  isStale: boolean;
}

interface SeriesRow extends Pick<EngineSeries, 'siteId' | 'engine' | 'fetchedAtMs'> {
  endDay: CalendarDay;
  isLinked: number;
  daysJson: string;
}

type DayTuple = [day: CalendarDay, clicks: number, impressions: number, position: number | null];

export function listSeriesStatuses(reader: SqlReader): Promise<SeriesStatus[]> {
  return reader.getAll(
    `SELECT site_id AS siteId, engine, fetched_at_ms AS fetchedAtMs,
       history_fetched_at_ms AS historyFetchedAtMs
     FROM search_series`
  );
}

/**
 * The last `dayCount` days of each series of `siteId`, or of every site, in the order of `ENGINES`.
 * The days arrive as one JSON value a series, because each row crosses the native bridge.
 */
export async function listEngineSeries(
  reader: SqlReader,
  { siteId, dayCount = HISTORY_DAY_COUNT }: { siteId?: string; dayCount?: number }
): Promise<EngineSeries[]> {
  const rows = await reader.getAll<SeriesRow>(
    `SELECT series.site_id AS siteId, series.engine, end_day AS endDay,
       fetched_at_ms AS fetchedAtMs, link.site_id IS NOT NULL AS isLinked,
       (SELECT json_group_array(json_array(day, clicks, impressions, position) ORDER BY day)
        FROM daily_figures
        WHERE site_id = series.site_id AND engine = series.engine
          AND day > date(series.end_day, ?)) AS daysJson
     FROM search_series AS series
     LEFT JOIN property_links AS link USING (site_id, engine)
     ${siteId === undefined ? '' : 'WHERE series.site_id = ?'}`,
    [`-${dayCount} days`, ...(siteId === undefined ? [] : [siteId])]
  );
  return rows
    .map(parseSeriesRow)
    .sort((first, second) => ENGINES.indexOf(first.engine) - ENGINES.indexOf(second.engine));
}

function parseSeriesRow({ endDay, isLinked, daysJson, ...row }: SeriesRow): EngineSeries {
  const days = (JSON.parse(daysJson) as DayTuple[]).map(
    ([day, clicks, impressions, position]): DailyFigures => ({ day, clicks, impressions, position })
  );
  return { ...row, isStale: !isLinked, range: { startDay: days[0]?.day ?? endDay, endDay }, days };
}

/**
 * Overwrites the days of `series.range` and keeps the earlier ones that adjoin it. Stores nothing
 * when the site was deleted, unlinked or relinked while the request was in flight.
 */
export async function saveSeries(
  transaction: Transaction,
  { siteId, engine, propertyId }: SeriesSource,
  { range, days }: DailySeries,
  fetchedAtMs: number,
  { isFullHistory = true } = {}
): Promise<void> {
  const link = await transaction.getFirst(
    'SELECT 1 FROM property_links WHERE site_id = ? AND engine = ? AND property_id = ?',
    [siteId, engine, propertyId]
  );
  if (!link) return;

  await transaction.run(
    'DELETE FROM search_series WHERE site_id = ? AND engine = ? AND end_day < ?',
    [siteId, engine, addDays(range.startDay, -1)]
  );
  await transaction.run(
    `INSERT INTO search_series
       (site_id, engine, property_id, end_day, fetched_at_ms, history_fetched_at_ms)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (site_id, engine) DO UPDATE
     SET end_day = excluded.end_day, fetched_at_ms = excluded.fetched_at_ms,
       history_fetched_at_ms = coalesce(excluded.history_fetched_at_ms, history_fetched_at_ms)`,
    [siteId, engine, propertyId, range.endDay, fetchedAtMs, isFullHistory ? fetchedAtMs : null]
  );
  await transaction.run(
    'DELETE FROM daily_figures WHERE site_id = ? AND engine = ? AND (day >= ? OR day <= ?)',
    [siteId, engine, range.startDay, addDays(range.endDay, -HISTORY_DAY_COUNT)]
  );
  await transaction.run(
    `INSERT INTO daily_figures (site_id, engine, day, clicks, impressions, position)
     SELECT ?, ?, value ->> 'day', value ->> 'clicks', value ->> 'impressions', value ->> 'position'
     FROM json_each(?)`,
    [siteId, engine, JSON.stringify(days.slice(-HISTORY_DAY_COUNT))]
  );
}
