import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addLinkedSites } from '~/dev/samples/linkedSites';
import { runAudit } from '~/lib/audit/runAudit';
import { addCompetitor } from '~/lib/competitors/competitorStore';
import { refreshSites } from '~/lib/dashboard/refreshSites';
import { runSpeedTest } from '~/lib/speed/runSpeedTest';
import { findButton } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

const DOMAIN = 'lunaceramics.example';

async function seedCachedResults(runtime) {
  const { site } = await addLinkedSites(runtime, [{ domain: DOMAIN, displayName: null }], {
    overrides: { [DOMAIN]: { weeks: [{ clicks: 120 }, { clicks: 100 }] } },
  });
  await addCompetitor(runtime, site.id, 'trailnotes.example');
  await Promise.all([
    refreshSites(runtime),
    runSpeedTest(runtime, { site }, 'mobile'),
    runAudit(runtime, { site }),
  ]);
  runtime.network.setOnline(false);
  return site;
}

const openTab = (name) => userEvent.press(screen.getByRole('tab', { name }));

async function expectDisabledUntilOnline({ network }, name) {
  expect(await findButton(name)).toBeDisabled();
  act(() => network.setOnline(true));
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  act(() => network.setOnline(false));
}

it('shows cached values with "Last updated", and disables every Run button until it is online', async () => {
  const { runtime, seeded: site } = await renderApp({ tier: 'pro', seed: seedCachedResults });
  await userEvent.press(await screen.findByText(DOMAIN));

  expect(await screen.findByLabelText('Now 120')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await openTab('Speed');
  expect(await screen.findByLabelText('82 out of 100')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  await expectDisabledUntilOnline(runtime, 'Run speed test');

  await openTab('Audit');
  expect(await screen.findByLabelText('67 out of 100')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  await expectDisabledUntilOnline(runtime, 'Run audit');

  await openTab('Inspect');
  await expectDisabledUntilOnline(runtime, 'Inspect page');

  act(() => router.navigate(`/sites/${site.id}/competitors`));
  await expectDisabledUntilOnline(runtime, 'Run all');
});
