import { useLocalSearchParams } from 'expo-router';

import { ConnectionScreen } from '~/components/connections/ConnectionScreen';
import { NotFoundScreen } from '~/components/shell/NotFoundScreen';
import { useConnection } from '~/lib/connections/useConnections';

export default function ConnectionRoute() {
  const connection = useConnection(useLocalSearchParams<{ connectionId: string }>().connectionId);
  if (connection === undefined) return null;
  return connection ? <ConnectionScreen connection={connection} /> : <NotFoundScreen />;
}
