import { DAY_MS } from '~/contracts/duration';
import { AppError } from '~/contracts/errors';
import { createAuditResult } from '~/dev/samples/auditResults';
import { createReportSite, SAMPLE_LOGO } from '~/dev/samples/reportSite';
import { createMemorySecretStore } from '~/dev/services/memorySecretStore';
import { createRecordingDocuments } from '~/dev/services/scriptedServices';
import { insertAuditRun } from '~/lib/audit/auditRunStore';
import { writeSecret } from '~/lib/connections/connectionSecrets';
import { listConnections } from '~/lib/connections/connectionStore';
import { deleteSite } from '~/lib/sites/siteStore';
import { createTaskStore } from '~/lib/tasks/taskStore';
import { createLocalRuntime } from '~/tests/support/localRuntime';

import { exportReport } from './exportReport';
import { REPORT_SECTIONS } from './reportOptions';
import { setReportLogo } from './reportSettingsStore';

async function setUpOfflineSite(siteOptions = {}) {
  const runtime = {
    ...(await createLocalRuntime()),
    documents: createRecordingDocuments(),
    network: { isOnline: () => false },
  };
  runtime.clock.setTimeMs(new Date(2027, 0, 10, 12).getTime());
  const site = await createReportSite(runtime, siteOptions);

  async function printReport(options = {}) {
    const defaults = { sections: REPORT_SECTIONS, period: 'recent', language: 'en', note: '' };
    await exportReport(runtime, site, { ...defaults, ...options });
    return runtime.documents.printedPdfs.at(-1);
  }
  return { runtime, site, printReport };
}

it('names the file after the site and the day', async () => {
  const { printReport } = await setUpOfflineSite();
  expect((await printReport()).fileName).toBe('shop.example-report-2027-01-10.pdf');
});

it('prints only the chosen sections', async () => {
  const { printReport } = await setUpOfflineSite();
  const { html } = await printReport({ sections: ['speed'] });
  expect(html.match(/(?<=<h2 class="grow">)[^<]+/g)).toEqual(['Speed']);
});

it('says so when a section has no data', async () => {
  const { printReport } = await setUpOfflineSite();
  expect((await printReport()).html).toContain('No competitor has been compared yet.');
});

it('opens the summary with the scores when there are no search figures', async () => {
  const { runtime, printReport } = await setUpOfflineSite();
  await runtime.database.runTransaction((transaction) =>
    transaction.run('DELETE FROM search_series')
  );
  const { html } = await printReport({ sections: ['summary'] });
  expect(html).toContain('1 thing to fix');
  expect(html).not.toContain('No search engine');
});

it('names the page that holds a broken link', async () => {
  const { runtime, site, printReport } = await setUpOfflineSite();
  const link = {
    kind: 'link',
    url: 'https://shop.example/about',
    targetUrl: 'https://shop.example/sale',
    linkText: 'Sale',
    httpStatus: 404,
    error: null,
  };
  const result = createAuditResult([{ reason: 'linkNotFound', totalCount: 1, evidence: [link] }]);
  await runtime.database.runTransaction((transaction) =>
    insertAuditRun(
      transaction,
      { siteId: site.id, competitorId: null },
      result,
      runtime.clock.getTimeMs() + 1
    )
  );
  expect((await printReport()).html).toContain('The link is on: /about');
});

it('reports last calendar month', async () => {
  const { printReport } = await setUpOfflineSite();
  const { html } = await printReport({ period: 'month' });
  expect(html).toContain('Google sent 310 visits, 3% more than before.');
});

it("leaves out a lapsed user's logo", async () => {
  const { runtime, printReport } = await setUpOfflineSite();
  await setReportLogo(runtime, SAMPLE_LOGO);
  await runtime.setPro(false);
  expect((await printReport()).html).not.toContain('<img');
});

it('escapes the site name, the keywords and the note', async () => {
  const markup = '<script>"x"</script>';
  const { printReport } = await setUpOfflineSite({ displayName: markup, keywords: [markup] });
  const { html } = await printReport({ note: markup });
  expect(html).not.toContain('<script>');
  // In the title, the cover, the note and the keyword table.
  expect(html.match(/&#60;script&#62;/g)).toHaveLength(4);
});

it('refers to nothing remote', async () => {
  const { printReport } = await setUpOfflineSite({ keywords: ['mug'], competitorCount: 2 });
  expect((await printReport()).html).not.toMatch(/src=|href=|url\(|@import/);
});

describe('with a fault', () => {
  afterEach(() => jest.useRealTimers());

  /** The cached figures are old, so the export first refreshes them through `call`. */
  async function setUpOnlineSite(call) {
    const { runtime, printReport } = await setUpOfflineSite();
    Object.assign(runtime, {
      network: { isOnline: () => true },
      secrets: createMemorySecretStore(),
      tasks: createTaskStore(),
      backend: { call },
    });
    const [{ id }] = await listConnections(runtime.database);
    await writeSecret(runtime.secrets, id, {
      engine: 'google',
      accessToken: 'token',
      refreshAtMs: Number.MAX_SAFE_INTEGER,
    });
    runtime.clock.advanceTime(DAY_MS);
    return printReport;
  }

  it.each([
    ['is unreachable', () => Promise.reject(new AppError('serverUnreachable', 'Test failure.'))],
    ['never answers', () => new Promise(() => undefined)],
  ])('prints the cached figures when the server %s', async (_description, respond) => {
    const call = jest.fn(respond);
    const printReport = await setUpOnlineSite(call);
    jest.useFakeTimers();

    const report = printReport();
    await jest.runAllTimersAsync();

    expect((await report).html).toContain('Google sent 280 visits');
    expect(call).toHaveBeenCalled();
  });

  it('ends with a timeout when printing never finishes', async () => {
    const { runtime, printReport } = await setUpOfflineSite();
    runtime.documents.printPdf = () => new Promise(() => undefined);
    jest.useFakeTimers();

    const failure = printReport().catch((error) => error);
    await jest.runAllTimersAsync();

    expect(await failure).toMatchObject({ code: 'timeout' });
  });

  it('shares no empty report of a site that was deleted meanwhile', async () => {
    const { runtime, site, printReport } = await setUpOfflineSite();
    await deleteSite(runtime, site.id);

    await expect(printReport()).rejects.toMatchObject({ code: 'recordNotFound' });
  });

  it('prints the figures of a site that sync re-keyed meanwhile', async () => {
    const { runtime, printReport } = await setUpOfflineSite();
    await runtime.database.runTransaction((transaction) =>
      transaction.run("UPDATE sites SET id = 'merged'")
    );

    expect((await printReport()).html).toContain('Google sent 280 visits');
  });
});
