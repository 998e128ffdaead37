import { router, useLocalSearchParams } from 'expo-router';

import { ScoreHistory } from '~/components/runs/ScoreHistory';
import { useSite } from '~/contexts/SiteContext';
import type { AuditHistory, AuditRun } from '~/lib/audit/auditRunStore';

import { AuditNotes } from './AuditNotes';
import { AuditSummaryCard } from './AuditSummaryCard';
import { AuditTools } from './AuditTools';
import { FindingGroups } from './FindingGroups';
import { FindingSheet } from './FindingSheet';

interface AuditResultsProps extends Omit<AuditHistory, 'latestRun'> {
  run: AuditRun;
}

export function AuditResults({ run, previousRun, scores }: AuditResultsProps) {
  const site = useSite();
  // The open finding is a route parameter, so that other screens can link to it.
  const { check } = useLocalSearchParams<{ check?: string }>();
  const closeSheet = () => router.setParams({ check: undefined });

  function inspectPage(url: string) {
    closeSheet();
    router.navigate({ pathname: `/sites/${site.id}/inspect`, params: { url } });
  }

  return (
    <>
      <AuditSummaryCard run={run} scores={scores} />
      <FindingGroups
        findings={run.findings}
        previousFindings={previousRun?.findings}
        onSelect={(selectedCheck) => router.setParams({ check: selectedCheck })}
      />
      <AuditNotes notes={run.notes} />
      <ScoreHistory points={scores} />
      <AuditTools run={run} />
      <FindingSheet
        run={run}
        finding={run.findings.find((finding) => finding.check === check) ?? null}
        onClose={closeSheet}
        onInspect={inspectPage}
      />
    </>
  );
}
