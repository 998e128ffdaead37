import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createProviderAccount } from '~/dev/providers/client';
import { createAuditPage, createAuditResult, saveWeeklyAudits } from '~/dev/samples/auditResults';
import { connectStandInAccount } from '~/dev/samples/connectStandIn';
import { getAuditTaskKey } from '~/lib/audit/runAudit';
import { listInspectedPages } from '~/lib/inspection/inspectionStore';
import { findSite, updateSite } from '~/lib/sites/siteStore';
import { findButton, pressButtonTwice } from '~/tests/support/interactions';
import { openSiteScreen } from '~/tests/support/openSiteScreen';

const MUG_URL = 'https://shop.example/products/mug';
const RESULT = createAuditResult(
  [
    { reason: 'metaMissing', totalCount: 1, evidence: [{ kind: 'page', url: MUG_URL }] },
    {
      reason: 'metaTooShort',
      totalCount: 1,
      evidence: [{ kind: 'text', url: 'https://shop.example/', text: 'Mugs', length: 4 }],
    },
    'h1Missing',
  ],
  {
    pages: [
      createAuditPage({ metaDescription: 'Mugs', reasons: ['metaTooShort', 'h1Missing'] }),
      createAuditPage({
        url: MUG_URL,
        title: 'Dune Mug',
        metaDescription: null,
        reasons: ['metaMissing'],
      }),
    ],
  }
);

/** Offline unless a test needs the server, so that no check runs on launch. */
function openAuditedSite(
  path,
  { domain = 'shop.example', results = [RESULT], isOnline = false, seed } = {}
) {
  return openSiteScreen(path, {
    domain,
    async seed(runtime, site) {
      await updateSite(runtime, site.id, { platform: 'shopify' });
      await saveWeeklyAudits(runtime, site.id, results);
      await seed?.(runtime);
      runtime.network.setOnline(isOnline);
    },
  });
}

const pressText = async (text) => userEvent.press(await screen.findByText(text));

describe('the Audit tab', () => {
  it('shows the last run offline, with Run disabled', async () => {
    await openAuditedSite('audit');

    expect(await screen.findByText('2 things to fix')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Run audit' })).toBeDisabled();
  });

  it('marks what is new and what is fixed since the previous run', async () => {
    const previousResult = createAuditResult(['sitemapMissing', 'metaMissing', 'metaTooShort']);
    await openAuditedSite('audit', { results: [previousResult, RESULT] });

    expect(await findButton(/^Headings/)).toHaveTextContent(/New$/);
    expect(screen.getByRole('button', { name: /^Sitemap/ })).toHaveTextContent(/Fixed$/);
    expect(screen.getByText('Same score as before')).toBeOnTheScreen();
  });

  it('keeps the previous run under the error when the site blocks the audit', async () => {
    await openAuditedSite('audit', { domain: 'blocked.example', isOnline: true });
    await pressText('Run audit');

    expect(await screen.findByText('The site turned our check away')).toBeOnTheScreen();
    expect(screen.getByLabelText('78 out of 100')).toBeOnTheScreen();
  });

  it('shows progress that was made on another tab, and can be cancelled', async () => {
    const { runtime, seeded: site } = await openAuditedSite('speed');
    await screen.findByText('Run speed test');
    await act(async () => {
      void runtime.tasks.run(getAuditTaskKey({ site }), ({ signal, reportProgress }) => {
        reportProgress({ completedCount: 7, totalCount: 21, url: MUG_URL });
        return new Promise((resolve) => signal.addEventListener('abort', resolve));
      });
      router.navigate(`/sites/${site.id}/audit`);
    });
    await screen.findByText('Read 7 of 21 pages');
    await pressText('Cancel');

    expect(await screen.findByText('Run audit')).toBeOnTheScreen();
  });

  it('sends every problem to a developer', async () => {
    const { runtime } = await openAuditedSite('audit');
    await pressText('Send all to developer');

    await waitFor(() =>
      expect(runtime.documents.sharedTexts).toEqual([
        expect.stringMatching(/no description.*too short.*no main heading/s),
      ])
    );
  });
});

describe('a finding’s sheet', () => {
  it('opens from the check parameter, with a preview and the platform’s steps', async () => {
    await openAuditedSite('audit?check=meta');

    expect(await screen.findByText('How to fix it in Shopify')).toBeOnTheScreen();
    expect(screen.getByText('Dune Mug')).toBeOnTheScreen();
    expect(screen.getByText('Your description goes here (50–160 characters)')).toBeOnTheScreen();
  });

  it('stays closed for an unknown check parameter', async () => {
    await openAuditedSite('audit?check=__proto__');

    expect(await findButton('Run audit')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('switches between the problems of one check', async () => {
    await openAuditedSite('audit?check=meta');
    await pressText('1 description is too short');

    expect(await screen.findByText('4 characters')).toBeOnTheScreen();
  });

  it('sends only its own finding', async () => {
    const { runtime } = await openAuditedSite('audit?check=headings');
    await pressText('Send to developer');

    await waitFor(() => expect(runtime.documents.sharedTexts).toHaveLength(1));
    expect(runtime.documents.sharedTexts[0]).toContain('no main heading');
    expect(runtime.documents.sharedTexts[0]).not.toContain('no description');
  });

  it('opens an affected page in the browser', async () => {
    const { runtime } = await openAuditedSite('audit?check=meta');
    await pressText('/products/mug');

    await waitFor(() => expect(runtime.openedUrls).toEqual([MUG_URL]));
  });

  it('refuses to open an address that is not HTTP(S)', async () => {
    const evidence = [{ kind: 'page', url: 'tel:123' }];
    const results = [createAuditResult([{ reason: 'h1Missing', totalCount: 1, evidence }])];
    const { runtime } = await openAuditedSite('audit?check=headings', { results });
    await pressText('tel:123');

    expect(await screen.findByText('That request was refused')).toBeOnTheScreen();
    expect(runtime.openedUrls).toEqual([]);
  });
});

describe('the page-by-page view', () => {
  it('explains the problem of the page that is tapped', async () => {
    await openAuditedSite('audit-pages');
    await pressText('/products/mug');

    expect(await screen.findByText('How to fix it in Shopify')).toBeOnTheScreen();
    expect(screen.getByText('Dune Mug')).toBeOnTheScreen();
  });
});

describe('Inspect', () => {
  // Each escape changes its meaning if the route parameter is decoded twice.
  const url = 'https://shop.example/%C3%A7ay%2Fkupa?q=a%26b+c&off=50%25';
  const result = createAuditResult(
    [{ reason: 'h1Missing', totalCount: 1, evidence: [{ kind: 'page', url }] }],
    { pages: [createAuditPage(), createAuditPage({ url, reasons: ['h1Missing'] })] }
  );

  function openConnectedSite(path) {
    const seed = async (runtime) =>
      connectStandInAccount(runtime, await createProviderAccount({ domains: ['shop.example'] }));
    return openAuditedSite(path, { results: [result], isOnline: true, seed });
  }

  async function expectOneInspection({ runtime, seeded }) {
    expect(await screen.findByText('Google’s last visit')).toBeOnTheScreen();
    expect(await listInspectedPages(runtime.database, seeded.id)).toMatchObject([
      { latest: { url }, earlier: [] },
    ]);
  }

  it('asks Google about the page of a finding', async () => {
    const app = await openConnectedSite('audit?check=headings');
    await userEvent.press(await screen.findByLabelText(/^Inspect \/çay/));

    await expectOneInspection(app);
  });

  it('closes the page-by-page view and asks Google about its page', async () => {
    const app = await openConnectedSite('audit');
    await pressText('Page by page');
    await pressText(/^\/çay/);
    await screen.findByText('Open page');
    await userEvent.press(screen.getByRole('button', { name: 'Inspect' }));

    await expectOneInspection(app);
    expect(
      screen.queryByText('1 page needs attention', { includeHiddenElements: true })
    ).toBeNull();
  });
});

describe('the Setup Guide', () => {
  it('saves a corrected platform and shows its steps', async () => {
    const { runtime, seeded } = await openAuditedSite('setup-guide');
    await pressText('Change');
    await pressText('Webflow');

    expect(await screen.findByText('In Webflow')).toBeOnTheScreen();
    expect((await findSite(runtime.database, seeded.id)).platform).toBe('webflow');
  });

  it('offers the DNS method', async () => {
    await openAuditedSite('setup-guide');
    await pressText('With DNS');

    expect(await screen.findByText('At your domain provider')).toBeOnTheScreen();
  });

  it('sends the steps to a developer, once for a double tap', async () => {
    const { runtime } = await openAuditedSite('setup-guide');
    await pressButtonTwice('Send to developer');

    await waitFor(() =>
      expect(runtime.documents.sharedTexts).toEqual([expect.stringContaining('theme.liquid')])
    );
  });

  it('leads on to Connect', async () => {
    const { getPathname } = await openAuditedSite('setup-guide');
    await pressText('Connect Google');

    await waitFor(() => expect(getPathname()).toBe('/connect'));
  });
});
