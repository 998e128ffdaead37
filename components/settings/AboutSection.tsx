import Constants from 'expo-constants';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';

export function AboutSection() {
  const { t } = useTranslation(['settings', 'legal']);

  return (
    <>
      <SectionHeader title={t('about')} />
      <ListCard>
        <ListRow
          title={t('legal:privacy.title')}
          subtitle={t('privacySummary')}
          leading={<IconTile icon={ShieldCheck} />}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          title={t('legal:terms.title')}
          leading={<IconTile icon={FileText} />}
          onPress={() => router.navigate('/settings/terms')}
        />
      </ListCard>
      <View className="gap-2 px-3 pt-1">
        <Text variant="caption" color="muted" className="text-center">
          {t('notAffiliated')} {t('noRankingPromise')}
        </Text>
        <Text variant="captionStrong" color="muted" className="text-center">
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
    </>
  );
}
