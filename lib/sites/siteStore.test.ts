import { listPendingDocuments } from '~/lib/sync/pendingChangeStore';
import { createLocalRuntime } from '~/tests/support/localRuntime';

import {
  createSite,
  createSites,
  deleteSite,
  DuplicateSiteError,
  findSite,
  listSites,
  reorderSites,
  setDetectedPlatform,
  updateSite,
} from './siteStore';

let runtime;
const toInput = (domain: string) => ({ domain, displayName: null });
const addSite = (domain = 'shop.example') => createSite(runtime, toInput(domain));
const addSites = (domains: string[]) =>
  runtime.database.runTransaction((transaction) =>
    createSites(transaction, runtime, domains.map(toInput))
  );

beforeEach(async () => {
  runtime = await createLocalRuntime();
});

it('refuses a second site with the same domain and names the first', async () => {
  const site = await addSite();

  await expect(addSite()).rejects.toMatchObject({ existingSite: site });
});

it('refuses an edit to another site’s domain', async () => {
  const [shop, blog] = await addSites(['shop.example', 'blog.example']);

  await expect(updateSite(runtime, blog.id, { domain: shop.domain })).rejects.toThrow(
    DuplicateSiteError
  );
});

it('adds none of several sites when they pass the free limit', async () => {
  await runtime.setPro(false);

  await expect(addSites(['shop.example', 'blog.example'])).rejects.toMatchObject({
    reason: 'sites',
  });
  expect(await listSites(runtime.database)).toEqual([]);
  expect(await listPendingDocuments(runtime.database)).toEqual([]);
});

it('keeps the creation order after the clock is set back', async () => {
  const shop = await addSite();
  runtime.clock.setTimeMs(0);

  expect((await addSite('blog.example')).createdAtMs).toBeGreaterThan(shop.createdAtMs);
});

it('resets the platform when the domain changes', async () => {
  const site = await addSite();
  await setDetectedPlatform(runtime, site, 'wix');

  expect(await updateSite(runtime, site.id, { domain: 'blog.example' })).toMatchObject({
    platform: 'unknown',
  });
});

it('stores a detected platform on a read-only site', async () => {
  const [, blog] = await addSites(['shop.example', 'blog.example']);
  await runtime.setPro(false);

  await setDetectedPlatform(runtime, blog, 'wix');

  expect(await findSite(runtime.database, blog.id)).toMatchObject({ platform: 'wix' });
});

it('keeps the user’s platform when detection ends later', async () => {
  const site = await addSite();
  await updateSite(runtime, site.id, { platform: 'shopify' });

  await setDetectedPlatform(runtime, site, 'wix');

  expect(await findSite(runtime.database, site.id)).toMatchObject({ platform: 'shopify' });
});

it('puts a site that the new order does not name last', async () => {
  const [shop, blog, news] = await addSites(['shop.example', 'blog.example', 'news.example']);

  await reorderSites(runtime, [news.id, blog.id]);

  expect(await listSites(runtime.database)).toMatchObject(
    [news, blog, shop].map(({ id }) => ({ id }))
  );
});

it('leaves no trace of a deleted site that was never uploaded', async () => {
  await deleteSite(runtime, (await addSite()).id);

  expect(await listPendingDocuments(runtime.database)).toEqual([]);
});

it('cascades a site’s deletion and change of id to every table that refers to it', async () => {
  const foreignKeys = await runtime.database.getAll(
    `SELECT DISTINCT on_update AS onUpdate, on_delete AS onDelete
     FROM sqlite_master, pragma_foreign_key_list(name) WHERE "table" IN ('sites', 'keywords', 'competitors')`
  );

  expect(foreignKeys).toEqual([{ onUpdate: 'CASCADE', onDelete: 'CASCADE' }]);
});
