import { DAY_MS, HOUR_MS } from '~/contracts/duration';
import { ENGINES } from '~/contracts/engine';
import { getDailyFiguresContract } from '~/contracts/search';
import { findActiveLink, listActiveLinks } from '~/lib/connections/activeLink';
import { callWithCredentials } from '~/lib/connections/callWithCredentials';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import type { Runtime } from '~/lib/services/runtime';
import { isRecent } from '~/lib/time/isRecent';

import { createRequestQueue, type RequestQueue } from './requestQueue';
import { HISTORY_DAY_COUNT, listSeriesStatuses, saveSeries } from './seriesStore';

export const MAX_CACHE_AGE_MS = HOUR_MS;
/** Engines fill in past days, most of all for a newly verified property. */
export const MAX_HISTORY_AGE_MS = 7 * DAY_MS;
const RECENT_DAY_COUNT = 56;

interface RefreshOptions {
  /** Every site unless given. */
  siteId?: string;
  /** Ignores the cache's age. With `siteId`, it also fetches that site's whole history. */
  force?: boolean;
}

export function getSearchTaskKey({ siteId, connectionId, propertyId }: PropertyLink): string {
  return `search:${siteId}:${connectionId}:${propertyId}`;
}

/**
 * Makes one request for each active link whose figures are old or whose last refresh failed, and
 * stores each result as it arrives. A failure is the state of that link's task and changes no figure.
 */
export async function refreshSearchFigures(
  runtime: Runtime,
  { siteId, force = false }: RefreshOptions = {}
): Promise<void> {
  const { clock, database, network, tasks } = runtime;
  if (!network.isOnline()) return;

  const links = await listActiveLinks(database, siteId);
  const statuses = new Map(
    (await listSeriesStatuses(database)).map((status) => [getSeriesKey(status), status])
  );
  const nowMs = clock.getTimeMs();

  async function refreshIfDue(link: PropertyLink, enqueue: RequestQueue) {
    const status = statuses.get(getSeriesKey(link));
    const hasFailed = tasks.getState(getSearchTaskKey(link)).status === 'failed';
    if (!force && !hasFailed && isRecent(status?.fetchedAtMs, nowMs, MAX_CACHE_AGE_MS)) return;

    const isFullHistory =
      (force && siteId !== undefined) ||
      !isRecent(status?.historyFetchedAtMs, nowMs, MAX_HISTORY_AGE_MS);
    await tasks.run(getSearchTaskKey(link), ({ signal }) =>
      enqueue(() => refreshSeries(runtime, link, isFullHistory, signal))
    );
  }

  await Promise.all(
    ENGINES.flatMap((engine) => {
      const enqueue = createRequestQueue();
      return links
        .filter((link) => link.engine === engine)
        .map((link) => refreshIfDue(link, enqueue));
    })
  );
}

function getSeriesKey({ siteId, engine }: Pick<PropertyLink, 'siteId' | 'engine'>): string {
  return `${siteId}:${engine}`;
}

async function refreshSeries(
  runtime: Runtime,
  link: PropertyLink,
  isFullHistory: boolean,
  signal: AbortSignal
): Promise<void> {
  const { propertyId } = link;
  // While it was queued, the site may have been deleted or the connection refused.
  if ((await findActiveLink(runtime.database, link))?.propertyId !== propertyId) return;

  const dayCount = isFullHistory ? HISTORY_DAY_COUNT : RECENT_DAY_COUNT;
  const series = await callWithCredentials(runtime, link, (credentials) =>
    runtime.backend.call(getDailyFiguresContract, { credentials, propertyId, dayCount }, { signal })
  );
  await runtime.database.runTransaction((transaction) =>
    saveSeries(transaction, link, series, runtime.clock.getTimeMs(), { isFullHistory })
  );
}
