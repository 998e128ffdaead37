import { constants } from 'node:crypto';
import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { isIP, type TcpSocketConnectOpts } from 'node:net';
import { TLSSocket } from 'node:tls';

import { CookieJar } from 'tough-cookie';

import { decodeBody, readBody, type Body } from './body';
import { readCertificate, type Certificate } from './certificate';
import type { ResponseHeaders } from './headers';
import type { Endpoint, Network } from './network';
import { setNetworkTimeout } from './networkClock';
import { getSystemErrorCode, RequestError } from './requestError';
import { getSocketHost, isSecure } from './url';

export const USER_AGENT_TOKEN = 'Sitepano';

const REQUEST_HEADERS = {
  'User-Agent': `Mozilla/5.0 (compatible; ${USER_AGENT_TOKEN}/1.0)`,
  Accept: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8',
  'Accept-Encoding': 'gzip, deflate, br',
};
// Chromium's limits. Node's default of 16 KiB refuses sites with long security policies.
const MAX_HEADER_BYTES = 256 * 1024;
const MAX_COOKIE_LENGTH = 4096;
const MAX_COOKIES_PER_RESPONSE = 50;
/** Node abandons an address after this long. Its default of 250 ms fails a distant server. */
const CONNECT_ATTEMPT_TIMEOUT_MS = 2500;

export interface HttpResponse {
  url: URL;
  status: number;
  headers: ResponseHeaders;
  certificate: Certificate | null;
  body: Body;
  /** The timeout passed after the headers arrived. */
  hasBodyTimedOut: boolean;
}

interface RequestOptions {
  timeoutMs: number;
  /** The limit on decoded bytes; 0 skips the body. */
  getMaxBodyBytes(status: number, headers: ResponseHeaders): number;
}

/**
 * One visitor's connections and cookies, until `sessionSignal` aborts. It is built on node:http,
 * whose lenient parser accepts the malformed responses that browsers accept.
 */
export function createHttpSession(network: Network, sessionSignal: AbortSignal) {
  const cookieJar = new CookieJar(undefined, { looseMode: true });
  // A lookup is slow even in an empty jar, and it delays every request.
  let hasCookies = false;
  const endpoints = new Map<string, Promise<Endpoint>>();
  const httpAgent = new http.Agent({ keepAlive: true });
  const httpsAgent = new https.Agent({
    keepAlive: true,
    // A bad certificate is a finding. Requests carry no secret, so they go on and report it.
    rejectUnauthorized: false,
    // A resumed TLS session presents no certificate.
    maxCachedSessions: 0,
    secureOptions: constants.SSL_OP_LEGACY_SERVER_CONNECT,
  });
  sessionSignal.addEventListener('abort', () => {
    httpAgent.destroy();
    httpsAgent.destroy();
  });

  function resolveEndpoint(url: URL, signal: AbortSignal): Promise<Endpoint> {
    const endpoint = endpoints.get(url.origin) ?? network.resolveEndpoint(url);
    endpoints.set(url.origin, endpoint);
    // A DNS lookup cannot be cancelled, only abandoned.
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      endpoint.then(resolve, reject);
    });
  }

  function getCookieHeader(url: URL): string {
    return hasCookies ? cookieJar.getCookieStringSync(url.href) : '';
  }

  function storeCookies(url: URL, headers: ResponseHeaders) {
    for (const cookie of headers['set-cookie']?.slice(0, MAX_COOKIES_PER_RESPONSE) ?? []) {
      // Node refuses to send a header with a control character.
      if (cookie.length > MAX_COOKIE_LENGTH || /[^\t -~\x80-\xff]/.test(cookie)) continue;
      cookieJar.setCookieSync(cookie, url.href, { ignoreError: true });
      hasCookies = true;
    }
  }

  async function openResponse(url: URL, signal: AbortSignal): Promise<IncomingMessage> {
    const { addresses, port, rootCertificate } = await resolveEndpoint(url, signal);
    const hostname = getSocketHost(url);
    const cookieHeader = getCookieHeader(url);
    const options: https.RequestOptions & Partial<TcpSocketConnectOpts> = {
      agent: isSecure(url) ? httpsAgent : httpAgent,
      host: hostname,
      port,
      path: url.pathname + url.search,
      headers: {
        Host: url.host,
        ...REQUEST_HEADERS,
        ...(cookieHeader && { Cookie: cookieHeader }),
      },
      servername: isIP(hostname) ? '' : hostname.replace(/\.$/, ''),
      ca: rootCertificate,
      lookup: (_hostname, _options, callback) => process.nextTick(callback, null, addresses),
      autoSelectFamily: true,
      autoSelectFamilyAttemptTimeout: CONNECT_ATTEMPT_TIMEOUT_MS,
      insecureHTTPParser: true,
      maxHeaderSize: MAX_HEADER_BYTES,
      signal,
    };
    const request = (isSecure(url) ? https : http).get(options);
    // After the headers, a failure also ends the response stream, which is where it is handled.
    request.on('error', () => {});
    try {
      const [response] = await once(request, 'response', { signal });
      return response;
    } catch (error) {
      // The server closed an idle connection just as it was reused.
      const isReset = ['ECONNRESET', 'EPIPE'].includes(getSystemErrorCode(error));
      if (isReset && request.reusedSocket && !sessionSignal.aborted) {
        return openResponse(url, signal);
      }
      throw error;
    }
  }

  async function readResponse(url: URL, options: RequestOptions, signal: AbortSignal) {
    const response = await openResponse(url, signal);
    const { socket, statusCode: status = 0, headersDistinct: headers } = response;
    const certificate =
      socket instanceof TLSSocket ? readCertificate(socket, getSocketHost(url)) : null;
    storeCookies(url, headers);
    const maxBytes = options.getMaxBodyBytes(status, headers);
    const encodedBody = await readBody(response, maxBytes);
    const hasBodyTimedOut = signal.aborted;
    const contentEncoding = headers['content-encoding']?.join(',') ?? '';
    const body = await decodeBody(encodedBody, contentEncoding, maxBytes);
    return { url, status, headers, certificate, body, hasBodyTimedOut };
  }

  /** One GET request. Redirects are returned, not followed. */
  async function sendRequest(url: URL, options: RequestOptions): Promise<HttpResponse> {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const cancelTimeout = setNetworkTimeout(abortRequest, options.timeoutMs);
    sessionSignal.addEventListener('abort', abortRequest);
    try {
      sessionSignal.throwIfAborted();
      return await readResponse(url, options, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted && !sessionSignal.aborted) throw error;
      throw new RequestError('timeout', `No response within ${options.timeoutMs} ms.`);
    } finally {
      cancelTimeout();
      sessionSignal.removeEventListener('abort', abortRequest);
    }
  }

  return { sendRequest, getCookieHeader };
}
