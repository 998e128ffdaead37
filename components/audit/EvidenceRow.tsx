import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import type { Evidence } from '~/contracts/audit';
import { AUDIT_REASONS, type AuditReason } from '~/contracts/auditReasons';
import { describeEvidence, getPageLabel } from '~/lib/audit/evidenceText';
import { isOnPageCheck } from '~/lib/audit/findings';
import { getFileName } from '~/lib/audit/pageUrl';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { getDisplayUrl } from '~/lib/inspection/inspectionUrl';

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
    <View className="py-1.5">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="min-w-36 flex-1">
          <WebLink url={url} label={label} caption={detail} />
        </View>
        {isPage && onInspect && (
          <Button
            label={t('pages.inspect')}
            accessibilityLabel={t('pages.inspectNamed', { page: label })}
            variant="secondary"
            size="compact"
            onPress={() => onInspect(url)}
          />
        )}
      </View>
      {excerpts.length > 0 && (
        <View
          className={`mt-1 rounded-tile bg-background px-3 py-1 ${sourceUrl ? 'mb-0' : 'mb-2'}`}>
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
