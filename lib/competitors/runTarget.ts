import { assertAllowed } from '~/lib/billing/assertAllowed';
import type { SqlReader } from '~/lib/database/database';
import type { Site } from '~/lib/sites/site';
import { isSiteCurrent } from '~/lib/sites/siteStore';

import { findCompetitor, type Competitor } from './competitorStore';

/** What an audit or a speed test runs on: the site itself, or one of its competitors. */
export interface RunTarget {
  site: Pick<Site, 'id' | 'domain'>;
  competitor?: Pick<Competitor, 'id' | 'domain'>;
}

export function assertTargetAllowed(reader: SqlReader, { site, competitor }: RunTarget) {
  return assertAllowed(
    reader,
    competitor ? { type: 'useCompetitors' } : { type: 'useSite', siteId: site.id }
  );
}

/** False once the target was deleted or its domain changed; its result is then dropped. */
export async function isTargetCurrent(reader: SqlReader, { site, competitor }: RunTarget) {
  if (!competitor) return isSiteCurrent(reader, site);
  return (await findCompetitor(reader, competitor.id))?.siteId === site.id;
}
