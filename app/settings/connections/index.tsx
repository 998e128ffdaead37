import { router } from 'expo-router';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ConnectionStatusChip } from '~/components/connections/ConnectionStatusChip';
import { EngineTile } from '~/components/connections/EngineTile';
import { Button } from '~/components/ui/Button';
import { ListCard } from '~/components/ui/Card';
import { EmptyState } from '~/components/ui/EmptyState';
import { Hero } from '~/components/ui/Hero';
import { ListRow } from '~/components/ui/ListRow';
import { Screen } from '~/components/ui/Screen';
import { useLimitGate } from '~/lib/billing/useLimitGate';
import { useConnections, usePropertyLinks } from '~/lib/connections/useConnections';

export default function ConnectionsScreen() {
  const { t } = useTranslation('connections');
  const connections = useConnections();
  const links = usePropertyLinks();
  const runIfAllowed = useLimitGate();
  if (!connections || !links) return null;

  const addButton = (
    <Button
      label={t('add')}
      icon={Plus}
      onPress={() => runIfAllowed({ type: 'addConnection' }, () => router.navigate('/connect'))}
    />
  );
  if (connections.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon={Plug} title={t('empty.title')} message={t('empty.message')}>
          {addButton}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      hero={<Hero headline={t('headline', { count: connections.length })} caption={t('caption')} />}
      footer={addButton}>
      <ListCard>
        {connections.map(({ id, engine, accountLabel, status }) => (
          <ListRow
            key={id}
            leading={<EngineTile engine={engine} />}
            title={accountLabel}
            subtitle={t('siteCount', {
              count: links.filter(({ connectionId }) => connectionId === id).length,
            })}
            trailing={<ConnectionStatusChip status={status} />}
            onPress={() => router.navigate(`/settings/connections/${id}`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
