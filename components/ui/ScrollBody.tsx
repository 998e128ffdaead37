import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type RefreshControlProps } from 'react-native';

import { useColors } from '~/lib/theme/useColors';

import { Hero } from './Hero';
import { useFocusedInputScroll } from './useFocusedInputScroll';

interface PullToRefreshProps extends Partial<Omit<RefreshControlProps, 'onRefresh'>> {
  onRefresh: () => Promise<unknown>;
}

/** The `refreshControl` of a scroll view or list. It spins until `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  // On Android the scroll view passes its content and style to this element as props.
  return (
    <RefreshControl
      {...props}
      style={[props.style, { zIndex: 1 }]}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.foreground}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}

export interface ScrollBodyProps {
  /** A `Hero`; an empty one unless given. */
  hero?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Cards and section headers. The first child must be a card: it overlaps the brand field. */
  children: ReactNode;
}

/** The scrolling content under a `HeaderBar`: the whole of a site tab. */
export function ScrollBody({ hero = <Hero />, onRefresh, children }: ScrollBodyProps) {
  const focusedInputProps = useFocusedInputScroll();
  return (
    <ScrollView
      {...focusedInputProps}
      className="flex-1 bg-background"
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}>
      {hero}
      <View className="gap-3 px-4 pb-6">{children}</View>
    </ScrollView>
  );
}
