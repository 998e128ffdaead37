import { domainSchema } from '~/contracts/domain';
import { groupBy } from '~/contracts/groupBy';
import type { Property } from '~/contracts/search';
import { getBareDomain, getDisplayDomain } from '~/lib/sites/parseDomain';

const PARTIAL_MATCH_RANK = 5;

function isRootProperty({ url }: Property): boolean {
  return /^https?:\/\/[^/]+\/?$/.test(url);
}

/**
 * Lower is better: the domain property, then HTTPS prefixes, then HTTP ones, each with the site's own
 * host before its `www` variant. A parent domain or a subdirectory is a partial match, because its
 * figures cover more or less than the site. Null is no match.
 */
function getMatchRank(domain: string, property: Property): number | null {
  if (getBareDomain(property.host) !== getBareDomain(domain)) {
    const isParent = property.kind === 'domain' && domain.endsWith(`.${property.host}`);
    return isParent ? PARTIAL_MATCH_RANK : null;
  }
  if (property.kind === 'domain') return 0;
  if (!isRootProperty(property)) return PARTIAL_MATCH_RANK;
  return (property.url.startsWith('https:') ? 1 : 3) + (property.host === domain ? 0 : 1);
}

/** The properties that match `domain`, best first, and the others by name. */
export function rankProperties(domain: string, properties: readonly Property[]) {
  const ranked = properties.map((property) => ({ property, rank: getMatchRank(domain, property) }));
  return {
    matching: ranked
      .flatMap(({ property, rank }) => (rank === null ? [] : [{ property, rank }]))
      .sort((first, second) => first.rank - second.rank)
      .map(({ property }) => property),
    others: ranked
      .filter(({ rank }) => rank === null)
      .map(({ property }) => property)
      .sort(compareByHost),
  };
}

/** The best property that covers exactly the site, which is safe to link without asking. */
export function findExactProperty(
  domain: string,
  properties: readonly Property[]
): Property | null {
  const [best] = rankProperties(domain, properties).matching;
  return best && getMatchRank(domain, best) !== PARTIAL_MATCH_RANK ? best : null;
}

export function groupByBareDomain(properties: readonly Property[]): Map<string, Property[]> {
  return groupBy(properties, ({ host }) => getBareDomain(host));
}

/** The best property of each domain that is not yet a site, by name. */
export function listImportableProperties(
  properties: readonly Property[],
  siteDomains: readonly string[]
): Property[] {
  const usedDomains = new Set(siteDomains.map(getBareDomain));
  return [...groupByBareDomain(properties)]
    .filter(([domain]) => !usedDomains.has(domain) && domainSchema.safeParse(domain).success)
    .flatMap(([domain, group]) => rankProperties(domain, group).matching.slice(0, 1))
    .sort(compareByHost);
}

function compareByHost(first: Property, second: Property): number {
  const [firstDomain, secondDomain] = [getBareDomain(first.host), getBareDomain(second.host)];
  return Number(firstDomain > secondDomain) - Number(firstDomain < secondDomain);
}

/** How the engines' own consoles name a property, from its stored id. */
export function getPropertyName(propertyId: string): string {
  return propertyId
    .replace(/^sc-domain:/, '')
    .replace(/^(https?):([^/:]+):\d+$/, '$1://$2/')
    .replace(/xn--[a-z0-9-]+/g, getDisplayDomain);
}
