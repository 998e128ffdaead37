import { screen, userEvent } from '@testing-library/react-native';

import { createSite } from '~/lib/sites/siteStore';
import { pressButton } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

it('fails Headings and Meta for a page with two H1s and no description', async () => {
  await renderApp({
    seed: (runtime) => createSite(runtime, { domain: 'twoheadings.example', displayName: null }),
    url: (site) => `/sites/${site.id}/audit`,
  });
  await pressButton('Run audit');

  expect(await screen.findByLabelText('78 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Failed: 2. Warnings: 0. Passed: 7.')).toBeOnTheScreen();
  expect(screen.getByText('1 page has no description')).toBeOnTheScreen();

  await userEvent.press(screen.getByText('1 page has several main headings'));

  expect(await screen.findByText('Fail · worth 11 points')).toBeOnTheScreen();
  expect(screen.getByText('2 found:')).toBeOnTheScreen();
});
