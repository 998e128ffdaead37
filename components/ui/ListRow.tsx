import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: TextColor;
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  /** A value, a chip or, on a row without `onPress`, a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      {/* `trailing` wraps under the text when it would leave the text too narrow to read. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="min-w-20 flex-1">
          <Text variant="label" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
