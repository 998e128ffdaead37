/** Guides for causes that several checks share: custom code, scripts, page size and bot protection. */
export default {
  guides: {
    headCode: {
      wordpress: {
        steps: [
          'In **Plugins**, keep one SEO plugin active, and turn off your theme’s own SEO options.',
          'Open any plugin that adds code to the header or footer, or the theme’s **header.php**.',
          '{{action}}',
          'Save, and clear your caching plugin if you have one.',
        ],
      },
      shopify: {
        note: 'This takes a code edit. Duplicate the theme first, or send this to your developer.',
        steps: [
          'Go to **Online Store › Themes › ⋯ › Edit code** and open **theme.liquid**.',
          '{{action}}',
          'Tap **Save**. If the code isn’t there, turn off SEO apps one by one to find which adds it.',
        ],
      },
      wix: {
        note: 'Wix writes its own tags correctly and doesn’t let you move them, so the cause is usually added code.',
        steps: [
          'In the dashboard, open **Settings › Custom Code**. Check the page’s **Advanced SEO › Additional tags** too.',
          '{{action}}',
          'Tap **Publish**.',
        ],
      },
      squarespace: {
        note: 'Squarespace writes its own tags correctly and doesn’t let you move them, so the cause is usually added code.',
        steps: [
          'Open **Code Injection**. Check the page’s **Advanced** settings and its code blocks too.',
          '{{action}}',
          'Tap **Save**.',
        ],
      },
      webflow: {
        steps: [
          'Open **Custom code** in **Site settings** and in **Page settings**. Check the page’s **Code Embed** elements too.',
          '{{action}}',
          'Save, then **Publish**.',
        ],
      },
      other: {
        steps: [
          'Open the page’s template, or the setting that adds custom code to its **<head>**.',
          '{{action}}',
          'Save and publish.',
        ],
      },
    },
    rendering: {
      wordpress: {
        note: 'WordPress normally sends whole pages, so a script-based theme or a separate front end is the likely cause.',
        steps: [
          'See whether Google has indexed the page, with **Inspect** in Sitepano or Search Console.',
          '{{action}}',
        ],
      },
      shopify: {
        note: 'Shopify themes normally send whole pages, so an app or a custom storefront is the likely cause.',
        steps: [
          'See whether Google has indexed the page, with **Inspect** in Sitepano or Search Console.',
          'If a page-builder app made the page, ask its maker, or rebuild the page with theme sections.',
          '{{action}}',
        ],
      },
      wix: {
        note: 'Wix decides how pages are sent and has no setting for it. Custom code or an embedded app is the likely cause.',
        steps: [
          'See whether Google has indexed the page, with **Inspect** in Sitepano or Search Console.',
          'Fill in the page’s **SEO basics**, and add its heading and text as ordinary Wix elements.',
          'Tap **Publish**.',
        ],
      },
      squarespace: {
        note: 'Squarespace decides how pages are sent and has no setting for it. A code or embed block is the likely cause.',
        steps: [
          'See whether Google has indexed the page, with **Inspect** in Sitepano or Search Console.',
          'Fill in the page’s **SEO** settings, and add its heading and text in ordinary text blocks.',
          'Tap **Save**.',
        ],
      },
      webflow: {
        note: 'Webflow normally sends whole pages, so an embedded app is the likely cause.',
        steps: [
          'See whether Google has indexed the page, with **Inspect** in Sitepano or Search Console.',
          'Fill in **Page settings › SEO settings**, and add the heading and text as Webflow elements outside the embed.',
          'Tap **Publish**.',
        ],
      },
      other: {
        steps: [
          'See whether Google has indexed the page, with **Inspect** in Sitepano or Search Console.',
          '{{action}}',
        ],
      },
    },
    partialPage: {
      wordpress: {
        steps: [
          'Run the audit again: the page may have been cut off only once.',
          'In your speed or page-builder plugin, turn off options that put all CSS inside the page.',
          '{{action}}',
        ],
      },
      shopify: {
        steps: [
          'Run the audit again: the page may have been cut off only once.',
          'In **Online Store › Themes › Customize**, remove sections and app embeds that the page doesn’t need.',
          '{{action}}',
        ],
      },
      wix: {
        steps: [
          'Run the audit again: the page may have been cut off only once.',
          'In the Editor, remove sections and apps that the page doesn’t need, then **Publish**.',
          '{{action}}',
        ],
      },
      squarespace: {
        steps: [
          'Run the audit again: the page may have been cut off only once.',
          'Edit the page and remove large code blocks, or split it into several pages.',
          '{{action}}',
        ],
      },
      webflow: {
        steps: [
          'Run the audit again: the page may have been cut off only once.',
          'Remove large **Code Embed** elements or paginate long collection lists, then **Publish**.',
          '{{action}}',
        ],
      },
      other: {
        steps: [
          'Run the audit again: the page may have been cut off only once.',
          'Make the page lighter: move large styles, scripts and embedded images into their own files.',
          '{{action}}',
        ],
      },
    },
    botProtection: {
      wordpress: {
        steps: [
          '{{action}}',
          'Run the audit again in a few minutes.',
          'If it keeps happening, check that your security plugin, host or Cloudflare lets search engines through.',
        ],
      },
      shopify: {
        note: 'Shopify limits automated visits and doesn’t let you turn that off. It lets search engines through.',
        steps: ['{{action}}', 'Run the audit again in a few minutes.'],
      },
      wix: {
        note: 'Wix limits automated visits and doesn’t let you turn that off. It lets search engines through.',
        steps: ['{{action}}', 'Run the audit again in a few minutes.'],
      },
      squarespace: {
        note: 'Squarespace limits automated visits and doesn’t let you turn that off. It lets search engines through.',
        steps: ['{{action}}', 'Run the audit again in a few minutes.'],
      },
      webflow: {
        note: 'Webflow limits automated visits and doesn’t let you turn that off. It lets search engines through.',
        steps: ['{{action}}', 'Run the audit again in a few minutes.'],
      },
      other: {
        steps: [
          '{{action}}',
          'Run the audit again in a few minutes.',
          'If it keeps happening, ask your host to confirm that the firewall lets search engines through.',
        ],
      },
    },
  },
};
