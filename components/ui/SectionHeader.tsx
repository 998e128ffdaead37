import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  description?: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, description, trailing }: SectionHeaderProps) {
  return (
    <View className="-mb-1 mt-2 flex-row items-center gap-3 px-1">
      <View className="flex-1">
        <Text variant="title" role="heading">
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
