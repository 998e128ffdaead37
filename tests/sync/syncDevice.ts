import { readUserDocuments } from '~/dev/accounts/adminFirestore';
import { syncWithAccount, syncWithNewAccount } from '~/dev/accounts/throwawayAccount';
import { createSite } from '~/lib/sites/siteStore';
import { createFirestoreServer } from '~/lib/sync/firestoreServer';
import { countPendingChanges } from '~/lib/sync/pendingChangeStore';
import { createSyncController } from '~/lib/sync/syncController';
import { addCleanup } from '~/tests/support/cleanups';
import { createTestRuntime } from '~/tests/support/testRuntime';
import { waitUntil } from '~/tests/support/waitUntil';

import { readSyncedRecords } from './syncedRecords';

/** A device with its own SQLite database and a running sync controller on the emulators. */
export async function createDevice({ timeoutMs = undefined, ...runtimeOptions } = {}) {
  const runtime = await createTestRuntime({ tier: 'pro', ...runtimeOptions });
  const device = {
    ...runtime,
    uploadCount: 0,
    /** Replace it to inject a fault. `upload` runs the real Firestore transaction. */
    interceptUpload: (upload, _documentId) => upload(),
    getUid: () => runtime.firebase.auth.currentUser.uid,
    getStatus: () => controller.getState().status,
    getEmail: () => controller.getState().email,
    restart() {
      stop();
      controller = createController();
      stop = controller.start();
    },
  };

  function createServer(uid) {
    const server = createFirestoreServer(runtime.firebase.getFirestore(), uid);
    function updateDocument(documentId, plan) {
      device.uploadCount += 1;
      return device.interceptUpload(() => server.updateDocument(documentId, plan), documentId);
    }
    return { ...server, updateDocument };
  }

  const createController = () =>
    createSyncController(runtime, { createServer, timeoutMs, retryDelayMs: 5 });
  let controller = createController();
  let stop = controller.start();
  addCleanup(() => stop());
  return device;
}

export function addSite(device, domain = 'shop.example') {
  return createSite(device, { domain, displayName: null });
}

export async function createSyncedDevice(options = {}) {
  const device = await createDevice(options);
  const credentials = await syncWithNewAccount(device);
  await waitForStatus(device, { type: 'upToDate' });
  return { device, credentials };
}

/** Two devices on one new account, which both have `site`. */
export async function createDevicePair(firstOptions = {}, secondOptions = {}) {
  const { device: first, credentials } = await createSyncedDevice(firstOptions);
  const second = await createDevice(secondOptions);
  await syncWithAccount(second, credentials);
  // The emulator can fail to report a write to a listener that is still opening.
  await waitForStatus(second, { type: 'upToDate' });
  const site = await addSite(first);
  await waitForConvergence(first, second);
  return { first, second, site, credentials };
}

export function waitForStatus(device, expected) {
  return waitUntil(() => expect(device.getStatus()).toMatchObject(expected));
}

/** Resolves to the records once nothing is pending and every device has the same ones. */
export function waitForConvergence(...devices) {
  return waitUntil(async () => {
    for (const device of devices) {
      expect(await countPendingChanges(device.database)).toBe(0);
      expect(device.getStatus().type).toBe('upToDate');
    }
    const [records, ...otherRecords] = await Promise.all(devices.map(readSyncedRecords));
    for (const other of otherRecords) expect(other).toEqual(records);
    return records;
  });
}

export async function disconnectDevices(...devices) {
  for (const device of devices) {
    device.network.setOnline(false);
    await waitForStatus(device, { type: 'offline' });
  }
}

/** The devices' changes reach the server in the order of the arguments. */
export async function reconnectInOrder(...devices) {
  for (const device of devices) {
    device.network.setOnline(true);
    await waitForConvergence(device);
  }
  return waitForConvergence(...devices);
}

/** Holds back the result of the device's next upload, which the server has already stored. */
export function holdNextAcknowledgement(device) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const stored = new Promise<void>((resolve) => {
    interceptNextUpload(device, async (upload) => {
      const result = await upload();
      resolve();
      await released;
      return result;
    });
  });
  return { stored, release };
}

export function interceptNextUpload(device, intercept) {
  const { interceptUpload } = device;
  device.interceptUpload = (...parameters) => {
    device.interceptUpload = interceptUpload;
    return intercept(...parameters);
  };
}

export async function listServerDomains(uid) {
  const documents = Object.values(await readUserDocuments(uid));
  return documents.flatMap(({ domain }) => domain ?? []).sort();
}
