import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Chip } from '~/components/ui/Chip';
import { ChoiceSheet } from '~/components/ui/ChoiceSheet';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { CHART_PERIOD_NAMES, type ChartPeriod } from '~/lib/search/chartPeriods';
import type { SearchMetric } from '~/lib/search/metrics';

interface ChartControlsProps {
  title: string;
  metrics: readonly SearchMetric[];
  metric: SearchMetric;
  onChangeMetric: (metric: SearchMetric) => void;
  period: ChartPeriod;
  onChangePeriod: (period: ChartPeriod) => void;
}

/** The chart's title, which switches its metric, and its period. */
export function ChartControls({
  title,
  metrics,
  metric,
  onChangeMetric,
  period,
  onChangePeriod,
}: ChartControlsProps) {
  const { t } = useTranslation('search');
  const [openSheet, setOpenSheet] = useState<'metric' | 'period' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const periodText = t(`chart.periods.${period}`);

  return (
    <View className="flex-row items-center justify-between gap-3">
      <Pressable
        role="button"
        aria-label={t('chart.control', { label: t('chart.chooseMetric'), value: title })}
        onPress={() => setOpenSheet('metric')}
        className="-my-2.5 min-h-11 shrink flex-row items-center gap-1 py-2.5 active:opacity-60">
        <Text variant="title" className="shrink">
          {title}
        </Text>
        <Icon icon={ChevronDown} size={18} color="muted" strokeWidth={2.4} />
      </Pressable>
      <View>
        <Chip
          icon={Calendar}
          tone="accent"
          label={periodText}
          accessibilityLabel={t('chart.control', {
            label: t('chart.choosePeriod'),
            value: periodText,
          })}
          onPress={() => setOpenSheet('period')}
        />
        <ChoiceSheet
          isOpen={openSheet === 'metric'}
          onClose={closeSheet}
          title={t('chart.chooseMetric')}
          options={metrics.map((value) => ({
            value,
            title: t(`metrics.${value}.title`),
            subtitle: t(`metrics.${value}.summary`),
          }))}
          value={metric}
          onChange={onChangeMetric}
        />
        <ChoiceSheet
          isOpen={openSheet === 'period'}
          onClose={closeSheet}
          title={t('chart.choosePeriod')}
          options={CHART_PERIOD_NAMES.map((value) => ({
            value,
            title: t(`chart.periods.${value}`),
          }))}
          value={period}
          onChange={onChangePeriod}
        />
      </View>
    </View>
  );
}
