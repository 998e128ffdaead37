import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useSite } from '~/contexts/SiteContext';
import { useAddKeywords } from '~/lib/keywords/useAddKeywords';

/** Adds a query to the current site's keywords and confirms it. Past the limit, the Paywall opens. */
export function useTrackQuery(): (query: string) => void {
  const { t } = useTranslation('insights');
  const { mutate } = useAddKeywords(useSite().id);
  return (query) =>
    mutate([query], {
      onSuccess: () => toast.success(t('tracked'), { id: 'queryTracked', description: query }),
    });
}
