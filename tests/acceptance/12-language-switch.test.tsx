import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

it('changes the labels of every screen to Turkish without a restart', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressRadio('Türkçe');

  expect(await screen.findByRole('heading', { name: 'Ayarlar' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Geri' }));
  expect(await screen.findByText('İlk sitenizi ekleyin')).toBeOnTheScreen();
  expect(screen.queryByText('Add your first site')).toBeNull();
});
