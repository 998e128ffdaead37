import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from '~/lib/i18n/createI18n';
import type { Services } from '~/lib/services/services';

import { createQueryClient } from './createQueryClient';
import { RuntimeProvider } from './RuntimeProvider';
import { ThemeRoot } from './ThemeRoot';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Everything that the screens need above the router. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [i18n] = useState(() => createI18n(services.getDeviceLanguage()));
  const [queryClient] = useState(() => createQueryClient(i18n));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <ThemeRoot>
            <RuntimeProvider services={services}>{children}</RuntimeProvider>
          </ThemeRoot>
        </SafeAreaProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
