import { fireEvent, screen, within } from '@testing-library/react-native';

import { seedKeywords } from '~/dev/samples/seedKeywords';
import { findButton, pressButton } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

it('shows 7.4 for an added keyword whose 28-day position is 7.4', async () => {
  await renderApp({
    seed: (device) =>
      seedKeywords(device, { figures: { 'blue mug': { current: { position: 7.4 } } } }),
    url: ({ site }) => `/sites/${site.id}/keywords`,
  });

  await pressButton('Add keywords');
  fireEvent.changeText(await screen.findByPlaceholderText('One keyword a line'), 'blue mug');
  fireEvent.press(screen.getByRole('button', { name: 'Add 1 keyword' }));

  const row = await findButton(/blue mug/);
  expect(await within(row).findByText('7.4')).toBeOnTheScreen();
});
