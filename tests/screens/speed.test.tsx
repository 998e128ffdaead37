import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { createSampleSpeedResult, seedComparison } from '~/dev/speed/sampleComparison';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { listCompetitors } from '~/lib/competitors/competitorStore';
import { runSpeedTest } from '~/lib/speed/runSpeedTest';
import { findButton, pressButton, pressRadio } from '~/tests/support/interactions';
import { openSiteScreen } from '~/tests/support/openSiteScreen';

describe('the Speed tab', () => {
  const seed = (runtime, site) => runSpeedTest(runtime, { site }, 'mobile');

  it('explains a metric when it is tapped', async () => {
    await openSiteScreen('speed', { seed });
    await pressButton(/^Blocked time/);

    expect(await screen.findByText('200 ms to 600 ms')).toBeOnTheScreen();
  });

  it('lists the improvements and opens the full report', async () => {
    const { runtime } = await openSiteScreen('speed', { seed });
    await pressButton('See the files in PageSpeed');

    expect(screen.getByText('Saves about 800 ms')).toBeOnTheScreen();
    await waitFor(() =>
      expect(runtime.openedUrls).toEqual([
        'https://pagespeed.web.dev/analysis?url=https%3A%2F%2Flunaceramics.example%2F&form_factor=mobile',
      ])
    );
  });

  it('keeps desktop results apart from mobile ones', async () => {
    await openSiteScreen('speed', { seed });
    await pressRadio('Desktop');
    await screen.findByText('How fast is it on a computer?');
    await pressButton('Run speed test');

    expect(await screen.findByLabelText('94 out of 100')).toBeOnTheScreen();
  });

  it('compares a run with the previous one of the same day', async () => {
    await openSiteScreen('speed', {
      async seed(runtime, site) {
        const call = async () => ({ ...createSampleSpeedResult(site.domain), score: 70 });
        await seed({ ...runtime, backend: { call } }, site);
        await seed(runtime, site);
      },
    });

    expect(await screen.findByText('+12 since last run')).toBeOnTheScreen();
  });

  it('shows a null score as no score', async () => {
    await openSiteScreen('speed', { domain: 'noscore.example', seed });

    expect(await screen.findByRole('img', { name: 'No score' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Main content (LCP): Not measured')).toBeOnTheScreen();
  });

  it('says why a page could not be tested', async () => {
    await openSiteScreen('speed', { domain: 'nodns.example' });
    await pressButton('Run speed test');

    expect(await screen.findByText('No site at this address')).toBeOnTheScreen();
  });

  it('keeps a run going across tabs until it is cancelled', async () => {
    const { runtime, seeded: site } = await openSiteScreen('speed');
    const { call } = runtime.backend;
    runtime.backend.call = (contract, input, options) =>
      contract.name === 'measureSpeed'
        ? new Promise((_, reject) => options.signal.addEventListener('abort', reject))
        : call(contract, input, options);
    await pressButton('Run speed test');
    act(() => router.navigate(`/sites/${site.id}/audit`));
    act(() => router.navigate(`/sites/${site.id}/speed`));
    await pressButton('Cancel');

    expect(await findButton('Run speed test')).toBeEnabled();
  });
});

describe('the Competitors screen', () => {
  const seed = (runtime, site) =>
    seedComparison(runtime, site, ['northside.example', 'newsite.example']);

  async function seedAndLapse(runtime, site) {
    await seed(runtime, site);
    runtime.billing.setTier('expired');
    await verifyEntitlement(runtime);
  }

  async function submitAddress(address) {
    await userEvent.paste(await screen.findByLabelText('Competitor’s address'), address);
    await pressButton('Add and compare');
  }

  // FlashList positions recycled rows absolutely, so their order in the tree means nothing.
  const getTopOffset = (element) =>
    StyleSheet.flatten(element.props.style)?.top ?? getTopOffset(element.parent);

  const listRowDomains = () =>
    screen
      .getAllByRole('button', { name: /\.example, / })
      .sort((first, second) => getTopOffset(first) - getTopOffset(second))
      .map((row) => (row.props.accessibilityLabel ?? row.props['aria-label']).split(',')[0]);

  it('leads a free user to the Paywall', async () => {
    const { getPathname } = await openSiteScreen('competitors');
    await pressButton('Unlock with Pro');

    await waitFor(() => expect(getPathname()).toBe('/paywall'));
  });

  it('tests both sites as soon as the first competitor is added', async () => {
    await openSiteScreen('competitors', { tier: 'pro' });
    await submitAddress('https://TrailNotes.example/blog');

    expect(await findButton('trailnotes.example, Leader, Speed 91, Audit 100')).toBeOnTheScreen();
    expect(await findButton(/^lunaceramics.example, You, Rank 2, Speed 82/)).toBeOnTheScreen();
    expect(screen.getByText(/^You trail on speed/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^trailnotes.example, .*: Pass/)).toHaveLength(9);
  });

  it('refuses the site itself', async () => {
    await openSiteScreen('competitors', { tier: 'pro' });
    await submitAddress('www.lunaceramics.example');

    expect(await screen.findByText(/^That’s your own site/)).toBeOnTheScreen();
  });

  it('offers a retry on the row that failed', async () => {
    await openSiteScreen('competitors', { tier: 'pro' });
    await submitAddress('down.example');

    expect(await findButton('Try down.example again')).toBeOnTheScreen();
    expect(screen.getByText('The site didn’t respond')).toBeOnTheScreen();
    await findButton(/^lunaceramics.example, You, Speed 82/);
  });

  it('reverses the order on a second tap of a column', async () => {
    await openSiteScreen('competitors', { tier: 'pro', seed });
    await pressButton('Sort by Speed');
    await pressButton('Sort by Speed, Best first');

    expect(listRowDomains()).toEqual([
      'northside.example',
      'lunaceramics.example',
      'newsite.example',
    ]);
  });

  it('disables Run all offline', async () => {
    const { runtime } = await openSiteScreen('competitors', { tier: 'pro', seed });
    act(() => runtime.network.setOnline(false));

    expect(await findButton('Run all')).toBeDisabled();
  });

  it('is read-only after a lapse, except for removal', async () => {
    const { runtime, seeded } = await openSiteScreen('competitors', {
      tier: 'pro',
      seed: seedAndLapse,
    });
    expect(await findButton('Run all')).toBeDisabled();

    await pressButton(/^northside.example, /);
    await pressButton('Remove competitor');
    await pressButton('Remove');

    await waitFor(() => expect(listRowDomains()).not.toContain('northside.example'));
    expect(await listCompetitors(runtime.database, seeded.id)).toHaveLength(1);
  });
});
