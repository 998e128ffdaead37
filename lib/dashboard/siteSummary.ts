import type { Engine } from '~/contracts/engine';
import { listSiteAuditSummaries } from '~/lib/audit/auditRunStore';
import { listPropertyLinks, type PropertyLinkWithStatus } from '~/lib/connections/connectionStore';
import type { SqlReader } from '~/lib/database/database';
import { listNextActions, type NextAction } from '~/lib/insights/nextActions';
import { CHART_PERIODS } from '~/lib/search/chartPeriods';
import { createSearchView, type SearchView } from '~/lib/search/searchView';
import { sumRange } from '~/lib/search/series';
import { listEngineSeries, type EngineSeries } from '~/lib/search/seriesStore';
import type { Site } from '~/lib/sites/site';
import { listSites } from '~/lib/sites/siteStore';
import { listLatestSpeedScores } from '~/lib/speed/speedRunStore';
import { listSslChecks, type SslCheck } from '~/lib/ssl/sslCheckStore';
import { getSslStatus } from '~/lib/ssl/sslStatus';

export interface CardFigures extends Omit<SearchView, 'series'> {
  /** Up to 28 days, oldest first. */
  dailyClicks: number[];
  /** Positions cannot be added up, so this is that of the first counted engine that has one. */
  position: { engine: Engine; value: number } | null;
}

/** Everything on one site's card. */
export interface SiteSummary {
  site: Site;
  links: PropertyLinkWithStatus[];
  figures: CardFigures | null;
  sslCheck: SslCheck | null;
  speedScore: number | null;
  actions: NextAction[];
}

/** In the user's own order. Runs six queries for any number of sites. */
export async function listSiteSummaries(reader: SqlReader, nowMs: number): Promise<SiteSummary[]> {
  const [sites, links, seriesLists, sslChecks, audits, speedScores] = await Promise.all([
    listSites(reader),
    listPropertyLinks(reader).then(groupBySite),
    listEngineSeries(reader, { dayCount: CHART_PERIODS.month.dayCount }).then(groupBySite),
    listSslChecks(reader).then(groupBySite),
    listSiteAuditSummaries(reader).then(groupBySite),
    listLatestSpeedScores(reader).then(groupBySite),
  ]);

  return sites.map((site) => {
    const figures = createCardFigures(seriesLists.get(site.id) ?? []);
    const sslCheck = sslChecks.get(site.id)?.[0] ?? null;
    const speed = speedScores.get(site.id)?.[0] ?? null;
    const actions = listNextActions({
      sslStatus: sslCheck && getSslStatus(sslCheck, nowMs),
      audit: audits.get(site.id)?.[0] ?? null,
      search: figures,
      speed,
    });
    return {
      site,
      links: links.get(site.id) ?? [],
      figures,
      sslCheck,
      speedScore: speed?.score ?? null,
      actions,
    };
  });
}

function createCardFigures(seriesList: readonly EngineSeries[]): CardFigures | null {
  const view = createSearchView(seriesList);
  if (!view) return null;

  const { series, ...figures } = view;
  const [position = null] = seriesList.flatMap((each) => {
    const value = sumRange(each, view.week.current.range)?.position;
    return value && view.engines.includes(each.engine) ? [{ engine: each.engine, value }] : [];
  });
  return { ...figures, dailyClicks: series.days.map(({ clicks }) => clicks), position };
}

function groupBySite<Row extends { siteId: string }>(rows: readonly Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) groups.set(row.siteId, [...(groups.get(row.siteId) ?? []), row]);
  return groups;
}
