import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import { getDisplayDomain } from '~/lib/sites/parseDomain';
import { useTaskState } from '~/lib/tasks/useTaskState';

import type { ComparisonEntry } from './comparison';
import { getRowTarget, getRowTaskKey, retryRow, runRow, type RowProgress } from './runComparison';

/** The run state and the actions of one row of the current site's comparison. */
export function useComparisonRow(entry: ComparisonEntry) {
  const runtime = useRuntime();
  const target = getRowTarget(useSite(), entry);
  const taskKey = getRowTaskKey(target);
  return {
    domain: getDisplayDomain(entry.domain),
    state: useTaskState<RowProgress>(taskKey),
    run: () => void runRow(runtime, target),
    retry: () => void retryRow(runtime, target),
    cancel: () => runtime.tasks.cancel(taskKey),
  };
}
