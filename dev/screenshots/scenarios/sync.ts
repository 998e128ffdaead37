import { writeDocumentAsAdmin } from '~/dev/accounts/adminFirestore';
import { createUniqueCredentials, syncWithNewAccount } from '~/dev/accounts/throwawayAccount';
import { defineScenario, type StepContext } from '~/dev/screenshots/scenario';
import { createLapsedSeed, createLuna, createOfflineSeed } from '~/dev/screenshots/seeds';
import type { NodeRuntime } from '~/dev/services/nodeRuntime';
import { createAccount, signOutOfAccount } from '~/lib/account/account';
import { addCompetitor } from '~/lib/competitors/competitorStore';
import { addKeywords } from '~/lib/keywords/keywordStore';
import { createSite } from '~/lib/sites/siteStore';
import { disableSync } from '~/lib/sync/syncSwitch';

const ACCOUNT_URL = '/settings/account';

async function seedSyncedSite(runtime: NodeRuntime) {
  const site = await createLuna(runtime);
  await addKeywords(runtime, site.id, ['handmade mugs', 'pottery vase']);
  await syncWithNewAccount(runtime);
  return { site, uid: (await runtime.backend.ensureUser()).uid };
}

const seedOffline = createOfflineSeed(seedSyncedSite);

function pressButton({ page }: StepContext<unknown>, name: string) {
  return page.getByRole('button', { name }).last().click();
}

async function showText({ page }: StepContext<unknown>, text: string) {
  await page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const scenarios = [
  defineScenario({ name: 'explanation', url: '/settings/sync' }),
  defineScenario({ name: 'create-account', url: `${ACCOUNT_URL}/create` }),
  defineScenario({
    name: 'create-account-invalid',
    url: `${ACCOUNT_URL}/create`,
    async steps(context) {
      const { page, t } = context;
      await page.getByLabel(t('account:fields.email'), { exact: true }).fill('luna@');
      await page.getByLabel(t('account:fields.password'), { exact: true }).fill('short');
      await pressButton(context, t('account:create.submit'));
    },
  }),
  defineScenario({
    name: 'sign-in-refused',
    url: `${ACCOUNT_URL}/sign-in`,
    async steps(context) {
      const { page, t } = context;
      const { email, password } = createUniqueCredentials();
      await page.getByLabel(t('account:fields.email'), { exact: true }).fill(email);
      await page.getByLabel(t('account:fields.password'), { exact: true }).fill(password);
      await pressButton(context, t('account:signIn.submit'));
      await page.getByText(t('account:errors.wrongCredentials.title')).waitFor();
    },
  }),
  defineScenario({ name: 'reset-password', url: `${ACCOUNT_URL}/reset-password` }),
  defineScenario({
    name: 'reset-password-sent',
    url: `${ACCOUNT_URL}/reset-password?email=luna@lunaceramics.example`,
    async steps(context) {
      await pressButton(context, context.t('account:reset.submit'));
      await showText(context, context.t('account:reset.sentTitle'));
    },
  }),
  defineScenario({
    name: 'up-to-date',
    url: '/settings',
    seed: seedSyncedSite,
    steps: (context) => showText(context, context.t('sync:status.upToDate')),
  }),
  defineScenario({
    name: 'syncing',
    url: '/settings',
    async seed(runtime) {
      await seedSyncedSite(runtime);
      await disableSync(runtime);
    },
    async steps(context) {
      const { page, t } = context;
      // An upload starts with this read, which is left unanswered.
      await page.route(/documents:batchGet/, () => undefined);
      await page.getByRole('switch').first().click();
      await page.getByText(t('sync:turnedOn')).waitFor();
      await page.getByText(t('sync:turnedOn')).waitFor({ state: 'hidden' });
      await showText(context, t('sync:status.syncing'));
    },
  }),
  defineScenario({
    name: 'failed',
    url: '/settings',
    async seed(runtime) {
      const { uid } = await seedSyncedSite(runtime);
      await writeDocumentAsAdmin(`deletedUsers/${uid}`, {});
    },
    steps: (context) => showText(context, context.t('common:runBlockers.syncError.title')),
  }),
  defineScenario({
    name: 'session-ended',
    url: '/settings',
    async seed(runtime) {
      await seedSyncedSite(runtime);
      await runtime.firebase.auth.signOut();
    },
    steps: (context) => showText(context, context.t('sync:status.signedOut')),
  }),
  defineScenario({ name: 'account-offline', url: ACCOUNT_URL, seed: seedOffline }),
  defineScenario({
    name: 'held-back',
    tier: 'pro',
    url: ACCOUNT_URL,
    seed: createLapsedSeed(async (runtime) => {
      const { site, uid } = await seedSyncedSite(runtime);
      await addCompetitor(runtime, site.id, 'rival.example');
      await writeDocumentAsAdmin(`users/${uid}/sites/newer`, { schemaVersion: 2, revision: 1 });
    }),
    steps: (context) => showText(context, context.t('sync:held.needsPro.title')),
  }),
  defineScenario({
    name: 'held-back-pro',
    tier: 'pro',
    url: ACCOUNT_URL,
    functionFaults: { verifyPurchase: 'purchaseRejected' },
    async seed(runtime) {
      const { site } = await seedSyncedSite(runtime);
      await addCompetitor(runtime, site.id, 'rival.example');
      const largeSite = await createSite(runtime, {
        domain: 'megamarket.example',
        displayName: null,
      });
      const texts = Array.from({ length: 2000 }, (_, index) => `${index}${'ş'.repeat(190)}`);
      await addKeywords(runtime, largeSite.id, texts);
    },
    steps: (context) => showText(context, context.t('sync:held.tooLarge.title')),
  }),
  defineScenario({
    name: 'sign-out',
    url: ACCOUNT_URL,
    seed: seedOffline,
    steps: (context) => pressButton(context, context.t('account:signOut.action')),
  }),
  defineScenario({
    name: 'merge',
    tier: 'pro',
    url: `${ACCOUNT_URL}/merge`,
    async seed(runtime) {
      await seedSyncedSite(runtime);
      for (const name of ['northside', 'trailnotes', 'kahvedukkani', 'megamarket', 'newsite']) {
        await createSite(runtime, { domain: `${name}.example`, displayName: null });
      }
      await signOutOfAccount(runtime);
      await createAccount(runtime, createUniqueCredentials());
    },
  }),
  defineScenario({ name: 'delete-account', url: `${ACCOUNT_URL}/delete`, seed: seedSyncedSite }),
  defineScenario({
    name: 'delete-account-refused',
    url: `${ACCOUNT_URL}/delete`,
    seed: seedSyncedSite,
    async steps(context) {
      const { page, t } = context;
      await page.getByLabel(t('account:fields.password'), { exact: true }).fill('wrong');
      await pressButton(context, t('account:delete.submit'));
      await page.getByText(t('account:errors.wrongCredentials.title')).waitFor();
    },
  }),
  defineScenario({
    name: 'erase',
    url: '/settings',
    seed: seedOffline,
    steps: (context) => pressButton(context, context.t('account:erase.action')),
  }),
];
