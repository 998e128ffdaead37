import { useIsSiteReadOnly } from '~/contexts/EntitlementContext';
import { useSite } from '~/contexts/SiteContext';
import { useSyncStatus } from '~/contexts/SyncContext';
import { useIsOnline } from '~/lib/network/useIsOnline';

type RunBlocker = 'readOnly' | 'offline' | 'syncError';

/** Why the current site's Run buttons are disabled, or null if they are not. */
export function useRunBlocker(): RunBlocker | null {
  const isReadOnly = useIsSiteReadOnly(useSite().id);
  const isOnline = useIsOnline();
  const { hasBlockingError } = useSyncStatus();
  if (isReadOnly) return 'readOnly';
  if (!isOnline) return 'offline';
  return hasBlockingError ? 'syncError' : null;
}
