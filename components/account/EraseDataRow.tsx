import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '~/components/ui/ConfirmSheet';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSyncStatus } from '~/contexts/SyncContext';
import { eraseDeviceData } from '~/lib/account/eraseDeviceData';
import { useUnsyncedChangesText } from '~/lib/account/useUnsyncedChangesText';
import { showToast } from '~/lib/showToast';
import { useExclusiveMutation } from '~/lib/tasks/useExclusiveMutation';

export function EraseDataRow() {
  const { t } = useTranslation('account');
  const runtime = useRuntime();
  const { email } = useSyncStatus();
  const unsyncedChangesText = useUnsyncedChangesText();
  const [isConfirming, setIsConfirming] = useState(false);
  const erasure = useExclusiveMutation({
    mutationFn: () => eraseDeviceData(runtime),
    onSuccess: () => showToast('success', t('erase.done')),
  });
  const consequence = email
    ? `${t('erase.withAccount')}\n\n${unsyncedChangesText}`.trim()
    : t('erase.withoutAccount');

  function handleConfirm() {
    setIsConfirming(false);
    // From the Dashboard, the root layout moves on to onboarding once the data is gone.
    router.dismissTo('/');
    erasure.mutate();
  }

  return (
    <>
      <ListRow
        title={t('erase.action')}
        titleColor="danger"
        leading={<IconTile icon={Eraser} tone="danger" />}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('erase.title')}
        message={`${t('erase.message')}\n\n${consequence}`}
        confirmLabel={t('erase.confirm')}
        onConfirm={handleConfirm}
        isDestructive
      />
    </>
  );
}
