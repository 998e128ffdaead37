import pLimit, { type LimitFunction } from 'p-limit';

import { DAY_MS, HOUR_MS } from '~/contracts/duration';
import { ENGINES } from '~/contracts/engine';
import { getDailyFiguresContract } from '~/contracts/search';
import { readTierState } from '~/lib/billing/assertAllowed';
import { isSiteReadOnly, type TierState } from '~/lib/billing/limits';
import { findActiveLink } from '~/lib/connections/activeLink';
import { callWithCredentials } from '~/lib/connections/callWithCredentials';
import {
  listPropertyLinks,
  type PropertyLink,
  type PropertyLinkWithStatus,
} from '~/lib/connections/connectionStore';
import type { SqlReader } from '~/lib/database/database';
import type { Runtime } from '~/lib/services/runtime';
import { isRecent } from '~/lib/time/isRecent';

import { HISTORY_DAY_COUNT, listSeriesStatuses, saveSeries } from './seriesStore';

export const MAX_CACHE_AGE_MS = HOUR_MS;
/** Engines fill in past days, most of all for a newly verified property. */
export const MAX_HISTORY_AGE_MS = 7 * DAY_MS;
/** For each engine, so that a slow engine does not hold up the others. */
export const MAX_CONCURRENT_REQUEST_COUNT = 6;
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

export function canRefreshLink(link: PropertyLinkWithStatus, tierState: TierState): boolean {
  return link.status === 'active' && !isSiteReadOnly(tierState, link.siteId);
}

export async function listRefreshableLinks(
  reader: SqlReader,
  siteId?: string
): Promise<PropertyLink[]> {
  const tierState = await readTierState(reader);
  return (await listPropertyLinks(reader, siteId)).filter((link) =>
    canRefreshLink(link, tierState)
  );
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

  const links = await listRefreshableLinks(database, siteId);
  const statuses = new Map(
    (await listSeriesStatuses(database)).map((status) => [getSeriesKey(status), status])
  );
  const nowMs = clock.getTimeMs();

  async function refreshIfDue(link: PropertyLink, limit: LimitFunction) {
    const status = statuses.get(getSeriesKey(link));
    const hasFailed = tasks.getState(getSearchTaskKey(link)).status === 'failed';
    if (!force && !hasFailed && isRecent(status?.fetchedAtMs, nowMs, MAX_CACHE_AGE_MS)) return;

    const isFullHistory =
      (force && siteId !== undefined) ||
      !isRecent(status?.historyFetchedAtMs, nowMs, MAX_HISTORY_AGE_MS);
    await tasks.run(getSearchTaskKey(link), ({ signal }) =>
      limit(() => refreshSeries(runtime, link, isFullHistory, signal))
    );
  }

  await Promise.all(
    ENGINES.flatMap((engine) => {
      const limit = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
      return links
        .filter((link) => link.engine === engine)
        .map((link) => refreshIfDue(link, limit));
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
