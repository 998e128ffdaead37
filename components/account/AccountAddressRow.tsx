import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { IconTile } from '~/components/ui/IconTile';
import { Text } from '~/components/ui/Text';
import { useSyncStatus } from '~/contexts/SyncContext';
import { addBreakPoints } from '~/lib/text/addBreakPoints';

/** The signed-in account's e-mail address under `label`, as a row of a `ListCard`. */
export function AccountAddressRow({ label }: { label: string }) {
  const { email } = useSyncStatus();
  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconTile icon={UserRound} />
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="strong">{addBreakPoints(email ?? '')}</Text>
      </View>
    </View>
  );
}
