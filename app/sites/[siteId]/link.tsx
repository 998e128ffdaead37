import { useLocalSearchParams } from 'expo-router';

import { PropertyPickerScreen } from '~/components/connections/PropertyPickerScreen';
import { NotFoundScreen } from '~/components/shell/NotFoundScreen';
import { useConnection } from '~/lib/connections/useConnections';

export default function LinkPropertyRoute() {
  const connection = useConnection(useLocalSearchParams<{ connectionId?: string }>().connectionId);
  if (connection === undefined) return null;
  return connection ? <PropertyPickerScreen connection={connection} /> : <NotFoundScreen />;
}
