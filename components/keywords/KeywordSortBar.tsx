import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ChoiceSheet } from '~/components/ui/ChoiceSheet';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { KEYWORD_SORT_ORDERS, type KeywordSortOrder } from '~/lib/keywords/sortKeywords';

interface KeywordSortBarProps {
  keywordCount: number;
  sortOrder: KeywordSortOrder;
  onChange: (sortOrder: KeywordSortOrder) => void;
}

export function KeywordSortBar({ keywordCount, sortOrder, onChange }: KeywordSortBarProps) {
  const { t } = useTranslation('keywords');
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="caption" color="muted">
        {t('keywordCount', { count: keywordCount })}
      </Text>
      <Pressable
        role="button"
        aria-label={t('sort.button', { order: t(`sort.${sortOrder}`) })}
        onPress={() => setIsChoosing(true)}
        className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60">
        <Icon icon={ArrowUpDown} size={14} color="accent" strokeWidth={2.6} />
        <Text variant="captionStrong" color="accent" className="shrink">
          {t(`sort.${sortOrder}`)}
        </Text>
      </Pressable>
      <ChoiceSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('sort.title')}
        options={KEYWORD_SORT_ORDERS.map((value) => ({ value, title: t(`sort.${value}`) }))}
        value={sortOrder}
        onChange={onChange}
      />
    </View>
  );
}
