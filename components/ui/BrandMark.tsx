import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from '~/lib/theme/brandMark';
import { LIGHT_COLORS } from '~/lib/theme/tokens';

/** The mark keeps its colours in both themes, like the app icon. */
export function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={BRAND_MARK.cornerRadius} fill={LIGHT_COLORS.foreground} />
      <Path
        d={BRAND_MARK.linePath}
        fill="none"
        stroke={LIGHT_COLORS.brand}
        strokeWidth={BRAND_MARK.lineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...BRAND_MARK.dot} fill={LIGHT_COLORS.surface} />
    </Svg>
  );
}
