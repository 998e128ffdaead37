import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '~/lib/services/services';

import { createSecretStore } from './secretStore';

// Secrets stay out of backups, and remain readable when the screen locks during a long run.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createKeychainSecretStore(): SecretStore {
  const secrets = createSecretStore({
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  });

  // iOS keeps an app's keychain entries after it is deleted, but not its files. The store runs its
  // operations in order, so nothing reads a leftover secret before `clear` ends.
  const installMarker = new File(Paths.document, 'install-marker');
  if (!installMarker.exists) void secrets.clear().then(() => installMarker.create());

  return secrets;
}
