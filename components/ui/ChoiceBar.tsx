import { useState, type ComponentProps } from 'react';
import { Pressable, View } from 'react-native';

import { ChoiceSheet } from './ChoiceSheet';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface ChoiceBarProps<Value extends string> extends Pick<
  ComponentProps<typeof ChoiceSheet<Value>>,
  'title' | 'options' | 'value' | 'onChange'
> {
  caption: string;
  icon: IconComponent;
}

/** The first row of a list's card: what the list holds, and a button that sorts or filters it. */
export function ChoiceBar<Value extends string>({
  caption,
  icon,
  ...sheetProps
}: ChoiceBarProps<Value>) {
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedTitle = sheetProps.options.find(({ value }) => value === sheetProps.value)?.title;

  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="caption" color="muted">
        {caption}
      </Text>
      <Pressable
        role="button"
        aria-label={`${sheetProps.title}: ${selectedTitle}`}
        onPress={() => setIsChoosing(true)}
        className="min-h-11 min-w-11 shrink flex-row items-center justify-end gap-1.5 active:opacity-60">
        <Icon icon={icon} size={14} color="accent" strokeWidth={2.6} />
        <Text variant="captionStrong" color="accent" className="shrink">
          {selectedTitle}
        </Text>
      </Pressable>
      <ChoiceSheet {...sheetProps} isOpen={isChoosing} onClose={() => setIsChoosing(false)} />
    </View>
  );
}
