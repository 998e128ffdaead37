import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import type { Evidence } from '~/contracts/audit';
import { AUDIT_REASONS, type AuditReason } from '~/contracts/auditReasons';
import { describeEvidence, getPageLabel } from '~/lib/audit/evidenceText';
import { isOnPageCheck } from '~/lib/audit/findings';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';
import { getDisplayUrl, getFileName } from '~/lib/urls/displayUrl';

import { WebLink } from './WebLink';

interface EvidenceRowProps {
  reason: AuditReason;
  evidence: Evidence;
  onInspect?: (url: string) => void;
}

export function EvidenceRow({ reason, evidence, onInspect }: EvidenceRowProps) {
  const { t } = useTranslation('audit');
  const formatter = useFormatter();
  const { url, detail, excerpts, sourceUrl } = describeEvidence(t, formatter, reason, evidence);
  const isPage = isOnPageCheck(AUDIT_REASONS[reason].check) || reason === 'homeNoindex';
  const label = isPage || evidence.kind === 'link' ? getPageLabel(t, url) : getDisplayUrl(url);

  return (
    <View className="py-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <WebLink url={url} label={label} caption={detail} />
        </View>
        {isPage && onInspect && <InspectButton pageLabel={label} onPress={() => onInspect(url)} />}
      </View>
      {excerpts.length > 0 && (
        <View
          className={`mt-2 rounded-tile bg-background px-3 py-1 ${sourceUrl ? 'mb-0' : 'mb-1.5'}`}>
          {excerpts.map((excerpt, index) =>
            evidence.kind === 'images' ? (
              <WebLink key={index} url={excerpt} label={getFileName(excerpt)} variant="caption" />
            ) : (
              <Text key={index} variant="caption" className="py-1">
                {excerpt}
              </Text>
            )
          )}
        </View>
      )}
      {sourceUrl && (
        <WebLink
          url={sourceUrl}
          label={t('evidence.linkSource', { page: getPageLabel(t, sourceUrl) })}
          variant="caption"
        />
      )}
    </View>
  );
}

function InspectButton({ pageLabel, onPress }: { pageLabel: string; onPress: () => void }) {
  const { t } = useTranslation('audit');
  const isCompact = useIsCompactLayout();
  const props = { accessibilityLabel: t('pages.inspectNamed', { page: pageLabel }), onPress };
  return isCompact ? (
    <IconButton icon={ScanSearch} variant="secondary" {...props} />
  ) : (
    <Button label={t('pages.inspect')} variant="secondary" size="compact" {...props} />
  );
}
