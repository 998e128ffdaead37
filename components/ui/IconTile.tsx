import { View } from 'react-native';

import { TONE_COLORS, type Tone } from '~/lib/theme/tone';
import { useColors } from '~/lib/theme/useColors';

import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: 'small' | 'large';
}

export function IconTile({ icon, tone = 'accent', size = 'small' }: IconTileProps) {
  const colors = useColors();
  const { text, fill } = TONE_COLORS[tone];
  const sizeClassName = size === 'large' ? 'h-16 w-16 rounded-card' : 'h-9 w-9 rounded-tile';
  return (
    <View
      className={`items-center justify-center ${sizeClassName}`}
      style={{ backgroundColor: colors[fill] }}>
      <Icon icon={icon} size={size === 'large' ? 30 : 18} color={text} strokeWidth={2.2} />
    </View>
  );
}
