import { DEV_FIREBASE_APP_NAME, SECRET_KEY_PREFIX } from '~/dev/services/launchOptions';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';

import { dumpDatabase } from './dumpDatabase';
import type { DeviceOptions } from './preview';

/** The options with which the browser preview resumes a device that was seeded in Node. */
export async function exportDevice(runtime: NodeRuntime): Promise<DeviceOptions> {
  const localStorage: Record<string, string> = {};
  for (const [key, value] of runtime.secretValues) localStorage[SECRET_KEY_PREFIX + key] = value;

  const { currentUser, config } = runtime.firebase.auth;
  if (currentUser) {
    const userKey = `firebase:authUser:${config.apiKey}:${DEV_FIREBASE_APP_NAME}`;
    localStorage[userKey] = JSON.stringify(currentUser);
  }

  return {
    localStorage,
    launchOptions: {
      databaseScript: await dumpDatabase(runtime.database),
      isOffline: !runtime.network.isOnline(),
      clockOffsetMs: runtime.clock.getTimeMs() - Date.now(),
      tier: runtime.billing.getTier(),
      purchaseOutcome: runtime.billing.getOutcome(),
      pickedImage: await runtime.imagePicker.pickImage(),
    },
  };
}
