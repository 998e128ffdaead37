import { fireEvent, screen } from '@testing-library/react-native';

import { seedKeywords } from '~/dev/samples/seedKeywords';
import { listKeywords } from '~/lib/keywords/keywordStore';
import { pressButton } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

it('blocks a sixth keyword with the Paywall, and adds it after a purchase', async () => {
  const { runtime, seeded } = await renderApp({
    seed: (device) => seedKeywords(device, { texts: ['a', 'b', 'c', 'd', 'e'], engines: [] }),
    url: ({ site }) => `/sites/${site.id}/keywords`,
  });
  const readKeywords = () => listKeywords(runtime.database, seeded.site.id);

  await screen.findByText('5 keywords');
  await pressButton('Add keywords');
  fireEvent.changeText(await screen.findByPlaceholderText('One keyword a line'), 'blue mug');
  await pressButton('Add 1 keyword');

  expect(await screen.findByText('Track all your keywords.')).toBeOnTheScreen();
  expect(await readKeywords()).toHaveLength(5);

  await pressButton('Subscribe for $4.99 a month');
  expect(await screen.findByDisplayValue('blue mug')).toBeOnTheScreen();
  await pressButton('Add 1 keyword');

  expect(await screen.findByText('6 keywords')).toBeOnTheScreen();
  expect(await readKeywords()).toContainEqual(expect.objectContaining({ text: 'blue mug' }));
});
