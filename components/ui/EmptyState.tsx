import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '~/lib/theme/tone';

import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <Card className="gap-3">
      <View className="items-center gap-2 px-2 py-3">
        <IconTile icon={icon} tone={tone} size="large" />
        <Text variant="subheadline" role="heading" className="mt-2 text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children ? <View className="gap-2">{children}</View> : null}
    </Card>
  );
}
