import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useRuntime } from '~/contexts/RuntimeContext';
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
      toast.success(t('signOut.done'));
    },
  });
}
