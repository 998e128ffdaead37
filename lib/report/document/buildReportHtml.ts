import { getSectionTimesMs } from '~/lib/report/reportData';
import {
  REPORT_SECTIONS,
  type ReportOptions,
  type ReportSection,
} from '~/lib/report/reportOptions';
import { getSiteName, getSiteSubtitle } from '~/lib/sites/siteName';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

import { renderAudit, renderSsl } from './auditSection';
import { renderCompetitors } from './competitorsSection';
import { renderBrandRings } from './graphics';
import { html, type Html } from './html';
import { renderKeywords } from './keywordsSection';
import { renderCaption, type Blocks } from './parts';
import type { ReportContext } from './reportContext';
import { renderMovers, renderSearch } from './searchSection';
import { renderSpeed } from './speedSection';
import { REPORT_STYLES } from './styles';
import { renderSummary } from './summarySection';

const SECTION_RENDERERS: Record<ReportSection, (context: ReportContext) => Blocks | null> = {
  summary: renderSummary,
  search: renderSearch,
  movers: renderMovers,
  keywords: renderKeywords,
  speed: renderSpeed,
  audit: renderAudit,
  ssl: renderSsl,
  competitors: renderCompetitors,
};

/** A self-contained page for the phone's print engine. `logo` is a data URI. */
export function buildReportHtml(
  context: ReportContext,
  { sections, note }: Pick<ReportOptions, 'sections' | 'note'>,
  logo: string | null
): string {
  const { data, t, i18n, language } = context;
  const chosenSections = REPORT_SECTIONS.filter((section) => sections.includes(section));
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'" />
        <title>${getSiteName(data.site)} · ${t('title')}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${renderCover(context, logo)}
        ${note.trim() !== '' && html`<div class="card tinted note block">${note.trim()}</div>`}
        ${chosenSections.map((section) => renderSection(context, section))}
        <footer class="muted">
          ${t('madeWith')} ${i18n.t('settings:notAffiliated')} ${t('noRankingPromise')}
        </footer>
      </body>
    </html>`.markup;
}

function renderCover({ data, t, formatter }: ReportContext, logo: string | null): Html {
  const { site, monthRanges, nowMs } = data;
  const title = [t('title'), monthRanges && formatter.formatMonth(monthRanges.current.startDay)];
  const details = [getSiteSubtitle(site), formatter.formatDate(nowMs)];
  return html`<header class="cover">
    ${renderBrandRings()}
    <div class="row">
      <div class="grow">
        <h3>${title.filter(Boolean).join(' · ')}</h3>
        <h1>${addBreakPoints(getSiteName(site))}</h1>
        <p>${details.filter(Boolean).join(' · ')}</p>
      </div>
      ${logo && html`<div class="logo"><img src="${logo}" alt="" /></div>`}
    </div>
  </header>`;
}

function renderSection(context: ReportContext, section: ReportSection): Html {
  const { data, t, formatter } = context;
  const timeMs = getSectionTimesMs(data)[section];
  const [firstBlock, ...otherBlocks] = (timeMs !== null && SECTION_RENDERERS[section](context)) || [
    renderCaption(t(`noData.${section}`)),
  ];
  const date = timeMs !== null && t('asOf', { date: formatter.formatDate(timeMs) });
  return html`<section>
    <div class="keep">
      <div class="row heading">
        <h2 class="grow">${t(`sections.${section}`)}</h2>
        ${renderCaption(date)}
      </div>
      <div class="block">${firstBlock}</div>
    </div>
    ${otherBlocks.map((block) => block && html`<div class="block">${block}</div>`)}
  </section>`;
}
