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
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

import { MetricChangeChip } from './MetricChangeChip';
import { MetricSheet } from './MetricSheet';

const PREVIOUS_COLUMN = 'mr-2 pl-1 text-right';
const CURRENT_COLUMN = 'min-w-[58px] pl-1 text-right';
const CHANGE_COLUMN = 'w-[102px] items-end pl-1.5';

interface WeekTableProps {
  week: Comparison;
  metrics: readonly SearchMetric[];
}

/** The last 7 days against the 7 before. Each row opens its explanation. */
export function WeekTable({ week, metrics }: WeekTableProps) {
  const { t } = useTranslation('search');
  const isCompact = useIsCompactLayout();
  const [explainedMetric, setExplainedMetric] = useState<SearchMetric | null>(null);

  return (
    <>
      <ListCard>
        <View className="flex-row items-center pb-2 pt-3">
          <Text variant="caption" color="muted" role="heading" className="flex-1">
            {t('table.title', { count: countDays(week.current.range) })}
          </Text>
          {!isCompact && (
            <Text variant="caption" color="muted" className={PREVIOUS_COLUMN}>
              {t('table.before')}
            </Text>
          )}
          <Text variant="caption" color="muted" className={CURRENT_COLUMN}>
            {t('table.now')}
          </Text>
          <View className={CHANGE_COLUMN}>
            <Text variant="caption" color="muted">
              {t('table.change')}
            </Text>
          </View>
        </View>
        {metrics.map((metric) => (
          <WeekTableRow
            key={metric}
            metric={metric}
            week={week}
            isCompact={isCompact}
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
  /** Moves the previous value from its column to a line under the metric's name. */
  isCompact: boolean;
  onPress: () => void;
}

function WeekTableRow({ metric, week, isCompact, onPress }: WeekTableRowProps) {
  const { t } = useTranslation(['search', 'common']);
  const { formatMetric } = useSearchText();
  const current = getMetricValue(week.current, metric);
  const previous = week.previous && getMetricValue(week.previous, metric);
  const currentText = formatMetric(metric, current);
  const previousText = formatMetric(metric, previous);
  const previousLabel = `${t('table.before')} ${previousText}`;
  const hasLittleData =
    metric === 'position' &&
    [week.current, week.previous].some((figures) => figures && hasLittlePositionData(figures));
  const notes = [
    isCompact && previous !== null && previousLabel,
    current === null && t('table.unavailable'),
    hasLittleData && t('table.littleData'),
  ].filter(Boolean);

  return (
    <Pressable
      role="button"
      accessibilityHint={t('table.explainHint')}
      onPress={onPress}
      className="min-h-11 justify-center py-2 active:opacity-60">
      <View className="flex-row items-center">
        <Text variant="label" className="flex-1" maxFontSizeMultiplier={1.3}>
          {t(`common:metrics.${metric}`)}
        </Text>
        {!isCompact && (
          <Text
            variant="caption"
            color="muted"
            className={PREVIOUS_COLUMN}
            aria-label={previousLabel}>
            {previousText}
          </Text>
        )}
        <Text
          variant="strong"
          className={CURRENT_COLUMN}
          aria-label={`${t('table.now')} ${currentText}`}>
          {currentText}
        </Text>
        <View className={CHANGE_COLUMN}>
          <MetricChangeChip metric={metric} comparison={week} />
        </View>
      </View>
      {notes.length > 0 && (
        <Text variant="caption" color="muted">
          {notes.join(' · ')}
        </Text>
      )}
    </Pressable>
  );
}
