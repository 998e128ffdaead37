import { addCompetitor, listCompetitors } from '~/lib/competitors/competitorStore';
import { addKeywords, deleteKeyword } from '~/lib/keywords/keywordStore';
import { readReportSettings, setReportLogo } from '~/lib/report/reportSettingsStore';
import { createSite, updateSite } from '~/lib/sites/siteStore';
import { createLocalRuntime } from '~/tests/support/localRuntime';
import { readSyncedRecords } from '~/tests/sync/syncedRecords';

import { pullDocuments } from './pullDocuments';
import { recordUploadAttempt } from './serverDocumentStore';
import { disableSync, enableSync } from './syncSwitch';

const UID = 'user';
const SITE = {
  revision: 2,
  schemaVersion: 1,
  domain: 'shop.example',
  displayName: 'Shop',
  platform: 'wix',
  createdAtMs: 1,
  sortOrder: 0,
  keywords: [{ text: 'mug', createdAtMs: 1 }],
  competitors: [],
};

let runtime;
const pullSite = (data) => pullDocuments(runtime, UID, [{ documentId: 'sites/remote', data }]);
const readSites = async () => (await readSyncedRecords(runtime)).sites;
const addLocalSite = () => createSite(runtime, { domain: SITE.domain, displayName: null });
const insertResult = (siteId) =>
  runtime.database.runTransaction(async (transaction) => {
    await transaction.run("INSERT INTO connections VALUES ('c', 'google', 'active', '', 0)");
    await transaction.run("INSERT INTO property_links VALUES (?, 'google', 'c', 'p')", [siteId]);
  });
const listResults = () => runtime.database.getAll('SELECT site_id AS siteId FROM property_links');

beforeEach(async () => {
  runtime = await createLocalRuntime();
  await enableSync(runtime, UID);
});

describe('for a site that the device has', () => {
  beforeEach(() => pullSite(SITE));

  it('ignores a stale revision', async () => {
    await pullSite({ ...SITE, revision: 1, displayName: 'Old' });

    expect(await readSites()).toMatchObject([{ displayName: 'Shop' }]);
  });

  it('deletes nothing on an empty snapshot', async () => {
    await pullDocuments(runtime, UID, []);

    expect(await readSites()).toHaveLength(1);
  });

  it.each([
    ['a malformed keyword', { keywords: [{ text: 7 }] }],
    ['an invalid domain', { domain: 'not a domain' }],
    ['a newer schemaVersion', { schemaVersion: 2 }],
  ])('reports a document with %s and keeps the local values', async (_description, fields) => {
    expect(await pullSite({ ...SITE, revision: 3, displayName: 'New', ...fields })).toEqual([
      'sites/remote',
    ]);

    expect(await readSites()).toMatchObject([{ displayName: 'Shop', keywords: ['mug'] }]);
  });

  it('keeps a pending edit on top of the new revision', async () => {
    await updateSite(runtime, 'remote', { displayName: 'Mine' });

    await pullSite({ ...SITE, revision: 3, displayName: 'Theirs', platform: 'shopify' });

    expect(await readSites()).toMatchObject([{ displayName: 'Mine', platform: 'shopify' }]);
  });

  it('keeps the rows that depend on the site', async () => {
    await insertResult('remote');

    await pullSite({ ...SITE, revision: 3, displayName: 'New' });

    expect(await listResults()).toEqual([{ siteId: 'remote' }]);
  });

  it('writes nothing for a revision that it has already', async () => {
    const onCommit = jest.fn();
    runtime.database.subscribeToCommits(onCommit);

    await pullSite(SITE);

    expect(onCommit).not.toHaveBeenCalled();
  });
});

describe('for a local site with the same domain', () => {
  it('moves its dependent rows and competitors to the arriving site', async () => {
    const site = await addLocalSite();
    await insertResult(site.id);
    const competitor = await addCompetitor(runtime, site.id, 'rival.example');

    await pullSite(SITE);

    expect(await listResults()).toEqual([{ siteId: 'remote' }]);
    expect(await listCompetitors(runtime.database, 'remote')).toMatchObject([
      { id: competitor.id },
    ]);
  });

  it('does not let its empty fields replace the arriving ones', async () => {
    await addLocalSite();

    await pullSite(SITE);

    expect(await readSites()).toMatchObject([
      { id: 'remote', displayName: 'Shop', platform: 'wix', createdAtMs: 1 },
    ]);
  });

  it('does not let a keyword that was deleted from it delete the arriving one', async () => {
    const { added } = await addKeywords(runtime, (await addLocalSite()).id, ['mug']);
    await deleteKeyword(runtime, added[0].id);

    await pullSite(SITE);

    expect(await readSites()).toMatchObject([{ keywords: ['mug'] }]);
  });

  it('keeps both sites once its upload was attempted', async () => {
    const site = await addLocalSite();
    await runtime.database.runTransaction((transaction) =>
      recordUploadAttempt(transaction, `sites/${site.id}`)
    );

    await pullSite(SITE);

    expect(await readSites()).toHaveLength(2);
  });
});

it('keeps the account’s logo when the device removed its own before joining', async () => {
  const logo = 'data:image/png;base64,AAAA';
  await setReportLogo(runtime, null);
  await enableSync(runtime, 'other-user');

  await pullDocuments(runtime, 'other-user', [
    { documentId: 'settings/logo', data: { revision: 1, schemaVersion: 1, logo } },
  ]);

  expect(await readReportSettings(runtime.database)).toMatchObject({ logo });
});

it('stores nothing after sync is switched off', async () => {
  await disableSync(runtime);

  await expect(pullSite(SITE)).rejects.toMatchObject({ code: 'cancelled' });
  expect(await readSites()).toEqual([]);
});

it('stores nothing from the previous account', async () => {
  await enableSync(runtime, 'other-user');

  await expect(pullSite(SITE)).rejects.toMatchObject({ code: 'cancelled' });
  expect(await readSites()).toEqual([]);
});
