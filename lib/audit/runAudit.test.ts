import { AppError } from '~/contracts/errors';
import { createAuditResult, saveWeeklyAudits } from '~/dev/samples/auditResults';
import { addCompetitor } from '~/lib/competitors/competitorStore';
import { createSite, findSite, updateSite } from '~/lib/sites/siteStore';
import { createTestRuntime } from '~/tests/support/testRuntime';

import {
  listComparisonAuditSummaries,
  listSiteAuditSummaries,
  MAX_RUN_COUNT,
  readAuditHistory,
} from './auditRunStore';
import { getAuditTaskKey, runAudit } from './runAudit';

async function setUpSite() {
  const call = jest.fn(async () => createAuditResult(['metaMissing'], { platform: 'wix' }));
  const runtime = { ...(await createTestRuntime({ tier: 'pro' })), backend: { call } };
  const site = await createSite(runtime, { domain: 'shop.example', displayName: null });
  return { runtime, site, call, readHistory: () => readAuditHistory(runtime.database, site.id) };
}

it('streams the progress of the real function', async () => {
  const runtime = await createTestRuntime();
  const site = await createSite(runtime, { domain: 'lunaceramics.example', displayName: null });
  const completedCounts = [];
  runtime.tasks.subscribe(() => {
    const { progress } = runtime.tasks.getState(getAuditTaskKey({ site }));
    if (progress) completedCounts.push(progress.completedCount);
  });
  await runAudit(runtime, { site });

  expect(completedCounts.slice(0, 3)).toEqual([1, 2, 3]);
}, 90_000);

it('keeps the previous run when the home page is blocked', async () => {
  const { runtime, site, call, readHistory } = await setUpSite();
  await runAudit(runtime, { site });
  const previousHistory = await readHistory();
  call.mockRejectedValue(new AppError('siteBlocked', 'The home page is a challenge.'));

  expect(await runAudit(runtime, { site })).toEqual({ status: 'failed', errorCode: 'siteBlocked' });
  expect(await readHistory()).toEqual(previousHistory);
});

it('fills in an unknown platform', async () => {
  const { runtime, site } = await setUpSite();
  await runAudit(runtime, { site });

  expect((await findSite(runtime.database, site.id)).platform).toBe('wix');
});

it('keeps a competitor’s run and platform apart from the site’s', async () => {
  const { runtime, site, readHistory } = await setUpSite();
  const competitor = await addCompetitor(runtime, site.id, 'rival.example');
  await runAudit(runtime, { site, competitor });

  expect(await listComparisonAuditSummaries(runtime.database, site.id)).toMatchObject([
    {
      competitorId: competitor.id,
      score: 89,
      severities: { meta: 'fail' },
      reasons: ['metaMissing'],
    },
  ]);
  expect(await listSiteAuditSummaries(runtime.database)).toEqual([]);
  expect((await readHistory()).latestRun).toBeNull();
  expect((await findSite(runtime.database, site.id)).platform).toBe('unknown');
});

describe('the history', () => {
  it('keeps the latest scores, and the details of the last two runs only', async () => {
    const { runtime, site, readHistory } = await setUpSite();
    const results = Array.from({ length: MAX_RUN_COUNT + 5 }, (_, score) =>
      createAuditResult([], { score })
    );
    await saveWeeklyAudits(runtime, site.id, results);

    expect((await readHistory()).scores.map(({ score }) => score)).toEqual(
      results.slice(5).map(({ score }) => score)
    );
    expect(
      await runtime.database.getAll('SELECT score FROM audit_runs WHERE result_json IS NOT NULL')
    ).toHaveLength(2);
  });

  it('shows the last run as the latest after the clock was set back', async () => {
    const { runtime, site, readHistory } = await setUpSite();
    await saveWeeklyAudits(runtime, site.id, [createAuditResult()]);
    runtime.clock.setTimeMs(0);
    await runAudit(runtime, { site });

    expect(await readHistory()).toMatchObject({
      latestRun: { score: 89 },
      previousRun: { score: 100 },
    });
  });

  it('is cleared when the domain changes', async () => {
    const { runtime, site, readHistory } = await setUpSite();
    await runAudit(runtime, { site });
    await updateSite(runtime, site.id, { domain: 'new.example' });

    expect((await readHistory()).scores).toEqual([]);
  });
});
