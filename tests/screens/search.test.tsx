import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { RefreshControl } from 'react-native';

import { DAY_MS } from '~/contracts/duration';
import { AppError } from '~/contracts/errors';
import { addLinkedSites } from '~/dev/samples/linkedSites';
import { createFlatSeries, insertLink } from '~/dev/samples/searchSeries';
import { getAuditTaskKey } from '~/lib/audit/runAudit';
import { verifyEntitlement } from '~/lib/billing/subscription';
import { unlinkProperty } from '~/lib/connections/propertyLinks';
import { refreshSites } from '~/lib/dashboard/refreshSites';
import { saveSeries } from '~/lib/search/seriesStore';
import { createSite } from '~/lib/sites/siteStore';
import { findButton, pressButton, pressRadio } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

jest.mock('expo-haptics');

const END_DAY = '2027-01-07';
const SHOP = { domain: 'shop.example', displayName: null };

const getOverviewUrl = ({ site }) => `/sites/${site.id}`;

/** Stores a site's figures and turns the network off, so that no request replaces them. */
async function seedCachedSite(runtime, seriesByEngine, input = SHOP) {
  const site = await createSite(runtime, input);
  await runtime.database.runTransaction(async (transaction) => {
    for (const [engine, series] of Object.entries(seriesByEngine)) {
      const source = await insertLink(transaction, site.id, engine);
      await saveSeries(transaction, source, series, runtime.clock.getTimeMs());
    }
  });
  runtime.network.setOnline(false);
  return { site };
}

const openCachedOverview = (seriesByEngine) =>
  renderApp({ seed: (runtime) => seedCachedSite(runtime, seriesByEngine), url: getOverviewUrl });

describe('the Dashboard', () => {
  async function seedFourSites(runtime) {
    for (const [index, name] of ['Delta', 'Bravo', 'Alpha', 'Echo'].entries()) {
      const series = createFlatSeries(END_DAY, 14, { clicks: index + 1 });
      await seedCachedSite(
        runtime,
        { google: series },
        { domain: `site${index}.example`, displayName: name }
      );
    }
  }
  const queryNames = () =>
    screen.queryAllByText(/^(Alpha|Bravo|Delta|Echo)$/).map(({ children }) => children[0]);

  it('narrows the cards to a search, and keeps the total of all sites', async () => {
    await renderApp({ tier: 'pro', seed: seedFourSites });
    fireEvent.changeText(await screen.findByRole('searchbox'), 'brav');

    await waitFor(() => expect(queryNames()).toEqual(['Bravo']));
    expect(screen.getByText('70 clicks')).toBeOnTheScreen();
  });

  it('names the one site that updates after Pro ends', async () => {
    await renderApp({
      tier: 'pro',
      async seed(runtime) {
        await seedFourSites(runtime);
        runtime.network.setOnline(true);
        runtime.billing.setTier('expired');
        await verifyEntitlement(runtime);
        runtime.network.setOnline(false);
      },
    });
    expect(await screen.findByText(/^Only Delta updates/)).toBeOnTheScreen();
  });

  it('lets the user move a site without a gesture', async () => {
    await renderApp({ tier: 'pro', seed: seedFourSites });
    await pressButton('Sort by: Needs attention');
    await pressButton('Edit my order');
    await pressButton('Move Echo to the top');

    await waitFor(async () => expect(await findButton('Move Echo up')).toBeDisabled());
    await pressButton('Done');
    expect(await findButton('Sort by: My order')).toBeOnTheScreen();
  });

  it('fetches the figures and checks SSL again on pull to refresh', async () => {
    const { runtime } = await renderApp({
      seed: (device) => addLinkedSites(device, [SHOP]).then(() => refreshSites(device)),
    });
    await screen.findByText('clicks in 7 days · Google');
    const call = jest.spyOn(runtime.backend, 'call');
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    await waitFor(() =>
      expect(call.mock.calls.map(([{ name }]) => name).sort()).toEqual([
        'checkSsl',
        'getDailyFigures',
      ])
    );
  });

  it('fetches the first figures when the phone comes online, and names an engine that fails', async () => {
    const { runtime } = await renderApp({
      tier: 'pro',
      async seed(device) {
        const { account } = await addLinkedSites(device, [SHOP], { engines: ['google', 'bing'] });
        await account.setFault('noAccess', 'bing');
        device.network.setOnline(false);
      },
    });
    await screen.findByText('No search figures yet.');
    act(() => runtime.network.setOnline(true));

    expect(await screen.findByText('clicks in 7 days · Google')).toBeOnTheScreen();
    expect(await screen.findByText('Bing: No access to this property')).toBeOnTheScreen();
  });

  /** Fails the first refresh of a site's two engines, and resolves to the spy that does it. */
  async function openWithFailingCalls(errorCode) {
    const { runtime } = await renderApp({
      tier: 'pro',
      async seed(device) {
        await addLinkedSites(device, [SHOP], { engines: ['google', 'bing'] });
        device.network.setOnline(false);
      },
    });
    const call = jest
      .spyOn(runtime.backend, 'call')
      .mockRejectedValue(new AppError(errorCode, 'Test failure.'));
    act(() => runtime.network.setOnline(true));
    return call;
  }

  it('offers one retry when several refreshes time out', async () => {
    const call = await openWithFailingCalls('timeout');
    await findButton('Some figures didn’t update');

    call.mockRestore();
    await pressButton('Some figures didn’t update');
    expect(await screen.findByText(/Google \+ Bing/)).toBeOnTheScreen();
  });

  it('reports an unreachable server once for all engines, and recovers on a retry', async () => {
    const call = await openWithFailingCalls('serverUnreachable');
    expect(await screen.findAllByText(/Can’t reach Sitepano/)).toHaveLength(1);

    call.mockRestore();
    await pressButton('Can’t reach Sitepano');
    expect(await screen.findByText(/Google \+ Bing/)).toBeOnTheScreen();
  });
});

describe('Overview', () => {
  it('shows "new" and marks a position as based on little data', async () => {
    const series = createFlatSeries(END_DAY, 14, { clicks: 0, impressions: 2 });
    series.days[13].clicks = 1;
    await openCachedOverview({ google: series });

    expect(within(await findButton('Clicks')).getByText('new')).toBeOnTheScreen();
    expect(screen.getByText(/within this site’s normal variation/)).toBeOnTheScreen();
    expect(screen.getByText('Based on little data')).toBeOnTheScreen();
  });

  it('adds up the engines, and shows Bing’s position as unavailable', async () => {
    await openCachedOverview({
      google: createFlatSeries(END_DAY, 28),
      bing: createFlatSeries('2027-01-05', 28, { clicks: 1, position: null }),
    });
    expect(await screen.findByLabelText('Now 77')).toBeOnTheScreen();
    expect(screen.getByText('30 Dec–5 Jan against 23–29 Dec')).toBeOnTheScreen();

    await pressRadio('Bing');
    expect(within(await findButton('Position')).getByText('Unavailable')).toBeOnTheScreen();
  });

  it('switches the chart’s metric and period offline', async () => {
    await openCachedOverview({ google: createFlatSeries(END_DAY, 400) });
    await pressButton('Chart shows: Daily clicks');
    await pressRadio('Impressions');
    await pressButton('Period: 28 days');
    await pressRadio('12 months');

    const name = 'Weekly impressions, 9 Jan 2026–7 Jan 2027: 72,800 impressions.';
    expect(await screen.findByRole('slider', { name })).toBeOnTheScreen();
  });

  it('snaps a drag on the chart to a day, with a haptic tick', async () => {
    await openCachedOverview({ google: createFlatSeries(END_DAY, 56) });
    const chart = await screen.findByRole('slider');
    fireEvent(screen.getByText('7 Jan · 10 clicks'), 'layout', {
      nativeEvent: { layout: { width: 270 } },
    });
    const [plot] = chart.findAll(({ props }) => props.onResponderMove);
    jest.mocked(selectionAsync).mockClear();
    act(() =>
      plot.props.onResponderMove({
        preventDefault() {},
        nativeEvent: { locationX: 32, locationY: 50 },
      })
    );

    expect(screen.getByText('13 Dec · 10 clicks')).toBeOnTheScreen();
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('names the week of figures that are too old to be this week’s', async () => {
    await renderApp({
      seed: (runtime) =>
        seedCachedSite(runtime, { google: createFlatSeries(END_DAY, 7) }).finally(() =>
          runtime.clock.advanceTime(30 * DAY_MS)
        ),
      url: getOverviewUrl,
    });

    const headline = 'Google sent you 70 visits in the week of 1–7 Jan.';
    expect(await screen.findByText(headline)).toBeOnTheScreen();
  });

  it('keeps the figures, marked stale, after a disconnect', async () => {
    const { runtime, seeded } = await openCachedOverview({ google: createFlatSeries(END_DAY, 14) });
    await act(() => unlinkProperty(runtime, seeded.site.id, 'google'));

    expect(await screen.findByText('Google is disconnected')).toBeOnTheScreen();
    expect(screen.getByLabelText('Now 70')).toBeOnTheScreen();
  });

  it('says "Try again later" on a quota error, and recovers on a retry', async () => {
    const { seeded } = await renderApp({
      async seed(runtime) {
        const linked = await addLinkedSites(runtime, [SHOP]);
        await linked.account.setFault('quota');
        return linked;
      },
      url: getOverviewUrl,
    });
    await screen.findByText('No figures yet.');
    await seeded.account.setFault(null);
    await pressButton('Try again later');

    expect(await screen.findByText('Daily clicks')).toBeOnTheScreen();
  });

  it('starts the first speed test from its action, and then leads with its score', async () => {
    await renderApp({
      seed: (runtime) => createSite(runtime, { domain: 'kahvedukkani.example', displayName: null }),
      url: (site) => `/sites/${site.id}`,
    });
    await pressButton('Test your site’s speed');
    fireEvent.press(await screen.findByRole('tab', { name: 'Overview' }));

    expect(await screen.findByText('No urgent problem so far.')).toBeOnTheScreen();
    expect(await findButton('Speed score')).toHaveTextContent(/^\d+Speed score/);
    expect(await findButton('Connect Google')).toBeOnTheScreen();
  });

  it('opens the tab of the next action offline, without a run', async () => {
    const { runtime, seeded, getPathname } = await openCachedOverview({});
    await pressButton('Run your first audit');

    expect(getPathname()).toBe(`/sites/${seeded.site.id}/audit`);
    expect(runtime.tasks.getState(getAuditTaskKey(seeded))).toEqual({ status: 'idle' });
  });
});
