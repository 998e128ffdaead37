export default {
  reasons: {
    sitemapMissing: {
      label: 'No sitemap',
      headline: 'No sitemap was found',
      why: 'A sitemap lists your pages so that search engines find them all, including new ones.',
      action:
        'Publish a sitemap at **/sitemap.xml** and name it on a **Sitemap:** line in robots.txt.',
    },
    sitemapErrorStatus: {
      label: 'Sitemap returns an error',
      headline: 'Your sitemap is sent as an error page',
      why: 'It looks fine in a browser, but the server labels it as an error, so search engines ignore it.',
      action: 'Ask your developer or host to serve the sitemap with status **200**.',
    },
    sitemapEmpty: {
      label: 'Empty sitemap',
      headline: 'Your sitemap lists no pages',
      why: 'An empty sitemap gives search engines nothing to find.',
      action: 'Generate the sitemap again so that it lists every public page.',
    },
    sitemapMalformed: {
      label: 'Unreadable sitemap',
      headline: 'Your sitemap can’t be read',
      why: 'Its code has a mistake, or its addresses are incomplete, so search engines may skip it.',
      action:
        'Ask your developer to make it valid XML, with a full **https://** address for each page.',
    },
    sitemapChildBroken: {
      label: 'Part of the sitemap fails',
      headline: 'Part of your sitemap doesn’t load',
      why: 'Your sitemap points to smaller ones. The first of them fails, so its pages may be missed.',
      action:
        'Ask your developer to restore the failing file, or to remove it from the sitemap index.',
    },
    sitemapDeclaredBroken: {
      label: 'Old sitemap address',
      headline: 'robots.txt names a sitemap that doesn’t work',
      why: 'You have a working sitemap, but search engines are also sent to one that fails.',
      action: 'Correct or delete the **Sitemap:** line that holds the failing address.',
    },
    sitemapUnverified: {
      label: 'Sitemap not checked',
      headline: 'The sitemap couldn’t be checked',
      why: 'The site was too slow, or its bot protection turned this audit away. Search engines may still read it.',
      action: 'In Search Console, open **Sitemaps**. If the status is **Success**, it’s fine.',
    },
  },
  guides: {
    sitemapSetup: {
      wordpress: {
        steps: [
          'In **Settings › Reading**, clear **Discourage search engines from indexing this site**.',
          'If you use an SEO plugin, turn on its sitemap, such as **Yoast SEO › Settings › XML sitemaps**.',
          'Go to **Settings › Permalinks** and tap **Save Changes**.',
          'Open **/wp-sitemap.xml** on your domain to check that it lists your pages.',
        ],
      },
      shopify: {
        note: 'Shopify builds the sitemap by itself and doesn’t let you edit it.',
        steps: [
          'In **Online Store › Preferences**, turn off password protection.',
          'Check that your products and pages are published to **Online Store**.',
          'Open **/sitemap.xml** on your domain. If it’s still missing or empty, contact Shopify support.',
        ],
      },
      wix: {
        note: 'Wix builds the sitemap by itself and doesn’t let you edit it.',
        steps: [
          'In the dashboard, open **SEO › SEO Settings** and turn on **Let search engines index your site**.',
          'Publish the site again.',
          'Open **/sitemap.xml** on your domain. If it’s still missing or empty, contact Wix support.',
        ],
      },
      squarespace: {
        note: 'Squarespace builds the sitemap by itself and doesn’t let you edit it.',
        steps: [
          'In **Settings › Site availability**, choose **Public**.',
          'In each page’s **SEO** settings, turn off **Hide page from search results**.',
          'Open **/sitemap.xml** a day later. If it’s still missing or empty, contact Squarespace support.',
        ],
      },
      webflow: {
        steps: [
          'In **Site settings › SEO**, turn on **Auto-generate sitemap**.',
          'In each page’s **Page settings**, check that **Sitemap indexing** is on.',
          'Save, then **Publish**.',
        ],
      },
      other: {
        steps: [
          'Look for a **Sitemap** option in your site’s SEO settings, or ask your developer.',
          '{{action}}',
          'Submit its address in Search Console, under **Sitemaps**.',
        ],
      },
    },
    sitemapRepair: {
      wordpress: {
        steps: [
          'Go to **Settings › Permalinks** and tap **Save Changes**.',
          'Keep one sitemap plugin active, and exclude the sitemap from your caching plugin.',
          'Run the audit again. If the problem is gone, you’re done.',
          '{{action}}',
        ],
      },
      shopify: {
        note: 'Shopify builds the sitemap by itself and doesn’t let you edit it.',
        steps: [
          'In **Settings › Apps**, turn off any app that makes its own sitemap.',
          'Run the audit again in an hour. If it still fails, send this finding to Shopify support.',
        ],
      },
      wix: {
        note: 'Wix builds the sitemap by itself and doesn’t let you edit it.',
        steps: [
          'Publish the site again, which rebuilds the sitemap.',
          'Run the audit again in an hour. If it still fails, send this finding to Wix support.',
        ],
      },
      squarespace: {
        note: 'Squarespace builds the sitemap by itself and doesn’t let you edit it.',
        steps: [
          'In **Settings › Developer tools › URL mappings**, remove any rule for **/sitemap.xml**.',
          'Run the audit again tomorrow. If it still fails, send this finding to Squarespace support.',
        ],
      },
      webflow: {
        steps: [
          'In **Site settings › SEO**, turn on **Auto-generate sitemap**, which replaces a hand-written one.',
          'Save, then **Publish**.',
        ],
      },
      other: {
        steps: [
          'Generate the sitemap again with the tool that made it, and clear the site’s cache.',
          'Run the audit again. If the problem is gone, you’re done.',
          '{{action}}',
        ],
      },
    },
  },
};
