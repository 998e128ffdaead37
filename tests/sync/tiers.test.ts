import { getIdTokenResult } from 'firebase/auth';

import { verifyPurchaseContract } from '~/contracts/billing';
import { readUserDocuments } from '~/dev/accounts/adminFirestore';
import { syncWithAccount, syncWithNewAccount } from '~/dev/accounts/throwawayAccount';
import { createFakePurchaseToken } from '~/dev/billing/purchaseToken';
import { signOutOfAccount } from '~/lib/account/account';
import { findLimitReason } from '~/lib/billing/assertAllowed';
import { purchasePro, verifyEntitlement } from '~/lib/billing/subscription';
import { addCompetitor } from '~/lib/competitors/competitorStore';
import { addKeywords } from '~/lib/keywords/keywordStore';
import { MAX_LOGO_LENGTH, setReportLogo } from '~/lib/report/reportSettingsStore';
import { listSites } from '~/lib/sites/siteStore';
import { waitUntil } from '~/tests/support/waitUntil';

import {
  addSite,
  createDevice,
  createDevicePair,
  createSyncedDevice,
  disconnectDevices,
  reconnectInOrder,
  waitForConvergence,
  waitForStatus,
} from './syncDevice';

const readClaims = async (device) =>
  (await getIdTokenResult(device.firebase.auth.currentUser, true)).claims;

describe('a merge beyond the free limits', () => {
  it('keeps both sites, and only the first-created one active', async () => {
    const { device: first, credentials } = await createSyncedDevice({ tier: 'free' });
    const olderSite = await addSite(first);
    await waitForConvergence(first);
    const second = await createDevice({ tier: 'free' });
    const newerSite = await addSite(second, 'blog.example');

    await syncWithAccount(second, credentials);

    expect((await waitForConvergence(first, second)).sites).toHaveLength(2);
    expect(
      await findLimitReason(second.database, { type: 'useSite', siteId: olderSite.id })
    ).toBeNull();
    expect(await findLimitReason(second.database, { type: 'useSite', siteId: newerSite.id })).toBe(
      'readOnlySite'
    );
  });

  it('keeps every keyword', async () => {
    const { first, second, site } = await createDevicePair({ tier: 'free' }, { tier: 'free' });
    await disconnectDevices(first, second);
    await addKeywords(first, site.id, ['a', 'b', 'c', 'd']);
    await addKeywords(second, site.id, ['e', 'f', 'g', 'h']);

    expect((await reconnectInOrder(first, second)).sites[0].keywords).toHaveLength(8);
  });
});

describe('a lapse with pending changes', () => {
  let first, second, site;

  beforeEach(async () => {
    ({ first, second, site } = await createDevicePair());
    await disconnectDevices(first);
    await addCompetitor(first, site.id, 'rival.example');
    await addKeywords(first, site.id, ['mug']);
    first.billing.setTier('expired');
    first.network.setOnline(true);
    await verifyEntitlement(first);
    await waitForStatus(first, { type: 'heldBack', heldDocuments: [{ reason: 'needsPro' }] });
  });

  it('holds back only the Pro change', async () => {
    const documents = Object.values(await readUserDocuments(first.getUid()));

    expect(documents).toMatchObject([{ keywords: [{ text: 'mug' }], competitors: [] }]);
  });

  it('makes no request for the held change on later commits', async () => {
    const { uploadCount } = first;

    await verifyEntitlement(first);
    await addSite(second, 'blog.example');

    await waitUntil(async () => expect(await listSites(first.database)).toHaveLength(2));
    expect(first.uploadCount).toBe(uploadCount);
  });

  it('sends the held change after resubscription', async () => {
    await purchasePro(first);

    expect((await waitForConvergence(first, second)).sites[0].competitors).toEqual([
      'rival.example',
    ]);
  });
});

describe('the Pro claim', () => {
  it('lets a logo of the largest size sync', async () => {
    const { first, second } = await createDevicePair();
    const logo = 'data:image/png;base64,'.padEnd(MAX_LOGO_LENGTH, 'A');

    await setReportLogo(first, logo);

    expect((await waitForConvergence(first, second)).logo === logo).toBe(true);
  });

  it('is set again after a change of account', async () => {
    const { first, site } = await createDevicePair();
    await addCompetitor(first, site.id, 'rival.example');
    await waitForConvergence(first);
    await signOutOfAccount(first);

    await syncWithNewAccount(first);

    await waitForConvergence(first);
    expect((await readClaims(first)).proExpiresAtMs).toBeGreaterThan(Date.now());
  });

  it.each([
    ['that the store did not issue', 'made-up'],
    ['that has expired', createFakePurchaseToken(1)],
  ])('is refused for a purchase %s', async (_description, purchaseToken) => {
    const { device } = await createSyncedDevice();

    await expect(
      device.backend.call(verifyPurchaseContract, { purchaseToken })
    ).rejects.toMatchObject({ code: 'purchaseRejected' });
    expect(await readClaims(device)).not.toHaveProperty('proExpiresAtMs');
  });
});
