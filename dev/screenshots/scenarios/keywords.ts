import { seedKeywords, type KeywordSeedOptions } from '~/dev/samples/seedKeywords';
import { defineScenario, type Scenario, type StepContext } from '~/dev/screenshots/scenario';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { disconnectAccount } from '~/lib/connections/manageConnections';
import { refreshKeywords } from '~/lib/keywords/refreshKeywords';

type Seeded = Awaited<ReturnType<typeof seedKeywords>>;
type Steps = (context: StepContext<Seeded>) => Promise<unknown>;

const TEXTS = [
  'handmade ceramic mugs',
  'pottery vase',
  'espresso cups',
  'ramen bowl',
  'tajine pot',
];
const LONG_TEXT =
  'el yapımı seramik kahve fincanı takımı altı kişilik hediyelik kutulu mavi benekli';
const MANY_TEXTS = [
  LONG_TEXT,
  'c++',
  '☕ mugs',
  ...TEXTS,
  'matcha bowl',
  'butter dish',
  'ceramic teapot',
];
const EXTREME_FIGURES = {
  [LONG_TEXT]: {
    current: { clicks: 2_345_678, impressions: 98_765_432, position: 1.1 },
    previous: { clicks: 12, impressions: 900, position: 104.6 },
  },
  'c++': { current: { clicks: 1, impressions: 9, position: 2.4 } },
};
const PASTED_LIST =
  'Top queries\tClicks\r\n blue  mug \t41\r\n\r\nBlue Mug\t9\r\npottery vase\t8\r\nc++\t2\r\nçay bardağı\t1\r\n';
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

interface KeywordScenario extends Pick<
  Scenario,
  'name' | 'tier' | 'functionFaults' | 'pendingRead'
> {
  options?: KeywordSeedOptions;
  afterSeed?: (runtime: NodeRuntime, seeded: Seeded) => unknown;
  path?: string;
  steps?: Steps;
}

function defineKeywordScenario({
  options,
  afterSeed,
  path = 'keywords',
  ...rest
}: KeywordScenario) {
  return defineScenario({
    ...rest,
    async seed(runtime) {
      const seeded = await seedKeywords(runtime, { texts: TEXTS, isRefreshed: true, ...options });
      await afterSeed?.(runtime, seeded);
      return seeded;
    },
    url: ({ site }) => `/sites/${site.id}/${path}`,
  });
}

const openKeyword =
  (text: string): Steps =>
  ({ page }) =>
    page.getByText(text, { exact: true }).click();
const selectEngine =
  (name: string): Steps =>
  ({ page }) =>
    page.getByRole('radio', { name }).click();
const expireFigures = ({ clock }: NodeRuntime) => clock.advanceTime(TWO_HOURS_MS);
const manyKeywords = { texts: MANY_TEXTS, figures: EXTREME_FIGURES };
const allEngines = { engines: ['google', 'bing', 'yandex'] } as const;

const KEYWORD_SCENARIOS: KeywordScenario[] = [
  { name: 'list' },
  { name: 'many', tier: 'pro', options: manyKeywords },
  {
    name: 'no-match',
    tier: 'pro',
    options: manyKeywords,
    steps: ({ page }) => page.getByRole('searchbox').fill('umbrella'),
  },
  { name: 'empty', options: { texts: [] } },
  { name: 'first-read', pendingRead: 'keyword_snapshots' },
  { name: 'not-connected', options: { engines: [] } },
  {
    name: 'loading',
    options: { isRefreshed: false },
    functionFaults: { getKeywordFigures: 'pending' },
  },
  {
    name: 'quota',
    afterSeed: expireFigures,
    functionFaults: { getKeywordFigures: 'quotaExceeded' },
  },
  {
    name: 'no-access',
    options: { isRefreshed: false },
    functionFaults: { getKeywordFigures: 'noAccess' },
  },
  { name: 'offline', afterSeed: ({ network }) => network.setOnline(false) },
  {
    name: 'expired',
    async afterSeed(runtime, { account, site }) {
      await account.setFault('revoked');
      await refreshKeywords(runtime, { siteId: site.id, engine: 'google' }, { force: true });
    },
  },
  {
    name: 'disconnected',
    afterSeed: (runtime, { connectionIds }) =>
      Promise.all(connectionIds.map((id) => disconnectAccount(runtime, id))),
  },
  { name: 'read-only', tier: 'pro', options: { isReadOnly: true } },
  { name: 'bing', tier: 'pro', options: allEngines, steps: selectEngine('Bing') },
  {
    name: 'sort',
    steps: ({ page, t }) => page.getByText(t('keywords:sort.position')).click(),
  },
  { name: 'detail', steps: openKeyword('pottery vase') },
  { name: 'detail-long', tier: 'pro', options: manyKeywords, steps: openKeyword(LONG_TEXT) },
  { name: 'detail-no-data', steps: openKeyword('tajine pot') },
  { name: 'detail-bing', options: { engines: ['bing'] }, steps: openKeyword('pottery vase') },
  { name: 'detail-yandex', options: { engines: ['yandex'] }, steps: openKeyword('pottery vase') },
  {
    name: 'undo',
    async steps({ page, t }) {
      const box = await page.getByText('ramen bowl', { exact: true }).boundingBox();
      const y = (box?.y ?? 0) + 10;
      await page.mouse.move(280, y);
      await page.mouse.down();
      await page.mouse.move(40, y, { steps: 8 });
      await page.mouse.up();
      await page.getByText(t('common:undo')).waitFor();
    },
  },
  { name: 'add', options: { texts: TEXTS.slice(0, 2) }, path: 'add-keywords' },
  {
    name: 'add-pasted',
    options: { texts: TEXTS.slice(0, 3) },
    path: 'add-keywords',
    steps: ({ page, t }) =>
      page.getByLabel(t('keywords:add.label'), { exact: true }).fill(PASTED_LIST),
  },
  {
    name: 'add-commas',
    options: { texts: [] },
    path: 'add-keywords',
    steps: ({ page, t }) =>
      page
        .getByLabel(t('keywords:add.label'), { exact: true })
        .fill('türk kahvesi, filtre kahve, dibek'),
  },
  {
    name: 'add-top-queries',
    options: { texts: TEXTS.slice(0, 2) },
    path: 'add-keywords?mode=topQueries',
    steps: ({ page }) => page.getByRole('checkbox', { checked: false }).first().click(),
  },
  {
    name: 'add-top-queries-error',
    path: 'add-keywords?mode=topQueries',
    functionFaults: { getTopQueries: 'providerUnavailable' },
  },
];

export const scenarios = KEYWORD_SCENARIOS.map(defineKeywordScenario);
