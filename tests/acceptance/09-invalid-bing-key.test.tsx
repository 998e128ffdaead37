import { fireEvent, screen } from '@testing-library/react-native';

import { listConnections } from '~/lib/connections/connectionStore';
import { pressButton, typeInto } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

const INVALID_KEY = '0123456789abcdef';

it('shows an error and stores no connection for an invalid Bing key', async () => {
  const { runtime } = await renderApp({ url: '/settings/connections' });
  await pressButton('Connect an account');
  await pressButton('Connect Bing');

  await typeInto('API key', INVALID_KEY);
  fireEvent.press(screen.getByRole('button', { name: 'Check and save' }));

  expect(await screen.findByText('That key isn’t valid')).toBeOnTheScreen();
  expect(await listConnections(runtime.database)).toEqual([]);
  expect([...runtime.secretValues.values()].join()).not.toContain(INVALID_KEY);
});
