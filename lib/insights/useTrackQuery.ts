import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import { useAddKeywords } from '~/lib/keywords/useAddKeywords';
import { showToast } from '~/lib/showToast';
import { isRecent } from '~/lib/time/isRecent';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Adds a query to the current site's keywords and confirms it. Past the limit, the Paywall opens. */
export function useTrackQuery(): (query: string) => void {
  const { t } = useTranslation('insights');
  const { clock } = useRuntime();
  const { mutate } = useAddKeywords(useSite().id);
  const lastTapAtMsRef = useRef<number>(undefined);

  return (query) => {
    // A tracked query leaves its list, so the second press of a double tap lands on the next one.
    if (isRecent(lastTapAtMsRef.current, clock.getTimeMs(), DOUBLE_TAP_INTERVAL_MS)) return;
    lastTapAtMsRef.current = clock.getTimeMs();
    mutate([query], {
      onSuccess: () =>
        showToast('success', t('tracked'), { id: 'queryTracked', description: query }),
    });
  };
}
