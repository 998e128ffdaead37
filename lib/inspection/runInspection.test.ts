import { createProviderAccount } from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { runAudit } from '~/lib/audit/runAudit';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import { createSite, updateSite } from '~/lib/sites/siteStore';
import { createTestRuntime } from '~/tests/support/testRuntime';

import { readInspectionOverview } from './inspectionOverview';
import {
  insertInspection,
  listInspectedPages,
  MAX_INSPECTIONS_PER_PAGE,
  MAX_PAGE_COUNT,
} from './inspectionStore';
import { runInspection } from './runInspection';

const DOMAIN = 'lunaceramics.example';
const HOME_URL = `https://${DOMAIN}/`;

let runtime, account, site, link;

const inspectPage = (url = HOME_URL) => runInspection(runtime, { site, link, url, language: 'en' });
const listPages = () => listInspectedPages(runtime.database, site.id);

function storeInspections(urls) {
  return runtime.database.runTransaction(async (transaction) => {
    for (const [inspectedAtMs, url] of urls.entries()) {
      await insertInspection(transaction, site.id, {
        url,
        language: 'en',
        status: {},
        inspectedAtMs,
      });
    }
  });
}

beforeEach(async () => {
  runtime = await createTestRuntime({ tier: 'pro' });
  account = await createProviderAccount({ domains: [DOMAIN] });
  await createSite(runtime, { domain: 'first.example', displayName: null });
  runtime.clock.advanceTime(1000);
  site = await createSite(runtime, { domain: DOMAIN, displayName: null });
  await connectStandInAccount(runtime, account);
  [link] = await listPropertyLinks(runtime.database, site.id);
});

describe('runInspection', () => {
  it('stores Google’s answer after refreshing an expired token', async () => {
    await account.setFault('expiredToken');
    await inspectPage();
    expect(await listPages()).toMatchObject([
      { latest: { url: HOME_URL, status: { verdict: 'indexed' } }, earlier: [] },
    ]);
  });

  it('spends one request on a double tap', async () => {
    const requestCount = await account.getRequestCount();
    await Promise.all([inspectPage(), inspectPage()]);
    expect(await account.getRequestCount()).toBe(requestCount + 1);
  });

  it('makes no request for a URL outside the property', async () => {
    const requestCount = await account.getRequestCount();
    expect(await inspectPage('https://other.example/')).toMatchObject({ errorCode: 'noAccess' });
    expect(await account.getRequestCount()).toBe(requestCount);
  });

  it('refuses a site that is read-only after Pro lapsed', async () => {
    runtime.billing.setTier('expired');
    await verifyEntitlement(runtime);
    expect(await inspectPage()).toMatchObject({ errorCode: 'proRequired' });
  });
});

describe('the history', () => {
  it('keeps the newest results of a page', async () => {
    await storeInspections(Array(MAX_INSPECTIONS_PER_PAGE + 2).fill(HOME_URL));
    const [{ latest, earlier }] = await listPages();
    expect([latest, ...earlier].map((entry) => entry.inspectedAtMs)).toEqual([6, 5, 4, 3, 2]);
  });

  it('forgets the page that was inspected longest ago', async () => {
    const urls = Array.from({ length: MAX_PAGE_COUNT }, (_, index) => `${HOME_URL}${index}`);
    await storeInspections([...urls, urls[0], HOME_URL]);
    const keptUrls = (await listPages()).map((page) => page.latest.url);
    expect(keptUrls).toEqual([HOME_URL, urls[0], ...urls.slice(2).reverse()]);
  });

  it('is cleared when the domain changes', async () => {
    await storeInspections([HOME_URL]);
    await updateSite(runtime, site.id, { domain: 'other.example' });
    expect(await listPages()).toEqual([]);
  });
});

describe('suggestions', () => {
  const listSuggestedUrls = async () =>
    (await readInspectionOverview(runtime.database, site)).suggestions.map(({ url }) => url);

  it('are the home page before any audit', async () => {
    expect(await listSuggestedUrls()).toEqual([HOME_URL]);
  });

  it('are audited pages that are not inspected yet', async () => {
    await runAudit(runtime, { site });
    const [homeUrl, ...auditedUrls] = await listSuggestedUrls();
    await storeInspections([homeUrl]);
    expect(auditedUrls).toHaveLength(4);
    expect((await listSuggestedUrls()).slice(0, 4)).toEqual(auditedUrls);
  });
});
