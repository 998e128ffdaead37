import assert from 'node:assert/strict';

import { createKeywordIndex } from '~/contracts/keyword';
import { createTestDatabase } from '~/tests/support/testDatabase';

import { readSyncedRecords } from '../syncedRecords';
import { createSimulatedDevice } from './simulatedDevice';
import { createSimulatedServer } from './simulatedServer';
import { DEVICE_COUNT, runStep } from './steps';

const MAX_SETTLE_ROUNDS = 10;

export function createSimulationDatabases() {
  return Promise.all(Array.from({ length: DEVICE_COUNT }, createTestDatabase));
}

/** Runs `steps`, lets the network deliver everything, and throws if a guarantee is broken. */
export async function runSimulation(databases, steps) {
  const server = createSimulatedServer();
  const history = {
    hasProClaim: true,
    deletedSiteIds: new Set(),
    deletedKeywords: new Set(),
    /** The sites that each unique keyword has been on; a merge moves it to another. */
    siteIdsByKeyword: new Map(),
  };
  const devices = await Promise.all(
    databases.map((database, index) =>
      createSimulatedDevice(database, server, index, () => recordKeywordSites(database, history))
    )
  );

  for (const step of steps) await runStep(step, devices[step.deviceIndex], history);
  await settleDevices(devices);

  const [records, ...otherRecords] = await Promise.all(
    devices.map(({ runtime }) => readSyncedRecords(runtime))
  );
  for (const other of otherRecords) assert.deepEqual(other, records, 'The devices differ.');
  assertMatchesServer(records, server);
  assertNothingLost(records, history);
  assertNoDuplicateKeywords(records);
}

async function recordKeywordSites(database, history) {
  for (const { text, siteId } of await database.getAll(
    'SELECT text, site_id AS siteId FROM keywords'
  )) {
    history.siteIdsByKeyword.get(text)?.add(siteId);
  }
}

/** Uses only messages that are under way: a fresh snapshot would hide a device that diverged. */
async function settleDevices(devices) {
  for (let round = 0; round < MAX_SETTLE_ROUNDS; round++) {
    let hasWork = false;
    for (const device of devices) {
      while (device.hasSnapshots()) {
        hasWork = true;
        await device.receiveSnapshot();
      }
      for (const documentId of await device.listPendingIds())
        await device.startUpload(documentId, true);
      while (device.listUploadIds().length > 0) {
        hasWork = true;
        await device.advanceUpload(device.listUploadIds()[0]);
      }
      while (device.hasStalledCommits()) {
        hasWork = true;
        device.deliverStalledCommit();
      }
    }
    if (hasWork) continue;
    for (const device of devices)
      assert.deepEqual(await device.listPendingIds(), [], 'Changes stay pending.');
    return;
  }
  assert.fail(`The devices still exchange messages after ${MAX_SETTLE_ROUNDS} rounds.`);
}

function assertMatchesServer({ sites }, server) {
  const serverSites = [...server.documents]
    .filter(([, data]) => data.domain)
    .map(([id, data]) => [
      id,
      data.domain,
      data.displayName,
      data.keywords.map(({ text }) => text).sort(),
    ]);
  const localSites = sites.map((site) => [
    `sites/${site.id}`,
    site.domain,
    site.displayName,
    [...site.keywords].sort(),
  ]);
  assert.deepEqual(localSites.sort(), serverSites.sort(), 'The devices differ from the server.');
}

function assertNothingLost({ sites }, { deletedSiteIds, deletedKeywords, siteIdsByKeyword }) {
  assert.ok(!sites.some(({ id }) => deletedSiteIds.has(id)), 'A deleted site returned.');
  const keywords = new Set(sites.flatMap((site) => site.keywords));
  for (const [text, siteIds] of siteIdsByKeyword) {
    const isDeleted =
      deletedKeywords.has(text) || [...siteIds].some((id) => deletedSiteIds.has(id));
    assert.ok(isDeleted || keywords.has(text), `Keyword "${text}" was lost.`);
  }
}

function assertNoDuplicateKeywords({ sites }) {
  for (const { keywords } of sites) {
    const index = createKeywordIndex();
    for (const text of keywords) {
      assert.deepEqual(index.findMatches(text), [], `Keyword "${text}" is tracked twice.`);
      index.add(text, text);
    }
  }
}
