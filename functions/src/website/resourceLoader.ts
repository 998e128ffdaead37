import { setImmediate, setTimeout } from 'node:timers/promises';

import pLimit from 'p-limit';

import type { FetchError } from '~/contracts/ssl';

import { parseRetryAfterMs } from '../http/headers';
import { createHttpSession, type HttpResponse } from '../http/httpSession';
import type { Network } from '../http/network';
import { getNetworkTimeMs, runWithClockStopped } from '../http/networkClock';
import { classifyRequestError } from '../http/requestError';
import { getUrlKey } from '../http/url';
import { isBlockedResponse } from './botProtection';
import { MAX_CONCURRENCY, THROTTLED_CONCURRENCY, type Timeouts } from './limits';
import { getMaxBodyBytes, readResource, type Resource } from './resource';

/** Responses to a batch arrive close together, and each frees a slot for a queued request. */
const BURST_DURATION_MS = 5;

export interface LoaderOptions {
  network: Network;
  timeouts: Timeouts;
  /** Read only the status, the headers and the certificate. */
  skipsBodies?: boolean;
}

interface Load {
  outcome: Resource | FetchError;
  /** Time on the network, without the time spent queued or parsing. */
  durationMs: number;
}

/** From 502 up, a status can mean that the visitor's own concurrent requests overloaded the site. */
function needsRetry({ status, isBlocked }: Resource): boolean {
  return isBlocked || status >= 502;
}

/** Loads single URLs for one visitor: each URL once, a few at a time, slower when throttled. */
export function createResourceLoader(options: LoaderOptions, signal: AbortSignal) {
  const { network, timeouts, skipsBodies } = options;
  const session = createHttpSession(network, signal);
  const limitRequests = pLimit(MAX_CONCURRENCY);
  const limitParsing = pLimit(1);
  const cache = new Map<string, { cookieHeader: string; load: Promise<Load> }>();

  async function sendRequest(url: URL, timeoutMs: number) {
    const startMs = getNetworkTimeMs();
    const outcome = await session
      .sendRequest(url, { timeoutMs, getMaxBodyBytes: skipsBodies ? () => 0 : getMaxBodyBytes })
      .catch(classifyRequestError);
    return { outcome, durationMs: getNetworkTimeMs() - startMs };
  }

  async function parseResponse(response: HttpResponse): Promise<Resource | FetchError> {
    // Parsing blocks the thread. Yielding first lets the next requests leave and timers fire.
    await (limitRequests.pendingCount > 0 ? setTimeout(BURST_DURATION_MS) : setImmediate());
    if (signal.aborted) return 'timeout';
    try {
      return runWithClockStopped(() => readResource(response, timeouts.parseTimeoutMs));
    } catch {
      // One page that the decoder or the parser rejects, such as ISO-2022-KR, must not end the audit.
      return 'invalidBody';
    }
  }

  async function loadOnce(url: URL, timeoutMs: number): Promise<Load> {
    const { outcome, durationMs } = await limitRequests(sendRequest, url, timeoutMs);
    if (typeof outcome === 'string') return { outcome, durationMs };
    if (isBlockedResponse(outcome, null)) limitRequests.concurrency = THROTTLED_CONCURRENCY;
    return { outcome: await limitParsing(parseResponse, outcome), durationMs };
  }

  async function loadWithRetry(url: URL, timeoutMs: number): Promise<Load> {
    const load = await loadOnce(url, timeoutMs);
    if (typeof load.outcome === 'string' || !needsRetry(load.outcome) || skipsBodies) return load;
    limitRequests.concurrency = THROTTLED_CONCURRENCY;
    const delayMs = parseRetryAfterMs(load.outcome.headers) ?? timeouts.retryDelayMs;
    const elapsedMs = load.durationMs + delayMs;
    if (elapsedMs >= timeoutMs) return load;
    const hasWaited = await setTimeout(delayMs, true, { signal }).catch(() => false);
    if (!hasWaited) return load;
    const retry = await loadOnce(url, timeoutMs - elapsedMs);
    const outcome = typeof retry.outcome === 'string' ? load.outcome : retry.outcome;
    return { outcome, durationMs: elapsedMs + retry.durationMs };
  }

  /**
   * With `isRevisit`, as when a redirect chain comes back to `url`, the URL is requested again if
   * its cookies have changed.
   */
  return function loadResource(url: URL, timeoutMs: number, isRevisit: boolean): Promise<Load> {
    const key = getUrlKey(url);
    const cookieHeader = session.getCookieHeader(url);
    const entry = cache.get(key);
    if (entry && (!isRevisit || entry.cookieHeader === cookieHeader)) return entry.load;
    const load = loadWithRetry(url, timeoutMs);
    cache.set(key, { cookieHeader, load });
    return load;
  };
}
