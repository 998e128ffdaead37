export default {
  reasons: {
    linkNotFound: {
      label: 'Link to a missing page',
      headline_one: '1 link leads to a missing page',
      headline_other: '{{count}} links lead to a missing page',
      why: 'Visitors and search engines who follow such a link hit a dead end.',
      action: 'Point the link to the right page, or remove it.',
    },
    linkServerError: {
      label: 'Link to a failing page',
      headline_one: '1 link leads to a server error',
      headline_other: '{{count}} links lead to a server error',
      why: 'Visitors get an error instead of the page. If it lasts, search engines drop that page.',
      action: 'Open the link. If it works now, the error was brief: run the audit again.',
    },
    linkAccessRefused: {
      label: 'Link to a locked page',
      headline_one: '1 link leads to a page that refuses access',
      headline_other: '{{count}} links lead to a page that refuses access',
      why: 'Visitors who aren’t signed in, and search engines, are turned away there.',
      action: 'If the page is meant to be private, remove the link to it and skip the other steps.',
    },
    linkRedirectLoop: {
      label: 'Link with a broken redirect',
      headline_one: '1 link redirects and never arrives',
      headline_other: '{{count}} links redirect and never arrive',
      why: 'The address redirects in a circle, or to nowhere, so the browser gives up with an error.',
      action:
        'Find the rules for this address. Delete the one that points back, so that it ends on a real page.',
    },
    linkNoResponse: {
      label: 'Link didn’t answer',
      headline_one: '1 link didn’t answer',
      headline_other: '{{count}} links didn’t answer',
      why: 'The page took over 10 seconds or the connection dropped, so the audit can’t tell whether it works.',
      action: 'Open the link. If it loads quickly now, the delay was brief: run the audit again.',
    },
    linkBlocked: {
      label: 'Link not checked',
      headline_one: '1 link couldn’t be checked',
      headline_other: '{{count}} links couldn’t be checked',
      why: 'The site’s bot protection turned this audit away. That doesn’t mean visitors or search engines are blocked.',
      action: 'Open each link in this finding. If it shows the right page, it’s fine.',
    },
    linksDisallowed: {
      label: 'Links not checked',
      headline: 'Your links couldn’t be checked',
      why: 'Your robots.txt file closes the whole site to automated visitors, and this audit respects that.',
      action: 'Unless that’s intended, delete the **Disallow: /** line under “User-agent: *”.',
    },
  },
  guides: {
    link: {
      wordpress: {
        steps: [
          'Edit the page that holds the link. Menu links are in **Appearance › Menus** or **Appearance › Editor**.',
          '{{action}}',
          'If the page has moved, redirect its old address with a plugin such as **Redirection**.',
        ],
      },
      shopify: {
        steps: [
          'Open the page that holds the link. Menu links are in **Content › Menus**.',
          '{{action}}',
          'If the page has moved, redirect its old address in **Content › Menus › URL redirects**.',
        ],
      },
      wix: {
        steps: [
          'In the Editor, select the linked text or button and tap the **Link** icon.',
          '{{action}}',
          'Tap **Publish**. If the page has moved, redirect its old address in **SEO › URL Redirect Manager**.',
        ],
      },
      squarespace: {
        steps: [
          'Open the page that holds the link, tap **Edit** and select the link. Menu links are in **Pages**.',
          '{{action}}',
          'If the page has moved, redirect its old address in **Settings › Developer tools › URL mappings**.',
        ],
      },
      webflow: {
        steps: [
          'In the Designer, select the link and open **Element settings**.',
          '{{action}}',
          'If the page has moved, redirect its old address in **Site settings › Publishing › 301 redirects**.',
          'Tap **Publish**.',
        ],
      },
      other: {
        steps: [
          'Open the page that holds the link in your site’s editor.',
          '{{action}}',
          'If the page has moved, add a **301 redirect** from its old address to the new one.',
        ],
      },
    },
    pageError: {
      wordpress: {
        steps: [
          '{{action}}',
          'Look in **Tools › Site Health** for a cause, and in **Plugins** turn off the one you added or updated last.',
          'If it still fails, ask your host to check the error log for this address.',
        ],
      },
      shopify: {
        note: 'Shopify runs the server, so you can’t change it yourself.',
        steps: [
          '{{action}}',
          'If the address starts with **/apps/**, contact that app’s maker.',
          'Otherwise check **shopifystatus.com**, then contact Shopify support.',
        ],
      },
      wix: {
        note: 'Wix runs the server, so you can’t change it yourself.',
        steps: [
          '{{action}}',
          'If the page uses custom code or an app, undo the last change and publish.',
          'Otherwise check **status.wix.com**, then contact Wix support.',
        ],
      },
      squarespace: {
        note: 'Squarespace runs the server, so you can’t change it yourself.',
        steps: [
          '{{action}}',
          'Check **status.squarespace.com**, then contact Squarespace support.',
        ],
      },
      webflow: {
        note: 'Webflow runs the server, so you can’t change it yourself.',
        steps: [
          '{{action}}',
          'Publish the site again.',
          'Check **status.webflow.com**, then contact Webflow support.',
        ],
      },
      other: {
        steps: [
          '{{action}}',
          'Ask your developer or host to check the error log for this address.',
          'Until it works again, remove the link.',
        ],
      },
    },
    pageAccess: {
      wordpress: {
        steps: [
          '{{action}}',
          'Edit the linked page and set its visibility to **Public**.',
          'Check that no membership or security plugin restricts this address.',
        ],
      },
      shopify: {
        steps: [
          '{{action}}',
          'Open the linked page and set **Visibility** to **Visible**.',
          'In **Settings › Apps**, check whether an app locks this address.',
        ],
      },
      wix: {
        steps: [
          '{{action}}',
          'In **Pages & Menu**, tap **⋯** beside the linked page and choose **Settings**.',
          'Under **Permissions**, choose **Everyone**, then **Publish**.',
        ],
      },
      squarespace: {
        steps: [
          '{{action}}',
          'Open **Pages** and tap the gear beside the linked page.',
          'Clear its **Password** field and save.',
        ],
      },
      webflow: {
        steps: [
          '{{action}}',
          'Open the linked page’s **Page settings**, or those of its folder.',
          'Turn off password protection, then **Publish**.',
        ],
      },
      other: {
        steps: [
          '{{action}}',
          'Make the linked page public, or ask your host which rule refuses access to it.',
        ],
      },
    },
    redirects: {
      wordpress: {
        steps: [
          'Open your redirect plugin, such as **Tools › Redirection**, and your SEO plugin’s redirects.',
          '{{action}}',
          'Clear your caching plugin. If it still loops, ask your host to check the server’s redirects.',
        ],
      },
      shopify: {
        steps: [
          'Go to **Content › Menus › URL redirects**.',
          '{{action}}',
          'Open the link to check.',
        ],
      },
      wix: {
        steps: [
          'In the dashboard, open **SEO › URL Redirect Manager**.',
          '{{action}}',
          'Open the link to check.',
        ],
      },
      squarespace: {
        steps: [
          'Go to **Settings › Developer tools › URL mappings**.',
          '{{action}}',
          'Tap **Save**.',
        ],
      },
      webflow: {
        steps: [
          'Go to **Site settings › Publishing › 301 redirects**.',
          '{{action}}',
          'Tap **Publish**.',
        ],
      },
      other: {
        steps: [
          'Open the redirect rules of your site, your host and your CDN, if you have one.',
          '{{action}}',
          'Clear the site’s cache and open the link to check.',
        ],
      },
    },
  },
};
