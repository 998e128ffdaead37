import { setMaxListeners } from 'node:events';

import type { FetchError } from '~/contracts/ssl';

import { getUrlKey } from '../http/url';
import { MAX_REDIRECT_COUNT } from './limits';
import { getRedirectUrl, getRefreshUrl } from './redirects';
import type { Resource } from './resource';
import { createResourceLoader, type LoaderOptions } from './resourceLoader';

export type WebsiteDependencies = Omit<LoaderOptions, 'skipsBodies'>;

interface ClientOptions extends LoaderOptions {
  /** The deadline of all the client's requests together. */
  timeoutMs: number;
  /** Ends the requests before the deadline. */
  signal?: AbortSignal;
}

/** A URL followed through its redirects. */
export interface Visit {
  url: URL;
  /** Every response, in order. */
  chain: Resource[];
  /** The response that the visit ended on; null after an error or a declined redirect. */
  resource: Resource | null;
  error: FetchError | null;
}

interface VisitOptions {
  maxRedirectCount?: number;
  /** Follow HTTP redirects only, as a crawler does for robots.txt and sitemaps. */
  ignoresRefresh?: boolean;
  /** The URL may have been requested before the home page set its cookies. */
  wasPrefetched?: boolean;
  /** Makes a redirect that it declines, or one to another app, end the visit without an error. */
  canFollow?: (url: URL) => boolean;
}

export interface WebsiteClient {
  /** Network failures are part of the result, never a rejection. */
  visitUrl(url: URL, options?: VisitOptions): Promise<Visit>;
  /** After the deadline every new request ends in a timeout at once. */
  isPastDeadline(): boolean;
}

const COOKIE_CHECK_STATUSES = [302, 303, 307, 401, 403];

function createWebsiteClient(options: LoaderOptions, signal: AbortSignal): WebsiteClient {
  const loadResource = createResourceLoader(options, signal);

  async function visitUrl(url: URL, visitOptions: VisitOptions = {}): Promise<Visit> {
    const { maxRedirectCount = MAX_REDIRECT_COUNT, ignoresRefresh, canFollow } = visitOptions;
    const chain: Resource[] = [];
    const endVisit = (error: FetchError | null) => ({ url, chain, resource: null, error });
    let remainingMs = options.timeouts.pageTimeoutMs;
    let currentUrl = url;

    if (visitOptions.wasPrefetched) {
      const { outcome } = await loadResource(url, remainingMs, false);
      if (typeof outcome !== 'string' && COOKIE_CHECK_STATUSES.includes(outcome.status)) {
        await loadResource(url, remainingMs, true);
      }
    }

    while (chain.length <= maxRedirectCount) {
      if (remainingMs <= 0) return endVisit('timeout');
      const isRevisit = chain.some((hop) => getUrlKey(hop.url) === getUrlKey(currentUrl));
      const { outcome, durationMs } = await loadResource(currentUrl, remainingMs, isRevisit);
      if (typeof outcome === 'string') return endVisit(outcome);
      chain.push(outcome);
      remainingMs -= durationMs;

      const nextUrl = getRedirectUrl(outcome) ?? (ignoresRefresh ? null : getRefreshUrl(outcome));
      if (nextUrl === null) return { url, chain, resource: outcome, error: null };
      if (nextUrl === 'invalid') return endVisit('invalidRedirect');
      if (nextUrl === 'app') return endVisit(canFollow ? null : 'invalidRedirect');
      if (canFollow && !canFollow(nextUrl)) return endVisit(null);
      currentUrl = nextUrl;
    }
    return endVisit('redirectLoop');
  }

  return { visitUrl, isPastDeadline: () => signal.aborted };
}

/** Runs `run` with a client whose connections close when it ends. */
export async function runWithClient<Result>(
  { timeoutMs, signal: callerSignal, ...options }: ClientOptions,
  run: (client: WebsiteClient) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  const signal = AbortSignal.any([controller.signal, ...(callerSignal ? [callerSignal] : [])]);
  // Every pending request and retry listens to this signal.
  setMaxListeners(100, signal);
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await run(createWebsiteClient(options, signal));
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}

/** The last status that was seen, and the error that ended the visit. */
export function getVisitOutcome({ chain, resource, error }: Visit) {
  return { httpStatus: chain.at(-1)?.status ?? null, error: error ?? resource?.bodyError ?? null };
}
