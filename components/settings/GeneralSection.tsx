import { router } from 'expo-router';
import Plug from 'lucide-react-native/icons/plug';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LanguageSwitch } from '~/components/shell/LanguageSwitch';
import { ListCard } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';
import { ENGINES } from '~/contracts/engine';
import { useConnections } from '~/lib/connections/useConnections';
import { useSearchText } from '~/lib/search/useSearchText';

export function GeneralSection() {
  const { t } = useTranslation(['settings', 'common']);
  const { listEngines } = useSearchText();
  const connections = useConnections() ?? [];
  const engines = ENGINES.filter((engine) => connections.some((item) => item.engine === engine));
  const needsAttention = connections.some(({ status }) => status !== 'active');
  const engineSummary = engines.length > 0 ? listEngines(engines) : t('connections.none');

  return (
    <>
      <SectionHeader title={t('general')} />
      <ListCard>
        <ListRow
          title={t('connections.title')}
          subtitle={needsAttention ? t('connections.needsAttention') : engineSummary}
          leading={<IconTile icon={Plug} tone={needsAttention ? 'warning' : 'accent'} />}
          onPress={() => router.navigate('/settings/connections')}
        />
        <View className="gap-2 pb-3.5 pt-3">
          <Text variant="label">{t('common:language')}</Text>
          <LanguageSwitch surface="card" />
        </View>
      </ListCard>
    </>
  );
}
