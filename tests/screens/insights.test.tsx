import { screen, waitFor } from '@testing-library/react-native';

import { addLinkedSites } from '~/dev/samples/linkedSites';
import { refreshInsights } from '~/lib/insights/refreshInsights';
import { listKeywords } from '~/lib/keywords/keywordStore';
import { findButton, pressButton, pressRadio, typeInto } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

const KEYWORDS = {
  'blue mug': { current: { clicks: 90, impressions: 400 }, previous: { clicks: 40 } },
  'red vase': { previous: { clicks: 12, impressions: 100 } },
  'tea bowl': { current: { clicks: 0, impressions: 60, position: 12.5 } },
};

function openSite(path, { isOffline = false, queryCount = 0 } = {}) {
  return renderApp({
    async seed(runtime) {
      const { site } = await addLinkedSites(
        runtime,
        [{ domain: 'shop.example', displayName: null }],
        {
          overrides: { 'shop.example': { queryCount, keywords: KEYWORDS } },
        }
      );
      if (isOffline) await refreshInsights(runtime, site.id);
      runtime.network.setOnline(!isOffline);
      return site;
    },
    url: (site) => `/sites/${site.id}${path}`,
  });
}

it("shows a winner's gain on Overview", async () => {
  await openSite('');
  expect(await findButton('blue mug')).toHaveTextContent(/\+50/);
});

it('shows the lost queries offline', async () => {
  await openSite('/breakdown?view=lost', { isOffline: true });
  expect(await findButton('red vase')).toHaveTextContent(/no longer shown/);
});

it('finds a query beyond the stored rows', async () => {
  await openSite('/breakdown', { queryCount: 400 });
  await typeInto('Search queries', 'TEA bowl');
  expect(await screen.findByText('tea bowl')).toBeOnTheScreen();
});

it('names countries in words', async () => {
  await openSite('/breakdown', { queryCount: 20 });
  await pressRadio('Countries');
  expect(await screen.findByText('Germany')).toBeOnTheScreen();
});

it('tracks an opportunity in one tap', async () => {
  const { runtime, seeded: site } = await openSite('/keywords');
  await pressButton('Track tea bowl');
  await waitFor(async () =>
    expect(await listKeywords(runtime.database, site.id)).toMatchObject([{ text: 'tea bowl' }])
  );
});
