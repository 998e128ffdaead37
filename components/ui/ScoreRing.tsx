import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getScoreTone, TONE_COLORS } from '~/lib/theme/tone';
import { useColors } from '~/lib/theme/useColors';

import { Text } from './Text';

const SIZES = {
  small: { diameter: 38, strokeWidth: 4, variant: 'captionStrong' },
  medium: { diameter: 88, strokeWidth: 9, variant: 'headline' },
  large: { diameter: 104, strokeWidth: 10, variant: 'display' },
} as const;

interface ScoreRingProps {
  /** 0–100. Null draws an empty ring with a dash. */
  score: number | null;
  size?: keyof typeof SIZES;
}

export function ScoreRing({ score, size = 'large' }: ScoreRingProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { diameter, strokeWidth, variant } = SIZES[size];
  const tone = TONE_COLORS[score === null ? 'neutral' : getScoreTone(score)];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('noScore') : t('scoreOutOf100', { score })}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}>
      <View className="absolute inset-0 -rotate-90">
        <Svg width={diameter} height={diameter}>
          <Circle {...ring} stroke={colors[score === null ? 'border' : tone.fill]} />
          {score !== null && score > 0 && (
            <Circle
              {...ring}
              stroke={colors[tone.mark]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant={variant}
        color={score === null ? 'muted' : 'foreground'}
        allowFontScaling={false}>
        {score ?? '–'}
      </Text>
    </View>
  );
}
