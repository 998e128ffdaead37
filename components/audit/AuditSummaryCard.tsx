import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoreChange } from '~/components/runs/ScoreChange';
import { Card } from '~/components/ui/Card';
import { ScoreRing } from '~/components/ui/ScoreRing';
import { Text } from '~/components/ui/Text';
import type { AuditFinding, Severity } from '~/contracts/audit';
import type { AuditRun } from '~/lib/audit/auditRunStore';
import { sortFindings } from '~/lib/audit/findings';
import { summarizeFindings } from '~/lib/audit/findingText';
import { useLastUpdatedText } from '~/lib/i18n/useLastUpdatedText';
import type { ScorePoint } from '~/lib/runs/scorePoint';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

import { AuditRunControl } from './AuditRunControl';

const SEGMENT_CLASSES = {
  fail: 'bg-danger-mark',
  warn: 'bg-warning-mark',
  pass: 'bg-success-mark',
};

interface AuditSummaryCardProps {
  run: AuditRun;
  scores: readonly ScorePoint[];
}

export function AuditSummaryCard({ run, scores }: AuditSummaryCardProps) {
  const { t } = useTranslation('audit');
  const isCompact = useIsCompactLayout();
  const lastUpdatedText = useLastUpdatedText(run.ranAtMs);
  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-4">
        <ScoreRing score={run.score} size={isCompact ? 'medium' : 'large'} />
        <View className="flex-1 items-start gap-1">
          <Text variant="subheadline" role="heading">
            {summarizeFindings(t, run.findings)}
          </Text>
          <Text variant="caption" color="muted">
            {`${t('summary.pageCount', { count: run.pagesChecked })}\n${lastUpdatedText}`}
          </Text>
          <ScoreChange points={scores} />
        </View>
      </View>
      <SeverityBar findings={run.findings} />
      <AuditRunControl />
    </Card>
  );
}

/** One segment for each check, worst first. */
function SeverityBar({ findings }: { findings: readonly AuditFinding[] }) {
  const { t } = useTranslation('audit');
  const countFindings = (severity: Severity) =>
    findings.filter((finding) => finding.severity === severity).length;
  const counts = {
    fail: countFindings('fail'),
    warn: countFindings('warn'),
    pass: countFindings('pass'),
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('summary.severityCounts', counts)}
      className="flex-row gap-1">
      {sortFindings(findings).map(({ check, severity }) => (
        <View key={check} className={`h-2 flex-1 rounded-full ${SEGMENT_CLASSES[severity]}`} />
      ))}
    </View>
  );
}
