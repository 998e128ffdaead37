import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/contexts/RuntimeContext';
import { showToast } from '~/lib/showToast';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

import { signOutOfAccount } from './account';

/** Signs out and returns to Settings. */
export function useSignOut() {
  const { t } = useTranslation('account');
  const runtime = useRuntime();
  return useExclusiveMutation({
    mutationFn: () => signOutOfAccount(runtime),
    onSuccess() {
      router.dismissTo('/settings');
      showToast('success', t('signOut.done'));
    },
  });
}
