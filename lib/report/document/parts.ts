import type { Severity } from '~/contracts/audit';
import { SEVERITY_TONES } from '~/lib/audit/findings';
import type { MetricChange, SearchMetric } from '~/lib/search/metrics';
import type { Tone } from '~/lib/theme/tone';

import { html, type Html, type HtmlValue } from './html';
import type { ReportContext } from './reportContext';

/** A section's content. The first block stays on one page with the section's heading. */
export type Blocks = [first: Html, ...rest: HtmlValue[]];

const TRENDS = {
  better: { tone: 'success', arrow: '↑ ' },
  worse: { tone: 'danger', arrow: '↓ ' },
  unchanged: { tone: 'neutral', arrow: '' },
} as const;

const SEVERITY_SYMBOLS = { pass: '✓', warn: '!', fail: '✕' };

export function renderChip(label: string, tone: Tone): Html {
  return html`<span class="chip ${tone}">${label}</span>`;
}

export function renderTrendChip(trend: MetricChange['trend'], label: string): Html {
  return renderChip(TRENDS[trend].arrow + label, TRENDS[trend].tone);
}

export function renderChangeChip(
  { searchText }: ReportContext,
  metric: SearchMetric,
  change: MetricChange | null
): Html | null {
  return change && renderTrendChip(change.trend, searchText.formatChange(metric, change));
}

export function renderSeverityMark(severity: Severity): Html {
  return html`<span class="mark ${SEVERITY_TONES[severity]}">${SEVERITY_SYMBOLS[severity]}</span>`;
}

export function renderCaption(text: HtmlValue): Html {
  return html`<p class="muted">${text}</p>`;
}

interface Column {
  title: string;
  /** In points. Columns without one share the rest. */
  width?: number;
}

export function renderTable(columns: readonly Column[], rows: readonly HtmlValue[][]): Html {
  const headings = columns.map(
    ({ title, width }) => html`<th style="width: ${width ? `${width}pt` : 'auto'}">${title}</th>`
  );
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

/** Blocks of equal width, side by side. */
export function renderColumns(blocks: readonly HtmlValue[], className = 'column'): Html {
  const columns = blocks.map((block) => html`<div class="${className} grow">${block}</div>`);
  return html`<div class="row top keep">${columns}</div>`;
}

/** A ring or a mark beside its text. */
export function renderLabelled(graphic: Html, title: string, detail: HtmlValue): Html {
  return html`<div class="row keep">
    ${graphic}
    <div class="grow">
      <h3>${title}</h3>
      ${renderCaption(detail)}
    </div>
  </div>`;
}
