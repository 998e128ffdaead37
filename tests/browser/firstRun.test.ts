import type { Page } from 'playwright-core';

import { createProviderAccount } from '~/dev/providers/client';
import { openPhone } from '~/tests/support/openPhone';
import { expectText, pressButton } from '~/tests/support/pageInteractions';

const DOMAIN = 'lunaceramics.example';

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
  await expectText(page, '+20%');

  await pressButton(page, 'Back');
  await expectText(page, '120 clicks');

  await page.reload();
  await expectText(page, '120 clicks');

  await page.context().setOffline(true);
  await expectText(page, 'You’re offline');
  await expectText(page, /Last updated/);

  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await pressButton(page, 'Geri');
  await expectText(page, '120 tıklama');
  await expectText(page, '+%20');
});

it('loads the sample sites from the dev panel', async () => {
  const page = await openPhone({ launchOptions: { isPanelHidden: false } });
  await pressButton(page, 'Get started');

  await pressButton(page, 'Dev panel');
  await pressButton(page, 'Load sample sites');

  await expectText(page, 'Luna Ceramics');
  await expectText(page, /clicks in 7 days/);
});
