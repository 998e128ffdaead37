import { AuditIntroduction } from '~/components/audit/AuditIntroduction';
import { AuditResults } from '~/components/audit/AuditResults';
import { AuditSkeleton } from '~/components/audit/AuditSkeleton';
import { RunNotice } from '~/components/sites/RunNotice';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { Hero } from '~/components/ui/Hero';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { useAuditHistory, useAuditTask } from '~/lib/audit/useAudit';
import { useRunBlocker } from '~/lib/tasks/useRunBlocker';

export default function AuditScreen() {
  const history = useAuditHistory();
  const { state, start } = useAuditTask();
  const isRunBlocked = useRunBlocker() !== null;

  return (
    <ScrollBody
      hero={
        <Hero overlap={110}>
          <RunNotice />
          {state.status === 'failed' && !isRunBlocked && (
            <ErrorBanner errorCode={state.errorCode} onRetry={start} />
          )}
        </Hero>
      }>
      {!history && <AuditSkeleton />}
      {history?.latestRun === null && <AuditIntroduction />}
      {history?.latestRun && (
        <AuditResults
          run={history.latestRun}
          previousRun={history.previousRun}
          scores={history.scores}
        />
      )}
    </ScrollBody>
  );
}
