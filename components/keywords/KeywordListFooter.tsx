import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpportunityPreview } from '~/components/insights/OpportunityPreview';
import { Text } from '~/components/ui/Text';
import { useLastUpdatedText } from '~/lib/i18n/useLastUpdatedText';
import type { KeywordListState } from '~/lib/keywords/useKeywordList';

export function KeywordListFooter({ state: { list, engine } }: { state: KeywordListState }) {
  const { t } = useTranslation(['keywords', 'common']);
  const keywordWindow = list?.keywords.length ? list.keywordWindow : null;
  const lastUpdatedText = useLastUpdatedText(keywordWindow?.fetchedAtMs);
  const sourceKey = keywordWindow?.isApproximate ? 'approximate.explanation' : 'source';

  return (
    <View className="gap-3 px-4 pb-6 pt-3">
      {keywordWindow && (
        <View className="px-1">
          <Text variant="captionStrong" color="muted">
            {lastUpdatedText}
          </Text>
          <Text variant="caption" color="muted">
            {t(sourceKey, { engine: t(`common:engines.${engine}`) })}
          </Text>
        </View>
      )}
      {engine === 'google' && <OpportunityPreview />}
    </View>
  );
}
