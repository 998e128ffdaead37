import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import type { Platform } from '~/contracts/platform';
import { detectSitePlatform, getPlatformTaskKey } from '~/lib/platform/detectSitePlatform';
import { updateSite } from '~/lib/sites/siteStore';
import { useForegroundEffect } from '~/lib/tasks/useForegroundEffect';
import { useTaskState } from '~/lib/tasks/useTaskState';

import { PlatformPicker } from './PlatformPicker';

/** Saves a correction of the current site's platform at once, and retries a failed detection. */
export function SitePlatformRow() {
  const runtime = useRuntime();
  const { id, domain, platform } = useSite();
  const detection = useTaskState(getPlatformTaskKey({ id, domain }));
  const savePlatform = useMutation({
    mutationFn: (chosenPlatform: Platform) => updateSite(runtime, id, { platform: chosenPlatform }),
  });
  useForegroundEffect(
    useCallback(() => detectSitePlatform(runtime, { id, domain }), [runtime, id, domain])
  );

  return (
    <PlatformPicker
      value={platform}
      isDetecting={detection.status === 'running'}
      onChange={savePlatform.mutate}
    />
  );
}
