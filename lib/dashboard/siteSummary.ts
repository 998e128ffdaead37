import type { Engine } from '~/contracts/engine';
import { groupBy } from '~/contracts/groupBy';
import { listPropertyLinks, type PropertyLinkWithStatus } from '~/lib/connections/connectionStore';
import type { SqlReader } from '~/lib/database/database';
import { hasLittlePositionData } from '~/lib/insights/headline';
import { listNextActions, type NextAction } from '~/lib/insights/nextActions';
import { CHART_PERIODS } from '~/lib/search/chartPeriods';
import { createSearchView, isOutdated, type SearchView } from '~/lib/search/searchView';
import { sumRange } from '~/lib/search/series';
import { listEngineSeries, type EngineSeries } from '~/lib/search/seriesStore';
import type { Site } from '~/lib/sites/site';
import { listSites } from '~/lib/sites/siteStore';
import type { SslCheck } from '~/lib/ssl/sslCheckStore';

import { readSiteChecks } from './siteChecks';

export interface CardFigures extends Omit<SearchView, 'series'> {
  /** Up to 28 days, oldest first. */
  dailyClicks: number[];
  /** Positions cannot be added up, so this is that of the first counted engine that has one. */
  position: { engine: Engine; value: number; hasLittleData: boolean } | null;
}

/** Everything on one site's card. */
export interface SiteSummary {
  site: Site;
  links: PropertyLinkWithStatus[];
  figures: CardFigures | null;
  sslCheck: SslCheck | null;
  auditScore: number | null;
  speedScore: number | null;
  actions: NextAction[];
}

/** In the user's own order. Runs six queries for any number of sites. */
export async function listSiteSummaries(reader: SqlReader, nowMs: number): Promise<SiteSummary[]> {
  const [sites, links, seriesLists, getChecks] = await Promise.all([
    listSites(reader),
    listPropertyLinks(reader).then(groupBySite),
    listEngineSeries(reader, { dayCount: CHART_PERIODS.month.dayCount }).then(groupBySite),
    readSiteChecks(reader, nowMs),
  ]);

  return sites.map((site) => {
    const figures = createCardFigures(seriesLists.get(site.id) ?? []);
    const checks = getChecks(site.id);
    return {
      site,
      links: links.get(site.id) ?? [],
      figures,
      sslCheck: checks.sslCheck,
      auditScore: checks.audit?.score ?? null,
      speedScore: checks.speed?.score ?? null,
      actions: listNextActions({
        ...checks,
        search: figures && !isOutdated(figures, nowMs) ? figures : null,
      }),
    };
  });
}

function createCardFigures(seriesList: readonly EngineSeries[]): CardFigures | null {
  const view = createSearchView(seriesList);
  if (!view) return null;

  const { series, ...figures } = view;
  const [position = null] = seriesList.flatMap((engineSeries) => {
    const week = view.engines.includes(engineSeries.engine)
      ? sumRange(engineSeries, view.week.current.range)
      : null;
    if (!week || week.position === null) return [];
    return {
      engine: engineSeries.engine,
      value: week.position,
      hasLittleData: hasLittlePositionData(week),
    };
  });
  return { ...figures, dailyClicks: series.days.map(({ clicks }) => clicks), position };
}

function groupBySite<Row extends { siteId: string }>(rows: readonly Row[]): Map<string, Row[]> {
  return groupBy(rows, ({ siteId }) => siteId);
}
