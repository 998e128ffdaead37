import { getAxisTicks } from '~/lib/charts/axisTicks';
import { LIGHT_COLORS as COLORS } from '~/lib/theme/tokens';
import { getScoreTone, TONE_COLORS } from '~/lib/theme/tone';

import { html, type Html } from './html';

const RING_RADIUS = 44;
const CHART = { width: 490, height: 112, plotWidth: 452, plotTop: 6, plotBottom: 96 };

export function renderScoreRing(score: number | null, sizePoints: number): Html {
  const { fill, mark } = TONE_COLORS[score === null ? 'neutral' : getScoreTone(score)];
  const circumference = 2 * Math.PI * RING_RADIUS;
  const circle = html`cx="50" cy="50" r="${RING_RADIUS}" fill="none" stroke-width="11"`;
  const arc =
    score !== null &&
    score > 0 &&
    html`<circle
      ${circle}
      stroke="${COLORS[mark]}"
      stroke-linecap="round"
      transform="rotate(-90 50 50)"
      stroke-dasharray="${(circumference * score) / 100} ${circumference}" />`;
  return html`<svg width="${sizePoints}pt" height="${sizePoints}pt" viewBox="0 0 100 100">
    <circle ${circle} stroke="${COLORS[fill]}" />
    ${arc}
    <text
      x="50"
      y="62"
      text-anchor="middle"
      font-size="34"
      font-weight="900"
      fill="${COLORS.foreground}">
      ${score ?? '–'}
    </text>
  </svg>`;
}

export function renderBrandRings(): Html {
  const rings = [210, 140, 70].map(
    (radius) =>
      html`<circle cx="210" cy="210" r="${radius}" fill="${COLORS.surface}" fill-opacity="0.14" />`
  );
  return html`<svg class="rings" width="420pt" height="420pt" viewBox="0 0 420 420">${rings}</svg>`;
}

interface LineChart {
  values: readonly number[];
  /** Drawn dashed, from the same first step. */
  previousValues: readonly number[];
  firstLabel: string;
  lastLabel: string;
  formatValue: (value: number) => string;
}

export function renderLineChart(chart: LineChart): Html {
  const { values, firstLabel, lastLabel, formatValue } = chart;
  const previousValues = chart.previousValues.slice(0, values.length);
  const { width, height, plotWidth, plotTop, plotBottom } = CHART;
  const ticks = getAxisTicks([...values, ...previousValues], 1);
  const getX = (index: number) => (index * plotWidth) / Math.max(1, values.length - 1);
  const getY = (value: number) => plotBottom - (value / ticks[2]) * (plotBottom - plotTop);
  const getPoints = (series: readonly number[]) =>
    series.map((value, index) => `${getX(index).toFixed(1)},${getY(value).toFixed(1)}`).join(' ');

  const gridLines = ticks.map(
    (tick) =>
      html`<line
          x2="${plotWidth}"
          y1="${getY(tick)}"
          y2="${getY(tick)}"
          stroke="${COLORS.border}" />
        <text x="${width}" y="${getY(tick) + 3}" text-anchor="end">${formatValue(tick)}</text>`
  );
  return html`<svg
    viewBox="0 0 ${width} ${height}"
    width="100%"
    font-size="8"
    fill="${COLORS.muted}">
    ${gridLines}
    <polygon
      points="0,${plotBottom} ${getPoints(values)} ${getX(values.length - 1)},${plotBottom}"
      fill="${COLORS.brand}"
      fill-opacity="0.25" />
    <polyline
      points="${getPoints(previousValues)}"
      fill="none"
      stroke="${COLORS.outline}"
      stroke-dasharray="3 3" />
    <polyline
      points="${getPoints(values)}"
      fill="none"
      stroke="${COLORS.accent}"
      stroke-width="2"
      stroke-linejoin="round" />
    <text y="${height - 3}">${firstLabel}</text>
    <text x="${plotWidth}" y="${height - 3}" text-anchor="end">${lastLabel}</text>
  </svg>`;
}
