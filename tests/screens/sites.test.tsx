import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { AppProviders } from '~/components/shell/AppProviders';
import { addKeywords } from '~/lib/keywords/keywordStore';
import { createSite, listSites } from '~/lib/sites/siteStore';
import { pressButton, typeInto } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';
import { createTestRuntime } from '~/tests/support/testRuntime';

/** These flows need no server, and must work without one. */
async function addSiteOffline(runtime) {
  runtime.network.setOnline(false);
  return createSite(runtime, { domain: 'shop.example', displayName: 'My Shop' });
}

describe('launch', () => {
  it("opens Onboarding in the device's language", async () => {
    await renderApp({ isOnboarded: false, language: 'tr' });
    expect(await screen.findByRole('radio', { name: 'Türkçe' })).toBeChecked();
  });

  it('goes from a first launch to a saved site while offline', async () => {
    await renderApp({ isOnboarded: false, seed: async ({ network }) => network.setOnline(false) });
    await pressButton('Get started');
    await pressButton('Add a site');
    await typeInto('Website address', ' https://Örnek.com.tr/shop?x=1 ');
    await pressButton('Add site');
    expect(await screen.findByRole('heading', { name: 'örnek.com.tr' })).toBeOnTheScreen();
  });

  it('asks for an update when the database is from a newer version', async () => {
    const device = await createTestRuntime();
    await device.sqlConnection.execAsync('PRAGMA user_version = 999');
    render(<AppProviders services={device}>{null}</AppProviders>);
    expect(await screen.findByText('Update Sitepano')).toBeOnTheScreen();
  });

  it.each(['/no-such-page', '/sites/unknown/audit', '/settings/connections/unknown'])(
    'leads from %s back to the Dashboard',
    async (url) => {
      await renderApp({ url });
      await pressButton('Go to my sites');
      expect(await screen.findByText('Add your first site')).toBeOnTheScreen();
    }
  );
});

describe('the site form', () => {
  it('names the cause when the address is an e-mail address', async () => {
    await renderApp({ url: '/sites/new' });
    await typeInto('Website address', 'info@example.com');
    await pressButton('Add site');
    expect(await screen.findByText(/looks like an e-mail address/)).toBeOnTheScreen();
  });

  it('names the site that already has the address', async () => {
    await renderApp({ tier: 'pro', seed: addSiteOffline, url: '/sites/new' });
    await typeInto('Website address', 'SHOP.example.');
    await pressButton('Add site');
    expect(await screen.findByText('You already added this address: My Shop.')).toBeOnTheScreen();
  });

  it('opens the Paywall when a link leads a free user to add a second site', async () => {
    const { getPathname } = await renderApp({ seed: addSiteOffline, url: '/sites/new' });
    await typeInto('Website address', 'second.example');
    await pressButton('Add site');
    await waitFor(() => expect(getPathname()).toBe('/paywall'));
  });

  it('asks before discarding typed text', async () => {
    await renderApp();
    await pressButton('Add a site');
    await typeInto('Website address', 'shop.example');
    await pressButton('Back');
    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it("shows the new name in the site's header after an edit", async () => {
    await renderApp({ seed: addSiteOffline, url: (site) => `/sites/${site.id}` });
    await pressButton('More about this site');
    fireEvent.press(await screen.findByText('Edit site'));
    await typeInto('Name (optional)', '  Corner   Shop ');
    await pressButton('Save');
    expect((await screen.findAllByRole('heading', { name: 'Corner Shop' }))[0]).toBeOnTheScreen();
  });
});

it('stays on a site when sync gives it a new id', async () => {
  const { runtime } = await renderApp({ seed: addSiteOffline, url: ({ id }) => `/sites/${id}` });
  await screen.findByRole('heading', { name: 'My Shop' });

  await runtime.database.runTransaction((transaction) =>
    transaction.run("UPDATE sites SET id = 'merged', display_name = 'Merged Shop'")
  );

  expect(await screen.findByRole('heading', { name: 'Merged Shop' })).toBeOnTheScreen();
});

it('deletes a site and its keywords after a confirmation', async () => {
  const { runtime, seeded: site } = await renderApp({
    seed: addSiteOffline,
    url: ({ id }) => `/sites/${id}`,
  });
  await addKeywords(runtime, site.id, ['blue mug']);
  await pressButton('More about this site');
  await pressButton('Delete site');
  await pressButton('Delete for good');

  expect(await screen.findByText('Add your first site')).toBeOnTheScreen();
  expect(await listSites(runtime.database)).toEqual([]);
  expect(await runtime.database.getAll('SELECT * FROM keywords')).toEqual([]);
});
