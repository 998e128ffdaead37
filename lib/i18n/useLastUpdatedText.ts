import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/contexts/RuntimeContext';

import { useFormatter } from './useFormatter';

/** "Last updated 09:38", or null when there is no time to show. */
export function useLastUpdatedText(timeMs: number | null | undefined): string | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { clock } = useRuntime();
  if (timeMs === null || timeMs === undefined) return null;
  return t('lastUpdated', { time: formatTimestamp(timeMs, clock.getTimeMs()) });
}
