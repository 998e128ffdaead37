import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { SeparatedRows } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';
import type { AuditIssue } from '~/contracts/audit';

import { EvidenceRow } from './EvidenceRow';

/** Few enough that the fix steps below stay within reach. */
const COLLAPSED_ROW_COUNT = 2;

interface EvidenceListProps {
  issue: AuditIssue;
  onInspect?: (url: string) => void;
}

export function EvidenceList({ issue, onInspect }: EvidenceListProps) {
  const { t } = useTranslation('audit');
  const [isExpanded, setIsExpanded] = useState(false);
  const { reason, evidence, totalCount } = issue;
  const isCollapsed = !isExpanded && evidence.length > COLLAPSED_ROW_COUNT + 1;
  const unlistedCount = totalCount - evidence.length;

  return (
    <View className="rounded-2xl border border-border px-3.5">
      <SeparatedRows>
        {(isCollapsed ? evidence.slice(0, COLLAPSED_ROW_COUNT) : evidence).map((item, index) => (
          <EvidenceRow key={index} reason={reason} evidence={item} onInspect={onInspect} />
        ))}
        {isCollapsed && (
          <Button
            label={t('finding.showAll', { count: evidence.length })}
            variant="link"
            size="compact"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {!isCollapsed && unlistedCount > 0 && (
          <Text variant="caption" color="muted" className="py-3">
            {t('finding.notListed', { count: unlistedCount })}
          </Text>
        )}
      </SeparatedRows>
    </View>
  );
}
