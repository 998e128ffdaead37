import { useEffect, useRef } from 'react';

import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';

import type { Site } from './site';
import { findCurrentSite, findSite } from './siteStore';

/**
 * The site that a route names: undefined while loading, and null if there is none. Sync gives a site
 * a new id when it merges a duplicate, so an open screen follows its site by domain.
 */
export function useRouteSite(siteId: string): Site | null | undefined {
  const shownRef = useRef<{ siteId: string; site: Site } | null>(null);

  const site = useDatabaseQuery(['site', siteId], (database) => {
    const shownSite = shownRef.current?.siteId === siteId ? shownRef.current.site : null;
    return shownSite ? findCurrentSite(database, shownSite) : findSite(database, siteId);
  });

  useEffect(() => {
    if (site) shownRef.current = { siteId, site };
  }, [siteId, site]);

  return site;
}
