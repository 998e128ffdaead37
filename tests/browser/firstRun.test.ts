import type { Page } from 'playwright-core';

import { createProviderAccount } from '~/dev/providers/client';
import { openPhone } from '~/tests/support/openPhone';

const DOMAIN = 'lunaceramics.example';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Rejects unless `text` becomes visible. Screens lower in the stack stay in the page, hidden. */
function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function connectGoogle(page: Page, accountId: string) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Connect Google'),
  ]);
  await popup.getByLabel('Account').fill(accountId);
  await pressButton(popup, 'Allow');
}

it('goes from an empty install to Google figures that outlast a reload, offline and in Turkish', async () => {
  const account = await createProviderAccount({
    domains: [DOMAIN],
    overrides: { [DOMAIN]: { weeks: [{ clicks: 120 }, { clicks: 100 }] } },
  });
  const page = await openPhone();

  await pressButton(page, 'Get started');
  await pressButton(page, /Add your first site|Add a site/);
  await page.getByLabel('Website address').fill(' https://LunaCeramics.example/shop?x=1 ');
  await pressButton(page, 'Add site');

  await connectGoogle(page, account.id);
  await pressButton(page, 'Use this property');
  await waitForText(page, '+20%');

  await pressButton(page, 'Back');
  await waitForText(page, '120 clicks');

  await page.reload();
  await waitForText(page, '120 clicks');

  await page.context().setOffline(true);
  await waitForText(page, 'You’re offline');
  await waitForText(page, /Last updated/);

  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await pressButton(page, 'Geri');
  await waitForText(page, '120 tıklama');
  await waitForText(page, '+%20');
});

it('loads the sample sites from the dev panel', async () => {
  const page = await openPhone({ launchOptions: { isPanelHidden: false } });
  await pressButton(page, 'Get started');

  await pressButton(page, 'Dev panel');
  await pressButton(page, 'Load sample sites');

  await waitForText(page, 'Luna Ceramics');
  await waitForText(page, /clicks in 7 days/);
});
