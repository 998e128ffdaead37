import { execFileSync } from 'node:child_process';

import { launchChromium } from '~/dev/browser/preview';
import { createReportSite, SAMPLE_LOGO } from '~/dev/samples/reportSite';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { exportReport } from '~/lib/report/exportReport';
import { REPORT_SECTIONS } from '~/lib/report/reportOptions';
import { setReportLogo } from '~/lib/report/reportSettingsStore';
import { addCleanup } from '~/tests/support/cleanups';
import { createTestRuntime } from '~/tests/support/testRuntime';

const readPdf = (command, parameters, pdf) =>
  execFileSync(command, parameters, { input: pdf, encoding: 'utf8' });

/** Prints the report's real HTML with Chromium, and reads the PDF with Poppler. */
async function printReport({ tier = 'pro', siteOptions = {}, reportOptions = {} }) {
  const runtime = await createTestRuntime({ tier: 'pro' });
  const site = await createReportSite(runtime, siteOptions);
  await setReportLogo(runtime, SAMPLE_LOGO);
  runtime.billing.setTier(tier);
  await verifyEntitlement(runtime);
  runtime.network.setOnline(false);
  const defaults = { sections: REPORT_SECTIONS, period: 'recent', language: 'en', note: '' };
  await exportReport(runtime, site, { ...defaults, ...reportOptions });

  const browser = await launchChromium();
  addCleanup(() => browser.close());
  const page = await browser.newPage();
  await page.setContent(runtime.documents.printedPdfs[0].html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return {
    text: readPdf('pdftotext', ['-', '-'], pdf),
    info: readPdf('pdfinfo', ['-'], pdf),
    imageList: readPdf('pdfimages', ['-list', '-'], pdf),
  };
}

const LOGO_IMAGE = /image\s+96\s+48/;

it("prints a Pro user's logo", async () => {
  expect((await printReport({ tier: 'pro' })).imageList).toMatch(LOGO_IMAGE);
});

it('prints no logo after Pro has lapsed', async () => {
  expect((await printReport({ tier: 'expired' })).imageList).not.toMatch(LOGO_IMAGE);
});

it('prints one section on one A4 page, with Turkish letters and the notice', async () => {
  const { text, info } = await printReport({
    siteOptions: { displayName: 'Işık Çiçekçiliği <b>' },
    reportOptions: { sections: ['search'], language: 'tr' },
  });
  expect(info).toMatch(/Pages:\s+1\n[^]*\(A4\)/);
  expect(text).toMatch(/Işık Çiçekçiliği <b>[^]*Arama performansı[^]*Sitepano ile hazırlandı/);
});

it('prints all of 500 keywords and 20 competitors', async () => {
  const keywords = Array.from({ length: 500 }, (_, index) => `query-${index}`);
  const { text } = await printReport({ siteOptions: { keywords, competitorCount: 20 } });
  expect(text.match(/query-\d+/g)).toHaveLength(500);
  expect(text.match(/competitor-\d+/g)).toHaveLength(20);
});
