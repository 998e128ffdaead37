import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { useSite } from '~/contexts/SiteContext';
import type { AuditIssue, AuditPage } from '~/contracts/audit';
import { AUDIT_REASONS } from '~/contracts/auditReasons';
import { describeIssue } from '~/lib/audit/findingText';
import { getFix } from '~/lib/audit/fixes';

import { EvidenceList } from './EvidenceList';
import { InstructionList } from './InstructionList';
import { SearchPreview } from './SearchPreview';

interface IssueDetailsProps {
  issue: AuditIssue;
  pages: readonly AuditPage[];
  onInspect?: (url: string) => void;
}

/** Why the issue matters, what shows it, and the steps for the site's platform. */
export function IssueDetails({ issue, pages, onInspect }: IssueDetailsProps) {
  const { t } = useTranslation('audit');
  const { platform } = useSite();
  const { check } = AUDIT_REASONS[issue.reason];
  const previewPage =
    check === 'title' || check === 'meta'
      ? pages.find(({ url }) => url === issue.evidence[0]?.url)
      : undefined;
  const evidenceList = <EvidenceList key={issue.reason} issue={issue} onInspect={onInspect} />;

  // With a preview to show the problem, the list of pages can wait until after the steps.
  return (
    <View className="gap-4">
      <Text color="muted">{describeIssue(t, issue).why}</Text>
      {previewPage ? <SearchPreview page={previewPage} /> : evidenceList}
      <InstructionList {...getFix(t, issue.reason, platform)} />
      {previewPage && (
        <View className="gap-3">
          <Text variant="title" role="heading">
            {t('finding.affectedPages')}
          </Text>
          {evidenceList}
        </View>
      )}
    </View>
  );
}
