import { useAutomaticLinking } from '~/lib/connections/useConnections';
import { useSearchRefresh } from '~/lib/search/useSearchRefresh';
import { useSslMonitor } from '~/lib/ssl/useSslMonitor';

/** The work that runs while the app is open, whichever screen shows. Nothing runs in the background. */
export function Monitors() {
  useAutomaticLinking();
  useSearchRefresh();
  useSslMonitor();
  return null;
}
