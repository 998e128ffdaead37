import { OAUTH_RETURN_URI } from '~/contracts/oauth';
import type { Services } from '~/lib/services/services';

import { deviceServices } from './deviceServices';
import { documentService } from './documents';
import { connectToFirebase } from './firebase';
import { readFirebaseConfig } from './firebaseConfig';
import { createImagePicker } from './imagePicker';
import { createKeychainSecretStore } from './keychain';
import { createNetworkStatus } from './network';
import { createOAuthBrowser } from './oauthBrowser';
import { unavailableBilling } from './unavailableBilling';

export function createPhoneServices(): Services {
  const secrets = createKeychainSecretStore();
  return {
    ...deviceServices,
    firebase: connectToFirebase(readFirebaseConfig(), secrets),
    secrets,
    billing: unavailableBilling,
    oauthBrowser: createOAuthBrowser(OAUTH_RETURN_URI),
    documents: documentService,
    imagePicker: createImagePicker(),
    network: createNetworkStatus(),
  };
}
