import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

import { BrandMark } from './BrandMark';
import { BrandRings } from './BrandRings';
import { Text } from './Text';

interface BrandScreenProps {
  /** A row of controls at the top, spread to both edges. */
  topBar?: ReactNode;
  /** What the rings surround; the mark unless given. */
  illustration?: ReactNode;
  headline: string;
  message?: string;
  /** Cards under the message. */
  children?: ReactNode;
  footer: ReactNode;
}

/** A whole screen in the brand colour: Onboarding, the empty Dashboard, the Paywall, dead ends. */
export function BrandScreen({
  topBar,
  illustration,
  headline,
  message,
  children,
  footer,
}: BrandScreenProps) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const isDense = isCompact || Boolean(children);
  // The rings lie outside the scroll view, which would clip them, and follow the illustration.
  const [scrollViewTop, setScrollViewTop] = useState(0);
  const [illustrationCenter, setIllustrationCenter] = useState<number | null>(null);

  return (
    <View
      className="flex-1 overflow-hidden bg-brand"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {illustrationCenter !== null && (
        <View className="absolute inset-x-0" style={{ top: scrollViewTop + illustrationCenter }}>
          <BrandRings />
        </View>
      )}
      {topBar ? (
        <View className="h-[60px] flex-row items-center justify-between gap-2.5 px-4">
          {topBar}
        </View>
      ) : null}
      <ScrollView
        onLayout={({ nativeEvent: { layout } }) => setScrollViewTop(layout.y)}
        contentContainerClassName="grow justify-center gap-3 px-4 py-3">
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setIllustrationCenter(layout.y + layout.height / 2)
          }
          className={`items-center ${isDense ? 'mb-1' : 'mb-10'}`}>
          {illustration ?? <BrandMark size={isDense ? 72 : 116} />}
        </View>
        <Text
          variant={isCompact ? 'headline' : 'display'}
          role="heading"
          className="px-3 text-center">
          {headline}
        </Text>
        {message ? (
          <Text variant="lead" className="px-2 text-center">
            {message}
          </Text>
        ) : null}
        {children}
      </ScrollView>
      <View className="gap-2.5 px-4 py-3">{footer}</View>
    </View>
  );
}
