import { z } from 'zod';

import { getPreviousRange } from '~/contracts/calendarDay';

import { fetchLastCompleteDay } from '../dailySeries';
import { createProperty } from '../rowValues';
import type { AdapterOptions, QueryWindow, SearchAdapter } from '../searchAdapter';
import { getDayInTimeZone, getKeywordRange } from '../windows';
import { fetchHistory, fetchPopularQueries } from './searchQueries';
import { createYandexClient } from './yandexClient';

const TIME_ZONE = 'Europe/Moscow';
/** Undocumented; about fifteen months are reported. */
const RETENTION_DAY_COUNT = 420;

const mirrorSchema = z.object({ host_id: z.string(), verified: z.boolean().nullish() });
const hostListSchema = z.object({
  hosts: z.array(
    mirrorSchema.extend({ ascii_host_url: z.string(), main_mirror: mirrorSchema.nullish() })
  ),
});

export function createYandexAdapter(accessToken: string, options: AdapterOptions): SearchAdapter {
  const client = createYandexClient(accessToken, options);

  async function fetchCurrentWindow(hostId: string): Promise<QueryWindow> {
    const range = getKeywordRange(await fetchLastCompleteDay(adapter, hostId));
    return fetchPopularQueries(client, hostId, range);
  }

  const adapter: SearchAdapter = {
    today: getDayInTimeZone(options.nowMs, TIME_ZONE),
    retentionDayCount: RETENTION_DAY_COUNT,
    isApproximate: true,
    positionInterval: null,

    async listProperties() {
      const hostList = await client('/hosts', hostListSchema);
      const verifiedHosts = hostList?.hosts.filter((host) => host.verified) ?? [];
      const verifiedIds = new Set(verifiedHosts.map((host) => host.host_id));
      // Yandex attributes traffic to the main mirror, so a secondary one would show zeros.
      return verifiedHosts
        .filter(({ host_id: id, main_mirror: mirror }) => {
          return !mirror || mirror.host_id === id || !verifiedIds.has(mirror.host_id);
        })
        .flatMap((host) => createProperty(host.host_id, 'prefix', host.ascii_host_url) ?? []);
    },

    async fetchDailyRows(hostId, range) {
      return { rows: await fetchHistory(client, hostId, range), firstIncompleteDay: null };
    },

    async fetchKeywordWindows(hostId) {
      const current = await fetchCurrentWindow(hostId);
      const { startDay, endDay } = getPreviousRange(current.range);
      const previous = await fetchPopularQueries(client, hostId, { startDay, endDay });
      const isComparable = previous.range.startDay === startDay && previous.range.endDay === endDay;
      return { current, previous: isComparable ? previous : null };
    },

    fetchTopQueryWindow: fetchCurrentWindow,
  };
  return adapter;
}
