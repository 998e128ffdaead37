import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { useEntitlement } from '~/contexts/EntitlementContext';
import type { Connection } from '~/lib/connections/connectionStore';
import type { ConnectPurpose } from '~/lib/connections/manageConnections';
import { useReconnect } from '~/lib/connections/useConnectFlow';
import { usePropertyLinks } from '~/lib/connections/useConnections';

interface SwitchAccountButtonProps {
  connection: Connection;
  purpose: ConnectPurpose;
  variant: 'primary' | 'secondary';
}

/** The free tier has one connection, so there an account that links no site is replaced. */
export function SwitchAccountButton({ connection, purpose, variant }: SwitchAccountButtonProps) {
  const { t } = useTranslation('connections');
  const { isPro } = useEntitlement();
  const { reconnect, isReconnecting } = useReconnect(connection);
  const isUnused = usePropertyLinks()?.every(({ connectionId }) => connectionId !== connection.id);
  const openChooser = () =>
    router.replace({ pathname: '/connect', params: { ...purpose, engine: connection.engine } });

  return (
    <Button
      label={t('useAnotherAccount')}
      variant={variant}
      isLoading={isReconnecting}
      onPress={!isPro && isUnused ? reconnect : openChooser}
    />
  );
}
