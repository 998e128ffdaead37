import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createAuditPage, createAuditResult, saveWeeklyAudits } from '~/dev/samples/auditResults';
import { getAuditTaskKey } from '~/lib/audit/runAudit';
import { createSite, findSite, updateSite } from '~/lib/sites/siteStore';
import { findButton } from '~/tests/support/interactions';
import { renderApp } from '~/tests/support/renderApp';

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
function openSiteScreen(
  path,
  { domain = 'shop.example', results = [RESULT], isOnline = false } = {}
) {
  return renderApp({
    async seed(runtime) {
      const site = await createSite(runtime, { domain, displayName: null });
      await updateSite(runtime, site.id, { platform: 'shopify' });
      await saveWeeklyAudits(runtime, site.id, results);
      runtime.network.setOnline(isOnline);
      return site;
    },
    url: (site) => `/sites/${site.id}/${path}`,
  });
}

const pressText = async (text) => userEvent.press(await screen.findByText(text));

describe('the Audit tab', () => {
  it('shows the last run offline, with Run disabled', async () => {
    await openSiteScreen('audit');

    expect(await screen.findByText('2 things to fix')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Run audit' })).toBeDisabled();
  });

  it('marks what is new and what is fixed since the previous run', async () => {
    const previousResult = createAuditResult(['sitemapMissing', 'metaMissing', 'metaTooShort']);
    await openSiteScreen('audit', { results: [previousResult, RESULT] });

    expect(await findButton(/^Headings/)).toHaveTextContent(/New$/);
    expect(screen.getByRole('button', { name: /^Sitemap/ })).toHaveTextContent(/Fixed$/);
  });

  it('keeps the previous run under the error when the site blocks the audit', async () => {
    await openSiteScreen('audit', { domain: 'blocked.example', isOnline: true });
    await pressText('Run audit');

    expect(await screen.findByText('The site turned our check away')).toBeOnTheScreen();
    expect(screen.getByLabelText('78 out of 100')).toBeOnTheScreen();
  });

  it('shows progress that was made on another tab, and can be cancelled', async () => {
    const { runtime, seeded: site } = await openSiteScreen('speed');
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
    const { runtime } = await openSiteScreen('audit');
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
    await openSiteScreen('audit?check=meta');

    expect(await screen.findByText('How to fix it in Shopify')).toBeOnTheScreen();
    expect(screen.getByText('Dune Mug')).toBeOnTheScreen();
    expect(screen.getByText('Your description goes here (50–160 characters)')).toBeOnTheScreen();
  });

  it('switches between the problems of one check', async () => {
    await openSiteScreen('audit?check=meta');
    await pressText('1 description is too short');

    expect(await screen.findByText('4 characters')).toBeOnTheScreen();
  });

  it('sends only its own finding', async () => {
    const { runtime } = await openSiteScreen('audit?check=headings');
    await pressText('Send to developer');

    await waitFor(() => expect(runtime.documents.sharedTexts).toHaveLength(1));
    expect(runtime.documents.sharedTexts[0]).toContain('no main heading');
    expect(runtime.documents.sharedTexts[0]).not.toContain('no description');
  });

  it('opens an affected page in the browser', async () => {
    const { runtime } = await openSiteScreen('audit?check=meta');
    await pressText('/products/mug');

    await waitFor(() => expect(runtime.openedUrls).toEqual([MUG_URL]));
  });

  it('refuses to open an address that is not HTTP(S)', async () => {
    const evidence = [{ kind: 'page', url: 'tel:123' }];
    const results = [createAuditResult([{ reason: 'h1Missing', totalCount: 1, evidence }])];
    const { runtime } = await openSiteScreen('audit?check=headings', { results });
    await pressText('tel:123');

    expect(await screen.findByText('That request was refused')).toBeOnTheScreen();
    expect(runtime.openedUrls).toEqual([]);
  });

  it('leads to Inspect', async () => {
    const { seeded, getPathname } = await openSiteScreen('audit?check=meta');
    await userEvent.press(await screen.findByLabelText('Inspect /products/mug'));

    await waitFor(() => expect(getPathname()).toBe(`/sites/${seeded.id}/inspect`));
  });
});

describe('the page-by-page view', () => {
  it('explains the problem of the page that is tapped', async () => {
    await openSiteScreen('audit-pages');
    await pressText('/products/mug');

    expect(await screen.findByText('How to fix it in Shopify')).toBeOnTheScreen();
    expect(screen.getByText('Dune Mug')).toBeOnTheScreen();
  });

  it('returns to the site’s tabs for Inspect', async () => {
    const { seeded, getPathname } = await openSiteScreen('audit');
    await pressText('Page by page');
    await pressText('/products/mug');
    await screen.findByText('Open page');
    await userEvent.press(screen.getByRole('button', { name: 'Inspect' }));

    await waitFor(() => expect(getPathname()).toBe(`/sites/${seeded.id}/inspect`));
    expect(
      screen.queryByText('2 pages need attention', { includeHiddenElements: true })
    ).toBeNull();
  });
});

describe('the Setup Guide', () => {
  it('saves a corrected platform and shows its steps', async () => {
    const { runtime, seeded } = await openSiteScreen('setup-guide');
    await pressText('Change');
    await pressText('Webflow');

    expect(await screen.findByText('In Webflow')).toBeOnTheScreen();
    expect((await findSite(runtime.database, seeded.id)).platform).toBe('webflow');
  });

  it('offers the DNS method', async () => {
    await openSiteScreen('setup-guide');
    await pressText('With DNS');

    expect(await screen.findByText('At your domain provider')).toBeOnTheScreen();
  });

  it('sends the steps to a developer', async () => {
    const { runtime } = await openSiteScreen('setup-guide');
    await pressText('Send to developer');

    await waitFor(() =>
      expect(runtime.documents.sharedTexts).toEqual([expect.stringContaining('theme.liquid')])
    );
  });

  it('leads on to Connect', async () => {
    const { getPathname } = await openSiteScreen('setup-guide');
    await pressText('Connect Google');

    await waitFor(() => expect(getPathname()).toBe('/connect'));
  });
});
