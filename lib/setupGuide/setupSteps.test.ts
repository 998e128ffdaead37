import { createI18n } from '~/lib/i18n/createI18n';
import { GUIDE_PLATFORMS } from '~/lib/platform/guidePlatform';

import { createSetupMessage, getPropertyAddress } from './setupSteps';

const i18n = createI18n('en');

it.each([
  ['platform', 'https://www.shop.example/'],
  ['dns', 'shop.example'],
])('gives the address that the %s method needs', (method, expectedAddress) => {
  expect(getPropertyAddress('www.shop.example', method)).toBe(expectedAddress);
});

it('sends both methods, with the platform’s steps', () => {
  const message = createSetupMessage(i18n.getFixedT('en', 'setupGuide'), {
    domain: 'shop.example',
    platform: 'shopify',
  });

  expect(message).toMatch(
    /for shop\.example\?.*Method A.*theme\.liquid.*Method B.*TXT record.*Owner/s
  );
});

it.each(['en', 'tr'])('sends a different plain text for each platform in %s', (language) => {
  const t = i18n.getFixedT(language, 'setupGuide');
  const messages = GUIDE_PLATFORMS.map((platform) =>
    createSetupMessage(t, { domain: 'shop.example', platform })
  );

  expect(new Set(messages).size).toBe(6);
  expect(messages.join()).not.toMatch(/\*\*|\{\{/);
});
