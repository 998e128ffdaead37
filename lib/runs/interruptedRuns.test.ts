import { createProviderAccount } from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { getAuditTaskKey, runAudit } from '~/lib/audit/runAudit';
import { addCompetitor, deleteCompetitor } from '~/lib/competitors/competitorStore';
import { readComparison } from '~/lib/competitors/readComparison';
import { getRowTaskKey, runAllRows } from '~/lib/competitors/runComparison';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import { getInspectionTaskKey, runInspection } from '~/lib/inspection/runInspection';
import { createRuntime } from '~/lib/services/runtime';
import { createSite, deleteSite, updateSite } from '~/lib/sites/siteStore';
import { getSpeedTaskKey, runSpeedTest } from '~/lib/speed/runSpeedTest';
import { checkSites, getSslTaskKey } from '~/lib/ssl/checkSites';
import { pullDocuments } from '~/lib/sync/pullDocuments';
import { enableSync } from '~/lib/sync/syncSwitch';
import { addCleanup } from '~/tests/support/cleanups';
import { replaceFunctions } from '~/tests/support/replaceFunctions';
import { createTestRuntime } from '~/tests/support/testRuntime';
import { waitUntil } from '~/tests/support/waitUntil';

const DOMAIN = 'shop.example';
const HOME_URL = `https://${DOMAIN}/`;
const MERGED_SITE_ID = 'remote';

let runtime, site, competitor, link;

/** `resultCount` is the number of rows that one run stores. */
const OPERATIONS = [
  {
    name: 'an audit',
    resultCount: 1,
    run: (device) => runAudit(device, { site }),
    getTaskKey: (taskSite) => getAuditTaskKey({ site: taskSite }),
  },
  {
    name: 'a speed test',
    resultCount: 1,
    run: (device) => runSpeedTest(device, { site }, 'mobile'),
    getTaskKey: (taskSite) => getSpeedTaskKey({ site: taskSite }, 'mobile'),
  },
  {
    name: 'an SSL check',
    resultCount: 1,
    run: (device) => checkSites(device, [site]),
    getTaskKey: getSslTaskKey,
  },
  {
    name: 'an inspection',
    resultCount: 1,
    run: (device) => runInspection(device, { site, link, url: HOME_URL, language: 'en' }),
    getTaskKey: (taskSite) => getInspectionTaskKey(taskSite.domain, HOME_URL),
  },
  {
    name: 'Run all',
    resultCount: 4,
    run: runAll,
    getTaskKey: (taskSite) => getRowTaskKey({ site: taskSite }),
  },
];

beforeEach(async () => {
  runtime = await createTestRuntime({ tier: 'pro' });
  site = await createSite(runtime, { domain: DOMAIN, displayName: null });
  competitor = await addCompetitor(runtime, site.id, 'rival.example');
  await connectStandInAccount(runtime, await createProviderAccount({ domains: [DOMAIN] }));
  [link] = await listPropertyLinks(runtime.database, site.id);
});

async function runAll(device) {
  return runAllRows(device, site, await readComparison(device.database, site));
}

/** The site id of every stored result. */
async function listResultSiteIds() {
  const rows = await runtime.database.getAll(
    ['audit_runs', 'speed_runs', 'ssl_checks', 'url_inspections']
      .map((table) => `SELECT site_id AS siteId FROM ${table}`)
      .join(' UNION ALL ')
  );
  return rows.map(({ siteId }) => siteId);
}

/** The device, with `interrupt` run once between the first response and the storing of any. */
function createInterruptedDevice(interrupt) {
  let interruption;
  async function call(...parameters) {
    const result = await runtime.backend.call(...parameters);
    await (interruption ??= interrupt());
    return result;
  }
  return { ...runtime, backend: { call } };
}

/** Pulls another device's site with the same domain, whose id the local site then takes. */
async function mergeSite() {
  const { id: _id, ...fields } = site;
  const data = { ...fields, revision: 1, schemaVersion: 1, keywords: [], competitors: [] };
  await enableSync(runtime, 'user');
  await pullDocuments(runtime, 'user', [{ documentId: `sites/${MERGED_SITE_ID}`, data }]);
}

describe.each(OPERATIONS)('$name', ({ resultCount, run, getTaskKey }) => {
  const getTaskState = (taskSite = site) => runtime.tasks.getState(getTaskKey(taskSite));

  it('stores one result for a double tap', async () => {
    await Promise.all([run(runtime), run(runtime)]);

    expect(await listResultSiteIds()).toHaveLength(resultCount);
  });

  it('fails as offline when the network is cut during its request', async () => {
    await replaceFunctions(runtime, (response) => {
      runtime.network.setOnline(false);
      response.destroy();
    });
    await run(runtime);

    expect(getTaskState()).toEqual({ status: 'failed', errorCode: 'offline' });
    expect(await listResultSiteIds()).toEqual([]);
  });

  it('succeeds on a retry after the server was unreachable', async () => {
    const restoreFunctions = await replaceFunctions(runtime, (response) => response.destroy());
    await run(runtime);
    expect(getTaskState()).toEqual({ status: 'failed', errorCode: 'serverUnreachable' });

    restoreFunctions();
    await run(runtime);
    expect(getTaskState()).toEqual({ status: 'idle' });
    expect(await listResultSiteIds()).toHaveLength(resultCount);
  });

  it('leaves nothing behind after a restart, and runs again', async () => {
    const handleResponse = jest.fn();
    const restoreFunctions = await replaceFunctions(runtime, handleResponse);
    addCleanup(runtime.tasks.cancelAll);
    void run(runtime);
    await waitUntil(() => expect(handleResponse).toHaveBeenCalled());

    restoreFunctions();
    await run(await createRuntime(runtime));
    expect(await listResultSiteIds()).toHaveLength(resultCount);
  });

  it('ends without an error when the site is deleted', async () => {
    await run(createInterruptedDevice(() => deleteSite(runtime, site.id)));

    expect(getTaskState()).toEqual({ status: 'idle' });
    expect(await listResultSiteIds()).toEqual([]);
  });

  it('shows its progress and stores its result under the id that sync gives the site', async () => {
    let mergedSiteState;
    await run(
      createInterruptedDevice(async () => {
        await mergeSite();
        mergedSiteState = getTaskState({ id: MERGED_SITE_ID, domain: DOMAIN });
      })
    );

    expect(mergedSiteState.status).toBe('running');
    expect(await listResultSiteIds()).toEqual(Array(resultCount).fill(MERGED_SITE_ID));
  });
});

const changeDomain = () => updateSite(runtime, site.id, { domain: 'new.example' });

it.each(OPERATIONS.filter(({ run }) => run !== runAll))(
  'drops the result of $name when the domain changes',
  async ({ run }) => {
    await run(createInterruptedDevice(changeDomain));

    expect(await listResultSiteIds()).toEqual([]);
  }
);

it.each([
  ['the site’s domain changes', changeDomain, 'rival.example'],
  ['the competitor is deleted', () => deleteCompetitor(runtime, competitor.id), DOMAIN],
])('finishes only the other row of Run all when %s', async (_, interrupt, expectedDomain) => {
  await runAll(createInterruptedDevice(interrupt));
  const rows = await readComparison(runtime.database, site);

  expect(rows.filter(({ speed, audit }) => speed ?? audit)).toMatchObject([
    { domain: expectedDomain, speed: expect.anything(), audit: expect.anything() },
  ]);
});
