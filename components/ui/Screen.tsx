import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

interface ScreenFrameProps extends HeaderBarProps {
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen whose child scrolls by itself, such as a FlashList with a `Hero` as its header. */
export function ScreenFrame({ footer, children, ...headerProps }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      {/* Android draws edge to edge and does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <HeaderBar {...headerProps} />
        <View className="flex-1">{children}</View>
        {footer ? <View className="gap-1 border-t border-border px-4 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A pushed screen: header, scrolling cards and an optional footer. */
export function Screen({
  hero,
  onRefresh,
  children,
  ...frameProps
}: ScreenFrameProps & ScrollBodyProps) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollBody hero={hero} onRefresh={onRefresh}>
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}
