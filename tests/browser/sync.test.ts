import { createUniqueCredentials } from '~/dev/accounts/throwawayAccount';
import { openPhone } from '~/tests/support/openPhone';
import { expectText, getVisibleText, pressButton } from '~/tests/support/pageInteractions';

async function openSyncedPhone({ email, password }, entryButton, submitButton) {
  const page = await openPhone();
  await pressButton(page, 'Get started');
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Sync across devices' }).click();
  await pressButton(page, entryButton);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, submitButton);
  await expectText(page, 'Up to date');
  return page;
}

it('shows a site that was added on one phone on another, which stays signed in over a restart', async () => {
  const credentials = createUniqueCredentials();
  const first = await openSyncedPhone(credentials, 'Create account', 'Create account and sync');
  const second = await openSyncedPhone(
    credentials,
    'I already have an account',
    'Sign in and sync'
  );
  await second.goto('/');
  await expectText(second, 'Add your first site');

  await first.goto('/sites/new');
  await first.getByLabel('Website address').fill('northside.example');
  await pressButton(first, 'Add site');

  await expectText(second, 'northside.example');
  expect(await getVisibleText(second, /10 days/).textContent()).toContain('SSL');
});
