import { useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';

export function useIsOnline(): boolean {
  const { network } = useRuntime();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
