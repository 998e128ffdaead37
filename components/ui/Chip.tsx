import { Pressable, View } from 'react-native';

import { TONE_COLORS, type Tone } from '~/lib/theme/tone';
import { useColors } from '~/lib/theme/useColors';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  accessibilityLabel?: string;
  /** Makes the chip a button with a 44 pt target that takes no extra room. */
  onPress?: () => void;
}

/** In a column, wrap it in a row or an `items-start` view so that it does not stretch. */
export function Chip({ label, tone = 'neutral', icon, accessibilityLabel, onPress }: ChipProps) {
  const colors = useColors();
  const { text, fill } = TONE_COLORS[tone];
  const chip = (
    <View
      className="min-h-6 shrink flex-row items-center gap-1 rounded-full px-2 py-0.5"
      style={{ backgroundColor: colors[fill] }}>
      {icon && <Icon icon={icon} size={13} color={text} strokeWidth={2.6} />}
      <Text variant="captionStrong" color={text} className="shrink" aria-label={accessibilityLabel}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return chip;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      className="-my-2.5 min-h-11 min-w-11 shrink justify-center active:opacity-60">
      {chip}
    </Pressable>
  );
}
