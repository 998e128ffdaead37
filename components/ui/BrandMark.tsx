import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '~/lib/theme/tokens';

/** The mark keeps its colours in both themes, like the app icon. */
export function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={LIGHT_COLORS.foreground} />
      <Path
        d="M21 69 40 47 54 59 75 33"
        fill="none"
        stroke={LIGHT_COLORS.brand}
        strokeWidth={10}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={75} cy={33} r={9.5} fill={LIGHT_COLORS.surface} />
    </Svg>
  );
}
