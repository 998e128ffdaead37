import { listComparisonAuditSummaries } from '~/lib/audit/auditRunStore';
import type { SqlReader } from '~/lib/database/database';
import type { RunTarget } from '~/lib/runs/runTarget';
import { listLatestSpeedRuns } from '~/lib/speed/speedRunStore';

import { COMPARED_STRATEGY, rankEntries, type ComparisonRow } from './comparison';
import { listCompetitors } from './competitorStore';

/** The site first, then its competitors in the order they were added. */
export async function readComparison(
  reader: SqlReader,
  site: RunTarget['site']
): Promise<ComparisonRow[]> {
  const competitors = await listCompetitors(reader, site.id);
  const speedRuns = await listLatestSpeedRuns(reader, site.id, COMPARED_STRATEGY);
  const audits = await listComparisonAuditSummaries(reader, site.id);
  const speedRunsById = new Map(speedRuns.map((run) => [run.competitorId, run]));
  const auditsById = new Map(audits.map((audit) => [audit.competitorId, audit]));

  return rankEntries(
    [{ id: null, domain: site.domain }, ...competitors].map(({ id, domain }) => ({
      competitorId: id,
      domain,
      speed: speedRunsById.get(id) ?? null,
      audit: auditsById.get(id) ?? null,
    }))
  );
}
