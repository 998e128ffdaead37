import pLimit, { type LimitFunction } from 'p-limit';

import { HOUR_MS } from '~/contracts/duration';
import { checkSslContract } from '~/contracts/ssl';
import { readTierState } from '~/lib/billing/assertAllowed';
import { isSiteReadOnly } from '~/lib/billing/limits';
import { detectSitePlatform } from '~/lib/platform/detectSitePlatform';
import type { Runtime } from '~/lib/services/runtime';
import type { Site } from '~/lib/sites/site';
import { listSiteIdsByDomain } from '~/lib/sites/siteStore';
import { isRecent } from '~/lib/time/isRecent';

import { listSslChecks, saveSslCheck } from './sslCheckStore';

const MIN_CHECK_INTERVAL_MS = HOUR_MS;
const MAX_CONCURRENT_CHECK_COUNT = 4;

type CheckedSite = Pick<Site, 'id' | 'domain'>;
type CheckRuntime = Pick<Runtime, 'backend' | 'clock' | 'database' | 'network' | 'tasks'>;

export function getSslTaskKey({ domain }: CheckedSite): string {
  return `ssl:${domain}`;
}

/**
 * Checks the certificate and availability of each site that is not read-only, at most once an hour
 * unless `force` is set, then detects its platform if that is still unknown. Only the server's
 * verdict is stored: an offline phone or a failed call leaves the previous check in place.
 */
export async function checkSites(
  runtime: CheckRuntime,
  sites: readonly CheckedSite[],
  { force = false } = {}
): Promise<void> {
  const { clock, database, network } = runtime;
  if (!network.isOnline()) return;

  const tierState = await readTierState(database);
  const checks = force ? [] : await listSslChecks(database);
  const nowMs = clock.getTimeMs();
  const recentSiteIds = new Set(
    checks
      .filter(({ checkedAtMs }) => isRecent(checkedAtMs, nowMs, MIN_CHECK_INTERVAL_MS))
      .map(({ siteId }) => siteId)
  );
  const dueSites = sites.filter(
    ({ id }) => !recentSiteIds.has(id) && !isSiteReadOnly(tierState, id)
  );

  const limit = pLimit(MAX_CONCURRENT_CHECK_COUNT);
  await Promise.all(dueSites.map((site) => checkSite(runtime, site, limit)));
}

/** The task starts at once and waits for `limit` inside, so that a second caller joins it. */
async function checkSite(runtime: CheckRuntime, site: CheckedSite, limit: LimitFunction) {
  const { backend, clock, database, tasks } = runtime;
  let isReachable = false;
  await tasks.run(getSslTaskKey(site), async ({ signal }) => {
    const input = { domain: site.domain };
    const result = await limit(() => backend.call(checkSslContract, input, { signal }));
    await database.runTransaction(async (transaction) => {
      for (const siteId of await listSiteIdsByDomain(transaction, site.domain)) {
        await saveSslCheck(transaction, siteId, result, clock.getTimeMs());
      }
    });
    isReachable = result.reachable;
  });
  if (isReachable) await limit(() => detectSitePlatform(runtime, site));
}
