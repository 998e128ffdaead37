import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '~/lib/network/useIsOnline';

/**
 * While online, calls `refresh` on mount, when it changes, on reconnection and on each return to the
 * foreground. `refresh` must be memoized and must not reject.
 */
export function useForegroundEffect(refresh: () => unknown): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    refresh();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refresh();
    });
    return () => subscription.remove();
  }, [refresh, isOnline]);
}
