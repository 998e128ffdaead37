import { useTranslation } from 'react-i18next';

import { Text } from '~/components/ui/Text';
import { useEntitlement } from '~/contexts/EntitlementContext';
import { FREE_LIMITS, getRemainingKeywordCount } from '~/lib/billing/limits';

interface KeywordLimitCaptionProps {
  trackedCount: number;
  addedCount: number;
}

/** Tells a free user about the limit before the Paywall does. */
export function KeywordLimitCaption({ trackedCount, addedCount }: KeywordLimitCaptionProps) {
  const { t } = useTranslation('keywords');
  if (useEntitlement().isPro) return null;

  const limit = FREE_LIMITS.keywordsPerSite;
  const remainingCount = getRemainingKeywordCount(trackedCount);
  const isOverLimit = remainingCount === 0 || addedCount > remainingCount;
  const limitText =
    remainingCount === 0 ? t('add.full', { limit }) : t('add.overLimit', { count: remainingCount });

  return (
    <Text variant="caption" color={isOverLimit ? 'warning' : 'muted'} className="mb-1 text-center">
      {isOverLimit ? limitText : t('add.usage', { usedCount: trackedCount, limit })}
    </Text>
  );
}
