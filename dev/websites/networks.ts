import { isIP } from 'node:net';

import { createNetwork, publicNetwork, type Network } from '~/functions/src/http/network';
import { getSocketHost, isSecure } from '~/functions/src/http/url';

import { LOOPBACK_HOST, PORTS } from '../ports';

const LOOPBACK_ADDRESS = { address: LOOPBACK_HOST, family: 4 };

interface WebsiteServerAddress {
  ports: { http: number; https: number };
  rootCertificate: string;
}

/** Sends every URL to one website server, as if its ports were 80 and 443. */
export function createWebsiteServerNetwork(server: WebsiteServerAddress): Network {
  return {
    resolveEndpoint: async (url) => ({
      addresses: [LOOPBACK_ADDRESS],
      port: isSecure(url) ? server.ports.https : server.ports.http,
      rootCertificate: server.rootCertificate,
    }),
  };
}

/** Sends `.example` to the fixture websites, and every other domain through production's guard. */
export const devNetwork: Network = {
  async resolveEndpoint(url) {
    if (!url.hostname.endsWith('.example')) return publicNetwork.resolveEndpoint(url);
    const ports = { http: PORTS.websitesHttp, https: PORTS.websitesHttps };
    // The fixture server runs in another process and makes a new root at each start.
    const rootCertificate = await (await fetch(`http://${LOOPBACK_HOST}:${ports.http}/`)).text();
    return createWebsiteServerNetwork({ ports, rootCertificate }).resolveEndpoint(url);
  },
};

function isLocalhostName(hostname: string): boolean {
  return /(?:^|\.)localhost\.?$/.test(hostname);
}

function isLoopbackAddress(address: string): boolean {
  return address === '::1' || (isIP(address) === 4 && address.startsWith('127.'));
}

export function isLoopbackUrl(url: URL): boolean {
  return isLocalhostName(url.hostname) || isLoopbackAddress(getSocketHost(url));
}

/** Allows loopback on any port and nothing else, without asking DNS. */
export const loopbackNetwork = createNetwork({
  isAddressAllowed: isLoopbackAddress,
  isPortAllowed: () => true,
  lookUpAddresses: async (hostname) =>
    isLocalhostName(hostname)
      ? [LOOPBACK_ADDRESS, { address: '::1', family: 6 }]
      : [{ address: hostname, family: isIP(hostname) }],
});
