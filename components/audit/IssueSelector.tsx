import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeparatedRows } from '~/components/ui/Card';
import { ChoiceRow } from '~/components/ui/ChoiceRow';
import type { AuditIssue } from '~/contracts/audit';
import { AUDIT_REASONS, type AuditReason } from '~/contracts/auditReasons';

import { SeverityTile } from './SeverityTile';

interface IssueSelectorProps {
  issues: readonly AuditIssue[];
  getTitle: (issue: AuditIssue) => string;
  value: AuditReason;
  onChange: (reason: AuditReason) => void;
}

/** Chooses which of several issues the sheet explains. */
export function IssueSelector({ issues, getTitle, value, onChange }: IssueSelectorProps) {
  const { t } = useTranslation('audit');
  return (
    <View
      role="radiogroup"
      aria-label={t('finding.problems')}
      className="rounded-2xl border border-border px-3.5">
      <SeparatedRows>
        {issues.map((issue) => (
          <ChoiceRow
            key={issue.reason}
            role="radio"
            leading={<SeverityTile severity={AUDIT_REASONS[issue.reason].severity} />}
            title={getTitle(issue)}
            isChecked={issue.reason === value}
            onPress={() => onChange(issue.reason)}
          />
        ))}
      </SeparatedRows>
    </View>
  );
}
