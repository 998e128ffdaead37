import { AppError } from '~/contracts/errors';
import { createSampleAuditResult, createSampleSpeedResult } from '~/dev/speed/sampleComparison';
import { runWithDeadline } from '~/lib/backend/runWithDeadline';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { createSite } from '~/lib/sites/siteStore';
import { sleep } from '~/lib/time/sleep';
import { createTestRuntime } from '~/tests/support/testRuntime';
import { waitUntil } from '~/tests/support/waitUntil';

import { addCompetitor, deleteCompetitor } from './competitorStore';
import { readComparison } from './readComparison';
import {
  getRowTarget,
  getRowTaskKey,
  getRunAllTaskKey,
  MAX_CONCURRENT_ROW_COUNT,
  retryRow,
  runAllRows,
  runMissingSteps,
} from './runComparison';

const COMPETITOR_COUNT = 7;

let runtime;
let site;
let rows;
let calls;
/** Runs in every backend call, before its result. */
let interceptCall;

const waitForNextTick = () => sleep(0);
const waitForever = () => new Promise(() => undefined);

beforeEach(async () => {
  calls = [];
  interceptCall = waitForNextTick;
  async function call({ name }, { domain }, { signal }) {
    calls.push(`${name} ${domain}`);
    await runWithDeadline(async () => interceptCall(name, domain), { signal, timeoutMs: 60_000 });
    return name === 'auditSite' ? createSampleAuditResult(domain) : createSampleSpeedResult(domain);
  }
  runtime = { ...(await createTestRuntime({ tier: 'pro' })), backend: { call } };
  site = await createSite(runtime, { domain: 'own.example', displayName: null });
  for (let index = 1; index <= COMPETITOR_COUNT; index++) {
    await addCompetitor(runtime, site.id, `rival${index}.example`);
  }
  rows = await readComparison(runtime.database, site);
});

const getRowState = (row) => runtime.tasks.getState(getRowTaskKey(getRowTarget(site, row)));

async function countCompleteRows() {
  const storedRows = await readComparison(runtime.database, site);
  return storedRows.filter(({ speed, audit }) => speed && audit).length;
}

function failCall(failingName, failingDomain) {
  interceptCall = (name, domain) => {
    if (name === failingName && domain === failingDomain) throw new AppError('siteBlocked', name);
  };
}

it('runs rows in parallel up to the concurrency limit', async () => {
  interceptCall = waitForever;
  const completion = runAllRows(runtime, site, rows);
  await waitUntil(() => expect(calls.length).toBeGreaterThanOrEqual(MAX_CONCURRENT_ROW_COUNT));
  await waitForNextTick();
  const steps = rows.map((row) => getRowState(row).progress);
  runtime.tasks.cancel(getRunAllTaskKey(site.id));
  await completion;

  expect(steps).toEqual(['audit', 'audit', 'audit', 'audit', null, null, null, null]);
});

it('finishes the other rows and the other step when one step fails', async () => {
  failCall('auditSite', 'rival1.example');
  await runAllRows(runtime, site, rows);

  expect(getRowState(rows[1])).toEqual({ status: 'failed', errorCode: 'siteBlocked' });
  expect((await readComparison(runtime.database, site))[1].speed).not.toBeNull();
  expect(await countCompleteRows()).toBe(rows.length - 1);
});

it('retries only the step that failed', async () => {
  failCall('measureSpeed', 'rival1.example');
  await runAllRows(runtime, site, rows);
  calls = [];
  interceptCall = waitForNextTick;

  await retryRow(runtime, getRowTarget(site, rows[1]));

  expect(calls).toEqual(['measureSpeed rival1.example']);
  expect(await countCompleteRows()).toBe(rows.length);
});

it('keeps the finished rows and starts no other after a cancel', async () => {
  interceptCall = (_, domain) => (domain === 'own.example' ? undefined : waitForever());
  const completion = runAllRows(runtime, site, rows);
  await waitUntil(() => expect(calls).toContain('auditSite rival4.example'));
  const { progress } = runtime.tasks.getState(getRunAllTaskKey(site.id));

  runtime.tasks.cancel(getRunAllTaskKey(site.id));
  await completion;
  await waitForNextTick();

  expect(progress).toEqual({ completedCount: 1, totalCount: rows.length });
  expect(await countCompleteRows()).toBe(1);
  expect(calls).not.toContain('auditSite rival5.example');
  expect(rows.filter((row) => getRowState(row).status !== 'idle')).toEqual([]);
});

it('skips a competitor that is deleted while it waits', async () => {
  const completion = runAllRows(runtime, site, rows);
  await deleteCompetitor(runtime, rows.at(-1).competitorId);
  await completion;

  expect(calls).not.toContain('auditSite rival7.example');
  expect(await countCompleteRows()).toBe(rows.length - 1);
});

it('runs only the steps without a result after a competitor is added', async () => {
  await runMissingSteps(runtime, site, [{ ...rows[0], speed: { score: 80, ranAtMs: 0 } }]);
  expect(calls).toEqual(['auditSite own.example']);
});

it('calls no function for a competitor after a lapse', async () => {
  runtime.billing.setTier('expired');
  await verifyEntitlement(runtime);
  await runAllRows(runtime, site, rows.slice(1));

  expect(calls).toEqual([]);
  expect(getRowState(rows[1])).toEqual({ status: 'failed', errorCode: 'proRequired' });
});
