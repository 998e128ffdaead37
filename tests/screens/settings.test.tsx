import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeDocumentAsAdmin } from '~/dev/accounts/adminFirestore';
import {
  createUniqueCredentials,
  syncWithAccount,
  syncWithNewAccount,
} from '~/dev/accounts/throwawayAccount';
import { createProviderAccount } from '~/dev/providers/client';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { signOutOfAccount } from '~/lib/account/account';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import { listSites } from '~/lib/sites/siteStore';
import { findSslCheck } from '~/lib/ssl/sslCheckStore';
import { findButton, pressButton, pressButtonTwice, typeInto } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';
import { addSite, createSyncedDevice, listServerDomains } from '~/tests/sync/syncDevice';

const SWITCH_NAME = 'Sync across devices';
// The emulator starts a process for each concurrent function call, which is slow on a busy machine.
const FUNCTION_WAIT = { timeout: 120_000 };

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function typeCredentials({ email, password }) {
  await typeInto('E-mail', email);
  await typeInto('Password', password);
}

async function seedSyncedSite(runtime) {
  const site = await addSite(runtime);
  return { site, ...(await syncWithNewAccount(runtime)) };
}

it('starts with sync off, explains it, and turns it on with a new account', async () => {
  const { runtime } = await renderApp({ url: '/settings', seed: (runtime) => addSite(runtime) });
  const { email, password } = createUniqueCredentials();

  fireEvent.press(await screen.findByRole('switch', { name: SWITCH_NAME, checked: false }));
  await screen.findByText('Kept only on this phone');
  await pressButton('Create account');
  await typeCredentials({ email: ` U${email.slice(1)} `, password });
  await pressButton('Create account and sync');

  await screen.findByText('Up to date');
  expect(screen.getByText(email)).toBeVisible();
  expect(await listServerDomains(runtime.firebase.auth.currentUser.uid)).toEqual(['shop.example']);
});

it('turns sync off and on again without another sign-in', async () => {
  await renderApp({ url: '/settings', seed: seedSyncedSite });

  fireEvent.press(await screen.findByRole('switch', { name: SWITCH_NAME, checked: true }));
  fireEvent.press(await screen.findByRole('switch', { name: SWITCH_NAME, checked: false }));

  expect(await screen.findByText('Up to date')).toBeVisible();
});

it('shows each invalid field’s error', async () => {
  await renderApp({ url: '/settings/account/create' });

  await typeCredentials({ email: 'luna@', password: 'short' });
  await pressButton('Create account and sync');

  expect(await screen.findByText('That doesn’t look like an e-mail address.')).toBeVisible();
  expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
});

it('offers a password reset for the typed address after a refused sign-in', async () => {
  await renderApp({ url: '/settings/account/sign-in' });
  const credentials = createUniqueCredentials();
  await typeCredentials(credentials);
  await pressButton('Sign in and sync');
  await screen.findByText('Wrong e-mail or password');

  await pressButton('Forgot your password?');
  await pressButton('Send the link');

  expect(
    await screen.findByText(new RegExp(`If ${credentials.email} has an account`))
  ).toBeVisible();
});

it('offers to sign in with the typed address when it already has an account', async () => {
  const { credentials } = await createSyncedDevice();
  await renderApp({ url: '/settings/account/create' });
  await typeCredentials(credentials);
  await pressButton('Create account and sync');

  await pressButton(/This address already has an account/);

  await findButton('Sign in and sync');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(credentials.email);
});

it('asks before merging into another account', async () => {
  const { device, credentials } = await createSyncedDevice();
  await renderApp({
    url: '/settings/account/sign-in',
    seed: (runtime) => seedSyncedSite(runtime).then(() => signOutOfAccount(runtime)),
  });
  await typeCredentials(credentials);
  await pressButton('Sign in and sync');
  await screen.findByText('Add this phone’s data to this account?');
  expect(await listServerDomains(device.getUid())).toEqual([]);

  await pressButton('Add and sync');

  await screen.findByText('Up to date');
  expect(await listServerDomains(device.getUid())).toEqual(['shop.example']);
});

it('shows, checks and links a site that arrives from another device', async () => {
  const { device, credentials } = await createSyncedDevice();
  const { runtime } = await renderApp({
    async seed(runtime) {
      await connectStandInAccount(
        runtime,
        await createProviderAccount({ domains: ['shop.example'] })
      );
      await syncWithAccount(runtime, credentials);
    },
  });

  const site = await addSite(device);

  await screen.findByText('shop.example');
  await waitFor(async () => {
    expect(await findSslCheck(runtime.database, site.id)).not.toBeNull();
    expect(await listPropertyLinks(runtime.database, site.id)).toHaveLength(1);
  }, FUNCTION_WAIT);
});

it('disables Run with a notice when Firestore refuses the account', async () => {
  await renderApp({
    async seed(runtime) {
      const { site } = await seedSyncedSite(runtime);
      await writeDocumentAsAdmin(`deletedUsers/${runtime.firebase.auth.currentUser.uid}`, {});
      return site;
    },
    url: (site) => `/sites/${site.id}/audit`,
  });

  await screen.findByText('Sync has a problem');

  expect(screen.getByRole('button', { name: 'Run audit' })).toBeDisabled();
});

it('deletes the account after saying that the subscription stays', async () => {
  const { runtime, seeded } = await renderApp({
    url: '/settings/account/delete',
    seed: seedSyncedSite,
  });
  await screen.findByText('Pro isn’t cancelled');

  await typeInto('Password', seeded.password);
  await pressButton('Delete my account');

  await screen.findByRole('switch', { name: SWITCH_NAME, checked: false }, FUNCTION_WAIT);
  expect(runtime.firebase.auth.currentUser?.email).toBeFalsy();
});

it('returns to onboarding after erasing the data on the phone', async () => {
  const { runtime } = await renderApp({ url: '/settings', seed: (runtime) => addSite(runtime) });

  await pressButton('Erase data on this phone');
  await pressButton('Erase data');

  await findButton('Get started');
  expect(await listSites(runtime.database)).toEqual([]);
});

describe('the Paywall', () => {
  const renderPaywall = (outcome) =>
    renderApp({ url: '/paywall', seed: async ({ billing }) => billing.setOutcome(outcome) });

  it.each([
    ['fail', 'The purchase didn’t go through'],
    ['cancel', 'You haven’t been charged.'],
  ])('stays open and explains the outcome "%s"', async (outcome, expectedText) => {
    const { getPathname } = await renderPaywall(outcome);
    await pressButton(/^Subscribe/);
    await expectText(expectedText);
    expect(getPathname()).toBe('/paywall');
  });

  it('offers a purchase only once the store is available', async () => {
    const { runtime } = await renderPaywall('unavailable');
    await expectText('The store isn’t available');
    expect(screen.queryByText(/^Subscribe/)).toBeNull();
    runtime.billing.setOutcome('succeed');
    await pressButton('Try again');
    await expectText('Subscribe for $4.99 a month');
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall('succeed');
    await pressButton('Restore purchases');
    await expectText('Nothing to restore');
  });

  it('starts one purchase on a double tap', async () => {
    const { runtime } = await renderPaywall('succeed');
    const purchase = jest.spyOn(runtime.billing, 'purchase');
    await pressButtonTwice(/^Subscribe/);
    await expectText('Pro is active');
    expect(purchase).toHaveBeenCalledTimes(1);
  });
});

describe('the subscription card', () => {
  it('restores a subscription bought on another device', async () => {
    const { runtime } = await renderApp({ url: '/settings' });
    await expectText('Free plan');
    runtime.billing.setTier('pro');
    await pressButton('Restore purchases');
    await expectText('Sitepano Pro');
  });

  it('opens the store account to manage the subscription', async () => {
    const { runtime } = await renderApp({ url: '/settings', tier: 'pro' });
    await pressButton('Manage subscription');
    await waitFor(() =>
      expect(runtime.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions'])
    );
  });

  it('shows a purchase that the store completed after the app was ended', async () => {
    await renderApp({ url: '/settings', tier: 'free', seed: ({ billing }) => billing.purchase() });
    await expectText('Sitepano Pro');
  });

  it('shows that Pro ended while the app was closed', async () => {
    await renderApp({
      url: '/settings',
      tier: 'pro',
      seed: async ({ billing }) => billing.setTier('expired'),
    });
    await expectText(/^Pro ended on/);
  });
});
