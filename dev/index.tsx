import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { AppRoot } from '~/components/AppRoot';

import { DevPanel } from './panel/DevPanel';
import { createDevServices } from './services/devServices';

const launchOptions = globalThis.sitepanoLaunchOptions ?? {};
const pendingServices = createDevServices(launchOptions);

function DevApp() {
  const services = use(pendingServices);
  return (
    <AppRoot services={services}>
      {!launchOptions.isPanelHidden && <DevPanel services={services} />}
    </AppRoot>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
