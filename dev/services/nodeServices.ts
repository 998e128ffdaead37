import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import type { Language } from '~/contracts/language';
import { createFakeBilling, type FakeTier } from '~/dev/billing/fakeBilling';
import type { Services } from '~/lib/services/services';

import { connectToEmulators } from './emulatorConnection';
import { createMemorySecretStore } from './memorySecretStore';
import {
  createRecordingDocuments,
  createScriptedImagePicker,
  createScriptedOAuthBrowser,
  createSettableClock,
} from './scriptedServices';
import { createSqlJsConnection } from './sqlJsConnection';
import { createSwitchableNetwork } from './switchableNetwork';

export interface NodeServicesOptions {
  tier?: FakeTier;
  deviceLanguage?: Language;
}

export type NodeServices = Awaited<ReturnType<typeof createNodeServices>>;

/** One simulated device for tests, benchmarks and screenshot seeds. Its data outlives a restart. */
export async function createNodeServices({
  tier,
  deviceLanguage = 'en',
}: NodeServicesOptions = {}) {
  const firebase = connectToEmulators(randomUUID(), inMemoryPersistence);
  const sqlConnection = await createSqlJsConnection();
  const secretValues = new Map<string, string>();
  const openedUrls: string[] = [];

  const services = {
    firebase,
    openSqlConnection: async () => sqlConnection,
    secrets: createMemorySecretStore(secretValues),
    billing: createFakeBilling({ tier }),
    oauthBrowser: createScriptedOAuthBrowser(),
    documents: createRecordingDocuments(),
    imagePicker: createScriptedImagePicker(),
    network: createSwitchableNetwork(),
    clock: createSettableClock(),
    createId: (): string => randomUUID(),
    getDeviceLanguage: () => deviceLanguage,
    openUrl: async (url) => void openedUrls.push(url),
  } satisfies Services;

  return {
    ...services,
    sqlConnection,
    secretValues,
    openedUrls,
    close: () => deleteApp(firebase.auth.app),
  };
}
