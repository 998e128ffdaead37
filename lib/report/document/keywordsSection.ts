import { ENGINE_NAMES } from '~/contracts/engine';
import { getKeywordChange } from '~/lib/keywords/keywordTrend';
import { sortKeywords } from '~/lib/keywords/sortKeywords';
import { UNAVAILABLE_VALUE } from '~/lib/search/searchText';

import { html } from './html';
import { renderCaption, renderChangeChip, renderTable, type Blocks } from './parts';
import type { ReportContext } from './reportContext';

const COLUMN_WIDTH_POINTS = 62;

export function renderKeywords(context: ReportContext): Blocks | null {
  const { data, t, i18n, language, formatter, searchText } = context;
  const { keywordWindow, keywords } = data.keywordList;
  if (!keywordWindow) return null;

  const titles = [
    i18n.t('metrics.position'),
    t('change'),
    i18n.t('metrics.clicks'),
    i18n.t('metrics.impressions'),
  ];
  const rows = sortKeywords(keywords, 'position', language).map(({ text, snapshot }) => {
    if (!snapshot?.current)
      return [text, UNAVAILABLE_VALUE, '', UNAVAILABLE_VALUE, UNAVAILABLE_VALUE];
    const { position, clicks, impressions } = snapshot.current;
    return [
      text,
      html`<b>${searchText.formatMetric('position', position)}</b>`,
      renderChangeChip(context, 'position', getKeywordChange('position', snapshot, keywordWindow)),
      searchText.formatMetric('clicks', clicks),
      searchText.formatMetric('impressions', impressions),
    ];
  });

  const engine = ENGINE_NAMES[keywordWindow.engine];
  const caption = [
    t('keywords.caption', { engine, range: formatter.formatDayRange(keywordWindow.range) }),
    keywordWindow.isApproximate ? i18n.t('keywords:approximate.explanation', { engine }) : '',
  ].join(' ');
  const columns = [
    { title: t('keywords.keyword') },
    ...titles.map((title) => ({ title, width: COLUMN_WIDTH_POINTS })),
  ];
  return [
    html`<div class="before-table">${renderCaption(caption)}</div>`,
    renderTable(columns, rows),
  ];
}
