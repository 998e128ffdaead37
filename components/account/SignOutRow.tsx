import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '~/components/ui/ConfirmSheet';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { useSignOut } from '~/lib/account/useSignOut';
import { useUnsyncedChangesText } from '~/lib/account/useUnsyncedChangesText';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const unsyncedChangesText = useUnsyncedChangesText();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();

  function handleConfirm() {
    setIsConfirming(false);
    signOut.mutate();
  }

  return (
    <>
      <ListRow
        title={t('signOut.action')}
        subtitle={t('signOut.subtitle')}
        leading={<IconTile icon={LogOut} />}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('signOut.title')}
        message={`${t('signOut.message')} ${unsyncedChangesText}`.trim()}
        confirmLabel={t('signOut.action')}
        onConfirm={handleConfirm}
      />
    </>
  );
}
