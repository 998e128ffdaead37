import { Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { SiteHeader } from '~/components/sites/SiteHeader';
import { SITE_TABS, SiteTabBar } from '~/components/sites/SiteTabBar';
import { useColors } from '~/lib/theme/useColors';

export default function SiteTabsLayout() {
  const colors = useColors();
  return (
    <View className="flex-1">
      <SiteHeader />
      <Tabs
        backBehavior="none"
        tabBar={(props) => <SiteTabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}>
        {SITE_TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </View>
  );
}
