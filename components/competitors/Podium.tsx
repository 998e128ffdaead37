import Crown from 'lucide-react-native/icons/crown';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';

export function Podium() {
  return (
    <View aria-hidden className="flex-row items-end gap-1.5">
      <View className="h-14 w-12 rounded-tile bg-brand-control" />
      <View className="h-20 w-14 items-center rounded-tile bg-foreground pt-3">
        <Icon icon={Crown} size={26} color="brand" strokeWidth={2.2} />
      </View>
      <View className="h-10 w-12 rounded-tile bg-brand-control" />
    </View>
  );
}
