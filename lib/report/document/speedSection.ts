import { FIELD_METRICS, LAB_METRICS, type SpeedMetric } from '~/contracts/speed';
import type { SpeedRun } from '~/lib/speed/speedRunStore';
import { createSpeedText } from '~/lib/speed/speedText';
import { rateMetric, RATING_TONES } from '~/lib/speed/thresholds';

import { renderScoreRing } from './graphics';
import { html, type Html } from './html';
import {
  renderCaption,
  renderChip,
  renderColumns,
  renderLabelled,
  renderTable,
  type Blocks,
} from './parts';
import type { ReportContext } from './reportContext';

export function renderSpeed(context: ReportContext): Blocks | null {
  const [firstRun, ...otherRuns] = context.data.speedRuns;
  if (!firstRun) return null;
  return [renderRun(context, firstRun), ...otherRuns.map((run) => renderRun(context, run))];
}

function renderRun({ i18n, language, formatter }: ReportContext, run: SpeedRun): Html {
  const t = i18n.getFixedT(language, 'speed');
  const speedText = createSpeedText(t, formatter);
  const { verdict, sentence } = speedText.describeScore(run);
  const { field } = run;

  function renderMetrics(title: string, values: [SpeedMetric, number | null][]): Html {
    const rows = values.map(([metric, value]) => {
      const name = html`${t(`metric.${metric}.name`)}
        <span class="muted">${t(`metric.${metric}.acronym`)}</span>`;
      if (value === null) return [name, '', renderCaption(t('field.noData'))];
      const rating = rateMetric(metric, value);
      const chip = renderChip(t(`rating.${rating}`), RATING_TONES[rating]);
      return [name, html`<b>${speedText.formatMetric(metric, value)}</b>`, chip];
    });
    return renderTable([{ title }, { title: '', width: 48 }, { title: '', width: 72 }], rows);
  }

  const labTable = renderMetrics(
    t('lab.title'),
    LAB_METRICS.map((metric) => [metric, run.lab[metric]])
  );
  const fieldTable =
    field.status === 'available'
      ? renderMetrics(
          t('field.title'),
          FIELD_METRICS.map((metric) => [metric, field.metrics[metric]])
        )
      : renderTable([{ title: t('field.title') }], [[t(`field.${field.status}`)]]);
  const improvements = run.improvements.map((improvement) => {
    const { title, advice, savings } = speedText.describeImprovement(improvement);
    return html`<b>${title}</b>
      <p class="savings">${savings.map((text) => html`${text}<br />`)}</p>
      ${renderCaption(advice)}`;
  });

  return html`<div class="keep">
    ${renderLabelled(
      renderScoreRing(run.score, 50),
      `${t(`strategy.${run.strategy}`)}: ${verdict}`,
      `${formatter.formatDate(run.ranAtMs)} · ${sentence}`
    )}
    <div class="block">${renderColumns([labTable, fieldTable])}</div>
    ${improvements.length > 0 && html`<div class="block">${renderColumns(improvements, 'card tinted')}</div>`}
  </div>`;
}
