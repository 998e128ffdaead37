import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { NumberedSteps } from '~/components/ui/NumberedSteps';
import { Text } from '~/components/ui/Text';
import type { Instructions } from '~/lib/audit/fixes';

export function InstructionList({ title, note, steps }: Instructions) {
  return (
    <View className="gap-3">
      <Text variant="title" role="heading">
        {title}
      </Text>
      {note ? (
        <View className="flex-row gap-2 rounded-tile bg-background p-3">
          <Icon icon={Info} size={17} color="accent" />
          <Text variant="caption" className="flex-1">
            {note}
          </Text>
        </View>
      ) : null}
      <NumberedSteps steps={steps} />
    </View>
  );
}
