import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '~/contracts/duration';
import { seedKeywords } from '~/dev/samples/seedKeywords';
import { listKeywords } from '~/lib/keywords/keywordStore';
import {
  findButton,
  pressButton,
  pressButtonTwice,
  pressRadio,
} from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

const FIGURES = { 'blue mug': { current: { position: 7.4 }, previous: { position: 9 } } };

async function renderKeywords({ path = 'keywords', tier, afterSeed, ...options } = {}) {
  const app = await renderApp({
    tier,
    async seed(device) {
      const seeded = await seedKeywords(device, {
        texts: ['blue mug'],
        figures: FIGURES,
        ...options,
      });
      await afterSeed?.(device, seeded);
      return seeded;
    },
    url: ({ site }) => `/sites/${site.id}/${path}`,
  });
  const readTexts = async () =>
    (await listKeywords(app.runtime.database, app.seeded.site.id)).map(({ text }) => text);
  return { ...app, readTexts };
}

const typeKeywords = async (text) =>
  fireEvent.changeText(await screen.findByPlaceholderText('One keyword a line'), text);
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

describe('the list', () => {
  it('labels a lower position value as better', async () => {
    await renderKeywords();
    expect(await screen.findByLabelText('Better: 1.6')).toBeOnTheScreen();
    await expectText('1 of 1 moved up');
  });

  it('gives the likely reasons for a keyword without rows', async () => {
    await renderKeywords({ texts: ['tajine'] });
    fireEvent.press(await screen.findByText('No data in last 28 days'));
    await expectText(/Google hides rare searches/);
  });

  it('opens the position chart and the ranking pages', async () => {
    await renderKeywords({ texts: ['pottery vase'], isRefreshed: true });
    await pressButton(/pottery vase/);
    await expectText('Daily position');
    expect(await screen.findAllByText(/^\/collections\//)).not.toHaveLength(0);
  });

  it('labels the figures of Bing as approximate', async () => {
    await renderKeywords({ tier: 'pro', engines: ['google', 'bing'] });
    await pressRadio('Bing');
    await expectText(/^Approximate position/);
  });

  it('keeps the figures under a quota error', async () => {
    await renderKeywords({
      isRefreshed: true,
      async afterSeed({ clock }, { account }) {
        clock.advanceTime(2 * HOUR_MS);
        await account.setFault('quota');
      },
    });
    await expectText('Try again later');
    await expectText('7.4');
  });

  it('shows the stored figures and their time while offline', async () => {
    await renderKeywords({
      isRefreshed: true,
      afterSeed: ({ network }) => network.setOnline(false),
    });
    await expectText('7.4');
    await expectText(/^Last updated/);
  });

  it('deletes by the accessibility action, and undoes it', async () => {
    const { readTexts } = await renderKeywords({ engines: [] });
    fireEvent(await findButton(/blue mug/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await expectText('Track your first keyword');
    fireEvent.press(await screen.findByText('Undo'));
    await expectText('1 keyword');
    expect(await readTexts()).toEqual(['blue mug']);
  });

  it('deletes the row that is swiped open', async () => {
    const { readTexts } = await renderKeywords({ engines: [], texts: ['blue mug', 'vase'] });
    fireEvent(await findButton(/vase/), 'swipeableWillOpen');
    await expectText('Keyword deleted');
    expect(await readTexts()).toEqual(['blue mug']);
  });

  it('renders only the visible rows of 2,000 keywords', async () => {
    const texts = Array.from({ length: 2000 }, (_, index) => `query ${index}`);
    await renderKeywords({ tier: 'pro', engines: [], texts });
    expect((await screen.findAllByText(/^query \d+$/)).length).toBeLessThan(50);
  });

  it('opens the Paywall from Add on a read-only site', async () => {
    await renderKeywords({ tier: 'pro', engines: [], isReadOnly: true });
    await expectText('This site is read-only');
    await expectText('blue mug');
    await pressButton('Add keywords');
    await expectText('Keep every site up to date.');
  });
});

describe('adding', () => {
  it('adds the clean result of a pasted list and says what was skipped', async () => {
    const { readTexts } = await renderKeywords({ path: 'add-keywords', engines: [] });
    await typeKeywords(' vase \r\n\r\nVASE\r\nBlue Mug\r\nc++\r\n');
    await expectText('Repeated in this list');
    await expectText('Already tracked');
    await pressButton('Add 2 keywords');
    await expectText('2 lines skipped');
    expect(await readTexts()).toEqual(['blue mug', 'vase', 'c++']);
  });

  it('splits a line at its commas until the user keeps them', async () => {
    const { readTexts } = await renderKeywords({ path: 'add-keywords', engines: [], texts: [] });
    await typeKeywords('paris, france');
    await findButton('Add 2 keywords');
    await pressButton('Don’t split at the commas');
    await pressButton('Add 1 keyword');
    await waitFor(async () => expect(await readTexts()).toEqual(['paris, france']));
  });

  it('saves a list once on a double tap', async () => {
    const { readTexts } = await renderKeywords({ path: 'add-keywords', engines: [] });
    await typeKeywords('vase');
    await pressButtonTwice('Add 1 keyword');
    // A second save would report that it added 0 keywords.
    await expectText('1 keyword added');
    expect(await readTexts()).toEqual(['blue mug', 'vase']);
  });

  it('loads the top queries once the phone is online again', async () => {
    const { runtime } = await renderKeywords({
      path: 'add-keywords?mode=topQueries&engine=unknown',
      afterSeed: ({ network }) => network.setOnline(false),
    });
    await expectText('You’re offline');
    act(() => runtime.network.setOnline(true));
    await expectText('luna ceramics');
  });

  it('asks for a keyword when the field is empty', async () => {
    await renderKeywords({ path: 'add-keywords', engines: [] });
    await pressButton('Add keyword');
    await expectText(/^Type a keyword/);
  });

  it('keeps a picked top query while searching for another', async () => {
    const { readTexts } = await renderKeywords({ path: 'add-keywords?mode=topQueries', texts: [] });
    fireEvent.press(await screen.findByText('luna ceramics'));
    fireEvent.changeText(screen.getByLabelText('Search your queries'), 'blue mug');
    fireEvent.press(await screen.findByText('blue mug'));
    await pressButton('Add 2 keywords');
    await waitFor(async () => expect(await readTexts()).toEqual(['luna ceramics', 'blue mug']));
  });
});
