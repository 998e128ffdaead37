import { Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { View } from 'react-native';

import { Monitors } from '~/components/shell/Monitors';
import { Toasts } from '~/components/shell/Toasts';
import { SheetProvider } from '~/components/ui/SheetProvider';
import { EntitlementProvider } from '~/contexts/EntitlementContext';
import { SyncProvider } from '~/contexts/SyncContext';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { useAppliedLanguage } from '~/lib/i18n/useAppliedLanguage';
import { STACK_OPTIONS } from '~/lib/navigation/stackOptions';
import { useNavigationTheme } from '~/lib/navigation/useNavigationTheme';
import { readPreferences } from '~/lib/preferences/preferencesStore';

export { ErrorScreen as ErrorBoundary } from '~/components/shell/ErrorScreen';

export default function RootLayout() {
  const navigationTheme = useNavigationTheme();
  const preferences = useDatabaseQuery(['preferences'], readPreferences);
  useAppliedLanguage(preferences?.language);
  if (!preferences) return null;

  return (
    <EntitlementProvider>
      <SyncProvider>
        <View className="flex-1" onLayout={() => hideSplashScreen()}>
          <SheetProvider>
            <ThemeProvider value={navigationTheme}>
              <Stack screenOptions={STACK_OPTIONS}>
                <Stack.Protected guard={!preferences.hasCompletedOnboarding}>
                  <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
                </Stack.Protected>
                <Stack.Protected guard={preferences.hasCompletedOnboarding}>
                  <Stack.Screen name="index" options={{ animation: 'fade' }} />
                </Stack.Protected>
                <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
              </Stack>
            </ThemeProvider>
          </SheetProvider>
          <Toasts />
          <Monitors />
        </View>
      </SyncProvider>
    </EntitlementProvider>
  );
}
