import { AppError } from '~/contracts/errors';
import { readUserDocuments, writeDocumentAsAdmin } from '~/dev/accounts/adminFirestore';
import { turnOnSync } from '~/lib/account/account';
import { addKeywords } from '~/lib/keywords/keywordStore';
import { deleteSite, updateSite } from '~/lib/sites/siteStore';
import { disableSync } from '~/lib/sync/syncSwitch';
import { waitUntil } from '~/tests/support/waitUntil';

import {
  addSite,
  createDevicePair,
  createSyncedDevice,
  disconnectDevices,
  holdNextAcknowledgement,
  interceptNextUpload,
  listServerDomains,
  waitForConvergence,
  waitForStatus,
} from './syncDevice';
import { readSyncedRecords } from './syncedRecords';

const failUpload = () =>
  Promise.reject(new AppError('serverUnreachable', 'The test dropped the upload.'));

describe('during a push', () => {
  it('keeps an edit of the field that is being sent', async () => {
    const { first, second, site } = await createDevicePair();
    const acknowledgement = holdNextAcknowledgement(first);
    await updateSite(first, site.id, { displayName: 'Sent' });
    await acknowledgement.stored;

    await updateSite(first, site.id, { displayName: 'Edited' });
    acknowledgement.release();

    expect((await waitForConvergence(first, second)).sites).toMatchObject([
      { displayName: 'Edited' },
    ]);
  });

  it('deletes a new site everywhere', async () => {
    const { first, second, site } = await createDevicePair();
    const acknowledgement = holdNextAcknowledgement(first);
    const blog = await addSite(first, 'blog.example');
    await acknowledgement.stored;

    await deleteSite(first, blog.id);
    acknowledgement.release();

    expect((await waitForConvergence(first, second)).sites).toMatchObject([{ id: site.id }]);
  });

  it('sends the changes again after a restart', async () => {
    const { first, second, site } = await createDevicePair();
    const started = new Promise<void>((resolve) =>
      interceptNextUpload(first, () => new Promise(() => resolve()))
    );
    await addKeywords(first, site.id, ['mug']);
    await started;

    first.restart();

    expect((await waitForConvergence(first, second)).sites[0].keywords).toEqual(['mug']);
  });
});

describe('with a failing connection', () => {
  it('adds nothing twice when an acknowledgement is lost', async () => {
    const { first, second } = await createDevicePair();
    await disconnectDevices(first);
    await addKeywords(first, (await addSite(first, 'blog.example')).id, ['mug']);
    interceptNextUpload(first, (upload) => upload().then(failUpload));

    first.network.setOnline(true);

    const { sites } = await waitForConvergence(first, second);
    expect(sites).toMatchObject([
      { domain: 'shop.example' },
      { domain: 'blog.example', keywords: ['mug'] },
    ]);
  });

  it('gives up on a stalled upload and tries again', async () => {
    const { device } = await createSyncedDevice({ timeoutMs: 2000 });
    interceptNextUpload(device, () => new Promise(() => undefined));

    await addSite(device);

    await waitForConvergence(device);
    expect(await listServerDomains(device.getUid())).toEqual(['shop.example']);
  });

  it('reports the cause and keeps the local values', async () => {
    const { device } = await createSyncedDevice();
    device.interceptUpload = failUpload;

    await addSite(device);

    await waitForStatus(device, { type: 'failed', errorCode: 'serverUnreachable' });
    expect((await readSyncedRecords(device)).sites).toHaveLength(1);
  });

  it('stops reporting the failure as soon as one upload gets through', async () => {
    const { device } = await createSyncedDevice();
    device.interceptUpload = failUpload;
    await disconnectDevices(device);
    const slowSite = await addSite(device, 'slow.example');
    await addSite(device, 'blog.example');
    device.network.setOnline(true);
    await waitForStatus(device, { type: 'failed' });

    device.interceptUpload = (upload, documentId) =>
      documentId.endsWith(slowSite.id) ? new Promise(() => undefined) : upload();

    await waitForStatus(device, { type: 'syncing', pendingCount: 1 });
  });

  it('uploads the other documents when one keeps failing', async () => {
    const { device } = await createSyncedDevice();
    await disconnectDevices(device);
    const failingSite = await addSite(device, 'failing.example');
    await addSite(device, 'blog.example');
    device.interceptUpload = (upload, documentId) =>
      documentId.endsWith(failingSite.id) ? failUpload() : upload();

    device.network.setOnline(true);

    await waitForStatus(device, { type: 'failed' });
    expect(await listServerDomains(device.getUid())).toEqual(['blog.example']);
  });

  it('counts a new site and each keyword as one waiting change while offline', async () => {
    const { device } = await createSyncedDevice();
    await disconnectDevices(device);

    await addKeywords(device, (await addSite(device)).id, ['mug', 'vase']);

    await waitForStatus(device, { type: 'offline', pendingCount: 3 });
  });
});

describe('the sync switch', () => {
  it('abandons an upload that has not written yet when it is turned off', async () => {
    const { device } = await createSyncedDevice();
    const attempt = new Promise((resolve) =>
      interceptNextUpload(device, async (upload) => {
        await disableSync(device);
        await waitForStatus(device, { type: 'off' });
        const result = upload();
        resolve(result);
        return result;
      })
    );

    await addSite(device);

    await expect(attempt).rejects.toMatchObject({ code: 'cancelled' });
    expect(await listServerDomains(device.getUid())).toEqual([]);
  });

  it('sends the waiting changes when it is turned off during retries and on again', async () => {
    const { device } = await createSyncedDevice();
    device.interceptUpload = failUpload;
    await addSite(device);
    await waitForStatus(device, { type: 'failed' });
    await disableSync(device);
    await waitForStatus(device, { type: 'off' });
    device.interceptUpload = (upload) => upload();

    await turnOnSync(device);

    await waitForConvergence(device);
    expect(await listServerDomains(device.getUid())).toEqual(['shop.example']);
  });

  it('leaves the other device syncing', async () => {
    const { first, second } = await createDevicePair();

    await disableSync(first);
    await addSite(second, 'blog.example');

    await waitForConvergence(second);
    expect((await readSyncedRecords(first)).sites).toHaveLength(1);
  });
});

describe('a document that is held back', () => {
  it('is never overwritten when a newer app version wrote it', async () => {
    const { first, site } = await createDevicePair();
    const documentId = `sites/${site.id}`;
    const newerDocument = {
      ...(await readUserDocuments(first.getUid()))[documentId],
      schemaVersion: 2,
      revision: 5,
    };
    await writeDocumentAsAdmin(`users/${first.getUid()}/${documentId}`, newerDocument);

    await updateSite(first, site.id, { displayName: 'Shop' });
    await addSite(first, 'blog.example');

    await waitUntil(async () => expect(await listServerDomains(first.getUid())).toHaveLength(2));
    await waitForStatus(first, {
      type: 'heldBack',
      heldDocuments: [{ documentId, reason: 'unreadable' }],
    });
    expect((await readUserDocuments(first.getUid()))[documentId]).toEqual(newerDocument);
  });

  it('does not block the other sites when it is too large', async () => {
    const { device } = await createSyncedDevice();
    await disconnectDevices(device);
    const site = await addSite(device);
    await addKeywords(
      device,
      site.id,
      Array.from({ length: 2000 }, (_, index) => `${index}${'ş'.repeat(190)}`)
    );
    await addSite(device, 'blog.example');

    device.network.setOnline(true);

    const heldDocuments = [{ documentId: `sites/${site.id}`, reason: 'tooLarge' }];
    await waitForStatus(device, { type: 'heldBack', heldDocuments });
    expect(await listServerDomains(device.getUid())).toEqual(['blog.example']);
  });
});
