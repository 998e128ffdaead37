import { isIP } from 'node:net';

import { getSocketHost, isSecure } from '../http/url';
import type { Timeouts } from './limits';
import type { Visit, WebsiteClient } from './websiteClient';

export function getHomeUrl(domain: string): URL {
  return new URL(`https://${domain}/`);
}

/** Enough for visitHome to try both schemes. */
export function getHomeTimeoutMs({ pageTimeoutMs }: Timeouts): number {
  return 2 * pageTimeoutMs;
}

/** The same address under the other scheme; null when a custom port leaves it unknown. */
export function getOtherSchemeUrl(url: URL): URL | null {
  if (url.port) return null;
  const otherUrl = new URL(url);
  otherUrl.protocol = isSecure(url) ? 'http:' : 'https:';
  return otherUrl;
}

function toggleWww(url: URL): URL {
  const otherUrl = new URL(url);
  const { hostname } = url;
  otherUrl.hostname = hostname.startsWith('www.') ? hostname.slice(4) : `www.${hostname}`;
  return otherUrl;
}

export function hasResponse(visit: Visit): boolean {
  return visit.chain.length > 0;
}

/** Behind a certificate for another host is often the hosting company's default page. */
function hasOwnPage({ resource }: Visit): boolean {
  return Boolean(resource?.page) && resource?.certificate?.problem !== 'wrongHost';
}

/**
 * Reaches a site as a visitor would: at `url`, at its `www` variant when only that name resolves, and
 * under the other scheme when the first visit is not usable.
 */
export async function visitHome(
  client: WebsiteClient,
  url: URL,
  isUsable: (visit: Visit) => boolean = hasOwnPage
): Promise<Visit> {
  const isUnknownHost = (visit: Visit) => visit.error === 'hostNotFound' && !hasResponse(visit);
  let visit = await client.visitUrl(url);
  if (isUnknownHost(visit) && !isIP(getSocketHost(url))) {
    visit = await client.visitUrl(toggleWww(url));
  }
  const otherSchemeUrl = getOtherSchemeUrl(visit.url);
  if (isUsable(visit) || isUnknownHost(visit) || !otherSchemeUrl) return visit;

  const otherVisit = await client.visitUrl(otherSchemeUrl);
  const isOnlyResponse = hasResponse(otherVisit) && !hasResponse(visit);
  return isUsable(otherVisit) || isOnlyResponse ? otherVisit : visit;
}
