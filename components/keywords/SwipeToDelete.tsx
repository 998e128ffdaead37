import { impactAsync } from 'expo-haptics';
import Trash from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';

/** Far enough that a scroll with some sideways drift deletes nothing. */
const DELETE_THRESHOLD_PT = 110;

interface SwipeToDeleteProps {
  /** The list recycles rows, so the swipe resets when this changes. */
  itemId: string;
  /** Resolves to whether the item was deleted. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

/** Fills the width of a `ListCardItem`. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  async function handleOpen() {
    void impactAsync();
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  return (
    <View className="-mx-4">
      <Swipeable
        ref={swipeableRef}
        rightThreshold={DELETE_THRESHOLD_PT}
        overshootRight={false}
        renderRightActions={() => <DeleteBackground />}
        onSwipeableWillOpen={() => void handleOpen()}>
        <View className="bg-surface px-4">{children}</View>
      </Swipeable>
    </View>
  );
}

function DeleteBackground() {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-2 bg-danger-fill px-5">
      <Text variant="strong" color="danger">
        {t('delete')}
      </Text>
      <Icon icon={Trash} color="danger" />
    </View>
  );
}
