import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';

import ipaddr from 'ipaddr.js';

import { RequestError } from './requestError';
import { getSocketHost, getPort } from './url';

/** Where a URL's socket connects. It uses these addresses and never resolves the name again. */
export interface Endpoint {
  addresses: LookupAddress[];
  port: number;
  /** A PEM certificate that replaces the default root authorities. */
  rootCertificate?: string;
}

export interface Network {
  /** Rejects when `url` must not be requested. */
  resolveEndpoint(url: URL): Promise<Endpoint>;
}

interface NetworkPolicy {
  isAddressAllowed(address: string): boolean;
  isPortAllowed(port: number): boolean;
  lookUpAddresses(hostname: string): Promise<LookupAddress[]>;
}

const GLOBAL_UNICAST_IPV6 = ipaddr.IPv6.parseCIDR('2000::/3');

export function isPublicAddress(address: string): boolean {
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.range() !== 'unicast') return false;
  return parsedAddress instanceof ipaddr.IPv4 || parsedAddress.match(GLOBAL_UNICAST_IPV6);
}

export const PUBLIC_POLICY: NetworkPolicy = {
  isAddressAllowed: isPublicAddress,
  isPortAllowed: (port) => port === 80 || port === 443,
  // An IP literal resolves to itself, so it passes through the same filter.
  lookUpAddresses: (hostname) => lookup(hostname, { all: true }),
};

export function createNetwork(policy: NetworkPolicy): Network {
  return {
    async resolveEndpoint(url) {
      const port = getPort(url);
      if (!policy.isPortAllowed(port)) {
        throw new RequestError('addressNotPublic', `Port ${port} is not allowed.`);
      }
      const resolvedAddresses = await policy.lookUpAddresses(getSocketHost(url));
      const addresses = resolvedAddresses.filter(({ address }) => policy.isAddressAllowed(address));
      if (addresses.length === 0) {
        throw new RequestError('addressNotPublic', 'The host resolves to no allowed address.');
      }
      return { addresses, port };
    },
  };
}

export const publicNetwork = createNetwork(PUBLIC_POLICY);
