import { createAuditResult } from '~/dev/samples/auditResults';
import { createI18n } from '~/lib/i18n/createI18n';
import { createFormatter } from '~/lib/i18n/formatter';

import { createDeveloperMessage } from './developerMessage';

function createMessage(issues, language = 'en') {
  return createDeveloperMessage(
    createI18n(language).getFixedT(language, 'audit'),
    createFormatter(language),
    {
      site: { domain: 'shop.example', platform: 'shopify' },
      run: { ...createAuditResult(issues), ranAtMs: new Date(2027, 0, 10, 9, 38).getTime() },
      issues,
    }
  );
}

const brokenLink = {
  reason: 'linkNotFound',
  totalCount: 1,
  evidence: [
    {
      kind: 'link',
      url: 'https://shop.example/about',
      targetUrl: 'https://shop.example/sale',
      linkText: 'Winter sale',
      httpStatus: 404,
      error: null,
    },
  ],
};

it('stands alone, with the site, full URLs, evidence and steps', () => {
  expect(createMessage([brokenLink])).toBe(`SEO audit of shop.example
Score: 89/100. Pages checked: 1. Date: 10\u00A0Jan\u00A02027 09:38.

Could you take a look at the following?

[Fail] Broken links: 1 link leads to a missing page
Visitors and search engines who follow such a link hit a dead end.

• https://shop.example/sale
   Error 404
   Link text: “Winter sale”
   The link is on: https://shop.example/about

How to fix it in Shopify
1. Open the page that holds the link. Menu links are in Content › Menus.
2. Point the link to the right page, or remove it.
3. If the page has moved, redirect its old address in Content › Menus › URL redirects.

Sent from Sitepano`);
});

it('says how many occurrences it does not list', () => {
  expect(createMessage([{ ...brokenLink, totalCount: 4 }])).toContain(
    'And 3 more, not listed here.'
  );
});

it('keeps the site’s own text as it is', () => {
  const text = '**Sale** {{count}} $t(audit:run) <b>';
  const evidence = [{ kind: 'text', url: 'https://shop.example/', text, length: 70 }];

  expect(createMessage([{ reason: 'titleTooLong', totalCount: 1, evidence }])).toContain(text);
});

it('is written in Turkish', () => {
  expect(createMessage([brokenLink], 'tr')).toContain(
    '[Hata] Kırık bağlantılar: 1 bağlantının gittiği sayfa bulunamıyor'
  );
});
