import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '~/tests/support/renderApp';

it('changes the labels of every screen to Turkish without a restart', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

  fireEvent.press(await screen.findByRole('radio', { name: 'Türkçe' }));

  expect(await screen.findByRole('heading', { name: 'Ayarlar' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Geri' }));
  expect(await screen.findByText('İlk sitenizi ekleyin')).toBeOnTheScreen();
  expect(screen.queryByText('Add your first site')).toBeNull();
});
