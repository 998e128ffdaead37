import { screen } from '@testing-library/react-native';

import { createSite } from '~/lib/sites/siteStore';
import { LIGHT_COLORS } from '~/lib/theme/tokens';
import { pressButton } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

async function runSpeedTest(domain) {
  await renderApp({
    seed: (runtime) => createSite(runtime, { domain, displayName: null }),
    url: (site) => `/sites/${site.id}/speed`,
  });
  await pressButton('Run speed test');
}

function listFillColors(element) {
  return element
    .findAll((node) => typeof node.type === 'string' && node.props.style?.backgroundColor)
    .map((node) => node.props.style.backgroundColor);
}

it('shows the score and five coloured lab metrics, and says when CrUX is absent', async () => {
  await runSpeedTest('northside.example');

  expect(await screen.findByLabelText('58 out of 100')).toBeOnTheScreen();
  for (const [name, colorName] of [
    ['Main content (LCP): 4.8 s, Poor', 'danger-mark'],
    ['Layout shifts (CLS): 0.18, Needs work', 'warning-mark'],
    ['First content (FCP): 2.6 s, Needs work', 'warning-mark'],
    ['Blocked time (TBT): 180 ms, Good', 'success-mark'],
    ['Visual progress (Speed Index): 6.1 s, Poor', 'danger-mark'],
  ]) {
    expect(listFillColors(screen.getByRole('button', { name }))).toContain(LIGHT_COLORS[colorName]);
  }
  expect(screen.getByText('Not enough real-user data')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Response to taps (INP): No data' })).toBeOnTheScreen();
});

it('shows INP from real visitors when CrUX has the site', async () => {
  await runSpeedTest('lunaceramics.example');

  expect(await screen.findByLabelText('Response to taps (INP): 160 ms, Good')).toBeOnTheScreen();
  expect(screen.queryByText('Not enough real-user data')).toBeNull();
});
