import { createSite } from '~/lib/sites/siteStore';

import { renderApp } from './renderApp';

/** Launches the app at `/sites/<id>/<path>` of a new site, after `seed(runtime, site)`. */
export function openSiteScreen(path, { domain = 'lunaceramics.example', tier, seed } = {}) {
  return renderApp({
    tier,
    async seed(runtime) {
      const site = await createSite(runtime, { domain, displayName: null });
      await seed?.(runtime, site);
      return site;
    },
    url: (site) => `/sites/${site.id}/${path}`,
  });
}
