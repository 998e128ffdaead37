import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { TrendChart } from '~/components/ui/TrendChart';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { listPositionPoints } from '~/lib/keywords/keywordTrend';
import type { KeywordSnapshot, KeywordWindow } from '~/lib/keywords/trackedKeyword';
import { useSearchText } from '~/lib/search/useSearchText';

interface PositionChartProps {
  snapshot: KeywordSnapshot;
  keywordWindow: KeywordWindow;
}

export function PositionChart({ snapshot, keywordWindow }: PositionChartProps) {
  const { t } = useTranslation(['keywords', 'common']);
  const { formatDay, formatDayRange, formatDecimal, formatInteger } = useFormatter();
  const { describeMetric } = useSearchText();
  const { engine, positionInterval, range } = keywordWindow;
  const points = listPositionPoints(snapshot, keywordWindow);
  const positions = points.flatMap(({ position }) => position ?? []);

  if (!positionInterval || positions.length === 0) {
    return (
      <Text variant="caption" color="muted">
        {t('detail.noChart', { engine: t(`common:engines.${engine}`) })}
      </Text>
    );
  }
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="title" role="heading">
          {t(`detail.chartTitle.${positionInterval}`)}
        </Text>
        <Text variant="caption" color="muted">
          {t('detail.chartNote')}
        </Text>
      </View>
      <TrendChart
        isInverted
        minValue={1}
        points={points.map(({ day, position }) => ({
          label: formatDay(day),
          value: position,
          description: `${formatDay(day)} · ${describeMetric('position', position)}`,
        }))}
        formatAxisValue={formatInteger}
        summary={t('detail.chartSummary', {
          range: formatDayRange(range),
          best: formatDecimal(Math.min(...positions)),
          worst: formatDecimal(Math.max(...positions)),
        })}
      />
    </View>
  );
}
