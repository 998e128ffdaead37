import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import type { SearchMetric } from '~/lib/search/metrics';

interface MetricSheetProps {
  /** Null keeps the sheet closed. */
  metric: SearchMetric | null;
  onClose: () => void;
}

export function MetricSheet({ metric, onClose }: MetricSheetProps) {
  const { t } = useTranslation('search');
  const key = `metrics.${metric ?? 'clicks'}` as const;
  return (
    <Sheet isOpen={metric !== null} onClose={onClose} title={t(`${key}.title`)}>
      <Text variant="lead">{t(`${key}.explanation`)}</Text>
      <View className="rounded-2xl bg-background p-4">
        <Text color="muted">{t(`${key}.reading`)}</Text>
      </View>
    </Sheet>
  );
}
