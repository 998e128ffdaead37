import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { redirectSystemPath } from '~/app/+native-intent';
import { createProviderAccount } from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { addLinkedSites } from '~/dev/samples/linkedSites';
import { listConnections, listPropertyLinks } from '~/lib/connections/connectionStore';
import { refreshSearchFigures } from '~/lib/search/refreshSearchFigures';
import { createSite } from '~/lib/sites/siteStore';
import { addBreakPoints } from '~/lib/text/addBreakPoints';
import { findButton, pressButton, pressButtonTwice, typeInto } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

const SITE = { domain: 'shop.example', displayName: null };

async function openUnlinkedSite(accountOptions = {}, decision = 'allow') {
  const account = await createProviderAccount({ domains: [SITE.domain], ...accountOptions });
  const app = await renderApp({
    seed: (runtime) => createSite(runtime, SITE),
    url: (site) => `/sites/${site.id}`,
  });
  app.runtime.oauthBrowser.signInAs(account, decision);
  return { ...app, account };
}

const openLinkedSite = (url) =>
  renderApp({
    async seed(runtime) {
      const seeded = await addLinkedSites(runtime, [SITE]);
      await refreshSearchFigures(runtime);
      return seeded;
    },
    url,
  });

it('connects Google, links the picked property and shows its figures', async () => {
  await openUnlinkedSite();
  await pressButton('Connect Google');
  await pressButton('Use this property');
  expect(await screen.findByText(/^Google sent you/)).toBeOnTheScreen();
});

it('lists matching properties first and leaves out unverified ones', async () => {
  await openUnlinkedSite({
    domains: ['another.example', SITE.domain],
    prefixes: ['https://www.shop.example/'],
    unverifiedDomains: ['unverified.example'],
  });
  await pressButton('Connect Google');
  await screen.findByText('another.example');
  expect(screen.getAllByRole('radio')).toEqual([
    screen.getByRole('radio', { name: 'shop.example', checked: true }),
    screen.getByRole('radio', { name: addBreakPoints('https://www.shop.example/') }),
    screen.getByRole('radio', { name: 'another.example' }),
  ]);
});

it('lets a free user replace an account that does not have the site', async () => {
  const { runtime } = await openUnlinkedSite({ domains: [] });
  await pressButton('Connect Google');
  await screen.findByText('This site isn’t in that account');
  runtime.oauthBrowser.signInAs(await createProviderAccount({ domains: [SITE.domain] }));

  await pressButton('Use another account');

  expect(await screen.findByRole('radio', { name: SITE.domain })).toBeChecked();
  expect(await listConnections(runtime.database)).toHaveLength(1);
});

it('stores nothing when the user denies access', async () => {
  const { runtime } = await openUnlinkedSite({}, 'deny');
  await pressButton('Connect Google');
  await screen.findByRole('button', { name: 'Connect Google', busy: true });
  await screen.findByRole('button', { name: 'Connect Google', busy: false });
  expect(await listConnections(runtime.database)).toEqual([]);
});

it('refuses a return URL with another state', async () => {
  const { runtime } = await openUnlinkedSite();
  const { authorize } = runtime.oauthBrowser;
  runtime.oauthBrowser.authorize = async (url) =>
    (await authorize(url)).replace(/state=\w+/, 'state=forged');
  await pressButton('Connect Google');
  expect(await screen.findByText('Sign-in didn’t finish')).toBeOnTheScreen();
  expect(await listConnections(runtime.database)).toEqual([]);
});

it('finishes the sign-in when the return link starts the app again', async () => {
  const { runtime, account } = await openUnlinkedSite();
  const authorize = jest.spyOn(runtime.oauthBrowser, 'authorize').mockResolvedValue(null);
  await pressButton('Connect Google');
  await waitFor(() => expect(authorize).toHaveBeenCalled());
  screen.unmount();
  const path = await account.authorize(authorize.mock.lastCall[0]);

  await renderApp({ runtime, url: redirectSystemPath({ path, initial: true }) });
  await pressButton('Use this property');

  expect(await screen.findByText('shop.example')).toBeOnTheScreen();
  expect(await listPropertyLinks(runtime.database)).toHaveLength(1);
});

it('opens the Dashboard for a return link that was used already', async () => {
  await renderApp({ url: '/connect/return?code=used&returnedState=used' });
  expect(await screen.findByText('Add your first site')).toBeOnTheScreen();
});

it('links a site that was added offline once the network is back', async () => {
  const { runtime } = await renderApp({
    async seed(device) {
      await connectStandInAccount(device, await createProviderAccount({ domains: [SITE.domain] }));
      device.network.setOnline(false);
      await createSite(device, SITE);
    },
  });
  await screen.findByText(SITE.domain);

  runtime.network.setOnline(true);

  await waitFor(async () => expect(await listPropertyLinks(runtime.database)).toHaveLength(1));
});

it('removes the reconnect banner after a new consent', async () => {
  const { runtime, seeded } = await openLinkedSite(({ site }) => `/sites/${site.id}`);
  await seeded.account.setFault('revoked');
  await refreshSearchFigures(runtime, { force: true });
  runtime.oauthBrowser.signInAs(seeded.account, 'allow');
  fireEvent.press(await screen.findByText('Google: connection expired'));
  await waitFor(() =>
    expect(screen.queryByText('Google: connection expired')).not.toBeOnTheScreen()
  );
});

it('connects Bing with a key that was pasted with whitespace', async () => {
  const { account } = await openUnlinkedSite();
  await pressButton('Use Bing or Yandex');
  await pressButton('Connect Bing');
  await typeInto('API key', ` ${account.bingApiKey}\r\n`);
  await pressButton('Check and save');
  await pressButton('Use this property');
  expect(await screen.findByText(/^Bing sent you/)).toBeOnTheScreen();
});

it('does not call a throttled Bing key invalid', async () => {
  const account = await createProviderAccount();
  await account.setFault('quota');
  await renderApp({ url: '/connect/bing' });
  await typeInto('API key', account.bingApiKey);
  await pressButton('Check and save');
  expect(await screen.findByText('Try again later')).toBeOnTheScreen();
});

it("opens the Paywall for a free user's second connection", async () => {
  const { getPathname } = await openLinkedSite('/settings/connections');
  await pressButton('Connect an account');
  await waitFor(() => expect(getPathname()).toBe('/paywall'));
});

it('renames an account', async () => {
  await openLinkedSite('/settings/connections');
  await pressButton('Google');
  await typeInto('Account name', ' Client work ');
  await pressButton('Save name');
  expect(await screen.findByRole('heading', { name: 'Client work' })).toBeOnTheScreen();
});

it('removes the secret and leaves the screen once on a double tap of Disconnect', async () => {
  const { runtime } = await openLinkedSite('/settings/connections');
  await pressButton('Google');
  await pressButton('Disconnect');
  await pressButtonTwice('Disconnect account');
  expect(await screen.findByText('No account connected')).toBeOnTheScreen();
  expect([...runtime.secretValues.keys()]).toEqual([]);
});

it('lists the properties on a retry after the network was cut', async () => {
  const { runtime } = await renderApp({
    async seed(device) {
      await connectStandInAccount(device, await createProviderAccount({ domains: [SITE.domain] }));
      device.network.setOnline(false);
    },
    url: '/sites/import',
  });
  await findButton(/Try again/);
  runtime.network.setOnline(true);

  await pressButton(/Try again/);

  expect(await screen.findByText('1 site found')).toBeOnTheScreen();
});

it("turns 40 properties into 40 linked sites in one tap after Google's consent", async () => {
  const domains = Array.from({ length: 40 }, (_, index) => `client-${index}.example`);
  const account = await createProviderAccount({ domains, prefixes: [`https://${domains[0]}/`] });
  const { runtime } = await renderApp({ tier: 'pro' });
  runtime.oauthBrowser.signInAs(account, 'allow');
  await pressButton('Import from a search engine');
  await pressButton('Connect Google');
  await screen.findByText('40 sites found');
  // The import is local. Offline, the 40 refreshes that follow it do not load the emulators.
  runtime.network.setOnline(false);

  await pressButton('Add 40 sites');

  await waitFor(async () => expect(await listPropertyLinks(runtime.database)).toHaveLength(40));
});
