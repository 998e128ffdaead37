import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Pressable, Switch, View } from 'react-native';

import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSyncStatus } from '~/contexts/SyncContext';
import { useTurnOnSync } from '~/lib/account/useTurnOnSync';
import { disableSync } from '~/lib/sync/syncSwitch';
import { useColors } from '~/lib/theme/useColors';

/** The whole row is the switch. Without an account, turning it on opens the explanation first. */
export function SyncSwitchRow() {
  const { t } = useTranslation('sync');
  const runtime = useRuntime();
  const colors = useColors();
  const { status, email } = useSyncStatus();
  const turnOn = useTurnOnSync();
  const turnOff = useMutation({ mutationFn: () => disableSync(runtime) });
  const isOn = status.type !== 'off';

  function handlePress() {
    if (isOn) turnOff.mutate();
    else if (email) turnOn.mutate({ hasMergeConsent: false });
    else router.navigate('/settings/sync');
  }

  return (
    <Pressable
      role="switch"
      aria-label={t('switchLabel')}
      aria-checked={isOn}
      onPress={handlePress}
      className="active:opacity-60">
      <ListRow
        title={t('switchLabel')}
        subtitle={t(isOn ? 'switchOn' : 'switchOff')}
        leading={<IconTile icon={RefreshCw} />}
        trailing={
          <View aria-hidden className="pointer-events-none">
            <Switch value={isOn} trackColor={{ false: colors.outline, true: colors.accent }} />
          </View>
        }
      />
    </Pressable>
  );
}
