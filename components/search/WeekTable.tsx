import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ListCard } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';
import { countDays } from '~/contracts/calendarDay';
import { hasLittlePositionData } from '~/lib/insights/headline';
import { getMetricValue, type SearchMetric } from '~/lib/search/metrics';
import type { Comparison } from '~/lib/search/series';
import { useSearchText } from '~/lib/search/useSearchText';

import { MetricChangeChip } from './MetricChangeChip';
import { MetricSheet } from './MetricSheet';

const VALUE_COLUMN = 'w-[19%] text-right';
const CHANGE_COLUMN = 'w-[31%] items-end pl-1.5';
/** Four columns have to fit on a 320 pt screen. */
const MAX_FONT_SCALE = 1.15;

interface WeekTableProps {
  week: Comparison;
  metrics: readonly SearchMetric[];
}

/** The last 7 days against the 7 before. Each row opens its explanation. */
export function WeekTable({ week, metrics }: WeekTableProps) {
  const { t } = useTranslation('search');
  const [explainedMetric, setExplainedMetric] = useState<SearchMetric | null>(null);
  const headerProps = {
    variant: 'caption',
    color: 'muted',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <>
      <ListCard>
        <View className="flex-row items-center pb-2 pt-3">
          <Text {...headerProps} role="heading" className="flex-1">
            {t('table.title', { count: countDays(week.current.range) })}
          </Text>
          <Text {...headerProps} className={VALUE_COLUMN}>
            {t('table.before')}
          </Text>
          <Text {...headerProps} className={VALUE_COLUMN}>
            {t('table.now')}
          </Text>
          <View className={CHANGE_COLUMN}>
            <Text {...headerProps}>{t('table.change')}</Text>
          </View>
        </View>
        {metrics.map((metric) => (
          <WeekTableRow
            key={metric}
            metric={metric}
            week={week}
            onPress={() => setExplainedMetric(metric)}
          />
        ))}
      </ListCard>
      <MetricSheet metric={explainedMetric} onClose={() => setExplainedMetric(null)} />
    </>
  );
}

interface WeekTableRowProps {
  metric: SearchMetric;
  week: Comparison;
  onPress: () => void;
}

function WeekTableRow({ metric, week, onPress }: WeekTableRowProps) {
  const { t } = useTranslation(['search', 'common']);
  const { formatMetric } = useSearchText();
  const current = getMetricValue(week.current, metric);
  const previous = week.previous && getMetricValue(week.previous, metric);
  const hasLittleData =
    metric === 'position' &&
    [week.current, week.previous].some((each) => each && hasLittlePositionData(each));
  const note =
    (current === null && t('table.unavailable')) || (hasLittleData && t('table.littleData'));

  return (
    <Pressable
      role="button"
      accessibilityHint={t('table.explainHint')}
      onPress={onPress}
      className="min-h-12 justify-center py-2 active:opacity-60">
      <View className="flex-row items-center">
        <Text variant="label" className="flex-1" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`common:metrics.${metric}`)}
        </Text>
        <Text
          variant="caption"
          color="muted"
          className={VALUE_COLUMN}
          aria-label={`${t('table.before')} ${formatMetric(metric, previous)}`}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatMetric(metric, previous)}
        </Text>
        <Text
          variant="strong"
          className={VALUE_COLUMN}
          aria-label={`${t('table.now')} ${formatMetric(metric, current)}`}
          maxFontSizeMultiplier={1}>
          {formatMetric(metric, current)}
        </Text>
        <View className={CHANGE_COLUMN}>
          <MetricChangeChip metric={metric} comparison={week} />
        </View>
      </View>
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </Pressable>
  );
}
