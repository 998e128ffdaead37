import { browserLocalPersistence } from 'firebase/auth';
import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

import { createImagePicker } from '~/lib/services/phone/imagePicker';
import type {
  DocumentService,
  NetworkStatus,
  OAuthBrowser,
  SecretStore,
} from '~/lib/services/services';

import { SECRET_KEY_PREFIX } from './launchOptions';
import { createSwitchableNetwork } from './switchableNetwork';

const POPUP_POLL_INTERVAL_MS = 100;

const secrets: SecretStore = {
  getItem: async (key) => localStorage.getItem(SECRET_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECRET_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECRET_KEY_PREFIX + key),
  async clear() {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(SECRET_KEY_PREFIX));
    for (const key of keys) localStorage.removeItem(key);
  },
};

/** A report opens as HTML in a new tab, where the browser can print it. */
const documents: DocumentService = {
  printPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
  sharePdf: async (uri) => void window.open(uri),
  async shareText(text) {
    window.open(URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' })));
  },
  deleteAllFiles: async () => undefined,
};

/** The return page, dev/public/oauth.html, posts its URL to this window. */
const popupOAuthBrowser: OAuthBrowser = {
  authorize: (authorizationUrl) =>
    new Promise((resolve) => {
      const popup = window.open(authorizationUrl, 'oauth', 'width=420,height=640');
      const handleMessage = (event: MessageEvent<string>) => {
        if (event.source === popup) finish(event.data);
      };
      const timer = setInterval(
        () => (popup?.closed ?? true) && finish(null),
        POPUP_POLL_INTERVAL_MS
      );
      function finish(returnUrl: string | null) {
        clearInterval(timer);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(returnUrl);
      }
      window.addEventListener('message', handleMessage);
    }),
};

/** Starts online whatever `navigator.onLine` says, since the dev services are on loopback. */
function createBrowserNetwork(): NetworkStatus {
  const network = createSwitchableNetwork();
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return network;
}

/** Replacements for the native modules that a browser lacks. */
export function createBrowserServices() {
  // The bottom sheet's text input calls this on blur; react-native-web has only its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // Sheets move the screen reader's focus with this, which react-native-web lacks.
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
  // Sheets listen for Android's back button, for which react-native-web only logs an error.
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });

  return {
    secrets,
    documents,
    authPersistence: browserLocalPersistence,
    maxConcurrentCallCount: Infinity,
    imagePicker: createImagePicker(URL.revokeObjectURL),
    network: createBrowserNetwork(),
    oauthReturnUri: `${window.location.origin}/oauth.html`,
    oauthBrowser: popupOAuthBrowser,
  };
}
