import { AppError } from '~/contracts/errors';
import { getServiceUrl, PROJECT_ID } from '~/dev/ports';
import { readUserDocuments } from '~/dev/accounts/adminFirestore';
import {
  createUniqueCredentials,
  syncWithAccount,
  syncWithNewAccount,
} from '~/dev/accounts/throwawayAccount';
import {
  createAccount,
  deleteAccount,
  requestPasswordReset,
  signInToAccount,
  signOutOfAccount,
  turnOnSync,
} from '~/lib/account/account';
import { getAccountErrorCode } from '~/lib/account/accountErrors';
import { eraseDeviceData } from '~/lib/account/eraseDeviceData';
import { addKeywords } from '~/lib/keywords/keywordStore';
import { deleteSite } from '~/lib/sites/siteStore';

import {
  addSite,
  createDevice,
  createDevicePair,
  createSyncedDevice,
  disconnectDevices,
  holdNextAcknowledgement,
  listServerDomains,
  waitForConvergence,
  waitForStatus,
} from './syncDevice';
import { readSyncedRecords } from './syncedRecords';

const getFailureCode = (promise) => promise.then(() => null, getAccountErrorCode);
const failRequest = () =>
  Promise.reject(new AppError('serverUnreachable', 'The test dropped the connection.'));

/** The next function call runs on the server, and then fails on the device. */
function loseNextResponse({ backend }, onLoss = () => undefined) {
  const { call } = backend;
  jest.spyOn(backend, 'call').mockImplementationOnce((...parameters) =>
    call(...parameters)
      .then(onLoss)
      .then(failRequest)
  );
}

describe('creating an account', () => {
  it('keeps the anonymous uid and uploads the existing sites', async () => {
    const device = await createDevice();
    const { uid } = await device.backend.ensureUser();
    await addSite(device);

    await syncWithNewAccount(device);

    await waitForConvergence(device);
    expect(await listServerDomains(uid)).toEqual(['shop.example']);
  });

  it('refuses an address that has an account', async () => {
    const { credentials } = await createSyncedDevice();

    expect(await getFailureCode(createAccount(await createDevice(), credentials))).toBe(
      'emailInUse'
    );
  });

  it('names the connection as the cause while offline', async () => {
    const device = await createDevice();
    device.network.setOnline(false);

    expect(await getFailureCode(createAccount(device, createUniqueCredentials()))).toBe('network');
  });
});

describe('signing in', () => {
  it('merges the sites of a second device with those of the account', async () => {
    const { device: first, credentials } = await createSyncedDevice();
    await addKeywords(first, (await addSite(first)).id, ['mug']);
    await waitForConvergence(first);
    const second = await createDevice();
    await addKeywords(second, (await addSite(second)).id, ['vase']);
    await addSite(second, 'blog.example');

    await syncWithAccount(second, credentials);

    const { sites } = await waitForConvergence(first, second);
    expect(sites).toMatchObject([
      { domain: 'shop.example', keywords: ['mug', 'vase'] },
      { domain: 'blog.example' },
    ]);
  });

  it('gives one error for a wrong password and for an unknown address', async () => {
    const { credentials } = await createSyncedDevice();
    const device = await createDevice();

    expect(
      await getFailureCode(signInToAccount(device, { ...credentials, password: 'wrong' }))
    ).toBe('wrongCredentials');
    expect(await getFailureCode(signInToAccount(device, createUniqueCredentials()))).toBe(
      'wrongCredentials'
    );
  });
});

describe('a password reset', () => {
  it('sends a link to the address', async () => {
    const { credentials } = await createSyncedDevice();

    await requestPasswordReset(await createDevice(), credentials.email, 'tr');

    const response = await fetch(
      `${getServiceUrl('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`
    );
    expect((await response.json()).oobCodes).toContainEqual(
      expect.objectContaining({ email: credentials.email, requestType: 'PASSWORD_RESET' })
    );
  });

  it('does not reveal that an address has no account', async () => {
    const { email } = createUniqueCredentials();

    await expect(requestPasswordReset(await createDevice(), email, 'en')).resolves.toBeUndefined();
  });
});

describe('signing out', () => {
  it('turns sync off and keeps the local data', async () => {
    const { first } = await createDevicePair();

    await signOutOfAccount(first);

    await waitForStatus(first, { type: 'off' });
    expect((await readSyncedRecords(first)).sites).toHaveLength(1);
  });

  it('uploads a later deletion on return to the same account, without a merge question', async () => {
    const { first, second, site, credentials } = await createDevicePair();
    await signOutOfAccount(first);
    await deleteSite(first, site.id);
    await addSite(first, 'blog.example');
    await signInToAccount(first, credentials);

    expect(await turnOnSync(first)).toBe('enabled');

    expect((await waitForConvergence(first, second)).sites).toMatchObject([
      { domain: 'blog.example' },
    ]);
  });
});

describe('switching accounts', () => {
  it('uploads nothing before the user agrees to the merge', async () => {
    const { first } = await createDevicePair();
    await signOutOfAccount(first);
    await createAccount(first, createUniqueCredentials());

    expect(await turnOnSync(first)).toBe('needsMergeConsent');

    await waitForStatus(first, { type: 'off' });
    expect(await listServerDomains(first.getUid())).toEqual([]);
  });

  it('gives the new account everything when it happens during a push', async () => {
    const { first, site } = await createDevicePair();
    const acknowledgement = holdNextAcknowledgement(first);
    await addKeywords(first, site.id, ['mug']);
    await acknowledgement.stored;

    await signOutOfAccount(first);
    await syncWithNewAccount(first);
    acknowledgement.release();

    expect((await waitForConvergence(first)).sites).toHaveLength(1);
    expect(Object.values(await readUserDocuments(first.getUid()))).toMatchObject([
      { keywords: [{ text: 'mug' }] },
    ]);
  });

  it('keeps a site on return to an account that deleted it meanwhile', async () => {
    const { first, second, site, credentials } = await createDevicePair();
    await signOutOfAccount(first);
    await syncWithNewAccount(first);
    await deleteSite(second, site.id);
    await waitForConvergence(second);
    await signOutOfAccount(first);

    await syncWithAccount(first, credentials);

    expect((await waitForConvergence(first, second)).sites).toMatchObject([
      { domain: site.domain },
    ]);
  });
});

describe('deleting the account', () => {
  it('removes the documents and the user, and keeps the local data', async () => {
    const { first, second, credentials } = await createDevicePair();
    const uid = first.getUid();

    await deleteAccount(first, credentials.password);

    expect(await readUserDocuments(uid)).toEqual({});
    expect(await getFailureCode(signInToAccount(second, credentials))).toBe('wrongCredentials');
    expect((await readSyncedRecords(first)).sites).toHaveLength(1);
  });

  it('removes nothing when the password is wrong', async () => {
    const { first } = await createDevicePair();

    expect(await getFailureCode(deleteAccount(first, 'wrong'))).toBe('wrongCredentials');

    expect(await listServerDomains(first.getUid())).toEqual(['shop.example']);
  });

  it('ends signed out when the response is lost', async () => {
    const { device, credentials } = await createSyncedDevice();
    loseNextResponse(device);

    await deleteAccount(device, credentials.password);

    expect(device.firebase.auth.currentUser).toBeNull();
  });

  it('ends signed out on the retry when the connection dropped with the response', async () => {
    const { device, credentials } = await createSyncedDevice();
    loseNextResponse(device, () =>
      jest.spyOn(device.firebase.auth.currentUser, 'getIdToken').mockImplementationOnce(failRequest)
    );
    expect(await getFailureCode(deleteAccount(device, credentials.password))).toBe('network');

    await deleteAccount(device, credentials.password);

    expect(device.firebase.auth.currentUser).toBeNull();
  });

  it('still refuses a wrong password after a request that never arrived', async () => {
    const { device, credentials } = await createSyncedDevice();
    jest.spyOn(device.backend, 'call').mockImplementationOnce(failRequest);
    expect(await getFailureCode(deleteAccount(device, credentials.password))).toBe('network');

    expect(await getFailureCode(deleteAccount(device, 'wrong'))).toBe('wrongCredentials');
  });

  it('leaves a device that was offline signed out, with its data and no upload', async () => {
    const { first, second, credentials } = await createDevicePair();
    const uid = first.getUid();
    await disconnectDevices(second);
    await addSite(second, 'blog.example');
    await deleteAccount(first, credentials.password);

    second.network.setOnline(true);

    await waitForStatus(second, { type: 'signedOut' });
    expect((await readSyncedRecords(second)).sites).toHaveLength(2);
    expect(await readUserDocuments(uid)).toEqual({});
  });
});

it('brings the synced copy back after the data on the phone is erased', async () => {
  const { first, second, site, credentials } = await createDevicePair();

  await eraseDeviceData(first);
  await syncWithAccount(first, credentials);

  expect((await waitForConvergence(first, second)).sites).toMatchObject([{ id: site.id }]);
});
