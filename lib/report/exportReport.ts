import dayjs from 'dayjs';

import { AppError } from '~/contracts/errors';
import { runWithDeadline } from '~/lib/backend/runWithDeadline';
import { findLimitReason } from '~/lib/billing/assertAllowed';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import { refreshInsights } from '~/lib/insights/refreshInsights';
import { refreshKeywords } from '~/lib/keywords/refreshKeywords';
import { refreshSearchFigures } from '~/lib/search/refreshSearchFigures';
import { sumRange } from '~/lib/search/series';
import { listEngineSeries } from '~/lib/search/seriesStore';
import type { Runtime } from '~/lib/services/runtime';
import { getDisplayDomain } from '~/lib/sites/parseDomain';
import type { Site } from '~/lib/sites/site';
import { findCurrentSite } from '~/lib/sites/siteStore';

import { buildReportHtml } from './document/buildReportHtml';
import { createReportContext } from './document/reportContext';
import { readReportData } from './reportData';
import { getMonthRanges, type ReportOptions, type ReportPeriod } from './reportOptions';
import { readReportSettings } from './reportSettingsStore';

/** After this long, the report is made from what is cached. */
const REFRESH_TIMEOUT_MS = 15_000;
/** expo-print never settles if the system ends its web view's process. */
const PRINT_TIMEOUT_MS = 60_000;
const MAX_FILE_DOMAIN_LENGTH = 60;

/** Fetches the figures that are missing or old. A failure leaves the cached ones, and never rejects. */
export async function refreshReportData(runtime: Runtime, siteId: string, period: ReportPeriod) {
  if (!runtime.network.isOnline()) return;
  const links = await listPropertyLinks(runtime.database, siteId);
  await Promise.all([
    ...links.map((link) => refreshKeywords(runtime, link)),
    period === 'month' ? refreshMonthInsights(runtime, siteId) : refreshInsights(runtime, siteId),
    refreshSearchFigures(runtime, { siteId }),
  ]);
}

/** Google answers for a month that it has not finished publishing, with its last days missing. */
async function refreshMonthInsights(runtime: Runtime, siteId: string) {
  await refreshSearchFigures(runtime, { siteId });
  const monthRanges = getMonthRanges(runtime.clock.getTimeMs());
  const seriesList = await listEngineSeries(runtime.database, { siteId });
  const series = seriesList.find(({ engine }) => engine === 'google');
  if (series && sumRange(series, monthRanges.current)) {
    await refreshInsights(runtime, siteId, { monthRanges });
  }
}

/** Prints the report to a PDF and opens the share sheet. */
export async function exportReport(runtime: Runtime, chosenSite: Site, options: ReportOptions) {
  const { clock, database, documents } = runtime;
  await runWithDeadline(() => refreshReportData(runtime, chosenSite.id, options.period), {
    timeoutMs: REFRESH_TIMEOUT_MS,
  }).catch(() => undefined);

  const site = await findCurrentSite(database, chosenSite);
  if (!site) throw new AppError('recordNotFound', `Site ${chosenSite.id} was deleted.`);
  const data = await readReportData(database, site, options.period, clock.getTimeMs());
  const isLogoAllowed = (await findLimitReason(database, { type: 'useLogo' })) === null;
  const logo = isLogoAllowed ? (await readReportSettings(database)).logo : null;
  const context = createReportContext(data, options.language);

  const domain = [...getDisplayDomain(site.domain)].slice(0, MAX_FILE_DOMAIN_LENGTH).join('');
  const fileName = context.t('fileName', { domain, date: dayjs(data.nowMs).format('YYYY-MM-DD') });
  const html = buildReportHtml(context, options, logo);
  const uri = await runWithDeadline(() => documents.printPdf(html, fileName), {
    timeoutMs: PRINT_TIMEOUT_MS,
  });
  await documents.sharePdf(uri);
}
