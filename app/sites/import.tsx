import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EngineChooser } from '~/components/connections/EngineChooser';
import { ImportScreen } from '~/components/connections/ImportScreen';
import { Hero } from '~/components/ui/Hero';
import { Screen } from '~/components/ui/Screen';
import { useConnections } from '~/lib/connections/useConnections';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { listSites } from '~/lib/sites/siteStore';

export default function ImportRoute() {
  const { t } = useTranslation('sites', { keyPrefix: 'import' });
  const { connectionId } = useLocalSearchParams<{ connectionId?: string }>();
  const connections = useConnections();
  const sites = useDatabaseQuery(['sites'], listSites);
  if (!connections || !sites) return null;

  const connection =
    connections.length === 1 ? connections[0] : connections.find(({ id }) => id === connectionId);
  if (connection) return <ImportScreen connection={connection} sites={sites} />;
  return (
    <Screen
      title={t('title')}
      hero={<Hero headline={t('connectHeadline')} caption={t('connectCaption')} />}>
      <EngineChooser purpose={{ next: 'import' }} />
    </Screen>
  );
}
