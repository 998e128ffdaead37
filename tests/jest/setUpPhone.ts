import 'react-native-gesture-handler/jestSetup';

import { cleanup, configure } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { runCleanups } from '~/tests/support/cleanups';

// Reanimated runs its animations in JavaScript under Jest; its mock lacks what the sheets use.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// The preset's mock returns empty values, and the provider stand-in verifies the PKCE challenge.
jest.mock('expo-crypto', () => {
  const { createHash, webcrypto } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

// Without a measured size FlashList renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// The test renderer has no native views, so every sheet would log this with a long stack trace.
const SCROLLABLE_WARNING = "Couldn't find the scrollable node handle id!";
const logWarning = console.warn;
console.warn = (...args) => {
  if (args[0] !== SCROLLABLE_WARNING) logWarning(...args);
};

// A file's first test also transforms every route, which takes minutes with a cold cache.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 30_000 });

// The app updates when real SQLite and emulator calls end, which no `act` call can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  // Toasts live in a module, where they and their timers would outlast the test.
  toast.dismiss();
  await runCleanups();
});
