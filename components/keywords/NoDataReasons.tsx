import EyeOff from 'lucide-react-native/icons/eye-off';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import SearchX from 'lucide-react-native/icons/search-x';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '~/components/ui/IconTile';
import { Text } from '~/components/ui/Text';
import { useFormatter } from '~/lib/i18n/useFormatter';
import type { KeywordSnapshot, KeywordWindow } from '~/lib/keywords/trackedKeyword';

const REASON_ICONS = {
  notShown: SearchX,
  exactMatch: SpellCheck,
  anonymized: EyeOff,
  topQueries: ListOrdered,
};
const EXACT_REASONS = ['notShown', 'exactMatch', 'anonymized'] as const;
const APPROXIMATE_REASONS = ['topQueries', 'notShown', 'exactMatch'] as const;

interface NoDataReasonsProps {
  snapshot: KeywordSnapshot;
  keywordWindow: KeywordWindow;
}

export function NoDataReasons({ snapshot, keywordWindow }: NoDataReasonsProps) {
  const { t } = useTranslation(['keywords', 'common']);
  const { formatDayRange, formatDecimal } = useFormatter();
  const engine = t(`common:engines.${keywordWindow.engine}`);
  const previousPosition = snapshot.previous?.position;

  return (
    <View className="gap-3 pb-2">
      <Text variant="caption" color="muted" className="-mt-2">
        {t('detail.periodAlone', { engine, range: formatDayRange(keywordWindow.range) })}
      </Text>
      <Text variant="title" role="heading">
        {t('detail.likelyReasons')}
      </Text>
      {(keywordWindow.isApproximate ? APPROXIMATE_REASONS : EXACT_REASONS).map((reason) => (
        <View key={reason} className="flex-row items-center gap-3">
          <IconTile icon={REASON_ICONS[reason]} />
          <Text className="flex-1">{t(`detail.reasons.${reason}`, { engine })}</Text>
        </View>
      ))}
      {previousPosition ? (
        <Text color="muted">
          {t('detail.previousPosition', { position: formatDecimal(previousPosition) })}
        </Text>
      ) : null}
    </View>
  );
}
