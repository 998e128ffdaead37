import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '~/components/ui/Chip';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { THRESHOLDS } from '~/lib/speed/thresholds';
import { useSpeedText } from '~/lib/speed/useSpeedText';

import type { Measurement } from './MetricRow';
import { RatingLegend } from './RatingLegend';
import { ThresholdBar } from './ThresholdBar';

interface MeasurementSheetProps {
  measurement: Measurement | null;
  onClose: () => void;
}

export function MeasurementSheet({ measurement, onClose }: MeasurementSheetProps) {
  const { t } = useTranslation('speed');
  const metric = measurement?.metric;
  return (
    <Sheet
      isOpen={measurement !== null}
      onClose={onClose}
      title={metric ? t(`metric.${metric}.name`) : ''}
      badge={metric && <Chip label={t(`metric.${metric}.fullName`)} />}>
      {measurement && <Explanation {...measurement} />}
    </Sheet>
  );
}

function Explanation({ source, metric, value }: Measurement) {
  const { t } = useTranslation('speed');
  const { formatMetric, describeMetric } = useSpeedText();
  const goodText = formatMetric(metric, THRESHOLDS[metric].good);
  const poorText = formatMetric(metric, THRESHOLDS[metric].poor);
  return (
    <>
      <Text color="muted">{t(`metric.${metric}.explanation`)}</Text>
      {value !== null && (
        <View className="gap-2 py-1">
          <View className="flex-row items-center gap-3">
            <Text variant="label" className="flex-1">
              {describeMetric(metric, value)}
            </Text>
            <Text variant="subheadline">{formatMetric(metric, value)}</Text>
          </View>
          <ThresholdBar metric={metric} value={value} />
        </View>
      )}
      <RatingLegend
        ranges={{
          good: t('sheet.upTo', { value: goodText }),
          needsWork: t('sheet.between', { from: goodText, to: poorText }),
          poor: t('sheet.over', { value: poorText }),
        }}
      />
      {source === 'field' && value !== null && (
        <Text variant="caption" color="muted">
          {t('field.note')}
        </Text>
      )}
      <View className="gap-1 pt-1">
        <Text variant="title" role="heading">
          {t('sheet.advice')}
        </Text>
        <Text>{t(`metric.${metric}.advice`)}</Text>
      </View>
    </>
  );
}
