import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EngineChooser } from '~/components/connections/EngineChooser';
import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';
import { engineSchema } from '~/contracts/engine';
import type { ConnectPurpose } from '~/lib/connections/manageConnections';

export default function ConnectScreen() {
  const { t } = useTranslation('connections');
  const { engine, ...purpose } = useLocalSearchParams<ConnectPurpose & { engine?: string }>();
  const onlyEngine = engineSchema.safeParse(engine).data;
  return (
    <Screen
      title={t('chooser.title')}
      hero={<Hero headline={t('chooser.headline')} caption={t('caption')} />}>
      <EngineChooser purpose={purpose} engines={onlyEngine && [onlyEngine]} />
    </Screen>
  );
}
