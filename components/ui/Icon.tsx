import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '~/lib/theme/tokens';
import { useColors } from '~/lib/theme/useColors';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export function Icon({ icon: Glyph, size = 20, color = 'foreground', strokeWidth = 2 }: IconProps) {
  const colors = useColors();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
}
