import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Card, Separator } from '~/components/ui/Card';
import { Chip } from '~/components/ui/Chip';
import { ErrorBanner } from '~/components/ui/ErrorBanner';
import { ListRow } from '~/components/ui/ListRow';
import { Text } from '~/components/ui/Text';
import { ENGINES, type Engine } from '~/contracts/engine';
import type { Connection } from '~/lib/connections/connectionStore';
import type { ConnectPurpose } from '~/lib/connections/manageConnections';
import { getPropertyName } from '~/lib/connections/matchProperties';
import { useConnectFlow } from '~/lib/connections/useConnectFlow';
import { useConnections, usePropertyLinks } from '~/lib/connections/useConnections';
import { useIsOnline } from '~/lib/network/useIsOnline';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

import { EngineTile } from './EngineTile';

interface EngineChooserProps {
  purpose: ConnectPurpose;
  engines?: readonly Engine[];
}

/** A card for each engine, with the accounts that can serve the purpose and a way to add one. */
export function EngineChooser({ purpose, engines = ENGINES }: EngineChooserProps) {
  const { t } = useTranslation('connections');
  const isOnline = useIsOnline();
  const connections = useConnections();
  const links = usePropertyLinks(purpose.siteId);
  const { connect, openAccount, pendingEngine } = useConnectFlow(purpose, router.replace);
  if (!connections || !links) return null;

  function renderAccount({ id, accountLabel }: Connection) {
    const link = purpose.siteId && links?.find(({ connectionId }) => connectionId === id);
    return (
      <View key={id}>
        <Separator />
        <ListRow
          title={accountLabel}
          subtitle={
            link ? addBreakPoints(getPropertyName(link.propertyId), 0) : t('chooser.useAccount')
          }
          trailing={link ? <Chip label={t('chooser.linked')} tone="success" /> : null}
          onPress={() => openAccount(id)}
        />
      </View>
    );
  }

  const engineCards = engines.map((engine) => {
    const accounts = connections.filter((connection) => connection.engine === engine);
    const isFirstAccount = accounts.length === 0;
    return (
      <Card key={engine}>
        <View className="mb-3 flex-row items-center gap-3">
          <EngineTile engine={engine} />
          <View className="flex-1">
            <Text variant="title" role="heading">
              {t(`services.${engine}`)}
            </Text>
            <Text variant="caption" color="muted">
              {t(`access.${engine}`)}
            </Text>
          </View>
        </View>
        {(purpose.siteId ?? purpose.next) && accounts.map(renderAccount)}
        <Button
          label={isFirstAccount ? t(`connect.${engine}`) : t(`connectAnother.${engine}`)}
          variant={isFirstAccount && engine === 'google' ? 'primary' : 'secondary'}
          size="compact"
          isDisabled={!isOnline}
          isLoading={pendingEngine === engine}
          onPress={() => connect(engine)}
        />
      </Card>
    );
  });

  return (
    <>
      {!isOnline && <ErrorBanner errorCode="offline" />}
      {engineCards}
    </>
  );
}
