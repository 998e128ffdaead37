import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createEmitter } from '~/lib/emitter';
import type { NetworkStatus } from '~/lib/services/services';

/**
 * An unknown state counts as online, so that no request is refused during launch. Only the link is
 * observed: NetInfo's reachability test would contact a third party's server.
 */
export function createNetworkStatus(): NetworkStatus {
  const changes = createEmitter();
  let isOnline = true;

  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if ((isConnected ?? true) === isOnline) return;
    isOnline = !isOnline;
    changes.emit();
  });
  // iOS reports no change while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
