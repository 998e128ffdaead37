import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Sparkline } from '~/components/ui/Sparkline';
import { Text } from '~/components/ui/Text';
import { listPositionPoints } from '~/lib/keywords/keywordTrend';
import type { KeywordWindow, TrackedKeyword } from '~/lib/keywords/trackedKeyword';
import { useKeywordText } from '~/lib/keywords/useKeywordText';
import { useSearchText } from '~/lib/search/useSearchText';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

import { KeywordChangeChip } from './KeywordChangeChip';
import { SwipeToDelete } from './SwipeToDelete';

/** In places, so that a steady position is drawn as steady. */
const MIN_SPARKLINE_SPAN = 4;

interface KeywordRowProps {
  keyword: TrackedKeyword;
  keywordWindow: KeywordWindow | null;
  isRefreshing: boolean;
  onPress: () => void;
  onDelete: () => Promise<boolean>;
}

export function KeywordRow({
  keyword,
  keywordWindow,
  isRefreshing,
  onPress,
  onDelete,
}: KeywordRowProps) {
  const { t } = useTranslation('keywords');
  const { formatMetric } = useSearchText();
  const { describeTraffic } = useKeywordText();
  const isCompact = useIsCompactLayout();
  const { snapshot } = keyword;

  function getSubtitle(): string {
    if (!snapshot) return t(isRefreshing ? 'loadingFigures' : 'noFigures');
    if (snapshot.current) return describeTraffic(snapshot.current);
    return t(keywordWindow?.isApproximate ? 'notInTopQueries' : 'noData');
  }

  return (
    <SwipeToDelete itemId={keyword.id} onDelete={onDelete}>
      <Pressable
        role="button"
        accessibilityHint={t('list.openHint')}
        accessibilityActions={[{ name: 'delete', label: t('detail.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') void onDelete();
        }}
        onPress={onPress}
        className="min-h-[62px] flex-row items-center gap-2.5 py-2.5 active:opacity-60">
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {keyword.text}
          </Text>
          <Text variant="caption" color="muted">
            {getSubtitle()}
          </Text>
        </View>
        {snapshot && keywordWindow && !isCompact && (
          <Sparkline
            values={listPositionPoints(snapshot, keywordWindow).map(({ position }) => position)}
            width={52}
            height={28}
            isInverted
            minSpan={MIN_SPARKLINE_SPAN}
          />
        )}
        <View className="min-w-[60px] items-end">
          <Text variant="title">
            {formatMetric('position', snapshot?.current?.position ?? null)}
          </Text>
          {snapshot && keywordWindow && (
            <KeywordChangeChip
              metric="position"
              snapshot={snapshot}
              keywordWindow={keywordWindow}
            />
          )}
        </View>
      </Pressable>
    </SwipeToDelete>
  );
}
