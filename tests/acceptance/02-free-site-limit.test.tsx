import { screen } from '@testing-library/react-native';

import { createSite, listSites } from '~/lib/sites/siteStore';
import { pressButton } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

it('opens the Paywall and adds no site when a free user with one site taps +', async () => {
  const { runtime, getPathname } = await renderApp({
    seed: (device) => createSite(device, { domain: 'trailnotes.example', displayName: null }),
  });

  await pressButton('Add a site');

  expect(await screen.findByText('The free plan covers one site.')).toBeOnTheScreen();
  expect(getPathname()).toBe('/paywall');
  expect(await listSites(runtime.database)).toHaveLength(1);
});
