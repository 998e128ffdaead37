import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';

export const SITE_TABS = [
  { name: 'index', labelKey: 'overview', icon: ChartLine },
  { name: 'keywords', labelKey: 'keywords', icon: KeyRound },
  { name: 'speed', labelKey: 'speed', icon: Gauge },
  { name: 'audit', labelKey: 'audit', icon: ListChecks },
  { name: 'inspect', labelKey: 'inspect', icon: ScanSearch },
] as const;

export function SiteTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('sites');
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}>
      {SITE_TABS.map(({ name, labelKey, icon }) => {
        const isSelected = name === selectedName;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`tabs.${labelKey}`)}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-1 pb-1 pt-2 active:opacity-60">
            <View
              className={`h-[30px] w-[54px] items-center justify-center overflow-hidden rounded-full ${isSelected ? 'bg-brand' : 'bg-transparent'}`}>
              <Icon icon={icon} color={isSelected ? 'foreground' : 'muted'} />
            </View>
            <Text
              variant={isSelected ? 'smallStrong' : 'small'}
              color={isSelected ? 'foreground' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}>
              {t(`tabs.${labelKey}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
