import { HOUR_MS } from '~/contracts/duration';
import { getInsightsContract, type ComparedRanges } from '~/contracts/insights';
import { findActiveLink } from '~/lib/connections/activeLink';
import { callWithGoogleCredentials } from '~/lib/connections/callWithCredentials';
import type { Runtime } from '~/lib/services/runtime';
import type { TaskState } from '~/lib/tasks/taskStore';
import { isRecent } from '~/lib/time/isRecent';

import { findInsights, saveInsights, type InsightsPeriod } from './insightsStore';

/** Google publishes once a day, and a refresh costs nine requests of the property's load quota. */
const MAX_INSIGHTS_AGE_MS = 3 * HOUR_MS;

interface RefreshOptions {
  force?: boolean;
  /** Fetches the `month` period for these ranges, instead of the `recent` one. */
  monthRanges?: ComparedRanges;
}

export function getInsightsTaskKey(siteId: string, period: InsightsPeriod): string {
  return `insights:${siteId}:${period}`;
}

/** Does nothing while the stored insights are current, or without an active Google link. */
export function refreshInsights(
  runtime: Runtime,
  siteId: string,
  { force = false, monthRanges }: RefreshOptions = {}
): Promise<TaskState> {
  const { backend, clock, database, tasks } = runtime;
  const period = monthRanges ? 'month' : 'recent';
  const findLink = () => findActiveLink(database, { siteId, engine: 'google' });

  async function fetchIfDue(signal: AbortSignal): Promise<void> {
    const link = await findLink();
    const stored = await findInsights(database, siteId, period);
    const isCurrent =
      stored !== null &&
      isRecent(stored.fetchedAtMs, clock.getTimeMs(), MAX_INSIGHTS_AGE_MS) &&
      (!monthRanges || monthRanges.current.endDay === stored.ranges.current.endDay);
    if (!link || (isCurrent && !force)) return;

    const insights = await callWithGoogleCredentials(runtime, link, (credentials) => {
      const input = { credentials, propertyId: link.propertyId, ranges: monthRanges };
      return backend.call(getInsightsContract, input, { signal });
    });
    await database.runTransaction((transaction) =>
      saveInsights(transaction, link, period, { ...insights, fetchedAtMs: clock.getTimeMs() })
    );
    // The refresh for a property that was linked meanwhile has joined this task.
    if ((await findLink())?.propertyId !== link.propertyId) await fetchIfDue(signal);
  }

  return tasks.run(getInsightsTaskKey(siteId, period), ({ signal }) => fetchIfDue(signal));
}
