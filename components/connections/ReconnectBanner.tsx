import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui/Banner';
import type { Connection } from '~/lib/connections/connectionStore';
import { useReconnect } from '~/lib/connections/useConnectFlow';
import { useConnections, usePropertyLinks } from '~/lib/connections/useConnections';

/** One banner for each connection that stopped working: the site's, or all without `siteId`. */
export function ReconnectBanner({ siteId }: { siteId?: string }) {
  const connections = useConnections() ?? [];
  const links = usePropertyLinks(siteId) ?? [];
  return connections
    .filter(({ id }) => !siteId || links.some(({ connectionId }) => connectionId === id))
    .map((connection) => <ConnectionBanner key={connection.id} connection={connection} />);
}

/** Renders nothing while the connection works. */
export function ConnectionBanner({ connection }: { connection: Connection }) {
  const { t } = useTranslation('connections');
  const { reconnect, isReconnecting } = useReconnect(connection);
  if (connection.status === 'active') return null;
  return (
    <Banner
      icon={Unplug}
      tone="warning"
      title={t(`reconnect.${connection.status}`, { label: connection.accountLabel })}
      message={t('reconnect.message')}
      action={{
        label: t(isReconnecting ? 'reconnect.pending' : 'reconnect.action'),
        onPress: reconnect,
      }}
    />
  );
}
