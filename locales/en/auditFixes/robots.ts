export default {
  reasons: {
    homeNoindex: {
      label: 'Hidden from search',
      headline: 'Your home page is hidden from search',
      why: 'It carries a “noindex” instruction, so Google leaves it out of results. This is often left on after a site is built.',
      action: 'Remove **noindex** from the robots meta tag or the **X-Robots-Tag** header.',
    },
    robotsBlocksGoogle: {
      label: 'Google is blocked',
      headline: 'Google isn’t allowed to read your site',
      why: 'A rule in your robots.txt file tells Google to stay away from the home page, so it can’t see what’s there.',
      action: 'Delete the **Disallow** rule shown in this finding.',
    },
    robotsUnreachable: {
      label: 'robots.txt fails',
      headline: 'Your robots.txt file doesn’t load',
      why: 'Search engines read this file before anything else. While it fails, they may stop visiting the whole site.',
      action:
        'Ask your host why **/robots.txt** doesn’t load. It should answer with plain text and status 200.',
    },
    robotsMissing: {
      label: 'No robots.txt',
      headline: 'Your site has no robots.txt file',
      why: 'Search engines still visit without it, but it’s where they look for your sitemap and for what to skip.',
      action:
        'Create **robots.txt** in the site’s top folder with two lines: “User-agent: *” and “Disallow:” with nothing after it.',
    },
    robotsBlocksBing: {
      label: 'Bing is blocked',
      headline: 'Your site is closed to Bing',
      why: 'Google can read it, but Bing, and the search engines that use its results, are told to stay away.',
      action:
        'Unless that’s intended, delete the **Disallow** rule or **noindex** tag that applies to **bingbot**.',
    },
    robotsBlocksYandex: {
      label: 'Yandex is blocked',
      headline: 'Your site is closed to Yandex',
      why: 'Google can read it, but Yandex is told to stay away.',
      action:
        'Unless that’s intended, delete the **Disallow** rule or **noindex** tag that applies to **Yandex**.',
    },
    robotsUnverified: {
      label: 'robots.txt not checked',
      headline: 'robots.txt couldn’t be checked',
      why: 'The site’s bot protection turned this audit away. That doesn’t mean search engines are blocked.',
      action:
        'Open **/robots.txt** on your domain in a browser. If it’s plain text with no **Disallow: /** line under “User-agent: *”, it’s fine.',
    },
  },
  guides: {
    indexing: {
      wordpress: {
        steps: [
          'Go to **Settings › Reading**.',
          'Under **Search engine visibility**, clear **Discourage search engines from indexing this site** and save.',
          'Edit the home page. In your SEO plugin’s **Advanced** section, allow search engines to show it.',
          'Turn off any “coming soon” or maintenance plugin.',
        ],
      },
      shopify: {
        steps: [
          'In **Online Store › Preferences**, turn off password protection and save.',
          'Go to **Online Store › Themes › ⋯ › Edit code** and open **theme.liquid**.',
          'Search for **noindex**, remove the tag that applies to the home page, and save.',
        ],
      },
      wix: {
        steps: [
          'In the dashboard, open **SEO › SEO Settings** and turn on **Let search engines index your site**.',
          'In the Editor, open the home page’s **SEO basics** and turn on **Let search engines index this page**.',
          'Tap **Publish**.',
        ],
      },
      squarespace: {
        steps: [
          'In **Settings › Site availability**, choose **Public**. Trial sites stay hidden until you subscribe.',
          'In **Settings › Crawlers**, allow search engine crawlers.',
          'Remove any **noindex** tag from **Code Injection**, then save.',
        ],
      },
      webflow: {
        steps: [
          'In the Designer, open the home page’s **Page settings** and turn on **Sitemap indexing**.',
          'Remove any **noindex** tag from **Custom code**, there and in **Site settings**.',
          'Tap **Publish**.',
        ],
      },
      other: {
        steps: [
          'In your site’s settings, turn off any option such as **Hide from search engines**.',
          '{{action}}',
          'Publish, and clear the site’s cache.',
        ],
      },
    },
    robotsRules: {
      wordpress: {
        steps: [
          'Open your SEO plugin’s robots.txt editor, such as **Yoast SEO › Tools › File editor**.',
          '{{action}}',
          'Save, and clear your caching plugin if you have one.',
        ],
      },
      shopify: {
        note: 'Shopify writes robots.txt itself. Only a theme template or the store password changes it.',
        steps: [
          'In **Online Store › Preferences**, check that password protection is off.',
          'Go to **Online Store › Themes › ⋯ › Edit code** and open **robots.txt.liquid**.',
          '{{action}}',
          'Tap **Save**. Deleting that template restores Shopify’s own rules.',
        ],
      },
      wix: {
        steps: [
          'In the dashboard, open **SEO**, then **Robots.txt Editor**.',
          '{{action}}',
          'Save. **Reset to Default** restores Wix’s own rules.',
        ],
      },
      squarespace: {
        note: 'Squarespace doesn’t let you edit robots.txt.',
        steps: [
          'In **Settings › Crawlers**, allow search engine crawlers.',
          'In **Settings › Site availability**, choose **Public**.',
          'If nothing changes, send this finding to Squarespace support.',
        ],
      },
      webflow: {
        steps: [
          'Go to **Site settings › SEO › Indexing** and find **robots.txt**.',
          '{{action}}',
          'Save, then **Publish**.',
        ],
      },
      other: {
        steps: [
          'Open **robots.txt** in your site’s SEO settings, or in your host’s file manager.',
          '{{action}}',
          'Save, then open **/robots.txt** in a browser to see the change.',
        ],
      },
    },
    robotsFile: {
      wordpress: {
        note: 'WordPress normally serves this file by itself.',
        steps: [
          'In **Settings › Permalinks**, tap **Save Changes**. Only if the structure is **Plain**, choose **Post name** first: changing any other one breaks your links.',
          'Open **/robots.txt** on your domain. If it shows plain text, you’re done.',
          '{{action}}',
        ],
      },
      shopify: {
        note: 'Shopify serves this file by itself, so you can’t upload one.',
        steps: [
          'In **Online Store › Themes › ⋯ › Edit code**, look for **robots.txt.liquid**. If it’s there, keep a copy and delete it.',
          'In **Settings › Domains**, check that your domain shows **Connected**.',
          'If it still fails, contact Shopify support.',
        ],
      },
      wix: {
        note: 'Wix serves this file by itself, so you can’t upload one.',
        steps: [
          'In the dashboard, open **SEO › Robots.txt Editor** and tap **Reset to Default**.',
          'Publish the site again.',
          'If it still fails, contact Wix support.',
        ],
      },
      squarespace: {
        note: 'Squarespace serves this file by itself and doesn’t let you edit it.',
        steps: [
          'In **Settings › Domains**, check that your domain is connected.',
          'In **Settings › Site availability**, choose **Public**.',
          'If it still fails, contact Squarespace support.',
        ],
      },
      webflow: {
        steps: [
          'Go to **Site settings › SEO › Indexing** and find **robots.txt**.',
          'If it’s empty, enter two lines: “User-agent: *” and “Disallow:” with nothing after it.',
          'Save, then **Publish**. If it still fails, contact Webflow support.',
        ],
      },
      other: {
        steps: [
          'Open **/robots.txt** on your domain in a browser to see what search engines get.',
          '{{action}}',
        ],
      },
    },
  },
};
