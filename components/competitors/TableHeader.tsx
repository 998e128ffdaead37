import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { SortOrder } from '~/lib/competitors/comparison';

export const SCORE_COLUMN_CLASSES = { speed: 'w-12', audit: 'w-16' };

const COLUMNS = [
  { column: 'rank', className: 'flex-1' },
  { column: 'speed', className: `${SCORE_COLUMN_CLASSES.speed} justify-center` },
  { column: 'audit', className: `${SCORE_COLUMN_CLASSES.audit} justify-center` },
] as const;

interface TableHeaderProps {
  sortOrder: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export function TableHeader({ sortOrder, onChange }: TableHeaderProps) {
  const { t } = useTranslation('competitors');
  const { isBestFirst } = sortOrder;
  const directionText = t(isBestFirst ? 'table.bestFirst' : 'table.worstFirst');
  return (
    <View className="mx-4 flex-row rounded-t-card border-b border-border bg-surface pl-4 pr-1.5">
      {COLUMNS.map(({ column, className }) => {
        const isSorted = column === sortOrder.column;
        const label = t('table.sortBy', { column: t(`table.${column}`) });
        return (
          <Pressable
            key={column}
            role="button"
            aria-label={isSorted ? `${label}, ${directionText}` : label}
            onPress={() => onChange({ column, isBestFirst: !isSorted || !isBestFirst })}
            className={`min-h-12 flex-row items-center gap-0.5 active:opacity-60 ${className}`}>
            <Text
              variant={isSorted ? 'captionStrong' : 'caption'}
              color={isSorted ? 'foreground' : 'muted'}
              allowFontScaling={false}>
              {t(`table.${column}`)}
            </Text>
            {isSorted && (
              <Icon icon={isBestFirst ? ChevronDown : ChevronUp} size={12} strokeWidth={3} />
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
