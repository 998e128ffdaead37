import { createContext, use } from 'react';

import type { Site } from '~/lib/sites/site';

export const SiteContext = createContext<Site | null>(null);

/** The site of the current route under `app/sites/[siteId]`. */
export function useSite(): Site {
  const site = use(SiteContext);
  if (!site) throw new Error('useSite was called outside app/sites/[siteId].');
  return site;
}
