import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { SiteHeader } from '~/components/sites/SiteHeader';
import { SITE_TABS, SiteTabBar } from '~/components/sites/SiteTabBar';

export default function SiteTabsLayout() {
  const [headerHeight, setHeaderHeight] = useState(0);
  return (
    <View className="flex-1">
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        <SiteHeader />
      </View>
      <Tabs
        backBehavior="none"
        tabBar={(props) => <SiteTabBar {...props} />}
        screenOptions={{ headerShown: false }}
        // Around each screen and not the navigator, so that the tab bar stays behind the keyboard.
        screenLayout={({ children }) => (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={headerHeight}
            className="flex-1">
            {children}
          </KeyboardAvoidingView>
        )}>
        {SITE_TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </View>
  );
}
