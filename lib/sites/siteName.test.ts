import { getSiteName, getSiteSubtitle } from './siteName';

it.each([
  ['shop.example', null, 'shop.example', null],
  ['www.shop.example', null, 'shop.example', null],
  ['shop.example', 'My Shop', 'My Shop', 'shop.example'],
])('shows %s named %s as %s over %s', (domain, displayName, expectedName, expectedSubtitle) => {
  const site = { domain, displayName };

  expect([getSiteName(site), getSiteSubtitle(site)]).toEqual([expectedName, expectedSubtitle]);
});
