import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { Roboto_900Black } from '@expo-google-fonts/roboto/900Black';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FONT_FAMILIES } from '~/lib/theme/tokens';
import { useColors } from '~/lib/theme/useColors';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Roboto_400Regular,
  [FONT_FAMILIES.medium]: Roboto_500Medium,
  [FONT_FAMILIES.bold]: Roboto_700Bold,
  [FONT_FAMILIES.black]: Roboto_900Black,
};

/** Loads the fonts and gives the colour classes their values for the system's theme. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const colors = useColors();
  const colorVariables = useMemo(() => {
    const entries = Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]);
    return vars(Object.fromEntries(entries));
  }, [colors]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.brand }}>
      <StatusBar style="auto" />
      <View className="flex-1" style={colorVariables}>
        {(areFontsLoaded || fontError) && children}
      </View>
    </GestureHandlerRootView>
  );
}
