import { LIGHT_COLORS as COLORS } from '~/lib/theme/tokens';
import { TONE_COLORS } from '~/lib/theme/tone';

import { html } from './html';

const TONE_RULES = Object.entries(TONE_COLORS).map(
  ([tone, { text, fill }]) => `.${tone} { color: ${COLORS[text]}; background: ${COLORS[fill]}; }`
);

/**
 * Tables, plain flexbox and the `page-break` properties, which the print engines of both phones
 * support. Sizes are in points of an A4 page.
 */
export const REPORT_STYLES = html`<style>
  @page { size: A4; margin: 40pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${COLORS.foreground}; font: 9.5pt/1.4 Roboto, -apple-system, Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none; overflow-wrap: break-word; }
  h1, h2, h3, p, ol { margin: 0; }
  h1 { font-size: 26pt; line-height: 1.15; font-weight: 900; letter-spacing: -0.6pt; }
  h2 { font-size: 15pt; font-weight: 900; letter-spacing: -0.3pt; }
  h3 { font-size: 10.5pt; font-weight: 700; }
  ol { padding: 3pt 0 0 14pt; }
  svg { display: block; flex: none; }
  .row { display: flex; align-items: center; }
  .top { align-items: stretch; }
  .grow { flex: 1; min-width: 0; }
  .row > * + * { margin-left: 10pt; }
  .block { margin-top: 10pt; }
  .keep, .card, tr { page-break-inside: avoid; }
  /* Keeps room for a table's first rows under its heading: WebKit has no page-break-after. */
  .before-table::after { content: ''; display: block; height: 70pt; margin-bottom: -70pt; }
  .row > .column + .column { margin-left: 20pt; }
  .muted { color: ${COLORS.muted}; font-size: 8.5pt; }
  .cover { padding: 22pt 24pt; border-radius: 16pt; position: relative; overflow: hidden; background: ${COLORS.brand}; }
  .cover > div { position: relative; }
  .rings { position: absolute; top: -210pt; right: -170pt; }
  .logo { flex: none; padding: 8pt; border-radius: 10pt; background: ${COLORS.surface}; }
  .logo img { display: block; max-width: 120pt; max-height: 52pt; }
  .note { white-space: pre-wrap; }
  .verdict { font-size: 19pt; line-height: 1.2; font-weight: 900; letter-spacing: -0.4pt; }
  .figure { margin: 1pt 0 3pt; font-size: 18pt; font-weight: 900; letter-spacing: -0.4pt; }
  section { margin-top: 18pt; }
  .heading { align-items: baseline; padding-bottom: 5pt; border-bottom: 1.5pt solid ${COLORS.foreground}; }
  .card { padding: 11pt 12pt; border: 1pt solid ${COLORS.border}; border-radius: 11pt; }
  .tinted { border-color: ${COLORS.background}; background: ${COLORS.background}; }
  .evidence { margin-bottom: 5pt; }
  .check-name { width: 112pt; }
  .savings { margin: 2pt 0 3pt; color: ${COLORS.accent}; font-size: 8.5pt; font-weight: 700; }
  .tinted .neutral { background: ${COLORS.surface}; }
  .chip { display: inline-block; padding: 1pt 6pt; border-radius: 9pt; font-size: 8pt; font-weight: 700; white-space: nowrap; }
  .mark { display: inline-block; flex: none; width: 15pt; height: 15pt; border-radius: 8pt; font-size: 8pt; font-weight: 700; line-height: 15pt; text-align: center; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3.5pt 0 3.5pt 4pt; border-bottom: 1pt solid ${COLORS.border}; text-align: right; }
  th { color: ${COLORS.muted}; font-size: 8pt; font-weight: 400; }
  .column th:first-child { color: ${COLORS.foreground}; font-size: 9.5pt; font-weight: 700; }
  th:first-child, td:first-child { padding-left: 0; text-align: left; }
  footer { page-break-before: avoid; margin-top: 18pt; page-break-inside: avoid; }
  ${TONE_RULES}
</style>`;
