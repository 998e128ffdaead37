import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { AccountAddressRow } from '~/components/account/AccountAddressRow';
import { SignOutRow } from '~/components/account/SignOutRow';
import { SyncStatusRow } from '~/components/sync/SyncStatusRow';
import { ListCard } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { Screen } from '~/components/ui/Screen';
import { useSyncStatus } from '~/contexts/SyncContext';

export default function AccountScreen() {
  const { t } = useTranslation('account');
  const { status, email } = useSyncStatus();
  const isSignedIn = email !== null;
  return (
    <Screen title={t('title')}>
      <ListCard>
        {isSignedIn && <AccountAddressRow label={t('signedInAs')} />}
        {status.type !== 'off' && <SyncStatusRow />}
        <ListRow
          title={t('whatIsStored')}
          leading={<IconTile icon={ShieldCheck} />}
          onPress={() => router.navigate('/settings/sync')}
        />
      </ListCard>
      {isSignedIn && (
        <ListCard>
          <SignOutRow />
          <ListRow
            title={t('delete.title')}
            subtitle={t('delete.subtitle')}
            titleColor="danger"
            leading={<IconTile icon={Trash} tone="danger" />}
            onPress={() => router.navigate('/settings/account/delete')}
          />
        </ListCard>
      )}
    </Screen>
  );
}
