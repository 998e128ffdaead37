import { createProviderAccount } from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { runAudit } from '~/lib/audit/runAudit';
import {
  addCompetitor,
  deleteCompetitor,
  listCompetitors,
} from '~/lib/competitors/competitorStore';
import { saveConnection } from '~/lib/connections/manageConnections';
import { readKeywordList } from '~/lib/keywords/keywordFiguresStore';
import {
  addKeywords,
  deleteKeyword,
  listKeywords,
  restoreKeyword,
} from '~/lib/keywords/keywordStore';
import { refreshKeywords } from '~/lib/keywords/refreshKeywords';
import { readReportSettings, setReportLogo } from '~/lib/report/reportSettingsStore';
import { createSite, deleteSite, listSites, reorderSites, updateSite } from '~/lib/sites/siteStore';
import { runSpeedTest } from '~/lib/speed/runSpeedTest';
import { createTestRuntime } from '~/tests/support/testRuntime';

import { findLimitReason } from './assertAllowed';
import { verifyEntitlement } from './subscription';

const LOGO = 'data:image/png;base64,AAAA';
const PRO_REQUIRED = { status: 'failed', errorCode: 'proRequired' };

const createTexts = (count) => Array.from({ length: count }, (_, index) => `keyword ${index}`);
const addSite = (runtime, domain) => createSite(runtime, { domain, displayName: null });
const addBingConnection = (runtime, apiKey) => saveConnection(runtime, { engine: 'bing', apiKey });
const expectLimit = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });

async function setTier(runtime, tier) {
  runtime.billing.setTier(tier);
  await verifyEntitlement(runtime);
}

describe('the free tier', () => {
  let runtime, site;
  beforeEach(async () => {
    runtime = await createTestRuntime();
    site = await addSite(runtime, 'first.example');
  });

  it('refuses a second site', () => expectLimit(addSite(runtime, 'second.example'), 'sites'));

  it('refuses a second connection', async () => {
    await addBingConnection(runtime, 'first-key');
    await expectLimit(addBingConnection(runtime, 'second-key'), 'connections');
  });

  it('refuses a competitor', () =>
    expectLimit(addCompetitor(runtime, site.id, 'rival.example'), 'competitors'));

  it('refuses a logo', () => expectLimit(setReportLogo(runtime, LOGO), 'logo'));

  it('adds none of a list that passes five keywords', async () => {
    await expectLimit(addKeywords(runtime, site.id, createTexts(6)), 'keywords');
    expect(await listKeywords(runtime.database, site.id)).toEqual([]);
  });

  it('lets only one of two concurrent additions take the fifth keyword', async () => {
    await addKeywords(runtime, site.id, createTexts(4));
    await Promise.allSettled(['a', 'b'].map((text) => addKeywords(runtime, site.id, [text])));
    expect(await listKeywords(runtime.database, site.id)).toHaveLength(5);
  });

  it('refuses an undo after another keyword replaced the deleted one', async () => {
    const { added } = await addKeywords(runtime, site.id, createTexts(5));
    await deleteKeyword(runtime, added[0].id);
    await addKeywords(runtime, site.id, ['replacement']);
    await expectLimit(restoreKeyword(runtime, added[0], 5), 'keywords');
  });
});

describe('after Pro lapses', () => {
  let runtime, firstSite, secondSite, competitor;
  const countKeywords = async (site) => (await listKeywords(runtime.database, site.id)).length;
  const isActive = async (site) =>
    !(await findLimitReason(runtime.database, { type: 'useSite', siteId: site.id }));

  beforeEach(async () => {
    runtime = await createTestRuntime({ tier: 'pro' });
    firstSite = await addSite(runtime, 'first.example');
    runtime.clock.advanceTime(1000);
    secondSite = await addSite(runtime, 'second.example');
    await addKeywords(runtime, firstSite.id, createTexts(7));
    await addKeywords(runtime, secondSite.id, createTexts(2));
    competitor = await addCompetitor(runtime, firstSite.id, 'rival.example');
    await setReportLogo(runtime, LOGO);
    await setTier(runtime, 'expired');
  });

  async function connectWhilePro(engines) {
    const account = await createProviderAccount({ domains: ['first.example', 'second.example'] });
    await setTier(runtime, 'pro');
    for (const engine of engines) await connectStandInAccount(runtime, account, engine);
    await setTier(runtime, 'expired');
  }

  async function countRefreshedKeywords(site, engine) {
    await refreshKeywords(runtime, { siteId: site.id, engine });
    const { keywords } = await readKeywordList(runtime.database, site.id, engine);
    return keywords.filter(({ snapshot }) => snapshot).length;
  }

  it('keeps every record', async () => {
    expect(await listSites(runtime.database)).toHaveLength(2);
    expect(await countKeywords(firstSite)).toBe(7);
    expect(await listCompetitors(runtime.database, firstSite.id)).toHaveLength(1);
    expect((await readReportSettings(runtime.database)).logo).toBe(LOGO);
  });

  it('lets the first-created site be edited', async () => {
    await updateSite(runtime, firstSite.id, { displayName: 'Renamed' });
    expect(await listSites(runtime.database)).toContainEqual(
      expect.objectContaining({ displayName: 'Renamed' })
    );
  });

  it('refreshes all keywords of the first-created site from each of its engines', async () => {
    await connectWhilePro(['google', 'bing']);
    expect(await countRefreshedKeywords(firstSite, 'google')).toBe(7);
    expect(await countRefreshedKeywords(firstSite, 'bing')).toBe(7);
  });

  it('does not refresh another site', async () => {
    await connectWhilePro(['google']);
    expect(await countRefreshedKeywords(secondSite, 'google')).toBe(0);
  });

  it('refuses to edit another site', () =>
    expectLimit(updateSite(runtime, secondSite.id, { displayName: 'Renamed' }), 'readOnlySite'));

  it('refuses a keyword on another site, even under five', () =>
    expectLimit(addKeywords(runtime, secondSite.id, ['new']), 'readOnlySite'));

  it('refuses an audit and a speed test on another site', async () => {
    expect(await runAudit(runtime, { site: secondSite })).toEqual(PRO_REQUIRED);
    expect(await runSpeedTest(runtime, { site: secondSite }, 'mobile')).toEqual(PRO_REQUIRED);
  });

  it('refuses to run a check on a competitor of the first-created site', async () => {
    expect(await runAudit(runtime, { site: firstSite, competitor })).toEqual(PRO_REQUIRED);
  });

  it('refuses a new site', () => expectLimit(addSite(runtime, 'third.example'), 'sites'));

  it('refuses a keyword while the site has five or more', () =>
    expectLimit(addKeywords(runtime, firstSite.id, ['new']), 'keywords'));

  it('accepts a keyword once deletions bring the site under five', async () => {
    const keywords = await listKeywords(runtime.database, firstSite.id);
    for (const { id } of keywords.slice(0, 3)) await deleteKeyword(runtime, id);
    await addKeywords(runtime, firstSite.id, ['new']);
    expect(await countKeywords(firstSite)).toBe(5);
  });

  it('allows undoing a deletion above the limit', async () => {
    const [keyword] = await listKeywords(runtime.database, firstSite.id);
    await deleteKeyword(runtime, keyword.id);
    await restoreKeyword(runtime, keyword, 7);
    expect(await countKeywords(firstSite)).toBe(7);
  });

  it('allows deleting a keyword of a read-only site', async () => {
    const [keyword] = await listKeywords(runtime.database, secondSite.id);
    await deleteKeyword(runtime, keyword.id);
    expect(await countKeywords(secondSite)).toBe(1);
  });

  it('allows deleting a competitor and the logo', async () => {
    await deleteCompetitor(runtime, competitor.id);
    await setReportLogo(runtime, null);
    expect(await listCompetitors(runtime.database, firstSite.id)).toEqual([]);
    expect((await readReportSettings(runtime.database)).logo).toBeNull();
  });

  it('does not change the active site when the sites are reordered', async () => {
    await reorderSites(runtime, [secondSite.id, firstSite.id]);
    expect([await isActive(firstSite), await isActive(secondSite)]).toEqual([true, false]);
  });

  it('activates the next site when the first-created one is deleted', async () => {
    await deleteSite(runtime, firstSite.id);
    expect(await isActive(secondSite)).toBe(true);
  });

  it('activates every site on resubscription', async () => {
    await setTier(runtime, 'pro');
    expect(await isActive(secondSite)).toBe(true);
  });
});
