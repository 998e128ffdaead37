import { useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '~/lib/navigation/goBack';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

import { BrandRings } from './BrandRings';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function BackButton({ kind = 'back' }: { kind?: 'back' | 'close' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const icon = kind === 'back' ? ChevronLeft : X;

  // The second press of a double tap arrives after this screen has lost focus.
  function handlePress() {
    if (navigation.isFocused()) goBack();
  }

  return <IconButton icon={icon} accessibilityLabel={t(kind)} onPress={handlePress} />;
}

export interface HeaderBarProps {
  title: string;
  subtitle?: string | null;
  /** A back button unless given. */
  leading?: ReactNode;
  /** `IconButton`s. */
  actions?: ReactNode;
}

/** The fixed top of the brand field. `Hero` continues it inside the scrolling content. */
export function HeaderBar({ title, subtitle, leading = <BackButton />, actions }: HeaderBarProps) {
  const insets = useSafeAreaInsets();
  const gapClassName = useIsCompactLayout() ? 'gap-1.5' : 'gap-2.5';
  return (
    <View className="overflow-hidden bg-brand" style={{ paddingTop: insets.top }}>
      <View className="absolute bottom-[52px] right-9">
        <BrandRings />
      </View>
      <View className={`h-[60px] flex-row items-center px-4 ${gapClassName}`}>
        {leading}
        <View className="flex-1">
          <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}
