import { listCompetitors } from '~/lib/competitors/competitorStore';
import { listKeywords } from '~/lib/keywords/keywordStore';
import { readPreferences } from '~/lib/preferences/preferencesStore';
import { readReportSettings } from '~/lib/report/reportSettingsStore';
import { listSites } from '~/lib/sites/siteStore';

/** Everything that must be equal on every device, in the order that the screens show it. */
export async function readSyncedRecords({ database }) {
  const sites = [];
  for (const site of await listSites(database)) {
    const keywords = (await listKeywords(database, site.id)).map(({ text }) => text);
    const competitors = (await listCompetitors(database, site.id)).map(({ domain }) => domain);
    sites.push({ ...site, keywords, competitors });
  }
  const { language } = await readPreferences(database);
  return { sites, language, ...(await readReportSettings(database)) };
}
