import { waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '~/components/shell/AppProviders';
import { useRuntime } from '~/contexts/RuntimeContext';
import type { Language } from '~/contracts/language';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { seedDevice, type SeedOptions } from '~/dev/services/seedDevice';

import { createTestRuntime } from './testRuntime';

// The first render of a file also transforms every route.
const LAUNCH_TIMEOUT_MS = 240_000;

interface RenderOptions<Seeded> extends SeedOptions<Seeded> {
  /** The device's language. */
  language?: Language;
  /** An existing device to launch the app on. After `screen.unmount()`, this is a restart. */
  runtime?: NodeRuntime;
}

/**
 * Launches the real routes on a simulated device. The returned `runtime` is the app's own, so a
 * write through it reaches the screen.
 */
export async function renderApp<Seeded>(options: RenderOptions<Seeded> = {}) {
  const { tier, language } = options;
  const device = options.runtime ?? (await createTestRuntime({ tier, deviceLanguage: language }));
  const { seeded, url } = await seedDevice(device, options);

  const onRuntime = jest.fn();
  function RuntimeProbe() {
    onRuntime(useRuntime());
    return null;
  }
  function Wrapper({ children }) {
    // `renderRouter` has just turned fake timers on. A timer that the app set now would never fire.
    jest.useRealTimers();
    return (
      <AppProviders services={device}>
        {children}
        <RuntimeProbe />
      </AppProviders>
    );
  }

  const { getPathname } = renderRouter('./app', { initialUrl: url, wrapper: Wrapper });
  await waitFor(() => expect(onRuntime).toHaveBeenCalled(), { timeout: LAUNCH_TIMEOUT_MS });

  const runtime: NodeRuntime = { ...device, ...onRuntime.mock.lastCall[0] };
  return { runtime, seeded, getPathname };
}
