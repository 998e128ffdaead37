import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { ENGINE_NAMES, type Engine } from '~/contracts/engine';

const FILL_CLASSES = { google: 'bg-avatar-3', bing: 'bg-avatar-6', yandex: 'bg-avatar-1' };

/** The engine's initial. The app is not affiliated with the engines and uses none of their logos. */
export function EngineTile({ engine }: { engine: Engine }) {
  return (
    <View
      aria-hidden
      className={`h-10 w-10 items-center justify-center rounded-full ${FILL_CLASSES[engine]}`}>
      <Text variant="title" allowFontScaling={false}>
        {ENGINE_NAMES[engine].charAt(0)}
      </Text>
    </View>
  );
}
