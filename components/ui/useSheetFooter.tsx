import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { useLayoutEffect, useState, useSyncExternalStore, type FC, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createEmitter } from '~/lib/emitter';

/**
 * A sheet's `footerComponent` that shows `content` and keeps its identity. A new component on each
 * render would remount the footer's button, which cancels a press in progress.
 */
export function useSheetFooter(content: ReactNode): FC<BottomSheetFooterProps> | undefined {
  const [{ Footer, setContent }] = useState(createFooter);
  useLayoutEffect(() => setContent(content), [content, setContent]);
  return content ? Footer : undefined;
}

function createFooter() {
  const changes = createEmitter();
  let currentContent: ReactNode = null;

  function setContent(content: ReactNode) {
    currentContent = content;
    changes.emit();
  }

  function Footer(props: BottomSheetFooterProps) {
    const insets = useSafeAreaInsets();
    const content = useSyncExternalStore(changes.subscribe, () => currentContent);
    return (
      <BottomSheetFooter {...props}>
        <View className="gap-1 bg-surface px-5 pt-2" style={{ paddingBottom: insets.bottom + 12 }}>
          {content}
        </View>
      </BottomSheetFooter>
    );
  }

  return { Footer, setContent };
}
