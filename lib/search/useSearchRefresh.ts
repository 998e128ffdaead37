import { useCallback } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { listActiveLinks } from '~/lib/connections/activeLink';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { useForegroundEffect } from '~/lib/tasks/useForegroundEffect';

import { refreshSearchFigures } from './refreshSearchFigures';

/**
 * Refreshes the figures that are due on open, on return to the foreground, on reconnection, and
 * when a link or the tier changes. `Monitors` mounts it once.
 */
export function useSearchRefresh(): void {
  const runtime = useRuntime();
  const links = useDatabaseQuery(['activeLinks'], listActiveLinks);
  useForegroundEffect(
    useCallback(() => links?.length && refreshSearchFigures(runtime), [runtime, links])
  );
}
