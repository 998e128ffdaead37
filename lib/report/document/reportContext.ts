import type { Language } from '~/contracts/language';
import { createI18n } from '~/lib/i18n/createI18n';
import { createFormatter } from '~/lib/i18n/formatter';
import type { ReportData } from '~/lib/report/reportData';
import { createSearchText } from '~/lib/search/searchText';

export type ReportContext = ReturnType<typeof createReportContext>;

/** The data and the wording of one report, whose language may differ from the app's. */
export function createReportContext(data: ReportData, language: Language) {
  const i18n = createI18n(language);
  const formatter = createFormatter(language);
  return {
    data,
    language,
    i18n,
    formatter,
    t: i18n.getFixedT(language, 'report', 'document'),
    searchText: createSearchText(i18n.getFixedT(language, ['search', 'common']), formatter),
  };
}
