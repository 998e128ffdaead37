import { auditSiteContract, type AuditProgress } from '~/contracts/audit';
import {
  assertTargetAllowed,
  getTargetKey,
  listRunOwners,
  type RunTarget,
} from '~/lib/runs/runTarget';
import type { Runtime } from '~/lib/services/runtime';
import { setDetectedPlatform } from '~/lib/sites/siteStore';
import type { TaskState } from '~/lib/tasks/taskStore';

import { insertAuditRun } from './auditRunStore';

export function getAuditTaskKey(target: RunTarget): string {
  return `audit:${getTargetKey(target)}`;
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

    await database.runTransaction(async (transaction) => {
      for (const owner of await listRunOwners(transaction, target)) {
        await insertAuditRun(transaction, owner, result, clock.getTimeMs());
      }
    });
    if (!competitor) await setDetectedPlatform(runtime, site, result.platform);
  });
}
