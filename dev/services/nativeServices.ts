import { createURL } from 'expo-linking';

import { documentService } from '~/lib/services/phone/documents';
import { createAuthPersistence, MAX_CONCURRENT_CALL_COUNT } from '~/lib/services/phone/firebase';
import { createImagePicker } from '~/lib/services/phone/imagePicker';
import { createKeychainSecretStore } from '~/lib/services/phone/keychain';
import { createNetworkStatus } from '~/lib/services/phone/network';
import { createOAuthBrowser } from '~/lib/services/phone/oauthBrowser';

/** The production modules. Only the OAuth return URI differs: Expo Go has a scheme of its own. */
export function createNativeServices() {
  const secrets = createKeychainSecretStore();
  const oauthReturnUri = createURL('oauth');
  return {
    secrets,
    documents: documentService,
    authPersistence: createAuthPersistence(secrets),
    maxConcurrentCallCount: MAX_CONCURRENT_CALL_COUNT,
    imagePicker: createImagePicker(),
    network: createNetworkStatus(),
    oauthReturnUri,
    oauthBrowser: createOAuthBrowser(oauthReturnUri),
  };
}
