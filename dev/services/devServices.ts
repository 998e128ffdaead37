import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { OAUTH_RETURN_URI } from '~/contracts/oauth';
import { createFakeBilling, FAKE_TIERS } from '~/dev/billing/fakeBilling';
import { getServiceUrl } from '~/dev/ports';
import type { SqlConnection } from '~/lib/database/database';
import { deviceServices } from '~/lib/services/phone/deviceServices';
import type { OAuthBrowser, SecretStore, Services } from '~/lib/services/services';

import { createBrowserServices } from './browserServices';
import { connectToEmulators } from './emulatorConnection';
import { DEV_FIREBASE_APP_NAME, type LaunchOptions } from './launchOptions';
import { createNativeServices } from './nativeServices';
import { createSwitchableNetwork } from './switchableNetwork';

const TIER_KEY = 'dev.tier';

export type DevServices = Awaited<ReturnType<typeof createDevServices>>;

export async function createDevServices(options: LaunchOptions) {
  const { authPersistence, maxConcurrentCallCount, oauthReturnUri, ...host } =
    Platform.OS === 'web' ? createBrowserServices() : createNativeServices();
  const { databaseScript, pendingRead, pickedImage, clockOffsetMs = 0 } = options;

  const network = createSwitchableNetwork(host.network);
  network.setOnline(!options.isOffline);

  return {
    ...deviceServices,
    ...host,
    network,
    firebase: {
      ...connectToEmulators(DEV_FIREBASE_APP_NAME, authPersistence),
      maxConcurrentCallCount,
    },
    billing: await createStoredBilling(host.secrets, options),
    oauthBrowser: routeThroughRelay(host.oauthBrowser, oauthReturnUri),
    clock: { getTimeMs: () => Date.now() + clockOffsetMs },
    imagePicker: pickedImage ? { pickImage: async () => pickedImage } : host.imagePicker,
    openSqlConnection: databaseScript
      ? () => openMemoryDatabase(databaseScript, pendingRead)
      : deviceServices.openSqlConnection,
  } satisfies Services;
}

/** The tier outlives a reload, as a store account's subscription does. */
async function createStoredBilling(secrets: SecretStore, { tier, purchaseOutcome }: LaunchOptions) {
  const storedTier = await secrets.getItem(TIER_KEY);
  return createFakeBilling({
    tier: FAKE_TIERS.find((candidate) => candidate === storedTier) ?? tier,
    outcome: purchaseOutcome,
    onTierChange: (newTier) => void secrets.setItem(TIER_KEY, newTier),
  });
}

function routeThroughRelay(browser: OAuthBrowser, returnUri: string): OAuthBrowser {
  return {
    async authorize(authorizationUrl) {
      const query = new URLSearchParams({ authorizationUrl, returnUri });
      const returnUrl = await browser.authorize(`${getServiceUrl('oauthRelay')}/start?${query}`);
      return returnUrl && OAUTH_RETURN_URI + new URL(returnUrl).search;
    },
  };
}

async function openMemoryDatabase(script: string, pendingRead?: string): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(':memory:');
  await connection.execAsync(script);
  return {
    execAsync: (sql) => connection.execAsync(sql),
    runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) =>
      pendingRead && sql.includes(pendingRead)
        ? new Promise(() => undefined)
        : connection.getAllAsync(sql, parameters),
  };
}
