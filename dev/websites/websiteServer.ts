import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { TLSSocket, type SecureContext } from 'node:tls';

import { LOOPBACK_HOST } from '../ports';
import { getCertificateAuthority } from './certificateAuthority';
import { findRoute, sendRoute, type Website } from './website';

interface ServerOptions {
  findWebsite(hostname: string): Website | undefined;
  /** By default the system picks free ports. */
  ports?: { http: number; https: number };
  onRequest?(url: string, response: ServerResponse): void;
}

async function listen(server: http.Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/**
 * Serves many websites on two loopback ports, told apart by Host and SNI. A request to the bare
 * loopback address returns the root certificate that their certificates chain to.
 */
export async function startWebsiteServer({ findWebsite, ports, onRequest }: ServerOptions) {
  const { rootCertificate, getSecureContext } = await getCertificateAuthority();

  function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const hostname = request.headers.host?.split(':')[0] ?? '';
    const website = findWebsite(hostname);
    if (!website) return void response.end(rootCertificate);
    const isSecure = request.socket instanceof TLSSocket;
    onRequest?.(`${isSecure ? 'https' : 'http'}://${hostname}${request.url}`, response);
    const route = findRoute(website, request, isSecure);
    const timer = setTimeout(() => sendRoute(route, request, response), website.latencyMs ?? 0);
    // A handler that started after this event would never release its timers.
    response.on('close', () => clearTimeout(timer));
  }

  async function selectCertificate(hostname: string): Promise<SecureContext> {
    const certificate = findWebsite(hostname)?.certificate;
    if (certificate === 'none') throw new Error(`${hostname} has no certificate.`);
    return getSecureContext(hostname, certificate);
  }

  const httpServer = http.createServer(handleRequest);
  const httpsServer = https.createServer(
    {
      SNICallback: (hostname, callback) =>
        void selectCertificate(hostname).then((context) => callback(null, context), callback),
    },
    handleRequest
  );

  return {
    rootCertificate,
    ports: {
      http: await listen(httpServer, ports?.http),
      https: await listen(httpsServer, ports?.https),
    },
    async close() {
      for (const server of [httpServer, httpsServer]) {
        server.close().closeAllConnections();
        await once(server, 'close');
      }
    },
  };
}
