import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '~/components/ui/Text';
import type { SpeedMetric } from '~/contracts/speed';
import { rateMetric } from '~/lib/speed/thresholds';
import { useSpeedText } from '~/lib/speed/useSpeedText';

import { RatingChip } from './RatingChip';
import { ThresholdBar } from './ThresholdBar';

export interface Measurement {
  source: 'lab' | 'field';
  metric: SpeedMetric;
  value: number | null;
}

interface MetricRowProps {
  measurement: Measurement;
  onPress: (measurement: Measurement) => void;
}

export function MetricRow({ measurement, onPress }: MetricRowProps) {
  const { t } = useTranslation('speed');
  const { formatMetric, describeMetric } = useSpeedText();
  const { source, metric, value } = measurement;
  const name = t(`metric.${metric}.name`);
  const acronym = t(`metric.${metric}.acronym`);
  const rating = value === null ? null : rateMetric(metric, value);
  const missingText = t(source === 'lab' ? 'notMeasured' : 'field.noData');
  const valueText = value === null ? missingText : formatMetric(metric, value);
  const ratingText = rating ? `, ${t(`rating.${rating}`)}` : '';

  return (
    <Pressable
      role="button"
      aria-label={`${name} (${acronym}): ${valueText}${ratingText}`}
      accessibilityHint={t('sheet.hint')}
      onPress={() => onPress(measurement)}
      className="min-h-12 justify-center gap-1.5 py-3 active:opacity-60">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="muted">
            {acronym}
          </Text>
        </View>
        <Text variant={rating ? 'title' : 'caption'} color={rating ? 'foreground' : 'muted'}>
          {valueText}
        </Text>
      </View>
      {value !== null && rating && (
        <>
          <ThresholdBar metric={metric} value={value} />
          <View className="flex-row items-center gap-3">
            <Text variant="caption" color="muted" className="flex-1">
              {describeMetric(metric, value)}
            </Text>
            <RatingChip rating={rating} />
          </View>
        </>
      )}
    </Pressable>
  );
}
