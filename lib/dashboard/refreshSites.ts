import { refreshSearchFigures } from '~/lib/search/refreshSearchFigures';
import type { Runtime } from '~/lib/services/runtime';
import { listSites } from '~/lib/sites/siteStore';
import { checkSites } from '~/lib/ssl/checkSites';

/** Pull to refresh: fetches the figures and checks SSL again, for one site or for all. */
export async function refreshSites(runtime: Runtime, siteId?: string): Promise<void> {
  const sites = (await listSites(runtime.database)).filter(
    ({ id }) => siteId === undefined || id === siteId
  );
  await Promise.all([
    refreshSearchFigures(runtime, { siteId, force: true }),
    checkSites(runtime, sites, { force: true }),
  ]);
}
