import { screen, userEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createSite } from '~/lib/sites/siteStore';
import { LIGHT_COLORS } from '~/lib/theme/tokens';
import { renderApp } from '~/tests/support/renderApp';

it('warns with "10 days" on opening the app when the certificate expires in 10 days', async () => {
  await renderApp({
    seed: (runtime) => createSite(runtime, { domain: 'northside.example', displayName: null }),
  });

  const label = await screen.findByText('SSL 10 days');
  const badge = screen.getByRole('button', { name: /^SSL and availability/ });
  const [chip] = badge.findAll((node) => StyleSheet.flatten(node.props.style)?.backgroundColor);
  expect(chip).toHaveProperty('props.style.backgroundColor', LIGHT_COLORS['warning-fill']);

  await userEvent.press(label);

  expect(await screen.findByText('The certificate expires in 10 days')).toBeOnTheScreen();
  expect(
    screen.getByText('Renew the certificate and turn on automatic renewal.')
  ).toBeOnTheScreen();
});
