import { countDays } from '~/contracts/calendarDay';
import { summarizeFindings } from '~/lib/audit/findingText';
import { getHeadline } from '~/lib/insights/headline';
import { listNextActions, MAX_NEXT_ACTION_COUNT } from '~/lib/insights/nextActions';
import { describeNextAction, NEXT_ACTION_NAMESPACES } from '~/lib/insights/nextActionText';
import { getFirstOpportunity } from '~/lib/insights/untrackedOpportunities';
import { isRealChange, type SearchPeriod } from '~/lib/report/searchPeriod';
import {
  COUNT_METRICS,
  getMetricChange,
  getMetricValue,
  SEARCH_METRICS,
} from '~/lib/search/metrics';
import { createSpeedText } from '~/lib/speed/speedText';
import { describeSslCheck } from '~/lib/ssl/sslText';

import { renderScoreRing } from './graphics';
import { html, type Html } from './html';
import {
  renderCaption,
  renderChangeChip,
  renderColumns,
  renderLabelled,
  renderSeverityMark,
  type Blocks,
} from './parts';
import type { ReportContext } from './reportContext';
import { describeRanges } from './searchSection';

const RING_SIZE_POINTS = 42;

export function renderSummary(context: ReportContext): Blocks | null {
  const { search } = context.data;
  const [firstBlock, ...otherBlocks] = [
    search && renderVerdict(context, search),
    search && renderKeyFigures(context, search),
    renderHealth(context),
    renderNextActions(context),
  ].filter((block) => block !== null);
  return firstBlock ? [firstBlock, ...otherBlocks] : null;
}

function renderVerdict(context: ReportContext, { total, engines }: SearchPeriod): Html {
  const { t, i18n, formatter, searchText } = context;
  const { current, previous } = total;
  const headline = getHeadline(current, previous);
  const source = engines.length === 1 ? searchText.listEngines(engines) : t('verdict.allEngines');

  let verdict: string = t('verdict.visits', { source, count: current.clicks });
  let detail = '';
  if (headline.kind === 'rise' || headline.kind === 'drop') {
    const percent = formatter.formatPercent(headline.percent);
    verdict = t(`verdict.${headline.kind}`, { source, count: current.clicks, percent });
    detail =
      headline.driver && isRealChange(total)
        ? i18n.t(`search:headline.drivers.${headline.kind}.${headline.driver}`)
        : i18n.t('search:headline.withinVariation');
  }
  const dayCounts = previous && {
    current: countDays(current.range),
    previous: countDays(previous.range),
  };
  const lengthNote =
    dayCounts?.current !== dayCounts?.previous && dayCounts && t('verdict.lengths', dayCounts);

  return html`<p class="verdict">${verdict}</p>
    <p>${detail} ${lengthNote}</p>
    ${renderCaption(describeRanges(context, current.range, previous?.range))}`;
}

function renderKeyFigures(context: ReportContext, { total, engines }: SearchPeriod): Html {
  const { i18n, searchText } = context;
  const metrics = engines.length === 1 ? SEARCH_METRICS : COUNT_METRICS;
  const figures = metrics.map(
    (metric) =>
      html`${renderCaption(i18n.t(`metrics.${metric}`))}
        <p class="figure">
          ${searchText.formatMetric(metric, getMetricValue(total.current, metric))}
        </p>
        ${renderChangeChip(context, metric, getMetricChange(metric, total.current, total.previous))}`
  );
  return renderColumns(figures, 'card tinted');
}

function renderHealth({ data, t, i18n, language, formatter }: ReportContext): Html | null {
  const { auditRun, checks, nowMs } = data;
  const [speedRun] = data.speedRuns;
  const speedText = createSpeedText(i18n.getFixedT(language, 'speed'), formatter);
  const cards = [
    speedRun &&
      renderLabelled(
        renderScoreRing(speedRun.score, RING_SIZE_POINTS),
        t('sections.speed'),
        `${i18n.t(`speed:strategy.${speedRun.strategy}`)} · ${speedText.describeScore(speedRun).verdict}`
      ),
    auditRun &&
      renderLabelled(
        renderScoreRing(auditRun.score, RING_SIZE_POINTS),
        t('sections.audit'),
        summarizeFindings(i18n.getFixedT(language, 'audit'), auditRun.findings)
      ),
    checks.sslCheck &&
      checks.sslStatus &&
      renderLabelled(
        renderSeverityMark(checks.sslStatus.severity),
        'SSL',
        describeSslCheck(i18n.getFixedT(language, 'ssl'), checks.sslCheck, nowMs).title
      ),
  ].filter(Boolean);
  return cards.length > 0 ? renderColumns(cards, 'card row') : null;
}

function renderNextActions({ data, t, i18n, language, formatter }: ReportContext): Html | null {
  const { checks, insights, search, nowMs } = data;
  const searchSignal =
    search && isRealChange(search.total) ? { ...search, week: search.total } : null;
  const opportunity = insights && getFirstOpportunity(insights.opportunities);
  // Running a check is the app user's job, not the reader's.
  const actions = listNextActions({ ...checks, search: searchSignal }, opportunity)
    .filter(({ kind }) => kind !== 'firstAudit' && kind !== 'firstSpeedTest')
    .slice(0, MAX_NEXT_ACTION_COUNT);
  if (actions.length === 0) return null;

  const actionT = i18n.getFixedT(language, NEXT_ACTION_NAMESPACES);
  const ssl =
    checks.sslCheck && describeSslCheck(i18n.getFixedT(language, 'ssl'), checks.sslCheck, nowMs);
  const rows = actions.map((action, index) => {
    const { title, subtitle } = describeNextAction(actionT, formatter, action);
    const number = html`<span class="mark accent">${index + 1}</span>`;
    const detail = action.kind === 'availability' ? ssl?.message : subtitle;
    return html`<div class="block">${renderLabelled(number, title, detail)}</div>`;
  });
  return html`<div class="card">
    <h2>${t('nextActions')}</h2>
    ${rows}
  </div>`;
}
