import { createReportSite, SAMPLE_LOGO } from '~/dev/samples/reportSite';
import { createRecordingDocuments } from '~/dev/services/scriptedServices';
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
  return { runtime, printReport };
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
