import { View } from 'react-native';

import type { SpeedMetric } from '~/contracts/speed';
import { getBarPosition, rateMetric, RATING_TONES, RATINGS } from '~/lib/speed/thresholds';
import { TONE_COLORS } from '~/lib/theme/tone';
import { useColors } from '~/lib/theme/useColors';

interface ThresholdBarProps {
  metric: SpeedMetric;
  value: number;
}

/** The good, needs-work and poor bands, with a marker at `value`. */
export function ThresholdBar({ metric, value }: ThresholdBarProps) {
  const colors = useColors();
  const activeRating = rateMetric(metric, value);
  return (
    <View aria-hidden className="h-3.5 flex-row items-center gap-[3px]">
      {RATINGS.map((rating) => {
        const { mark, fill } = TONE_COLORS[RATING_TONES[rating]];
        const bandColor = rating === activeRating ? mark : fill;
        return (
          <View
            key={rating}
            className="h-1.5 flex-1 rounded-full"
            style={{ backgroundColor: colors[bandColor] }}
          />
        );
      })}
      <View
        className="absolute top-0 -ml-[7px] h-3.5 w-3.5 rounded-full border-2 border-surface bg-foreground"
        // The bounds keep the marker inside the bar's ends.
        style={{ left: `${Math.min(98.5, Math.max(1.5, getBarPosition(metric, value) * 100))}%` }}
      />
    </View>
  );
}
