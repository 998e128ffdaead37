import { addCompetitor } from '~/lib/competitors/competitorStore';
import { addKeywords, deleteKeyword } from '~/lib/keywords/keywordStore';
import { setLanguage } from '~/lib/preferences/preferencesStore';
import { setReportLogo, setReportSections } from '~/lib/report/reportSettingsStore';
import { deleteSite, reorderSites, updateSite } from '~/lib/sites/siteStore';

import {
  addSite,
  createDevicePair,
  disconnectDevices,
  reconnectInOrder,
  waitForConvergence,
} from './syncDevice';

describe('while both devices are online', () => {
  it('carries the language, the report sections and the logo', async () => {
    const { first, second } = await createDevicePair();
    const logo = 'data:image/png;base64,AAAA';

    await setLanguage(first, 'tr');
    await setReportSections(first, ['audit']);
    await setReportLogo(first, logo);

    expect(await waitForConvergence(first, second)).toMatchObject({
      language: 'tr',
      sections: ['audit'],
      logo,
    });
  });

  it('carries the order of the sites', async () => {
    const { first, second, site } = await createDevicePair();
    const blog = await addSite(first, 'blog.example');

    await reorderSites(first, [blog.id, site.id]);

    const { sites } = await waitForConvergence(first, second);
    expect(sites.map(({ id }) => id)).toEqual([blog.id, site.id]);
  });

  it('carries the deletion of a keyword', async () => {
    const { first, second, site } = await createDevicePair();
    const { added } = await addKeywords(first, site.id, ['mug', 'vase']);
    await waitForConvergence(first, second);

    await deleteKeyword(first, added[0].id);

    expect((await waitForConvergence(first, second)).sites[0].keywords).toEqual(['vase']);
  });

  it('keeps the keywords that both add to one site at the same moment', async () => {
    const { first, second, site } = await createDevicePair();

    await Promise.all([
      addKeywords(first, site.id, ['mug']),
      addKeywords(second, site.id, ['vase']),
    ]);

    const { sites } = await waitForConvergence(first, second);
    expect(sites[0].keywords.sort()).toEqual(['mug', 'vase']);
  });
});

describe('after both devices were offline', () => {
  let first, second, site;

  beforeEach(async () => {
    ({ first, second, site } = await createDevicePair({}, { deviceLanguage: 'tr' }));
    await disconnectDevices(first, second);
  });

  it('keeps edits to different fields', async () => {
    await updateSite(first, site.id, { displayName: 'Shop' });
    await updateSite(second, site.id, { platform: 'wix' });

    const { sites } = await reconnectInOrder(first, second);

    expect(sites).toMatchObject([{ displayName: 'Shop', platform: 'wix' }]);
  });

  it('lets the last edit of a field to reach the server win, whatever the clocks say', async () => {
    second.clock.setTimeMs(0);
    await updateSite(second, site.id, { displayName: 'Second' });
    await updateSite(first, site.id, { displayName: 'First' });

    const { sites } = await reconnectInOrder(first, second);

    expect(sites).toMatchObject([{ displayName: 'Second' }]);
  });

  it('merges a site that both added, with the keywords of both', async () => {
    await addKeywords(first, (await addSite(first, 'blog.example')).id, ['mug']);
    await addKeywords(second, (await addSite(second, 'blog.example')).id, ['vase']);

    const { sites } = await reconnectInOrder(first, second);

    expect(sites).toMatchObject([
      { id: site.id },
      { domain: 'blog.example', keywords: ['mug', 'vase'] },
    ]);
  });

  it('keeps one of a competitor that both added', async () => {
    await addCompetitor(first, site.id, 'rival.example');
    await addCompetitor(second, site.id, 'rival.example');

    expect((await reconnectInOrder(first, second)).sites[0].competitors).toEqual(['rival.example']);
  });

  it.each([
    ['blue mug', 'Blue Mug', 1],
    ['istanbul', 'İstanbul', 1],
    ['ışık', 'IŞIK', 1],
    ['iphone', 'IPHONE', 1],
    ['ısı', 'isi', 2],
  ])(
    'counts "%s" in English and "%s" in Turkish as %i keyword(s)',
    async (firstText, secondText, expectedCount) => {
      await addKeywords(first, site.id, [firstText]);
      await addKeywords(second, site.id, [secondText]);

      expect((await reconnectInOrder(first, second)).sites[0].keywords).toHaveLength(expectedCount);
    }
  );

  it('keeps a keyword that was added while the other device changed the domain', async () => {
    await updateSite(first, site.id, { domain: 'store.example' });
    await addKeywords(second, site.id, ['mug']);

    const { sites } = await reconnectInOrder(first, second);

    expect(sites).toMatchObject([{ domain: 'store.example', keywords: ['mug'] }]);
  });

  it('lets a deletion win over a later edit', async () => {
    await deleteSite(first, site.id);
    await updateSite(second, site.id, { displayName: 'Shop' });

    expect((await reconnectInOrder(first, second)).sites).toEqual([]);
  });

  it('lets a deletion win over an earlier edit', async () => {
    await deleteSite(first, site.id);
    await updateSite(second, site.id, { displayName: 'Shop' });

    expect((await reconnectInOrder(second, first)).sites).toEqual([]);
  });

  it('brings no old keyword back when a deleted domain is added again', async () => {
    await addKeywords(second, site.id, ['mug']);
    await deleteSite(first, site.id);
    const newSite = await addSite(first, site.domain);

    const { sites } = await reconnectInOrder(second, first);

    expect(sites).toMatchObject([{ id: newSite.id, keywords: [] }]);
  });

  it('keeps a re-added domain when a stale deletion arrives', async () => {
    await deleteSite(second, site.id);
    await deleteSite(first, site.id);
    const newSite = await addSite(first, site.domain);

    expect((await reconnectInOrder(first, second)).sites).toMatchObject([{ id: newSite.id }]);
  });
});
