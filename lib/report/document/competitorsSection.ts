import { AUDIT_CHECKS } from '~/contracts/audit';
import {
  DEFAULT_SORT_ORDER,
  getScore,
  SCORE_COLUMNS,
  sortRows,
} from '~/lib/competitors/comparison';
import { describeLeadsAndTrails, describeRank } from '~/lib/competitors/comparisonText';
import { UNAVAILABLE_VALUE } from '~/lib/search/searchText';
import { getDisplayDomain } from '~/lib/sites/parseDomain';
import { getScoreTone } from '~/lib/theme/tone';

import { html } from './html';
import { renderCaption, renderChip, renderSeverityMark, renderTable, type Blocks } from './parts';
import type { ReportContext } from './reportContext';

export function renderCompetitors({ data, i18n, language }: ReportContext): Blocks {
  const t = i18n.getFixedT(language, 'competitors');
  const rows = sortRows(data.comparisonRows, DEFAULT_SORT_ORDER);

  const columns = [
    { title: t('table.rank') },
    ...SCORE_COLUMNS.map((column) => ({ title: t(`table.${column}`), width: 44 })),
    ...AUDIT_CHECKS.map((_, index) => ({ title: `${index + 1}\u2002`, width: 22 })),
  ];
  const cells = rows.map((row) => {
    const name = `${row.rank === null ? '' : `${row.rank}. `}${getDisplayDomain(row.domain)}`;
    return [
      row.competitorId === null ? html`<b>${name}</b> ${renderChip(t('you'), 'accent')}` : name,
      ...SCORE_COLUMNS.map((column) => {
        const score = getScore(row, column);
        return score === null ? UNAVAILABLE_VALUE : renderChip(String(score), getScoreTone(score));
      }),
      ...AUDIT_CHECKS.map((check) => row.audit && renderSeverityMark(row.audit.severities[check])),
    ];
  });
  const legend = AUDIT_CHECKS.map(
    (check, index) => `${index + 1}\u00A0${i18n.t(`audit:checks.${check}.name`)}`
  ).join(' · ');

  return [
    html`<div class="before-table">
      <h3>${describeRank(t, rows)}</h3>
      <p>${describeLeadsAndTrails(t, rows)}</p>
    </div>`,
    renderTable(columns, cells),
    html`${renderCaption(t('table.note'))}${renderCaption(legend)}`,
  ];
}
