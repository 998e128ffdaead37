import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Chip } from '~/components/ui/Chip';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import type { AuditFinding } from '~/contracts/audit';
import type { AuditReason } from '~/contracts/auditReasons';
import type { AuditRun } from '~/lib/audit/auditRunStore';
import { calculatePointGain, SEVERITY_TONES } from '~/lib/audit/findings';
import { describeCheckedCount, summarizeFinding, describeIssue } from '~/lib/audit/findingText';
import { useSendToDeveloper } from '~/lib/audit/useSendToDeveloper';

import { IssueDetails } from './IssueDetails';
import { IssueSelector } from './IssueSelector';
import { SEVERITY_ICONS } from './severityIcons';

interface FindingSheetProps {
  run: AuditRun;
  /** Null closes the sheet. */
  finding: AuditFinding | null;
  onClose: () => void;
  onInspect: (url: string) => void;
}

export function FindingSheet({ run, finding, onClose, onInspect }: FindingSheetProps) {
  const { t } = useTranslation('audit');
  const sendToDeveloper = useSendToDeveloper(run);
  const [selectedReason, setSelectedReason] = useState<AuditReason | null>(null);
  if (!finding) {
    return (
      <Sheet isOpen={false} onClose={onClose} title="">
        {null}
      </Sheet>
    );
  }

  const { check, severity, issues } = finding;
  const issue = issues.find(({ reason }) => reason === selectedReason) ?? issues[0];
  const hasSeveralIssues = issues.length > 1;
  const severityText = t(`severities.${severity}`);
  const badgeText = issue
    ? t('finding.worth', { severity: severityText, count: calculatePointGain(run.findings, check) })
    : severityText;
  const checkedCountText = describeCheckedCount(t, finding);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      badge={
        <Chip label={badgeText} icon={SEVERITY_ICONS[severity]} tone={SEVERITY_TONES[severity]} />
      }
      title={hasSeveralIssues ? t(`checks.${check}.name`) : summarizeFinding(t, finding)}
      footer={
        issue && (
          <Button label={t('share.send')} icon={Send} onPress={() => sendToDeveloper(issues)} />
        )
      }>
      {issue && hasSeveralIssues && (
        <IssueSelector
          issues={issues}
          getTitle={(item) => describeIssue(t, item).headline}
          value={issue.reason}
          onChange={setSelectedReason}
        />
      )}
      {issue ? (
        <IssueDetails issue={issue} pages={run.pages} onInspect={onInspect} />
      ) : (
        <Text color="muted">{t(`checks.${check}.about`)}</Text>
      )}
      {checkedCountText && (
        <Text variant="caption" color="muted">
          {checkedCountText}
        </Text>
      )}
    </Sheet>
  );
}
