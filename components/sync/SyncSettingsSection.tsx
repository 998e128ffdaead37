import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { EraseDataRow } from '~/components/account/EraseDataRow';
import { ListCard } from '~/components/ui/Card';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useSyncStatus } from '~/contexts/SyncContext';

import { SyncStatusRow } from './SyncStatusRow';
import { SyncSwitchRow } from './SyncSwitchRow';

export function SyncSettingsSection() {
  const { t } = useTranslation(['sync', 'account']);
  const { status, email } = useSyncStatus();
  return (
    <>
      <SectionHeader title={t('title')} />
      <ListCard>
        <SyncSwitchRow />
        {status.type !== 'off' && <SyncStatusRow />}
        {email !== null && (
          <ListRow
            title={t('account:title')}
            subtitle={email}
            leading={<IconTile icon={UserRound} />}
            onPress={() => router.navigate('/settings/account')}
          />
        )}
      </ListCard>
      <ListCard>
        <EraseDataRow />
      </ListCard>
    </>
  );
}
