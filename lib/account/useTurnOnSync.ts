import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/contexts/RuntimeContext';
import { showToast } from '~/lib/showToast';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

import { turnOnSync } from './account';

/** Returns to Settings with sync on, or opens the merge question if that comes first. */
export function useTurnOnSync() {
  const { t } = useTranslation('sync');
  const runtime = useRuntime();
  return useExclusiveMutation({
    mutationFn: (options: { hasMergeConsent: boolean }) => turnOnSync(runtime, options),
    onSuccess(outcome) {
      router.dismissTo('/settings');
      if (outcome === 'needsMergeConsent') router.navigate('/settings/account/merge');
      else showToast('success', t('turnedOn'));
    },
  });
}
