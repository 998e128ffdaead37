import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '~/lib/navigation/useDiscardGuard';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ guard }: { guard: DiscardGuard }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={guard.isAsking}
      onClose={guard.keepEditing}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
      onConfirm={guard.discard}
      isDestructive
    />
  );
}
