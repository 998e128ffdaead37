import { assertAllowed } from '~/lib/billing/assertAllowed';
import { findCompetitor, type Competitor } from '~/lib/competitors/competitorStore';
import type { SqlReader } from '~/lib/database/database';
import type { Site } from '~/lib/sites/site';
import { listSiteIdsByDomain } from '~/lib/sites/siteStore';

/** What an audit or a speed test runs on: the site itself, or one of its competitors. */
export interface RunTarget {
  site: Pick<Site, 'id' | 'domain'>;
  competitor?: Pick<Competitor, 'id' | 'domain'>;
}

/** Whose run it is: a site's own, or that of one of its competitors. */
export interface RunOwner {
  siteId: string;
  competitorId: string | null;
}

/** Identifies the target in a task key. It omits the site's id, which sync can change during a run. */
export function getTargetKey({ site, competitor }: RunTarget): string {
  return competitor?.id ?? site.domain;
}

export function assertTargetAllowed(reader: SqlReader, { site, competitor }: RunTarget) {
  return assertAllowed(
    reader,
    competitor ? { type: 'useCompetitors' } : { type: 'useSite', siteId: site.id }
  );
}

/** Whom a result for the target belongs to now: nobody once it was deleted or its domain changed. */
export async function listRunOwners(
  reader: SqlReader,
  { site, competitor }: RunTarget
): Promise<RunOwner[]> {
  if (competitor) {
    const storedCompetitor = await findCompetitor(reader, competitor.id);
    return storedCompetitor
      ? [{ siteId: storedCompetitor.siteId, competitorId: competitor.id }]
      : [];
  }
  const siteIds = await listSiteIdsByDomain(reader, site.domain);
  return siteIds.map((siteId) => ({ siteId, competitorId: null }));
}
