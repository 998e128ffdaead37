import { waitFor } from '@testing-library/react-native';

import { createReportSite, SAMPLE_LOGO } from '~/dev/samples/reportSite';
import { findButton, pressButton } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

async function openReport(tier) {
  const { runtime, getPathname } = await renderApp({
    tier,
    async seed(device) {
      device.network.setOnline(false);
      device.imagePicker.setImage(SAMPLE_LOGO);
      return createReportSite(device);
    },
    url: (site) => `/sites/${site.id}`,
  });
  await pressButton('Report');
  return { documents: runtime.documents, getPathname };
}

async function shareReport({ printedPdfs, sharedPdfUris }) {
  await pressButton('Create and share PDF');
  await waitFor(() => expect(sharedPdfUris).toHaveLength(1));
  return printedPdfs.find(({ uri }) => uri === sharedPdfUris[0]).html;
}

it("shares a PDF that shows a Pro user's logo", async () => {
  const { documents } = await openReport('pro');
  await pressButton('Add your logo');
  await findButton('Replace');

  expect(await shareReport(documents)).toContain(`<img src="${SAMPLE_LOGO}"`);
});

it('shares a PDF without a logo for a free user', async () => {
  const { documents, getPathname } = await openReport('free');
  await pressButton('Add your logo');
  await waitFor(() => expect(getPathname()).toBe('/paywall'));
  await pressButton('Close');

  expect(await shareReport(documents)).not.toContain('<img');
});
