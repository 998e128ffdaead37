import { auditSiteContract, type AuditProgress } from '~/contracts/audit';
import { assertAllowed } from '~/lib/billing/assertAllowed';
import { findCompetitor, type Competitor } from '~/lib/competitors/competitorStore';
import type { SqlReader } from '~/lib/database/database';
import type { Runtime } from '~/lib/services/runtime';
import type { Site } from '~/lib/sites/site';
import { isSiteCurrent, setDetectedPlatform } from '~/lib/sites/siteStore';
import type { TaskState } from '~/lib/tasks/taskStore';

import { insertAuditRun } from './auditRunStore';

/** The site itself, or one of its competitors. */
export interface AuditTarget {
  site: Pick<Site, 'id' | 'domain'>;
  competitor?: Pick<Competitor, 'id' | 'domain'>;
}

export function getAuditTaskKey({ site, competitor }: AuditTarget): string {
  const { id, domain } = competitor ?? site;
  return `audit:${id}:${domain}`;
}

/** Audits the target as a task whose progress is `AuditProgress`. A failure stores nothing. */
export function runAudit(
  runtime: Pick<Runtime, 'backend' | 'clock' | 'database' | 'tasks'>,
  target: AuditTarget
): Promise<TaskState> {
  const { backend, clock, database, tasks } = runtime;
  const { site, competitor } = target;

  return tasks.run<AuditProgress>(getAuditTaskKey(target), async ({ signal, reportProgress }) => {
    await assertAllowed(
      database,
      competitor ? { type: 'useCompetitors' } : { type: 'useSite', siteId: site.id }
    );
    const { domain } = competitor ?? site;
    const options = { signal, onProgress: reportProgress };
    const result = await backend.call(auditSiteContract, { domain }, options);

    if (!competitor) await setDetectedPlatform(runtime, site, result.platform);
    await database.runTransaction(async (transaction) => {
      if (!(await isTargetCurrent(transaction, target))) return;
      const owner = { siteId: site.id, competitorId: competitor?.id ?? null };
      await insertAuditRun(transaction, owner, result, clock.getTimeMs());
    });
  });
}

async function isTargetCurrent(reader: SqlReader, { site, competitor }: AuditTarget) {
  if (!competitor) return isSiteCurrent(reader, site);
  return (await findCompetitor(reader, competitor.id))?.siteId === site.id;
}
