import { screen, userEvent, within } from '@testing-library/react-native';

import { addLinkedSites } from '~/dev/samples/linkedSites';
import { renderApp } from '~/tests/support/renderApp';

it('shows 120 clicks with "+20%" after a week of 100', async () => {
  await renderApp({
    seed: (runtime) =>
      addLinkedSites(runtime, [{ domain: 'shop.example', displayName: null }], {
        overrides: { 'shop.example': { weeks: [{ clicks: 120 }, { clicks: 100 }] } },
      }),
  });
  await userEvent.press(await screen.findByText('shop.example'));

  expect(await screen.findByText('Google sent you 20% more visits this week.')).toBeOnTheScreen();
  const clicksRow = within(screen.getByRole('button', { name: 'Clicks' }));
  expect(clicksRow.getByLabelText('Now 120')).toHaveTextContent('120');
  expect(clicksRow.getByText('+20%')).toBeOnTheScreen();
});
