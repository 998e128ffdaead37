import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createProviderAccount } from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import { listInspectedPages } from '~/lib/inspection/inspectionStore';
import { runInspection } from '~/lib/inspection/runInspection';
import { setLanguage } from '~/lib/preferences/preferencesStore';
import { createSite } from '~/lib/sites/siteStore';
import { pressButton, typeInto } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

const DOMAIN = 'shop.example';

async function renderInspect({ isLinked = true, inspectedPath, isOnline = true } = {}) {
  const account = await createProviderAccount({ domains: [DOMAIN] });
  const app = await renderApp({
    url: (site) => `/sites/${site.id}/inspect`,
    async seed(runtime) {
      const site = await createSite(runtime, { domain: DOMAIN, displayName: null });
      if (isLinked) await connectStandInAccount(runtime, account);
      if (inspectedPath) {
        const [link] = await listPropertyLinks(runtime.database, site.id);
        const url = `https://${DOMAIN}${inspectedPath}`;
        await runInspection(runtime, { site, link, url, language: 'en' });
      }
      runtime.network.setOnline(isOnline);
      return site;
    },
  });
  return { ...app, account, site: app.seeded };
}

async function submitAddress(address) {
  await typeInto('Page address or path', address);
  await pressButton('Inspect page');
}

it('leads to the Google connection when the site has none', async () => {
  const { getPathname } = await renderInspect({ isLinked: false });
  await pressButton(/Connect Google/);
  await waitFor(() => expect(getPathname()).toBe('/connect'));
});

it('shows the verdict for a typed path and adds it to the history', async () => {
  await renderInspect();
  await submitAddress('/about');
  expect(await screen.findByText('This page is on Google')).toBeOnTheScreen();
  expect(screen.getByText('Submitted and indexed')).toBeOnTheScreen();
  expect(screen.getByText('The page you checked is on Google.')).toBeOnTheScreen();
});

it('rejects a URL outside the property with the reason', async () => {
  await renderInspect();
  await submitAddress(`${DOMAIN}.evil.example`);
  expect(await screen.findByText(/another site\. Use shop\.example/)).toBeOnTheScreen();
  expect(screen.queryByText('Asking Google…')).toBeNull();
});

it('explains a canonical mismatch beside both addresses', async () => {
  await renderInspect({ inspectedPath: '/mug-copy' });
  fireEvent.press(await screen.findByText('/mug-copy'));
  expect(await screen.findByText('They differ')).toBeOnTheScreen();
  expect(screen.getByText('/mug')).toBeOnTheScreen();
});

it('inspects a URL that another tab passes, once', async () => {
  const { runtime, site } = await renderInspect();
  await screen.findByText('Home page');
  const url = encodeURIComponent(`https://${DOMAIN}/new?q=a%26b`);
  act(() => router.navigate(`/sites/${site.id}/inspect?url=${url}`));
  expect(await screen.findByText('Never crawled')).toBeOnTheScreen();
  expect(await listInspectedPages(runtime.database, site.id)).toMatchObject([
    { latest: { url: `https://${DOMAIN}/new?q=a%26b` }, earlier: [] },
  ]);
});

it('keeps the saved result visible when the daily quota is spent', async () => {
  const { account } = await renderInspect({ inspectedPath: '/about' });
  await account.setFault('quota');
  await submitAddress('/about');
  expect(await screen.findByText(/2,000 inspections a day/)).toBeOnTheScreen();
  expect(screen.getByText('This page is on Google')).toBeOnTheScreen();
});

it('shows the history offline with the button disabled', async () => {
  await renderInspect({ inspectedPath: '/about', isOnline: false });
  expect(await screen.findByText('/about')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Inspect page' })).toBeDisabled();
});

it('shows no English coverage state after a switch to Turkish', async () => {
  const { runtime } = await renderInspect({ inspectedPath: '/about' });
  fireEvent.press(await screen.findByText('/about'));
  await screen.findByText('Submitted and indexed');
  await act(() => setLanguage(runtime, 'tr'));
  expect(await screen.findByText('Bu sayfa Google’da')).toBeOnTheScreen();
  expect(screen.queryByText('Submitted and indexed')).toBeNull();
});
