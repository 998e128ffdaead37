import '~/global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '~/lib/services/services';

import { AppProviders } from './shell/AppProviders';

// Hidden by the first screen that renders: the root layout, or the error screen.
void preventAutoHideAsync();

const routes = require.context('../app');

interface AppRootProps {
  services: Services;
  /** Drawn over the screens, inside every provider but outside the router. */
  children?: ReactNode;
}

export function AppRoot({ services, children }: AppRootProps) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
