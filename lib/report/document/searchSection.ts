import type { DayRange } from '~/contracts/calendarDay';
import { ENGINE_NAMES } from '~/contracts/engine';
import { getClickChange, type BreakdownList } from '~/contracts/insights';
import { getRowLabel } from '~/lib/insights/rowLabel';
import { getMetricChange, getMetricValue, SEARCH_METRICS } from '~/lib/search/metrics';
import { getDaysInRange } from '~/lib/search/series';

import { renderLineChart } from './graphics';
import { html } from './html';
import {
  renderCaption,
  renderChangeChip,
  renderColumns,
  renderTable,
  renderTrendChip,
  type Blocks,
} from './parts';
import type { ReportContext } from './reportContext';

const MOVER_ROW_COUNT = 5;

export function describeRanges(
  { i18n, formatter }: ReportContext,
  current: DayRange,
  previous?: DayRange
): string {
  const currentText = formatter.formatDayRange(current);
  if (!previous) return currentText;
  return i18n.t('insights:comparedRanges', {
    current: currentText,
    previous: formatter.formatDayRange(previous),
  });
}

export function renderSearch(context: ReportContext): Blocks | null {
  const { data, t, i18n, formatter, searchText } = context;
  if (!data.search) return null;
  const { series, total, engines, engineComparisons } = data.search;
  const getClicks = (range?: DayRange) =>
    range ? getDaysInRange(series, range).map(({ clicks }) => clicks) : [];

  const chart = renderLineChart({
    values: getClicks(total.current.range),
    previousValues: getClicks(total.previous?.range),
    firstLabel: formatter.formatDay(total.current.range.startDay),
    lastLabel: formatter.formatDay(total.current.range.endDay),
    formatValue: formatter.formatCompact,
  });
  const caption = [
    searchText.listEngines(engines),
    describeRanges(context, total.current.range, total.previous?.range),
  ].join(' · ');
  const table = renderTable(
    [
      { title: '', width: 56 },
      ...SEARCH_METRICS.map((metric) => ({ title: i18n.t(`metrics.${metric}`) })),
    ],
    engineComparisons.map(({ engine, comparison: { current, previous } }) => [
      html`<b>${ENGINE_NAMES[engine]}</b>`,
      ...SEARCH_METRICS.map(
        (metric) =>
          html`${searchText.formatMetric(metric, getMetricValue(current, metric))}
          ${renderChangeChip(context, metric, getMetricChange(metric, current, previous))}`
      ),
    ])
  );

  return [
    html`<h3>${t('search.chart')}</h3>
      ${renderCaption(total.previous ? `${caption} ${t('search.dashed')}` : caption)}
      <div class="block">${chart}</div>
      <div class="block">${table}</div>
      <div class="block">${renderCaption(t('search.glossary'))}</div>`,
  ];
}

export function renderMovers(context: ReportContext): Blocks | null {
  const { data, t, i18n, language, formatter } = context;
  if (!data.insights) return null;
  const { ranges, breakdowns } = data.insights;
  const labelContext = {
    t: i18n.getFixedT(language, 'insights'),
    language,
    siteDomain: data.site.domain,
  };

  function renderList(
    dimension: 'query' | 'page',
    view: 'winners' | 'losers',
    list: BreakdownList
  ) {
    const columns = [
      { title: t(`movers.${dimension}.${view}`) },
      { title: i18n.t('metrics.clicks'), width: 42 },
      { title: t('change'), width: 58 },
    ];
    const rows = list.rows
      .slice(0, MOVER_ROW_COUNT)
      .map((row) => [
        getRowLabel(labelContext, dimension, row.key),
        formatter.formatCount(row.current.clicks),
        renderTrendChip(
          view === 'winners' ? 'better' : 'worse',
          formatter.formatSigned(getClickChange(row) ?? 0)
        ),
      ]);
    return renderTable(
      columns,
      rows.length > 0 ? rows : [[renderCaption(t('movers.none')), '', '']]
    );
  }

  const renderDimension = (dimension: 'query' | 'page') =>
    renderColumns([
      renderList(dimension, 'winners', breakdowns[dimension].winners),
      renderList(dimension, 'losers', breakdowns[dimension].losers),
    ]);
  const caption = `${ENGINE_NAMES.google} · ${describeRanges(context, ranges.current, ranges.previous)}`;
  return [
    html`${renderCaption(caption)}
      <div class="block">${renderDimension('query')}</div>`,
    renderDimension('page'),
    renderCaption(i18n.t('insights:notes.hiddenQueries')),
  ];
}
