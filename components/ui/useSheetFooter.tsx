import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createEmitter } from '~/lib/emitter';

/**
 * A sheet's `footerComponent` that shows `content` and keeps its identity. A new component on each
 * render would remount the footer's button, which cancels a press in progress.
 */
export function useSheetFooter(content: ReactNode) {
  const [footerHeight, setFooterHeight] = useState(0);
  const [{ Footer, setContent }] = useState(() => createFooter(setFooterHeight));
  useLayoutEffect(() => setContent(content), [content, setContent]);
  return { footerComponent: content ? Footer : undefined, footerHeight };
}

function createFooter(onHeightChange: (height: number) => void) {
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
        <View
          onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
          className="gap-1 bg-surface px-5 pt-2"
          style={{ paddingBottom: insets.bottom + 12 }}>
          {content}
        </View>
      </BottomSheetFooter>
    );
  }

  return { Footer, setContent };
}
