import { ENGINES } from '~/contracts/engine';
import { strategySchema } from '~/contracts/speed';
import { readAuditHistory } from '~/lib/audit/auditRunStore';
import { getLastRunTimeMs } from '~/lib/competitors/comparison';
import { readComparison } from '~/lib/competitors/readComparison';
import { readSiteChecks } from '~/lib/dashboard/siteChecks';
import type { SqlReader } from '~/lib/database/database';
import { findInsights } from '~/lib/insights/insightsStore';
import { listKeywordWindows, readKeywordList } from '~/lib/keywords/keywordFiguresStore';
import { listEngineSeries } from '~/lib/search/seriesStore';
import type { Site } from '~/lib/sites/site';
import { listSpeedRuns, type SpeedRun } from '~/lib/speed/speedRunStore';

import { getMonthRanges, type ReportPeriod, type ReportSection } from './reportOptions';
import { createSearchPeriod } from './searchPeriod';

export type ReportData = Awaited<ReturnType<typeof readReportData>>;

/** Everything that a report can print, from SQLite alone. */
export async function readReportData(
  reader: SqlReader,
  site: Site,
  period: ReportPeriod,
  nowMs: number
) {
  const monthRanges = period === 'month' ? getMonthRanges(nowMs) : null;
  const insights = await findInsights(reader, site.id, period);
  const isOtherMonth =
    monthRanges && insights?.ranges.current.endDay !== monthRanges.current.endDay;
  const getChecks = await readSiteChecks(reader, nowMs);

  return {
    site,
    nowMs,
    monthRanges,
    search: createSearchPeriod(await listEngineSeries(reader, { siteId: site.id }), monthRanges),
    insights: isOtherMonth ? null : insights,
    keywordList: await readFirstKeywordList(reader, site.id),
    speedRuns: await readLatestSpeedRuns(reader, site.id),
    auditRun: (await readAuditHistory(reader, site.id)).latestRun,
    checks: getChecks(site.id),
    comparisonRows: await readComparison(reader, site),
  };
}

/** Google's figures where there are any, because only those are exact. */
async function readFirstKeywordList(reader: SqlReader, siteId: string) {
  const windows = await listKeywordWindows(reader, siteId);
  const engine = ENGINES.find((name) =>
    windows.some((keywordWindow) => keywordWindow.engine === name)
  );
  return readKeywordList(reader, siteId, engine ?? 'google');
}

async function readLatestSpeedRuns(reader: SqlReader, siteId: string): Promise<SpeedRun[]> {
  const runLists = await Promise.all(
    strategySchema.options.map((strategy) => listSpeedRuns(reader, siteId, strategy))
  );
  return runLists.flatMap((runs) => runs.slice(0, 1));
}

/** When each section's data was fetched. Null means that the section has no data. */
export function getSectionTimesMs(data: ReportData): Record<ReportSection, number | null> {
  const { keywordWindow, keywords } = data.keywordList;
  const speedTimesMs = data.speedRuns.map(({ ranAtMs }) => ranAtMs);
  return {
    summary: data.nowMs,
    search: data.search?.fetchedAtMs ?? null,
    movers: data.insights?.fetchedAtMs ?? null,
    keywords: keywordWindow && keywords.length > 0 ? keywordWindow.fetchedAtMs : null,
    speed: speedTimesMs.length > 0 ? Math.max(...speedTimesMs) : null,
    audit: data.auditRun?.ranAtMs ?? null,
    ssl: data.checks.sslCheck?.checkedAtMs ?? null,
    competitors: data.comparisonRows.length > 1 ? getLastRunTimeMs(data.comparisonRows) : null,
  };
}
