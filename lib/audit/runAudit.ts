import { auditSiteContract, type AuditProgress } from '~/contracts/audit';
import { assertTargetAllowed, isTargetCurrent, type RunTarget } from '~/lib/competitors/runTarget';
import type { Runtime } from '~/lib/services/runtime';
import { setDetectedPlatform } from '~/lib/sites/siteStore';
import type { TaskState } from '~/lib/tasks/taskStore';

import { insertAuditRun } from './auditRunStore';

export function getAuditTaskKey({ site, competitor }: RunTarget): string {
  const { id, domain } = competitor ?? site;
  return `audit:${id}:${domain}`;
}

/** Audits the target as a task whose progress is `AuditProgress`. A failure stores nothing. */
export function runAudit(
  runtime: Pick<Runtime, 'backend' | 'clock' | 'database' | 'tasks'>,
  target: RunTarget
): Promise<TaskState> {
  const { backend, clock, database, tasks } = runtime;
  const { site, competitor } = target;

  return tasks.run<AuditProgress>(getAuditTaskKey(target), async ({ signal, reportProgress }) => {
    await assertTargetAllowed(database, target);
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
