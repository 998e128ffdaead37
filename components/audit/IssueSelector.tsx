import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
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
    <View role="radiogroup" aria-label={t('finding.problems')} className="gap-2">
      {issues.map((issue) => {
        const isSelected = issue.reason === value;
        return (
          // Not a `ChoiceRow`: its check mark would read as "this problem is fixed".
          <Pressable
            key={issue.reason}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(issue.reason)}
            className={`flex-row items-center gap-3 rounded-2xl border-2 p-2 pr-3 active:opacity-60 ${isSelected ? 'border-foreground' : 'border-border'}`}>
            <SeverityTile severity={AUDIT_REASONS[issue.reason].severity} />
            <Text variant={isSelected ? 'strong' : 'body'} className="flex-1">
              {getTitle(issue)}
            </Text>
            <Icon icon={isSelected ? ChevronDown : ChevronRight} size={18} color="muted" />
          </Pressable>
        );
      })}
    </View>
  );
}
