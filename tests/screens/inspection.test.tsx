import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProviderAccount } from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import { runInspection } from '~/lib/inspection/runInspection';
import { setLanguage } from '~/lib/preferences/preferencesStore';
import { updateSite } from '~/lib/sites/siteStore';
import { findButton, pressButton, typeInto } from '~/tests/support/interactions';
import { openSiteScreen } from '~/tests/support/openSiteScreen';

const DOMAIN = 'shop.example';

async function renderInspect({ isLinked = true, inspectedPath, isOnline = true, query = '' } = {}) {
  const account = await createProviderAccount({ domains: [DOMAIN] });
  const app = await openSiteScreen(`inspect${query}`, {
    domain: DOMAIN,
    async seed(runtime, site) {
      if (isLinked) await connectStandInAccount(runtime, account);
      if (inspectedPath) {
        const [link] = await listPropertyLinks(runtime.database, site.id);
        const url = `https://${DOMAIN}${inspectedPath}`;
        await runInspection(runtime, { site, link, url, language: 'en' });
      }
      runtime.network.setOnline(isOnline);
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
  await pressButton('Close');
  expect(await screen.findByText('The page you checked is on Google.')).toBeOnTheScreen();
});

it('rejects a URL outside the property with the reason', async () => {
  await renderInspect();
  await submitAddress(`${DOMAIN}.evil.example`);
  expect(await screen.findByText(/another site\. Use shop\.example/)).toBeOnTheScreen();
  expect(screen.queryByText('Asking Google…')).toBeNull();
});

it('explains a canonical mismatch and opens the address that Google chose', async () => {
  const { runtime } = await renderInspect({ inspectedPath: '/mug-copy' });
  fireEvent.press(await screen.findByText('/mug-copy'));
  expect(await screen.findByText('They differ')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('/mug'));
  await waitFor(() => expect(runtime.openedUrls).toEqual([`https://${DOMAIN}/mug`]));
});

it('explains a url parameter that is not a web address', async () => {
  await renderInspect({ query: '?url=mailto:shop' });
  expect(await screen.findByText(/^Only addresses that start with http/)).toBeOnTheScreen();
});

it('opens the saved result of the url parameter while offline', async () => {
  await renderInspect({ inspectedPath: '/about', isOnline: false, query: '?url=/about' });
  expect(await screen.findByText('This page is on Google')).toBeOnTheScreen();
});

it('stops waiting for an answer when the site’s domain changes', async () => {
  const { runtime, site, account } = await renderInspect();
  await account.setFault('slow');
  await submitAddress('/about');
  await screen.findByText('Asking Google…');
  await act(() => updateSite(runtime, site.id, { domain: 'new.example' }));
  await findButton(/Connect Google/);
  expect(screen.queryByText('Asking Google…')).toBeNull();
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
