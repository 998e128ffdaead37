import { View } from 'react-native';

import { SeparatedRows } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';
import { RATINGS, type Rating } from '~/lib/speed/thresholds';

import { RatingChip } from './RatingChip';

/** The range of values that each rating stands for. */
export function RatingLegend({ ranges }: { ranges: Record<Rating, string> }) {
  return (
    <View className="rounded-2xl border border-border px-3">
      <SeparatedRows>
        {RATINGS.map((rating) => (
          <View key={rating} className="flex-row items-center justify-between gap-3 py-2.5">
            <RatingChip rating={rating} />
            <Text variant="label" className="shrink text-right">
              {ranges[rating]}
            </Text>
          </View>
        ))}
      </SeparatedRows>
    </View>
  );
}
