import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Separator } from '~/components/ui/Card';
import { Text } from '~/components/ui/Text';
import type { SearchFigures } from '~/contracts/searchFigures';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { hasLittlePositionData } from '~/lib/insights/headline';
import type { KeywordSnapshot, KeywordWindow } from '~/lib/keywords/trackedKeyword';
import { useSearchText } from '~/lib/search/useSearchText';

import { KeywordChangeChip } from './KeywordChangeChip';
import { PositionChart } from './PositionChart';

const METRICS = ['position', 'clicks', 'impressions'] as const;

interface KeywordFiguresProps {
  snapshot: KeywordSnapshot & { current: SearchFigures };
  keywordWindow: KeywordWindow;
}

export function KeywordFigures({ snapshot, keywordWindow }: KeywordFiguresProps) {
  const { t } = useTranslation(['keywords', 'common']);
  const { formatDayRange } = useFormatter();
  const { formatMetric } = useSearchText();
  const engine = t(`common:engines.${keywordWindow.engine}`);
  const range = formatDayRange(keywordWindow.range);

  return (
    <>
      <Text variant="caption" color="muted" className="-mt-2">
        {t(keywordWindow.isComparable ? 'detail.period' : 'detail.periodAlone', { engine, range })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {METRICS.map((metric) => (
          <View key={metric} accessible className="min-w-[28%] grow items-start gap-0.5">
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
              {t(`common:metrics.${metric}`)}
            </Text>
            <Text variant="subheadline" maxFontSizeMultiplier={1.2}>
              {formatMetric(metric, snapshot.current[metric])}
            </Text>
            <KeywordChangeChip metric={metric} snapshot={snapshot} keywordWindow={keywordWindow} />
          </View>
        ))}
      </View>
      {hasLittlePositionData(snapshot.current) && (
        <Text variant="caption" color="muted">
          {t('detail.littleData')}
        </Text>
      )}
      {keywordWindow.isApproximate && (
        <Text variant="caption" color="muted">
          {t('approximate.explanation', { engine })}
        </Text>
      )}
      <Separator />
      <PositionChart snapshot={snapshot} keywordWindow={keywordWindow} />
    </>
  );
}
