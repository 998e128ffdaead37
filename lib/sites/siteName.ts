import { getBareDomain, getDisplayDomain } from './parseDomain';
import type { Site } from './site';

type NamedSite = Pick<Site, 'domain' | 'displayName'>;

export function getSiteName(site: NamedSite): string {
  return site.displayName ?? getDisplayDomain(getBareDomain(site.domain));
}

/** The domain to show under the name, or null when the name comes from the domain. */
export function getSiteSubtitle(site: NamedSite): string | null {
  return site.displayName === null ? null : getDisplayDomain(site.domain);
}
