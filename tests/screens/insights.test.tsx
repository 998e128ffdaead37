import { act, screen, waitFor } from '@testing-library/react-native';

import { addLinkedSites } from '~/dev/samples/linkedSites';
import { unlinkProperty } from '~/lib/connections/propertyLinks';
import { refreshInsights } from '~/lib/insights/refreshInsights';
import { listKeywords } from '~/lib/keywords/keywordStore';
import { findButton, pressButton, pressRadio, typeInto } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

const KEYWORDS = {
  'blue mug': { current: { clicks: 90, impressions: 400 }, previous: { clicks: 40 } },
  'red vase': { previous: { clicks: 12, impressions: 100 } },
  'tea bowl': { current: { clicks: 0, impressions: 60, position: 12.5 } },
  'tea pot': { current: { clicks: 0, impressions: 50, position: 14 } },
};

function openSite(path, { isOffline = false, queryCount = 0, weeks } = {}) {
  return renderApp({
    async seed(runtime) {
      const { site } = await addLinkedSites(
        runtime,
        [{ domain: 'shop.example', displayName: null }],
        {
          overrides: { 'shop.example': { queryCount, weeks, keywords: KEYWORDS } },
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

it('keeps the fetched rows when the network is cut', async () => {
  const { runtime } = await openSite('/breakdown', { queryCount: 400 });
  await typeInto('Search queries', 'tea bowl');
  await screen.findByText('1 query');
  act(() => runtime.network.setOnline(false));
  await screen.findByText('You’re offline');
  expect(screen.getByText('tea bowl')).toBeOnTheScreen();
});

it('finds a country by a name that its row does not show', async () => {
  await openSite('/breakdown?dimension=country', { queryCount: 20 });
  await typeInto('Search countries', 'uk');
  await screen.findByText('1 country');
  expect(screen.getByText('United Kingdom')).toBeOnTheScreen();
});

it('explains a drop with the pages of the same two weeks', async () => {
  await openSite('', { weeks: [{ clicks: 100 }, { clicks: 200 }] });
  const { children } = await screen.findByText(/ against \d/);
  await pressButton('Look into the 50% drop');
  await screen.findByText('What changed this week');
  expect(screen.getByText(children[0].replaceAll('\u00A0', ' '))).toBeOnTheScreen();
  expect(await screen.findByText(/^\d+ pages?$/)).toBeOnTheScreen();
});

it('opens the default list for unknown route parameters', async () => {
  await openSite('/breakdown?dimension=planet&view=all&view=lost&weekEndDay=2027-02-31', {
    isOffline: true,
  });
  expect(await findButton('Show: Most clicks')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Queries' })).toBeChecked();
});

it('marks the opportunities of a disconnected site as no longer updated', async () => {
  const { runtime, seeded: site } = await openSite('/opportunities');
  await screen.findByText('tea bowl');
  await act(() => unlinkProperty(runtime, site.id, 'google'));
  expect(await screen.findByText('Google is disconnected')).toBeOnTheScreen();
});

it.each(['', '/breakdown'])('opens a page in the Inspect tab from "%s"', async (path) => {
  const { seeded: site, getPathname } = await openSite(path, { isOffline: true });
  await pressRadio('Pages');
  await pressButton(/^Home page/);
  await pressButton('Inspect this page');
  await waitFor(() => expect(getPathname()).toBe(`/sites/${site.id}/inspect`));
});

it('tracks one opportunity when a double tap also lands on the next row', async () => {
  const { runtime, seeded: site } = await openSite('/keywords');
  await findButton('Track tea bowl');
  // Both presses fall within one double tap, however slowly the test runs.
  jest.spyOn(runtime.clock, 'getTimeMs').mockReturnValue(Date.now());
  await pressButton('Track tea bowl');
  await screen.findByText('Tracked in Keywords');
  await pressButton('Track tea pot');
  await findButton('Track tea pot');
  expect(await listKeywords(runtime.database, site.id)).toMatchObject([{ text: 'tea bowl' }]);
});
