import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import type { AuditPage } from '~/contracts/audit';
import type { AuditReason } from '~/contracts/auditReasons';
import type { AuditRun } from '~/lib/audit/auditRunStore';
import { getPageLabel } from '~/lib/audit/evidenceText';
import { getReasonLabel, summarizePage } from '~/lib/audit/findingText';
import { listPageIssues } from '~/lib/audit/pages';
import { truncateSnippet } from '~/lib/audit/snippet';
import { useSendToDeveloper } from '~/lib/audit/useSendToDeveloper';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';
import { useOpenWebUrl } from '~/lib/urls/useOpenWebUrl';

import { IssueDetails } from './IssueDetails';
import { IssueSelector } from './IssueSelector';
import { SearchPreview } from './SearchPreview';

const MAX_TITLE_LENGTH = 60;

interface PageSheetProps {
  run: AuditRun;
  page: AuditPage;
  isOpen: boolean;
  onClose: () => void;
  onInspect: (url: string) => void;
}

export function PageSheet({ run, page, isOpen, onClose, onInspect }: PageSheetProps) {
  const { t } = useTranslation('audit');
  const isCompact = useIsCompactLayout();
  const openWebUrl = useOpenWebUrl();
  const sendToDeveloper = useSendToDeveloper(run);
  const [selectedReason, setSelectedReason] = useState<AuditReason | null>(null);
  const issues = listPageIssues(run, page);
  const issue = issues.find(({ reason }) => reason === selectedReason) ?? issues[0];

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={truncateSnippet(getPageLabel(t, page.url), MAX_TITLE_LENGTH)}
      footer={
        issue && (
          <Button label={t('share.send')} icon={Send} onPress={() => sendToDeveloper(issues)} />
        )
      }>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('pages.open')}
          icon={isCompact ? undefined : ArrowUpRight}
          variant="secondary"
          size="compact"
          onPress={() => openWebUrl(page.url)}
        />
        <Button
          label={t('pages.inspect')}
          icon={isCompact ? undefined : ScanSearch}
          variant="secondary"
          size="compact"
          onPress={() => onInspect(page.url)}
        />
      </View>
      {issue && issues.length > 1 ? (
        <IssueSelector
          issues={issues}
          getTitle={({ reason }) => getReasonLabel(t, reason)}
          value={issue.reason}
          onChange={setSelectedReason}
        />
      ) : (
        <Text variant="title" className="mt-1">
          {summarizePage(t, page)}
        </Text>
      )}
      {issue && <IssueDetails issue={issue} pages={[page]} />}
      {!issue && page.state === 'checked' && <SearchPreview page={page} />}
    </Sheet>
  );
}
