import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import type { AuditProgress } from '~/contracts/audit';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { useTaskState } from '~/lib/tasks/useTaskState';

import { readAuditHistory, type AuditHistory } from './auditRunStore';
import { getAuditTaskKey, runAudit } from './runAudit';

/** The current site's runs; undefined until they are read. */
export function useAuditHistory(): AuditHistory | undefined {
  const { id } = useSite();
  return useDatabaseQuery(['auditHistory', id], (database) => readAuditHistory(database, id));
}

export function useAuditTask() {
  const runtime = useRuntime();
  const target = { site: useSite() };
  const taskKey = getAuditTaskKey(target);
  return {
    state: useTaskState<AuditProgress>(taskKey),
    start: () => void runAudit(runtime, target),
    cancel: () => runtime.tasks.cancel(taskKey),
  };
}
